import { comparePunches, instantOf, isPunch, offsetOf, punchFrom, wallTimeOf } from './punch';

test.each([
  ['2027-01-04T09:00-05:00', -300],
  ['2027-01-04T00:00+05:45', 345],
  ['2027-12-31T23:59-03:30', -210],
  ['1969-12-31T23:59+00:00', 0],
])('%s is read as Date reads it, and written back the same', (punch, offset) => {
  expect(isPunch(punch)).toBe(true);
  expect(offsetOf(punch)).toBe(offset);
  expect(instantOf(punch)).toBe(Date.parse(punch) / 60_000);
  expect(punchFrom(wallTimeOf(punch), offset)).toBe(punch);
});

test.each([
  '2027-01-04T09:00',
  '2027-01-04T09:00Z',
  '2027-01-04T24:00-05:00',
  '2027-02-30T09:00-05:00',
  '2027-01-04T09:00:00-05:00',
])('%s is not a punch', (text) => {
  expect(isPunch(text)).toBe(false);
});

test('punches are ordered by instant, also in the hour that happens twice', () => {
  const inOrder = [
    '2027-11-07T09:00+05:45',
    '2027-11-07T01:15-04:00',
    '2027-11-07T01:45-04:00',
    '2027-11-07T01:15-05:00',
  ];
  expect([...inOrder].reverse().sort(comparePunches)).toEqual(inOrder);
  expect(comparePunches('2027-01-04T09:00-05:00', '2027-01-04T14:00+00:00')).toBe(0);
});
