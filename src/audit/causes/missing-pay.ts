import { groupBy } from '../../model/lists';
import type { Log } from '../../model/log';
import { sum, toDecimal, ZERO, type Money } from '../../model/money';
import { otherPayAmount, type OtherPay } from '../../model/other-pay';
import type { Shift } from '../../model/shift';
import { amountOf, type DifferentialLine } from '../../pay/line';
import { foldsPremiums, isShort } from '../balance';
import { otherPayIn, shiftsOf } from '../payroll';
import { LONG_SHOT, withShifts, type PayCause, type Suspect } from './suspect';

/** Leaves these lines' differentials off one shift, or off all. */
function withoutDifferentials(lines: DifferentialLine[], only?: Shift): Suspect {
  const differentials = [...new Set(lines.map(({ differential }) => differential))];
  const switchedOff = (shift: Shift): Shift => ({
    ...shift,
    differentialsOn: [],
    differentialsOff: [...shift.differentialsOff, ...differentials.map(({ id }) => id)],
  });
  return {
    reason: { cause: 'differentialMissing', differentials },
    shifts: shiftsOf(lines),
    concerns: (line) =>
      line.kind === 'differential' &&
      differentials.includes(line.differential) &&
      line.shift.id === (only ?? line.shift).id,
    rarity: only ? LONG_SHOT : 0,
    alter: (log) =>
      only
        ? withShifts(log, (shift) => (shift === only ? switchedOff(shift) : shift))
        : { ...log, differentials: log.differentials.filter((kept) => !differentials.includes(kept)) },
  };
}

export const differentialMissing: PayCause = (payroll, { reading }, { whole, parts }) => {
  const balance = parts.find(({ row }) => row === 'premium') ?? whole;
  if (!isShort(balance, 0) || foldsPremiums(reading, payroll)) return [];
  const lines = payroll.lines.filter((line) => line.kind === 'differential');
  const each = [...groupBy(lines, ({ differential }) => differential).values()];
  const isAboutTheGap = (own: DifferentialLine[]) => Math.abs(Number(sum(own.map(amountOf))) / balance.over + 1) < 0.2;
  const suspects = [
    ...(each.length > 1 ? [...each, lines] : each).map((own) => withoutDifferentials(own)),
    ...[...groupBy(lines, ({ shift }) => shift)]
      .filter(([, own]) => isAboutTheGap(own))
      .map(([shift, own]) => withoutDifferentials(own, shift)),
  ];

  const meals = payroll.lines.filter(({ kind }) => kind === 'mealPremium');
  if (meals.length > 0) {
    suspects.push({
      reason: { cause: 'differentialMissing', differentials: [] },
      shifts: shiftsOf(meals),
      concerns: ({ kind }) => kind === 'mealPremium',
      alter: (log) => withShifts(log, (shift) => ({ ...shift, mealDenied: false })),
    });
  }
  return suspects;
};

/** `paid` is what is left of each pay that was cut. */
function cutting(paid: Map<OtherPay, Money>): Suspect {
  const ids = [...paid.keys()].map(({ id }) => id);
  const alter = (log: Log): Log => ({
    ...log,
    otherPay: log.otherPay.map((pay) => {
      const amount = paid.get(pay);
      return amount ? { ...pay, amount: toDecimal(amount, 6), hours: amount.equals(0) ? null : pay.hours } : pay;
    }),
  });
  return {
    reason: { cause: 'otherPayMissing', kinds: [...new Set([...paid.keys()].map(({ kind }) => kind))] },
    shifts: [],
    concerns: (line) => 'pay' in line && ids.includes(line.pay.id),
    alter,
  };
}

/** Takes a shortfall from the one pay that equals it, or else from all alike. */
function shareOf(pays: OtherPay[], paid: Money): [OtherPay, Money][] {
  const due = sum(pays.map(otherPayAmount));
  const isAbout = (a: Money, b: Money) => a.sub(b).abs().lt(0.01);
  if (isAbout(due, paid) || due.lt(paid)) return [];
  const missing = pays.find((pay) => isAbout(otherPayAmount(pay), due.sub(paid)));
  return missing ? [[missing, ZERO]] : pays.map((pay) => [pay, otherPayAmount(pay).mul(paid).div(due)]);
}

export const otherPayMissing: PayCause = ({ lines }, { reading }) => {
  const pays = otherPayIn(lines);
  const byKind = groupBy(pays, ({ kind }) => kind);
  if (reading.rows) {
    const cuts = [...byKind].flatMap(([kind, own]) => shareOf(own, reading.otherPaid.get(kind) ?? ZERO));
    return cuts.length > 0 ? [cutting(new Map(cuts))] : [];
  }
  const several = [...byKind.values(), ...(byKind.size > 1 ? [pays] : [])].filter((own) => own.length > 1);
  return [...several, ...pays.map((pay) => [pay])].map((own) => cutting(new Map(own.map((pay) => [pay, ZERO]))));
};
