import DepreciationFormScreen from '../../screens/records/DepreciationFormScreen';
import ExpenseFormScreen from '../../screens/records/ExpenseFormScreen';
import RecurringRuleFormScreen from '../../screens/records/RecurringRuleFormScreen';
import RecurringRulesScreen from '../../screens/records/RecurringRulesScreen';
import StayFormScreen from '../../screens/records/StayFormScreen';

// A form edits the record that its id parameter names, or else creates one in `houseId`.
export const RECORD_ROUTES = [
  {
    name: 'ExpenseForm',
    component: ExpenseFormScreen,
    path: 'expense/:expenseId?',
    titleKey: 'expenses.formTitle',
  },
  {
    name: 'StayForm',
    component: StayFormScreen,
    path: 'houses/:houseId/stay/:stayId?',
    titleKey: 'stays.formTitle',
  },
  {
    name: 'DepreciationForm',
    component: DepreciationFormScreen,
    path: 'houses/:houseId/item/:itemId?',
    titleKey: 'depreciation.formTitle',
  },
  {
    name: 'RecurringRules',
    component: RecurringRulesScreen,
    path: 'houses/:houseId/recurring',
    titleKey: 'recurring.title',
  },
  {
    name: 'RecurringRuleForm',
    component: RecurringRuleFormScreen,
    path: 'recurring/:ruleId',
    titleKey: 'recurring.formTitle',
  },
];
