import { strFromU8, unzipSync, zipSync, type UnzipFileInfo, type Unzipped } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import type { Problem } from '../reading';
import {
  hasText,
  isPastRowLimit,
  MEGABYTE,
  rowOf,
  SHEET_HEIGHT,
  sourceOf,
  TOO_MANY_ROWS,
  type Opened,
} from '../source';

const MAX_UNPACKED_MEGABYTES = 100;
const MAX_CELLS = 10_000_000;
const UNPACKS_TOO_LARGE: Problem = { code: 'unpacksTooLarge', limit: MAX_UNPACKED_MEGABYTES };

const isXml = ({ name }: UnzipFileInfo): boolean => /\.(xml|rels)$/.test(name);

/** From the archive's index alone. No part is ever unpacked past the size that the index gives it. */
function unpackedSize(bytes: Uint8Array): number {
  let size = 0;
  unzipSync(bytes, {
    filter(part) {
      if (isXml(part)) size += Math.max(part.size, part.originalSize);
      return false;
    },
  });
  return size;
}

const columnNumber = (letters: string): number =>
  letters === '' ? 0 : columnNumber(letters.slice(0, -1)) * 26 + letters.charCodeAt(letters.length - 1) - 64;

/** The library fills in every cell up to the furthest, so one far cell in a tiny file can use all memory. */
function gridProblem(parts: Unzipped): Problem | undefined {
  let cells = 0;
  for (const part of Object.values(parts)) {
    const addresses = strFromU8(part).matchAll(
      /<(?:\w+:)?(?:c|row)\s(?:[^<>]{0,400}\s)?r=["'](\D{0,9})(\d+)["'][^<>]*>/g,
    );
    const filledRows = new Set<number>();
    let [lastRow, height, width] = [0, 0, 0];
    for (const [tag, letters, digits] of addresses) {
      lastRow = Math.max(lastRow, Number(digits));
      if (!letters || tag.endsWith('/>')) continue;
      height = lastRow;
      width = Math.max(width, columnNumber(letters));
      if (isPastRowLimit(filledRows.add(height).size)) return TOO_MANY_ROWS;
    }
    if (lastRow > SHEET_HEIGHT) return TOO_MANY_ROWS;
    cells += lastRow + height * width;
  }
  return cells > MAX_CELLS ? UNPACKS_TOO_LARGE : undefined;
}

/** A time or a length with no date falls on the day from which the workbook counts, in 1899 or 1904. */
function dateCellText(cell: Date): string {
  // A time is stored as a fraction of a day, so 12:05 can arrive as 12:04:59.999.
  const moment = new Date(Math.round(cell.getTime() / 1000) * 1000);
  const year = moment.getUTCFullYear();
  if (Number.isNaN(year)) return '#VALUE!';
  if (year > 1904) return moment.toISOString().slice(0, 16).replace('T', ' ');
  const dayZero = year === 1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  const hours = Math.floor((moment.getTime() - dayZero) / 3_600_000);
  return String(hours).padStart(2, '0') + moment.toISOString().slice(13, 16);
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return dateCellText(cell);
  // Spreadsheets show 15 digits. The rest is floating-point noise.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

export async function openWorkbook(bytes: Uint8Array): Promise<Opened> {
  try {
    if (unpackedSize(bytes) > MAX_UNPACKED_MEGABYTES * MEGABYTE) return { problem: UNPACKS_TOO_LARGE };
    const parts = unzipSync(bytes, { filter: isXml });
    const problem = gridProblem(parts);
    if (problem) return { problem };
    // The library unpacks a large part in a Worker, which Hermes lacks, so it gets the parts uncompressed.
    const sheets = await readWorkbook(zipSync(parts, { level: 0 }));
    return sourceOf(
      sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data
          .map((cells, index) => rowOf(index + 1, cells.map(cellText)))
          .filter(({ cells }) => cells.some(hasText)),
      })),
    );
  } catch {
    return { problem: { code: 'unreadable' } };
  }
}
