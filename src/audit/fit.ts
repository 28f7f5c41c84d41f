import { addUp } from '../model/lists';
import { balancesOf, hasStrayRate, isBalanced, isOver, isShort, type Balance, type Balances } from './balance';
import { fitHours, type HoursFit } from './fit-hours';
import type { Noise } from './noise';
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

const SURPRISE_AT_OTHER_BANDS = 4;
const SURPRISE_AT_SURPLUS = 5;

/** The edge of what noise allows counts as three deviations. */
const surpriseAtMoney = ({ over, rounding, perMinute }: Balance, reach: number): number =>
  Math.abs(over) <= rounding ? 0 : Math.min(1, (Math.abs(over) - rounding) / (perMinute * reach)) ** 2 * 4.5;

function fitByBand(hours: HoursFit, balances: Balances, reach: number): Fit | null {
  if (hours.bands === 'exact' && isBalanced(balances, 0)) return { isExact: true, surprise: 0, surplus: [] };
  if (hours.bands === null || !isBalanced(balances, reach)) return null;
  const money = Math.max(...balances.parts.map((part) => surpriseAtMoney(part, reach)));
  return { isExact: false, surprise: hours.surprise.bands + money, surplus: [] };
}

/** The same hours and money under other headings: 45 regular hours, with the overtime extra as a premium. */
function fitAsWhole(hours: HoursFit, whole: Balance, reach: number, reading: Reading, payroll: Payroll): Fit | null {
  if (hours.total === null || hours.moved < 1) return null;
  const perMinute = addUp(payroll.hours, ({ rate }) => Number(rate)) / payroll.hours.length / 60;
  const off = Math.abs(Number(reading.pay) - Number(payroll.gross) - hours.over * perMinute);
  if (hours.total === 'exact' && off <= whole.rounding) return { isExact: true, surprise: 0, surplus: [] };
  if (hours.bands !== null || off > whole.rounding + (whole.perMinute + perMinute / 4) * reach) return null;
  return { isExact: false, surprise: hours.surprise.total + SURPRISE_AT_OTHER_BANDS, surplus: [] };
}

function fitWithSurplus(hours: HoursFit, { parts }: Balances, reach: number): Fit | null {
  const surplus = parts.filter((part) => isOver(part, reach));
  if (hours.bands === null || surplus.length === 0 || parts.some((part) => isShort(part, reach))) return null;
  const isExact = hours.bands === 'exact';
  return { isExact, surprise: SURPRISE_AT_SURPLUS + (isExact ? 0 : hours.surprise.bands), surplus };
}

/** A payroll fits only when hours and money both do. `cent` is the currency's smallest amount. */
export function compare(reading: Reading, payroll: Payroll, noise: Noise, cent: number): Comparison {
  const { reach } = noise;
  const hours = fitHours(reading, payroll, noise);
  const balances = balancesOf(reading, payroll, cent);
  const even = hasStrayRate(reading, payroll)
    ? null
    : (fitByBand(hours, balances, reach) ?? fitAsWhole(hours, balances.whole, reach, reading, payroll));
  return { ...balances, hours, fit: even ?? fitWithSurplus(hours, balances, reach) };
}
