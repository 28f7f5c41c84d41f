import { isWithin, type DateRange } from '../model/calendar';
import { addUp, groupBy } from '../model/lists';
import { instantOf, punchDate } from '../model/punch';
import {
  breakLength,
  compareShifts,
  elapsedMinutes,
  sharedMinutes,
  type Shift,
  type ShiftTimes,
  type Span,
} from '../model/shift';
import { punchAt } from '../model/zone';
import { breakMinutesOf, paidTimeOf } from '../pay/paid-time';

/** One shift in the two records. The employer's pieces of it are joined into one entry, with breaks between them. */
export type Pair =
  { shift: Shift; entry: ShiftTimes } | { shift: Shift; entry: null } | { shift: null; entry: ShiftTimes };

export interface Change {
  kind: 'notOnTimecard' | 'notInLog' | 'start' | 'end' | 'breaks';
  /** Time that the timecard leaves out; negative when it has more. */
  minutes: number;
}

export const timesOf = (pair: Pair): ShiftTimes => pair.shift ?? pair.entry;

const byStart = (a: Span, b: Span): number => instantOf(a.start) - instantOf(b.start);

/** Cuts an entry that covers several logged shifts where they part, and keeps its paid minutes. */
function cutToShifts(entry: ShiftTimes, shifts: Shift[]): ShiftTimes[] {
  const [first, second] = shifts.filter((shift) => sharedMinutes(entry, shift) * 2 > elapsedMinutes(shift));
  if (!first || !second || sharedMinutes(first, second) > 0) return [entry];
  const spare = addUp(entry.breaks, breakLength) - elapsedMinutes({ start: first.end, end: second.start });
  const end = punchAt(instantOf(first.end) - Math.min(0, spare), entry.zone);
  const rest = { ...entry, start: second.start, breaks: spare > 0 ? [{ minutes: spare }] : [] };
  return [{ ...entry, end, breaks: [] }, ...cutToShifts(rest, shifts)];
}

function join(whole: ShiftTimes, piece: ShiftTimes): ShiftTimes {
  if (instantOf(piece.end) <= instantOf(whole.end)) return whole;
  const between = { start: whole.end, end: piece.start };
  const breaks = [...whole.breaks, ...(elapsedMinutes(between) > 0 ? [between] : []), ...piece.breaks];
  return { ...whole, end: piece.end, breaks };
}

/** Pairs by shared time, and what is left by date. Oldest first; a pair is in the period if it starts there. */
export function pairUp(logged: readonly Shift[], entries: readonly ShiftTimes[], period: DateRange): Pair[] {
  const shifts = [...logged].sort(compareShifts);
  const pieces = entries.flatMap((entry) => cutToShifts(entry, shifts)).sort(byStart);
  const ownerOf = (piece: Span) =>
    shifts
      .filter((shift) => sharedMinutes(piece, shift) > 0)
      .sort((a, b) => sharedMinutes(piece, b) - sharedMinutes(piece, a))[0];
  const owners = new Set(pieces.map(ownerOf));
  const spareOn = (piece: Span) =>
    shifts.find((shift) => !owners.has(shift) && punchDate(shift.start) === punchDate(piece.start));
  const piecesOf = groupBy(pieces, (piece) => ownerOf(piece) ?? spareOn(piece));
  return [
    ...shifts.map((shift): Pair => {
      const entry = piecesOf.get(shift)?.reduce(join);
      return entry ? { shift, entry } : { shift, entry: null };
    }),
    ...(piecesOf.get(undefined) ?? []).map((entry) => ({ shift: null, entry })),
  ]
    .filter((pair) => isWithin(punchDate(timesOf(pair).start), period))
    .sort((a, b) => byStart(timesOf(a), timesOf(b)));
}

export function changesIn({ shift, entry }: Pair): Change[] {
  if (!entry) return [{ kind: 'notOnTimecard', minutes: paidTimeOf(shift, 0).netMinutes }];
  if (!shift) return [{ kind: 'notInLog', minutes: -paidTimeOf(entry, 0).netMinutes }];
  const changes: Change[] = [
    { kind: 'start', minutes: instantOf(entry.start) - instantOf(shift.start) },
    { kind: 'end', minutes: instantOf(shift.end) - instantOf(entry.end) },
    { kind: 'breaks', minutes: breakMinutesOf(paidTimeOf(entry, 0)) - breakMinutesOf(paidTimeOf(shift, 0)) },
  ];
  return changes.filter(({ minutes }) => minutes !== 0);
}

/** An entry that the log lacks is priced like the nearest logged shift. With none, it cannot be priced. */
function asShift(entry: ShiftTimes, shifts: readonly Shift[]): Shift[] {
  const [nearest] = [...shifts].sort((a, b) => Math.abs(byStart(a, entry)) - Math.abs(byStart(b, entry)));
  if (!nearest) return [];
  const id = `timecard:${instantOf(entry.start)}`;
  return [{ ...nearest, ...entry, id, differentialsOn: [], differentialsOff: [], mealDenied: false }];
}

/** The shifts, with one thing as the employer has it. */
export function withChange(shifts: readonly Shift[], { shift, entry }: Pair, { kind }: Change): Shift[] {
  if (!shift) return [...shifts, ...asShift(entry, shifts)];
  if (!entry || kind === 'notOnTimecard' || kind === 'notInLog') return shifts.filter(({ id }) => id !== shift.id);
  return shifts.map((other) => (other.id === shift.id ? { ...other, [kind]: entry[kind] } : other));
}
