import { listTimelineEvents } from '../../../domain/tenancy/timeline.js';
import { buildContract, buildEndChange, buildRentChange } from '../../support/books.js';

const contract = buildContract();

test('leaving early replaces an extension', () => {
  const changes = ['2027-12-31', '2027-03-31'].map((date) => buildEndChange(contract, { date }));
  expect(listTimelineEvents(contract, changes)).toMatchObject([
    { type: 'extension', isInEffect: false },
    { type: 'end', isInEffect: true },
  ]);
});

test('removing the end date is an extension, and the next date an end', () => {
  const changes = [null, '2030-03-31'].map((date) => buildEndChange(contract, { date }));
  expect(listTimelineEvents(contract, changes)).toMatchObject([
    { type: 'extension' },
    { type: 'end' },
  ]);
});

test('a rent change after the last day has no effect', () => {
  const changes = [
    buildRentChange(contract, { date: '2026-07-01' }),
    buildEndChange(contract, { date: '2026-06-30' }),
  ];
  expect(listTimelineEvents(contract, changes)[0]).toMatchObject({
    type: 'rent',
    isInEffect: false,
  });
});
