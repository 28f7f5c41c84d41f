import { exactHours, isHours, nearestMinutes } from './hours';

test.each([
  ['8', '8', 480],
  ['37.5', '75/2', 2250],
  ['37:20', '112/3', 2240],
  ['7.33', '733/100', 440],
  ['0.025', '1/40', 2],
])('%s hours is exactly %s, and nearest to %i minutes', (hours, fraction, minutes) => {
  expect([isHours(hours), exactHours(hours).toFraction(), nearestMinutes(hours)]).toEqual([true, fraction, minutes]);
});

test.each(['', '-1', '7:60', '7:5', '7,5', '1e3'])('"%s" is not hours', (text) => {
  expect(isHours(text)).toBe(false);
});
