import type { Sql } from '../device/device';
import { chunksOf } from '../model/lists';
import { COLLECTIONS, type Collection } from '../model/records';
import type { OnProgress } from '../model/steps';
import { oneAtATime } from './queue';
import { UNDATED, type Row } from './row';

/** Few enough for SQLite's limit on parameters, and for the screen to be drawn between statements. */
export const ROWS_AT_ONCE = 250;

const COLUMNS = ['collection', 'id', 'sortKey', 'data', 'checksum', 'revision', 'writtenAt'] as const;

/** One statement of a transaction. */
export type Write = (sql: Sql) => Promise<unknown>;

const marks = (count: number, mark = '?'): string => Array<string>(count).fill(mark).join();

export const createTable: Write[] = [
  (sql) =>
    sql.run(`CREATE TABLE records (
      collection TEXT NOT NULL, id TEXT NOT NULL, sortKey TEXT NOT NULL, data TEXT NOT NULL,
      checksum INTEGER NOT NULL, revision TEXT NOT NULL, writtenAt REAL NOT NULL, PRIMARY KEY (collection, id))`),
  (sql) => sql.run('CREATE INDEX records_in_order ON records (collection, sortKey, id)'),
];

export const clearTable: Write = (sql) => sql.run('DELETE FROM records');

export const setFormat =
  (format: number): Write =>
  (sql) =>
    sql.run(`PRAGMA user_version = ${format}`);

export const putRows = (rows: readonly Row[]): Write[] =>
  chunksOf(rows, ROWS_AT_ONCE).map((chunk) => (sql) => {
    const values = chunk.flatMap((row) => COLUMNS.map((column) => row[column]));
    return sql.run(
      `INSERT OR REPLACE INTO records VALUES ${marks(chunk.length, `(${marks(COLUMNS.length)})`)}`,
      values,
    );
  });

export const deleteRows = (collection: Collection, ids: readonly string[]): Write[] =>
  chunksOf(ids, ROWS_AT_ONCE).map(
    (chunk) => (sql) =>
      sql.run(`DELETE FROM records WHERE collection = ? AND id IN (${marks(chunk.length)})`, [collection, ...chunk]),
  );

interface Scan {
  /** Both are included. Sort keys are ASCII, so SQLite and JavaScript order them alike. */
  from?: string;
  to?: string;
  descending?: boolean;
  /** Later pages grow, so a search for a few rows reads few unless it must. */
  firstPage?: number;
}

/** The database's one table. Its work runs in a single queue, so no read ever sees half of a transaction. */
export class Table {
  private readonly queue = oneAtATime();

  constructor(private readonly sql: Sql) {}

  private inTurn<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.queue(() => work(this.sql));
  }

  private async numberFrom(query: string): Promise<number> {
    const [row] = await this.inTurn((sql) => sql.all<{ value: number | null }>(`SELECT (${query}) AS value`));
    return row?.value ?? 0;
  }

  isBlank = async () => (await this.numberFrom('SELECT count(*) FROM sqlite_master')) === 0;
  /** 0 for a new database. */
  format = () => this.numberFrom('SELECT user_version FROM pragma_user_version');
  fileBytes = () => this.numberFrom('SELECT page_count * page_size FROM pragma_page_count, pragma_page_size');
  dataBytes = () => this.numberFrom('SELECT sum(length(CAST(data AS BLOB))) FROM records');
  shiftCount = () => this.numberFrom("SELECT count(*) FROM records WHERE collection = 'shifts'");

  /** Includes those that only an older format has. */
  async collections(): Promise<Collection[]> {
    const rows = await this.inTurn((sql) => sql.all<Row>('SELECT DISTINCT collection FROM records'));
    return rows.map((row) => row.collection);
  }

  async find(collection: Collection, ids: readonly string[]): Promise<Row[]> {
    const pages = chunksOf(ids, ROWS_AT_ONCE).map((chunk) => {
      const query = `SELECT * FROM records WHERE collection = ? AND id IN (${marks(chunk.length)})`;
      return this.inTurn((sql) => sql.all<Row>(query, [collection, ...chunk]));
    });
    return (await Promise.all(pages)).flat();
  }

  undated(): Promise<Row[]> {
    const query = `SELECT * FROM records WHERE sortKey = ? AND collection IN (${marks(COLLECTIONS.length)})`;
    return this.inTurn((sql) => sql.all<Row>(query, [UNDATED, ...COLLECTIONS]));
  }

  /** Hands over rows in order, a page at a time, for as long as `take` asks for more. */
  scan(collection: Collection, scan: Scan, take: (page: Row[]) => boolean): Promise<void> {
    const { from = '', to = '\uffff', descending = false, firstPage = ROWS_AT_ONCE } = scan;
    const query = descending
      ? 'WHERE collection = ? AND (sortKey, id) < (?, ?) AND sortKey >= ? ORDER BY sortKey DESC, id DESC LIMIT ?'
      : 'WHERE collection = ? AND (sortKey, id) > (?, ?) AND sortKey <= ? ORDER BY sortKey, id LIMIT ?';
    return this.inTurn(async (sql) => {
      let past = descending ? { sortKey: to, id: '\uffff' } : { sortKey: from, id: '' };
      for (let size = firstPage; ; size *= 4) {
        const pageSize = Math.min(size, ROWS_AT_ONCE);
        const values = [collection, past.sortKey, past.id, descending ? from : to, pageSize];
        const page = await sql.all<Row>(`SELECT * FROM records ${query}`, values);
        const last = page[pageSize - 1];
        if (!take(page) || !last) return;
        past = last;
      }
    });
  }

  commit(writes: readonly Write[], onProgress?: OnProgress): Promise<void> {
    return this.inTurn(async (sql) => {
      try {
        await sql.run('BEGIN IMMEDIATE');
        for (const [index, write] of writes.entries()) {
          onProgress?.(index / writes.length);
          await write(sql);
        }
        await sql.run('COMMIT');
      } catch (error) {
        // After some faults, such as a full disk, SQLite has rolled back already and refuses to do it again.
        await Promise.allSettled([sql.run('ROLLBACK')]);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.inTurn((sql) => sql.close());
  }
}
