import { createSelector } from '@reduxjs/toolkit';

import { createInstance, deriveInstanceId, getNextDueDate } from '../../domain/recurring';
import { selectAttachmentsOf, selectBooks, selectRecord } from '../store/booksSelectors';
import { selectToday } from '../store/sessionSlice';
import { selectIsLoaded, selectIsOnline } from '../store/syncSlice';
import { createRetryLoop } from '../sync/retryLoop';

/** Identifies the instances that are due. It changes when the server makes progress. */
const selectDueKey = createSelector(
  [(state) => state.books.recurringRules, selectToday, selectIsLoaded, selectIsOnline],
  (rules, today, isLoaded, isOnline) =>
    (isLoaded && isOnline ? rules : [])
      .filter((rule) => !rule.syncState)
      .map((rule) => [rule.id, getNextDueDate(rule)])
      .filter(([, dueDate]) => dueDate !== null && dueDate <= today)
      .join(),
);

/** The instance that createRule saved, for as long as the server has generated nothing. */
const selectFirstInstance = (state, ruleId) => {
  const rule = selectRecord(state, 'recurringRules', ruleId);
  if (!rule || rule.lastGenerated) return undefined;
  return selectBooks(state).expenses.find(
    ({ recurringRuleId, date }) => recurringRuleId === ruleId && date === rule.startDate,
  );
};

export const createRecurringService = ({ store, sync, server, records }) => {
  const generateDueExpenses = async () => {
    if (selectDueKey(store.getState()))
      await server.call('generateRecurringExpenses', {}, ['expenses', 'recurringRules']);
    return false;
  };

  /** Returns the changes that put the first instance on `startDate`, where the generator skips it. */
  const createRescheduleChanges = async ({ id: ruleId, startDate }) => {
    const instance = selectFirstInstance(store.getState(), ruleId);
    if (!instance || instance.date === startDate) return [];

    const record = { ...instance, date: startDate };
    const instanceId = deriveInstanceId(ruleId, startDate);
    // An earlier start date has left a tombstone under this id, which the generator also skips.
    if (sync.getEngine().getRecord({ collection: 'expenses', id: instanceId }))
      return records.createSaveChanges('expenses', record);

    const receipts = selectAttachmentsOf(store.getState(), instance.id);
    return [
      ...(await records.createCopyChanges('expenses', record, receipts, instanceId)),
      ...records.createDeleteChanges('expenses', [instance]),
    ];
  };

  return {
    /** Asks the server to generate whenever a synced rule is due. Returns a function that stops. */
    start: () => {
      const controller = new AbortController();
      const triggerGeneration = createRetryLoop({
        runStep: generateDueExpenses,
        signal: controller.signal,
      });
      let lastDueKey = '';
      const unsubscribe = store.subscribe(() => {
        const dueKey = selectDueKey(store.getState());
        if (dueKey !== lastDueKey) triggerGeneration();
        lastDueKey = dueKey;
      });
      return () => {
        unsubscribe();
        controller.abort();
      };
    },

    /** The first instance is saved here, so that it shows offline and holds the attachments. */
    createRule: async (rule, attachmentEdits) => {
      const instanceChanges = await records.createSaveChanges(
        'expenses',
        createInstance(rule, rule.startDate),
        attachmentEdits,
      );
      await sync.commit([...instanceChanges, { collection: 'recurringRules', record: rule }]);
    },

    updateRule: async (rule) =>
      sync.commit([
        ...(await createRescheduleChanges(rule)),
        { collection: 'recurringRules', record: rule },
      ]),

    deleteRule: (rule, instancesToDelete) =>
      sync.commit([
        ...records.createDeleteChanges('recurringRules', [rule]),
        ...records.createDeleteChanges('expenses', instancesToDelete),
      ]),
  };
};
