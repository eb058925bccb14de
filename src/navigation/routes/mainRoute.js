import SettingsScreen from '../../screens/account/SettingsScreen';
import FinancesScreen from '../../screens/finances/FinancesScreen';
import HousesScreen from '../../screens/houses/HousesScreen';
import TaxScreen from '../../screens/tax/TaxScreen';
import TabNavigator from '../TabNavigator';

const MAIN_TABS = [
  {
    name: 'Houses',
    component: HousesScreen,
    path: '',
    titleKey: 'houses.title',
    icon: 'home',
    hasBand: true,
  },
  {
    name: 'Finances',
    component: FinancesScreen,
    path: 'finances',
    titleKey: 'finances.title',
    icon: 'bar-chart',
  },
  { name: 'Tax', component: TaxScreen, path: 'tax', titleKey: 'tax.title', icon: 'calculator' },
  {
    name: 'Settings',
    component: SettingsScreen,
    path: 'settings',
    titleKey: 'settings.title',
    icon: 'settings',
  },
];

const MainTabs = () => <TabNavigator tabs={MAIN_TABS} hasHeader />;

export const MAIN_ROUTE = {
  name: 'Main',
  component: MainTabs,
  titleKey: 'houses.title',
  tabs: MAIN_TABS,
  options: { headerShown: false },
};
