import type { Day } from '../model/calendar';
import { exact } from '../model/money';
import type { Band, HoursLine, Limit, Workweek } from './line';
import type { Slice } from './slice';

const SIX_DAYS = 0b111111;

const within = (room: number, minutes: number): number => Math.max(0, Math.min(room, minutes));

function dailyLimitOf({ rules, rate }: Slice): number {
  const ceiling = rules.set.dailyOnlyBelowRate;
  return ceiling !== undefined && rate.gte(exact(ceiling)) ? Infinity : rules.dailyLimit;
}

/**
 * Sorts one workweek's slices into bands, as they come in time order. Daily limits go first, and the weekly limit
 * counts only what they leave, so no minute is counted twice.
 */
export class Classifier {
  private counted: number;
  /** A bit for each day of the week that has work. */
  private daysWorked = 0;
  private latest: HoursLine | undefined;

  constructor(readonly week: Workweek) {
    this.counted = week.leaveMinutes;
  }

  add(slice: Slice): void {
    const { rules, minutes, daily, run } = slice;
    const isSeventhDay = rules.set.seventhDayDoubleHours !== undefined && this.followsSixDays(slice.day);
    const dayLimit: Limit = isSeventhDay ? 'seventhDay' : 'daily';

    // Each is how far into the slice a limit is reached.
    const toDouble = within((isSeventhDay ? rules.seventhDayDoubleLimit : rules.doubleLimit) - daily.worked, minutes);
    const toDaily = isSeventhDay ? 0 : within(dailyLimitOf(slice) - daily.straight, toDouble);
    const toConsecutive = within(rules.consecutiveLimit - run.straight, toDaily);
    const toWeekly = within(rules.weeklyLimit - this.counted, toConsecutive);

    this.addLine(slice, 'regular', 'none', 0, toWeekly);
    this.addLine(slice, 'overtime', 'weekly', toWeekly, toConsecutive);
    this.addLine(slice, 'overtime', 'consecutive', toConsecutive, toDaily);
    this.addLine(slice, 'overtime', dayLimit, toDaily, toDouble);
    this.addLine(slice, 'double', dayLimit, toDouble, minutes);

    daily.worked += minutes;
    daily.straight += toConsecutive;
    run.straight += toConsecutive;
    this.counted += toWeekly;
    this.daysWorked |= 1 << (slice.day - this.week.first);
    this.week.minutes += minutes;
  }

  private followsSixDays(day: Day): boolean {
    return day === this.week.first + 6 && (this.daysWorked & SIX_DAYS) === SIX_DAYS;
  }

  /** The two sides of a break make one line. */
  private addLine({ shift, rules, rate, day, start }: Slice, kind: Band, limit: Limit, from: number, to: number): void {
    if (to === from) return;
    const { latest, week } = this;
    if (latest?.shift === shift && latest.day === day && latest.kind === kind && latest.limit === limit) {
      latest.minutes += to - from;
      latest.end = start + to;
      return;
    }
    this.latest = {
      kind,
      day,
      shift,
      minutes: to - from,
      rate,
      limit,
      start: start + from,
      end: start + to,
      rules,
      week,
    };
    week.lines.push(this.latest);
  }
}
