import { entriesOf, setupUnder, shiftOn, WEEK, WEEKDAYS } from '../../tests/support/small-log';
import { NO_ANSWERS } from '../model/answers';
import { addDays } from '../model/calendar';
import { gapOf } from './gap';
import { bearingOn, ledgerOf, ledgerRanges } from './ledger';
import { auditOf, payrollPeriod } from './payroll-period';

const setup = setupUnder('us-federal', { workweekStart: { date: WEEK.from, time: '00:00' } });
const stubOf = (figures) => ({
  regularHours: '40',
  overtimeHours: '5',
  doubleHours: null,
  gross: '950',
  lines: [],
  ...figures,
});
const SHORT = { regularHours: '45', overtimeHours: '0', gross: '900' };
const withBackPay = (amount) => ({
  gross: String(950 + amount),
  lines: [{ kind: 'backPay', label: '', hours: null, rate: null, amount: String(amount) }],
});

/** Weeks of 45 hours, each worth 950.00, with these stubs. */
const weeksWith = (...stubs) =>
  stubs.map((given, index) => {
    const later = (date) => addDays(date, index * 7);
    const entries = entriesOf(WEEKDAYS.map((date) => shiftOn(later(date), '08:00-17:00')));
    const payroll = payrollPeriod({ from: later(WEEK.from), to: later(WEEK.to) }, setup, {
      entries,
      timecards: [],
      clocks: [],
    });
    const { followUp = 'open', backPayFor = null, ...figures } = given ?? {};
    const comparison = {
      periodStart: payroll.period.from,
      stubs: [stubOf(figures)],
      answers: NO_ANSWERS,
      followUp,
      backPayFor,
    };
    return {
      ...payroll,
      earned: payroll.totals.gross,
      checked: given && { comparison, audit: auditOf(payroll, comparison, setup, 'US') },
    };
  });

const standings = (...stubs) =>
  ledgerOf(weeksWith(...stubs)).periods.map(({ status, owed, runningTotal }) => `${status} ${owed} ${runningTotal}`);

test('back pay settles a shortfall in part, then whole, and is no surplus', () => {
  expect(standings(SHORT, undefined, withBackPay(30))).toEqual(['open 20 -50', 'unchecked 0 -50', 'fine 0 -20']);
  expect(standings(SHORT, withBackPay(30), withBackPay(20))).toEqual(['repaid 0 -50', 'fine 0 -20', 'fine 0 0']);
});

test('back pay goes to the period that it is for, or else to one that was asked about, and never to a later one', () => {
  expect(standings(SHORT, SHORT, { ...withBackPay(60), backPayFor: '2027-01-11' })).toEqual([
    'open 40 -50',
    'repaid 0 -100',
    'fine 0 -40',
  ]);
  expect(standings(SHORT, { ...SHORT, followUp: 'asked' }, withBackPay(50))).toEqual([
    'open 50 -50',
    'repaid 0 -100',
    'fine 0 -50',
  ]);
  expect(standings(withBackPay(50), SHORT)).toEqual(['fine 0 50', 'open 50 0']);
});

test('a shortfall marked as repaid is not repaid twice, and one let go is not owed', () => {
  expect(standings({ ...SHORT, followUp: 'repaid' })).toEqual(['repaid 0 0']);
  expect(standings({ ...SHORT, followUp: 'repaid' }, withBackPay(50))).toEqual(['repaid 0 -50', 'fine 0 0']);
  expect(standings({ ...SHORT, followUp: 'letGo' })).toEqual(['letGo 0 -50']);
});

test('noise is named only when it keeps falling one way', () => {
  const [less, more] = [
    { overtimeHours: '4:54', gross: '947' },
    { overtimeHours: '5:06', gross: '953' },
  ];
  expect(ledgerOf(weeksWith(less, less, less, less)).drift).toEqual({ stubs: 4, minutes: -24 });
  expect(ledgerOf(weeksWith(less, more, less, less, more, less)).drift).toBeUndefined();
});

test('a comparison keeps its own dates, and the schedule fills the days around it once', () => {
  const comparisons = [
    { periodStart: '2027-01-06', periodEnd: '2027-01-12' },
    { periodStart: '2027-01-13', periodEnd: '2027-01-14' },
  ];
  const ranges = ledgerRanges(setup.job, { from: '2027-01-05', to: '2027-01-19' }, comparisons);
  expect(ranges.map(({ period }) => `${period.from.slice(8)}-${period.to.slice(8)}`)).toEqual([
    '04-05',
    '06-12',
    '13-14',
    '15-17',
    '18-24',
  ]);
});

test.each([
  ['948.99', 'under'],
  ['949', 'within'],
  ['951', 'within'],
  ['951.01', 'over'],
])('a gross of %s against 950.00 is %s', (gross, label) => {
  const gap = gapOf(weeksWith(undefined)[0].totals, [stubOf({ gross, overtimeHours: null })], 'USD', '1.00');
  expect(gap).toMatchObject({ label, hours: { overtime: { stub: null, difference: null } } });
});

test('one period needs the others only when there has been back pay since', () => {
  const countFor = (...stubs) =>
    bearingOn(
      { from: '2027-01-11', to: '2027-01-17' },
      weeksWith(...stubs).map(({ period, checked }) => ({ ...checked.comparison, periodEnd: period.to })),
    ).length;
  expect([countFor(withBackPay(5), SHORT, {}), countFor(SHORT, SHORT, withBackPay(5))]).toEqual([1, 3]);
});
