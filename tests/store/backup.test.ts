import fc from 'fast-check';
import { COLLECTIONS, forEachCollection } from '../../src/model/records';
import { backUp, checkBackup, restore } from '../../src/screens/backup/backups';
import { keptCopies } from '../../src/store/kept-copies';
import { dailyShifts, draftNoting, everyKindOfRecord, MADE_AT, recordsWith, shiftOn } from '../support/stored-records';
import { archiveOn, deviceHolding, sortedById, withStore } from '../support/stores';

const NOW = '2027-01-08T23:00:00.000Z';
const sample = everyKindOfRecord();
const settingsIn = (store) => store.find('settings', { id: 'settings' });

/** The text goes through UTF-8 and back, as it does in a file. */
async function restoreOn(device, text) {
  const backup = await checkBackup(new TextDecoder().decode(Buffer.from(text)));
  expect(backup).not.toHaveProperty('code');
  await withStore(device, async (store) => restore(device, store, await store.readArchive(), backup));
}

const awkward = fc.constantFrom('"', "'", '\\', '\n', '\0', '\u2028', '\ufeff', '\ud83d', '🌙', ']}');
const text = fc.string({
  unit: fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
  minLength: 1,
  maxLength: 12,
});
const decimal = fc.integer({ min: 1, max: 999_999 }).map((cents) => (cents / 100).toFixed(2));
const breaks = fc.array(fc.record({ minutes: fc.nat(60) }), { maxLength: 2 });

/** The fields of the sample's records that are drawn at random. */
const VARIED = {
  settings: { workerName: text, longShiftHours: fc.double({ min: 0.1, max: 24, noNaN: true }) },
  jobs: { name: text, tipsThroughPayroll: fc.option(fc.boolean()) },
  roles: { name: text, archived: fc.boolean() },
  differentials: { id: fc.uuid(), name: text },
  shifts: { id: fc.uuid(), note: text, rate: decimal, tipCredit: fc.option(decimal), breaks },
  otherPay: { id: fc.uuid(), note: text, amount: fc.option(decimal) },
  goals: { id: fc.uuid(), amount: decimal },
  comparisons: { id: fc.uuid(), note: text, estimate: decimal },
  timecards: { id: fc.uuid() },
  imports: { id: fc.uuid(), fileName: text },
  clocks: { onBreakSince: fc.option(fc.constant('2027-01-08T12:00-05:00')) },
  drafts: { id: fc.uuid(), text: text.map((note) => draftNoting(note).text) },
};

function recordsOf(name) {
  const variants = sample[name].map((record) => fc.record(VARIED[name]).map((fields) => ({ ...record, ...fields })));
  // The others keep their ids, since they are single or are referred to.
  if (!VARIED[name].id) return fc.tuple(...variants);
  return fc.uniqueArray(fc.oneof(...variants), { selector: ({ id }) => id, maxLength: 6 });
}

test.each(COLLECTIONS)('the round trip below covers %s', (name) => {
  expect(sample[name].length).toBeGreaterThan(0);
  expect(VARIED).toHaveProperty(name);
});

test('a backup restored on another phone gives identical records', async () => {
  const property = fc.asyncProperty(fc.record(forEachCollection(recordsOf)), async (records) => {
    const [old, other] = [await deviceHolding(records), await deviceHolding(sample)];
    await withStore(old, (store) => backUp(old, store));
    await restoreOn(other, old.shared[0].text);

    const restored = await archiveOn(other);
    const settings = [{ ...records.settings[0], lastBackupAt: NOW }];
    expect(sortedById(restored.records)).toEqual(sortedById({ ...records, settings }));
    expect(restored).toEqual(await archiveOn(old));
  });
  await fc.assert(property, { seed: 1, numRuns: 25, endOnFailure: true });
});

test('a restore keeps what it replaced, and so does its undo', async () => {
  const [mine, theirs] = [await deviceHolding(sample), await deviceHolding(recordsWith({ shifts: dailyShifts(3) }))];
  const before = await archiveOn(mine);
  await withStore(theirs, (store) => backUp(theirs, store));
  await restoreOn(mine, theirs.shared[0].text);

  const copies = keptCopies(mine);
  const [kept] = await copies.list();
  await restoreOn(mine, await copies.textOf(kept.id));
  expect(await archiveOn(mine)).toEqual(before);
  expect(await copies.list()).toMatchObject([{ shiftCount: 3 }, { shiftCount: sample.shifts.length }]);
});

describe('the note that a backup was made', () => {
  const settings = { ...sample.settings[0], unbackedSince: MADE_AT };
  const records = recordsWith({ settings: [settings] });

  test('is written only if the share sheet took the file', async () => {
    const device = await deviceHolding(records);
    await withStore(device, async (store) => {
      const shareFile = () => Promise.reject(new Error('No share sheet'));
      await expect(backUp({ ...device, shareFile }, store)).rejects.toThrow('No share sheet');
      expect(await settingsIn(store)).toEqual(settings);
      await backUp(device, store);
      expect(await settingsIn(store)).toMatchObject({ lastBackupAt: NOW, unbackedSince: null });
    });
    expect(device.shared).toMatchObject([{ name: 'shift-pay-backup_2027-01-08.json' }]);
  });

  test('neither undoes nor vouches for a save made meanwhile', async () => {
    const device = await deviceHolding(records);
    await withStore(device, async (store) => {
      const put = { shifts: [shiftOn('2027-01-08')], settings: [{ ...settings, workerName: 'Ana' }] };
      await backUp({ ...device, shareFile: () => store.apply({ put }) }, store);
      expect(await settingsIn(store)).toMatchObject({ workerName: 'Ana', lastBackupAt: NOW, unbackedSince: NOW });
    });
  });
});
