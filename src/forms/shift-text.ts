import { addDays, MINUTES_PER_DAY, type IsoDate } from '../model/calendar';
import type { BreakText, Occurrence, ShiftText, SpanText } from '../model/draft';
import type { Id } from '../model/fields';
import { punchTime, wallTimeOf, type Punch } from '../model/punch';
import { isTimed, type Shift, type ShiftTimes, type Span } from '../model/shift';
import { punchesShowing, type Zone } from '../model/zone';
import type { Words } from '../words/words';

const NO_TIMES: SpanText = { start: '', startOccurrence: null, end: '', endOccurrence: null };

export const TIMED_BREAK: BreakText = { ...NO_TIMES, timed: true, minutes: '' };

export const breakOf = (minutes: number): BreakText => ({ ...NO_TIMES, timed: false, minutes: String(minutes) });

function occurrenceOf(punch: Punch, zone: Zone): Occurrence {
  const [first, second] = punchesShowing(wallTimeOf(punch), zone);
  return second === undefined ? null : punch === first ? 'first' : 'second';
}

/** The start and end alone, as they would be typed. */
export const clockTexts = (span: Span | undefined, words: Words) => ({
  start: span ? words.time(punchTime(span.start)) : '',
  end: span ? words.time(punchTime(span.end)) : '',
});

const spanText = (span: Span, zone: Zone, words: Words): SpanText => ({
  ...clockTexts(span, words),
  startOccurrence: occurrenceOf(span.start, zone),
  endOccurrence: occurrenceOf(span.end, zone),
});

export const blankShiftText = (date: IsoDate, roleId: Id, words: Words): ShiftText => ({
  ...NO_TIMES,
  date: words.typedDate(date),
  endDate: '',
  roleId,
  rate: null,
  breaks: [],
  differentialsOn: [],
  differentialsOff: [],
  mealDenied: false,
  note: '',
});

export const timesText = (times: ShiftTimes, roleId: Id, words: Words): ShiftText => ({
  ...blankShiftText(times.start, roleId, words),
  ...spanText(times, times.zone, words),
  endDate: wallTimeOf(times.end) - wallTimeOf(times.start) < MINUTES_PER_DAY ? '' : words.typedDate(times.end),
  breaks: times.breaks.map((pause) =>
    isTimed(pause) ? { ...TIMED_BREAK, ...spanText(pause, times.zone, words) } : breakOf(pause.minutes),
  ),
});

export const shiftText = (shift: Shift, words: Words): ShiftText => ({
  ...timesText(shift, shift.roleId, words),
  rate: shift.rateTyped ? words.typedNumber(shift.rate) : null,
  differentialsOn: shift.differentialsOn,
  differentialsOff: shift.differentialsOff,
  mealDenied: shift.mealDenied,
  note: shift.note,
});

/** The same shift on another date. What was true of its own day alone is left behind. */
export const copyText = (text: ShiftText, date: IsoDate, words: Words): ShiftText => ({
  ...text,
  date: words.typedDate(date),
  endDate: text.endDate && words.typedDate(addDays(date, 1)),
  startOccurrence: null,
  endOccurrence: null,
  mealDenied: false,
  note: '',
});
