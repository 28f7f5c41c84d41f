import { BehaviorSubject, filter, firstValueFrom, map } from 'rxjs';
import type { Device } from '../device/device';
import { formatAfter, upgrade, UPGRADES, type Upgrade } from '../model/format';
import { newJob } from '../model/job';
import { NO_RECORDS, type Archive, type Changes, type Collection } from '../model/records';
import { DEFAULT_SETTINGS } from '../model/settings';
import type { OnProgress } from '../model/steps';
import { apply } from './apply';
import { readArchive, replaceWith } from './archive';
import { createDatabase } from './database';
import { NewerFormatError } from './faults';
import { queriesOn } from './queries';
import { oneAtATime } from './queue';
import { sqliteStorage } from './sqlite-storage';
import { createTable, setFormat, Table } from './table';

export type Store = Awaited<ReturnType<typeof openStore>>;

/** Changes to these are not worth a reminder to back up, or working out a report again. */
const PASSING: readonly string[] = ['settings', 'drafts', 'clocks'] satisfies Collection[];

/** A new user's data: the first job, which is made silently. */
function freshArchive({ newId, now, locale }: Device): Archive {
  const job = newJob({ id: newId(), currency: locale().currency, createdAt: now().toISOString() });
  return { records: { ...NO_RECORDS, jobs: [job] }, unreadable: [] };
}

async function bringUpToDate(table: Table, device: Device, upgrades: readonly Upgrade[]): Promise<void> {
  const stored = await table.format();
  const current = formatAfter(upgrades);
  if (stored > current) throw new NewerFormatError();
  if (stored === 0) await table.commit([...createTable, ...replaceWith(freshArchive(device)), setFormat(current)]);
  else if (stored < current) {
    const { records, unreadable } = await readArchive(table);
    const upgraded = { ...NO_RECORDS, ...upgrade(records, stored, upgrades) };
    await table.commit([...replaceWith({ records: upgraded, unreadable }), setFormat(current)]);
  }
}

async function openTable(device: Device, upgrades: readonly Upgrade[]): Promise<Table> {
  const sql = await device.openSql('records');
  const table = new Table(sql);
  try {
    // Without this, a deleted note stays in the file's free pages.
    await sql.all('PRAGMA secure_delete = ON');
    await bringUpToDate(table, device, upgrades);
    return table;
  } catch (error) {
    await table.close();
    throw error;
  }
}

/** Opens the user's data. A database that will not open is left as it is. */
export async function openStore(device: Device, upgrades = UPGRADES) {
  const table = await openTable(device, upgrades);
  const unreadable = new BehaviorSubject(new Set<string>());
  const storage = sqliteStorage(table, (row) => unreadable.next(unreadable.value.add(`${row.collection} ${row.id}`)));
  const database = await createDatabase(storage);
  const queries = queriesOn(database);
  const inTurn = oneAtATime();
  let closing: Promise<void> | undefined;

  async function markedUnbacked(changes: Changes): Promise<Changes> {
    if (Object.keys({ ...changes.put, ...changes.remove }).every((name) => PASSING.includes(name))) return changes;
    const [settings = DEFAULT_SETTINGS] = changes.put?.settings ?? (await firstValueFrom(queries.all('settings')));
    if (settings.unbackedSince !== null) return changes;
    return {
      ...changes,
      put: { ...changes.put, settings: [{ ...settings, unbackedSince: device.now().toISOString() }] },
    };
  }

  /** Live queries do not see this, so open the store again afterwards. */
  const replaceArchive = (archive: Archive, onProgress?: OnProgress) =>
    inTurn(() => table.commit(replaceWith(archive), onProgress));

  return {
    ...queries,
    /** Emits after each save that could change a figure. */
    changed: database.eventBulks$.pipe(filter(({ collectionName = '' }) => !PASSING.includes(collectionName))),
    /** How many damaged records have been met so far. */
    unreadableCount: unreadable.pipe(map((ids) => ids.size)),

    /** Saves the changes whole or not at all, and resolves to the changes that would undo them. */
    apply: (changes: Changes, onProgress?: OnProgress) =>
      inTurn(async () => apply({ database, storage, table }, await markedUnbacked(changes), onProgress)),

    readArchive: (onProgress?: OnProgress) => inTurn(() => readArchive(table, onProgress)),
    replaceArchive,

    /** The records go last, so that a fault leaves the user with an app in which to try again. */
    async deleteEverything() {
      await device.deleteOtherFiles();
      await replaceArchive(freshArchive(device));
    },

    close: () => (closing ??= inTurn(() => database.close().then(() => table.close()))),
  };
}
