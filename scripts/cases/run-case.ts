import { toAmount } from '../../src/model/money';
import { price } from '../../src/pay/price';
import { datedWithin, totalsOf } from '../../src/pay/totals';
import { readCase } from './read-case';

/** A case's result, or the reason that it cannot be run. */
export function runCase(input: unknown): object {
  const { id = null } = Object(input) as { id?: unknown };
  try {
    const { log, period } = readCase(input);
    const { minutes, gross } = totalsOf(datedWithin(price(log), period));
    return {
      id,
      regularMinutes: minutes.regular,
      overtimeMinutes: minutes.overtime,
      doubleMinutes: minutes.double,
      gross: toAmount(gross, log.job.currency),
    };
  } catch (error) {
    return { id, error: error instanceof Error ? error.message : String(error) };
  }
}
