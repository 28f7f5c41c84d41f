import type { Device } from '../device/device';
import { formatAfter, upgrade, type Upgrade } from '../model/format';
import { newJob } from '../model/job';
import { NO_RECORDS, type Archive } from '../model/records';
import { readArchive, replaceWith } from './archive';
import { NewerFormatError } from './faults';
import type { Row } from './row';
import { createTable, setFormat, Table } from './table';

/** A new user's data: the first job, which is made silently. */
export function freshArchive({ newId, now, locale }: Device): Archive {
  const job = newJob({ id: newId(), currency: locale().currency, createdAt: now().toISOString() });
  return { records: { ...NO_RECORDS, jobs: [job] }, unreadable: [] };
}

async function bringUpToDate(table: Table, device: Device, upgrades: readonly Upgrade[]): Promise<void> {
  const stored = await table.format();
  const current = formatAfter(upgrades);
  if (stored === current) return;
  if (stored > current) throw new NewerFormatError();
  if (stored > 0) {
    const { records, unreadable } = await readArchive(table);
    const upgraded = { records: upgrade(records, stored, upgrades), unreadable };
    return table.commit([...replaceWith(upgraded), setFormat(current)]);
  }
  if (!(await table.isBlank())) throw new Error('The database holds tables but names no format.');
  return table.commit([...createTable, ...replaceWith(freshArchive(device)), setFormat(current)]);
}

/** The table in today's format, and the unreadable rows that no search by date would meet. */
export async function openTable(
  device: Device,
  upgrades: readonly Upgrade[],
): Promise<{ table: Table; undated: Row[] }> {
  const sql = await device.openSql('records');
  const table = new Table(sql);
  try {
    // Without this, a deleted note stays in the file's free pages.
    await sql.all('PRAGMA secure_delete = ON');
    // Without this, a battery that dies just after a commit can bring the journal back, which undoes the save.
    await sql.all('PRAGMA synchronous = EXTRA');
    await bringUpToDate(table, device, upgrades);
    return { table, undated: await table.undated() };
  } catch (error) {
    await table.close();
    throw error;
  }
}
