import { MINUTES_PER_DAY, modulo } from '../../../model/calendar';
import { chunksOf } from '../../../model/lists';
import { readDecimal } from '../../../words/read-number';
import { hasYear } from '../cells/date';
import { BREAK_WORDS, saysBreak } from '../cells/labels';
import { minutesIn, readLength } from '../cells/length';
import { HALF_DAY, readMoment } from '../cells/moment';
import { LONGEST_GAP } from '../entry';
import { ANSWERS, type Meaning } from '../reading';
import type { Row } from '../source';
import { confirmed, isYesOrNo } from './confirm-column';
import * as contents from './contents';
import type { Contents } from './contents';
import { hintOf, RANK, wordsOf, type Hint } from './header-words';

type Guess = Contents & Hint & { index: number };

/** Meanings for which a second column would only repeat the first. */
const SINGLE: readonly Meaning[] = ['date', 'endDate', 'role', 'job', 'rate'];
const RANKED: readonly Meaning[] = [...SINGLE, 'times', 'hours', 'breakLength', 'breakStart', 'breakEnd', 'person'];
const WHICH_BREAK = new RegExp(
  String.raw`${BREAK_WORDS}|\b(?:\d|[ap]m|morning|afternoon|first|second|third|other)\b`,
  'g',
);

const timeUnder = ({ index }: Guess, { cells }: Row): number => readMoment(cells[index] ?? '')?.time?.minutes ?? NaN;

function ignore(guesses: readonly (Guess | undefined)[]): void {
  for (const guess of guesses) if (guess) guess.meaning = 'ignored';
}

const withMeaning = (guesses: Guess[], meaning: Meaning): Guess[] =>
  guesses.filter((guess) => guess.meaning === meaning);

const topRank = (guesses: readonly (Guess | undefined)[]): number =>
  Math.max(-1, ...guesses.map((guess) => guess?.rank ?? -1));

/** Tells "Break 1" from "Break 2" and "Lunch", but not "Break (h)" from "Break (min)". */
function identityOf({ header, meaning, rank, index }: Guess): string | number {
  if (meaning === 'breakLength') return String(wordsOf(header).replace(/s\b/g, '').match(WHICH_BREAK));
  return SINGLE.includes(meaning) || (meaning === 'hours' && rank !== RANK.partOfHours) ? '' : index;
}

/** Beside a break's length, a column of the same name may only count the breaks or say that one was taken. */
function breakCounts(breaks: Guess[]): Guess[] {
  const isCount = ({ samples }: Guess) => samples.every((cell) => /^(?:[0-4]|[a-zí]+)$/i.test(cell));
  const measured = breaks.filter((guess) => !isCount(guess)).map(identityOf);
  return breaks.filter((guess) => isCount(guess) && measured.includes(identityOf(guess)));
}

function keepBest(rivals: Guess[]): void {
  const top = topRank(rivals);
  const best = rivals.filter(({ rank }) => rank === top);
  const identities = best.map(identityOf);
  const kept = best.filter((guess, index) => identities.indexOf(identityOf(guess)) === index);
  ignore(rivals.filter((guess) => !kept.includes(guess)));
}

/** Actual punches win over scheduled or rounded ones. Pairs of one rank are all kept, as In, Out, In, Out. */
function lesserPunches(guesses: Guess[]): (Guess | undefined)[] {
  const [starts, ends] = [withMeaning(guesses, 'start'), withMeaning(guesses, 'end')];
  const [paired, times] = [[...starts, ...ends], withMeaning(guesses, 'times')];
  const top = topRank(paired);
  if (starts.length === 0 || (top === RANK.scheduled && topRank(times) > top)) return times.length > 0 ? paired : [];
  if (starts.length !== ends.length)
    return [...times, ...paired.filter(({ rank }) => rank < Math.min(top, RANK.plain))];
  const pairs = starts.map((start, index) => [start, ends[index]]);
  return [...times, ...pairs.filter((pair) => topRank(pair) < top).flat()];
}

/** A file may give each punch twice, with its date and without. */
function repeatedPunches(punches: Guess[], rows: readonly Row[]): Guess[] {
  const dated = punches.find(contents.holdsDates);
  return punches.filter(
    (guess) =>
      dated &&
      !contents.holdsDates(guess) &&
      contents.mostly(rows, (row) => timeUnder(guess, row) === timeUnder(dated, row)),
  );
}

/** In "In, Lunch, Back, Out" and "Start, End, Out, Back", the second start ends a break. */
function findReturn(guesses: Guess[]): void {
  const [start, back, third] = withMeaning(guesses, 'start');
  const away = back && guesses[back.index - 1];
  const [end, second] = withMeaning(guesses, 'end').filter((guess) => guess !== away);
  if (!start || !away || !end || second || third || Math.min(start.rank, back.rank) < RANK.plain) return;
  const isBreak =
    away.meaning === 'end'
      ? start.index < end.index && end.index < away.index
      : ['breakStart', 'breakLength'].includes(away.meaning) && !contents.holdsBreaks(away);
  if (isBreak) [away.meaning, back.meaning] = ['breakStart', 'breakEnd'];
}

/** A task or a tag that is not the role may still mark a row as a break. */
const marksBreaks = ({ header, samples }: Guess): boolean =>
  (hintOf(header)?.meaning === 'role' || /^(?:tag|etiqueta|categor)/.test(wordsOf(header))) && samples.some(saysBreak);

/** Whether "Break In" or "Break Out" starts the break depends on the clock, so the times under them decide. */
function pairBreakPunches(guesses: Guess[], rows: readonly Row[]): void {
  if (withMeaning(guesses, 'breakEnd').length > 0) return;
  for (const [left, right] of chunksOf(withMeaning(guesses, 'breakStart'), 2)) {
    if (!left || !right) continue;
    const lengths = rows
      .map((row) => modulo(timeUnder(right, row) - timeUnder(left, row), HALF_DAY))
      .filter((minutes) => minutes > 0);
    const isBackwards = lengths.length > 0 && lengths.every((minutes) => minutes > HALF_DAY / 2);
    (isBackwards ? left : right).meaning = 'breakEnd';
  }
}

/** Whatever its header, the column that holds what the hours leave of the time from in to out is the break. */
function findDeducted(guesses: Guess[], rows: readonly Row[]): void {
  const [start, end, hours] = (['start', 'end', 'hours'] as const).map((meaning) => withMeaning(guesses, meaning)[0]);
  if (!start || !end || !hours) return;
  const lengthUnder = ({ index }: Guess, { cells }: Row) => readLength(cells[index] ?? '') ?? { amount: 0 };
  const leftIn = (row: Row) =>
    modulo(timeUnder(end, row) - timeUnder(start, row), MINUTES_PER_DAY) - minutesIn(lengthUnder(hours, row), 'hours');
  const worked = rows.filter((row) => leftIn(row) <= LONGEST_GAP);
  const fits = (guess: Guess) =>
    ANSWERS.breakUnit.some((unit) =>
      worked.every((row) => Math.abs(minutesIn(lengthUnder(guess, row), unit) - leftIn(row)) <= 1),
    );
  const chosen = withMeaning(guesses, 'breakLength');
  const others = withMeaning(guesses, 'ignored').filter(({ header }) =>
    ['breakLength', undefined].includes(hintOf(header)?.meaning),
  );
  const found = worked.some((row) => leftIn(row) > 1) && [...chosen, ...others].find(fits);
  if (!found || chosen.includes(found)) return;
  ignore(chosen);
  found.meaning = 'breakLength';
}

/** A plain "Rate" that rises with the hours is the row's amount. */
function isAmount(rateAt: number, hoursAt: number, rows: readonly Row[]): boolean {
  const pairs = rows
    .map(({ cells }) => ({
      rate: Number(readDecimal(cells[rateAt] ?? '')),
      hours: readLength(cells[hoursAt] ?? '')?.amount ?? 0,
    }))
    .filter(({ rate, hours }) => rate > 0 && hours > 0);
  const perHour = new Set(pairs.map(({ rate, hours }) => (rate / hours).toPrecision(2)));
  return perHour.size * 2 <= new Set(pairs.map(({ rate }) => rate)).size && pairs.length > 0;
}

function findDates(guesses: Guess[]): void {
  const unused = withMeaning(guesses, 'ignored');
  const isDated = guesses.some(
    (guess) =>
      guess.meaning === 'date' ||
      (['start', 'times'].includes(guess.meaning) && contents.holdsDates(guess) && !contents.holdsRanges(guess)),
  );
  const parts = unused.filter(({ header }) => /^(year|month|day|ano|mes|dia)$/.test(wordsOf(header)));
  const unnamed = unused.filter((guess) => !hintOf(guess.header) && contents.holdsDates(guess)).slice(0, 1);
  if (!isDated) for (const guess of parts.length > 1 ? parts : unnamed) guess.meaning = 'date';

  const [date] = withMeaning(guesses, 'date');
  if (!date) return;
  const hasTimes = guesses.some(({ meaning }) => meaning === 'start' || meaning === 'times');
  if (!hasTimes && contents.holdsDates(date) && !contents.holdsOnlyDates(date)) {
    date.meaning =
      guesses.some(({ meaning }) => meaning === 'end' || meaning === 'hours') && !guesses.some(contents.holdsDirections)
        ? 'start'
        : 'times';
    return;
  }
  // A weekday can settle the order of day and month, and a missing year.
  const weekday = unused.find(contents.holdsWeekdays);
  const isOpen = date.moments.some(
    (moment) => moment.date && !moment.date.weekday && !(moment.date.order && hasYear(moment.date)),
  );
  if (weekday && isOpen) weekday.meaning = 'date';
}

export function guessColumns(columns: Contents[], body: readonly Row[]): Meaning[] {
  const rows = body.slice(0, contents.SAMPLES);
  const isPunchLog = columns.some(contents.holdsDirections);
  const guesses = columns.map((column, index): Guess => {
    const { meaning, rank } = hintOf(column.header) ?? { meaning: 'ignored', rank: 0 };
    return { ...column, index, rank, meaning: confirmed(meaning, column, isPunchLog) };
  });
  const job = withMeaning(guesses, 'role').find(({ header }) => /^(job|trabajo|empleo)$/.test(wordsOf(header)));

  ignore(breakCounts(withMeaning(guesses, 'breakLength')));
  for (const meaning of RANKED) keepBest(withMeaning(guesses, meaning));
  for (const guess of withMeaning(guesses, 'ignored').filter(marksBreaks)) guess.meaning = 'kind';
  findReturn(guesses);
  ignore(lesserPunches(guesses));
  for (const side of ['start', 'end'] as const) ignore(repeatedPunches(withMeaning(guesses, side), rows));
  pairBreakPunches(guesses, rows);
  // Beside a break's punches, a yes or a no adds nothing.
  if (withMeaning(guesses, 'breakEnd').length > 0)
    ignore(withMeaning(guesses, 'breakLength').filter(({ samples }) => samples.every(isYesOrNo)));
  findDeducted(guesses, rows);
  findDates(guesses);
  // Beside a "Role", a "Job" is the employer.
  if (job?.meaning === 'ignored' && withMeaning(guesses, 'job').length === 0) job.meaning = 'job';

  const rateAt = guesses.findIndex(({ meaning, rank }) => meaning === 'rate' && rank === RANK.plainRate);
  const hoursAt = guesses.findIndex(({ meaning }) => meaning === 'hours');
  if (isAmount(rateAt, hoursAt, rows)) ignore([guesses[rateAt]]);
  return guesses.map(({ meaning }) => meaning);
}
