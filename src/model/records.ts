import type { InferType } from 'yup';
import { clockSchema } from './clock';
import { comparisonSchema } from './comparison';
import { differentialSchema } from './differential';
import { draftSchema } from './draft';
import type { Id } from './fields';
import { goalSchema } from './goal';
import { importBatchSchema } from './import-batch';
import { jobSchema } from './job';
import { otherPaySchema } from './other-pay';
import { roleSchema } from './role';
import { settingsSchema } from './settings';
import { shiftSchema } from './shift';
import { timecardSchema } from './timecard';

/** Every kind of record. The database, backups and "Delete all data" all follow this one list. */
export const SCHEMAS = {
  settings: settingsSchema,
  jobs: jobSchema,
  roles: roleSchema,
  differentials: differentialSchema,
  shifts: shiftSchema,
  otherPay: otherPaySchema,
  goals: goalSchema,
  comparisons: comparisonSchema,
  timecards: timecardSchema,
  imports: importBatchSchema,
  clocks: clockSchema,
  drafts: draftSchema,
};

export type Collection = keyof typeof SCHEMAS;
export type RecordOf<Name extends Collection> = InferType<(typeof SCHEMAS)[Name]>;
export type Records = { [Name in Collection]: readonly RecordOf<Name>[] };

export const COLLECTIONS = Object.keys(SCHEMAS) as Collection[];

export const forEachCollection = <Value>(valueOf: (name: Collection) => Value): Record<Collection, Value> =>
  Object.fromEntries(COLLECTIONS.map((name) => [name, valueOf(name)])) as Record<Collection, Value>;

export const NO_RECORDS: Records = forEachCollection(() => []);

/** One action's writes. They are saved whole or not at all. */
export interface Changes {
  put?: Partial<Records>;
  remove?: Partial<Record<Collection, readonly Id[]>>;
}

/** A stored record that was damaged. It is never dropped, since someone may yet make sense of its text. */
export interface Unreadable {
  collection: Collection;
  id: string;
  text: string;
}

/** All of a user's data. */
export interface Archive {
  records: Records;
  unreadable: Unreadable[];
}

/** The most that a backup may hold, and so the most that the app will store. */
export const MAX_SHIFTS = 100_000;
export const MAX_BACKUP_BYTES = 50_000_000;
