import {
  buildBooks,
  buildContract,
  buildExpense,
  buildOtherIncome,
  buildPayment,
  buildProfile,
} from '../support/books.js';
import {
  callAs,
  createLandlord,
  listPortalFilings,
  listRecords,
  seedRecords,
  setTaxPortalMode,
  waitUntil,
} from '../support/emulator.js';
import {
  buildFourHouseBooks,
  buildOneFlatBooks,
  buildSubmission,
  prepareReturn,
} from '../support/taxBooks.js';
import { createServer } from './support/inProcess.js';
import { createList, tombstoneRecord } from './support/records.js';

// Several tests make the portal fail, which is logged.
jest.mock('firebase-functions/logger');

const createInput = (books, { year = 2026, formType = 'rental_attachment' } = {}) => ({
  year,
  formType,
  previewedPayload: prepareReturn(books, { year, formType }).payload,
});

/** Submits what `landlord.books` give. `adapters` are those of createServer. */
const submitReturn = (landlord, adapters) =>
  createServer(adapters).callAs(landlord, 'submitToTaxPortal', createInput(landlord.books));

const markFiledByHand = (landlord, adapters) =>
  createServer(adapters).callAs(landlord, 'markFiledByHand', createInput(landlord.books));

const listSubmissions = (landlord) => listRecords(landlord, 'submissions');

/** Stores an expense of 1,000 kr, and returns the landlord with books that include it. */
const addExpense = async (landlord) => {
  const expense = buildExpense({ houseId: landlord.houseId });
  await seedRecords(landlord.userId, 'expenses', [expense]);
  const expenses = [...landlord.books.expenses, expense];
  return { ...landlord, books: { ...landlord.books, expenses } };
};

/** Starts a submission, and returns once the portal has it. `respond` completes it. */
const startSlowSubmission = async (landlord) => {
  let resolveResponse;
  const submit = () =>
    new Promise((resolve) => {
      resolveResponse = resolve;
    });
  const call = submitReturn(landlord, { taxPortal: { submit } });
  await waitUntil(() => Boolean(resolveResponse), { description: 'the call to the portal' });
  const respond = (response) => {
    resolveResponse(response);
    return call;
  };
  return { respond };
};

let landlord;

beforeEach(async () => {
  landlord = await createLandlord(buildOneFlatBooks());
});

describe('the payload', () => {
  test('of four houses reaches the portal with the submission id', async () => {
    const owner = await createLandlord(buildFourHouseBooks());
    const input = createInput(owner.books, { formType: 'tax_return_income' });

    const { id } = await callAs(owner, 'submitToTaxPortal', input);

    const [filing] = await listPortalFilings(owner);
    expect(filing).toMatchObject({
      submissionId: id,
      payload: { taxId: '10915596784', total: { nettoLeieinntektForAndel: 170_764 } },
    });
    expect(await listSubmissions(owner)).toMatchObject([
      {
        id,
        year: 2026,
        status: 'accepted',
        receiptRef: filing.receiptRef,
        payload: filing.payload,
      },
    ]);
  });

  test('includes other income, write-offs and expenses on both ends of the year', async () => {
    const contract = buildContract();
    const days = ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01'];
    const owner = await createLandlord(
      buildBooks({
        contracts: [contract],
        otherIncomes: [buildOtherIncome({ amount: 500_00 })],
        payments: [buildPayment(contract, { kind: 'write_off', amount: 10_000_00 })],
        expenses: days.map((date) => buildExpense({ date, amount: 1_000_00 })),
      }),
    );

    await submitReturn(owner);

    const [{ payload }] = await listPortalFilings(owner);
    expect(payload.fastEiendom[0].fastEiendomSomUtleieobjekt).toMatchObject([
      { nettoLeieinntektForAndel: 108_500 },
    ]);
  });

  test.each([
    ['added', () => addExpense(landlord)],
    ['deleted', () => tombstoneRecord('expenses', landlord.books.expenses[0].id)],
  ])('is refused if an expense was %s after the preview', async (_, changeBooks) => {
    await changeBooks();

    await expect(submitReturn(landlord)).rejects.toMatchObject({ code: 'payloadChanged' });
    expect(await listSubmissions(landlord)).toEqual([]);
  });

  test.each([
    ['taxIdMissing', buildOneFlatBooks({ profile: buildProfile({ taxId: undefined }) })],
    ['nothingToReport', buildBooks()],
  ])('is refused with %s', async (code, books) => {
    await expect(submitReturn(await createLandlord(books))).rejects.toMatchObject({ code });
  });

  test('is refused before its year starts', async () => {
    await expect(submitReturn(landlord, { now: '2025-12-31T22:59:00Z' })).rejects.toMatchObject({
      code: 'yearNotStarted',
    });
  });
});

describe('the outcome', () => {
  test.each([
    ['rejects', async () => ({ rejectionReason: 'Feil år' }), 'rejected', 'Feil år'],
    ['never answers', () => new Promise(() => {}), 'failed', 'timeout'],
    ['throws', () => Promise.reject(new Error('connection reset')), 'failed', 'portalError'],
    ['returns no receipt', async () => ({}), 'failed', 'portalError'],
  ])('is stored when the portal %s', async (_, submit, status, error) => {
    await submitReturn(landlord, { taxPortal: { submit, timeoutMs: 50 } });
    expect(await listSubmissions(landlord)).toMatchObject([{ status, error }]);
  });

  test('is sending until a slow portal answers', async () => {
    const { respond } = await startSlowSubmission(landlord);
    expect(await listSubmissions(landlord)).toMatchObject([{ status: 'sending' }]);

    await respond({ receiptRef: 'R-1' });
    expect(await listSubmissions(landlord)).toMatchObject([{ status: 'accepted' }]);
  });

  test('is not stored for an account that was deleted meanwhile', async () => {
    const { respond } = await startSlowSubmission(landlord);
    await createServer().callAs(landlord, 'deleteAccount', {});

    await respond({ receiptRef: 'R-1' });
    expect(await listSubmissions(landlord)).toEqual([]);
  });

  test.each([
    ['2001-03-01T10:01:30.000Z', { status: 'sending' }],
    ['2001-03-01T10:01:31.000Z', { status: 'failed', error: 'interrupted' }],
  ])('of a call that crashed at 10:00 is, at %s, %j', async (now, expected) => {
    const fields = { status: 'sending', sentAt: '2001-03-01T10:00:00.000Z' };
    await seedRecords(landlord.userId, 'submissions', [buildSubmission(landlord.books, fields)]);

    await createServer({ now }).runSchedule('failInterruptedSubmissions');

    expect(await listSubmissions(landlord)).toMatchObject([expected]);
  });
});

describe('a repeated call', () => {
  test('after a rejection keeps the id and clears the error', async () => {
    await setTaxPortalMode(landlord, 'reject');
    const { id } = await submitReturn(landlord);
    await setTaxPortalMode(landlord, 'accept');

    await submitReturn(landlord);

    const submissions = await listSubmissions(landlord);
    expect(submissions).toMatchObject([{ id, status: 'accepted' }]);
    expect(submissions[0]).not.toHaveProperty('error');
  });

  test('after acceptance sends nothing', async () => {
    const { id } = await submitReturn(landlord);
    const submit = jest.fn();

    expect(await submitReturn(landlord, { taxPortal: { submit } })).toEqual({
      id,
      status: 'accepted',
    });
    expect(submit).not.toHaveBeenCalled();
  });

  test('at the same time sends once', async () => {
    const submit = jest.fn(async () => ({ receiptRef: 'R-1' }));

    await Promise.all(createList(3, () => submitReturn(landlord, { taxPortal: { submit } })));

    expect(submit).toHaveBeenCalledTimes(1);
    expect(await listSubmissions(landlord)).toHaveLength(1);
  });

  test('with new figures is refused while the first is sending', async () => {
    const { respond } = await startSlowSubmission(landlord);

    await expect(submitReturn(await addExpense(landlord))).rejects.toMatchObject({
      code: 'submissionInProgress',
    });
    await respond({ receiptRef: 'R-1' });
  });

  test('with new figures is a new submission, and the first keeps its figures', async () => {
    await submitReturn(landlord);
    const [firstSubmission] = await listSubmissions(landlord);

    await submitReturn(await addExpense(landlord));

    const submissions = await listSubmissions(landlord);
    expect(submissions).toHaveLength(2);
    expect(submissions).toContainEqual(firstSubmission);
  });
});

describe('without a portal adapter', () => {
  const adapters = { taxPortal: undefined };

  test('the status says so', async () => {
    expect(await createServer(adapters).callAs(landlord, 'getTaxPortalStatus', {})).toEqual({
      isAvailable: false,
    });
  });

  test('nothing is submitted', async () => {
    await expect(submitReturn(landlord, adapters)).rejects.toMatchObject({
      code: 'portalUnavailable',
    });
    expect(await listSubmissions(landlord)).toEqual([]);
  });

  test('a return can be filed by hand', async () => {
    await markFiledByHand(landlord, adapters);
    expect(await listSubmissions(landlord)).toMatchObject([
      { year: 2026, status: 'filed_by_hand' },
    ]);
  });
});

describe('filing by hand', () => {
  const undoFiling = (user, { id }) =>
    createServer().callAs(user, 'undoFiledByHand', { submissionId: id });

  test('twice stores one submission', async () => {
    await markFiledByHand(landlord);
    await markFiledByHand(landlord);
    expect(await listSubmissions(landlord)).toHaveLength(1);
  });

  test('needs no tax ID', async () => {
    const profile = buildProfile({ taxId: undefined });
    const owner = await createLandlord(buildOneFlatBooks({ profile }));
    expect(await markFiledByHand(owner)).toMatchObject({ status: 'filed_by_hand' });
  });

  test('is refused if the books changed after the preview', async () => {
    await addExpense(landlord);
    await expect(markFiledByHand(landlord)).rejects.toMatchObject({ code: 'payloadChanged' });
  });

  test('can be undone, also by a repeated call', async () => {
    const submission = await markFiledByHand(landlord);
    await undoFiling(landlord, submission);
    await undoFiling(landlord, submission);
    expect(await listSubmissions(landlord)).toEqual([]);
  });

  test('cannot be undone by another user', async () => {
    const submission = await markFiledByHand(landlord);
    await expect(undoFiling(await createLandlord(), submission)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('is the only filing that can be undone', async () => {
    const submission = await submitReturn(landlord);
    await expect(undoFiling(landlord, submission)).rejects.toMatchObject({
      code: 'notFiledByHand',
    });
  });
});
