import { ValidationError } from 'yup';
import type { LooseRecords } from '../../model/format';
import { addUp } from '../../model/lists';
import { COLLECTIONS, SCHEMAS, type Archive, type Collection } from '../../model/records';
import type { Steps } from '../../model/steps';
import { RECORDS_A_STEP } from './write-backup';

/** `position` counts from 1. */
export interface RecordProblem {
  code: 'badRecord' | 'repeatedId' | 'missingRole' | 'missingJob';
  collection: Collection;
  position: number;
  field: string;
}

function badFieldOf(collection: Collection, record: unknown): string | undefined {
  try {
    SCHEMAS[collection].validateSync(record, { strict: true });
    return undefined;
  } catch (error) {
    return error instanceof ValidationError && error.path ? error.path : 'id';
  }
}

/** The first record that is not of its collection's shape, or that has an earlier one's id. */
export function* badRecordIn(records: LooseRecords): Steps<RecordProblem | undefined> {
  const total = addUp(Object.values(records), (list) => list.length);
  let checked = 0;
  for (const collection of COLLECTIONS) {
    const ids = new Set<string>();
    for (const [index, record] of (records[collection] ?? []).entries()) {
      const place = { collection, position: index + 1 };
      const field = badFieldOf(collection, record);
      if (field) return { code: 'badRecord', ...place, field };
      if (ids.add((record as { id: string }).id).size <= index) return { code: 'repeatedId', ...place, field: 'id' };
      if (++checked % RECORDS_A_STEP === 0) yield checked / total;
    }
  }
  return undefined;
}

const LINKS = [
  { code: 'missingRole', field: 'roleId', target: 'roles' },
  { code: 'missingJob', field: 'jobId', target: 'jobs' },
] as const;

/** The first record whose role or job is not there. An unreadable record may be the one that is meant. */
export function brokenLinkIn({ records, unreadable }: Archive): RecordProblem | undefined {
  for (const { code, field, target } of LINKS) {
    if (unreadable.some(({ collection }) => collection === target)) continue;
    const known = new Set<unknown>([undefined, null, ...records[target].map(({ id }) => id)]);
    for (const collection of COLLECTIONS) {
      const linked: readonly { id: string; roleId?: unknown; jobId?: unknown }[] = records[collection];
      const index = linked.findIndex((record) => !known.has(record[field]));
      if (index >= 0) return { code, collection, position: index + 1, field };
    }
  }
  return undefined;
}
