import { array, mixed, object, string } from 'yup';
import * as field from '../../model/fields';
import type { Timestamp } from '../../model/fields';
import { formatAfter, upgrade, UPGRADES, type LooseRecords } from '../../model/format';
import { chunksOf } from '../../model/lists';
import { COLLECTIONS, MAX_SHIFTS, type Archive, type Records } from '../../model/records';
import type { Steps } from '../../model/steps';
import { badRecordIn, brokenLinkIn, type RecordProblem } from './check-records';
import { APP_NAME, checksumWith, RECORDS_A_STEP } from './write-backup';

export type BackupProblem =
  { code: 'empty' | 'cutOff' | 'foreign' | 'newer' | 'edited' | 'tooLarge' | 'tooManyShifts' } | RecordProblem;

export interface Backup extends Archive {
  madeAt: Timestamp;
}

const isLists = (value: unknown): value is LooseRecords =>
  typeof value === 'object' && value !== null && Object.values(value).every(Array.isArray);

const markSchema = object({ app: field.oneOf([APP_NAME]), format: field.whole.min(1) }).defined();

const fileSchema = markSchema.shape({
  madeAt: field.timestamp,
  checksum: field.whole,
  records: mixed(isLists).defined(),
  unreadable: array(
    object({ collection: field.oneOf(COLLECTIONS), id: string().defined(), text: string().defined() }),
  ).defined(),
});

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function* checksumOf(items: readonly unknown[]): Steps<number> {
  let checksum = 0;
  for (const chunk of chunksOf(items, RECORDS_A_STEP)) {
    checksum = checksumWith(
      checksum,
      chunk.map((item) => JSON.stringify(item)),
    );
    yield 1;
  }
  return checksum;
}

/** Checks the whole of a backup and brings it to today's format, or says what is wrong with it. */
export function* readBackup(text: string, upgrades = UPGRADES): Steps<Backup | BackupProblem> {
  if (!/\S/.test(text)) return { code: 'empty' };
  const file = parsed(text);
  if (file === undefined) return { code: text.slice(0, 100).includes(`"${APP_NAME}"`) ? 'cutOff' : 'foreign' };
  if (!markSchema.isValidSync(file, { strict: true })) return { code: 'foreign' };
  if (file.format > formatAfter(upgrades)) return { code: 'newer' };
  if (!fileSchema.isValidSync(file, { strict: true })) return { code: 'edited' };
  if ((file.records.shifts?.length ?? 0) > MAX_SHIFTS) return { code: 'tooManyShifts' };

  const isIntact = function* (): Steps<boolean> {
    return file.checksum === (yield* checksumOf([...Object.values(file.records), file.unreadable].flat()));
  };
  // An upgrade step may trust its input. With none to run, a fault in a record is the more useful thing to report.
  const isOlder = file.format < formatAfter(upgrades);
  if (isOlder && !(yield* isIntact())) return { code: 'edited' };

  const records = upgrade(file.records, file.format, upgrades);
  if (Object.keys(records).sort().join() !== [...COLLECTIONS].sort().join()) return { code: 'edited' };
  const backup = { records: records as unknown as Records, unreadable: file.unreadable, madeAt: file.madeAt };
  const problem = (yield* badRecordIn(records)) ?? brokenLinkIn(backup);
  return problem ?? (isOlder || (yield* isIntact()) ? backup : { code: 'edited' });
}
