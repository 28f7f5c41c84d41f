import fc from 'fast-check';
import { addDays, datesIn } from './calendar';
import { periodAfter, periodBefore, periodOn, periodsIn, PERIOD_TYPES } from './pay-period';

const paid = (type, more = {}, from = null) => ({
  from,
  schedule: { type, anchor: '2027-01-04', startDays: [1, 16], ...more },
});

const periodsOf = (terms, from, to) =>
  periodsIn({ terms }, { from, to }).map((period) => `${period.from} ${period.to}`);

test.each([
  ['weekly', {}, '2027-01-10', '2027-01-04 2027-01-10'],
  ['biweekly', {}, '2027-01-18', '2027-01-18 2027-01-31'],
  ['biweekly', { anchor: '2027-06-06' }, '2027-01-02', '2026-12-20 2027-01-02'],
  ['semimonthly', {}, '2027-01-15', '2027-01-01 2027-01-15'],
  ['semimonthly', {}, '2028-02-16', '2028-02-16 2028-02-29'],
  ['semimonthly', { startDays: [26, 11] }, '2027-01-01', '2026-12-26 2027-01-10'],
  ['semimonthly', { startDays: [15, 30] }, '2027-03-01', '2027-02-28 2027-03-14'],
  ['semimonthly', { startDays: [29, 31] }, '2027-02-28', '2027-02-28 2027-03-28'],
  ['monthly', {}, '2027-12-31', '2027-12-01 2027-12-31'],
  ['monthly', { startDays: [31, 16] }, '2027-02-27', '2027-01-31 2027-02-27'],
])('%s %j: the period of %s is %s', (type, more, date, period) => {
  expect(periodsOf([paid(type, more)], date, date)).toEqual([period]);
});

test('a change of schedule cuts short the periods on both sides of it', () => {
  expect(periodsOf([paid('weekly'), paid('semimonthly', {}, '2027-01-13')], '2027-01-10', '2027-01-16')).toEqual([
    '2027-01-04 2027-01-10',
    '2027-01-11 2027-01-12',
    '2027-01-13 2027-01-15',
    '2027-01-16 2027-01-31',
  ]);
});

test.each([{}, { anchor: '2027-03-01' }, { startDays: [5, 20] }])(
  'new terms that give the same periods cut nothing: %j',
  (more) => {
    const terms = [paid('biweekly'), paid('biweekly', more, '2027-01-13')];
    expect(periodsOf(terms, '2027-01-04', '2027-01-17')).toEqual(['2027-01-04 2027-01-17']);
  },
);

test('whatever the schedules, each date is in one period, and previous and next reach them all', () => {
  const range = { from: '2027-01-20', to: '2027-03-20' };
  const date = fc.constantFrom(...datesIn(range));
  const startDay = fc.integer({ min: 1, max: 31 });
  const schedule = fc.record({
    type: fc.constantFrom(...PERIOD_TYPES),
    anchor: date,
    startDays: fc.tuple(startDay, startDay),
  });
  const histories = fc
    .uniqueArray(date, { maxLength: 4 })
    .chain((dates) =>
      fc.tuple(...[null, ...dates.sort()].map((from) => fc.record({ from: fc.constant(from), schedule }))),
    );

  const tiles = fc.property(histories, (terms) => {
    const job = { terms };
    for (const period of periodsIn(job, range)) {
      const dates = datesIn(period);
      expect(dates.map((each) => periodOn(job, each))).toEqual(dates.map(() => period));
      expect(periodAfter(job, period).from).toBe(addDays(period.to, 1));
      expect(periodBefore(job, periodAfter(job, period))).toEqual(period);
    }
  });
  fc.assert(tiles, { seed: 1 });
});
