import {
  categorizeBulkWriteRows,
  getQueryMatcher,
  getSortComparator,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import type { Collection } from '../model/records';
import { isReadable, movedAside, rowFor, sortFieldOf, type Row } from './row';
import { deleteRows, putRows, type Table, type Write } from './table';

export interface Stored {
  id: string;
}

type Document = RxDocumentData<Stored>;

/** A bulk write that is ready to commit. `announce` tells RxDB's live queries of it, so it must wait for the commit. */
export interface PendingWrite {
  writes: Write[];
  announce: () => void;
}

export interface CollectionHost {
  table: Table;
  submit: (pending: PendingWrite) => Promise<void>;
  onUnreadable: (row: Row) => void;
}

export function recordIn({ _rev, _meta, _deleted, _attachments, ...record }: Document): Stored {
  return record;
}

const metadata = (revision: string, writtenAt: number) => ({
  _rev: revision,
  _meta: { lwt: writtenAt },
  _deleted: false,
  _attachments: {},
});

/** RxDB fills in the revision and the time as it writes. */
export const documentFor = (record: Stored): Document => ({ ...record, ...metadata('', 1) });

/** Adds to the parsed record, since copying each one is a large part of a long read. */
const documentIn = (row: Row): Document =>
  Object.assign(JSON.parse(row.data) as Stored, metadata(row.revision, row.writtenAt));

/** One RxDB collection in the table. Nothing replicates, so a removed document is erased and leaves no tombstone. */
export function sqliteCollection(
  { databaseName, collectionName, schema, options }: RxStorageInstanceCreationParams<Stored, object>,
  { table, submit, onUnreadable }: CollectionHost,
): RxStorageInstance<Stored, object, object> {
  const collection = collectionName as Collection;
  const field = sortFieldOf(collection);
  const changes = new Subject<EventBulk<RxStorageChangeEvent<Document>, unknown>>();

  function documentsIn(rows: Row[]): Document[] {
    return rows.flatMap((row) => {
      if (isReadable(row)) return documentIn(row);
      onUnreadable(row);
      return [];
    });
  }

  async function query({ query: wanted, queryPlan: plan }: PreparedQuery<Stored>) {
    const boundIn = (keys: unknown[]) => {
      const key = keys[plan.index.indexOf(field)];
      return typeof key === 'string' ? key : undefined;
    };
    const order = wanted.sort.flatMap((part) => Object.entries(part));
    const direction = order[0]?.[1];
    const inOrder = order.every(([name, way], index) => name === (index === 0 ? field : 'id') && way === direction);
    const end = wanted.skip + (wanted.limit ?? Infinity);
    const enough = inOrder ? end : Infinity;

    const matches = getQueryMatcher(schema, wanted);
    const found: Document[] = [];
    const range = { from: boundIn(plan.startKeys), to: boundIn(plan.endKeys) };
    const paging = { descending: direction === 'desc', firstPage: enough };
    await table.scan(collection, { ...range, ...paging }, (page) => {
      found.push(...documentsIn(page).filter(matches));
      return found.length < enough;
    });
    if (!inOrder) found.sort(getSortComparator(schema, wanted));
    return { documents: found.slice(wanted.skip, end) };
  }

  async function bulkWrite(rows: BulkWriteRow<Stored>[], context: string) {
    const ids = rows.map((row) => row.document.id);
    const present = await table.find(collection, ids);
    const stored = new Map(documentsIn(present).map((found) => [found.id, found]));
    const sorted = categorizeBulkWriteRows<Stored>(instance, 'id', stored, rows, context);
    const written = [...sorted.bulkInsertDocs, ...sorted.bulkUpdateDocs].map((row) => row.document);
    const kept = written.filter((each) => !each._deleted);
    const removed = written.filter((each) => each._deleted).map(({ id }) => id);
    await submit({
      writes: [
        ...putRows(present.filter(({ id }) => !stored.has(id)).map(movedAside)),
        ...deleteRows(collection, removed),
        ...putRows(kept.map((each) => rowFor(collection, recordIn(each), each._rev, each._meta.lwt))),
      ],
      announce() {
        if (sorted.eventBulk.events.length > 0) changes.next(sorted.eventBulk);
      },
    });
    return { error: sorted.errors };
  }

  const instance: RxStorageInstance<Stored, object, object> = {
    databaseName,
    collectionName,
    schema,
    options,
    internals: {},
    query,
    bulkWrite,
    findDocumentsById: async (ids) => documentsIn(await table.find(collection, ids)),
    count: async (prepared) => ({ count: (await query(prepared)).documents.length, mode: 'fast' }),
    changeStream: () => changes,
    cleanup: () => Promise.resolve(true),
    getAttachmentData: () => Promise.reject(new Error('Records have no attachments.')),
    remove: () => Promise.reject(new Error('Collections are emptied together, by replacing the archive.')),
    close() {
      changes.complete();
      return Promise.resolve();
    },
  };
  return instance;
}
