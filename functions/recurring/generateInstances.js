import { createInstance, getNextDueDate, listDueDates } from '../../domain/recurring.js';
import { recurringRuleSchema } from '../../domain/schemas/recurringRule.js';
import { getAccountReference } from '../common/accounts.js';
import { convertToRecord, isLiveRecord } from '../common/records.js';
import { createInitialMetadata, createUpdatedAt } from '../common/writeMetadata.js';

const PAGE_SIZE = 200;

/** Returns null if the rule or its house is deleted. */
const loadActiveRule = async (transaction, ruleReference) => {
  const snapshot = await transaction.get(ruleReference);
  if (!isLiveRecord(snapshot)) return null;
  const rule = { ...convertToRecord(snapshot), ...recurringRuleSchema.parse(snapshot.data()) };
  const account = await transaction.get(
    getAccountReference(ruleReference.firestore, rule.authUserId),
  );
  return account.get('houseIds')?.includes(rule.houseId) ? rule : null;
};

// The rule is read and advanced in one transaction, so concurrent runs never repeat a date.
const generatePage = async (transaction, ruleReference, today) => {
  const rule = await loadActiveRule(transaction, ruleReference);
  const dueDates = rule ? listDueDates(rule, today, PAGE_SIZE) : [];
  if (dueDates.length === 0) return { createdCount: 0, isLastPage: true };

  const expenses = ruleReference.firestore.collection('expenses');
  const instances = dueDates.map((day) => createInstance(rule, day));
  const snapshots = await transaction.getAll(...instances.map(({ id }) => expenses.doc(id)));
  const newInstances = instances.filter((instance, index) => !snapshots[index].exists);
  for (const { id, ...fields } of newInstances) {
    transaction.create(expenses.doc(id), { ...fields, ...createInitialMetadata(rule.authUserId) });
  }

  const lastGenerated = dueDates.at(-1);
  const nextDueDate = getNextDueDate({ ...rule, lastGenerated });
  transaction.update(ruleReference, { lastGenerated, nextDueDate, ...createUpdatedAt() });
  return { createdCount: newInstances.length, isLastPage: dueDates.length < PAGE_SIZE };
};

/** Creates the rule's missing expenses up to and including `today`, and returns their number. */
export const generateInstances = async (ruleReference, today) => {
  const { createdCount, isLastPage } = await ruleReference.firestore.runTransaction((transaction) =>
    generatePage(transaction, ruleReference, today),
  );
  return isLastPage ? createdCount : createdCount + (await generateInstances(ruleReference, today));
};
