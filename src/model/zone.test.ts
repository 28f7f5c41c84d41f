import { instantOf, wallTimeAt } from './punch';
import { dateAt, isZone, punchAt, punchesShowing } from './zone';

test.each([
  ['America/New_York', '2027-03-14', '01:59', ['-05:00']],
  ['America/New_York', '2027-03-14', '02:00', []],
  ['America/New_York', '2027-03-14', '03:00', ['-04:00']],
  ['America/New_York', '2027-11-07', '01:00', ['-04:00', '-05:00']],
  ['America/New_York', '2027-11-07', '02:00', ['-05:00']],
  ['America/St_Johns', '2027-11-07', '01:59', ['-02:30', '-03:30']],
  ['America/Santiago', '2027-04-03', '23:30', ['-03:00', '-04:00']],
  ['America/Santiago', '2027-09-05', '00:00', []],
  ['Europe/London', '2027-10-31', '01:30', ['+01:00', '+00:00']],
  ['Australia/Lord_Howe', '2027-04-04', '01:29', ['+11:00']],
  ['Australia/Lord_Howe', '2027-04-04', '01:30', ['+11:00', '+10:30']],
  ['Australia/Lord_Howe', '2027-10-03', '02:29', []],
  ['Asia/Kathmandu', '2027-01-04', '00:00', ['+05:45']],
  ['Pacific/Apia', '2011-12-30', '12:00', []],
])('in %s, %s at %s has the offsets %j', (zone, date, time, offsets) => {
  expect(punchesShowing(wallTimeAt(date, time), zone)).toEqual(offsets.map((offset) => `${date}T${time}${offset}`));
});

test('the minute after 01:59 is 03:00 when the clocks go forward', () => {
  expect(punchAt(instantOf('2027-03-14T01:59-05:00') + 1, 'America/New_York')).toBe('2027-03-14T03:00-04:00');
});

test("today's date is the zone's", () => {
  const moment = new Date('2027-01-04T18:15:30Z');
  expect([dateAt(moment, 'Europe/London'), dateAt(moment, 'Asia/Kathmandu')]).toEqual(['2027-01-04', '2027-01-05']);
});

test('only a known zone is a zone', () => {
  expect(['UTC', 'America/Denver', 'Mars/Olympus', ''].map(isZone)).toEqual([true, true, false, false]);
});
