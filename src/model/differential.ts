import { array, object, type ObjectSchema } from 'yup';
import type { IsoDate, Weekday } from './calendar';
import { termsOn, type History } from './dated';
import * as field from './fields';
import type { Id } from './fields';
import type { Decimal } from './money';
import type { ClockTime, Punch } from './punch';

export interface DifferentialTerms {
  kind: 'flatPerHour' | 'percent';
  value: Decimal;
  /** The weekdays on which the window opens. */
  days: Weekday[];
  /** When there are any, the window opens on these dates (holidays) and `days` is ignored. */
  dates: IsoDate[];
  /** Equal times mean 24 hours from that time. No times mean the calendar day. */
  windowStart: ClockTime | null;
  windowEnd: ClockTime | null;
  manualOnly: boolean;
  /** A holiday or rest-day rate, which some rule sets credit against overtime. */
  specialDay: boolean;
}

export interface Differential {
  id: Id;
  jobId: Id;
  name: string;
  /** The first entry's date, if it has one, is when the differential began. */
  terms: History<DifferentialTerms>;
  /** Shifts that had begun by this moment keep it; later ones do not get it. */
  archivedAt: Punch | null;
}

/** The terms for a shift with this start, or nothing if the differential did not exist then. */
export function differentialTermsAt(differential: Differential, start: Punch): DifferentialTerms | undefined {
  if (differential.archivedAt !== null && differential.archivedAt < start) return undefined;
  const terms = termsOn(differential.terms, start);
  return terms.from === null || terms.from <= start ? terms : undefined;
}

const termsSchema: ObjectSchema<DifferentialTerms> = object({
  kind: field.oneOf(['flatPerHour', 'percent']),
  value: field.decimal,
  days: array(field.whole.min(1).max(7)).defined(),
  dates: array(field.date).defined(),
  windowStart: field.clockTime.nullable(),
  windowEnd: field.clockTime.nullable(),
  manualOnly: field.flag,
  specialDay: field.flag,
});

export const differentialSchema: ObjectSchema<Differential> = object({
  id: field.id,
  jobId: field.id,
  name: field.name.min(1),
  terms: field.historyOf(termsSchema),
  archivedAt: field.punch.nullable(),
});
