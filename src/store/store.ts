import { BehaviorSubject, distinctUntilChanged, filter, map } from 'rxjs';
import type { Device } from '../device/device';
import { UPGRADES } from '../model/format';
import type { Archive, Changes } from '../model/records';
import type { OnProgress } from '../model/steps';
import { apply } from './apply';
import { readArchive, replaceWith } from './archive';
import { createDatabase } from './database';
import { freshArchive, openTable } from './open-table';
import { queriesOn } from './queries';
import { oneAtATime } from './queue';
import { placeOf } from './row';
import { sqliteStorage } from './sqlite-storage';
import { isLasting, notingUnbacked } from './unbacked';

export type Store = Awaited<ReturnType<typeof openStore>>;

/** Opens the user's data. A database that will not open is left as it is. */
export async function openStore(device: Device, upgrades = UPGRADES) {
  const { table, undated } = await openTable(device, upgrades);
  const unreadable = new BehaviorSubject(new Set(undated.map(placeOf)));
  const storage = sqliteStorage(table, (row) => unreadable.next(unreadable.value.add(placeOf(row))));
  const database = await createDatabase(storage);
  const queries = queriesOn(database);
  const inTurn = oneAtATime();
  let closing: Promise<void> | undefined;

  /** Live queries do not see this, so open the store again afterwards. */
  const replaceArchive = (archive: Archive, onProgress?: OnProgress) =>
    inTurn(() => table.commit(replaceWith(archive), onProgress));

  return {
    ...queries,
    /** Emits after each save that could change a figure. */
    changed: database.eventBulks$.pipe(filter(({ collectionName = '' }) => isLasting(collectionName))),
    /** How many damaged records have been met so far. */
    unreadableCount: unreadable.pipe(
      map((texts) => texts.size),
      distinctUntilChanged(),
    ),

    /** Saves the changes whole or not at all, and resolves to the changes that would undo them. */
    apply: (changes: Changes, onProgress?: OnProgress) =>
      inTurn(async () => {
        const settings = await queries.find('settings', { id: 'settings' });
        return notingUnbacked(changes, settings, device.now(), (all) =>
          apply({ database, storage, table }, all, onProgress),
        );
      }),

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
