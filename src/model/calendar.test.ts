import { ALL_DATES, dateFrom, datesIn, dayOf, isDate, lengthOf, monthOf, weekdayOf, weekOf } from './calendar';

test('dayOf and weekdayOf agree with Date on every date that a record may carry', () => {
  const wrong = [];
  for (let time = Date.parse(ALL_DATES.from); time <= Date.parse(ALL_DATES.to); time += 86_400_000) {
    const moment = new Date(time);
    const day = dayOf(moment.toISOString());
    if (day !== time / 86_400_000 || weekdayOf(day) !== (moment.getUTCDay() || 7)) wrong.push(moment);
  }
  expect(wrong).toEqual([]);
  expect(lengthOf(ALL_DATES)).toBe(300 * 365 + 73);
});

test.each(['1900-01-01', '2000-02-29', '2028-02-29', '2199-12-31'])('%s is a date', (text) => {
  expect(isDate(text)).toBe(true);
});

test.each([
  '',
  '2027-1-4',
  '2027-02-29',
  '2100-02-29',
  '2027-04-31',
  '2027-01-00',
  '2027-13-01',
  '1899-12-31',
  '2200-01-01',
])('"%s" is not a date', (text) => {
  expect(isDate(text)).toBe(false);
});

test.each(['2026-12-28', '2027-01-01', '2027-01-03'])('the week of %s runs from Monday to Sunday', (date) => {
  expect(weekOf(date)).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test('a month ends on its last day', () => {
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthOf('2027-12-31')).toEqual({ from: '2027-12-01', to: '2027-12-31' });
});

test('a month or day past its range rolls over', () => {
  expect([dateFrom(2027, 13, 1), dateFrom(2027, 3, 0)]).toEqual(['2028-01-01', '2027-02-28']);
});

test('a range includes both of its ends', () => {
  expect(datesIn({ from: '2028-02-28', to: '2028-03-01' })).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});
