import { createSampleBooks } from '../../dev/sample/sampleBooks.js';
import { HOUSE_RECORD_COLLECTIONS } from '../../domain/collections.js';
import { RECORD_SCHEMAS } from '../../domain/schemas/recordSchemas.js';
import { computeTotalOwed } from '../../domain/tenancy/ledger.js';
import { createLandlord } from '../support/emulator.js';
import { createServer } from './support/inProcess.js';

describe.each(['2027-01-01', '2028-02-29'])('the sample books on %s', (today) => {
  const books = createSampleBooks(today);

  test('pass the validation of the forms', () => {
    const issues = ['houses', ...HOUSE_RECORD_COLLECTIONS].flatMap((collection) =>
      books[collection].flatMap(
        (record) =>
          RECORD_SCHEMAS[collection].safeParse({ ...record, status: 'draft' }).error?.issues ?? [],
      ),
    );
    expect(issues).toEqual([]);
  });

  test("have one month's rent in arrears", () => {
    expect(computeTotalOwed(books, today)).toBe(9_780_00);
  });

  test('already hold every recurring expense', async () => {
    const server = createServer({ now: `${today}T12:00Z` });
    const result = await server.callAs(await createLandlord(books), 'generateRecurringExpenses');
    expect(result).toEqual({ createdCount: 0, failedRuleCount: 0 });
  });
});
