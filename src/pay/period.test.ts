import { differential } from '../../dev/sample-records';
import { entriesOf, setupUnder, shiftOn, WEEKDAYS } from '../../tests/support/small-log';
import { exact } from '../model/money';
import { logOf } from '../model/setup';
import { breakGuessMatters } from './break-guess';
import { goalPercent, minutesBeforeOvertime, provisionalUntil, roundingOf } from './period';
import { price } from './price';
import { withProposal } from './rate-model';

const setup = setupUnder();
const logWith = (shifts) => logOf(setup.job, setup, entriesOf(shifts));

test('five rows of 114.375 show 0.02 more than their total', () => {
  expect(roundingOf(Array(5).fill(exact('114.375')), 'USD').toString()).toBe('-0.02');
});

test.each([
  ['999.99', 99],
  ['999.996', 100],
  ['1250', 125],
])('%s of a goal of 1,000 is %d%%', (gross, percent) => {
  expect(goalPercent(exact(gross), '1000', 'USD')).toBe(percent);
});

test('a period under a regular rate is provisional until its last workweek ends', () => {
  const half = { from: '2027-01-01', to: '2027-01-15' };
  const { job } = setupUnder('us-federal');
  expect(provisionalUntil(job, half, '2027-01-17')).toBe('2027-01-17');
  expect(provisionalUntil(job, half, '2027-01-18')).toBeUndefined();
  expect(provisionalUntil(setup.job, half, '2027-01-10')).toBeUndefined();
});

test('three 9-hour shifts leave 13 hours before overtime', () => {
  const lines = price(logWith(WEEKDAYS.slice(0, 3).map((date) => shiftOn(date, '08:00-17:00'))));
  expect(minutesBeforeOvertime(setup.job, lines, '2027-01-08')).toBe(13 * 60);
});

test('a percent raise is rounded to cents, and reaches only its role', () => {
  const log = logWith([
    shiftOn('2027-01-04', '09:00-17:00', { rate: '16.15' }),
    shiftOn('2027-01-05', '09:00-17:00', { roleId: 'cook' }),
  ]);
  expect(withProposal(log, { kind: 'percent', value: '3', roleId: 'barista' }).shifts.map(({ rate }) => rate)).toEqual([
    '16.63',
    '20.00',
  ]);
});

test.each([
  ['20:00-02:00', true],
  ['22:00-06:00', false],
  ['09:00-17:00', false],
])('under a night rate, whether the place of an untimed break in %s matters: %s', (times, matters) => {
  const differentials = [differential('Night', { value: '2', windowStart: '22:00', windowEnd: '06:00' })];
  expect(
    breakGuessMatters({ ...logWith([]), differentials }, shiftOn('2027-01-04', times, { breaks: [{ minutes: 30 }] })),
  ).toBe(matters);
});
