import { hasText } from '../source';

/** No header, date, time or label is longer, and the limit keeps every pattern quick. */
export const LONGEST_VALUE = 120;

/** Lower case, with no accents or stray spaces. */
export function fold(text: string): string {
  const isTidy = !/[^ -~]| {2}/.test(text);
  const plain = isTidy
    ? text
    : text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f\u200b-\u200f]/g, '')
        .replace(/\s+/g, ' ');
  return plain.toLowerCase().trim();
}

/** The same for every way of typing one name. */
export const nameKey = (name: string): string => fold(name.replace(/[.,]/g, ' '));

/** What a cell says: not a filler such as `-` or `N/A`, nor the `'` or `="…"` that keeps it text in a spreadsheet. */
export function valueOf(cell = ''): string {
  const text = cell.trim();
  if (text === '' || /^\d/.test(text)) return text;
  const value = text.replace(/^'|^="(.*)"$/, '$1');
  return hasText(value) && !/^(#?n\/a|null|nan)$/i.test(value) ? value : '';
}

/** Ends with an ellipsis if it had to be cut, and never in half an emoji. */
export const cutTo = (text: string, limit: number): string =>
  text.length <= limit ? text : `${text.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…`;

/** Enough of a row for the user to recognise it. */
export const excerptOf = (cells: readonly string[]): string =>
  cutTo(
    cells
      .map((cell) => cell.trim())
      .filter(hasText)
      .join(', '),
    LONGEST_VALUE,
  );
