import { listTaxSheetSections } from '../../../domain/tax/taxSheet.js';
import { buildBooks, buildContract, buildExpense } from '../../support/books.js';
import { buildExpenses, prepareReturn } from '../../support/taxBooks.js';

test("the rows have Skatteetaten's labels in the schema's order", () => {
  const expenses = buildExpenses({
    insurance: 2_000_00,
    municipal_fees: 5_000_00,
    common_costs: 4_000_00,
    other: 1_000_00,
    maintenance: 8_000_00,
  });
  const [section] = listTaxSheetSections(
    prepareReturn(buildBooks({ contracts: [buildContract()], expenses })).payload,
  );
  expect(section.rows.map(({ label, value }) => [label.nb, value])).toEqual([
    ['Navn på leietaker', 'Ola Hansen'],
    ['Samlet beløp for vedlikehold', 8_000],
    ['Andre kostnader', 1_000],
    ['Husleie og felleskostnader', 4_000],
    ['Kommunale avgifter (inkl. eiendomsskatt)', 5_000],
    ['Forsikring', 2_000],
    ['Bruttoinntekt fra langtidsutleie', 120_000],
    ['Fordeling av nettoinntekt (min andel i prosent)', 100],
    ['Overskudd fra utleie av fast eiendom', 100_000],
  ]);
});

test('a tenant with a renewed lease is listed once', () => {
  const contracts = [
    buildContract({ endDate: '2026-06-30' }),
    buildContract({ startDate: '2026-07-01' }),
  ];
  const [section] = listTaxSheetSections(prepareReturn(buildBooks({ contracts })).payload);
  expect(section.rows.filter(({ field }) => field === 'navn')).toMatchObject([
    { value: 'Ola Hansen' },
  ]);
});

test('the income section lists each house and then the total', () => {
  const { payload } = prepareReturn(buildBooks({ expenses: [buildExpense()] }), {
    formType: 'tax_return_income',
  });
  const rows = [{ field: 'underskuddForAndel', value: 1_000 }];
  expect(listTaxSheetSections(payload)).toMatchObject([
    { kind: 'result', houseName: 'Storgata 1', rows },
    { kind: 'total', houseName: null, rows },
  ]);
});
