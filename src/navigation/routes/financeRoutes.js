import ReportLinesScreen from '../../screens/finances/ReportLinesScreen';

export const FINANCE_ROUTES = [
  {
    name: 'ReportLines',
    component: ReportLinesScreen,
    path: 'finances/:year(\\d{4})',
    titleKey: 'finances.rowsTitle',
  },
];
