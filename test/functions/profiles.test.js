import { deriveId } from '../../domain/ids.js';
import { buildProfile } from '../support/books.js';
import { callAs, createUser, listRecords, readDocument } from '../support/emulator.js';

const createProfile = (user, fields) => callAs(user, 'createProfile', buildProfile(fields));

test('creates the profile and an empty account', async () => {
  const user = await createUser();
  await createProfile(user);

  expect(await listRecords(user, 'profiles')).toMatchObject([
    { id: deriveId('profile', user.userId), name: 'Kari Nordmann', taxRate: 0.22, revision: 1 },
  ]);
  expect(await readDocument('accounts', user.userId)).toMatchObject({
    houseIds: [],
    deletedHouseIds: [],
    storageBytes: 0,
  });
});

test('a repeated call keeps the first profile', async () => {
  const user = await createUser();
  await createProfile(user, { name: 'First' });
  await createProfile(user, { name: 'Second' });
  expect(await listRecords(user, 'profiles')).toMatchObject([{ name: 'First' }]);
});

test.each([
  ['taxId', null],
  ['role', 'admin'],
  ['plan', 'pro'],
])('does not store %s: %j', async (field, value) => {
  const { id } = await createProfile(await createUser(), { [field]: value });
  expect(await readDocument('profiles', id)).not.toHaveProperty(field);
});

test('refuses an unverified e-mail address', async () => {
  const user = await createUser({ emailVerified: false });
  await expect(createProfile(user)).rejects.toMatchObject({ code: 'emailNotVerified' });
});
