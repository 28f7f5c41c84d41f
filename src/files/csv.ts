import { unparse } from 'papaparse';
import type { DateRange } from '../model/calendar';
import { exact, toAmount, toDecimal, type Decimal } from '../model/money';
import { punchDate } from '../model/punch';
import { roleOf, type Setup } from '../model/setup';
import type { PricedShift } from '../pay/job-pay';
import { breakMinutesOf } from '../pay/paid-time';
import { totalsOf } from '../pay/totals';

const COLUMNS = [
  'date',
  'start',
  'end',
  'role',
  'rate',
  'break_minutes',
  'net_hours',
  'regular_hours',
  'ot_hours',
  'double_hours',
  'premium',
  'gross',
  'flags',
  'note',
] as const;

export type CsvRow = Record<(typeof COLUMNS)[number], string>;

/** Spreadsheets need it to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run gets a leading quote. So does a quote, which lets a reader take one off again. */
const LIKE_A_FORMULA = /^[=+\-@\t\r']/;

const twoToFourPlaces = (fourPlaces: Decimal): Decimal => fourPlaces.replace(/0{1,2}$/, '');

const hoursOf = (minutes: number): Decimal => twoToFourPlaces((minutes / 60).toFixed(4));

const onOneLine = (text: string): string => text.replace(/\r\n|[\r\n\u2028\u2029]/g, ' ').trim();

export function csvRow({ shift, job, time, lines, flags }: PricedShift, setup: Pick<Setup, 'roles'>): CsvRow {
  const { minutes, pay, gross } = totalsOf(lines);
  return {
    date: punchDate(shift.start),
    start: shift.start,
    end: shift.end,
    role: onOneLine(roleOf(setup, shift)?.name ?? ''),
    rate: twoToFourPlaces(toDecimal(exact(shift.rate), 4)),
    break_minutes: String(breakMinutesOf(time)),
    net_hours: hoursOf(time.netMinutes),
    regular_hours: hoursOf(minutes.regular),
    ot_hours: hoursOf(minutes.overtime),
    double_hours: hoursOf(minutes.double),
    premium: toAmount(pay.premium, job.currency),
    gross: toAmount(gross, job.currency),
    flags: flags.join(';'),
    note: onOneLine(shift.note),
  };
}

export function csvFile(rows: CsvRow[], { from, to }: DateRange) {
  const table = unparse({ fields: [...COLUMNS], data: rows }, { quotes: true, escapeFormulae: LIKE_A_FORMULA });
  return { name: `shifts_${from}_${to}.csv`, mimeType: 'text/csv', text: `${BYTE_ORDER_MARK}${table}\r\n` } as const;
}
