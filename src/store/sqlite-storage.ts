import {
  INTERNAL_STORAGE_NAME,
  RXDB_VERSION,
  type RxStorage,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import type { OnProgress } from '../model/steps';
import type { Row } from './row';
import { sqliteCollection, type PendingWrite, type Stored } from './sqlite-collection';
import type { Table } from './table';

export interface SqliteStorage extends RxStorage<object, object> {
  /** RxDB has no transactions. This holds back the writes that `work` makes, then commits them as one. */
  together(work: () => Promise<void>, onProgress?: OnProgress): Promise<void>;
}

/** An RxDB storage over the app's own table, since RxDB has no free one that is fit for a phone. */
export function sqliteStorage(table: Table, onUnreadable: (row: Row) => void): SqliteStorage {
  let held: PendingWrite[] | undefined;

  async function commit(pending: PendingWrite[], onProgress?: OnProgress) {
    await table.commit(
      pending.flatMap(({ writes }) => writes),
      onProgress,
    );
    for (const { announce } of pending) announce();
  }

  async function submit(pending: PendingWrite) {
    if (held) held.push(pending);
    else await commit([pending]);
  }

  // RxDB's own bookkeeping is rebuilt in memory at each launch. Opening then writes nothing, and works on a full disk.
  const createStorageInstance = async (params: RxStorageInstanceCreationParams<Stored, object>) =>
    params.collectionName === INTERNAL_STORAGE_NAME
      ? getRxStorageMemory().createStorageInstance(params)
      : sqliteCollection(params, { table, submit, onUnreadable });

  return {
    name: 'app-sqlite',
    rxdbVersion: RXDB_VERSION,
    createStorageInstance: createStorageInstance as SqliteStorage['createStorageInstance'],
    async together(work, onProgress) {
      const pending: PendingWrite[] = (held = []);
      await work().finally(() => (held = undefined));
      await commit(pending, onProgress);
    },
  };
}
