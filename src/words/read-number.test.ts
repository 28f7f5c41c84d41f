import { nearestMinutes } from '../model/hours';
import { formatsFor } from './formats';
import { readDecimal, readHours, readMinutes, readSignedDecimal } from './read-number';

test.each([
  ['20,50', '20.50'],
  ['1,234.50', '1234.50'],
  ['$20', '20'],
  ['1.234,50 €', '1234.50'],
  ['1 234,50', '1234.50'],
  ['CHF 1’234.50', '1234.50'],
  ['12,34,567', '1234567'],
  ['.5', '0.5'],
  [' 007. ', '7'],
  ['0,125', '0.125'],
])('%s is %s in any region', (typed, decimal) => {
  expect([readDecimal(typed, '.'), readDecimal(typed, ',')]).toEqual([decimal, decimal]);
});

test('the region settles a number that could mean two things', () => {
  expect([readDecimal('1,234', '.'), readDecimal('1,234', ',')]).toEqual(['1234', '1.234']);
  expect([readDecimal('1.234', '.'), readDecimal('1.234', ',')]).toEqual(['1.234', '1234']);
});

test.each(['20 50', '1e3', '', '.', '$', '-5', '1.2.3', '20 abc', '1234567890123', '1.1234567'])(
  '“%s” is no amount',
  (typed) => {
    expect(readDecimal(typed)).toBeUndefined();
  },
);

test.each(['-12.50', '−$12.50', '12.50-', '(12.50)', '$-12.50', '$(12.50)'])('%s is a deduction', (typed) => {
  expect(readSignedDecimal(typed)).toBe('-12.50');
});

test.each([
  ['37:30', '37:30'],
  ['37,5', '37.5'],
  ['37 h 30 min', '37:30'],
  ['8 horas', '8'],
  ['1,234', '1.234'],
  ['37:60', undefined],
  ['20 50', undefined],
  ['1e3', undefined],
  ['12345', undefined],
])('hours of %s are %s', (typed, hours) => {
  expect(readHours(typed)).toBe(hours);
});

test('37.30 is echoed as 37 h 18 min', () => {
  expect(formatsFor('en-US', false).duration(nearestMinutes(readHours('37.30') ?? '0'))).toBe('37\u00A0h 18\u00A0min');
});

test.each([
  ['30', 30],
  ['30 min', 30],
  ['1:15', 75],
  ['0', 0],
  ['0.5', undefined],
  ['30s', undefined],
])('a break of %s is %s minutes', (typed, minutes) => {
  expect(readMinutes(typed)).toBe(minutes);
});
