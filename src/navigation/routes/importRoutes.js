import ImportScreen from '../../screens/import/ImportScreen';

export const IMPORT_ROUTES = [
  { name: 'Import', component: ImportScreen, path: 'import', titleKey: 'import.title' },
];
