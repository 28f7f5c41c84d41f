import fc from 'fast-check';
import type { Schema } from 'yup';
import { clockTime, date, decimal, hours, signedDecimal, whole } from '../model/fields';
import { readDate } from './read-date';
import { readDecimal, readHours, readMinutes, readSignedDecimal } from './read-number';
import { readClockTime } from './read-time';

const digits = fc.oneof(
  { arbitrary: fc.nat(31).map(String), weight: 3 },
  fc.integer({ min: 1890, max: 2210 }).map(String),
  fc.stringMatching(/^\d{0,24}$/),
);
const mark = fc.constantFrom('', '.', ',', ':', '/', '-', ' ', '\u00A0', '’', 'h');
const edge = fc.oneof(
  { arbitrary: fc.constant(''), weight: 2 },
  fc.constantFrom('$', '€', 'USD', '-', '−', '(', ')', 'p', ' a. m.', ' min', '\n', '٣'),
);
const nearlyRight = fc
  .tuple(edge, digits, fc.array(fc.tuple(mark, digits), { maxLength: 3 }), edge)
  .map((parts) => parts.flat(2).join(''));
const TEXTS = fc.sample(fc.oneof({ arbitrary: nearlyRight, weight: 5 }, fc.string({ unit: 'binary' })), {
  seed: 2027,
  numRuns: 10_000,
});

describe.each<[string, (typed: string) => unknown, Schema]>([
  ['an amount', readDecimal, decimal],
  ['an amount with a decimal comma', (typed) => readDecimal(typed, ','), decimal],
  ['a signed amount', readSignedDecimal, signedDecimal],
  ['hours', readHours, hours],
  ['minutes', readMinutes, whole.min(0)],
  ['a time', readClockTime, clockTime],
  ['a date, month first', (typed) => readDate(typed, 'monthFirst', '2027-01-08'), date],
  ['a date, day first', (typed) => readDate(typed, 'dayFirst', '2199-12-31'), date],
])('reading %s', (_, read, schema) => {
  test('gives only what a record can hold', () => {
    const accepted = TEXTS.filter((text) => read(text) !== undefined);
    expect(accepted.length).toBeGreaterThan(50);
    expect(accepted.filter((text) => !schema.isValidSync(read(text), { strict: true }))).toEqual([]);
  });

  test('refuses a huge paste', () => {
    for (const piece of ['1', '111,', '1 ', '-', '(', ' ']) expect(read(`1${piece.repeat(500_000)}x`)).toBeUndefined();
  });
});
