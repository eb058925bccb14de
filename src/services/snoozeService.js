import { throwStorageError } from '../sync/throwStorageError';
import { parseJsonOrNull } from '../sync/userStorage';

const SNOOZE_DAYS_KEY = 'indexRiseSnoozeDays';

/** Stores on the device, by contract id, the day on which an index rise to-do was snoozed. */
export const createSnoozeService = ({ adapters: { keyValueStore } }) => {
  const loadSnoozeDays = async () => {
    const [text] = await keyValueStore.getMany([SNOOZE_DAYS_KEY]);
    return parseJsonOrNull(text) ?? {};
  };

  return {
    loadSnoozeDays,

    /** Resolves to all snooze days. */
    saveSnoozeDay: async (contractId, day) => {
      const snoozeDays = { ...(await loadSnoozeDays()), [contractId]: day };
      await keyValueStore
        .setMany([[SNOOZE_DAYS_KEY, JSON.stringify(snoozeDays)]])
        .catch(throwStorageError);
      return snoozeDays;
    },
  };
};
