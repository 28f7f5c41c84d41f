import fs from 'node:fs';
import { join } from 'node:path';
import { openStore, type Store } from '../../src/store/store';
import type { NodeDevice } from '../../tests/support/node-device';

/**
 * Opens the store after its process was killed. A phone's SQLite uses the system's file locks, while node-sqlite3-wasm
 * locks by making a folder. That folder outlives a killed process. And when SQLite asks whether another writer is at
 * work, the library finds its own folder and says yes, so SQLite would never roll back the journal.
 */
export async function reopen(device: NodeDevice): Promise<Store> {
  const lock = join(device.folder, 'records.db.lock');
  fs.rmSync(lock, { recursive: true, force: true });
  const { accessSync } = fs;
  fs.accessSync = (path, mode) => {
    if (path === lock) throw new Error('No other process holds the lock.');
    accessSync(path, mode);
  };
  try {
    return await openStore(device);
  } finally {
    fs.accessSync = accessSync;
  }
}
