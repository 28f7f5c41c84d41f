import { addUp, groupBy } from '../../model/lists';
import { instantOf } from '../../model/punch';
import { isTimed, type Shift } from '../../model/shift';
import { lengthOf, paidTimeOf, type Stretch } from '../../pay/paid-time';
import { minutesIn, shiftsOf } from '../payroll';
import { LONG_SHOT, movedPunch, withShifts, type TimeCause, type TimeSuspect } from './suspect';

/** A missed punch at a break loses the work on one side of it. Where a minutes-only break fell is a guess. */
function sidesOf(shift: Shift, rarity: number): TimeSuspect[] {
  const { stretches } = paidTimeOf(shift, 0);
  const breaks = shift.breaks.filter(isTimed);
  const side = (
    part: 'beforeBreak' | 'afterBreak',
    lost: Stretch[],
    punch: 'start' | 'end',
    to: number,
  ): TimeSuspect => ({
    reason: { cause: 'missingShift', part, orShifts: [] },
    shifts: [shift],
    minutes: lengthOf(lost),
    rarity: breaks.length > 0 ? rarity : LONG_SHOT,
    alter: (log) =>
      withShifts(log, (other) =>
        other === shift ? { ...shift, breaks, [punch]: movedPunch(shift, punch, to - instantOf(shift[punch])) } : other,
      ),
  });
  return stretches.flatMap((after, index) => {
    const before = stretches[index - 1];
    if (!before || before.end === after.start) return [];
    return [
      side('afterBreak', stretches.slice(index), 'end', before.end),
      side('beforeBreak', stretches.slice(0, index), 'start', after.start),
    ];
  });
}

export const missingShift: TimeCause = ({ shifts, hours }) => {
  const linesOf = groupBy(hours, ({ shift }) => shift);
  const without = (missing: Shift[], rarity: number): TimeSuspect => ({
    reason: { cause: 'missingShift', part: 'whole', orShifts: [] },
    shifts: missing,
    minutes: addUp(missing, (shift) => minutesIn(linesOf.get(shift) ?? [])),
    rarity,
    alter: (log) => withShifts(log, (shift) => (missing.includes(shift) ? [] : shift)),
  });
  const rarity = Math.log(shifts.length);
  const pairs = shifts.flatMap((first, index) => shifts.slice(index + 1).map((second) => [first, second]));
  const weeks = [...groupBy(hours, ({ week }) => week).values()].map(shiftsOf).filter((week) => week.length > 2);
  return [
    ...shifts.map((shift) => without([shift], rarity)),
    ...shifts.flatMap((shift) => sidesOf(shift, rarity + 1.5)),
    ...[...pairs, ...weeks].map((several) => without(several, LONG_SHOT + 1)),
  ];
};
