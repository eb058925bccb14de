import { eidSigning } from '../../../dev/standIns/eid/adapter.js';
import { buildContract } from '../../support/books.js';
import {
  callAs,
  countDocumentsWith,
  createLandlord,
  db,
  readDocument,
  seedRecords,
  setEidBehavior,
} from '../../support/emulator.js';
import { callForContract, createSentCase, signAs } from '../../support/emulator/signingCases.js';
import { createServer } from '../support/inProcess.js';

/** Calls the deletion callable `name`, and returns the order ids that it cancelled. */
const listCancelledOrderIds = async ({ landlord }, name) => {
  const cancelOrder = jest.fn(eidSigning.cancelOrder);
  const server = createServer({ signing: { ...eidSigning, cancelOrder } });
  await server.callAs(landlord, name, { houseId: landlord.houseId });
  return cancelOrder.mock.calls.flat();
};

test.each(['deleteHouse', 'deleteAccount'])('%s cancels an open order', async (name) => {
  const sentCase = await createSentCase();
  const { orderId } = await readDocument('signingOrders', sentCase.contractId);
  expect(await listCancelledOrderIds(sentCase, name)).toEqual([orderId]);
});

test('deleteHouse does not cancel a signed order', async () => {
  const sentCase = await createSentCase();
  await signAs(sentCase, 'landlord', 'tenant');
  expect(await listCancelledOrderIds(sentCase, 'deleteHouse')).toEqual([]);
});

test('deleteHouse finishes while the provider fails', async () => {
  const { landlord } = await createSentCase();
  await setEidBehavior(landlord, 'failing');
  await callAs(landlord, 'deleteHouse', { houseId: landlord.houseId });
  expect(await countDocumentsWith('houseId', landlord.houseId)).toEqual({});
});

test("a contract that reuses a deleted contract's id does not get its order", async () => {
  const { contractId } = await createSentCase();
  // A deletion removes contracts before signingOrders, and can be interrupted between them.
  await db.collection('contracts').doc(contractId).delete();
  const landlord = await createLandlord();
  const draft = buildContract({ id: contractId, houseId: landlord.houseId, status: 'draft' });
  await seedRecords(landlord.userId, 'contracts', [draft]);

  await expect(callForContract({ landlord, contractId }, 'getSigningStatus')).rejects.toMatchObject(
    {
      code: 'notAwaitingSignatures',
    },
  );
});
