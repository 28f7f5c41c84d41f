import Fraction from 'fraction.js';
import { ZERO, type Money } from '../model/money';

const gcd = (a: bigint, b: bigint): bigint => (b === 0n ? a : gcd(b, a % b));

/** Minutes at hourly rates. Exact arithmetic is slow, so it adds whole minutes and multiplies once for each rate. */
export class Tally {
  private readonly minutesAt = new Map<Money, number>();

  add(hourly: Money, minutes: number): void {
    this.minutesAt.set(hourly, (this.minutesAt.get(hourly) ?? 0) + minutes);
  }

  amount(): Money {
    return this.hourlyOver(60);
  }

  /** The hourly rate that would pay the same amount in this many minutes. */
  hourlyOver(minutes: number): Money {
    if (this.minutesAt.size === 0) return ZERO;
    // Reducing after each step would cost more than all the rest: ten years of regular rates share no denominator.
    let numerator = 0n;
    let denominator = 1n;
    for (const [rate, count] of this.minutesAt) {
      if (count === minutes && this.minutesAt.size === 1) return rate;
      const common = gcd(denominator, rate.d);
      numerator = numerator * (rate.d / common) + rate.s * rate.n * BigInt(count) * (denominator / common);
      denominator *= rate.d / common;
    }
    return new Fraction(numerator, denominator * BigInt(minutes));
  }
}
