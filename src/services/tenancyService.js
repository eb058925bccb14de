import { deriveId } from '../../domain/ids';
import { listPayments } from '../../domain/tenancy/ledger';
import { computeSettlement } from '../../domain/tenancy/settlement';
import { getNextCreatedAt, listChanges } from '../../domain/tenancy/terms';
import { addWriteOffAdjustments } from '../../domain/tenancy/writeOffs';
import { selectBooks } from '../store/booksSelectors';

const linkToContract = (contract, fields) => ({
  ...fields,
  houseId: contract.houseId,
  contractId: contract.id,
});

export const createTenancyService = ({ adapters: { sharing }, store, sync, records }) => {
  const getBooks = () => selectBooks(store.getState());

  const commitChanges = (changes) => sync.commit(addWriteOffAdjustments(getBooks(), changes));

  /**
   * Two devices that record the same fact offline derive the same id, so the server keeps one
   * record. A tombstone is final, so a record that was deleted comes back under the next id.
   */
  const deriveUnusedId = (collection, ...idParts) => {
    for (let index = 0; ; index += 1) {
      const id = deriveId(collection, ...idParts, index);
      if (!sync.getEngine().getRecord({ collection, id })) return id;
    }
  };

  // An edit keeps its `createdAt`, so correcting an old end change does not revive it.
  const createChangeRecord = (contract, change) => {
    const { tenancyChanges } = getBooks();
    const createdAt =
      tenancyChanges.find(({ id }) => id === change.id)?.createdAt ??
      getNextCreatedAt(tenancyChanges, records.getCurrentInstant());
    return linkToContract(contract, { ...change, createdAt });
  };

  const listSettlementRecords = (contract) => ({
    settlements: listChanges(contract, getBooks().tenancyChanges, 'settlement'),
    depositPayments: listPayments(contract, getBooks().payments, 'from_deposit'),
  });

  /** Returns the changes that leave `record`, if there is one, in place of all `oldRecords`. */
  const createReplaceChanges = (collection, oldRecords, record) => [
    ...(record ? [{ collection, record }] : []),
    ...records.createDeleteChanges(
      collection,
      oldRecords.filter(({ id }) => id !== record?.id),
    ),
  ];

  const replaceSettlement = (contract, settlement, depositPayment) => {
    const { settlements, depositPayments } = listSettlementRecords(contract);
    return commitChanges([
      ...createReplaceChanges('tenancyChanges', settlements, settlement),
      ...createReplaceChanges('payments', depositPayments, depositPayment),
    ]);
  };

  return {
    saveChange: (contract, change) =>
      commitChanges([
        { collection: 'tenancyChanges', record: createChangeRecord(contract, change) },
      ]),

    deleteChange: (change) =>
      commitChanges(records.createDeleteChanges('tenancyChanges', [change])),

    savePayment: (contract, payment) =>
      commitChanges([{ collection: 'payments', record: linkToContract(contract, payment) }]),

    /** Records one payment for each `{ month, amount, date }`, and returns their ids. */
    markMonthsPaid: async (contract, months) => {
      const payments = months.map(({ month, amount, date }) => {
        const id = deriveUnusedId('payments', contract.id, month);
        return linkToContract(contract, { id, kind: 'payment', amount, date });
      });
      await commitChanges(payments.map((record) => ({ collection: 'payments', record })));
      return payments.map(({ id }) => id);
    },

    deletePayments: (payments) => commitChanges(records.createDeleteChanges('payments', payments)),

    /** Replaces any earlier settlement and its payment. Returns the settlement's id. */
    settleDeposit: async (contract, fields) => {
      const { settlements, depositPayments } = listSettlementRecords(contract);
      const { coveredArrears } = computeSettlement(contract.deposit, fields);
      const settlement = createChangeRecord(contract, {
        ...fields,
        id: settlements[0]?.id ?? deriveUnusedId('tenancyChanges', contract.id, 'settlement'),
        kind: 'settlement',
      });
      const depositPayment = linkToContract(contract, {
        id: depositPayments[0]?.id ?? deriveUnusedId('payments', contract.id, 'settlement'),
        kind: 'from_deposit',
        amount: coveredArrears,
        date: fields.date,
      });
      await replaceSettlement(contract, settlement, coveredArrears > 0 ? depositPayment : null);
      return settlement.id;
    },

    deleteSettlement: (contract) => replaceSettlement(contract, null, null),

    /** Resolves to 'shared', or to 'copied' in a browser without a share sheet. */
    shareReminder: (text) => sharing.shareText(text),
  };
};
