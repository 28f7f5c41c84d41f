import { audit, type AuditInput } from '../../src/audit/audit';
import { isWithin, lengthOf } from '../../src/model/calendar';
import { punchDate } from '../../src/model/punch';
import { price } from '../../src/pay/price';
import { totalsOf } from '../../src/pay/totals';
import { correctPayday, shortPayday, type Payday } from './payday';
import { seeded } from './random';
import { CORRECT, MISTAKES } from './simulate';

const FORTNIGHTS_OF_A_KIND = 15;

/** The least of a few timings, since whatever else the computer is doing only adds. */
function timeOf(work: () => unknown, repeats: number): number {
  const timings = Array.from({ length: 3 }, () => {
    const began = performance.now();
    for (let done = 0; done < repeats; done++) work();
    return (performance.now() - began) / repeats;
  });
  return Math.min(...timings);
}

function costOf(input: AuditInput): number {
  const { log, period } = input;
  const fortnight = { ...log, shifts: log.shifts.filter(({ start }) => isWithin(punchDate(start), period)) };
  return timeOf(() => audit(input), 1) / timeOf(() => totalsOf(price(fortnight)), 50);
}

/** For each kind of stub, what audits of a fortnight cost as multiples of pricing that fortnight once. */
export function auditCosts(seed: number): Map<Payday['kind'], number[]> {
  const random = seeded(seed);
  function costsOf(next: () => Payday): number[] {
    const costs = [];
    while (costs.length < FORTNIGHTS_OF_A_KIND) {
      const { input } = next();
      if (lengthOf(input.period) === 14) costs.push(costOf(input));
    }
    return costs;
  }
  return new Map<Payday['kind'], number[]>([
    ...MISTAKES.map((kind) => [kind, costsOf(() => shortPayday(kind, random))] as const),
    ...CORRECT.map((kind) => [kind, costsOf(() => correctPayday(kind, random))] as const),
  ]);
}
