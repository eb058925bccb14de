import {
  listChangesBeforeStart,
  listRetainedEvents,
} from '../../../domain/tenancy/draftChanges.js';
import { buildContract, buildEndChange, buildRentChange } from '../../support/books.js';

const draft = buildContract({ status: 'draft', startDate: '2026-07-01' });

test.each([
  ['a rent change on the day before', buildRentChange(draft, { date: '2026-06-30' }), 1],
  ['a rent change on the first day', buildRentChange(draft, { date: '2026-07-01' }), 0],
  ['an earlier last day', buildEndChange(draft, { date: '2026-05-31' }), 1],
  ['an extension with no end date', buildEndChange(draft, { date: null }), 0],
  ["another contract's change", buildEndChange(buildContract()), 0],
])('changes before the start: %s', (title, change, expectedCount) => {
  expect(listChangesBeforeStart(draft, [change])).toHaveLength(expectedCount);
});

test('of two end changes, only the newest is listed as retained', () => {
  const changes = ['2027-12-31', '2026-10-31'].map((date) => buildEndChange(draft, { date }));
  expect(listRetainedEvents(draft, changes)).toMatchObject([{ change: { date: '2026-10-31' } }]);
});
