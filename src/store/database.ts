import { str as crc32 } from 'crc-32';
import {
  createRxDatabase,
  defaultCacheReplacementPolicyMonad,
  randomToken,
  type RxCollection,
  type RxDatabase,
  type RxJsonSchema,
  type RxStorage,
} from 'rxdb/plugins/core';
import { forEachCollection, type Collection } from '../model/records';
import { sortFieldOf } from './row';
import type { Stored } from './sqlite-collection';

export type Database = RxDatabase<Record<Collection, RxCollection<Stored>>>;

/** Enough for the periods that a user steps between. RxDB's own 100 would keep a whole export in memory. */
const cacheReplacementPolicy = defaultCacheReplacementPolicyMonad(16, 30_000);

/** RxDB needs only the keys. Each record's whole shape is declared once, in its yup schema. */
function keysOf(collection: Collection): RxJsonSchema<Stored> {
  const key = { type: 'string', maxLength: 64 } as const;
  const field = sortFieldOf(collection);
  const properties = { id: key, [field]: key };
  return { version: 0, type: 'object', primaryKey: 'id', properties, required: ['id'], indexes: [field] };
}

export async function createDatabase(storage: RxStorage<object, object>): Promise<Database> {
  const database: Database = await createRxDatabase({
    name: `records-${randomToken()}`,
    storage,
    multiInstance: false,
    eventReduce: true,
    // Hermes has no `crypto`, and RxDB hashes nothing here but its schemas.
    hashFunction: (input) => Promise.resolve(String(crc32(input as string))),
  });
  await database.addCollections(forEachCollection((name) => ({ schema: keysOf(name), cacheReplacementPolicy })));
  return database;
}
