import { openCalendar } from './calendar/open-calendar';
import { openDelimited } from './table/open-delimited';
import { openWorkbook } from './table/open-workbook';
import { MAX_MEGABYTES, MEGABYTE, type Opened } from './source';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** Holds both .xls workbooks and encrypted .xlsx ones. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
const PDF = [0x25, 0x50, 0x44, 0x46];

const TOO_LARGE: Opened = { problem: { code: 'tooLarge', limit: MAX_MEGABYTES } };

/** Opens pasted rows, or the text of a file. */
export function openText(given: string): Opened {
  if (given.length > MAX_MEGABYTES * MEGABYTE) return TOO_LARGE;
  const text = given.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  // UTF-16 without a byte-order mark passes as UTF-8, with a zero beside each letter.
  if (text.includes('\0')) return { problem: { code: 'notUtf8' } };
  // Some payroll sites name a web page ".xls".
  if (/^\s*<(!doctype|\?xml|html|table)/i.test(text)) return { problem: { code: 'unreadable' } };
  return /^\s*BEGIN:VCALENDAR/i.test(text) ? openCalendar(text) : openDelimited(text);
}

/** Opens a CSV, TSV, .xlsx or .ics file by what it holds, whatever its name. */
export async function openFile(bytes: Uint8Array): Promise<Opened> {
  const startsWith = (signature: number[]) => signature.every((byte, index) => bytes[index] === byte);
  if (bytes.length > MAX_MEGABYTES * MEGABYTE) return TOO_LARGE;
  if (startsWith(ZIP)) return openWorkbook(bytes);
  if (startsWith(COMPOUND_FILE)) return { problem: { code: 'oldWorkbook' } };
  if (startsWith(PDF)) return { problem: { code: 'unreadable' } };
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { problem: { code: 'notUtf8' } };
  }
  return openText(text);
}
