import { deriveInstanceId } from './recurring.js';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

// Other fields hold the user's text, where a UUID can be part of a file name or a supplier.
const ID_FIELD_PATTERN = /^(id|.+Id|fileKey|pdfKey|signedPdfKey)$/;

/**
 * Maps the ids in `books` to new ones, calling `createNewId(oldId)` at most once for each.
 * Returns `mapId(oldId)`, and `replaceIds(value)`, which copies a record or any JSON value.
 */
export const createIdMapper = ({ expenses = [], recurringRules = [] }, createNewId) => {
  const expenseById = new Map(expenses.map((expense) => [expense.id, expense]));
  const startDateByRuleId = new Map(recurringRules.map((rule) => [rule.id, rule.startDate]));
  const newIdByOldId = new Map();

  // The generator recognises an instance by its derived id, and would otherwise duplicate it.
  // The first instance can be re-dated before its rule has a `lastGenerated`.
  const deriveNewInstanceId = (id) => {
    const { recurringRuleId, date } = expenseById.get(id) ?? {};
    if (!recurringRuleId) return undefined;
    const scheduledDate = [date, startDateByRuleId.get(recurringRuleId)].find(
      (day) => deriveInstanceId(recurringRuleId, day) === id,
    );
    return scheduledDate && deriveInstanceId(mapId(recurringRuleId), scheduledDate);
  };

  const mapId = (id) => {
    if (!newIdByOldId.has(id)) newIdByOldId.set(id, deriveNewInstanceId(id) ?? createNewId(id));
    return newIdByOldId.get(id);
  };

  const replaceIdsInField = (fieldName, value) =>
    typeof value === 'string' && ID_FIELD_PATTERN.test(fieldName)
      ? value.replace(UUID_PATTERN, mapId)
      : value;

  return { mapId, replaceIds: (value) => JSON.parse(JSON.stringify(value, replaceIdsInField)) };
};
