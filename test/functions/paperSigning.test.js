import { buildBooks, buildContract } from '../support/books.js';
import { callAs, createLandlord, readDocument } from '../support/emulator.js';
import { tombstoneRecord } from './support/records.js';

const createLandlordWithContract = async (fields) => {
  const landlord = await createLandlord(
    buildBooks({ contracts: [buildContract({ status: 'draft', ...fields })] }),
  );
  return { ...landlord, contractId: landlord.books.contracts[0].id };
};

const markSigned = (landlord, input) =>
  callAs(landlord, 'markSignedOnPaper', {
    contractId: landlord.contractId,
    revision: 1,
    signedOn: '2024-12-20',
    ...input,
  });

const undoSigning = (landlord, input) =>
  callAs(landlord, 'undoSignedOnPaper', { contractId: landlord.contractId, ...input });

const readContract = ({ contractId }) => readDocument('contracts', contractId);

describe('markSignedOnPaper', () => {
  test('signs a draft', async () => {
    const landlord = await createLandlordWithContract();
    await markSigned(landlord);
    expect(await readContract(landlord)).toMatchObject({
      status: 'signed',
      signingMethod: 'paper',
      signedOn: '2024-12-20',
      revision: 2,
    });
  });

  test.each([
    [{ revision: 2 }, 'staleRevision'],
    [{ status: 'sent' }, 'contractNotDraft'],
    [{ status: 'signed' }, 'contractNotDraft'],
    [{ status: 'cancelled' }, 'contractNotDraft'],
  ])('refuses a contract with %j as %s', async (fields, code) => {
    await expect(markSigned(await createLandlordWithContract(fields))).rejects.toMatchObject({
      code,
    });
  });

  test('refuses a date in the future', async () => {
    const landlord = await createLandlordWithContract();
    await expect(markSigned(landlord, { signedOn: '2099-01-01' })).rejects.toMatchObject({
      code: 'signedOnInFuture',
    });
  });
});

describe('undoSignedOnPaper', () => {
  test('returns the contract to a draft', async () => {
    const landlord = await createLandlordWithContract({ status: 'signed' });
    await undoSigning(landlord);
    const { status, signingMethod, signedOn, revision } = await readContract(landlord);
    expect({ status, signingMethod, signedOn, revision }).toEqual({ status: 'draft', revision: 2 });
  });

  test('refuses an e-ID signature', async () => {
    const landlord = await createLandlordWithContract({ status: 'signed', signingMethod: 'eid' });
    await expect(undoSigning(landlord)).rejects.toMatchObject({ code: 'notSignedOnPaper' });
  });
});

describe.each([
  ['markSignedOnPaper', markSigned, 'draft'],
  ['undoSignedOnPaper', undoSigning, 'signed'],
])('%s', (_, callFunction, status) => {
  test('changes nothing when repeated after a lost response', async () => {
    const landlord = await createLandlordWithContract({ status });
    await callFunction(landlord);
    await callFunction(landlord);
    expect((await readContract(landlord)).revision).toBe(2);
  });

  test("refuses another user's contract", async () => {
    const { contractId } = await createLandlordWithContract({ status });
    await expect(callFunction(await createLandlord(), { contractId })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('refuses a deleted contract', async () => {
    const landlord = await createLandlordWithContract({ status });
    await tombstoneRecord('contracts', landlord.contractId);
    await expect(callFunction(landlord)).rejects.toMatchObject({ code: 'notFound' });
  });
});
