import { array, object, string, type ObjectSchema } from 'yup';
import type { DateRange } from './calendar';
import * as field from './fields';
import type { Id, Timestamp } from './fields';

/** One import, kept so that it can be undone. Its shifts carry its id, and the range is theirs. */
export interface ImportBatch extends DateRange {
  id: Id;
  /** Empty for pasted rows. */
  fileName: string;
  shiftCount: number;
  /** The roles that it made. */
  roleIds: Id[];
  createdAt: Timestamp;
}

export const importBatchSchema: ObjectSchema<ImportBatch> = object({
  id: field.id,
  fileName: string().defined(),
  from: field.date,
  to: field.date,
  shiftCount: field.whole,
  roleIds: array(field.id).defined(),
  createdAt: field.timestamp,
});
