// The writes of src/adapters/firebase/database.js. `overrides` replaces any stored field.
import { serverTimestamp } from 'firebase/firestore';

import { clients, OWNER_ID } from './environment.js';

const buildMetadata = (revision) => ({
  authUserId: OWNER_ID,
  revision,
  operationIds: [`0123456789ab-${revision}`],
  updatedAt: serverTimestamp(),
});

export const buildCreate = (collection, { id, ...fields }, overrides) => ({
  method: 'set',
  path: `${collection}/${id}`,
  data: { ...fields, ...buildMetadata(1), ...overrides },
});

/** Edits a record that is stored at revision 1. */
export const buildUpdate = (collection, { id }, overrides) => ({
  method: 'update',
  path: `${collection}/${id}`,
  data: { ...buildMetadata(2), ...overrides },
});

/** Deletes a record that is stored at revision 1. */
export const buildTombstone = (collection, { id, houseId }, overrides) => ({
  method: 'set',
  path: `${collection}/${id}`,
  data: { houseId, deleted: true, ...buildMetadata(2), ...overrides },
});

export const commitAs = (identity, ...writes) => {
  const client = clients[identity];
  const batch = client.batch();
  writes.forEach(({ method, path, data }) => batch[method](client.doc(path), data));
  return batch.commit();
};

export const commitAsOwner = (...writes) => commitAs('owner', ...writes);
