import type { Steps } from '../../../model/steps';
import { excerptOf } from '../cells/text';
import { checkedShifts } from '../checked-shifts';
import { isAsked, isFault, type Findings } from '../entry';
import type { Choices, Here } from '../reading';
import { oldestFirst, rejoin } from '../rejoin';
import type { Sheet } from '../source';
import { datedLines, skippedRow } from './dated-lines';
import { mayHoldShifts } from './find-header';
import { findTable } from './find-table';
import { habitsOf } from './habits';
import { layoutOf, valuesIn, type Layout } from './layout';
import { readPunchLog } from './punch-log';
import { readLines, type Person } from './read-lines';
import { settleOrder, settleYear, type DayReader } from './settle-dates';
import { readShiftRows } from './shift-rows';

/** A footer or a title in the name column is nobody. */
const isSomeone = ({ name, lines }: Person): boolean =>
  name !== '' && lines.some((line) => !isFault(line) || line.date !== undefined);

function* readEntries(lines: Person['lines'], layout: Layout, readDay: DayReader, choices: Choices, here: Here) {
  const { dated, skipped } = datedLines(lines, readDay);
  const habits = habitsOf(
    dated.map(({ line }) => line),
    layout,
    choices,
  );
  const isPunchLog = layout.fields('times').length === 1 && dated.every(({ line }) => line.punches.length < 2);
  const read = yield* (isPunchLog ? readPunchLog : readShiftRows)(dated, { ...here, layout, choices, habits, readDay });
  if (isAsked(read)) return read;

  const found = { entries: read.entries, skipped: [...skipped, ...read.skipped] };
  if (layout.isOwnExport) return { ...found, entries: oldestFirst(found.entries) };
  const breakFields = [...layout.fields('breakLength'), ...layout.fields('breakStart')];
  return yield* rejoin(
    found,
    dated.some(({ line }) => valuesIn(line.row, breakFields).length > 0),
  );
}

function* readSheet(sheet: Sheet, choices: Choices, here: Here): Steps<Findings> {
  const table = yield* findTable(sheet.rows);
  const layout = layoutOf(table, choices.columns);
  const { columns } = layout;
  if (table.body.length + table.strays.length === 0) return { columns };
  if (!layout.isUsable) return { columns, question: { code: 'columns', text: '' } };

  const everyone = yield* readLines(table, layout);
  const staff = everyone.filter(isSomeone);
  const people = staff.map(({ name }) => name);
  const user = staff.length === 1 ? staff[0] : staff.find(({ name }) => name === choices.person);
  const known = { columns, people, person: user?.name ?? null };
  if (staff.length > 1 && !user) return { ...known, question: { code: 'person', options: people, text: '' } };
  const allLines = everyone.flatMap((person) => person.lines);
  const lines = user && staff.length > 1 ? user.lines : allLines.sort((a, b) => a.row.number - b.row.number);
  const nameless = staff.length > 1 ? (everyone.find(({ name }) => name === '')?.lines ?? []) : [];

  const headings = [sheet.name, ...table.above.map(({ cells }) => excerptOf(cells)), ...table.header].join(' ');
  const dates = settleOrder(allLines, headings, choices, here.today);
  if (isAsked(dates)) return { ...known, ...dates };
  const settled = { ...known, dateOrder: dates.order };
  const years = settleYear(lines, dates.order ?? 'monthFirst', headings, choices, here.today);
  const found = isAsked(years) ? years : yield* readEntries(lines, layout, years.readDay, choices, here);
  if (isAsked(found)) return { ...settled, question: found.question };

  const skipped = [
    ...found.skipped,
    ...table.strays.map((row) => skippedRow(row, { reason: 'outsideTable' })),
    ...nameless.map(({ row }) => skippedRow(row, { reason: 'noPerson' })),
  ];
  return { ...settled, ...(yield* checkedShifts({ entries: found.entries, skipped }, here)) };
}

/** The only sheet that seems to hold shifts, if there is just one. */
function likeliest(sheets: readonly Sheet[]): Sheet | undefined {
  const [sheet, rival] = sheets.length === 1 ? sheets : sheets.filter(({ rows }) => mayHoldShifts(rows));
  return rival ? undefined : sheet;
}

export function* readSheets(all: readonly Sheet[], choices: Choices, here: Here): Steps<Findings> {
  const sheets = all.flatMap(({ name }) => name ?? []);
  const sheet = all.find(({ name }) => name === choices.sheet) ?? likeliest(all);
  if (!sheet) return { sheets, question: { code: 'sheet', options: sheets, text: '' } };
  return { sheets, sheet: sheet.name, ...(yield* readSheet(sheet, choices, here)) };
}
