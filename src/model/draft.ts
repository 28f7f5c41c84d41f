import { array, object, string, type ObjectSchema } from 'yup';
import * as field from './fields';
import type { Id } from './fields';

/** Which of the two is meant, when a clock change showed the typed time twice. */
export type Occurrence = 'first' | 'second' | null;

export interface SpanText {
  start: string;
  startOccurrence: Occurrence;
  end: string;
  endOccurrence: Occurrence;
}

export interface BreakText extends SpanText {
  timed: boolean;
  minutes: string;
}

/** What the Shift Editor holds. */
export interface ShiftText extends SpanText {
  date: string;
  /** Empty to let the times decide. */
  endDate: string;
  roleId: Id;
  /** `null` until the user types over the role's rate. */
  rate: string | null;
  breaks: BreakText[];
  differentialsOn: Id[];
  differentialsOff: Id[];
  mealDenied: boolean;
  note: string;
}

/** The editor's unsaved text, kept in case the app is killed. Its id is that of the shift or the clock it is for, or `new`. */
export interface Draft {
  id: Id;
  text: ShiftText;
}

const typed = string().defined();
const occurrence = field.oneOf(['first', 'second']).nullable();
const span = object({ start: typed, startOccurrence: occurrence, end: typed, endOccurrence: occurrence });

export const draftSchema: ObjectSchema<Draft> = object({
  id: field.id,
  text: span.defined().shape({
    date: typed,
    endDate: typed,
    roleId: field.id,
    rate: typed.nullable(),
    breaks: array(span.shape({ timed: field.flag, minutes: typed })).defined(),
    differentialsOn: array(field.id).defined(),
    differentialsOff: array(field.id).defined(),
    mealDenied: field.flag,
    note: typed,
  }),
});
