import fc from 'fast-check';
import { arbitraryJob, arbitraryRecords, jobWith, UNSHRUNK } from '../../tests/support/arbitrary-logs';
import { addDays, WEEKDAYS } from '../model/calendar';
import { termsOn } from '../model/dated';
import { RULE_SET_IDS } from '../model/job';
import { addUp } from '../model/lists';
import { sum, toAmount } from '../model/money';
import { newOtherPay } from '../model/other-pay';
import { newShift } from '../model/shift';
import { amountOf, isHoursLine } from './line';
import { paidTimeOf } from './paid-time';
import { price } from './price';
import { datedWithin, totalsOf } from './totals';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const OWNED = { jobId: 'job', createdAt: '2027-01-01T00:00:00.000Z' };
const BASIC = { ruleSet: 'basic' };
const NIGHTS = {
  kind: 'flatPerHour',
  value: '2.00',
  days: WEEKDAYS,
  dates: [],
  windowStart: '22:00',
  windowEnd: '06:00',
  manualOnly: false,
  specialDay: false,
  from: null,
};

const on = (day) => addDays('2027-01-04', DAYS.indexOf(day));

/** `Mon 22:00-06:00`, at 20.00 an hour. */
function shift(times, more = {}) {
  const [day, start, end] = times.split(/[ -]/);
  const punches = { start: `${on(day)}T${start}+00:00`, end: `${addDays(on(day), end > start ? 0 : 1)}T${end}+00:00` };
  return newShift({ ...OWNED, ...punches, id: times, roleId: 'role', zone: 'UTC', rate: '20.00', ...more });
}

const differential = (given) => ({ id: 'extra', jobId: 'job', name: 'Extra', archivedAt: null, ...given });
const weekdays = (times) => DAYS.slice(0, 5).map((day) => shift(`${day} ${times}`));
const priced = (terms, shifts, more = {}) =>
  price({ job: jobWith(...terms), shifts, differentials: [], otherPay: [], ...more });
const grossOf = (lines) => toAmount(totalsOf(lines).gross, 'USD');
const premiumOf = (lines) => toAmount(totalsOf(lines).pay.premium, 'USD');
const hoursOf = (lines) =>
  lines.filter(isHoursLine).map(({ minutes, kind, limit }) => `${minutes / 60} ${limit === 'none' ? kind : limit}`);

describe('dated job terms', () => {
  const changedOn = (day, change) => [BASIC, { ...BASIC, ...change, from: on(day) }];

  test('a daily limit from Thursday leaves Monday to Wednesday as they were', () => {
    const lines = priced(changedOn('Thu', { dailyOtHours: 8 }), weekdays('08:00-18:00'));
    expect(hoursOf(lines).slice(2)).toEqual(['10 regular', '8 regular', '2 daily', '2 regular', '6 weekly', '2 daily']);
    expect(grossOf(lines)).toBe('1100.00');
  });

  test('each shift takes the multiplier of its date: 800 + 4 × 30 + 11 × 40', () => {
    expect(grossOf(priced(changedOn('Fri', { otMultiplier: '2' }), weekdays('08:00-19:00')))).toBe('1360.00');
  });

  test('the typed start decides which rounding applies: 7 h 48 min, then 8 h', () => {
    const shifts = [shift('Mon 22:06-05:54'), shift('Tue 22:06-05:54')];
    expect(grossOf(priced(changedOn('Tue', { roundingMinutes: 15 }), shifts))).toBe('316.00');
  });

  test('a regular rate chosen on Friday is of the whole week: 1,350 + 10 × 13.50', () => {
    const shifts = weekdays('08:00-18:00').map((each, index) => ({ ...each, rate: index < 4 ? '30.00' : '15.00' }));
    expect(grossOf(priced(changedOn('Fri', { ruleSet: 'us-federal' }), shifts))).toBe('1485.00');
  });

  test('a new workweek cuts the old one short, and confirming the same one does not', () => {
    const startingOn = (day) => changedOn('Thu', { workweekStart: { date: on(day), time: '00:00' } });
    expect(grossOf(priced(startingOn('Thu'), weekdays('08:00-18:00')))).toBe('1000.00');
    expect(grossOf(priced(startingOn('Mon'), weekdays('08:00-18:00')))).toBe('1100.00');
  });

  test('however terms change, each paid minute is priced once, and the gross is the sum of the lines', () => {
    const logs = arbitraryRecords({ most: 40 }, (date) => ({ job: arbitraryJob(RULE_SET_IDS, date, 6) }));
    const addsUp = fc.property(fc.noBias(logs), (log) => {
      const lines = price(log);
      const paid = (each) => paidTimeOf(each, termsOn(log.job.terms, each.start).roundingMinutes).netMinutes;
      expect(totalsOf(lines).netMinutes).toBe(addUp(log.shifts, paid));
      expect(totalsOf(lines).gross.toFraction()).toBe(sum(lines.map(amountOf)).toFraction());
    });
    fc.assert(addsUp, { ...UNSHRUNK, seed: 1 });
  });
});

describe('dated differentials, over five nights of eight hours', () => {
  const fromThursday = (change) => ({ ...NIGHTS, ...change, from: on('Thu') });

  test.each([
    ['one with no start date covers all shifts', { terms: [NIGHTS] }, '80.00'],
    ["one that starts on Thursday misses Wednesday's night", { terms: [fromThursday()] }, '32.00'],
    [
      'a change to 15% on Thursday pays 24 × 2 + 16 × 3',
      { terms: [NIGHTS, fromThursday({ kind: 'percent', value: '15' })] },
      '96.00',
    ],
    [
      'a shorter window from Thursday pays 24 × 2 + 12 × 2',
      { terms: [NIGHTS, fromThursday({ windowStart: '00:00' })] },
      '72.00',
    ],
    [
      "one archived during Tuesday's night stays on it",
      { terms: [NIGHTS], archivedAt: `${on('Wed')}T01:00+00:00` },
      '32.00',
    ],
  ])('%s', (_, given, premium) => {
    const differentials = [differential(given)];
    expect(premiumOf(priced([BASIC], weekdays('22:00-06:00'), { differentials }))).toBe(premium);
  });
});

describe('Colorado', () => {
  const colorado = (...times) =>
    hoursOf(
      priced(
        [{ ruleSet: 'colorado' }],
        times.map((each) => shift(each)),
      ),
    );

  test('14 consecutive hours that end in a 14-hour day are two hours of overtime, not four', () => {
    expect(colorado('Mon 18:00-08:00', 'Tue 14:00-20:00')).toEqual([
      '6 regular',
      '6 regular',
      '2 consecutive',
      '6 regular',
    ]);
  });

  test('so are 14 consecutive hours that start in a 14-hour day', () => {
    expect(colorado('Mon 04:00-12:00', 'Mon 18:00-08:00')).toEqual(['8 regular', '4 regular', '2 daily', '8 regular']);
  });

  test('overtime names the limit that was reached first', () => {
    expect(colorado('Mon 22:00-14:00')).toEqual(['2 regular', '10 regular', '4 consecutive']);
  });
});

test.each([
  ['us-federal', '960 + 80, which covers the overtime extra', '1040.00'],
  ['colorado', '960 + 80 + 8 × 1,040 ÷ 48 ÷ 2', '1126.67'],
])('%s: 48 hours, 8 of them at a holiday rate of 50%%, pay %s', (ruleSet, _, gross) => {
  const terms = {
    ...NIGHTS,
    kind: 'percent',
    value: '50',
    dates: [on('Mon')],
    windowStart: null,
    windowEnd: null,
    specialDay: true,
  };
  const shifts = [...weekdays('09:00-17:00'), shift('Sat 09:00-17:00')];
  expect(grossOf(priced([{ ruleSet }], shifts, { differentials: [differential({ terms: [terms] })] }))).toBe(gross);
});

test("Nevada's 24 hours follow the clock when shifts overlap", () => {
  const shifts = ['Mon 09:00-17:00', 'Tue 07:00-11:00', 'Tue 08:00-10:00'].map((times) =>
    shift(times, { rate: '16.00' }),
  );
  const lines = priced([{ ruleSet: 'nevada' }], shifts);
  expect(hoursOf(lines)).toEqual(['8 regular', '2 daily', '2 regular', '1 daily', '1 regular']);
  expect(grossOf(lines)).toBe('248.00');
});

test('a workday that starts at 01:30 gets back the half hour that the clocks repeat', () => {
  const terms = { ...BASIC, overnight: 'split', workweekStart: { date: on('Mon'), time: '01:30' } };
  const night = shift('Sat 22:00-06:00', {
    start: '2027-11-06T22:00-04:00',
    end: '2027-11-07T06:00-05:00',
    zone: 'America/New_York',
  });
  const minutesOn = (date) => totalsOf(datedWithin(priced([terms], [night]), { from: date, to: date })).netMinutes;
  expect(['2027-11-06', '2027-11-07'].map(minutesOn)).toEqual([240, 300]);
});

describe('California', () => {
  const CALIFORNIA = { ruleSet: 'california' };

  test('a shift that rounds to nothing earns no meal premium', () => {
    expect(priced([{ ...CALIFORNIA, roundingMinutes: 15 }], [shift('Mon 09:01-09:05', { mealDenied: true })])).toEqual(
      [],
    );
  });

  test('the sixth day counts when only a later, overlapping shift worked it', () => {
    const breaks = [{ start: `${on('Sat')}T23:00+00:00`, end: `${on('Sun')}T00:00+00:00` }];
    const shifts = [...weekdays('09:00-10:00'), shift('Sat 23:00-02:00', { breaks }), shift('Sat 23:30-00:00')];
    expect(hoursOf(priced([CALIFORNIA], shifts)).slice(5)).toEqual(['2 seventhDay', '0.5 regular']);
  });

  test.each(['regularRate', 'shiftRate'])(
    'on the base %s, a flat bonus of 80 adds 80 ÷ 8 to a meal premium',
    (base) => {
      const otherPay = [newOtherPay({ ...OWNED, id: 'bonus', kind: 'promisedBonus', date: on('Mon'), amount: '80' })];
      const lines = priced([{ ...CALIFORNIA, base }], [shift('Mon 08:00-18:00', { mealDenied: true })], { otherPay });
      expect(premiumOf(lines)).toBe('30.00');
    },
  );
});
