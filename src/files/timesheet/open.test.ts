import { fixture, HERE, readOpened, THREE_SHIFTS, timesOf } from '../../../tests/fixtures/timesheets/support';
import { addDays } from '../../model/calendar';
import { openFile, openText } from './open';
import { readTimesheet } from './read';

test('UTF-8 is read, with or without a byte-order mark', async () => {
  for (const mark of ['', '\uFEFF']) {
    expect(timesOf(readOpened(await openFile(Buffer.from(mark + fixture('layouts/spanish.csv')))))).toEqual(
      THREE_SHIFTS,
    );
  }
});

test.each([
  ['Latin-1', Buffer.from('Día,Entrada', 'latin1'), { code: 'notUtf8' }],
  ['UTF-16', Buffer.from('\uFEFFDate,In', 'utf16le'), { code: 'notUtf8' }],
  ['UTF-16 with no mark', Buffer.from('Date,In', 'utf16le'), { code: 'notUtf8' }],
  ['nothing', Buffer.from(''), { code: 'empty' }],
  ['a header alone', Buffer.from('Date,In,Out\n'), { code: 'empty' }],
  ['ten million quotes', Buffer.from(`1,${'"'.repeat(10_000_001)}`), { code: 'brokenQuotes', row: 1 }],
  ['blank rows', Buffer.from(' \n,,,\n'), { code: 'empty' }],
  ['a calendar with no events', Buffer.from('BEGIN:VCALENDAR\nEND:VCALENDAR'), { code: 'empty' }],
  ['a calendar cut short', Buffer.from(fixture('roster.ics').slice(0, 300)), { code: 'unreadable' }],
  ['an .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), { code: 'oldWorkbook' }],
  ['a PDF', Buffer.from('%PDF-1.7'), { code: 'unreadable' }],
  ['a web page', Buffer.from('<html><table>'), { code: 'unreadable' }],
  [
    'an open quote',
    Buffer.from('Date,In,Out\n"2026-04-06,9:00,17:00\n2026-04-07,9:00,17:00'),
    { code: 'brokenQuotes', row: 2 },
  ],
  ['a byte over 20 MB', Buffer.alloc(20 * 2 ** 20 + 1), { code: 'tooLarge', limit: 20 }],
  [
    'a row too many',
    Buffer.from(`Date,Hours\n${'2026-04-06,8\n'.repeat(100_001)}`),
    { code: 'tooManyRows', limit: 100_000 },
  ],
])('%s is refused', async (_, bytes, problem) => {
  expect(await openFile(bytes)).toEqual({ problem });
});

test('100,000 rows are read in many steps, with progress that only rises', () => {
  const times = ['04:00,05:00', '08:00,09:00', '13:00,14:00', '18:00,19:00'];
  const rows = Array.from(
    { length: 100_000 },
    (_, index) => `${addDays('1980-01-01', index >> 2)},${times[index % 4]}`,
  );
  const opened = openText(`Date,In,Out\n${rows.join('\n')}`);
  if ('problem' in opened) throw new Error(opened.problem.code);

  const steps = readTimesheet(opened.source, {}, HERE);
  const progress = [];
  let step = steps.next();
  for (; !step.done; step = steps.next()) progress.push(step.value);
  expect(step.value.shifts.length).toBe(100_000);
  expect(progress.length).toBeGreaterThan(1000);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBeCloseTo(1);
});
