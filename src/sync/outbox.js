// Writes that the server has not confirmed, in the order in which they were saved. An entry is
// { operationId, operationIds, collection, id, houseId, baseRevision, fields, failureCode? }, and
// `fields` is null for a delete. Each save gets new keys, so one tab never overwrites another's.
import { splitIntoChunks } from '../utils/splitIntoChunks';

const MAX_ENTRIES_PER_KEY = 200;
const SEQUENCE_DIGITS = 15;

export const getRecordKey = ({ collection, id }) => `${collection}/${id}`;

export const isPending = (entry) => !entry.failureCode;

const isValidGroup = (group) =>
  Array.isArray(group) &&
  group.every((entry) => entry?.operationId && entry.collection && entry.id);

/** Returns `[key, entries]` pairs. A corrupt value becomes one failed entry that the user can see. */
export const readOutboxGroups = async (storage) =>
  (await storage.readAll()).map(([key, group]) => [
    key,
    isValidGroup(group) ? group : [{ operationId: key, failureCode: 'corrupt' }],
  ]);

export const openOutbox = async ({ storage, createId, clock, onChange }) => {
  const groups = new Map(await readOutboxGroups(storage));
  let lastSequence = Number.parseInt([...groups.keys()].at(-1) ?? '0', 10);
  let entries = [...groups.values()].flat();

  const publishChange = (changedEntries) => {
    entries = [...groups.values()].flat();
    onChange([...new Set(changedEntries.map((entry) => entry.collection))]);
  };

  const createGroupKey = () => {
    lastSequence = Math.max(lastSequence + 1, clock.now().getTime());
    return `${String(lastSequence).padStart(SEQUENCE_DIGITS, '0')}-${createId()}`;
  };

  const add = async (newEntries) => {
    const pairs = splitIntoChunks(newEntries, MAX_ENTRIES_PER_KEY).map((group) => [
      createGroupKey(),
      group,
    ]);
    await storage.write(pairs);
    pairs.forEach(([key, group]) => groups.set(key, group));
    publishChange(newEntries);
  };

  /** Replaces each target with the entries that `replaceEntry` returns for it. */
  const replace = async (targets, replaceEntry) => {
    if (targets.length === 0) return;
    const targetIds = new Set(targets.map((entry) => entry.operationId));
    const isTarget = (entry) => targetIds.has(entry.operationId);
    const pairs = [...groups]
      .filter(([, group]) => group.some(isTarget))
      .map(([key, group]) => [
        key,
        group.flatMap((entry) => (isTarget(entry) ? replaceEntry(entry) : [entry])),
      ]);
    const emptyKeys = pairs.filter(([, group]) => group.length === 0).map(([key]) => key);

    // Memory changes first, so that a concurrent call starts from this result.
    pairs.forEach(([key, group]) => groups.set(key, group));
    emptyKeys.forEach((key) => groups.delete(key));
    publishChange(targets);
    await storage.write(pairs.filter(([, group]) => group.length > 0));
    await storage.remove(emptyKeys);
  };

  return {
    add,
    getEntries: () => entries,
    remove: (targets) => replace(targets, () => []),
    markFailed: (targets, failureCode) => replace(targets, (entry) => [{ ...entry, failureCode }]),
  };
};
