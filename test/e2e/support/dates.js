import { getOsloDay, getYear } from '../../../domain/days.js';

// The emulators run on the real clock, so tests that depend on today derive their dates from it.
export const TODAY = getOsloDay(new Date());
export const THIS_YEAR = getYear(TODAY);
