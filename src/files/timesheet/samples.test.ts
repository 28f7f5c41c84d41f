import Papa from 'papaparse';
import {
  briefOf,
  fixture,
  LAYOUTS,
  readText,
  SAMPLES,
  THREE_SHIFTS,
  timesOf,
} from '../../../tests/fixtures/timesheets/support';

test.each([...SAMPLES, ...LAYOUTS])('%s gives its three shifts, with no caution', (name) => {
  const reading = readText(fixture(name));
  expect({ question: reading.question, times: timesOf(reading) }).toEqual({ question: null, times: THREE_SHIFTS });
  for (const shift of reading.shifts) {
    expect(shift).toMatchObject({
      origin: 'imported',
      cautions: [],
      role: fixture(name).includes('Barista') ? 'Barista' : '',
    });
    expect([null, '20.00']).toContain(shift.rate);
  }
});

test.each([
  ['clockify-us.csv', { job: 'Example Cafe', rate: '20.00', row: 4 }],
  ['kimai.csv', { job: 'Example Cafe', rate: '20.00' }],
  ['hourstracker-us.csv', { rate: null, note: 'Late close, "deep clean"' }],
  ['simpletimetracker.csv', { note: 'two lines,\nsecond "quoted"' }],
  ['toggl-new.csv', { note: 'Counter' }],
  ['own-spreadsheet.csv', { rate: '20.00', breaks: [{ minutes: 30 }] }],
  ['homebase.csv', { rate: '20.00', breaks: [{ start: '2026-04-11T02:00-04:00', end: '2026-04-11T02:30-04:00' }] }],
  ['layouts/rate-is-an-amount.csv', { rate: null }],
  ['layouts/spanish.csv', { rate: '20.00' }],
  ['layouts/no-header.csv', { rate: '20.00', note: 'Late close' }],
])('the night shift of %s has %j', (name, details) => {
  expect(readText(fixture(name)).shifts[1]).toMatchObject(details);
});

test.each([
  ['adp-timecard.csv', ['row 7 noEnd']],
  ['homebase.csv', ['row 7 noTimes', 'row 10 total']],
  ['hourstracker-eu.csv', ['row 3 zeroLength']],
  ['own-spreadsheet-as-typed.csv', ['row 5 timeOff', 'row 9 total']],
  ['layouts/punch-log.csv', ['row 6 noEnd']],
  ['layouts/punch-log-unmarked.csv', ['row 6 unpaired']],
  ['layouts/in-out-in-out.csv', ['row 6 noTimes', 'row 7 timeOff']],
  ['layouts/break-rows-between.csv', []],
  ['layouts/break-rows-inside.csv', []],
])('%s skips %j', (name, skipped) => {
  expect(briefOf(readText(fixture(name))).slice(3)).toEqual(skipped);
});

type Rows = string[][];
const eachCell =
  (change: (cell: string) => string, delimiter = ',') =>
  (rows: Rows) =>
    Papa.unparse(
      rows.map((row) => row.map(change)),
      { delimiter },
    );

/** Every sample's dates are in April 2026. */
const withDates = (spell: (day: number) => string) =>
  eachCell((cell) =>
    cell.replace(/2026-04-(\d\d)|\b0?4\/(\d\d?)\/(?:20)?26|(\d\d)\/04\/2026|Apr(?:il)? (\d\d?),? 2026/g, (_, ...days) =>
      spell(Number(days.find(Boolean))),
    ),
  );

const RESAVINGS: Record<string, (rows: Rows) => string> = {
  tabs: eachCell((cell) => cell, '\t'),
  bars: eachCell((cell) => cell, '|'),
  'semicolons and decimal commas': eachCell((cell) => cell.replace(/(\d)\.(\d)/, '$1,$2'), ';'),
  'upper case': eachCell((cell) => cell.toUpperCase()),
  'lower case': eachCell((cell) => cell.toLowerCase()),
  'stray spaces': eachCell((cell) => `  ${cell.replace(/ /g, '  ')} `),
  'no-break spaces': eachCell((cell) => cell.replace(/ /g, '\u202f')),
  'spaces outside the quotes': (rows) => Papa.unparse(rows, { delimiter: ' , ', quotes: true }),
  'old Mac line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'blank rows': (rows) => Papa.unparse(rows.flatMap((row) => [[''], row, row.map(() => '')])),
  'a title': (rows) => `\uFEFFMy hours, April\nPrinted 2026-05-01 10:15\n\n${Papa.unparse(rows)}`,
  'a blank first column': (rows) => Papa.unparse(rows.map((row) => ['', ...row, ''])),
  'dates as 6.4.2026': withDates((day) => `${day}.4.2026`),
  'dates as 4-6-26': withDates((day) => `4-${day}-26`),
  'dates as 6-Apr-26': withDates((day) => `${day}-Apr-26`),
  'dates as 2026/4/6': withDates((day) => `2026/4/${day}`),
  'dates as April 6, 2026': withDates((day) => `April ${day}, 2026`),
  'dates in Spanish': withDates((day) => `${day} de abril de 2026`),
};

describe.each(Object.entries(RESAVINGS))('resaved with %s', (_, resave) => {
  test.each(SAMPLES)('%s', (name) => {
    const rows = Papa.parse<string[]>(fixture(name).replace(/^sep=,\s+/, ''), { delimiter: ',' }).data;
    const [clean, resaved] = [readText(fixture(name)), readText(resave(rows))];
    expect(timesOf(resaved)).toEqual(THREE_SHIFTS);
    expect(resaved.shifts.map(({ rate }) => rate)).toEqual(clean.shifts.map(({ rate }) => rate));
    expect(resaved.skipped.map(({ reason }) => reason)).toEqual(clean.skipped.map(({ reason }) => reason));
  });
});
