import { array, object, type ObjectSchema } from 'yup';
import { answersSchema, type Answers } from './answers';
import type { IsoDate } from './calendar';
import * as field from './fields';
import type { Id, Timestamp } from './fields';
import type { Decimal } from './money';
import { paystubSchema, type Paystub } from './paystub';

/** What the user has done about a shortfall. Back pay on a later stub repays one without their saying so. */
export const FOLLOW_UPS = ['open', 'asked', 'repaid', 'letGo'] as const;
export type FollowUp = (typeof FOLLOW_UPS)[number];

/** The paystubs of one period. It keeps its own dates, so a later change of pay periods does not move it. */
export interface Comparison {
  id: Id;
  jobId: Id;
  periodStart: IsoDate;
  periodEnd: IsoDate;
  /** More than one when there was a correction or a separate bonus cheque. */
  stubs: Paystub[];
  /** The first day of the period that these stubs' back pay is for. `null` lets the ledger choose. */
  backPayFor: IsoDate | null;
  answers: Answers;
  followUp: FollowUp;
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
  backPayFor: field.date.nullable(),
  answers: answersSchema.defined(),
  followUp: field.oneOf(FOLLOW_UPS),
  note: field.note,
  estimate: field.decimal,
  savedAt: field.timestamp,
});
