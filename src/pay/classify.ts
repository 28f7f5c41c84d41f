import { MINUTES_PER_DAY } from '../model/calendar';
import { exact } from '../model/money';
import type { Instant } from '../model/punch';
import type { Shift } from '../model/shift';
import type { Band, DayCount, Limit } from './line';
import { lengthOf, wallTimeOfMinute, without } from './paid-time';
import type { Slice } from './slice';

/** The 24 hours from the first paid minute outside an earlier 24 hours (NRS 608.0126). */
export interface RollingDay {
  closes: Instant;
  count: DayCount;
}

const newCount = (): DayCount => ({ worked: 0, straight: 0 });

const workdayCount = ({ week, day }: Slice): DayCount => (week.days[day - week.first] ??= newCount());

const within = (room: number, minutes: number): number => (room < minutes ? Math.max(0, room) : minutes);

const isRolling = ({ rules }: Slice): boolean => rules.set.rollingDay === true && rules.terms.dailyPer === 'day';

function dailyLimitOf({ rules, rate }: Slice): number {
  const ceiling = rules.set.dailyOnlyBelowRate;
  return ceiling !== undefined && rate.gte(exact(ceiling)) ? Infinity : rules.dailyLimit;
}

const isOnSeventhDay = ({ rules, day, week }: Slice): boolean =>
  rules.set.seventhDayDoubleHours !== undefined && day === week.first + 6 && week.days.filter(Boolean).length === 7;

function addLine(slice: Slice, kind: Band, limit: Limit, from: number, to: number): void {
  if (to === from) return;
  const { shift, rules, rate, day, week, stretches } = slice;
  const start = wallTimeOfMinute(stretches, from);
  const end = wallTimeOfMinute(stretches, to - 1) + 1;
  const latest = week.lines.at(-1);
  // The two sides of a rolling day's end make one line.
  if (latest?.shift === shift && latest.day === day && latest.kind === kind && latest.limit === limit) {
    latest.minutes += to - from;
    latest.end = end;
  } else {
    week.lines.push({ kind, day, shift, minutes: to - from, rate, limit, start, end, rules, week });
  }
}

/**
 * Daily limits go first, and the weekly limit counts only what they leave, so no minute is counted twice. Returns the
 * minutes that they left, which are all that count toward consecutive hours (COMPS Order, rule 4.1).
 */
function classify(slice: Slice, daily: DayCount, consecutive: number): number {
  const { rules, week } = slice;
  const minutes = lengthOf(slice.stretches);
  const isSeventhDay = isOnSeventhDay(slice);
  const dayLimit: Limit = isSeventhDay ? 'seventhDay' : 'daily';

  // Each is how far into the slice a limit is reached.
  const toDouble = within((isSeventhDay ? rules.seventhDayDoubleLimit : rules.doubleLimit) - daily.worked, minutes);
  const toDaily = isSeventhDay ? 0 : within(dailyLimitOf(slice) - daily.straight, toDouble);
  const toEither = within(rules.consecutiveLimit - consecutive, toDaily);
  const toWeekly = within(rules.weeklyLimit - week.leaveMinutes - week.regularMinutes, toEither);

  addLine(slice, 'regular', 'none', 0, toWeekly);
  addLine(slice, 'overtime', 'weekly', toWeekly, toEither);
  addLine(slice, 'overtime', toEither < toDaily ? 'consecutive' : dayLimit, toEither, toDouble);
  addLine(slice, 'double', dayLimit, toDouble, minutes);

  daily.worked += minutes;
  daily.straight += toEither;
  week.regularMinutes += toWeekly;
  week.minutes += minutes;
  return toEither;
}

function openRollingDays(days: RollingDay[], run: readonly Slice[]): void {
  const paid = run.filter(isRolling).flatMap(({ stretches }) => stretches);
  let closes = days.at(-1)?.closes ?? -Infinity;
  // Only the latest of the earlier ones can still be open.
  days.splice(0, days.length - 1);
  for (const { start, end } of paid.sort((a, b) => a.start - b.start)) {
    while (end > closes) {
      closes = Math.max(start, closes) + MINUTES_PER_DAY;
      days.push({ closes, count: newCount() });
    }
  }
}

const partOf = (slice: Slice, from: Instant, to: Instant): Slice => ({
  ...slice,
  stretches: without(without(slice.stretches, -Infinity, from), to, Infinity),
});

/** Sorts a run's minutes into bands, and adds them to the lines of their workweeks. */
export function addHoursLines(run: readonly Slice[], rollingDays: RollingDay[]): void {
  // Overlapping shifts come out of time order, so the run's days are all laid out before a minute is counted.
  run.forEach(workdayCount);
  if (run.some(isRolling)) openRollingDays(rollingDays, run);

  let consecutive = 0;
  let own: { shift: Shift; count: DayCount } | undefined;
  for (const slice of run) {
    if (slice.rules.terms.dailyPer === 'shift') {
      if (own?.shift !== slice.shift) own = { shift: slice.shift, count: newCount() };
      consecutive += classify(slice, own.count, consecutive);
    } else if (isRolling(slice)) {
      let from = -Infinity;
      for (const { closes, count } of rollingDays) {
        consecutive += classify(partOf(slice, from, closes), count, consecutive);
        from = closes;
      }
    } else {
      consecutive += classify(slice, workdayCount(slice), consecutive);
    }
  }
}
