import Fraction from 'fraction.js';
import { exactHours } from '../model/hours';
import { asShown, exact, sum, toDecimal, type Currency, type Decimal } from '../model/money';
import type { Paystub } from '../model/paystub';
import type { Band } from '../pay/line';
import type { Totals } from '../pay/totals';

/** One line of the plain comparison. `null` is "not entered", and a percent of nothing. */
export interface GapLine {
  estimate: Fraction;
  stub: Fraction | null;
  difference: Fraction | null;
  percent: Fraction | null;
}

/** The stubs against the estimate by plain subtraction, before the audit asks why. */
export interface Gap {
  hours: Record<Band, GapLine>;
  gross: GapLine & { stub: Fraction; difference: Fraction };
  label: 'under' | 'over' | 'within';
}

function compare(estimate: Fraction, stub: Fraction) {
  const difference = stub.sub(estimate);
  return { estimate, stub, difference, percent: estimate.equals(0) ? null : difference.mul(100).div(estimate) };
}

/** A band's hours as typed, or else as its earnings lines give them. */
const hoursOn = (stub: Paystub, band: Band): Fraction[] => {
  const typed = stub[`${band}Hours`];
  const printed =
    typed === null ? stub.lines.filter(({ kind }) => kind === band).flatMap(({ hours }) => hours ?? []) : [typed];
  return printed.map(exactHours);
};

/** Each difference is from the estimate as it is shown, so that the user's own subtraction agrees. */
export function gapOf(estimate: Totals, stubs: readonly Paystub[], currency: Currency, tolerance: Decimal): Gap {
  function hoursLine(band: Band): GapLine {
    const shown = exact(toDecimal(new Fraction(estimate.minutes[band], 60), 2));
    const printed = stubs.flatMap((stub) => hoursOn(stub, band));
    if (printed.length === 0) return { estimate: shown, stub: null, difference: null, percent: null };
    return compare(shown, exact(toDecimal(sum(printed), 2)));
  }

  const gross = compare(asShown(estimate.gross, currency), sum(stubs.map((stub) => exact(stub.gross))));
  const isClose = gross.difference.abs().lte(exact(tolerance));
  return {
    hours: { regular: hoursLine('regular'), overtime: hoursLine('overtime'), double: hoursLine('double') },
    gross,
    label: isClose ? 'within' : gross.difference.lt(0) ? 'under' : 'over',
  };
}
