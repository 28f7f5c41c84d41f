import { object, type ObjectSchema } from 'yup';
import * as field from './fields';
import type { Id } from './fields';
import type { Decimal } from './money';
import { PERIOD_TYPES, type PeriodType } from './pay-period';

/** A gross-pay goal. A job has at most one for each period type. */
export interface Goal {
  id: Id;
  jobId: Id;
  periodType: PeriodType;
  amount: Decimal;
}

export const goalSchema: ObjectSchema<Goal> = object({
  id: field.id,
  jobId: field.id,
  periodType: field.oneOf(PERIOD_TYPES),
  amount: field.decimal.matches(/[1-9]/),
});
