import { randomUUID } from 'node:crypto';

import { deriveInstanceId } from '../../domain/recurring.js';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * Replaces every UUID in `books` consistently, references and file keys included, so that many
 * users can have the same books. Returns `{ books, mapId }`; `mapId` gives an old UUID's new value.
 */
export const reassignIds = (books) => {
  const newIdByOldId = new Map();
  const mapId = (id) => {
    if (!newIdByOldId.has(id)) newIdByOldId.set(id, randomUUID());
    return newIdByOldId.get(id);
  };

  // The generator recognises an instance by its derived id, and would otherwise duplicate it.
  for (const { id, recurringRuleId, date } of books.expenses ?? []) {
    if (recurringRuleId && id === deriveInstanceId(recurringRuleId, date)) {
      newIdByOldId.set(id, deriveInstanceId(mapId(recurringRuleId), date));
    }
  }
  return { books: JSON.parse(JSON.stringify(books).replace(UUID_PATTERN, mapId)), mapId };
};
