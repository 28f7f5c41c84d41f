import type { Device } from '../../device/device';
import { readBackup } from '../../files/backup/read-backup';
import { writeBackup } from '../../files/backup/write-backup';
import type { Archive } from '../../model/records';
import { DEFAULT_SETTINGS, type Settings } from '../../model/settings';
import { partOf, type OnProgress } from '../../model/steps';
import { dateAt } from '../../model/zone';
import { keptCopies } from '../../store/kept-copies';
import { openStore, type Store } from '../../store/store';
import { runSteps } from '../data/run-steps';

async function shareBackup(device: Device, store: Store, now: Date, onProgress?: OnProgress): Promise<void> {
  const madeAt = now.toISOString();
  const { records, unreadable } = await store.readArchive(partOf(onProgress, 0, 0.5));
  const settings = records.settings.map((each) => ({ ...each, lastBackupAt: madeAt, unbackedSince: null }));
  const archive = { records: { ...records, settings }, unreadable };
  await device.shareFile({
    name: `shift-pay-backup_${dateAt(now, device.locale().zone)}.json`,
    mimeType: 'application/json',
    text: await runSteps(writeBackup(archive, madeAt), partOf(onProgress, 0.5, 1)),
  });
}

async function changeSettings(store: Store, change: Partial<Settings>): Promise<void> {
  const settings = (await store.find('settings', { id: 'settings' })) ?? DEFAULT_SETTINGS;
  await store.apply({ put: { settings: [{ ...settings, ...change }] } });
}

/** Shares a backup of everything, and notes that one was made. A save made meanwhile still counts as not backed up. */
export async function backUp(device: Device, store: Store, onProgress?: OnProgress): Promise<void> {
  const now = device.now();
  const noted: Partial<Settings> = { lastBackupAt: now.toISOString(), unbackedSince: null };
  const watching = store.changed.subscribe(() => (noted.unbackedSince = now.toISOString()));
  await shareBackup(device, store, now, onProgress).finally(() => watching.unsubscribe());
  // The backup is made even if a full disk keeps it from being noted.
  await Promise.allSettled([changeSettings(store, noted)]);
}

export const checkBackup = (text: string, onProgress?: OnProgress) => runSteps(readBackup(text), onProgress);

/** Puts an archive in place of the `current` one, which is kept first. */
export async function restore(
  device: Device,
  store: Store,
  current: Archive,
  archive: Archive,
  onProgress?: OnProgress,
): Promise<void> {
  const copies = keptCopies(device);
  const copy = { id: device.newId(), keptAt: device.now().toISOString(), shiftCount: current.records.shifts.length };
  await copies.keep(copy, await runSteps(writeBackup(current, copy.keptAt), partOf(onProgress, 0, 0.3)));
  try {
    await store.replaceArchive(archive, partOf(onProgress, 0.3, 1));
  } catch (error) {
    await Promise.allSettled([copies.remove(copy.id)]);
    throw error;
  }
}

/** Puts an archive in place of a database that cannot be read, which is set aside. No store may have it open. */
export async function restoreOverDamaged(device: Device, archive: Archive, onProgress?: OnProgress): Promise<void> {
  const putBack = await device.setDatabaseAside();
  try {
    const store = await openStore(device);
    await store.replaceArchive(archive, onProgress).finally(store.close);
  } catch (error) {
    await putBack();
    throw error;
  }
}
