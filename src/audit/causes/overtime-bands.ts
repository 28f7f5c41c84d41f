import { lengthOf } from '../../model/calendar';
import type { JobTerms } from '../../model/job';
import { groupBy } from '../../model/lists';
import { clockTimeOf } from '../../model/punch';
import { isPastLimit, multiplierOf, type PayLine, type Workweek } from '../../pay/line';
import { totalsOf } from '../../pay/totals';
import { minutesIn, shiftsOf, type Payroll } from '../payroll';
import { minutesOver, type Reading } from '../reading';
import { withTerms, type PayCause, type Suspect } from './suspect';

type Concerned = Pick<Suspect, 'shifts' | 'concerns'>;

/** These limits come with a rule set, and go only with it. */
const OF_RULE_SET = ['seventhDay', 'consecutive'];

const weeksOf = (lines: Payroll['hours']): Workweek[] => [...new Set(lines.map(({ week }) => week))];

/** Some of the overtime, with every shift of the workweeks that hold it. */
export function overtimeWhere({ hours }: Payroll, concerns: (line: PayLine) => boolean): Concerned {
  return { concerns, shifts: shiftsOf(weeksOf(hours.filter(concerns)).flatMap(({ lines }) => lines)) };
}

const hasLessOvertime = (before: Payroll, after: Payroll): boolean => after.minutes.regular > before.minutes.regular;

const isWeekly = (line: PayLine): boolean => isPastLimit(line) && line.limit === 'weekly';

/** No extra, in one workweek or in all. The hours go among the regular ones, unless the stub prints them apart. */
export function atStraightTime(payroll: Payroll, reading: Reading, week?: Workweek): Omit<Suspect, 'reason'> {
  const concerns = (line: PayLine) => isPastLimit(line) && line.week.first === (week ?? line.week).first;
  const absent = -minutesOver(reading, payroll, 'overtime') - minutesOver(reading, payroll, 'double');
  const asRegular = (line: PayLine): PayLine =>
    isPastLimit(line) && multiplierOf(line).equals(1) ? { ...line, kind: 'regular' } : line;
  return {
    ...overtimeWhere(payroll, concerns),
    alter: (log) => withTerms(log, { otMultiplier: '1', doubleMultiplier: '1', base: 'shiftRate' }, week),
    run: absent > minutesIn(payroll.hours.filter(concerns)) / 2 ? (log) => payroll.run(log).map(asRegular) : undefined,
  };
}

export const overtimeAtStraightTime: PayCause = (payroll, { reading }) => {
  const weeks = weeksOf(payroll.hours.filter(isPastLimit));
  if (weeks.length === 0) return [];
  return [undefined, ...(weeks.length > 1 ? weeks : [])].map((week) => ({
    ...atStraightTime(payroll, reading, week),
    reason: { cause: 'overtimeAtStraightTime' },
    rarity: week ? 2 : 0,
    isUnusual: week !== undefined,
  }));
};

/** Two weeks are counted as one, or a long week is excused by the hours that its neighbour fell short. */
export const weeksAveraged: PayCause = (payroll) => {
  const { hours, period } = payroll;
  const overtime = hours.find(isWeekly);
  if (overtime?.rules.workweekDays !== 7 || lengthOf(period) < 13) return [];
  const { weeklyLimit, workdayStart } = overtime.rules;
  const averaged = (change: Partial<JobTerms>, week?: Workweek): Suspect => ({
    ...overtimeWhere(payroll, isWeekly),
    reason: { cause: 'weeksAveraged' },
    shows: hasLessOvertime,
    alter: (log) => withTerms(log, change, week),
  });
  const excused = weeksOf(hours)
    .filter(({ first }) => Math.abs(first - overtime.week.first) === 7)
    .map(({ lines }) => 2 * weeklyLimit - totalsOf(lines).minutes.regular)
    .filter((limit) => limit > weeklyLimit)
    .map((limit) => ({ ...averaged({ weeklyOtHours: limit / 60 }, overtime.week), isUnusual: true }));
  // The hospitals' rule set lends only its 14 days; the job's own limits and base stay.
  const asOne = averaged({
    ruleSet: 'us-hospital-8-80',
    weeklyOtHours: (2 * weeklyLimit) / 60,
    workweekStart: { date: period.from, time: clockTimeOf(workdayStart) },
  });
  return [{ ...asOne, isUnusual: hours.some(({ limit }) => OF_RULE_SET.includes(limit)) }, ...excused];
};

export const rolesCountedApart: PayCause = (payroll) => {
  const concerned = overtimeWhere(payroll, isPastLimit);
  if (new Set(concerned.shifts.map(({ roleId }) => roleId)).size < 2) return [];
  return [
    {
      ...concerned,
      reason: { cause: 'rolesCountedApart' },
      shows: hasLessOvertime,
      run: (log) =>
        [...groupBy(log.shifts, ({ roleId }) => roleId).values()].flatMap((shifts, index) =>
          payroll.run({ ...log, shifts, otherPay: index === 0 ? log.otherPay : [] }),
        ),
    },
  ];
};

export const doubleTimeAsOvertime: PayCause = (payroll, { reading }) => {
  const double = payroll.hours.find(({ kind }) => kind === 'double');
  if (!double) return [];
  function asOvertime(line: PayLine): PayLine {
    if (line.kind === 'bonus' && line.raises === 'double') return { ...line, raises: 'overtime' };
    return line.kind === 'double' ? { ...line, kind: 'overtime' } : line;
  }
  return [
    {
      ...overtimeWhere(payroll, ({ kind }) => kind === 'double'),
      reason: { cause: 'doubleTimeAsOvertime' },
      alter: (log) => withTerms(log, { doubleMultiplier: double.rules.terms.otMultiplier }),
      run: reading.minutes.double === 0 ? (log) => payroll.run(log).map(asOvertime) : undefined,
    },
  ];
};

export const dailyOvertimeMissing: PayCause = (payroll) => {
  const ignoring = (limits: string[], change: Partial<JobTerms>, bands = ['overtime', 'double']): Suspect => ({
    ...overtimeWhere(payroll, (line) => isPastLimit(line) && limits.includes(line.limit) && bands.includes(line.kind)),
    reason: { cause: 'dailyOvertimeMissing' },
    alter: (log) => withTerms(log, change),
  });
  const noDailyLimits = { dailyOtHours: null, dailyDoubleHours: null };
  const suspects = [ignoring(['daily'], noDailyLimits)];
  if (payroll.minutes.double > 0) suspects.push(ignoring(['daily'], { dailyOtHours: null }, ['overtime']));
  if (payroll.hours.some(({ limit }) => OF_RULE_SET.includes(limit)))
    suspects.push(ignoring(OF_RULE_SET, { ruleSet: 'basic' }));
  suspects.push(ignoring(['daily', ...OF_RULE_SET], { ...noDailyLimits, ruleSet: 'basic' }));
  return suspects.filter(({ shifts }) => shifts.length > 0);
};
