import { beyondNoise, MEASURES, percentOf, simulate } from './simulate';

const results = simulate(2027, 420);

test.each(MEASURES)('of $of stubs, less those short only within clock noise, $name: $target', (measure) => {
  const percent = percentOf(measure, beyondNoise(results[measure.of]), 'answered');
  expect(percent).toBeGreaterThanOrEqual(measure.target.atLeast ?? 0);
  expect(percent).toBeLessThanOrEqual(measure.target.atMost ?? 100);
});
