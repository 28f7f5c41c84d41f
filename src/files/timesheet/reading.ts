import type { IsoDate } from '../../model/calendar';
import type { Decimal } from '../../model/money';
import type { ClockTime } from '../../model/punch';
import type { ShiftOrigin, ShiftTimes } from '../../model/shift';
import type { Zone } from '../../model/zone';

/** Why a file cannot be opened at all. `limit` counts megabytes or rows. */
export type Problem =
  | { code: 'notUtf8' | 'empty' | 'oldWorkbook' | 'unreadable' }
  | { code: 'tooLarge' | 'tooManyRows' | 'unpacksTooLarge'; limit: number }
  | { code: 'brokenQuotes'; row: number };

/** Several columns may share a meaning: In, Out, In, Out, or a first and a last name. */
export const MEANINGS = [
  'date',
  'start',
  'end',
  'endDate',
  'times',
  'hours',
  'breakLength',
  'breakStart',
  'breakEnd',
  'breakPaid',
  'kind',
  'role',
  'job',
  'rate',
  'person',
  'note',
  'ignored',
] as const;
export type Meaning = (typeof MEANINGS)[number];

/** The answers to each question whose options do not come from the file. */
export const ANSWERS = {
  dateOrder: ['monthFirst', 'dayFirst', 'yearFirst'],
  clock: ['daytime', 'evening', 'twentyFourHour'],
  breakUnit: ['minutes', 'hours'],
  decimalMark: ['dot', 'comma'],
  blankDate: ['dateAbove', 'skip'],
} as const;
export type Answer<Code extends keyof typeof ANSWERS> = (typeof ANSWERS)[Code][number];
export type DateOrder = Answer<'dateOrder'>;

/** What the user has answered or overridden. Whatever is absent is guessed, or asked. */
export interface Choices {
  sheet?: string;
  /** By the column's place in `Reading.columns`. */
  columns?: Readonly<Record<number, Meaning>>;
  person?: string;
  dateOrder?: DateOrder;
  /** The year of the first date that is written without one. */
  year?: number;
  /** How to read times that have no a.m. or p.m. */
  clock?: Answer<'clock'>;
  /** What a break of 1, 2, 3 or 4 counts. */
  breakUnit?: Answer<'breakUnit'>;
  /** What starts the decimals in a rate such as 1.250. */
  decimalMark?: Answer<'decimalMark'>;
  blankDate?: Answer<'blankDate'>;
  /** For rows with only a date and hours. */
  startTime?: ClockTime;
}

type Listed = Exclude<keyof Choices, 'columns' | 'startTime'>;

/** Its code is the choice that answers it. `text` is the part of the file that raised it, where one did. */
export type Question = { text: string } & (
  | { [Code in Listed]: { code: Code; options: readonly NonNullable<Choices[Code]>[] } }[Listed]
  | { code: 'columns' | 'startTime' }
);

/** Where and when the file is read. */
export interface Here {
  zone: Zone;
  today: IsoDate;
}

export interface Column {
  /** Empty in a file with no header. */
  header: string;
  sample: string;
  meaning: Meaning;
}

/** Something that the user should be told about a shift that was read. */
export type Caution = 'hoursDiffer' | 'nameCut' | 'noteCut';

export interface ReadShift extends ShiftTimes {
  /** Names are empty where the file gives none. */
  role: string;
  job: string;
  rate: Decimal | null;
  note: string;
  origin: Extract<ShiftOrigin, 'imported' | 'estimated' | 'planned'>;
  /** Its first row, as a spreadsheet numbers them. In a calendar, the event's place in the file. */
  row: number;
  cautions: Caution[];
}

export type SkipReason =
  | 'total'
  | 'timeOff'
  | 'cancelled'
  | 'duplicate'
  | 'outsideTable'
  | 'extraCells'
  | 'noPerson'
  | 'noDate'
  | 'noTimes'
  | 'noStart'
  | 'noEnd'
  | 'unpaired'
  | 'badDate'
  | 'badTime'
  | 'badHours'
  | 'badBreak'
  | 'badRate'
  | 'amOrPm'
  | 'skippedTime'
  | 'repeatedTime'
  | 'zeroLength'
  | 'endBeforeStart'
  | 'overADay'
  | 'breakMisfit'
  | 'strayBreak'
  | 'allDay'
  | 'unknownZone'
  | 'badRepeat'
  | 'tooManyRepeats';

export interface Skipped {
  row: number;
  reason: SkipReason;
  /** The cell at fault, or else the start of the row. */
  text: string;
}

export interface Reading {
  /** Empty unless the file is a workbook. */
  sheets: string[];
  sheet: string | null;
  /** Empty for a calendar. */
  columns: Column[];
  people: string[];
  person: string | null;
  /** Null where no date depends on it, or until it is settled. */
  dateOrder: DateOrder | null;
  /** While one is open, there are no shifts and no skipped rows. */
  question: Question | null;
  /** Oldest first. */
  shifts: ReadShift[];
  /** In the file's order. Titles, headers, blank rows and other people's rows are not listed. */
  skipped: Skipped[];
}
