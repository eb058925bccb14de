// Each function returns one house and its records, without ids. `year` is the current year.
import { addDays, createDay } from '../../domain/days.js';

const HISTORY_YEARS = 3;
const GUEST_NAMES = ['Familien Berg', 'Lars Nyström', 'Sanne de Vries', 'Familien Ali', 'Jon Moe'];

const listSampleYears = (year) =>
  Array.from({ length: HISTORY_YEARS + 1 }, (_, index) => year - HISTORY_YEARS + index);

const createExpense = (date, category, supplier, amount) => ({ date, category, supplier, amount });

const createRule = (startDate, frequency, category, supplier, amount) => ({
  startDate,
  frequency,
  template: { category, supplier, amount },
});

const createItem = (purchaseDate, name, cost, lifetimeYears) => ({
  purchaseDate,
  name,
  cost,
  lifetimeYears,
});

export const describeApartment = (year) => ({
  house: { name: 'Grünerløkka', address: 'Markveien 35 B, 0554 Oslo', unitType: 'apartment' },
  tenancies: [
    {
      tenantName: 'Emma Johansen',
      startDate: createDay(year - 3, 1, 1),
      endDate: createDay(year - 1, 12, 31),
      monthlyRent: 15_500_00,
      changes: [
        { kind: 'rent', date: createDay(year - 2, 2, 1), monthlyRent: 16_000_00 },
        { kind: 'end', date: createDay(year - 1, 6, 30) },
      ],
    },
    {
      tenantName: 'Amir Haddad',
      startDate: createDay(year - 1, 8, 15),
      endDate: createDay(year + 2, 8, 14),
      monthlyRent: 17_500_00,
    },
  ],
  recurringRules: [
    createRule(createDay(year - 3, 1, 1), 'monthly', 'common_costs', 'Sameiet Markveien', 3_150_00),
    createRule(createDay(year - 3, 1, 5), 'yearly', 'insurance', 'Nordlys Forsikring', 2_890_00),
  ],
  expenses: [
    createExpense(createDay(year - 3, 4, 18), 'maintenance', 'Løkka Rør AS', 4_375_00),
    createExpense(createDay(year - 2, 10, 3), 'maintenance', 'Sagene Elektro', 6_812_50),
    createExpense(createDay(year - 1, 7, 4), 'cleaning', 'Blank Flyttevask', 3_900_00),
    createExpense(createDay(year - 1, 7, 9), 'other', 'Boligannonse', 1_290_00),
    createExpense(createDay(year - 1, 7, 21), 'maintenance', 'Malermester Lie', 24_600_00),
    createExpense(createDay(year - 1, 8, 2), 'improvement', 'Varme og Bad AS', 18_900_00),
  ],
  depreciationItems: [
    createItem(createDay(year - 3, 1, 10), 'Sofa og spisestue', 38_000_00, 10),
    createItem(createDay(year - 1, 7, 28), 'Vaskemaskin', 7_490_00, 8),
  ],
});

export const describeBasementFlat = (year) => ({
  house: { name: 'Sokkel på Byåsen', address: 'Uglavegen 12, 7024 Trondheim', unitType: 'house' },
  tenancies: [
    {
      tenantName: 'Sindre Bakken',
      startDate: createDay(year - 2, 8, 1),
      endDate: null,
      monthlyRent: 9_500_00,
      changes: [{ kind: 'rent', date: createDay(year - 1, 9, 1), monthlyRent: 9_780_00 }],
      unpaidMonthCount: 1,
    },
  ],
  recurringRules: [
    createRule(createDay(year - 2, 8, 20), 'monthly', 'electricity', 'Nidelv Kraft', 740_00),
    createRule(createDay(year - 2, 9, 20), 'quarterly', 'municipal_fees', 'Kommunen', 2_460_00),
  ],
  expenses: [
    createExpense(createDay(year - 2, 7, 14), 'maintenance', 'Byåsen Bygg', 8_249_90),
    createExpense(createDay(year - 1, 11, 6), 'maintenance', 'Trønder Lås', 2_150_00),
  ],
  depreciationItems: [createItem(createDay(year - 2, 7, 20), 'Hvitevarer', 16_900_00, 8)],
  otherIncomes: [{ date: createDay(year - 1, 12, 1), text: 'Leie av garasje', amount: 4_800_00 }],
});

const listCabinStays = (year) =>
  [1, 2, 3, 7, 10].map((monthNumber, index) => {
    const startDate = createDay(year, monthNumber, 2 + index * 4);
    const nightCount = 3 + ((year + index) % 5);
    return {
      guestName: GUEST_NAMES[(year + index) % GUEST_NAMES.length],
      startDate,
      endDate: addDays(startDate, nightCount),
      totalPrice: nightCount * 1_900_00,
      deposit: 0,
    };
  });

export const describeCabin = (year) => {
  const stays = listSampleYears(year).flatMap(listCabinStays);
  return {
    house: {
      name: 'Hytta på Sjusjøen',
      address: 'Birkebeinervegen 210, 2612 Sjusjøen',
      unitType: 'cabin',
      taxSettings: [{ fromYear: year - 3, use: 'own_holiday_home', sharePercent: 100 }],
    },
    shortTermRentals: stays,
    expenses: stays.map(({ endDate }) => createExpense(endDate, 'cleaning', 'Fjellvask', 1_250_00)),
  };
};
