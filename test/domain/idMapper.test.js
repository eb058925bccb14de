import { createIdMapper } from '../../domain/idMapper.js';
import { createInstance, deriveInstanceId } from '../../domain/recurring.js';
import {
  buildAttachment,
  buildExpense,
  buildRecurringRule,
  createId,
  HOUSE_ID,
} from '../support/books.js';

test('replaces an id consistently in references and file keys', () => {
  const attachment = buildAttachment(buildExpense());
  const { mapId, replaceIds } = createIdMapper({}, createId);
  expect(replaceIds(attachment)).toMatchObject({
    id: mapId(attachment.id),
    ownerId: mapId(attachment.ownerId),
    fileKey: `${mapId(HOUSE_ID)}_${mapId(attachment.id)}`,
  });
});

test('leaves a UUID in a file name unchanged', () => {
  const name = `${createId()}.jpg`;
  expect(createIdMapper({}, createId).replaceIds({ name })).toEqual({ name });
});

test.each([
  ['an instance', '2026-02-01', '2026-02-01'],
  ['a re-dated first instance', '2026-01-01', '2026-01-20'],
])('%s gets the id that the generator derives for the new rule', (_, scheduledDate, date) => {
  const rule = buildRecurringRule();
  const instance = { ...createInstance(rule, scheduledDate), date };
  const { mapId } = createIdMapper({ recurringRules: [rule], expenses: [instance] }, createId);
  expect(mapId(instance.id)).toBe(deriveInstanceId(mapId(rule.id), scheduledDate));
});
