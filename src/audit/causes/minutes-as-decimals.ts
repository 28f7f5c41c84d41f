import { addUp, groupBy } from '../../model/lists';
import type { Shift } from '../../model/shift';
import { isHoursLine, isPastLimit, isShiftLine, type PayLine, type ShiftLine } from '../../pay/line';
import { paidTimeOf } from '../../pay/paid-time';
import { datedWithin } from '../../pay/totals';
import { clockNoise } from '../noise';
import { minutesIn, type Payroll } from '../payroll';
import type { Reading } from '../reading';
import type { Earning } from '../stub';
import { endedEarlier, LONG_SHOT, withShifts, type TimeCause, type TimeSuspect } from './suspect';

/** Read as hundredths, each odd minute is paid as 0.6 of one. */
const lostOf = (minutes: number): number => (minutes % 60) * 0.4;

/** The engine counts whole minutes, so each loss passes its fraction on to the next. */
function inWholeMinutes<Key>(losses: [Key, number][]): Map<Key, number> {
  const cuts = new Map<Key, number>();
  let lost = 0;
  for (const [key, loss] of losses) {
    cuts.set(key, (cuts.get(key) ?? 0) + Math.round(lost + loss) - Math.round(lost));
    lost += loss;
  }
  return cuts;
}

const RARITY = { line: 1.5, week: 2.5, shift: 1 };

const misreading = (per: keyof typeof RARITY, minutes: number, { shifts }: Payroll): TimeSuspect => ({
  reason: { cause: 'minutesAsDecimals', per },
  shifts,
  minutes,
  rarity: RARITY[per],
  noise: { ...clockNoise(shifts.length), remainder: minutes - Math.round(minutes) },
});

/** What each printed line loses, charged to the longest of the engine's lines behind it. */
function lossesByLine(lines: PayLine[], { isHalfTime }: Reading): [ShiftLine, number][] {
  const longestFirst = lines.filter(isShiftLine).sort((a, b) => b.minutes - a.minutes);
  const lossesBy = (some: ShiftLine[], keyOf: (line: ShiftLine) => unknown) =>
    [...groupBy(some, keyOf).values()].map((own): [ShiftLine, number] => [
      own.find(({ kind }) => kind === 'regular') ?? own[0],
      lostOf(addUp(own, ({ minutes }) => minutes)),
    ]);
  const straight = longestFirst.filter((line) => (isHalfTime ? isHoursLine(line) : line.kind === 'regular'));
  const regular = lossesBy(straight, ({ rate }) => Number(rate));
  const past = lossesBy(longestFirst.filter(isPastLimit), ({ kind }) => kind);
  // On a half-time stub, minutes lost from the overtime line are still paid on the regular one.
  if (isHalfTime && regular[0]) regular[0][1] -= addUp(past, ([, loss]) => loss);
  const premiums = longestFirst.filter(({ kind }) => kind === 'differential');
  return [...regular, ...past, ...lossesBy(premiums, ({ rate }) => Number(rate))];
}

function ofEachLine(payroll: Payroll, reading: Reading): TimeSuspect {
  const minutes = addUp(lossesByLine(payroll.lines, reading), ([line, loss]) => (isHoursLine(line) ? loss : 0));
  return {
    ...misreading('line', minutes, payroll),
    run(log) {
      const lines = payroll.run(log);
      const cuts = inWholeMinutes(lossesByLine(datedWithin(lines, payroll.period), reading));
      return lines.map((line) =>
        isShiftLine(line) ? { ...line, minutes: line.minutes - (cuts.get(line) ?? 0) } : line,
      );
    },
  };
}

const shortening = (losses: [Shift, number][]): Pick<TimeSuspect, 'alter'> => ({
  alter(log) {
    const cuts = inWholeMinutes(losses);
    return withShifts(log, (shift) => endedEarlier(shift, cuts.get(shift) ?? 0));
  },
});

function ofEachWeek(payroll: Payroll): TimeSuspect {
  const weeks = [...groupBy([...payroll.hours].reverse(), ({ week }) => week).values()];
  const losses = weeks.map((lines): [Shift, number] => [lines[0].shift, lostOf(minutesIn(lines))]);
  return {
    ...misreading(
      'week',
      addUp(losses, ([, loss]) => loss),
      payroll,
    ),
    ...shortening(losses),
  };
}

const lengthOf = (shift: Shift): number => paidTimeOf(shift, 0).netMinutes;

/** The minutes that would carry a shift across a whole hour, from 7.59 to 8.00 or back. */
function slipAcross(shift: Shift): number {
  const odd = lengthOf(shift) % 60;
  return odd < 30 ? -1 - odd : 60 - odd;
}

/** Such a slip is worth 24 minutes, far more than noise, so each likely one or two are tried. */
function ofEachShift(payroll: Payroll): TimeSuspect[] {
  const { shifts, log } = payroll;
  const lengths = [...new Set([...shifts, ...log.shifts])].map((shift) => ({ shift, length: lengthOf(shift) }));
  const close = shifts.filter((shift) => Math.abs(slipAcross(shift)) <= 4);
  const pairs = close.flatMap((first, index) => close.slice(index + 1).map((second) => [first, second]));
  return [[], ...close.map((shift) => [shift]), ...pairs].map((slipped) => {
    const losses = lengths.map(({ shift, length }): [Shift, number] => {
      const slip = slipped.includes(shift) ? slipAcross(shift) : 0;
      return [shift, lostOf(length + slip) - slip];
    });
    const suspect = misreading(
      'shift',
      addUp(losses.slice(0, shifts.length), ([, loss]) => loss),
      payroll,
    );
    if (slipped.length === 0) return { ...suspect, ...shortening(losses) };
    const rarity = RARITY.shift + addUp(slipped, (shift) => Math.abs(slipAcross(shift)) / 2);
    return { ...suspect, ...shortening(losses), rarity, noise: { ...clockNoise(shifts.length), isAssumed: true } };
  });
}

/** An amount that is not the printed hours times the rate came from true minutes. */
const paysPrintedHours = ({ minutes, rate, amount }: Earning): boolean =>
  minutes === null || !rate || !amount || Math.abs((Number(rate) * minutes) / 60 - Number(amount)) < 0.011;

/** Hours that end in .60 or more were never minutes. */
const couldBeMinutes = (minutes: number | null): boolean => ((minutes ?? 0) + 0.01) % 60 < 36;

/** 38:45 paid as 38.45 hours. */
export const minutesAsDecimals: TimeCause = (payroll, { reading }) => {
  const printed = reading.earnings.filter(({ kind }) => kind === 'regular' || kind === 'overtime');
  if (!printed.every(paysPrintedHours)) {
    // A shift that was cut at midnight or at a limit can still leave odd minutes.
    return ofEachShift(payroll).map((suspect) => ({
      ...suspect,
      rarity: Math.min((suspect.rarity ?? 0) + 3, LONG_SHOT - 0.5),
    }));
  }
  const figures = printed.length > 0 ? printed.map(({ minutes }) => minutes) : [reading.minutes.overtime];
  const suspects = [ofEachWeek(payroll), ...ofEachShift(payroll)];
  if (figures.every(couldBeMinutes)) suspects.unshift(ofEachLine(payroll, reading));
  return suspects.filter(({ minutes }) => minutes >= 1);
};
