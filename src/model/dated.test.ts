import { changeTerms, isSame, termsOn } from './dated';

const pay = (from, rate, tipCredit = null) => ({ from, rate, tipCredit });
const RAISED_IN_JUNE = [pay(null, '15'), pay('2027-06-01', '17')];

test.each([
  ['1999-01-01', '15'],
  ['2027-05-31T23:59-07:00', '15'],
  ['2027-06-01', '17'],
  ['2027-06-01T00:00+05:45', '17'],
])('on %s the rate is %s', (date, rate) => {
  expect(termsOn(RAISED_IN_JUNE, date).rate).toBe(rate);
});

describe('changeTerms', () => {
  test('without a date corrects every entry', () => {
    expect(changeTerms(RAISED_IN_JUNE, { rate: '16' }, null)).toEqual([pay(null, '16'), pay('2027-06-01', '16')]);
  });

  test("backdated to March leaves June's raise alone", () => {
    expect(changeTerms(RAISED_IN_JUNE, { rate: '16' }, '2027-03-01')).toEqual([
      pay(null, '15'),
      pay('2027-03-01', '16'),
      pay('2027-06-01', '17'),
    ]);
  });

  test('carries a field through later entries that did not change it', () => {
    expect(changeTerms(RAISED_IN_JUNE, { rate: '16', tipCredit: '2' }, '2027-03-01')).toEqual([
      pay(null, '15'),
      pay('2027-03-01', '16', '2'),
      pay('2027-06-01', '17', '2'),
    ]);
  });

  test('stops at the next change, even if a later one went back to the old value', () => {
    const history = [...RAISED_IN_JUNE, pay('2027-09-01', '15')];
    expect(changeTerms(history, { rate: '16' }, '2027-03-01').map(({ rate }) => rate)).toEqual([
      '15',
      '16',
      '17',
      '15',
    ]);
  });

  test("on an entry's own date replaces it", () => {
    expect(changeTerms(RAISED_IN_JUNE, { rate: '18' }, '2027-06-01')).toEqual([
      pay(null, '15'),
      pay('2027-06-01', '18'),
    ]);
  });

  test('before terms began makes them begin earlier', () => {
    expect(changeTerms([pay('2027-06-01', '17')], { rate: '16' }, '2027-03-01')).toEqual([
      pay('2027-03-01', '16'),
      pay('2027-06-01', '16'),
    ]);
  });
});

test('the order of fields makes no difference, and the order of a list does', () => {
  expect(
    isSame({ start: { date: '2027-01-04', time: '06:00' } }, { start: { time: '06:00', date: '2027-01-04' } }),
  ).toBe(true);
  expect(isSame([1, 16], [16, 1])).toBe(false);
  expect(isSame(null, {})).toBe(false);
});
