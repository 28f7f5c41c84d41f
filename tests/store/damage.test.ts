import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { firstValueFrom } from 'rxjs';
import { monthOf } from '../../src/model/calendar';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { backUp, checkBackup, restore, restoreOverDamaged } from '../../src/screens/backup/backups';
import { watchEntries, watchSetup } from '../../src/screens/data/load';
import { NewerFormatError } from '../../src/store/faults';
import { openStore } from '../../src/store/store';
import { dailyShifts, JOB, recordsWith, ROLE } from '../support/stored-records';
import { archiveOn, deviceHolding, filesHolding, newDevice, runSql, withStore } from '../support/stores';

const records = recordsWith({
  settings: [{ ...DEFAULT_SETTINGS, workerName: 'Ana' }],
  roles: [ROLE, { ...ROLE, id: 'clerk', name: 'Clerk' }],
  shifts: dailyShifts(31),
});
const fileOf = (device) => join(device.folder, 'records.db');

describe.each([
  ['is garbage', (device) => writeFileSync(fileOf(device), 'garbage '.repeat(900)), /not a database/],
  ['is cut in half', (device) => truncateSync(fileOf(device), statSync(fileOf(device)).size / 2), /malformed/],
  ['is cut within its header', (device) => truncateSync(fileOf(device), 50), /malformed|not a database/],
  ['has lost its table', (device) => runSql(device, 'DROP TABLE records'), /no such table/],
  ['has lost its format', (device) => runSql(device, 'PRAGMA user_version = 0'), /no format/],
  [
    'is foreign',
    (device) =>
      runSql(device, 'ALTER TABLE records RENAME TO other', 'DROP INDEX records_in_order', 'PRAGMA user_version = 0'),
    /no format/,
  ],
  ['is of a newer format', (device) => runSql(device, 'PRAGMA user_version = 999'), NewerFormatError],
])('a database that %s', (_, damage, fault) => {
  test('is refused at each launch and left untouched, and a restore sets it aside', async () => {
    const device = await deviceHolding(records);
    await damage(device);
    const damaged = readFileSync(fileOf(device));
    await expect(archiveOn(device)).rejects.toThrow(fault);
    await expect(openStore(device)).rejects.toThrow(fault);
    expect(readFileSync(fileOf(device)).equals(damaged)).toBe(true);

    await restoreOverDamaged(device, { records, unreadable: [] });
    expect((await archiveOn(device)).records).toEqual(records);
    expect(filesHolding(device, damaged)).toContainEqual(expect.stringMatching(/^set-aside/));
  });
});

/** What the screens are given at a launch. */
const shownOn = (device) =>
  withStore(device, async (store) => {
    const setup = await firstValueFrom(watchSetup(store, 'USD'));
    const { shifts } = await firstValueFrom(watchEntries(store, setup.jobs, monthOf('2027-01-01')));
    const unreadable = await firstValueFrom(store.unreadableCount);
    return {
      unreadable,
      shifts: shifts.length,
      roles: setup.roles.length,
      job: setup.job.id,
      name: setup.settings.workerName,
    };
  });

describe.each([
  ['shifts', { shifts: 30 }],
  ['roles', { roles: 1 }],
  ['jobs', {}],
  ['settings', { name: '' }],
])('one unreadable record among the %s', (collection, loss) => {
  const [record] = records[collection];
  const json = JSON.stringify(record);
  const text = `${json.slice(0, -9)}#########`;
  const shown = { unreadable: 1, shifts: 31, roles: 2, job: JOB.id, name: 'Ana', ...loss };

  async function damagedDevice() {
    const device = await deviceHolding(records);
    writeFileSync(fileOf(device), readFileSync(fileOf(device), 'latin1').replace(json, text), 'latin1');
    return device;
  }

  test('is reported, hides no others, and reaches a new phone as it is', async () => {
    const [old, fresh] = [await damagedDevice(), newDevice()];
    expect(await shownOn(old)).toEqual(shown);

    await withStore(old, (store) => backUp(old, store));
    const backup = await checkBackup(old.shared[0].text);
    await withStore(fresh, async (store) => restore(fresh, store, await store.readArchive(), backup));
    expect((await archiveOn(fresh)).unreadable).toEqual([{ collection, id: record.id, text }]);
    expect(await shownOn(fresh)).toEqual(shown);
  });

  test('outlives a save under its id', async () => {
    const device = await damagedDevice();
    await withStore(device, (store) => store.apply({ put: { [collection]: [record] } }));
    const archive = await archiveOn(device);
    expect(archive.records[collection]).toEqual(records[collection]);
    expect(archive.unreadable).toMatchObject([{ collection, text }]);
    expect(await shownOn(device)).toMatchObject({ unreadable: 1 });
  });
});
