import { NO_RECORDS } from '../../src/model/records';
import { restore, restoreOverDamaged } from '../../src/screens/backup/backups';
import { keptCopies } from '../../src/store/kept-copies';
import { dailyShifts, draftNoting, everyKindOfRecord, recordsWith, shiftOn } from '../support/stored-records';
import { archiveOn, deviceHolding, filesHolding, filesOn, newDevice, withStore } from '../support/stores';

const SECRET = 'Told to clock out first. ';
const noted = shiftOn('2026-12-01', { note: SECRET });

test.each([
  ['a deleted shift', { shifts: [noted] }, { remove: { shifts: [noted.id] } }],
  ['an edited shift', { shifts: [noted] }, { put: { shifts: [{ ...noted, note: '' }] } }],
  ['a discarded draft', { drafts: [draftNoting(SECRET)] }, { remove: { drafts: ['new'] } }],
  [
    'a retyped draft that filled several pages',
    { drafts: [draftNoting(SECRET.repeat(900))] },
    { put: { drafts: [draftNoting('')] } },
  ],
  ['300 edited shifts', { shifts: dailyShifts(300, { note: SECRET }) }, { put: { shifts: dailyShifts(300) } }],
])('the note of %s is gone from every file at once', async (_, put, erasing) => {
  const device = await deviceHolding(recordsWith({ shifts: dailyShifts(100) }));
  await withStore(device, async (store) => {
    await store.apply({ put });
    expect(filesHolding(device, SECRET)).toEqual(['records.db']);
    await store.apply(erasing);
    expect(filesHolding(device, SECRET)).toEqual([]);
  });
});

test('a deleted kept copy is gone from its file', async () => {
  const device = newDevice();
  await keptCopies(device).keep({ id: 'copy', keptAt: noted.createdAt, shiftCount: 1 }, SECRET.repeat(900));
  expect(filesHolding(device, SECRET)).toEqual(['copies.db']);
  await keptCopies(device).remove('copy');
  expect(filesHolding(device, SECRET)).toEqual([]);
});

test('deleting everything leaves no trace in the records, the kept copies or a database set aside', async () => {
  const archive = { records: everyKindOfRecord(), unreadable: [{ collection: 'shifts', id: 'torn', text: SECRET }] };
  const device = await deviceHolding(archive.records, archive.unreadable);
  await restoreOverDamaged(device, archive);
  await withStore(device, (store) => restore(device, store, archive, archive));
  const traces = [SECRET, 'Nurse aide', 'Half typed', 'hours.csv', 'shift-2026', '2026-', 'timecard', '22.50'];
  for (const trace of traces) expect(filesHolding(device, trace)).toHaveLength(3);

  await withStore(device, (store) => store.deleteEverything());
  expect([...filesOn(device).keys()]).toEqual(['records.db']);
  expect(traces.filter((trace) => filesHolding(device, trace).length > 0)).toEqual([]);
  expect(await archiveOn(device)).toMatchObject({
    records: { ...NO_RECORDS, jobs: [{ rulesChosen: false }] },
    unreadable: [],
  });
});
