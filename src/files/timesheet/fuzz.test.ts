import fc from 'fast-check';
import { fixture, LAYOUTS, readOpened, readText, SAMPLES } from '../../../tests/fixtures/timesheets/support';
import { timesProblem } from '../../logging/times';
import { addDays } from '../../model/calendar';
import * as field from '../../model/fields';
import { instantOf } from '../../model/punch';
import { shiftTimesSchema } from '../../model/shift';
import { openText } from './open';
import { ANSWERS, MEANINGS, type Choices } from './reading';

const RUNS = { seed: Number(process.env.FUZZ_SEED ?? 7), numRuns: Number(process.env.FUZZ_RUNS ?? 300) };

const saveable = shiftTimesSchema.shape({
  role: field.name,
  job: field.name,
  rate: field.rate.nullable(),
  note: field.note,
});

function expectOnlySaveableShifts(text: string, choices: Choices = {}) {
  const opened = openText(text);
  if ('problem' in opened) return;
  const { shifts } = readOpened(opened, choices);
  for (const shift of shifts.slice(0, 10)) {
    saveable.validateSync(shift, { strict: true });
    expect(timesProblem(shift)).toBeUndefined();
  }
  const starts = shifts.map(({ start }) => instantOf(start));
  expect(starts).toEqual([...starts].sort((a, b) => a - b));
}

const AWKWARD = [
  ...[
    '',
    '-',
    '0',
    '1',
    '24:00',
    '12 AM',
    '1:30',
    '2:30',
    '9-5',
    '99999999999999999999',
    '0.0000001',
    '1e9',
    '+14:00',
    'Z',
  ],
  ...[
    '2026-03-08',
    '2026-11-01',
    '2199-12-31',
    '0001-01-01',
    '29/02',
    'Total',
    'Lunch',
    'In',
    'constructor',
    '__proto__',
    '🙂',
  ],
];
const scrap = fc.oneof(
  fc.constantFrom(...AWKWARD, ',', ';', '"', '\n', '\t'),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);

const anyChoices = fc.record(
  {
    ...Object.fromEntries(Object.entries(ANSWERS).map(([code, answers]) => [code, fc.constantFrom(...answers)])),
    columns: fc.dictionary(fc.nat(12).map(String), fc.constantFrom(...MEANINGS), { maxKeys: 3 }),
    startTime: fc.constantFrom('00:00', '02:30', '23:59'),
    person: fc.constant('Sample Worker'),
    year: fc.constant(2026),
  },
  { requiredKeys: [] },
);

test('a damaged sample gives a problem, a question or shifts that can be saved', () => {
  const texts = [...SAMPLES, ...LAYOUTS, 'roster.ics'].map(fixture);
  const edits = fc.array(fc.tuple(fc.nat(), scrap), { maxLength: 8 });
  fc.assert(
    fc.property(fc.constantFrom(...texts), edits, fc.boolean(), anyChoices, (text, changes, byCell, choices) => {
      const pieces = text.split(byCell ? /([,;\n])/ : /\b/);
      for (const [at, piece] of changes) pieces[at % pieces.length] = piece;
      expectOnlySaveableShifts(pieces.join(''), choices);
    }),
    RUNS,
  );
});

test('every row becomes a shift or is listed as skipped', () => {
  const cell = (usual: string) => fc.oneof(fc.constant(usual), fc.constantFrom(...AWKWARD));
  const cells = fc.tuple(cell('09:00'), cell('17:30'), cell('30'), cell('Cook'), cell('20'));
  const answers: Choices = {
    clock: 'daytime',
    year: 2026,
    dateOrder: 'dayFirst',
    breakUnit: 'minutes',
    columns: { 0: 'date', 1: 'start', 2: 'end' },
  };
  fc.assert(
    fc.property(fc.array(cells, { minLength: 1 }), (rows) => {
      const lines = rows.map((row, index) => [addDays('2026-04-06', 3 * index), ...row].join());
      const { shifts, skipped } = readText(['Date,In,Out,Break,Role,Rate', ...lines].join('\n'), answers);
      expect([...shifts, ...skipped].map(({ row }) => row).sort((a, b) => a - b)).toEqual(
        rows.map((_, index) => index + 2),
      );
    }),
    RUNS,
  );
});

test('any repeat rule comes to an end', () => {
  const frequency = fc.constantFrom('HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY');
  const parts = fc.subarray(
    [
      ...[
        'INTERVAL=0',
        'INTERVAL=7',
        'INTERVAL=12',
        'INTERVAL=999999999',
        'COUNT=0',
        'COUNT=999999999',
        'UNTIL=19700101',
        'WKST=SU',
      ],
      ...[
        'BYDAY=TU',
        'BYDAY=5MO',
        'BYDAY=-53FR',
        'BYMONTH=2',
        'BYMONTHDAY=31',
        'BYMONTHDAY=-31',
        'BYMONTHDAY=0',
        'BYSETPOS=300',
        'BYWEEKNO=53',
      ],
    ],
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(frequency, parts, fc.constantFrom('20270228', '20271130'), (freq, rule, date) => {
      const event = `DTSTART:${date}T090000\nDURATION:PT8H\nRRULE:${[`FREQ=${freq}`, ...rule].join(';')}`;
      expectOnlySaveableShifts(`BEGIN:VCALENDAR\nBEGIN:VEVENT\n${event}\nEND:VEVENT\nEND:VCALENDAR`);
    }),
    RUNS,
  );
});
