import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { briefOf, readOpened, THREE_SHIFTS, timesOf } from '../../../../tests/fixtures/timesheets/support';
import { openFile } from '../open';

/** Text, a plain number, or a number with its place in `STYLES`. */
type Cell = string | number | [number, number];

const STYLES =
  '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/><xf numFmtId="22"/></cellXfs></styleSheet>';
const RELATIONSHIP = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(cell: Cell, address: string): string {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  const [value, style] = typeof cell === 'number' ? [cell, 0] : cell;
  return `<c r="${address}" s="${style}"><v>${value}</v></c>`;
}

const rowsXml = (rows: Cell[][]): string =>
  rows
    .map(
      (cells, y) =>
        `<row r="${y + 1}">${cells.map((cell, x) => cellXml(cell, `${'ABCDEFGH'[x]}${y + 1}`)).join('')}</row>`,
    )
    .join('');

function workbook(sheets: Record<string, string>, settings = ''): Uint8Array {
  const names = Object.keys(sheets);
  const list = names.map((name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="s${id}"/>`);
  const links = names.map(
    (_, id) => `<Relationship Id="s${id}" Type="${RELATIONSHIP}/worksheet" Target="worksheets/${id}.xml"/>`,
  );
  const parts = [
    ['xl/workbook.xml', `<workbook xmlns:r="${RELATIONSHIP}">${settings}<sheets>${list.join('')}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
    ['xl/styles.xml', STYLES],
    ...names.map((name, id) => [
      `xl/worksheets/${id}.xml`,
      `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])), { level: 1 });
}

const APRIL = 46112;
const time = (hour: number, minute: number): Cell => [Number(((hour * 60 + minute) / 1440).toFixed(15)), 2];
const hoursFrom = (april: number) =>
  rowsXml([
    ['My hours'],
    [],
    ['Date', 'Start', 'End', 'Break', 'Rate'],
    [[april + 6, 1], time(9, 0), time(17, 30), time(0, 30), 20.100000000000005],
    [[april + 10, 1], time(22, 0), time(6, 0), time(0, 30), 20.1],
    [[april + 13, 1], time(12, 5), time(16, 25), time(0, 0), 20.1],
  ]);

test.each([
  ['1900', workbook({ April: hoursFrom(APRIL) })],
  ['1904', workbook({ April: hoursFrom(APRIL - 1462) }, '<workbookPr date1904="1"/>')],
])('date and time cells that count from %s', async (_, bytes) => {
  const reading = readOpened(await openFile(bytes));
  expect(timesOf(reading)).toEqual(THREE_SHIFTS);
  expect(reading.shifts[0]).toMatchObject({ row: 4, rate: '20.10' });
});

test('date-time cells, where every shift ends at midnight', async () => {
  const bytes = workbook({
    April: rowsXml([
      ['In', 'Out'],
      [
        [APRIL + 6.75, 3],
        [APRIL + 7, 3],
      ],
    ]),
  });
  expect(briefOf(readOpened(await openFile(bytes)))).toEqual(['04-06 18:00-00:00']);
});

test('the one sheet with shifts is found, and two raise a question', async () => {
  const notes = rowsXml([['Ask about the raise']]);
  const one = await openFile(workbook({ Notes: notes, Blank: '', April: hoursFrom(APRIL) }));
  expect(readOpened(one)).toMatchObject({ sheets: ['Notes', 'April'], sheet: 'April', question: null });

  const two = await openFile(workbook({ March: hoursFrom(APRIL - 28), April: hoursFrom(APRIL) }));
  expect(readOpened(two).question).toMatchObject({ code: 'sheet', options: ['March', 'April'] });
  expect(timesOf(readOpened(two, { sheet: 'April' }))).toEqual(THREE_SHIFTS);
});

test.each([
  ['a row far past the last', '<row r="4000000000"></row>', 'tooManyRows'],
  ['too many rows', rowsXml(Array.from({ length: 100_002 }, () => [1])), 'tooManyRows'],
  ['one far cell', `<row r="90000">${cellXml(1, 'XFD90000')}</row>`, 'unpacksTooLarge'],
  ['no cells', '', 'empty'],
])('a workbook with %s is refused', async (_, xml, code) => {
  expect(await openFile(workbook({ April: xml }))).toMatchObject({ problem: { code } });
});

test('a workbook whose index promises a gigabyte is refused before it is unpacked', async () => {
  const bytes = Buffer.from(zipSync({ 'xl/sharedStrings.xml': new Uint8Array(8) }, { level: 0 }));
  const UNPACKED_SIZE_AT = 24;
  bytes.writeUInt32LE(2 ** 30, bytes.indexOf('PK\x01\x02') + UNPACKED_SIZE_AT);
  expect(await openFile(bytes)).toEqual({ problem: { code: 'unpacksTooLarge', limit: 100 } });
});

test('a workbook cut short is unreadable', async () => {
  const bytes = workbook({ April: hoursFrom(APRIL) });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: bytes.length - 23 }), async (length) => {
      expect(await openFile(bytes.slice(0, length))).toEqual({ problem: { code: 'unreadable' } });
    }),
    { seed: 7 },
  );
});
