import { readDate } from './read-date';

const TODAY = '2027-01-08';

test.each([
  ['2027-01-04', '2027-01-04', '2027-01-04'],
  ['1/4/2027', '2027-01-04', '2027-04-01'],
  ['1.4.27', '2027-01-04', '2027-04-01'],
  ['1/4', '2027-01-04', '2027-04-01'],
  ['12/30', '2026-12-30', undefined],
  ['29/2', undefined, '2028-02-29'],
])('%s is %s with the month first, and %s with the day first', (typed, monthFirst, dayFirst) => {
  expect([readDate(typed, 'monthFirst', TODAY), readDate(typed, 'dayFirst', TODAY)]).toEqual([monthFirst, dayFirst]);
});

test.each(['', '4', '2027-01', '2/29/2027', '0/0', '1/4/7', '1/4/202', '1/4/1899', '2200-01-01'])(
  '“%s” is no date',
  (typed) => {
    expect(readDate(typed, 'monthFirst', TODAY)).toBeUndefined();
  },
);
