import { createSelector } from '@reduxjs/toolkit';

import { createInstance, getNextDueDate } from '../../domain/recurring';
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

export const createRecurringService = ({ store, sync, server, records }) => {
  const generateDueExpenses = async () => {
    if (selectDueKey(store.getState()))
      await server.call('generateRecurringExpenses', {}, ['expenses', 'recurringRules']);
    return false;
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

    deleteRule: (rule, instancesToDelete) =>
      sync.commit([
        ...records.createDeleteChanges('recurringRules', [rule]),
        ...records.createDeleteChanges('expenses', instancesToDelete),
      ]),
  };
};
