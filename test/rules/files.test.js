import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import {
  CHUNK_BYTES,
  countChunks,
  createChunkId,
  createFileKey,
  getChunkBytes,
} from '../../domain/files.js';
import { MAX_FILE_BYTES } from '../../domain/schemas/attachment.js';
import { createId, HOUSE_ID } from '../support/books.js';
import {
  clients,
  DELETED_HOUSE_ID,
  OTHER_USER_ID,
  OWNER_ID,
  SECOND_HOUSE_ID,
  setUpRulesEnvironment,
} from './environment.js';
import { seedFile } from './records.js';
import { commitAs, commitAsOwner } from './writes.js';

setUpRulesEnvironment();

const buildFile = ({ houseId = HOUSE_ID, sizeBytes = 3 } = {}) => ({
  fileKey: createFileKey(houseId, createId()),
  houseId,
  mime: 'image/jpeg',
  sizeBytes,
});

const reserveFile = async (file = buildFile()) => {
  await seedFile(file, { isReady: false });
  return file;
};

const buildChunkWrite = ({ fileKey, houseId, sizeBytes }, index, overrides) => ({
  method: 'set',
  path: `fileChunks/${createChunkId(fileKey, index)}`,
  data: {
    authUserId: OWNER_ID,
    houseId,
    fileKey,
    index,
    data: getChunkBytes(Buffer.alloc(sizeBytes), index).toString('base64'),
    ...overrides,
  },
});

const buildReadyWrite = ({ fileKey }, overrides) => ({
  method: 'update',
  path: `files/${fileKey}`,
  data: { isReady: true, updatedAt: serverTimestamp(), ...overrides },
});

const uploadChunks = async (file) => {
  for (let index = 0; index < countChunks(file.sizeBytes); index += 1) {
    await commitAsOwner(buildChunkWrite(file, index));
  }
};

const uploadFile = async (file = buildFile()) => {
  await reserveFile(file);
  await uploadChunks(file);
  await commitAsOwner(buildReadyWrite(file));
  return file;
};

test.each([1, 2, 3, 4, CHUNK_BYTES, CHUNK_BYTES + 1, MAX_FILE_BYTES])(
  'the owner uploads a file of %i bytes',
  (sizeBytes) => assertSucceeds(uploadFile(buildFile({ sizeBytes }))),
);

describe('writing a chunk', () => {
  test('needs a reserved file', async () => {
    const file = buildFile();
    await assertFails(uploadChunks(file));
    await reserveFile(file);
    await assertSucceeds(uploadChunks(file));
  });

  test('is allowed only for the owner of the file', async () => {
    const file = await reserveFile();
    await assertFails(commitAs('signedOut', buildChunkWrite(file, 0)));
    await assertFails(
      commitAs('otherUser', buildChunkWrite(file, 0, { authUserId: OTHER_USER_ID })),
    );
    await assertSucceeds(commitAsOwner(buildChunkWrite(file, 0)));
  });

  test.each([
    ['more data than reserved', { data: 'AAAAAAAA' }],
    ['less data than reserved', { data: '' }],
    ['multi-byte characters', { data: 'ææææ' }],
    ['data that is not a string', { data: ['A', 'A', 'A', 'A'] }],
    ['another authUserId', { authUserId: OTHER_USER_ID }],
    ['another houseId', { houseId: SECOND_HOUSE_ID }],
    ['an unknown field', { role: 'admin' }],
  ])('is denied with %s', async (_description, overrides) => {
    const file = await reserveFile();
    await assertFails(commitAsOwner(buildChunkWrite(file, 0, overrides)));
    await assertSucceeds(commitAsOwner(buildChunkWrite(file, 0)));
  });

  test('is denied under an id that does not match fileKey and index', async () => {
    const write = buildChunkWrite(await reserveFile(), 0);
    await assertFails(commitAsOwner({ ...write, path: `${write.path}0` }));
    await assertSucceeds(commitAsOwner(write));
  });

  test('is denied at index chunkCount', async () => {
    const file = await reserveFile(buildFile({ sizeBytes: CHUNK_BYTES }));
    await assertSucceeds(commitAsOwner(buildChunkWrite(file, 0)));
    await assertFails(commitAsOwner(buildChunkWrite(file, 1)));
  });

  test('needs the previous chunk', async () => {
    const file = await reserveFile(buildFile({ sizeBytes: CHUNK_BYTES + 1 }));
    await assertFails(commitAsOwner(buildChunkWrite(file, 1)));
    await commitAsOwner(buildChunkWrite(file, 0));
    await assertSucceeds(commitAsOwner(buildChunkWrite(file, 1)));
  });

  test('is denied in a deleted house', async () => {
    await assertFails(uploadChunks(await reserveFile(buildFile({ houseId: DELETED_HOUSE_ID }))));
    await assertSucceeds(uploadChunks(await reserveFile(buildFile({ houseId: HOUSE_ID }))));
  });

  test('can be repeated until the file is ready', async () => {
    const file = await reserveFile();
    await uploadChunks(file);
    await assertSucceeds(uploadChunks(file));
    await commitAsOwner(buildReadyWrite(file));
    await assertFails(uploadChunks(file));
  });
});

describe('marking a file as ready', () => {
  test('needs the last chunk', async () => {
    const file = await reserveFile(buildFile({ sizeBytes: CHUNK_BYTES + 1 }));
    await commitAsOwner(buildChunkWrite(file, 0));
    await assertFails(commitAsOwner(buildReadyWrite(file)));
    await commitAsOwner(buildChunkWrite(file, 1));
    await assertSucceeds(commitAsOwner(buildReadyWrite(file)));
  });

  test('is allowed only for the owner', async () => {
    const file = await reserveFile();
    await uploadChunks(file);
    await assertFails(commitAs('signedOut', buildReadyWrite(file)));
    await assertFails(commitAs('otherUser', buildReadyWrite(file)));
    await assertSucceeds(commitAsOwner(buildReadyWrite(file)));
  });

  test.each([
    ['sizeBytes', 1],
    ['chunkCount', 2],
    ['mime', 'application/pdf'],
    ['houseId', SECOND_HOUSE_ID],
    ['authUserId', OTHER_USER_ID],
    ['updatedAt', new Date('2026-01-01')],
  ])('cannot set %s', async (field, value) => {
    const file = await reserveFile();
    await uploadChunks(file);
    await assertFails(commitAsOwner(buildReadyWrite(file, { [field]: value })));
    await assertSucceeds(commitAsOwner(buildReadyWrite(file)));
  });

  test('cannot be undone', async () => {
    const file = await assertSucceeds(uploadFile());
    await assertFails(commitAsOwner(buildReadyWrite(file, { isReady: false })));
  });
});

test('a file that the server is removing accepts no write', async () => {
  const file = await assertSucceeds(uploadFile());
  await seedFile(file, { isReady: false, chunkCount: 0, isRemoving: true });
  await assertFails(commitAsOwner(buildChunkWrite(file, 0)));
  await assertFails(commitAsOwner(buildReadyWrite(file)));
});

describe.each([
  ['files', ({ fileKey }) => fileKey],
  ['fileChunks', ({ fileKey }) => createChunkId(fileKey, 0)],
])('%s', (collection, getDocumentId) => {
  const getReference = (identity, file) =>
    clients[identity].doc(`${collection}/${getDocumentId(file)}`);

  test('only the owner reads a document', async () => {
    const file = await uploadFile();
    await assertFails(getReference('signedOut', file).get());
    await assertFails(getReference('otherUser', file).get());
    expect((await getReference('owner', file).get()).exists).toBe(true);
  });

  test('only the owner of the house learns that a document is missing', async () => {
    const file = buildFile();
    await assertFails(getReference('signedOut', file).get());
    await assertFails(getReference('otherUser', file).get());
    expect((await getReference('owner', file).get()).exists).toBe(false);
  });

  test('the owner cannot query the collection', () =>
    assertFails(clients.owner.collection(collection).where('authUserId', '==', OWNER_ID).get()));

  test('the owner cannot delete a document', async () => {
    await assertFails(getReference('owner', await uploadFile()).delete());
  });
});
