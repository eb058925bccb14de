import { isSigned } from '../../domain/tenancy/terms';

const ROUTE_NAME_BY_CHANGE_KIND = {
  rent: 'RentChangeForm',
  end: 'EndChangeForm',
  settlement: 'SettlementForm',
};

/**
 * For each collection, the route parameter that holds a record's id and the route that opens it:
 * `routeName`, or `getRouteName(record)` where the route depends on the record.
 */
export const LINK_BY_COLLECTION = {
  houses: { paramName: 'houseId', routeName: 'HouseDetail' },
  contracts: {
    paramName: 'contractId',
    getRouteName: (contract) => (isSigned(contract) ? 'Tenancy' : 'ContractForm'),
  },
  shortTermRentals: { paramName: 'stayId', routeName: 'StayForm' },
  expenses: { paramName: 'expenseId', routeName: 'ExpenseForm' },
  recurringRules: { paramName: 'ruleId', routeName: 'RecurringRuleForm' },
  depreciationItems: { paramName: 'itemId', routeName: 'DepreciationForm' },
  submissions: { paramName: 'submissionId', routeName: 'Submission' },
  tenancyChanges: {
    paramName: 'changeId',
    getRouteName: ({ kind, indexRise }) =>
      indexRise ? 'IndexRiseForm' : ROUTE_NAME_BY_CHANGE_KIND[kind],
  },
  payments: {
    paramName: 'paymentId',
    getRouteName: ({ kind }) => (kind === 'from_deposit' ? 'SettlementForm' : 'PaymentForm'),
  },
  otherIncomes: { paramName: 'otherIncomeId', routeName: 'OtherIncomeForm' },
};

export const openRecord = (navigation, collection, record) => {
  const { paramName, routeName, getRouteName } = LINK_BY_COLLECTION[collection];
  navigation.navigate(routeName ?? getRouteName(record), {
    houseId: record.houseId,
    ...(record.contractId && { contractId: record.contractId }),
    [paramName]: record.id,
  });
};
