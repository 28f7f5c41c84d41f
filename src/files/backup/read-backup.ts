import { array, mixed, object, string } from 'yup';
import * as field from '../../model/fields';
import type { Timestamp } from '../../model/fields';
import { formatAfter, upgrade, UPGRADES, type LooseRecords, type Upgrade } from '../../model/format';
import { chunksOf } from '../../model/lists';
import { COLLECTIONS, MAX_SHIFTS, type Archive, type Collection } from '../../model/records';
import type { Steps } from '../../model/steps';
import { badRecordIn, brokenLinkIn, type RecordProblem } from './check-records';
import { APP_NAME, checksumWith, OPENING, RECORDS_A_STEP } from './write-backup';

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
  // Upgrades leave these alone, so one may be of a collection that only an older format had.
  unreadable: array(
    object({ collection: string<Collection>().defined(), id: string().defined(), text: string().defined() }),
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
    yield 0;
  }
  return checksum;
}

/** Why a text is not JSON. */
function causeOfBadSyntax(text: string): 'empty' | 'foreign' | 'cutOff' | 'edited' {
  if (text === '') return 'empty';
  if (!OPENING.startsWith(text) && !text.slice(0, 100).includes(`"${APP_NAME}"`)) return 'foreign';
  return text.includes('"unreadable":') && /]\s*}$/.test(text.slice(-20)) ? 'edited' : 'cutOff';
}

function* checked(file: unknown, upgrades: readonly Upgrade[]): Steps<Backup | BackupProblem> {
  if (!markSchema.isValidSync(file, { strict: true })) return { code: 'foreign' };
  if (file.format > formatAfter(upgrades)) return { code: 'newer' };
  if (!fileSchema.isValidSync(file, { strict: true })) return { code: 'edited' };
  if ((file.records.shifts?.length ?? 0) > MAX_SHIFTS) return { code: 'tooManyShifts' };

  const isIntact = file.checksum === (yield* checksumOf([...Object.values(file.records), file.unreadable].flat()));
  // An upgrade step may trust its input. With none to run, a fault in a record is the more useful thing to report.
  if (!isIntact && file.format < formatAfter(upgrades)) return { code: 'edited' };

  const records = upgrade(file.records, file.format, upgrades);
  if (Object.keys(records).length > COLLECTIONS.length) return { code: 'edited' };
  const backup = { records, unreadable: file.unreadable, madeAt: file.madeAt };
  return (yield* badRecordIn(records)) ?? brokenLinkIn(backup) ?? (isIntact ? backup : { code: 'edited' });
}

/** Checks the whole of a backup and brings it to today's format, or says what is wrong with it. */
export function* readBackup(text: string, upgrades = UPGRADES): Steps<Backup | BackupProblem> {
  const file = parsed(text);
  if (file === undefined) return { code: causeOfBadSyntax(text.trim()) };
  try {
    return yield* checked(file, upgrades);
  } catch {
    // JSON can be read to a depth at which looking through it overflows the stack.
    return { code: 'edited' };
  }
}
