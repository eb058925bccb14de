import { deriveId } from '../../domain/ids';
import { deriveInstanceId } from '../../domain/recurring';
import { listUploadsOf } from '../sync/attachmentEntries';

// After these, the record cannot be written under its old id.
const FINAL_FAILURE_CODES = ['houseDeleted', 'deletedElsewhere', 'corrupt'];

// These belong to a house directly, and to no other record.
const MOVABLE_COLLECTIONS = [
  'contracts',
  'shortTermRentals',
  'expenses',
  'recurringRules',
  'depreciationItems',
  'otherIncomes',
];

const isRule = (entry) => entry.collection === 'recurringRules';

const getRuleId = (entry) => (isRule(entry) ? entry.id : entry.fields.recurringRuleId);

// A move that is repeated after a crash then writes the same record again.
const deriveCopyId = (entry) => deriveId('move', entry.operationId);

const canRetryEntry = (entry) => !FINAL_FAILURE_CODES.includes(entry.failureCode);

const canMoveEntry = (entry) => {
  // A deleted rule's instances can remain, and a copy of the rule would generate them again.
  if (isRule(entry) && entry.failureCode === 'deletedElsewhere') return false;
  return (
    !canRetryEntry(entry) && entry.fields !== null && MOVABLE_COLLECTIONS.includes(entry.collection)
  );
};

/** The choices for an outbox entry that the server refused. */
export const createFailedEntryService = ({ sync, records }) => {
  const listEntries = () => sync.getEngine().outbox.getEntries();

  const discardEntries = (entries) => {
    // After a conflicting edit the record still exists, so its new files are still sent.
    const uploads = entries
      .filter((entry) => entry.failureCode !== 'changedElsewhere')
      .flatMap((entry) => listUploadsOf(entry, listEntries()));
    return sync.getEngine().discardEntries([...entries, ...uploads]);
  };

  const createCopyChanges = (entry, changedFields, copyId) => {
    const queuedFiles = listUploadsOf(entry, listEntries())
      .filter((upload) => !sync.getEngine().getRecord(upload).deleted)
      .map((upload) => upload.fields);
    const record = { ...entry.fields, ...changedFields };
    return records.createCopyChanges(entry.collection, record, queuedFiles, copyId);
  };

  // The instances get the ids that the generator derives from the new rule, so it skips them.
  const moveRuleWithInstances = async (ruleEntry, houseId) => {
    const ruleId = deriveCopyId(ruleEntry);
    const instanceEntries = listEntries()
      .filter(canMoveEntry)
      .filter((entry) => entry.fields.recurringRuleId === ruleEntry.id);
    const changes = [];
    for (const entry of instanceEntries) {
      const copyId = deriveInstanceId(ruleId, entry.fields.date);
      changes.push(
        ...(await createCopyChanges(entry, { houseId, recurringRuleId: ruleId }, copyId)),
      );
    }
    await sync.commit([...changes, ...(await createCopyChanges(ruleEntry, { houseId }, ruleId))]);
    await discardEntries([...instanceEntries, ruleEntry]);
  };

  return {
    canRetryEntry,
    canMoveEntry,
    discardEntry: (entry) => discardEntries([entry]),

    /** Queues the entry again, on top of the server's current version. */
    retryEntry: async (entry) => {
      const { collection, id, houseId, fields } = entry;
      await sync.commit([
        { collection, record: { ...fields, id, houseId }, isDelete: fields === null },
      ]);
      await sync.getEngine().outbox.remove([entry]);
    },

    /**
     * Saves the entry and its queued files as a new record in `houseId`. A failed recurring rule
     * and its failed instances move together.
     */
    moveEntry: async (entry, houseId) => {
      const ruleEntry = listEntries()
        .filter(canMoveEntry)
        .find((other) => isRule(other) && other.id === getRuleId(entry));
      if (ruleEntry) return moveRuleWithInstances(ruleEntry, houseId);
      await sync.commit(await createCopyChanges(entry, { houseId }, deriveCopyId(entry)));
      await discardEntries([entry]);
    },
  };
};
