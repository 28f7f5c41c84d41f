import { addUp, groupBy } from '../../model/lists';
import { breakLength, elapsedMinutes, type Shift } from '../../model/shift';
import { LONG_SHOT, withShifts, type TimeCause, type TimeSuspect } from './suspect';

const LUNCHES = [
  { each: 30, rarity: 0 },
  { each: 60, rarity: 1 },
  { each: 45, rarity: 1 },
];

/** The lengths, in minutes, from which time clocks are commonly set to deduct a lunch. */
const LONG_FROM = [361, 360, 301, 300, 241, 480, 481];

const breakMinutes = ({ breaks }: Shift): number => addUp(breaks, breakLength);

export const automaticLunch: TimeCause = ({ shifts }) => {
  const deducting = (each: number | null, rarity: number, from: (shift: Shift) => boolean): TimeSuspect => {
    const minutesOff = (shift: Shift) => each ?? breakMinutes(shift);
    const concerned = shifts.filter((shift) => from(shift) && minutesOff(shift) > 0);
    return {
      reason: { cause: 'automaticLunch', each },
      shifts: concerned,
      minutes: addUp(concerned, minutesOff),
      rarity,
      alter: (log) =>
        withShifts(log, (shift) =>
          from(shift) ? { ...shift, breaks: [...shift.breaks, { minutes: minutesOff(shift) }] } : shift,
        ),
    };
  };

  const withBreaks = shifts.filter(({ breaks }) => breaks.length > 0);
  const lengths = shifts.map(elapsedMinutes);
  // Lengths that pick out the same shifts need trying only once.
  const limits = [...groupBy(LONG_FROM, (limit) => lengths.filter((length) => length >= limit).length).values()];
  const automatic = limits.flatMap(([limit], index) => {
    const isLong = (shift: Shift) => elapsedMinutes(shift) >= limit;
    // A line drawn around a shift or two would explain any missing hour.
    if (index > 0 && shifts.filter(isLong).length < 3) return [];
    const unusual = index === 0 ? 0 : 2;
    return LUNCHES.flatMap(({ each, rarity }) => [
      deducting(each, rarity + unusual, (shift) => shift.breaks.length === 0 && isLong(shift)),
      ...(withBreaks.length > 0 ? [deducting(each, rarity + unusual + 1.5, isLong)] : []),
    ]);
  });
  return [
    deducting(null, 1, () => true),
    ...automatic,
    ...withBreaks.map((one) => deducting(null, LONG_SHOT, (shift) => shift === one)),
  ].filter(({ minutes }) => minutes > 0);
};
