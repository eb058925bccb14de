import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { setUpRulesEnvironment } from './environment.js';
import { buildContractPhoto, buildDraft, seedFile, seedRecord, seedRecords } from './records.js';
import { buildCreate, buildTombstone, buildUpdate, commitAsOwner } from './writes.js';

setUpRulesEnvironment();

const LOCKED_STATUSES = ['sent', 'partially_signed', 'signed', 'expired'];
const ABORTED_STATUSES = ['cancelled', 'rejected'];

const seedContract = (status) => seedRecord('contracts', { status });

const prepareTombstones = async (status) => {
  const contract = await seedContract(status);
  const photo = buildContractPhoto(contract);
  await seedRecords('attachments', [photo]);
  return {
    contract: buildTombstone('contracts', contract),
    photo: buildTombstone('attachments', photo),
  };
};

describe.each([...LOCKED_STATUSES, ...ABORTED_STATUSES])('status %s', (status) => {
  test('cannot be set by a create', async () => {
    const draft = buildDraft();
    await assertFails(commitAsOwner(buildCreate('contracts', draft, { status })));
    await assertSucceeds(commitAsOwner(buildCreate('contracts', draft)));
  });

  test('cannot be set by an update', async () => {
    const draft = await seedContract('draft');
    await assertFails(commitAsOwner(buildUpdate('contracts', draft, { status })));
    await assertSucceeds(commitAsOwner(buildUpdate('contracts', draft)));
  });

  test.each([{ monthlyRent: 1_00 }, { status: 'draft' }])(
    'denies the update %j',
    async (changes) => {
      const updateContract = async (storedStatus) =>
        commitAsOwner(buildUpdate('contracts', await seedContract(storedStatus), changes));
      await assertFails(updateContract(status));
      await assertSucceeds(updateContract('draft'));
    },
  );

  test('denies a new attachment', async () => {
    const addPhoto = async (storedStatus) => {
      const photo = buildContractPhoto(await seedContract(storedStatus));
      await seedFile(photo);
      return commitAsOwner(buildCreate('attachments', photo));
    };
    await assertFails(addPhoto(status));
    await assertSucceeds(addPhoto('draft'));
  });
});

describe.each(LOCKED_STATUSES)('deleting under status %s', (status) => {
  test.each(['contract', 'photo'])('the %s cannot be tombstoned', async (recordName) => {
    await assertFails(commitAsOwner((await prepareTombstones(status))[recordName]));
    await assertSucceeds(commitAsOwner((await prepareTombstones('draft'))[recordName]));
  });

  test('the contract and its photo cannot be tombstoned in one commit', async () => {
    const tombstones = await prepareTombstones(status);
    await assertFails(commitAsOwner(tombstones.contract, tombstones.photo));
  });
});

describe.each(['draft', ...ABORTED_STATUSES])('deleting under status %s', (status) => {
  test('the contract and its photo can be tombstoned in one commit', async () => {
    const tombstones = await prepareTombstones(status);
    await assertSucceeds(commitAsOwner(tombstones.contract, tombstones.photo));
  });

  test.each([
    ['photo', 'contract'],
    ['contract', 'photo'],
  ])('the %s can be tombstoned before the %s', async (firstName, secondName) => {
    const tombstones = await prepareTombstones(status);
    await assertSucceeds(commitAsOwner(tombstones[firstName]));
    await assertSucceeds(commitAsOwner(tombstones[secondName]));
  });
});
