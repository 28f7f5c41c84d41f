import { briefOf, fixture, HERE, readText, timesOf } from '../../../../tests/fixtures/timesheets/support';
import { csvFile } from '../../csv';
import type { Choices } from '../reading';

/** Rows are written on one line, with " // " between them. */
const read = (rows: string, choices?: Choices) => readText(rows.replaceAll(' // ', '\n'), choices);
const brief = (rows: string, choices?: Choices) => briefOf(read(rows, choices)).join(', ');

describe('what is ambiguous gets a question', () => {
  test.each<[string, Choices, string]>([
    ['Date,In,Out // 04/06/2026,09:00,17:00', { dateOrder: 'dayFirst' }, '06-04 09:00-17:00'],
    [
      'Date,In,Out // 13/04/2026,9:00,17:00 // 04/14/2026,9:00,17:00',
      { dateOrder: 'monthFirst' },
      '04-14 09:00-17:00, row 2 badDate',
    ],
    [
      'Date,In,Out // 26/04/06,9:00,17:00 // 26/04/07,9:00,17:00',
      { dateOrder: 'yearFirst' },
      '04-06 09:00-17:00, 04-07 09:00-17:00',
    ],
    ['Date,In,Out // Apr 6,09:00,17:00', { year: 2026 }, '04-06 09:00-17:00'],
    [
      'Date,In,Out // 2026-04-06,9:00,5:30 // 2026-04-07,1,6',
      { clock: 'daytime' },
      '04-06 09:00-17:30, 04-07 13:00-18:00',
    ],
    ['Date,In,Out // 2026-04-06,10:00,6:00', { clock: 'evening' }, '04-06 22:00-06:00'],
    ['Date,In,Out // 2026-04-06,7,7', { clock: 'evening' }, '04-06 19:00-07:00'],
    ['Date,In,Out // 2026-04-06,10:00,6:00', { clock: 'twentyFourHour' }, '04-06 10:00-06:00'],
    ['Date,In,Out,Lunch // 2026-04-06,9:00,17:00,1', { breakUnit: 'hours' }, '04-06 09:00-17:00 less 60'],
    ['Date,In,Out,Rate // 2026-04-06,9:00,17:00,1.250', { decimalMark: 'comma' }, '04-06 09:00-17:00'],
    [
      'Date,In,Out // 2026-04-06,9:00,13:00 // ,18:00,21:00',
      { blankDate: 'dateAbove' },
      '04-06 09:00-13:00, 04-06 18:00-21:00',
    ],
    ['Date,In,Out // 2026-04-06,9:00,13:00 // ,10:00,21:00', { blankDate: 'skip' }, '04-06 09:00-13:00, row 3 noDate'],
    ['Date,Hours // 2026-04-06,7.5', { startTime: '08:00' }, '04-06 08:00-15:30'],
    [
      'Name,Date,In,Out // Ana,2026-04-06,9:00,17:00 // Bo,2026-04-07,8:00, // Bo,2026-04-08,8:00,14:00',
      { person: 'Ana' },
      '04-06 09:00-17:00',
    ],
    [
      'Employee: Ana // Date,In,Out // 2026-04-06,9:00,17:00 // Employee: Bo // Date,In,Out // 2026-04-06,8:00,14:00',
      { person: 'Bo' },
      '04-06 08:00-14:00',
    ],
    ['Date,Note,A,B // 2026-04-06,x,9,17', { columns: { 2: 'start', 3: 'end' } }, '04-06 09:00-17:00'],
    ['Date,In,Out,Less // 2026-04-06,9:00,17:00,30', { columns: { 3: 'ignored' } }, '04-06 09:00-17:00'],
    ['2026-04-06,9:00,17:00,20', { columns: { 3: 'breakLength' } }, '04-06 09:00-17:00 less 20'],
  ])('%s, answered by %j', (rows, answer, result) => {
    expect(brief(rows)).toBe(`asks ${Object.keys(answer)[0]}`);
    expect(brief(rows, answer)).toBe(result);
  });
});

test.each([
  'Week of,Mon,Tue,Wed // 2026-04-06,8,7.5,4',
  'Name,2026-04-06,2026-04-07 // Ana,9am-5pm,1pm-6pm // Bo,off,9am-5pm',
])('a grid with a column for each day is not taken for rows of shifts: %s', (rows) => {
  expect(brief(rows, { startTime: '09:00' })).toBe('asks columns');
});

describe('what the file settles is not asked', () => {
  test.each([
    ['a weekday gives the order', 'Day,Date,In,Out // Mon,06/04/2026,9:00,17:00', '04-06 09:00-17:00'],
    ['a night shift gives the order', 'Start,End // 10/04/2026 22:00,11/04/2026 06:00', '04-10 22:00-06:00'],
    [
      'the title gives the order',
      'Period 04/06/2026 to 04/19/2026 // Date,In,Out // 04/06/2026,9:00,17:00',
      '04-06 09:00-17:00',
    ],
    ['the header gives the order', 'Date (dd/mm/yyyy),In,Out // 06/04/2026,9:00,17:00', '04-06 09:00-17:00'],
    ['the order makes no difference', 'Date,In,Out // 4/4/2026,9:00,17:00', '04-04 09:00-17:00'],
    [
      'hours give the unit of a break',
      'Date,In,Out,Lunch,Hours // 2026-04-06,9:00,17:00,1,7',
      '04-06 09:00-17:00 less 60',
    ],
    [
      'one p.m. gives the other',
      'Date,In,Out // 2026-04-06,1,5pm // 2026-04-07,10pm,6',
      '04-06 13:00-17:00, 04-07 22:00-06:00',
    ],
    [
      'hours give the afternoon',
      'Date,In,Out,Hours // 2026-04-06,9:00,5:30,8.5 // 2026-04-07,14:00,24:00,10',
      '04-06 09:00-17:30, 04-07 14:00-00:00',
    ],
  ])('%s', (_, rows, result) => {
    expect(brief(rows)).toBe(result);
  });

  test('dates with no year run on into January', () => {
    const reading = read('Date,In,Out // Wed Dec 31,9:00,17:00 // Fri Jan 2,9:00,17:00');
    expect(timesOf(reading).map(([start]) => start)).toEqual(['2025-12-31T09:00-05:00', '2026-01-02T09:00-05:00']);
  });
});

describe('columns that could mislead', () => {
  const around = (work: string, pause: string) =>
    `2026-04-06,09:00,12:00,${work} // 2026-04-06,12:00,12:30,${pause} // 2026-04-06,12:30,17:30,${work}`;

  test.each([
    'Date of creation,Start Date,Start Time,End Time,Break // 2026-04-20,2026-04-06,09:00,17:30,30',
    'Timesheet Start Date,Work Date,Start,End,Meal // 2026-04-01,2026-04-06,09:00,17:30,30',
    'Apply To Date,Start,End,Break,Is In Progress // 2026-04-06,09:00,17:30,30,0',
    'Date,Start,End,Break to deduct,Hours to pay,Rate in USD // 2026-04-06,09:00,17:30,30,8.00,20.00',
    'Worked on,Clocked in,Clocked out,Time on break,Hours on shift // 2026-04-06,09:00,17:30,00:30,08:00',
    'Date,Start,End,Total hours (incl. breaks),Break,Hours net of breaks // 2026-04-06,09:00,17:30,8.5,30,8',
    'Date,Start,End,Less lunch,Hours // 2026-04-06,09:00,17:30,0:30,8',
    'Date,In,Out,Auto Deduct,Total // 2026-04-06,09:00,17:30,0.50,8',
    'Date,In,Out,Unpaid Hours,Paid Hours // 2026-04-06,09:00,17:30,0.50,8',
    'Date,In,Out,Break Allowed,Break Taken // 2026-04-06,09:00,17:30,60,30',
    'Date,In,Out,Breaks // 2026-04-06,09:00,17:30,Unpaid Break (30 min)',
    'Date,From,To,Duration,Break // 2026-04-06,09:00,17:30,28800,1800',
    'Date,In,Out,Break,Shift hours,Total paid hours // 2026-04-06,09:00,17:30,30,08:00,19:50',
    'Date,Clock On,Clock Off,Original On,Accuracy On,Accuracy Off,Break // 2026-04-06,09:00,17:30,09:02,12,15,30',
    'start,end,start_time,end_time,break // 2026-04-06T09:00:00-04:00,2026-04-06T17:30:00-04:00,09:00,17:30,30',
    'Date,Start time,End time,Out time,Back time // 2026-04-06,09:00,17:30,12:00,12:30',
    'Date,In,Lunch,Return,Out // 2026-04-06,9:00 AM,12:00 PM,12:30 PM,5:30 PM',
    'Fecha,Hora inicial,Salida a comer,Regreso,Hora final // 2026-04-06,09:00,12:00,12:30,17:30',
    'Date,Punch 1,Punch 2,Punch 3,Punch 4 // 2026-04-06,09:00,12:00,12:30,17:30',
    'Date,In,Out,Deduction,Hours // 2026-04-06,09:00,17:30,30,8',
    'Date,Shift Break,Clock In,Clock Out,Break,Hours // 2026-04-06,60,09:00,17:30,30,8',
    'Date,Start,End,Break,Actual Start,Actual End,Actual Break // 2026-04-06,09:00,17:00,60,09:00,17:30,30',
    'Date,Start,End,Pause (ms),wage.title // 2026-04-06,09:00,17:30,1800000,Standard',
    'Date,In,Meal Start,Meal End,Out,Rest Break Taken // 2026-04-06,09:00,12:00,12:30,17:30,Yes',
    'Date,In,Rest Break Start,Rest Break End,Meal Start,Meal End,Out // 2026-04-06,09:00,10:00,10:10,12:00,12:30,17:30',
    'Date,Arrive,Leave,Lunch // 2026-04-06,09:00,17:30,30',
    'Date,In,Out,Lunch,Leave,Back pay // 2026-04-06,09:00,17:30,30,2,12',
    'Date,Call time,Meal 1 Out,Meal 1 In,Wrap // 2026-04-06,09:00,12:00,12:30,17:30',
    'Name,Date,Break // Ana,"April 6, 2026 9:00 AM → April 6, 2026 5:30 PM",30',
    'start,stop,break // 1775480400,1775511000000,30',
    'start,end,break // [2026-04-06 Mon 09:00],2026-04-06T17:30:00-04:00[America/New_York],30',
    'Date,In,Out,Break,Time Zone // 2026-04-06,22:00,06:30,01:00-01:30,Asia/Tokyo',
    `Fecha,Entrada,Salida,Tipo // ${around('Trabajo', 'Pausa no remunerada')}`,
    `Date,Start,End,Activity // ${around('Barista', 'Dinner break')}`,
    `Date,Start,End,Project,Task // ${around('Barista,Till', 'Barista,Lunch break')}`,
    `Date,Start,End,is_break // ${around('false', 'true')}`,
  ])('%s', (rows) => {
    expect(brief(rows)).toBe('04-06 09:00-17:30 less 30');
    expect(read(rows).shifts[0]?.cautions).toEqual([]);
  });

  test.each([
    ['Projects,Activity', 'Barista,54%', { role: 'Barista' }],
    ['Activity type,Annotation', 'Barista,Till', { role: 'Barista', note: 'Till' }],
    ['Department,Employee group', 'Cafe,Barista', { role: 'Barista' }],
    ['Job Description', 'Barista', { role: 'Barista', note: '' }],
    ['Which role did you work?,Pay/hr', 'Barista,20', { role: 'Barista', rate: '20.00' }],
    ['Wage Type,Wage', 'Hourly,20', { rate: '20.00' }],
  ])('%s holding %s gives %j', (header, cells, details) => {
    expect(read(`Date,In,Out,${header} // 2026-04-06,09:00,17:30,${cells}`).shifts).toMatchObject([details]);
  });

  test.each(['Name,Employee?', 'Users,Paid', 'employee_id/name,Paid', '"Last name, First name",Paid'])(
    'people are told apart under %s',
    (header) => {
      const rows = `Date,In,Out,${header} // 2026-04-06,09:00,17:30,Ana,Yes // 2026-04-07,09:00,17:30,Bo,Yes`;
      expect(read(rows).people).toEqual(['Ana', 'Bo']);
    },
  );

  test.each([
    ['Start,End,All day event // 2026-04-15 00:00,2026-04-16 00:00,True', 'row 2 allDay'],
    ['Date,In,Out,Deleted // 2026-04-06,09:00,17:30,Yes', 'row 2 cancelled'],
    ['Date,In,Out // 1775872800,22:00,06:00', 'row 2 badDate'],
    [
      'Date,Type,Time,Break,Break Type // 2026-04-06,In,09:00 // ,StartBreak,10:00,Tea,Paid // ,In,10:10 // ,StartBreak,12:00,Lunch,Unpaid // ,In,12:30 // ,Out,17:30',
      '04-06 09:00-17:30 less 30',
    ],
    ['Date,Type,Time,Hours // 2026-04-06,In,09:00,3 // ,In,12:00,5.5 // ,Out,17:30', '04-06 09:00-17:30'],
  ])('%s gives %s', (rows, result) => {
    expect(brief(rows)).toBe(result);
  });
});

describe('a row that cannot be read is skipped, with the text at fault', () => {
  test.each([
    ['2026-02-30,09:00,17:00,,', 'badDate', '2026-02-30'],
    ['soon,09:00,17:00,,', 'badDate', 'soon'],
    ['2026-04-06,25:00,17:00,,', 'badTime', '25:00'],
    ['2026-04-06,09:00,close,,', 'badTime', 'close'],
    ['2026-04-06,09:00,17:00,yes,', 'badBreak', 'yes'],
    ['2026-04-06,09:00,17:00,,-20', 'badRate', '-20'],
    ['2026-04-06,09:00,17:00,,10001', 'badRate', '10001'],
    ['2026-03-08,02:30,09:00,,', 'skippedTime', '02:30'],
    ['2026-03-07,22:00,02:30,,', 'skippedTime', '02:30'],
    ['2026-10-31,22:00,01:30,,', 'repeatedTime', '2026-10-31, 22:00, 01:30'],
    ['2026-04-06,,17:00,,', 'noStart', '2026-04-06, 17:00'],
    ['2026-04-06,09:00,,,', 'noEnd', '2026-04-06, 09:00'],
    [',09:00,17:00,,', 'noDate', '09:00, 17:00'],
    ['2026-04-06,9:00,5:00,,', 'amOrPm', '2026-04-06, 9:00, 5:00'],
    ['2026-04-06,09:00,10:00,60,', 'breakMisfit', '2026-04-06, 09:00, 10:00, 60'],
    ['2026-04-06,09:00,13:00,14:00-14:30,', 'breakMisfit', '2026-04-06, 09:00, 13:00, 14:00-14:30'],
    ['2026-04-06,09:00,2026-04-07 17:00,,', 'overADay', '2026-04-06, 09:00, 2026-04-07 17:00'],
    ['2026-04-06,09:00,2026-04-05 17:00,,', 'endBeforeStart', '2026-04-06, 09:00, 2026-04-05 17:00'],
    ['2026-04-06,09:00,17:00,0,20,50', 'extraCells', '2026-04-06, 09:00, 17:00, 0, 20, 50'],
  ])('%s: %s', (row, reason, text) => {
    const reading = read(`Date,In,Out,Break,Rate // ${row} // 2026-05-04,09:00,17:00,30,20`);
    expect(reading.skipped).toEqual([{ row: 2, reason, text }]);
    expect(reading.shifts).toHaveLength(1);
  });

  test('rows above the header, or under a different one, are listed', () => {
    const rows =
      '2026-04-05,9:00,17:00 // Date,In,Out // 2026-04-06,9:00,17:00 // Out,In,Date // 15:00,8:00,2026-04-07 // Date,Hours // 2026-04-08,8';
    expect(brief(rows)).toBe('04-06 09:00-17:00, 04-07 08:00-15:00, row 1 outsideTable, row 7 outsideTable');
  });
});

describe('clock changes', () => {
  test.each([
    ['2026-03-07,22:00,06:00,', '2026-03-07T22:00-05:00', '2026-03-08T06:00-04:00'],
    ['2026-10-31,22:00,06:00,', '2026-10-31T22:00-04:00', '2026-11-01T06:00-05:00'],
    ['2026-10-31,22:00,01:30,3.5', '2026-10-31T22:00-04:00', '2026-11-01T01:30-04:00'],
    ['2026-10-31,22:00,01:30,4.5', '2026-10-31T22:00-04:00', '2026-11-01T01:30-05:00'],
    ['2026-10-31,10:00 PM EDT,1:30 AM EST,', '2026-10-31T22:00-04:00', '2026-11-01T01:30-05:00'],
  ])('%s', (row, start, end) => {
    expect(timesOf(read(`Date,In,Out,Hours // ${row}`))).toEqual([[start, end, 0]]);
  });
});

describe('pieces and breaks', () => {
  test.each([
    [
      '90 minutes apart are one shift',
      'Date,In,Out // 2026-04-06,9:00,12:00 // 2026-04-06,13:30,17:00',
      '04-06 09:00-17:00 less 90',
    ],
    [
      '91 minutes apart are two',
      'Date,In,Out // 2026-04-06,9:00,12:00 // 2026-04-06,13:31,17:00',
      '04-06 09:00-12:00, 04-06 13:31-17:00',
    ],
    [
      'two roles stay apart',
      'Date,In,Out,Role // 2026-04-06,9:00,12:00,Cook // 2026-04-06,12:30,17:00,Host',
      '04-06 09:00-12:00, 04-06 12:30-17:00',
    ],
    [
      'two rates stay apart',
      'Date,In,Out,Rate // 2026-04-06,9:00,12:00,20 // 2026-04-06,12:30,17:00,21',
      '04-06 09:00-12:00, 04-06 12:30-17:00',
    ],
    [
      'a file that records breaks is not rejoined',
      'Date,In,Out,Break // 2026-04-06,9:00,12:00,0 // 2026-04-06,12:30,17:00,0',
      '04-06 09:00-12:00, 04-06 12:30-17:00',
    ],
    [
      'a split shift on one row is two',
      'Date,In,Out,In,Out // 2026-04-06,9:00,14:00,17:00,20:00',
      '04-06 09:00-14:00, 04-06 17:00-20:00',
    ],
    [
      'a repeated row counts once',
      'Date,In,Out // 2026-04-06,9:00,17:00 // 2026-04-06,9:00,17:00',
      '04-06 09:00-17:00, row 3 duplicate',
    ],
    ['two break columns add up', 'Date,In,Out,Lunch,Break // 2026-04-06,9:00,17:00,30,15', '04-06 09:00-17:00 less 45'],
    [
      'one break in two units counts once',
      'Date,In,Out,Break (min),Break (h) // 2026-04-06,9:00,17:00,30,0.5',
      '04-06 09:00-17:00 less 30',
    ],
    [
      '0.30 beside dotted times is half an hour',
      'Date,In,Out,Break // 2026-04-06,9.00,17.30,0.30',
      '04-06 09:00-17:30 less 30',
    ],
    [
      'a count of breaks is no length',
      'Date,In,Out,Breaks,Break time // 2026-04-06,9:00,17:00,1,½ h',
      '04-06 09:00-17:00 less 30',
    ],
    [
      'rest breaks beside meals are paid',
      'Date,In,Out,Rest breaks,Meal breaks // 2026-04-06,9:00,17:00,10,30',
      '04-06 09:00-17:00 less 30',
    ],
    [
      'a short rest row is paid',
      'Date,In,Out,Type // 2026-04-06,9:00,17:00,Work // 2026-04-06,14:00,14:10,Rest',
      '04-06 09:00-17:00',
    ],
    [
      'lunch columns in either order',
      'Date,In,Out,Lunch In,Lunch Out // 2026-04-06,9:00,17:00,12:30,12:00',
      '04-06 09:00-17:00 less 30',
    ],
    [
      'pairs out of order are not moved to the next day',
      'Date,In,Out,In,Out // 2026-04-06,12:30,17:30,09:00,12:00',
      'row 2 endBeforeStart',
    ],
    ['the lunch shift is work', 'Date,In,Out,Role // 2026-04-06,11:00,15:00,Lunch', '04-06 11:00-15:00'],
    ['a break alone is no shift', 'Date,In,Out,Type // 2026-04-06,13:00,13:30,Break', 'row 2 strayBreak'],
    ['half a break is not guessed', 'Date,In,Lunch out,Lunch in,Out // 2026-04-06,9:00,12:00,,17:00', 'row 2 badBreak'],
    [
      'a log that ends on a break is not guessed',
      'Time,Type // 2026-04-06 09:00,In // 2026-04-06 12:00,Break // 2026-04-06 17:00,Out',
      'row 2 unpaired, row 3 unpaired, row 4 unpaired',
    ],
  ])('%s', (_, rows, result) => {
    expect(brief(rows)).toBe(result);
  });
});

test('hours alone are estimated, one after another, with regular and overtime added', () => {
  const reading = read('Date,Task,Regular,Overtime // 2026-04-06,Cook,3,0 // 2026-04-06,Host,5,1:20', {
    startTime: '09:00',
  });
  expect(briefOf(reading)).toEqual(['04-06 09:00-12:00', '04-06 12:00-18:20']);
  expect(reading.shifts.map(({ origin }) => origin)).toEqual(['estimated', 'estimated']);
});

test.each(['Date,Scheduled start,Scheduled end // 2026-04-06,9:00,17:00', 'Date,In,Out // 2027-01-09,9:00,17:00'])(
  'a schedule, or a day still to come, is planned: %s',
  (rows) => {
    expect(read(rows).shifts).toMatchObject([{ origin: 'planned' }]);
  },
);

test('hours that the times do not explain raise a caution, and rounded ones do not', () => {
  const { shifts } = read('Date,In,Out,Hours // 2026-04-06,9:00,17:30,8 // 2026-04-07,8:53,17:07,8');
  expect(shifts).toMatchObject([{ breaks: [], cautions: ['hoursDiffer'] }, { cautions: [] }]);
});

test('a long name or note is cut, and says so', () => {
  const { shifts } = read(`Date,In,Out,Role,Note // 2026-04-06,9:00,17:00,${'r'.repeat(41)},${'🙂'.repeat(251)}`);
  expect(shifts).toMatchObject([
    { role: `${'r'.repeat(39)}…`, note: `${'🙂'.repeat(249)}…`, cautions: ['nameCut', 'noteCut'] },
  ]);
});

test('the guesses are shown, and a choice overrides one', () => {
  const reading = readText(fixture('hourstracker-eu.csv'), { columns: { 0: 'job', 4: 'ignored' } });
  expect(reading.dateOrder).toBe('dayFirst');
  expect(reading.columns.slice(0, 2)).toEqual([
    { header: 'Job', sample: 'Barista', meaning: 'job' },
    { header: 'Clocked In', sample: '06/04/2026 09:00', meaning: 'start' },
  ]);
  expect(reading.shifts[0]).toMatchObject({ job: 'Barista', role: '', rate: null });
});

describe("the app's own CSV", () => {
  const shifts = [
    {
      start: '2026-04-06T09:00-04:00',
      end: '2026-04-06T12:00-04:00',
      role: '=Cook',
      rate: '2.125',
      minutes: 1,
      note: "'tis ",
    },
    {
      start: '2026-04-06T12:30-04:00',
      end: '2026-04-06T17:00-04:00',
      role: '=Cook',
      rate: '2.125',
      minutes: 0,
      note: '-',
    },
    {
      start: '2026-04-06T17:00-04:00',
      end: '2026-04-06T17:30-04:00',
      role: 'Lunch',
      rate: '20.00',
      minutes: 0,
      note: 'N/A',
    },
    {
      start: '2026-04-07T09:00-07:00',
      end: '2026-04-08T09:00-07:00',
      role: 'Total',
      rate: '20.00',
      minutes: 4,
      note: 'a, "b"',
    },
    {
      start: '2026-11-01T01:30-04:00',
      end: '2026-11-01T01:30-05:00',
      role: 'Sick',
      rate: '1250.00',
      minutes: 0,
      note: '\tx',
    },
  ];
  const rows = shifts.map(({ minutes, ...shift }) => ({
    ...shift,
    date: shift.start.slice(0, 10),
    break_minutes: minutes,
  }));
  const csv = csvFile(rows, { from: '2026-04-06', to: '2026-11-01' }).text;

  test.each(['America/New_York', 'Asia/Tokyo'])('comes back as it was, in %s', (zone) => {
    expect(readText(csv, {}, { ...HERE, zone }).shifts).toMatchObject(
      shifts.map(({ minutes, ...shift }) => ({ ...shift, breaks: minutes ? [{ minutes }] : [] })),
    );
  });

  test('a shift worked elsewhere keeps that clock', () => {
    expect(
      readText(csv)
        .shifts.slice(2, 4)
        .map(({ zone }) => zone),
    ).toEqual(['America/New_York', 'Etc/GMT+7']);
  });
});
