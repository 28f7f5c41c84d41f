import Fraction from 'fraction.js';
import { ZERO, type Money } from '../model/money';

/** Minutes at each hourly rate. Exact arithmetic is slow, so minutes are added first and each rate multiplies once. */
export type Tally = Map<Money, number>;

export function addMinutes(tally: Tally, hourly: Money, minutes: number): void {
  tally.set(hourly, (tally.get(hourly) ?? 0) + minutes);
}

/** A fraction that is not in lowest terms. `Fraction` reduces after each step, which costs more than all the rest. */
interface Ratio {
  n: bigint;
  d: bigint;
}

const NOTHING: Ratio = { n: 0n, d: 1n };

/** Years of regular rates need a denominator hundreds of digits long, so rates are added in batches up to this. */
const BATCH_DENOMINATOR = BigInt(1e60);

function gcd(a: bigint, b: bigint): bigint {
  while (b !== 0n) {
    const rest = a % b;
    a = b;
    b = rest;
  }
  return a;
}

function plus(a: Ratio, b: Ratio): Ratio {
  if (a.n === 0n) return b;
  const common = gcd(a.d, b.d);
  const added = b.n * (a.d / common);
  if (common === b.d) return { n: a.n + added, d: a.d };
  const scale = b.d / common;
  return { n: a.n * scale + added, d: a.d * scale };
}

/** The hourly rate that would pay the same amount in this many minutes. */
export function hourlyOver(tally: Tally, minutes: number): Money {
  if (tally.size === 0) return ZERO;
  let total = NOTHING;
  let batch = NOTHING;
  for (const [rate, count] of tally) {
    if (tally.size === 1 && count === minutes) return rate;
    batch = plus(batch, { n: rate.s * rate.n * BigInt(count), d: rate.d });
    if (batch.d > BATCH_DENOMINATOR) [total, batch] = [plus(total, batch), NOTHING];
  }
  const { n, d } = plus(total, batch);
  return new Fraction(n, d * BigInt(minutes));
}

export const amountIn = (tally: Tally): Money => hourlyOver(tally, 60);
