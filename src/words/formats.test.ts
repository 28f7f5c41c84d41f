import { nearestMinutes } from '../model/hours';
import { exact } from '../model/money';
import { formatsFor } from './formats';
import { readDate } from './read-date';
import { readDecimal, readHours } from './read-number';
import { readClockTime } from './read-time';

const spaced = (text: string) => text.replace(/\s/g, ' ').replace('’', "'");
const us = formatsFor('en-US', false);

test.each([
  ['en-US', 'USD', '$12,345.68'],
  ['es-US', 'USD', '$12,345.68'],
  ['es-MX', 'MXN', '$12,345.68'],
  ['es-ES', 'EUR', '12.345,68 €'],
  ['en-GB', 'GBP', '£12,345.68'],
  ['en-CA', 'CAD', '$12,345.68'],
  ['en-CH', 'CHF', "CHF 12'345.68"],
  ['en-US', 'JPY', '¥12,346'],
  ['en-US', 'KWD', 'KWD 12,345.675'],
])('%s writes %s as %s', (tag, currency, text) => {
  expect(spaced(formatsFor(tag, false).money(exact('12345.675'), currency))).toBe(text);
});

test.each([
  ['en-US', '1/4/2027', '5:30 PM', '20.5'],
  ['es-US', '1/4/2027', '5:30 p.m.', '20.5'],
  ['es-MX', '4/1/2027', '5:30 p.m.', '20.5'],
  ['es-ES', '4/1/2027', '5:30 p. m.', '20,5'],
  ['en-GB', '04/01/2027', '5:30 pm', '20.5'],
  ['en-CA', '2027-01-04', '5:30 p.m.', '20.5'],
  ['en-DE', '04/01/2027', '5:30 pm', '20,5'],
])('%s writes %s, %s and %s', (tag, ...texts) => {
  const { typedDate, time, typedNumber } = formatsFor(tag, false);
  expect([typedDate('2027-01-04'), spaced(time('17:30')), typedNumber('20.5')]).toEqual(texts);
});

test('amounts round half away from zero, and zero has no sign', () => {
  expect(['1.005', '-1.005', '-0.004'].map((amount) => us.money(exact(amount), 'USD'))).toEqual([
    '$1.01',
    '−$1.01',
    '$0.00',
  ]);
  expect(['95', '-95', '0'].map((amount) => us.difference(exact(amount), 'USD'))).toEqual(['+95.00', '−95.00', '0.00']);
  expect(['20', '5.755', '25.43125'].map(us.rate)).toEqual(['20.00', '5.755', '25.4313']);
});

test('hours and durations', () => {
  expect([us.hours(450), us.exactHours(440), us.shortHours(450), us.shortHours(600)]).toEqual([
    '7.50 h',
    '7.3333 h',
    '7.5',
    '10',
  ]);
  expect([450, 60, 18, 0].map(us.duration).map(spaced)).toEqual(['7 h 30 min', '1 h', '18 min', '0 min']);
  expect([37.5, 440 / 60, null].map((hours) => us.typedHours(hours))).toEqual(['37.5', '7:20', '']);
});

test('days, ranges, midnight and noon', () => {
  expect(us.day('2027-01-04')).toBe('Mon, Jan 4');
  expect(us.range({ from: '2027-01-04', to: '2027-01-10' })).toBe('Jan 4 – Jan 10, 2027');
  expect(us.range({ from: '2026-12-28', to: '2027-01-03' })).toBe('Dec 28, 2026 – Jan 3, 2027');
  expect(formatsFor('es-US', false).longDate('2027-01-04')).toBe('lunes, 4 de enero de 2027');
  expect(['00:00', '12:00'].map(us.time).map(spaced)).toEqual(['12:00 AM', '12:00 PM']);
  expect(formatsFor('es-US', true).time('17:30')).toBe('17:30');
});

const LETTERS = Array.from({ length: 26 }, (_, index) => String.fromCharCode(65 + index));
const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const REGIONS = ['419', ...LETTERS.flatMap((first) => LETTERS.map((second) => first + second))].filter((code) =>
  regionNames.of(code),
);

test.each(['en', 'es'])('in %s, what fills a field reads back the same in every region', (language) => {
  const dates = ['2027-01-04', '2026-12-31', '2028-02-29', '1999-11-12'];
  const numbers = ['0.5', '20.50', '5.755', '1234.567', '10000'];
  const minutes = [1, 21, 440, 2238, 2250, 10_079];
  const times = ['00:00', '00:59', '09:05', '12:00', '17:30', '23:59'];
  expect(REGIONS.length).toBeGreaterThan(240);
  for (const region of REGIONS) {
    const formats = formatsFor(`${language}-${region}`, false);
    expect({
      region,
      dates: dates.map((date) => readDate(formats.typedDate(date), formats.dateOrder, '2027-01-08')),
      numbers: numbers.map((number) => readDecimal(formats.typedNumber(number), formats.decimalMark)),
      minutes: minutes.map((each) => nearestMinutes(readHours(formats.typedHours(each / 60)) ?? '0')),
      times: times.map((time) => readClockTime(formats.time(time))),
    }).toEqual({ region, dates, numbers, minutes, times });
  }
});
