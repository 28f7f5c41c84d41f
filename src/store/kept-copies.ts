import type { Device, Sql } from '../device/device';
import type { Id, Timestamp } from '../model/fields';
import { oneAtATime } from './queue';

export interface KeptCopy {
  id: Id;
  keptAt: Timestamp;
  shiftCount: number;
}

const inTurn = oneAtATime();

/** Backups of what each restore replaced. They have a file of their own, so they outlive a damaged database. */
export function keptCopies(device: Pick<Device, 'openSql'>) {
  const withCopies = <Result>(work: (sql: Sql) => Promise<Result>) =>
    inTurn(async () => {
      const sql = await device.openSql('copies');
      try {
        await sql.all('PRAGMA secure_delete = ON');
        await sql.run(
          'CREATE TABLE IF NOT EXISTS copies (id TEXT PRIMARY KEY, keptAt TEXT, shiftCount INTEGER, text TEXT)',
        );
        return await work(sql);
      } finally {
        await sql.close();
      }
    });

  return {
    /** Newest first. */
    list: () => withCopies((sql) => sql.all<KeptCopy>('SELECT id, keptAt, shiftCount FROM copies ORDER BY rowid DESC')),

    keep: ({ id, keptAt, shiftCount }: KeptCopy, text: string) =>
      withCopies((sql) => sql.run('INSERT INTO copies VALUES (?, ?, ?, ?)', [id, keptAt, shiftCount, text])),

    async textOf(id: Id): Promise<string> {
      const [copy] = await withCopies((sql) => sql.all<{ text: string }>('SELECT text FROM copies WHERE id = ?', [id]));
      return copy?.text ?? '';
    },

    remove: (id: Id) => withCopies((sql) => sql.run('DELETE FROM copies WHERE id = ?', [id])),
  };
}
