import { chunksOf } from '../model/lists';
import { COLLECTIONS, NO_RECORDS, type Archive } from '../model/records';
import type { OnProgress } from '../model/steps';
import { isReadable, rowFor, rowForUnreadable } from './row';
import { clearTable, putRows, ROWS_AT_ONCE, type Table, type Write } from './table';

export async function readArchive(table: Table, onProgress?: OnProgress): Promise<Archive> {
  const archive: Archive = { records: NO_RECORDS, unreadable: [] };
  const shiftCount = await table.shiftCount();
  for (const collection of await table.collections()) {
    const records: unknown[] = [];
    await table.scan(collection, {}, (page) => {
      for (const row of page) {
        if (isReadable(row)) records.push(JSON.parse(row.data));
        else archive.unreadable.push({ collection, id: row.id, text: row.data });
      }
      if (collection === 'shifts') onProgress?.(records.length / shiftCount);
      return true;
    });
    archive.records = { ...archive.records, [collection]: records };
  }
  return archive;
}

/** The writes that leave this archive in the table, and nothing else. Rows are made only as their turn comes. */
export const replaceWith = ({ records, unreadable }: Archive): Write[] => [
  clearTable,
  ...putRows(unreadable.map(rowForUnreadable)),
  ...COLLECTIONS.flatMap((name) =>
    chunksOf<object>(records[name], ROWS_AT_ONCE).map((chunk): Write => async (sql) => {
      for (const write of putRows(chunk.map((record) => rowFor(name, record)))) await write(sql);
    }),
  ),
];
