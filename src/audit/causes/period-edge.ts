import { dayOf, MINUTES_PER_DAY } from '../../model/calendar';
import { termsOn } from '../../model/dated';
import { wallTimeOf, type WallTime } from '../../model/punch';
import type { Shift } from '../../model/shift';
import { punchAt } from '../../model/zone';
import { isPastLimit, isShiftLine, type PayLine } from '../../pay/line';
import { paidTimeOf } from '../../pay/paid-time';
import { rulesOf } from '../../pay/rules';
import { minutesIn, payrollOf, shiftsOf, type Payroll } from '../payroll';
import { atStraightTime } from './overtime-bands';
import { withShifts, withTerms, type PayCause, type Suspect, type TimeCause } from './suspect';

function edgesOf({ log, period }: Payroll): WallTime[] {
  const { workdayStart } = termsOn(rulesOf(log.job), period.to);
  return [dayOf(period.from), dayOf(period.to) + 1].map((day) => day * MINUTES_PER_DAY + workdayStart);
}

const edgeIn = (shift: Shift, edges: WallTime[]): WallTime | undefined =>
  edges.find((edge) => wallTimeOf(shift.start) < edge && edge < wallTimeOf(shift.end));

/** The shifts that run through the period's first or last moment. */
export function shiftsAtEdges(payroll: Payroll): Shift[] {
  const edges = edgesOf(payroll);
  return payroll.log.shifts.filter((shift) => edgeIn(shift, edges) !== undefined);
}

/** The shift as separate pieces of paid time, none of which crosses the edge. */
function cutAt(edge: WallTime | undefined, shift: Shift): Shift[] {
  if (edge === undefined) return [shift];
  const piece = (from: number, to: number): Shift[] =>
    from < to ? [{ ...shift, breaks: [], start: punchAt(from, shift.zone), end: punchAt(to, shift.zone) }] : [];
  return paidTimeOf(shift, 0).stretches.flatMap(({ start, end, offset }) => [
    ...piece(start, Math.min(end, edge - offset)),
    ...piece(Math.max(start, edge - offset), end),
  ]);
}

/** Payroll may cut an overnight shift at the period's edge, keep it whole, or date it by its end. */
export const overnightAtEdge: TimeCause = (payroll) => {
  const shifts = shiftsAtEdges(payroll);
  if (shifts.length === 0) return [];
  const { log, period, run } = payroll;
  const edges = edgesOf(payroll);
  const overnight = termsOn(log.job.terms, period.to).overnight === 'whole' ? 'split' : 'whole';
  const byEnd = (line: PayLine) =>
    isShiftLine(line) && edgeIn(line.shift, edges) !== undefined ? { ...line, day: dayOf(line.shift.end) } : line;
  const ways: Pick<Suspect, 'alter' | 'run'>[] = [
    { alter: (given) => withShifts(given, (shift) => cutAt(edgeIn(shift, edges), shift)) },
    { alter: (given) => withTerms(given, { overnight }) },
    { run: (given) => run(given).map(byEnd) },
  ];
  return ways.map((way) => ({
    ...way,
    reason: { cause: 'periodEdge', what: 'overnightShift' },
    shifts,
    minutes: payroll.netMinutes - payrollOf(way.alter?.(log) ?? log, period, way.run ?? run).netMinutes,
    rarity: 3,
  }));
};

const unfinishedOvertime = ({ hours, period }: Payroll) =>
  hours.filter((line) => isPastLimit(line) && line.week.last > dayOf(period.to));

/** Overtime is known only when its workweek ends, so payroll may hold those hours for the next stub. */
export const overtimeHeldOver: TimeCause = (payroll) => {
  const { hours, period, run } = payroll;
  const first = dayOf(period.from);
  const broughtIn = hours[0]?.week.lines.filter(isPastLimit).filter(({ day }) => day < first) ?? [];
  const held = unfinishedOvertime(payroll);
  if (held.length + broughtIn.length === 0) return [];
  return [
    {
      reason: { cause: 'periodEdge', what: 'splitWeek' },
      shifts: shiftsOf([...broughtIn, ...held]),
      minutes: minutesIn(held) - minutesIn(broughtIn),
      rarity: 2,
      run: (log) => run(log).map((line) => (isPastLimit(line) ? { ...line, day: line.week.last } : line)),
    },
  ];
};

/** Or it pays them at straight time now, and holds only the extra. */
export const extraHeldOver: PayCause = (payroll, { reading }) => {
  const held = unfinishedOvertime(payroll);
  if (!held[0]) return [];
  return [{ ...atStraightTime(payroll, reading, held[0].week), reason: { cause: 'periodEdge', what: 'splitWeek' } }];
};
