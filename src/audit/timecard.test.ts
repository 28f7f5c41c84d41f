import { audited, inputOf, MON_TO_FRI, shift, shifts, threeFields, WEEK, ZONE } from '../../scripts/cases/example';
import { checkTimecard } from './timecard';

function entry(day, times, breakMinutes = 0) {
  const { start, end } = shift(day, times);
  return { start, end, zone: ZONE, breaks: breakMinutes > 0 ? [{ minutes: breakMinutes }] : [] };
}

const entries = (days, times, breakMinutes) => days.map((day) => entry(day, times, breakMinutes));

function checked(logged, timecard) {
  const check = checkTimecard(inputOf({ shifts: logged }).log, WEEK, timecard);
  const differences = check.days.flatMap(({ date, shifts: compared }) =>
    compared.flatMap((pair) =>
      pair.differences.map(({ kind, minutes, worth }) => [date.slice(8), kind, minutes, Number(worth)]),
    ),
  );
  return { ...check, differences, worth: Number(check.worth) };
}

const fortyFive = shifts(MON_TO_FRI, '09:00-18:00');

test('each difference is priced with its overtime, and they add up to the whole', () => {
  const timecard = [
    entry(4, '09:10-18:00'),
    entry(5, '09:00-18:00', 30),
    entry(6, '09:00-17:40'),
    entry(8, '09:00-18:00'),
    entry(9, '10:00-12:00'),
  ];
  expect(checked(fortyFive, timecard)).toMatchObject({
    differences: [
      ['04', 'start', 10, 5],
      ['05', 'breaks', 30, 15],
      ['06', 'end', 20, 10],
      ['07', 'notOnTimecard', 540, 220],
      ['09', 'notInLog', -120, -40],
    ],
    minutes: 480,
    worth: 210,
    patterns: [],
  });
});

test('pieces of one shift are joined, and the time between them is a break', () => {
  const pieces = [entry(4, '12:45-17:00'), entry(4, '09:00-12:00')];
  expect(checked([shift(4, '09:00-17:00', { breaks: [{ minutes: 30 }] })], pieces).differences).toEqual([
    ['04', 'breaks', 15, 5],
  ]);
  expect(checked([shift(10, '22:00-06:00')], [entry(10, '22:00-00:00'), entry(11, '00:00-06:00')]).differences).toEqual(
    [],
  );
});

test('one entry can cover two logged shifts', () => {
  const logged = [shift(4, '09:00-12:00'), shift(4, '13:00-17:00')];
  expect(checked(logged, [entry(4, '09:00-17:00', 60)]).differences).toEqual([]);
  expect(checked(logged, [entry(4, '09:00-17:00', 90)]).differences).toEqual([['04', 'breaks', 30, 10]]);
});

test('a shift moved to other hours of its day is still that shift, and other periods are left out', () => {
  expect(
    checked([shift(4, '08:00-12:00'), shift(12, '08:00-12:00')], [entry(4, '13:00-16:00'), entry(13, '08:00-12:00')]),
  ).toMatchObject({
    days: { length: 1 },
    minutes: 60,
    worth: 20,
  });
});

test('a pattern is named when it keeps falling one way', () => {
  const timecard = [...entries([4, 5, 6, 7], '09:06-18:00'), entry(8, '09:00-18:00')];
  expect(checked(fortyFive, timecard).patterns).toEqual([{ kind: 'startLater', count: 4, outOf: 5, minutes: 24 }]);
  expect(
    checked(fortyFive, [...entries([4, 5, 6], '09:02-18:00'), ...entries([7, 8], '08:58-18:00')]).patterns,
  ).toEqual([]);
});

describe('a stub that pays the timecard', () => {
  const gistOf = (timecard, overtime, gross) =>
    audited({ shifts: fortyFive, timecard }, threeFields('40', overtime, gross)).gist;

  test('is put down to it, even where the stub alone would pass as noise', () => {
    expect(gistOf(entries(MON_TO_FRI, '09:03-18:00'), '4.75', '942.50')).toBe(
      'worthAsking: timecardDiffers 7.50; short by 7.50',
    );
    expect(gistOf(undefined, '4.75', '942.50')).toBe('ordinaryReason: clockNoise 7.50');
  });

  test('gets the named cause that gives the same times', () => {
    expect(gistOf(entries(MON_TO_FRI, '09:00-18:00', 30), '2.5', '875.00')).toBe(
      'worthAsking: automaticLunch 75.00; short by 75.00',
    );
  });

  test('is not given a cause that the timecard contradicts', () => {
    const timecard = [...entries([4, 5, 6, 7], '09:00-18:00'), entry(8, '09:00-15:30')];
    expect(gistOf(timecard, '2.5', '875.00')).toBe('worthAsking: timecardDiffers 75.00; short by 75.00');
    expect(gistOf(entries(MON_TO_FRI, '09:00-17:30'), '2.5', '875.00')).toBe(
      'worthAsking: timecardDiffers 75.00; short by 75.00',
    );
  });

  test('is only noise when a minute or two fall both ways', () => {
    const timecard = [...entries([4, 5, 6], '09:02-17:59'), ...entries([7, 8], '08:59-18:00')];
    expect(gistOf(timecard, '4.88', '946.50')).toBe('ordinaryReason: clockNoise 3.50');
  });
});
