import Fraction from 'fraction.js';
import { asShown, exact, isCurrency, sum, toAmount, toDecimal } from './money';

test.each([
  ['121.125', 2, '121.13'],
  ['-121.125', 2, '-121.13'],
  ['1.004999', 2, '1.00'],
  ['9.995', 2, '10.00'],
  ['0.05', 2, '0.05'],
  ['-0.004', 2, '0.00'],
  ['22/3', 4, '7.3333'],
  ['0.5', 0, '1'],
  ['999999999999999.995', 2, '1000000000000000.00'],
])('%s to %i places is %s', (value, places, text) => {
  expect(toDecimal(new Fraction(value), places)).toBe(text);
});

test.each([
  ['USD', '121.13'],
  ['JPY', '121'],
  ['KWD', '121.125'],
])('7.5 hours at 16.15 %s shows as %s', (currency, text) => {
  expect(toAmount(exact('16.15').mul(15, 2), currency)).toBe(text);
});

test('exact amounts add up before they are rounded, and shown amounts after', () => {
  const rows = Array(5).fill(exact('114.375'));
  expect(toAmount(sum(rows), 'USD')).toBe('571.88');
  expect(toAmount(sum(rows.map((row) => asShown(row, 'USD'))), 'USD')).toBe('571.90');
});

test('a currency is an ISO 4217 code in capitals', () => {
  expect(['CAD', 'cad', 'ABC', ''].map(isCurrency)).toEqual([true, false, false, false]);
});
