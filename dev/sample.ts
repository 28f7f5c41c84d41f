import { firstValueFrom } from 'rxjs';
import type { Device } from '../src/device/device';
import { dateAt } from '../src/model/zone';
import { openStore } from '../src/store/store';
import { sampleRecords } from './sample-records';

/** Fills the sample database, unless it has been filled before. */
export async function seedSample(device: Device): Promise<void> {
  const store = await openStore(device);
  const { zone } = device.locale();
  if ((await firstValueFrom(store.all('roles'))).length === 0) {
    await store.replaceArchive({ records: sampleRecords(dateAt(device.now(), zone), zone), unreadable: [] });
  }
  await store.close();
}
