import { exactHours, type Hours } from '../model/hours';
import { addUp, groupBy } from '../model/lists';
import { exact, sum, ZERO, type Money } from '../model/money';
import { OTHER_PAY_KINDS, otherPayAmount, raisesOvertime, type OtherPay, type OtherPayKind } from '../model/other-pay';
import type { Paystub, StubLine, StubLineKind } from '../model/paystub';
import { BANDS, type Band } from '../pay/line';
import type { PayRow } from '../pay/totals';
import type { Figures, SetAside } from './finding';

/** An earnings line, with whatever its printed figures imply. The rate is only ever a printed one. */
export interface Earning extends Figures {
  kind: StubLineKind;
}

/** A period's paystubs as one, made like for like with the log. */
export interface Stub {
  /** The gross, less what is set aside. */
  pay: Money;
  /** `pay` by row, when the lines account for the gross. */
  rows: Record<PayRow, Money> | null;
  /** As printed. `null` is "not entered". */
  minutes: Record<Band, number | null>;
  earnings: Earning[];
  /** What the lines pay of each kind of other pay that the log holds. */
  otherPaid: Map<OtherPayKind, Money>;
  setAside: SetAside[];
  linesMissBy: Money;
}

type Round = (amount: Money) => Money;

const isBand = (kind: StubLineKind): kind is Band => BANDS.some((band) => band === kind);

const minutesIn = (hours: Hours | null): number | null => (hours === null ? null : exactHours(hours).valueOf() * 60);

const amountOf = (earnings: Earning[], kind?: StubLineKind): Money =>
  sum(earnings.filter((line) => line.kind === (kind ?? line.kind)).map(({ amount }) => amount ?? ZERO));

function earningOf(line: StubLine, paystub: Paystub, round: Round): Earning {
  const { kind } = line;
  const isAlone = paystub.lines.every((other) => other === line || other.kind !== kind);
  const hours = line.hours ?? (isBand(kind) && isAlone ? paystub[`${kind}Hours`] : null);
  const rate = line.rate === null || exact(line.rate).equals(0) ? null : exact(line.rate);
  const printed = line.amount === null ? null : exact(line.amount);
  if (hours === null)
    return { kind, rate, amount: printed, minutes: printed && rate && printed.div(rate).valueOf() * 60 };
  const amount = printed ?? (rate && round(rate.mul(exactHours(hours))));
  // A correction takes hours back with a negative amount.
  return { kind, rate, amount, minutes: exactHours(hours).valueOf() * (amount?.lt(0) ? -60 : 60) };
}

function readOne(paystub: Paystub, tolerance: Money, round: Round) {
  const gross = exact(paystub.gross);
  const earnings = paystub.lines.map((line) => earningOf(line, paystub, round));
  const [blank, ...moreBlanks] = earnings.filter(({ amount }) => amount === null);
  if (blank && moreBlanks.length === 0 && !isBand(blank.kind) && amountOf(earnings, 'regular').gt(0)) {
    const rest = gross.sub(amountOf(earnings));
    if (rest.gte(0)) blank.amount = rest;
  }

  const canAdd = earnings.length > 0 && earnings.every(({ amount }) => amount !== null);
  const missBy = canAdd ? gross.sub(amountOf(earnings)) : ZERO;
  const isItemised = canAdd && missBy.abs().lte(tolerance);

  function printedMinutes(band: Band): number | null {
    const lines = earnings.filter(({ kind }) => kind === band);
    const areKnown = lines.length > 0 && lines.every(({ minutes }) => minutes !== null);
    return areKnown ? addUp(lines, ({ minutes }) => minutes ?? 0) : minutesIn(paystub[`${band}Hours`]);
  }
  const lacks = (band: Band) => isItemised && amountOf(earnings, band).equals(0);
  // Tips or back pay typed beside the three fields were never meant to add up to the gross.
  const hasWork = earnings.some(({ kind }) => isBand(kind));
  return { gross, earnings, isItemised, printedMinutes, lacks, missBy: hasWork ? missBy : ZERO };
}

/** Matches other pay by kind, then by amount, since payroll may call a bonus something else. The rest is set aside. */
function matchOtherPay(earnings: Earning[], logged: readonly OtherPay[], round: Round) {
  const spare = new Map(OTHER_PAY_KINDS.map((kind) => [kind, amountOf(earnings, kind)]));
  const matched = [...groupBy(logged, ({ kind }) => kind)].map(([kind, pays]) => {
    const due = round(sum(pays.map(otherPayAmount)));
    const printed = spare.get(kind) ?? ZERO;
    const paid = printed.lt(due) ? printed : due;
    spare.set(kind, printed.sub(paid));
    return { kind, due, paid };
  });

  const otherPaid = new Map<OtherPayKind, Money>();
  for (const { kind, due, paid } of matched) {
    const renamed = OTHER_PAY_KINDS.find((other) => spare.get(other)?.equals(due.sub(paid)));
    if (renamed) spare.set(renamed, ZERO);
    otherPaid.set(kind, renamed ? due : paid);
  }
  const setAside: SetAside[] = [...spare].map(([kind, amount]) => ({ kind, amount }));
  setAside.push({ kind: 'backPay', amount: amountOf(earnings, 'backPay') });
  return { otherPaid, setAside: setAside.filter(({ amount }) => !amount.equals(0)) };
}

/** `logged` is the period's other pay, and `round` rounds to the currency's decimals. */
export function readStubs(
  paystubs: readonly Paystub[],
  logged: readonly OtherPay[],
  tolerance: Money,
  round: Round,
): Stub {
  const parts = paystubs.map((paystub) => readOne(paystub, tolerance, round));
  const earnings = parts.flatMap((part) => part.earnings);
  const { otherPaid, setAside } = matchOtherPay(earnings, logged, round);

  function minutesOf(band: Band): number | null {
    const printed = parts.flatMap((part) => part.printedMinutes(band) ?? []);
    return printed.length > 0 || parts.every((part) => part.lacks(band)) ? addUp(printed, Number) : null;
  }

  const rows = {
    regular: amountOf(earnings, 'regular'),
    overtime: amountOf(earnings, 'overtime'),
    double: amountOf(earnings, 'double'),
    premium: amountOf(earnings, 'premium'),
    other: sum([...otherPaid.values()]),
  };
  return {
    pay: sum(parts.map(({ gross }) => gross)).sub(sum(setAside.map(({ amount }) => amount))),
    rows: parts.every(({ isItemised }) => isItemised) ? rows : null,
    minutes: { regular: minutesOf('regular'), overtime: minutesOf('overtime'), double: minutesOf('double') },
    earnings,
    otherPaid,
    setAside,
    linesMissBy: sum(parts.map(({ missBy }) => missBy)),
  };
}

/** Unlogged pay that makes up the estimate to within two cents is the same money under another name. */
export function withMisnamedPay(stub: Stub, estimate: Money): Stub {
  const { pay, rows, setAside, otherPaid } = stub;
  // Payroll may add a bonus's overtime to the bonus, or call a premium "other".
  const couldHoldIt = (kind: SetAside['kind']) =>
    kind === 'other' || (kind !== 'backPay' && raisesOvertime(kind) && otherPaid.has(kind));
  const misnamed = setAside.find(
    ({ kind, amount }) => couldHoldIt(kind) && pay.add(amount).sub(estimate).abs().lte('0.02'),
  );
  if (!misnamed) return stub;
  return {
    ...stub,
    pay: pay.add(misnamed.amount),
    rows: rows && { ...rows, other: rows.other.add(misnamed.amount) },
    setAside: setAside.filter((other) => other !== misnamed),
  };
}

/** The rates printed for regular hours, without any that a correction took back. */
export function printedRates({ earnings }: Stub): number[] {
  const regular = earnings.filter(({ kind, rate }) => kind === 'regular' && rate !== null);
  return [...groupBy(regular, ({ rate }) => Number(rate))]
    .filter(([, lines]) => lines.length === 1 || !amountOf(lines).equals(0))
    .map(([rate]) => rate);
}
