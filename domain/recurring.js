import { addDays, addMonths, countDaysBetween } from './days.js';
import { deriveId } from './ids.js';

// Dates are counted from the start date, so the 31st gives 31 January, 28 February, 31 March.
const INTERVALS = {
  weekly: { maxDayCount: 7, addIntervals: (day, count) => addDays(day, 7 * count) },
  monthly: { maxDayCount: 31, addIntervals: (day, count) => addMonths(day, count) },
  quarterly: { maxDayCount: 92, addIntervals: (day, count) => addMonths(day, 3 * count) },
  yearly: { maxDayCount: 366, addIntervals: (day, count) => addMonths(day, 12 * count) },
};

const getScheduledDateAfter = ({ frequency, startDate }, day) => {
  if (!day || day < startDate) return startDate;
  const { maxDayCount, addIntervals } = INTERVALS[frequency];
  // Starting from a lower bound keeps the search short for a rule that is decades old.
  let intervalCount = Math.floor(countDaysBetween(startDate, day) / maxDayCount);
  while (addIntervals(startDate, intervalCount) <= day) intervalCount += 1;
  return addIntervals(startDate, intervalCount);
};

export const deriveInstanceId = (ruleId, day) => deriveId('recurring', ruleId, day);

/** Returns the first scheduled day after `rule.lastGenerated`, or null when the rule is finished. */
export const getNextDueDate = (rule) => {
  const dueDate = getScheduledDateAfter(rule, rule.lastGenerated);
  return rule.endDate && dueDate > rule.endDate ? null : dueDate;
};

/** Returns at most `maxCount` scheduled days after `rule.lastGenerated`, `today` included. */
export const listDueDates = (rule, today, maxCount = Infinity) => {
  const dueDates = [];
  let dueDate = getNextDueDate(rule);
  while (dueDate !== null && dueDate <= today && dueDates.length < maxCount) {
    dueDates.push(dueDate);
    dueDate = getNextDueDate({ ...rule, lastGenerated: dueDate });
  }
  return dueDates;
};

/** Returns the expense, with its derived id, that `rule` schedules for `day`. */
export const createInstance = (rule, day) => ({
  ...rule.template,
  id: deriveInstanceId(rule.id, day),
  houseId: rule.houseId,
  date: day,
  recurringRuleId: rule.id,
});
