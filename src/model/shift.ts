import { array, lazy, object, type ObjectSchema } from 'yup';
import { MINUTES_PER_DAY } from './calendar';
import * as field from './fields';
import type { Id, Timestamp } from './fields';
import { compareText } from './lists';
import { comparePunches, instantOf, isPunch, wallTimeOf, type Punch } from './punch';
import type { RolePay } from './role';
import { isZone, type Zone } from './zone';

export interface Span {
  start: Punch;
  end: Punch;
}

/** An unpaid break is either timed or minutes-only. */
export type Break = Span | { minutes: number };

/** When work happened. The times are as typed, and are read in `zone` wherever the phone is now. */
export interface ShiftTimes extends Span {
  zone: Zone;
  breaks: Break[];
}

/** A `planned` shift has not been worked yet. An `estimated` one was imported with its hours but not its times. */
export const SHIFT_ORIGINS = ['typed', 'clocked', 'planned', 'confirmed', 'imported', 'estimated'] as const;
export type ShiftOrigin = (typeof SHIFT_ORIGINS)[number];

/** The rate and tip credit are copied from the role when the shift is saved. */
export interface Shift extends ShiftTimes, RolePay {
  id: Id;
  jobId: Id;
  roleId: Id;
  /** A typed rate overrides the role's, and a backdated raise leaves it alone. */
  rateTyped: boolean;
  /** Differentials ticked on, which cover the whole shift. */
  differentialsOn: Id[];
  /** Automatic differentials switched off. */
  differentialsOff: Id[];
  /** The worker says that a meal break was not provided. */
  mealDenied: boolean;
  note: string;
  origin: ShiftOrigin;
  /** The import that brought it in. */
  importId: Id | null;
  createdAt: Timestamp;
  /** Later than `createdAt` once the user has edited the shift. */
  updatedAt: Timestamp;
}

type Essential = 'id' | 'jobId' | 'roleId' | 'start' | 'end' | 'zone' | 'rate' | 'createdAt';

export const newShift = (given: Pick<Shift, Essential> & Partial<Shift>): Shift => ({
  breaks: [],
  tipCredit: null,
  rateTyped: false,
  differentialsOn: [],
  differentialsOff: [],
  mealDenied: false,
  note: '',
  origin: 'typed',
  importId: null,
  updatedAt: given.createdAt,
  ...given,
});

export const isTimed = (pause: Break): pause is Span => 'start' in pause;

export const isPlanned = (shift: Pick<Shift, 'origin'>): boolean => shift.origin === 'planned';

export const elapsedMinutes = (span: Span): number => instantOf(span.end) - instantOf(span.start);

export const sharedMinutes = (a: Span, b: Span): number =>
  Math.max(0, Math.min(instantOf(a.end), instantOf(b.end)) - Math.max(instantOf(a.start), instantOf(b.start)));

export const breakLength = (pause: Break): number => (isTimed(pause) ? elapsedMinutes(pause) : pause.minutes);

/** On the night the clocks go back, 08:00 to 08:00 is 25 hours and is still allowed. */
export const isOverADay = (span: Span): boolean =>
  Math.min(elapsedMinutes(span), wallTimeOf(span.end) - wallTimeOf(span.start)) > MINUTES_PER_DAY;

/** The order in which shifts are priced: by start, then end, then creation. */
export const compareShifts = (a: Shift, b: Shift): number =>
  comparePunches(a.start, b.start) ||
  comparePunches(a.end, b.end) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

const timedBreak = object({ start: field.punch, end: field.punch }).defined();
const untimedBreak = object({ minutes: field.whole.min(0) }).defined();

export const shiftTimesSchema: ObjectSchema<ShiftTimes> = object({
  start: field.punch,
  end: field.punch.test('length', (end, { parent }) => {
    const start = String((parent as { start: unknown }).start);
    return isPunch(start) && isPunch(end) && elapsedMinutes({ start, end }) > 0 && !isOverADay({ start, end });
  }),
  zone: field.textThat('zone', isZone),
  breaks: array(
    lazy((pause) => (Object.hasOwn(Object(pause) as object, 'start') ? timedBreak : untimedBreak)),
  ).defined(),
});

export const shiftSchema: ObjectSchema<Shift> = shiftTimesSchema.shape({
  id: field.id,
  jobId: field.id,
  roleId: field.id,
  rate: field.rate,
  tipCredit: field.decimal.nullable(),
  rateTyped: field.flag,
  differentialsOn: array(field.id).defined(),
  differentialsOff: array(field.id).defined(),
  mealDenied: field.flag,
  note: field.note,
  origin: field.oneOf(SHIFT_ORIGINS),
  importId: field.id.nullable(),
  createdAt: field.timestamp,
  updatedAt: field.timestamp,
});
