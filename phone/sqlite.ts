import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../src/device/device';

export async function openSqlite(fileName: string): Promise<Sql> {
  const database = await openDatabaseAsync(fileName);
  return {
    run: (statement, values = []) => database.runAsync(statement, values),
    all: (statement, values = []) => database.getAllAsync(statement, values),
    close: () => database.closeAsync(),
  };
}
