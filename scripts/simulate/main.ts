import { parseArgs } from 'node:util';
import { groupBy } from '../../src/model/lists';
import { beyondNoise, MEASURES, meets, percentOf, simulate } from './simulate';
import { auditCosts } from './speed';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '2027' }, count: { type: 'string', default: '6000' } },
});
const seed = Number(values.seed);
const count = Number(values.count);
if (!Number.isInteger(seed) || !Number.isInteger(count) || count < 1) {
  console.error('Usage: npm run -s simulate -- [--seed WHOLE_NUMBER] [--count STUBS]');
  process.exit(1);
}

const rounded = (percent: number): number => Number(percent.toFixed(2));
const median = (costs: number[] = []): number => Math.round([...costs].sort((a, b) => a - b)[costs.length >> 1] ?? NaN);

const results = simulate(seed, count);
const costs = auditCosts(seed);

for (const of of ['short', 'correct'] as const) {
  const measures = MEASURES.filter((measure) => measure.of === of);
  const rows = [...groupBy(beyondNoise(results[of]), ({ kind }) => kind)].map(([kind, own]) => {
    const percents = measures.map((measure) => [measure.name, rounded(percentOf(measure, own, 'answered'))] as const);
    return [kind, { ...Object.fromEntries(percents), 'cost in pricings': median(costs.get(kind)) }] as const;
  });
  console.log(`${beyondNoise(results[of]).length} ${of} stubs, in percent, with every question answered`);
  console.table(Object.fromEntries(rows));
}

const overall = MEASURES.map((measure) => {
  const { name, of, target } = measure;
  const answered = percentOf(measure, results[of], 'answered');
  const row = {
    percent: rounded(answered),
    target: 'atLeast' in target ? `at least ${target.atLeast}` : `at most ${target.atMost}`,
    met: meets(measure, answered),
    'beyond noise': rounded(percentOf(measure, beyondNoise(results[of]), 'answered')),
    'the same, before any answer': rounded(percentOf(measure, beyondNoise(results[of]), 'atFirst')),
  };
  return [`${of}: ${name}`, row] as const;
});
console.table(Object.fromEntries(overall));
console.log(
  `${results.short.length - beyondNoise(results.short).length} short stubs lost three minutes a shift or less from a noisy log.`,
);
console.log(`The median audit of a fortnight costs ${median([...costs.values()].flat())} pricings of it.`);
if (overall.some(([, { met }]) => !met)) process.exitCode = 1;
