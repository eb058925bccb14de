import HouseDetailScreen, { HOUSE_TABS } from '../../screens/houses/HouseDetailScreen';
import HouseFormScreen from '../../screens/houses/HouseFormScreen';

export const HOUSE_ROUTES = [
  {
    name: 'HouseDetail',
    component: HouseDetailScreen,
    path: 'houses/:houseId',
    titleKey: 'fields.house',
    tabs: HOUSE_TABS,
  },
  {
    name: 'HouseForm',
    component: HouseFormScreen,
    path: 'house/:houseId?',
    titleKey: 'fields.house',
  },
];
