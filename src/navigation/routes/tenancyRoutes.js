import OtherIncomeFormScreen from '../../screens/records/OtherIncomeFormScreen';
import OtherIncomesScreen from '../../screens/records/OtherIncomesScreen';
import EndChangeFormScreen from '../../screens/tenancy/EndChangeFormScreen';
import IndexRiseFormScreen from '../../screens/tenancy/IndexRiseFormScreen';
import PaymentFormScreen from '../../screens/tenancy/PaymentFormScreen';
import RentChangeFormScreen from '../../screens/tenancy/RentChangeFormScreen';
import SettlementFormScreen from '../../screens/tenancy/SettlementFormScreen';
import TenancyLetterScreen from '../../screens/tenancy/TenancyLetterScreen';
import TenancyScreen from '../../screens/tenancy/TenancyScreen';

const TENANCY_PATH = 'houses/:houseId/tenancy/:contractId';

export const TENANCY_ROUTES = [
  { name: 'Tenancy', component: TenancyScreen, path: TENANCY_PATH, titleKey: 'tenancy.title' },
  {
    name: 'RentChangeForm',
    component: RentChangeFormScreen,
    path: `${TENANCY_PATH}/rent/:changeId?`,
    titleKey: 'changeActions.rent',
  },
  {
    name: 'IndexRiseForm',
    component: IndexRiseFormScreen,
    path: `${TENANCY_PATH}/index-rise/:changeId?`,
    titleKey: 'indexRise.title',
  },
  {
    name: 'EndChangeForm',
    component: EndChangeFormScreen,
    path: `${TENANCY_PATH}/end/:changeId?`,
    titleKey: 'endChange.title',
  },
  {
    name: 'ExtensionForm',
    component: EndChangeFormScreen,
    path: `${TENANCY_PATH}/extend`,
    titleKey: 'changeActions.extension',
  },
  {
    name: 'SettlementForm',
    component: SettlementFormScreen,
    path: `${TENANCY_PATH}/deposit`,
    titleKey: 'settlement.title',
  },
  {
    name: 'TenancyLetter',
    component: TenancyLetterScreen,
    path: `${TENANCY_PATH}/letter/:changeId`,
    titleKey: 'tenancy.letterTitle',
  },
  {
    name: 'PaymentForm',
    component: PaymentFormScreen,
    path: `${TENANCY_PATH}/payment/:paymentId?`,
    titleKey: 'paymentKinds.payment',
  },
  {
    name: 'OtherIncomes',
    component: OtherIncomesScreen,
    path: 'houses/:houseId/other-income',
    titleKey: 'otherIncome.title',
  },
  {
    name: 'OtherIncomeForm',
    component: OtherIncomeFormScreen,
    path: 'houses/:houseId/income/:otherIncomeId?',
    titleKey: 'otherIncome.title',
  },
];
