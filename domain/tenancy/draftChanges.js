// A draft has tenancy changes only if its paper signing was undone. They apply once it is signed.
import { listTimelineEvents } from './timeline.js';

/** Returns the changes dated before the start, which would override or remove all of the rent. */
export const listChangesBeforeStart = (draft, tenancyChanges) =>
  tenancyChanges.filter(
    ({ contractId, date }) => contractId === draft.id && date !== null && date < draft.startDate,
  );

/** Returns the timeline events that take effect again when `draft` is signed. */
export const listRetainedEvents = (draft, tenancyChanges) =>
  listTimelineEvents({ ...draft, status: 'signed' }, tenancyChanges).filter(
    ({ isInEffect }) => isInEffect,
  );
