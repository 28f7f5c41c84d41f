import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import type { Device, Sql, TextFile } from '../../src/device/device';

export interface NodeDevice extends Device {
  /** Holds every file that the app keeps. */
  folder: string;
  /** The files that were handed to the share sheet, oldest first. */
  shared: TextFile[];
  /** Deletes the folder. */
  discard: () => void;
}

/** A phone answers through a promise, and never throws at the call. */
const later = <Result>(work: () => Result): Promise<Result> => Promise.resolve().then(work);

function openFile(path: string): Sql {
  const database = new Database(path);
  return {
    run: (statement, values) => later(() => database.run(statement, values)),
    all: (statement, values) => later(() => database.all(statement, values) as never[]),
    close: () => later(() => database.close()),
  };
}

/** A phone in New York on 8 January 2027, with real SQLite files in a folder. Its user backs out of the picker. */
export function nodeDevice(folder = mkdtempSync(join(tmpdir(), 'shift-pay-audit-'))): NodeDevice {
  const shared: TextFile[] = [];
  const isRecords = (name: string) => name.startsWith('records.db');
  const remove = (name: string) => rmSync(join(folder, name), { recursive: true, force: true });

  function moveRecords(from: string, to: string) {
    for (const name of readdirSync(from).filter(isRecords)) renameSync(join(from, name), join(to, name));
  }

  function setAside() {
    const aside = mkdtempSync(join(folder, 'set-aside-'));
    moveRecords(folder, aside);
    return () =>
      later(() => {
        readdirSync(folder).filter(isRecords).forEach(remove);
        moveRecords(aside, folder);
      });
  }

  function deleteOthers() {
    for (const name of readdirSync(folder)) if (!isRecords(name)) remove(name);
  }

  return {
    folder,
    shared,
    discard: () => remove('.'),
    openSql: (name) => later(() => openFile(join(folder, `${name}.db`))),
    setDatabaseAside: () => later(setAside),
    deleteOtherFiles: () => later(deleteOthers),
    now: () => new Date('2027-01-08T23:00:00.000Z'),
    newId: randomUUID,
    locale: () => ({
      languages: ['en'],
      country: 'US',
      currency: 'USD',
      zone: 'America/New_York',
      uses24HourClock: false,
    }),
    shareFile: (file) => later(() => void shared.push(file)),
    shareText: () => Promise.resolve(true),
    sharePdf: () => Promise.resolve(),
    pickFile: () => Promise.resolve(undefined),
  };
}
