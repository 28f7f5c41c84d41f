import { briefOf, fixture, HERE, readText, THREE_SHIFTS, timesOf } from '../../../../tests/fixtures/timesheets/support';

const part = (name: string, ...lines: string[]) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
const event = (...lines: string[]) => part('VEVENT', 'UID:1', 'SUMMARY:Barista', ...lines);
const read = (...parts: string[]) => readText(part('VCALENDAR', ...parts));

const NEW_YORK = 'TZID=America/New_York';
const MONDAY = [`DTSTART;${NEW_YORK}:20260406T090000`, `DTEND;${NEW_YORK}:20260406T170000`];
const PACIFIC = part(
  'VTIMEZONE',
  'TZID:Pacific Standard Time',
  part(
    'STANDARD',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:-0700',
    'TZOFFSETTO:-0800',
    'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
  ),
  part(
    'DAYLIGHT',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:-0800',
    'TZOFFSETTO:-0700',
    'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
  ),
);

test('the roster gives its three shifts as planned, and skips the day off', () => {
  const reading = readText(fixture('roster.ics'));
  expect(reading.shifts).toMatchObject(
    THREE_SHIFTS.map(([start, end]) => ({ start, end, breaks: [], role: 'Barista', origin: 'planned' })),
  );
  expect(reading.skipped).toEqual([{ row: 4, reason: 'allDay', text: 'Day off, 2026-04-15' }]);
});

test('the instants hold in another zone', () => {
  const [first] = readText(fixture('roster.ics'), {}, { ...HERE, zone: 'Asia/Kolkata' }).shifts;
  expect(first).toMatchObject({ start: '2026-04-06T18:30+05:30', end: '2026-04-07T03:00+05:30', zone: 'Asia/Kolkata' });
});

test.each([
  ['floating', ':20260406T090000', '2026-04-06T09:00-04:00'],
  ['UTC', ':20260406T090030Z', '2026-04-06T05:00-04:00'],
  ['undefined IANA', ';TZID=Europe/Madrid:20260406T090000', '2026-04-06T03:00-04:00'],
  ['prefixed IANA', ';TZID=/example.org/1/Europe/Madrid:20260406T090000', '2026-04-06T03:00-04:00'],
  ['Windows summer', ';TZID="Pacific Standard Time":20260406T090000', '2026-04-06T12:00-04:00'],
  ['Windows winter', ';TZID=Pacific Standard Time:20260105T090000', '2026-01-05T12:00-05:00'],
  ['repeated Windows', ';TZID=Pacific Standard Time:20261101T013000', '2026-11-01T03:30-05:00'],
  ['repeated', `;${NEW_YORK}:20261101T013000`, '2026-11-01T01:30-04:00'],
  ['skipped', `;${NEW_YORK}:20260308T023000`, '2026-03-08T03:30-04:00'],
])('a %s time', (_, written, start) => {
  expect(read(PACIFIC, event(`DTSTART${written}`, 'DURATION:PT4H')).shifts).toMatchObject([{ start }]);
});

test('repeats leave out, add, move and cancel occurrences', () => {
  const reading = read(
    event(
      ...MONDAY,
      'RRULE:FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=20260420T130000Z',
      'EXDATE:20260408T130000Z',
      `RDATE;${NEW_YORK}:20260425T100000`,
    ),
    event(`RECURRENCE-ID;${NEW_YORK}:20260413T090000`, 'DTSTART:20260414T110000', 'DURATION:PT4H30M'),
    event(`RECURRENCE-ID;${NEW_YORK}:20260415T090000`, 'STATUS:CANCELLED'),
  );
  expect(briefOf(reading)).toEqual([
    '04-06 09:00-17:00',
    '04-14 11:00-15:30',
    '04-20 09:00-17:00',
    '04-25 10:00-18:00',
    'row 3 cancelled',
  ]);
});

test('a repeating night shift keeps its times across a clock change', () => {
  const reading = read(
    event(`DTSTART;${NEW_YORK}:20261024T220000`, `DTEND;${NEW_YORK}:20261025T060000`, 'RRULE:FREQ=WEEKLY;COUNT=2'),
  );
  expect(timesOf(reading)[1]).toEqual(['2026-10-31T22:00-04:00', '2026-11-01T06:00-05:00', 0]);
});

test.each([
  ['FREQ=DAILY;UNTIL=20260408', ['04-06', '04-07', '04-08']],
  ['FREQ=DAILY;UNTIL=20260408T125900Z', ['04-06', '04-07']],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO;WKST=SU;COUNT=3', ['04-06', '04-19', '04-20']],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO;WKST=MO;COUNT=3', ['04-06', '04-12', '04-20']],
  ['FREQ=MONTHLY;BYDAY=1MO;COUNT=3', ['04-06', '05-04', '06-01']],
])('%s', (rule, dates) => {
  expect(briefOf(read(event(...MONDAY, `RRULE:${rule}`)))).toEqual(dates.map((date) => `${date} 09:00-17:00`));
});

test('an endless rule stops a year ahead', () => {
  expect(read(event(...MONDAY, 'RRULE:FREQ=DAILY')).shifts.at(-1)?.start).toBe('2028-01-08T09:00-05:00');
});

test('a later version of an event replaces the earlier', () => {
  const reading = read(event(...MONDAY), event('SEQUENCE:1', 'DTSTART:20260406T100000', 'DURATION:PT4H'));
  expect(briefOf(reading)).toEqual(['04-06 10:00-14:00', 'row 1 cancelled']);
});

test.each([
  ['badRepeat', [...MONDAY, 'RRULE:FREQ=SECONDLY']],
  ['badRepeat', [...MONDAY, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']],
  ['badRepeat', [...MONDAY, 'RRULE:FREQ=DAILY;INTERVAL=7;BYDAY=TU']],
  ['unknownZone', ['DTSTART;TZID=Mars Standard Time:20260406T090000', 'DURATION:PT4H']],
  ['badDate', ['DTSTART:20260431T090000', 'DURATION:PT4H']],
  ['allDay', ['DTSTART:20260406']],
  ['allDay', ['DTSTART:20260406T000000', 'DTEND:20260407T000000', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE']],
  ['noEnd', ['DTSTART:20260406T090000']],
  ['noStart', []],
  ['overADay', ['DTSTART:20260406T090000', 'DURATION:P2D']],
  ['endBeforeStart', ['DTSTART:20260406T090000', 'DTEND:20260406T080000']],
])('an event is skipped as %s: %j', (reason, lines) => {
  expect(briefOf(read(event(...lines)))).toEqual([`row 1 ${reason}`]);
});
