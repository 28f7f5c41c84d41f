import { addDays, datesIn, type DateRange, type IsoDate } from '../model/calendar';
import { compareText } from '../model/lists';
import { punchDate } from '../model/punch';
import type { Stamper } from '../model/setup';
import type { Shift } from '../model/shift';
import type { Zone } from '../model/zone';
import { overlapFinder } from '../pay/overlaps';
import { copyTo } from './copy';
import { hasPassed } from './plans';
import type { Pattern } from './usual';

export const MAX_DAYS_AHEAD = 366;

export interface Placement extends Pattern {
  date: IsoDate;
}

export interface Batch {
  /** Oldest first, each with whether it overlaps a saved shift. */
  copies: { shift: Shift; overlaps: boolean }[];
  /** Dates on which a clock change skips or repeats the start or the end. */
  unclear: IsoDate[];
}

/** The working days of a rotation. Its counts take turns as days on and days off, so 2-2-3 swaps over each week. */
export function rotationDates(cycle: readonly number[], range: DateRange): IsoDate[] {
  const working = [...cycle, ...cycle].flatMap((days, turn) => Array<boolean>(days).fill(turn % 2 === 0));
  return datesIn(range).filter((_, index) => working[index % working.length]);
}

export const aWeekLater = (patterns: readonly Pattern[]): Placement[] =>
  patterns.map((pattern) => ({ ...pattern, date: addDays(punchDate(pattern.shift.start), 7) }));

/** Copies that are not over yet are planned. */
export function batchOf(
  placements: readonly Placement[],
  saved: readonly Shift[],
  zone: Zone,
  stamper: Stamper,
): Batch {
  const batch: Batch = { copies: [], unclear: [] };
  const overlapping = overlapFinder(saved);
  for (const { date, shift: source, role } of [...placements].sort((a, b) => compareText(a.date, b.date))) {
    const copy = copyTo(date, source, role, zone, stamper);
    if (!copy) batch.unclear.push(date);
    else {
      const shift: Shift = hasPassed(copy, stamper.now) ? copy : { ...copy, origin: 'planned' };
      batch.copies.push({ shift, overlaps: overlapping(shift).length > 0 });
    }
  }
  return batch;
}
