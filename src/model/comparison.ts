import { array, object, type ObjectSchema } from 'yup';
import type { IsoDate } from './calendar';
import * as field from './fields';
import type { Id, Timestamp } from './fields';
import type { Decimal } from './money';
import { paystubSchema, type Paystub } from './paystub';

/** The paystubs of one period. It keeps its own dates, so a later change of pay periods does not move it. */
export interface Comparison {
  id: Id;
  jobId: Id;
  periodStart: IsoDate;
  periodEnd: IsoDate;
  /** More than one when there was a correction or a separate bonus cheque. */
  stubs: Paystub[];
  note: string;
  /** The estimate that was shown when it was saved. */
  estimate: Decimal;
  savedAt: Timestamp;
}

export const comparisonSchema: ObjectSchema<Comparison> = object({
  id: field.id,
  jobId: field.id,
  periodStart: field.date,
  periodEnd: field.date,
  stubs: array(paystubSchema).defined().min(1),
  note: field.note,
  estimate: field.decimal,
  savedAt: field.timestamp,
});
