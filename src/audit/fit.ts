import { addUp } from '../model/lists';
import { balancesOf, hasStrayRate, isBalanced, isOver, isShort, type Balance, type Balances } from './balance';
import { fitHours, surpriseAtBands, type HoursFit } from './fit-hours';
import { surpriseAt, type Noise } from './noise';
import type { Payroll } from './payroll';
import type { Reading } from './reading';

/** How a payroll reproduces a stub's hours and money. */
export interface Fit {
  isExact: boolean;
  /** 0 when exact; otherwise the negative logarithm of the chance of what is left over. */
  surprise: number;
  /** Rows in which the stub pays more. */
  surplus: Balance[];
}

export interface Comparison extends Balances {
  hours: HoursFit;
  fit: Fit | null;
}

const EXACT: Fit = { isExact: true, surprise: 0, surplus: [] };
const near = (surprise: number): Fit => ({ isExact: false, surprise, surplus: [] });

const SURPRISE_AT_OTHER_BANDS = 8;
const SURPRISE_AT_SURPLUS = 5;

/** Money that is off counts as the minutes of noise that it would take. */
const surpriseAtMoney = ({ over, rounding, perMinute }: Balance, { reach, deviation }: Noise): number =>
  Math.abs(over) <= rounding ? 0 : (Math.min(reach, (Math.abs(over) - rounding) / perMinute) / deviation) ** 2 / 2;

/** A payroll fits only when hours and money both do. `cent` is the currency's smallest amount. */
export function compare(reading: Reading, payroll: Payroll, noise: Noise, cent: number): Comparison {
  const { reach } = noise;
  const hours = fitHours(reading, payroll, noise);
  const balances = balancesOf(reading, payroll, cent);
  const { whole, parts } = balances;

  function bandByBand(): Fit | null {
    if (hours.bands === 'exact' && isBalanced(balances, 0)) return EXACT;
    if (hours.bands === null || !isBalanced(balances, reach)) return null;
    return near(
      surpriseAtBands(reading, payroll, noise) + Math.max(...parts.map((part) => surpriseAtMoney(part, noise))),
    );
  }

  /** The same hours and money under other headings: 45 regular hours, with the overtime extra as a premium. */
  function asAWhole(): Fit | null {
    if (hours.total === null || hours.moved < 1) return null;
    const perMinute = addUp(payroll.hours, ({ rate }) => Number(rate)) / payroll.hours.length / 60;
    const off = Math.abs(Number(reading.pay) - Number(payroll.gross) - hours.over * perMinute);
    if (hours.total === 'exact' && off <= whole.rounding) return EXACT;
    if (hours.moved <= reach || off > whole.rounding + (whole.perMinute + perMinute / 4) * reach) return null;
    return near(surpriseAt(hours.over - noise.mean, noise) + SURPRISE_AT_OTHER_BANDS);
  }

  function withSurplus(): Fit | null {
    const surplus = parts.filter((part) => isOver(part, reach));
    if (hours.bands === null || surplus.length === 0 || parts.some((part) => isShort(part, reach))) return null;
    const isExact = hours.bands === 'exact';
    return {
      isExact,
      surplus,
      surprise: SURPRISE_AT_SURPLUS + (isExact ? 0 : surpriseAtBands(reading, payroll, noise)),
    };
  }

  const even = hasStrayRate(reading, payroll) ? null : (bandByBand() ?? asAWhole());
  return { whole, parts, hours, fit: even ?? withSurplus() };
}
