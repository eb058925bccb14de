import { randomUUID } from 'node:crypto';

import { BOOKS_COLLECTIONS } from '../../domain/collections.js';
import { getYear } from '../../domain/days.js';
import { createInstance, listDueDates } from '../../domain/recurring.js';
import { computeLedger } from '../../domain/tenancy/ledger.js';
import { describeApartment, describeBasementFlat, describeCabin } from './sampleHouses.js';

// Synthetic numbers with valid check digits.
const PROFILE = { name: 'Kari Nordmann', taxId: '10915596784', taxRate: 0.22 };
const DEPOSIT_ACCOUNT = '12345678903';

const assignIds = (records = [], references = {}) =>
  records.map((record) => ({ id: randomUUID(), ...references, ...record }));

const mergeBooks = (parts) =>
  Object.fromEntries(
    BOOKS_COLLECTIONS.map((collection) => [
      collection,
      parts.flatMap((part) => part[collection] ?? []),
    ]),
  );

const createTenancyBooks = ({ changes, unpaidMonthCount = 0, ...fields }, today) => {
  const contract = {
    ...fields,
    tenantEmail: `${fields.tenantName.toLowerCase().replace(' ', '.')}@example.com`,
    deposit: 3 * fields.monthlyRent,
    depositType: 'account',
    depositAccount: DEPOSIT_ACCOUNT,
    status: 'signed',
  };
  const references = { houseId: contract.houseId, contractId: contract.id };
  const tenancyChanges = assignIds(changes, references);
  const { months } = computeLedger(contract, { tenancyChanges, payments: [] }, today);
  const dueMonths = months.filter((month) => month.isDue);
  const payments = dueMonths
    .slice(0, dueMonths.length - unpaidMonthCount)
    .map(({ dueDate, due }) => ({ kind: 'payment', date: dueDate, amount: due }));
  return { contracts: [contract], tenancyChanges, payments: assignIds(payments, references) };
};

const createRuleBooks = (rule, today) => {
  const dueDates = listDueDates(rule, today);
  return {
    recurringRules: [{ ...rule, lastGenerated: dueDates.at(-1) }],
    expenses: dueDates.map((day) => createInstance(rule, day)),
  };
};

const createHouseBooks = (description, today) => {
  const houses = assignIds([description.house]);
  const listRecords = (name) => assignIds(description[name], { houseId: houses[0].id });
  return mergeBooks([
    {
      houses,
      shortTermRentals: listRecords('shortTermRentals'),
      expenses: listRecords('expenses').filter((expense) => expense.date <= today),
      depreciationItems: listRecords('depreciationItems'),
      otherIncomes: listRecords('otherIncomes'),
    },
    ...listRecords('tenancies').map((tenancy) => createTenancyBooks(tenancy, today)),
    ...listRecords('recurringRules').map((rule) => createRuleBooks(rule, today)),
  ]);
};

/** Returns the sample landlord's books: three houses, from three years ago until `today`. */
export const createSampleBooks = (today) => ({
  format: 1,
  profile: PROFILE,
  ...mergeBooks(
    [describeApartment, describeBasementFlat, describeCabin].map((describeHouse) =>
      createHouseBooks(describeHouse(getYear(today)), today),
    ),
  ),
});
