import { MINUTES_PER_DAY } from '../../../model/calendar';
import { isZone } from '../../../model/zone';
import { readBreaks, type WrittenBreak } from '../cells/break-cell';
import { readDate, type WrittenDate } from '../cells/date';
import * as labels from '../cells/labels';
import { readLength, type Length } from '../cells/length';
import { hasTime, isDayFraction, isUnixTime, readMoment, readRanges, type TimedMoment } from '../cells/moment';
import { fold, LONGEST_VALUE, valueOf } from '../cells/text';
import { isFault, type Fault } from '../entry';
import { hasText, type Row } from '../source';
import { kindsIn, valuesIn, type Field, type Layout } from './layout';

/** What a row's cells say, before the file as a whole settles its date order, clock and units. */
export interface Line {
  row: Row;
  date: WrittenDate | undefined;
  endDate: WrittenDate | undefined;
  /** In, out, in, out. */
  punches: TimedMoment[];
  breaks: WrittenBreak[];
  hours: Length[];
}

/** `flat` is slower, and this runs for every row. */
const flatten = <Item extends object>(parts: (Item[] | Fault)[]): Item[] | Fault =>
  parts.find(isFault) ?? new Array<Item>().concat(...parts.filter((part) => Array.isArray(part)));

export function dateIn(row: Row, fields: readonly Field[]): { date?: WrittenDate } | Fault {
  const text = valuesIn(row, fields).join(' ');
  if (text === '') return {};
  const date = (text.length > LONGEST_VALUE ? undefined : readDate(fold(text))) ?? readMoment(text)?.date;
  // A Unix time's date is that of Greenwich, which need not be the shift's.
  return date && !isUnixTime(text) ? { date: { ...date, text } } : { reason: 'badDate', text };
}

function punchIn({ cells }: Row, field: Field | undefined, layout: Layout): TimedMoment[] | Fault {
  const text = field ? valueOf(cells[field.index]) : '';
  if (text === '' || labels.saysNoBreak(text) || labels.saysMissing(text)) return [];
  const half = field?.hasAmPmBeside ? valueOf(cells[field.index + 1]) : '';
  const moment = readMoment(text + half, layout.timeSpelling === 'dayFraction');
  if (!hasTime(moment)) return { reason: 'badTime', text };
  const zone = field?.isUtc ? 'UTC' : valueOf(cells[layout.zoneAt]);
  const isZoned = moment.time.offset === undefined && /^(?:utc|\w+\/[\w/-]+)$/i.test(zone) && isZone(zone);
  return [isZoned ? { ...moment, time: { ...moment.time, zone } } : moment];
}

/** Columns in pairs. A day with no lunch may fill only the first In and the last Out. */
function pairsIn(row: Row, starts: readonly Field[], ends: readonly Field[], layout: Layout): TimedMoment[] | Fault {
  const punches: TimedMoment[] = [];
  for (let place = 0; place < 2 * Math.max(starts.length, ends.length); place++) {
    const isStart = place % 2 === 0;
    const found = punchIn(row, (isStart ? starts : ends)[Math.floor(place / 2)], layout);
    if (isFault(found)) return found;
    if (found.length > 0 && punches.length % 2 !== place % 2) return { reason: isStart ? 'noEnd' : 'noStart' };
    punches.push(...found);
  }
  return punches;
}

function punchesIn(row: Row, layout: Layout): TimedMoment[] | Fault {
  if (layout.fields('times').length === 0) return pairsIn(row, layout.fields('start'), layout.fields('end'), layout);
  return flatten(
    layout.fields('times').map((field) => readRanges(valueOf(row.cells[field.index])) ?? punchIn(row, field, layout)),
  );
}

function lengthText({ cells }: Row, { index }: Field, { timeSpelling }: Layout): string {
  const text = valueOf(cells[index]);
  if (timeSpelling === 'dotted') return text.replace(/^(\d\d?)\.(15|30|45)$/, '$1:$2');
  const isFraction = timeSpelling === 'dayFraction' && isDayFraction(text);
  return isFraction ? `${Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY)} min` : text;
}

function breaksIn(row: Row, layout: Layout): WrittenBreak[] | Fault {
  const isPaid = (place: number): boolean => {
    const field = layout.fields('breakPaid')[place];
    const mark = field ? valueOf(row.cells[field.index]) : '';
    return labels.saysPaid(mark) || (field?.isUnpaid ? labels.saysNo(mark) : labels.saysYes(mark));
  };
  const timed = layout.fields('breakStart').map((field, place): WrittenBreak[] | Fault => {
    const ends = layout.fields('breakEnd').slice(place, place + 1);
    const punches = isPaid(place) ? [] : pairsIn(row, [field], ends, layout);
    const [start, end] = isFault(punches) ? [] : punches;
    if (start && end) return [[start, end]];
    return start || isFault(punches) ? { reason: 'badBreak', text: valuesIn(row, [field, ...ends]).join(', ') } : [];
  });
  const lengths = layout.fields('breakLength').map((field, place): WrittenBreak[] | Fault => {
    const text = isPaid(place) && !field.isUnpaid ? '' : lengthText(row, field, layout);
    const found = readBreaks(text)?.map((pause) => (Array.isArray(pause) ? pause : { unit: field.unit, ...pause }));
    return found ?? { reason: 'badBreak', text };
  });
  // A start with no column for its end is only a remark on the length beside it.
  const hasEnds = layout.fields('breakEnd').length > 0 || lengths.length === 0;
  return flatten(hasEnds ? [...timed, ...lengths] : lengths);
}

function hoursIn(row: Row, layout: Layout): Length[] | Fault {
  return flatten(
    layout.fields('hours').map((field): Length[] | Fault => {
      const text = lengthText(row, field, layout);
      const length = readLength(text || '0');
      if (!length) return { reason: 'badHours', text };
      return length.amount > 0 ? [{ unit: field.unit, ...length }] : [];
    }),
  );
}

export function readLine(row: Row, layout: Layout): Line | Fault {
  if (row.cells.slice(layout.width).some(hasText)) return { reason: 'extraCells' };
  const kinds = kindsIn(row, layout);
  if (kinds.some(labels.saysCancelled)) return { reason: 'cancelled' };
  const names = layout.isOwnExport ? [] : [...kinds, ...valuesIn(row, layout.fields('role'))];
  if (names.some(labels.saysTimeOff)) return { reason: 'timeOff' };

  const punches = punchesIn(row, layout);
  const isPunched = !isFault(punches) && punches.length > 0;
  if (!isPunched && row.cells.some((cell) => labels.saysTimeOff(cell) || labels.saysHoliday(cell)))
    return { reason: 'timeOff' };
  if (isFault(punches)) return punches;
  if (kinds.some(labels.saysAllDay) && !punches[0]?.time.minutes) return { reason: 'allDay' };
  const breaks = breaksIn(row, layout);
  if (isFault(breaks)) return punches.length === 1 ? { reason: 'noEnd' } : breaks;
  const hours = hoursIn(row, layout);
  if (!isPunched && isFault(hours)) return hours;
  const stated = isFault(hours) ? [] : hours;
  if (!isPunched && stated.length === 0 && breaks.every((pause) => !Array.isArray(pause) && pause.amount === 0))
    return { reason: 'noTimes' };

  const [start, end] = [dateIn(row, layout.fields('date')), dateIn(row, layout.fields('endDate'))];
  if (isFault(start)) return start;
  if (isFault(end)) return end;
  return { row, date: punches[0]?.date ?? start.date, endDate: end.date, punches, breaks, hours: stated };
}
