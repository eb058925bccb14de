import { getToday } from '../../domain/days.js';
import { listDueDates } from '../../domain/recurring.js';
import { defineSchedule, defineWriteTrigger } from '../common/defineBackgroundFunctions.js';
import { defineCallable } from '../common/defineCallable.js';
import { processMatches } from '../common/processMatches.js';
import { isLiveRecord, queryOwnedDocuments } from '../common/records.js';
import { generateInstances } from './generateInstances.js';
import { updateNextDueDate } from './updateNextDueDate.js';

const generateForRules = async (rulesQuery, today) => {
  let createdCount = 0;
  const failedRuleCount = await processMatches(rulesQuery, async (rule) => {
    if (!isLiveRecord(rule) || listDueDates(rule.data(), today, 1).length === 0) return;
    const instanceCount = await generateInstances(rule.ref, today);
    createdCount += instanceCount;
  });
  return { createdCount, failedRuleCount };
};

export const createRecurringFunctions = ({ db, clock }) => ({
  // A rule that has just synced may have no nextDueDate yet, so all the caller's rules are read.
  generateRecurringExpenses: defineCallable({}, ({ userId }) =>
    generateForRules(queryOwnedDocuments(db, 'recurringRules', userId), getToday(clock)),
  ),

  generateRecurringExpensesDaily: defineSchedule('every day 00:05', async () => {
    const today = getToday(clock);
    const dueRules = db.collection('recurringRules').where('nextDueDate', '<=', today);
    await generateForRules(dueRules, today);
  }),

  updateNextDueDate: defineWriteTrigger('recurringRules', (rule) => updateNextDueDate(db, rule)),
});
