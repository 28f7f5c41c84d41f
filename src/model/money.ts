import { code as isoCurrency } from 'currency-codes';
import Fraction from 'fraction.js';

/** A stored amount, rate or percent: digits with an optional dot, `20.50`. Never a float. */
export type Decimal = string;

/** An exact amount. It is rounded once, for display or export. */
export type Money = Fraction;

/** An ISO 4217 code, `USD`. */
export type Currency = string;

export const ZERO: Money = new Fraction(0);

const MOST_REMEMBERED = 4096;
const remembered = new Map<Decimal, Fraction>();

/** Equal texts share one object, which lets a `Tally` add up their minutes before it multiplies. */
export function exact(decimal: Decimal): Fraction {
  let value = remembered.get(decimal);
  if (!value) {
    if (remembered.size === MOST_REMEMBERED) remembered.clear();
    value = new Fraction(decimal);
    remembered.set(decimal, value);
  }
  return value;
}

export const sum = (amounts: readonly Money[]): Money => amounts.reduce((total, amount) => total.add(amount), ZERO);

export const isCurrency = (text: string): boolean => isoCurrency(text)?.code === text;

export const decimalsOf = (currency: Currency): number => isoCurrency(currency)?.digits ?? 2;

/** Rounds half away from zero, to exactly that many places. */
export function toDecimal(value: Fraction, places: number): Decimal {
  const units = (2n * value.n * BigInt(10 ** places) + value.d) / (2n * value.d);
  const digits = units.toString().padStart(places + 1, '0');
  const sign = value.s < 0n && units > 0n ? '-' : '';
  return places === 0 ? sign + digits : `${sign}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** The amount as it is shown and exported, to the currency's own decimals. */
export const toAmount = (amount: Money, currency: Currency): Decimal => toDecimal(amount, decimalsOf(currency));

/** The shown amount, for arithmetic that must agree with what the user sees. */
export const asShown = (amount: Money, currency: Currency): Money => new Fraction(toAmount(amount, currency));
