import { addUp, groupBy } from '../../model/lists';
import type { Decimal } from '../../model/money';
import { compareShifts, type Shift } from '../../model/shift';
import { BANDS, multiplierOf, type HoursLine } from '../../pay/line';
import type { Balance } from '../balance';
import { clockNoise } from '../noise';
import type { Payroll } from '../payroll';
import type { Reading } from '../reading';
import { printedRates } from '../stub';
import { LONG_SHOT, withShifts, type PayCause, type Suspect } from './suspect';

const asRate = (rate: number): Decimal => rate.toFixed(4).replace(/0{1,2}$/, '');

/** How many times an hour of this line counts in the money that is being balanced. */
function weightOf(line: HoursLine, { row }: Balance, reading: Reading): number {
  if (row === null) return Number(multiplierOf(line));
  return Number(line.kind === 'regular' || reading.isHalfTime);
}

/** The rate in whole cents that gives a stub's money from its hours, taken as printed or as whole minutes. */
function impliedRate(expected: number, payroll: Payroll, balance: Balance, reading: Reading): number | undefined {
  const hoursBy = (read: (minutes: number) => number) =>
    addUp(BANDS, (band) => {
      const line = payroll.hours.find(({ kind }) => kind === band);
      return line ? (read(reading.minutes[band] ?? payroll.minutes[band]) / 60) * weightOf(line, balance, reading) : 0;
    });
  const paid = expected * hoursBy(Number) + balance.over;
  const rate = Math.round((paid / hoursBy(Number)) * 100) / 100;
  return [Number, Math.round].some((read) => Math.abs(rate * hoursBy(read) - paid) < 0.015) ? rate : undefined;
}

/** Which of a rate's shifts were paid less: all, those before a raise was entered, or just one. */
function choicesOf(shifts: Shift[]): { applies: (shift: Shift) => boolean; rarity: number }[] {
  const rarity = Math.log(2 * shifts.length);
  return [
    { applies: () => true, rarity: 0 },
    ...shifts.slice(2).map((raised) => ({ applies: (shift: Shift) => compareShifts(shift, raised) < 0, rarity })),
    ...(shifts.length > 1 ? shifts : []).map((one) => ({ applies: (shift: Shift) => shift === one, rarity })),
  ];
}

/** A rate printed on the stub, another shift's, or one that a role has or had. */
export const wrongRate: PayCause = (payroll, { input, reading }, { whole, parts }) => {
  const balance = parts.find(({ row }) => row === 'regular') ?? whole;
  const printed = printedRates(reading);
  const known = [...input.log.shifts, ...input.roles.flatMap(({ pay }) => pay)].map(({ rate }) => Number(rate));
  const byRate = groupBy(payroll.shifts, ({ rate }) => Number(rate));
  const leeway = balance.rounding + balance.perMinute * clockNoise(payroll.shifts.length).reach;

  function paying(paid: number, applies: (shift: Shift) => boolean, rarity: number): Suspect[] {
    const lines = payroll.hours.filter(({ shift }) => applies(shift));
    const lost = addUp(
      lines,
      (line) => ((Number(line.shift.rate) - paid) * line.minutes * weightOf(line, balance, reading)) / 60,
    );
    const isOnStub = rarity === 0 && printed.includes(paid);
    if (!lines[0] || (!isOnStub && Math.abs(lost + balance.over) > leeway + lost / 4)) return [];
    return [
      {
        reason: { cause: 'wrongRate', expected: lines[0].shift.rate, paid: asRate(paid) },
        shifts: payroll.shifts.filter(applies),
        rarity,
        alter: (log) => withShifts(log, (shift) => (applies(shift) ? { ...shift, rate: asRate(paid) } : shift)),
      },
    ];
  }

  const rates = [...new Set([...printed, ...known])];
  const ofOneRate = [...byRate].flatMap(([expected, shifts]) => {
    const hasRate = (shift: Shift) => Number(shift.rate) === expected;
    const suspects = rates
      .filter((paid) => paid < expected)
      .flatMap((paid) =>
        choicesOf(shifts).flatMap(({ applies, rarity }) =>
          paying(paid, (shift) => hasRate(shift) && applies(shift), rarity),
        ),
      );
    const implied = byRate.size === 1 && printed.length === 0 && impliedRate(expected, payroll, balance, reading);
    if (!implied || implied <= 0 || implied >= expected) return suspects;
    return [...suspects, ...paying(implied, hasRate, balance.row === null ? LONG_SHOT : 0)];
  });
  const ofSeveralRates = rates
    .filter((paid) => [...byRate.keys()].filter((expected) => expected > paid).length > 1)
    .flatMap((paid) => paying(paid, ({ rate }) => Number(rate) > paid, 0));
  return [...ofOneRate, ...ofSeveralRates];
};
