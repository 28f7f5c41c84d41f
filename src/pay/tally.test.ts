import Fraction from 'fraction.js';
import { exact, sum } from '../model/money';
import { addMinutes, amountIn, hourlyOver } from './tally';

test('40 hours at 30.00 and 10 at 15.00 come to 1,350.00, or 27.00 an hour', () => {
  const tally = new Map();
  for (const rate of ['30', '30', '15', '30', '30']) addMinutes(tally, exact(rate), 600);
  expect([amountIn(tally).toFraction(), hourlyOver(tally, 3000).toFraction()]).toEqual(['1350', '27']);
});

test('ten years of regular rates, and credits, add up exactly', () => {
  const rates = Array.from({ length: 520 }, (_, week) => new Fraction(week % 9 === 0 ? -50_021 : 50_021, 2400 + week));
  const tally = new Map(rates.map((rate) => [rate, 90]));
  expect(amountIn(tally).toFraction()).toBe(sum(rates).mul(3, 2).toFraction());
});
