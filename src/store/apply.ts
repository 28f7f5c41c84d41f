import { addUp, chunksOf } from '../model/lists';
import {
  COLLECTIONS,
  forEachCollection,
  MAX_BACKUP_BYTES,
  MAX_SHIFTS,
  SCHEMAS,
  type Changes,
  type Collection,
  type Records,
} from '../model/records';
import { partOf, type OnProgress } from '../model/steps';
import type { Database } from './database';
import { StoreFullError } from './faults';
import { documentFor, recordIn, type Stored } from './sqlite-collection';
import type { SqliteStorage } from './sqlite-storage';
import { ROWS_AT_ONCE, type Table } from './table';

/** What a backup adds to its records: a header, and a comma and line break for each. */
const BACKUP_OVERHEAD_BYTES = 500_000;

/** A smaller file can be near neither limit, so an ordinary save counts nothing. */
const ROOMY_BYTES = 30_000_000;

/** A record to save under an id, or nothing to remove it. */
type Edit = [id: string, record: Stored | undefined];

const bytesOf = (records: readonly Stored[]): number =>
  addUp(records, (record) => new TextEncoder().encode(JSON.stringify(record)).length);

/** Resolves to the records that were there before. */
async function write(database: Database, name: Collection, edits: Edit[]): Promise<Map<string, Stored>> {
  const { storageInstance } = database.collections[name];
  const found = await storageInstance.findDocumentsById(
    edits.map(([id]) => id),
    false,
  );
  const stored = new Map(found.map((each) => [each.id, each]));
  const rows = edits.flatMap(([id, record]) => {
    const previous = stored.get(id);
    if (!record) return previous ? { previous, document: { ...previous, _deleted: true } } : [];
    SCHEMAS[name].validateSync(record, { strict: true });
    return { previous, document: documentFor(record) };
  });
  const { error } = await storageInstance.bulkWrite(rows, 'apply');
  if (error.length > 0) throw new Error(`A write to ${name} was in conflict.`);
  return new Map(found.map((each) => [each.id, recordIn(each)]));
}

async function ensureRoom(table: Table, added: { bytes: number; shifts: number }): Promise<void> {
  if (added.bytes <= 0 || (await table.fileBytes()) + added.bytes < ROOMY_BYTES) return;
  const bytes = (await table.dataBytes()) + added.bytes + BACKUP_OVERHEAD_BYTES;
  if (bytes > MAX_BACKUP_BYTES || (await table.shiftCount()) + added.shifts > MAX_SHIFTS) throw new StoreFullError();
}

/** Saves the changes whole or not at all, and resolves to the changes that would undo them. */
export async function apply(
  { database, storage, table }: { database: Database; storage: SqliteStorage; table: Table },
  { put = {}, remove = {} }: Changes,
  onProgress?: OnProgress,
): Promise<Changes> {
  const batches = COLLECTIONS.flatMap((name) => {
    const removed = (remove[name] ?? []).map((id): Edit => [id, undefined]);
    const saved = (put[name] ?? []).map((record): Edit => [record.id, record]);
    return chunksOf([...new Map([...removed, ...saved])], ROWS_AT_ONCE).map((edits) => ({ name, edits }));
  });
  const replaced = forEachCollection<Stored[]>(() => []);
  const created = forEachCollection<string[]>(() => []);
  const added = { bytes: 0, shifts: 0 };

  async function writeAll() {
    for (const [index, { name, edits }] of batches.entries()) {
      onProgress?.(index / batches.length / 2);
      const before = await write(database, name, edits);
      const after = edits.flatMap(([, record]) => record ?? []);
      replaced[name].push(...before.values());
      created[name].push(...after.map(({ id }) => id).filter((id) => !before.has(id)));
      added.bytes += bytesOf(after) - bytesOf([...before.values()]);
      if (name === 'shifts') added.shifts += after.length - before.size;
    }
    await ensureRoom(table, added);
  }

  await storage.together(writeAll, partOf(onProgress, 0.5, 1));
  return { put: replaced as unknown as Records, remove: created };
}
