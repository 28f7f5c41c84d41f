import { array, object, type ObjectSchema } from 'yup';
import type { IsoDate } from './calendar';
import * as field from './fields';
import type { Id, Timestamp } from './fields';
import { shiftTimesSchema, type ShiftTimes } from './shift';

/** The employer's record of one period. It is kept apart from the log, and is never priced as the user's own. */
export interface Timecard {
  id: Id;
  jobId: Id;
  periodStart: IsoDate;
  periodEnd: IsoDate;
  entries: ShiftTimes[];
  savedAt: Timestamp;
}

export const timecardSchema: ObjectSchema<Timecard> = object({
  id: field.id,
  jobId: field.id,
  periodStart: field.date,
  periodEnd: field.date,
  entries: array(shiftTimesSchema).defined(),
  savedAt: field.timestamp,
});
