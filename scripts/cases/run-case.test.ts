import basic from '../../tests/fixtures/cases/basic.json';
import law from '../../tests/fixtures/cases/law.json';
import paystubs from '../../tests/fixtures/cases/paystubs.json';
import published from '../../tests/fixtures/cases/published.json';
import { runCase } from './run-case';

test.each([...basic, ...law, ...published])('$id: $about', (worked) => {
  expect(runCase(worked)).toEqual({ id: worked.id, ...worked.expect });
});

test.each(paystubs)('$id: $about', (worked) => {
  const { outcome, causes, shortBy } = runCase(worked).audit;
  expect({ outcome, cause: causes[0], shortBy }).toMatchObject(worked.expect);
});

test.each([
  [{ job: { timeZone: 'Mars/Olympus' } }, /zone/],
  [{ job: { timeZone: 'UTC', rules: 'texas' } }, /rules must be one of/],
  [{ job: { timeZone: 'UTC', weeklyOtHours: 0 } }, /weeklyOtHours/],
  [{ period: { from: '2027-01-10', to: '2027-01-04' } }, /ends before it starts/],
  [{ shifts: [{ ...basic[0].shifts[0], end: '2027-01-04T08:00-05:00' }] }, /end/],
  [{ shifts: [{ ...basic[0].shifts[0], differentialsOn: ['Lead'] }] }, /no differential is named "Lead"/],
])('a case that cannot be run says why: %j', (change, reason) => {
  expect(runCase({ ...basic[0], ...change })).toEqual({ id: 'check-2', error: expect.stringMatching(reason) });
});
