import { ALL_DATES, MINUTES_PER_DAY, partsOf, type Day, type Weekday } from '../../../model/calendar';
import type { DateOrder } from '../reading';

/** A date as a cell gives it, before the file's order and year are known. */
export interface WrittenDate {
  text: string;
  /** Three, or two where the year is left out. */
  numbers: number[];
  /** Absent where the spelling allows more than one. */
  order?: DateOrder;
  weekday?: Weekday;
}

const namesOf = (list: string[]): Map<string, number> =>
  new Map(list.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1] as const)));

const MONTHS = namesOf([
  'jan january ene enero',
  'feb february febrero',
  'mar march marzo',
  'apr april abr abril',
  'may mayo',
  'jun june junio',
  'jul july julio',
  'aug august ago agosto',
  'sep sept september set septiembre setiembre',
  'oct october octubre',
  'nov november noviembre',
  'dec december dic diciembre',
]);

const WEEKDAYS = namesOf([
  'mo mon monday lu lun lunes',
  'tu tue tues tuesday ma mar martes',
  'we wed weds wednesday mi mie miercoles',
  'th thu thur thurs thursday ju jue jueves',
  'fr fri friday vi vie viernes',
  'sa sat saturday sab sabado',
  'su sun sunday do dom domingo',
]);

const FILLER = /^(st|nd|rd|th|o|of|the|de|del)$/;
/** A date before it is a blank cell that a spreadsheet has formatted, or a slip. */
const FIRST_YEAR = 1971;
const LAST_YEAR = partsOf(ALL_DATES.to).year;

export const isWeekday = (folded: string): boolean => WEEKDAYS.has(folded.replace(/[.,]$/, ''));

const firstOf = (year: number, month: number): Day => Date.UTC(year, month - 1) / (MINUTES_PER_DAY * 60_000);

function dayFrom(year = NaN, month = NaN, day = NaN): Day | undefined {
  if (!(year >= FIRST_YEAR && year <= LAST_YEAR && month >= 1 && month <= 12 && day >= 1)) return undefined;
  const found = firstOf(year, month) + day - 1;
  return found < firstOf(year, month + 1) ? found : undefined;
}

/** Reads `2026-04-06`, `20260406`, `4/6/26`, `mon 4/6`, `apr 6th, 2026`, `06-apr-26` or `6 de abril de 2026`. */
export function readDate(text: string): WrittenDate | undefined {
  if (/[^a-z\d\s/.,'()–-]/.test(text)) return undefined;
  const spaced = text.replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1 $2 $3').replace(/(\d)th\b/, '$1');
  const numbers = (spaced.match(/\d+/g) ?? []).map(Number);
  const words = (spaced.match(/[a-z]+/g) ?? []).filter(
    (word, index) => !FILLER.test(word) || (index === 0 && word === 'th'),
  );
  // "mar" is both March and martes, and a weekday comes before a month.
  const monthAt = numbers.length === 3 ? -1 : words.findLastIndex((word) => MONTHS.has(word));
  const month = MONTHS.get(words[monthAt] ?? '');
  const others = words.filter((_, index) => index !== monthAt);
  const weekday = WEEKDAYS.get(others.join(' '));
  const [first, second] = numbers;
  if (first === undefined || numbers.length > 3 || (others.length > 0 && !weekday)) return undefined;

  if (!month)
    return second === undefined ? undefined : { text, numbers, weekday, order: first > 31 ? 'yearFirst' : undefined };
  const ordered = second === undefined ? [first, month] : [first, month, second];
  return { text, numbers: ordered, weekday, order: first > 31 ? 'yearFirst' : 'dayFirst' };
}

const fullYear = (year = NaN): number => (year > 99 ? year : year + (year + 1900 >= FIRST_YEAR ? 1900 : 2000));

export const hasYear = (date: WrittenDate): boolean => date.numbers.length === 3;

/** The year is NaN where none is written. */
export function partsIn(date: WrittenDate, fileOrder: DateOrder): { year: number; month: number; day: number } {
  const [first = NaN, second = NaN, third = NaN] = date.numbers;
  switch (date.order ?? fileOrder) {
    case 'monthFirst':
      return { year: fullYear(third), month: first, day: second };
    case 'dayFirst':
      return { year: fullYear(third), month: second, day: first };
    case 'yearFirst':
      return { year: fullYear(first), month: second, day: third };
  }
}

export function dayIn(date: WrittenDate, fileOrder: DateOrder, missingYear?: number): Day | undefined {
  const { year, month, day } = partsIn(date, fileOrder);
  return dayFrom(hasYear(date) ? year : missingYear, month, day);
}
