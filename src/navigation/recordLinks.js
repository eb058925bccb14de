/** For each collection, the route parameter that holds a record's id and the route that opens it. */
export const LINK_BY_COLLECTION = {
  houses: { paramName: 'houseId', routeName: 'HouseDetail' },
  contracts: { paramName: 'contractId', routeName: 'ContractForm' },
  shortTermRentals: { paramName: 'stayId', routeName: 'StayForm' },
  expenses: { paramName: 'expenseId', routeName: 'ExpenseForm' },
  recurringRules: { paramName: 'ruleId', routeName: 'RecurringRuleForm' },
  depreciationItems: { paramName: 'itemId', routeName: 'DepreciationForm' },
  submissions: { paramName: 'submissionId', routeName: 'Submission' },
};

export const openRecord = (navigation, collection, record) => {
  const { routeName, paramName } = LINK_BY_COLLECTION[collection];
  navigation.navigate(routeName, { houseId: record.houseId, [paramName]: record.id });
};
