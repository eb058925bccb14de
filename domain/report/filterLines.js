import { getMonth } from '../days.js';

const lacksReceipt = ({ collection, recordId }, attachmentOwnerIds) =>
  collection === 'expenses' && !attachmentOwnerIds.has(recordId);

/**
 * Returns the year lines behind one total. With no `kind` and no `category`, that is the net
 * result. `letting` is 'short' or 'long'. `receipt` = 'missing' keeps the expenses whose id is not
 * in `attachmentOwnerIds`.
 */
export const filterLines = (
  lines,
  { kind, category, month, letting, receipt },
  attachmentOwnerIds,
) =>
  lines.filter((line) => {
    if (month && getMonth(line.date) !== month) return false;
    if (letting && line.isShort !== (letting === 'short')) return false;
    if (receipt === 'missing' && !lacksReceipt(line, attachmentOwnerIds)) return false;
    if (category) return line.category === category;
    return kind ? line.kind === kind : line.kind !== 'nonDeductible';
  });
