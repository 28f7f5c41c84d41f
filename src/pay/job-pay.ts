import type { Day } from '../model/calendar';
import { termsOn } from '../model/dated';
import type { Job } from '../model/job';
import { groupBy } from '../model/lists';
import { earned, type Log } from '../model/log';
import { wallTimeOf } from '../model/punch';
import { jobOf, logOf, withEntries, type Entries, type Setup } from '../model/setup';
import { compareShifts, isPlanned, type Shift, type ShiftTimes } from '../model/shift';
import { isShiftLine, type PayLine, type ShiftLine } from './line';
import { minutesCountedTwice, overlapFinder } from './overlaps';
import { paidTimeOf, type PaidTime } from './paid-time';
import { price } from './price';
import { rulesOf, workdayOf } from './rules';

export const FLAGS = ['overlap', 'long'] as const;
export type Flag = (typeof FLAGS)[number];

export interface PricedShift {
  shift: Shift;
  job: Job;
  /** The workday of its typed start, which decides its period. */
  day: Day;
  time: PaidTime;
  lines: ShiftLine[];
  flags: Flag[];
  /** The shifts of any job that it overlaps. */
  overlaps: Shift[];
}

/** One job's loaded weeks, priced. */
export interface JobPay {
  log: Log;
  /** What has been earned. */
  lines: PayLine[];
  /** What will have been earned once the planned shifts are worked. */
  forecast: PayLine[];
  /** Oldest first, planned ones included. */
  shifts: PricedShift[];
}

export const paidTimeAt = (job: Job, times: ShiftTimes): PaidTime =>
  paidTimeOf(times, termsOn(job.terms, times.start).roundingMinutes);

const byShift = (lines: PayLine[]) => groupBy(lines.filter(isShiftLine), (line) => line.shift);

export function priceJob(job: Job, setup: Setup, entries: Entries): JobPay {
  const log = logOf(job, setup, entries);
  const lines = price(earned(log));
  const forecast = log.shifts.some(isPlanned) ? price(log) : lines;
  const earnedLines = byShift(lines);
  const plannedLines = forecast === lines ? earnedLines : byShift(forecast);
  const history = rulesOf(job);
  const overlapping = overlapFinder(entries.shifts);

  const shifts = [...log.shifts].sort(compareShifts).map((shift): PricedShift => {
    const time = paidTimeAt(job, shift);
    // A plan is no reason to doubt a shift that was worked.
    const overlaps = overlapping(shift).filter((other) => isPlanned(shift) || !isPlanned(other));
    const raised = {
      overlap: overlaps.length > 0,
      long: time.netMinutes > Math.round(setup.settings.longShiftHours * 60),
    };
    return {
      shift,
      job,
      day: workdayOf(wallTimeOf(shift.start), termsOn(history, shift.start)),
      time,
      lines: (isPlanned(shift) ? plannedLines : earnedLines).get(shift) ?? [],
      flags: FLAGS.filter((flag) => raised[flag]),
      overlaps,
    };
  });
  return { log, lines, forecast, shifts };
}

/** Prices an unsaved shift inside its week. */
export const priceDraft = (draft: Shift, setup: Setup, entries: Entries): PricedShift | undefined =>
  priceJob(jobOf(setup, draft), setup, withEntries(entries, { shifts: [draft] })).shifts.find(
    ({ shift }) => shift === draft,
  );

export const isWorked = ({ shift }: PricedShift): boolean => !isPlanned(shift);

export const isFlagged = ({ flags }: PricedShift): boolean => flags.length > 0;

/** The paid minutes that these shifts share with each other, or with any other shift. */
export function doubleCounted(priced: readonly PricedShift[], setup: Setup): number {
  const own = new Set(priced.filter(({ overlaps }) => overlaps.length > 0).map(({ shift }) => shift));
  const others = [...new Set(priced.flatMap(({ overlaps }) => overlaps))].filter((shift) => !own.has(shift));
  const twiceIn = (shifts: Shift[]) =>
    minutesCountedTwice(shifts.flatMap((shift) => paidTimeAt(jobOf(setup, shift), shift).stretches));
  return twiceIn([...own, ...others]) - twiceIn(others);
}
