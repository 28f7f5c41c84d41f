import { saysNo, saysPaid, saysUnpaid, saysYes } from '../cells/labels';
import { hasTime, readRange } from '../cells/moment';
import type { Meaning } from '../reading';
import * as contents from './contents';
import type { Contents } from './contents';
import { namesADate, unitNamedBy, wordsOf } from './header-words';

/** Whether any cell is a time of day that could not be a length. */
const isClock = ({ moments }: Contents): boolean =>
  moments.some(({ date, time }) => time && (date ?? (time.clock === 'amPm' || time.minutes >= 13 * 60)));

export const isYesOrNo = (cell: string): boolean => /\D/.test(cell) && (saysYes(cell) || saysNo(cell));

/** "Time" or "Shift" may head ranges, punches, hours or the names of shifts. */
function meaningOfTimes(column: Contents, isPunchLog: boolean): Meaning {
  if (contents.holdsRanges(column)) return 'times';
  if (contents.holdsOnlyDates(column)) return 'date';
  const isPunch = isClock(column) || isPunchLog || /\d$/.test(column.header);
  if (contents.holdsClockTimes(column) && !unitNamedBy(column.header) && isPunch) return 'times';
  return contents.holdsLengths(column) && /\btime\b/.test(wordsOf(column.header)) ? 'hours' : 'ignored';
}

/** Holds what a header suggests against what the column holds. */
export function confirmed(meaning: Meaning, column: Contents, isPunchLog: boolean): Meaning {
  const { header, samples, moments } = column;
  const onlyIf = (fits: boolean) => (fits ? meaning : 'ignored');
  if (samples.length === 0) return 'ignored';
  if (contents.holdsDirections(column)) return 'kind';
  const hasFigures = samples.some((cell) => /\d/.test(cell));
  if (isPunchLog && meaning.startsWith('break') && !hasFigures && !samples.some(isYesOrNo)) return 'kind';
  const isDates = contents.holdsOnlyDates(column) && (namesADate(header) || !moments.some(hasTime));
  switch (meaning) {
    case 'date':
      if (contents.mostly(samples, (cell) => readRange(cell)?.[0].date)) return 'times';
      return onlyIf(moments.some(({ date }) => date) || (namesADate(header) && !contents.holdsWeekdays(column)));
    case 'start':
      return isDates ? 'date' : onlyIf(moments.some(hasTime));
    case 'end':
      // "Time off" or "Leave" may head clock-outs or hours of leave.
      return isDates
        ? 'endDate'
        : onlyIf(/^(?:time off|leave)$/.test(wordsOf(header)) ? isClock(column) : moments.some(hasTime));
    case 'times':
      return meaningOfTimes(column, isPunchLog);
    case 'hours':
      return contents.holdsRanges(column) ? 'times' : onlyIf(contents.holdsLengths(column));
    case 'breakStart':
    case 'breakEnd':
      return onlyIf(!isDates);
    case 'breakLength':
      return samples.some(saysUnpaid) && !hasFigures ? 'breakPaid' : meaning;
    case 'breakPaid':
      return onlyIf(samples.some((cell) => saysPaid(cell) || saysUnpaid(cell) || isYesOrNo(cell)));
    case 'person':
      return onlyIf(!samples.every(isYesOrNo));
    case 'kind':
      return contents.holdsRanges(column) && wordsOf(header) === 'in out' ? 'times' : meaning;
    case 'role':
    case 'job':
      return onlyIf(contents.holdsWords(column));
    default:
      return meaning;
  }
}
