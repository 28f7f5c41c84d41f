import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readBackup } from '../../src/files/backup/read-backup';
import { UPGRADES } from '../../src/model/format';
import { finish } from '../../src/model/steps';
import { NewerFormatError } from '../../src/store/faults';
import totals from '../fixtures/format-1/totals.json';
import { totalsIn } from '../support/record-totals';
import { archiveOn, filesHolding, newDevice, sortedById } from '../support/stores';

const DATABASE = join(__dirname, '../fixtures/format-1/records.db');
const backup = readFileSync(join(__dirname, '../fixtures/format-1/backup.json'), 'utf8');

function phoneOfFormat1() {
  const device = newDevice();
  copyFileSync(DATABASE, join(device.folder, 'records.db'));
  return device;
}

test('the database and the backup of format 1 open to the same records, with the totals they were made with', async () => {
  const { records, unreadable } = await archiveOn(phoneOfFormat1());
  expect(totalsIn(records)).toMatchObject(totals);
  expect(unreadable).toHaveLength(1);
  expect(finish(readBackup(backup))).toEqual({ records, unreadable, madeAt: '2027-01-08T23:00:00.000Z' });
});

describe('two later formats', () => {
  const appending = (mark) => (records) => ({
    ...records,
    shifts: records.shifts.map((shift) => ({ ...shift, note: shift.note + mark })),
  });
  const upgrades = [...UPGRADES, appending(' first'), ({ drafts, ...others }) => appending(' second')(others)];

  test('take stored records and a backup through the same steps, in order and once', async () => {
    const device = phoneOfFormat1();
    const before = await archiveOn(device);
    const expected = sortedById({ ...appending(' first second')(before.records), drafts: [] });

    await archiveOn(device, upgrades.slice(0, -1));
    const [upgraded, reopened] = [await archiveOn(device, upgrades), await archiveOn(device, upgrades)];
    for (const archive of [
      upgraded,
      reopened,
      await archiveOn(phoneOfFormat1(), upgrades),
      finish(readBackup(backup, upgrades)),
    ]) {
      expect(sortedById(archive.records)).toEqual(expected);
      expect(archive.unreadable).toEqual(before.unreadable);
    }
    await expect(archiveOn(device)).rejects.toThrow(NewerFormatError);
  });

  test('leave the database untouched when a step fails', async () => {
    const device = phoneOfFormat1();
    const unwritable = (records) => ({ ...records, drafts: [{ id: 1n }] });
    await expect(archiveOn(device, [...upgrades, unwritable])).rejects.toThrow('BigInt');
    expect(filesHolding(device, readFileSync(DATABASE))).toEqual(['records.db']);
  });

  test('never hand an edited backup to a step', () => {
    const step = jest.fn();
    expect(finish(readBackup(backup.replace('22.50', '92.50'), [...UPGRADES, step]))).toEqual({ code: 'edited' });
    expect(step).not.toHaveBeenCalled();
  });
});
