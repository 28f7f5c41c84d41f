import { entriesOf, setupUnder, shiftOn, WEEKDAYS } from '../../tests/support/small-log';
import { doubleCounted, priceDraft, priceJob } from './job-pay';
import { totalsOf } from './totals';

const setup = setupUnder();
const priced = (...shifts) => priceJob(setup.job, setup, entriesOf(shifts));
const flagsOf = (...shifts) => priced(...shifts).shifts.map(({ flags }) => flags);

test('shifts that only touch do not overlap, and a minute more flags both', () => {
  expect(flagsOf(shiftOn('2027-01-04', '22:00-06:00'), shiftOn('2027-01-05', '06:00-10:00'))).toEqual([[], []]);
  expect(flagsOf(shiftOn('2027-01-04', '22:00-06:01'), shiftOn('2027-01-05', '06:00-10:00'))).toEqual([
    ['overlap'],
    ['overlap'],
  ]);
});

test('a shift is long by its net hours, and only past the threshold', () => {
  const breaks = [{ minutes: 30 }];
  expect(
    flagsOf(shiftOn('2027-01-04', '07:00-19:30', { breaks }), shiftOn('2027-01-05', '07:00-19:31', { breaks })),
  ).toEqual([[], ['long']]);
});

test('an overlap with another job is flagged and counted, but its hours are not priced', () => {
  const { shifts, lines } = priced(
    shiftOn('2027-01-04', '09:00-13:00'),
    shiftOn('2027-01-04', '12:15-16:00', { jobId: 'other' }),
  );
  expect(doubleCounted(shifts, setup)).toBe(45);
  expect(totalsOf(lines).netMinutes).toBe(240);
});

test('a plan is in the forecast alone, and flags no worked shift', () => {
  const { shifts, lines, forecast } = priced(
    shiftOn('2027-01-04', '09:00-13:00'),
    shiftOn('2027-01-04', '12:00-16:00', { origin: 'planned' }),
  );
  expect(shifts.map(({ flags }) => flags)).toEqual([[], ['overlap']]);
  expect([lines, forecast].map((each) => totalsOf(each).gross.valueOf())).toEqual([80, 160]);
});

test('a draft is priced inside its week, in place of its saved self', () => {
  const week = WEEKDAYS.map((date) => shiftOn(date, '08:00-17:00'));
  const draft = shiftOn('2027-01-08', '08:00-14:00', { id: week[4].id });
  expect(totalsOf(priceDraft(draft, setup, entriesOf(week)).lines).minutes).toEqual({
    regular: 240,
    overtime: 120,
    double: 0,
  });
});
