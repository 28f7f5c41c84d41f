import { toAmount } from '../../src/model/money';
import { forEachCollection, type Records } from '../../src/model/records';
import { logOf, setupFrom } from '../../src/model/setup';
import { price } from '../../src/pay/price';
import { totalsOf } from '../../src/pay/totals';

/** How many records there are, and what the first job's come to. */
export function totalsIn(records: Records) {
  const setup = setupFrom(records, 'USD');
  const { minutes, gross } = totalsOf(price(logOf(setup.job, setup, records)));
  return {
    counts: forEachCollection((name) => records[name].length),
    minutes,
    gross: toAmount(gross, setup.job.currency),
  };
}
