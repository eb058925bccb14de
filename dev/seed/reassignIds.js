import { randomUUID } from 'node:crypto';

import { createIdMapper } from '../../domain/idMapper.js';

/**
 * Gives `books` random ids, so that many users can have the same books. Returns `{ books, mapId }`;
 * `mapId` gives an old UUID's new value.
 */
export const reassignIds = (books) => {
  const { mapId, replaceIds } = createIdMapper(books, () => randomUUID());
  return { books: replaceIds(books), mapId };
};
