import { getNextDueDate } from '../../domain/recurring.js';
import { recurringRuleSchema } from '../../domain/schemas/recurringRule.js';
import { createUpdatedAt } from '../common/writeMetadata.js';

// A missing, deleted or invalid rule fails the schema. Throwing would only make the trigger retry.
const isOutdated = (rule) =>
  recurringRuleSchema.safeParse(rule).success && rule.nextDueDate !== getNextDueDate(rule);

/** Keeps `nextDueDate`, by which the daily job finds due rules, in step with a client's write. */
export const updateNextDueDate = async (db, writtenRule) => {
  if (!isOutdated(writtenRule)) return;
  const reference = db.collection('recurringRules').doc(writtenRule.id);
  // Events can arrive late or out of order, so the stored rule decides.
  await db.runTransaction(async (transaction) => {
    const rule = (await transaction.get(reference)).data();
    if (!isOutdated(rule)) return;
    transaction.update(reference, { nextDueDate: getNextDueDate(rule), ...createUpdatedAt() });
  });
};
