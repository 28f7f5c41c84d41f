import { readClockTime } from './read-time';

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['1730', '17:30'],
  ['5:30p', '17:30'],
  ['5:30 p. m.', '17:30'],
  ['17.30', '17:30'],
  ['17h30', '17:30'],
  ['12a', '00:00'],
  ['12 PM', '12:00'],
  ['24:00', '00:00'],
  ['09:05:59', '09:05'],
])('%s is %s', (typed, time) => {
  expect(readClockTime(typed)).toBe(time);
});

test.each(['', '25', '24:01', '9:60', '960', '9:5', '13p', '0a', '-9', '1e3'])('“%s” is no time', (typed) => {
  expect(readClockTime(typed)).toBeUndefined();
});
