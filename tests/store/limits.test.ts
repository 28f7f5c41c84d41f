import { MAX_BACKUP_BYTES, MAX_SHIFTS } from '../../src/model/records';
import { backUp, checkBackup } from '../../src/screens/backup/backups';
import { StoreFullError } from '../../src/store/faults';
import { recordsWith, shiftOn } from '../support/stored-records';
import { deviceHolding, withStore } from '../support/stores';

const copiesOf = (shift, count, prefix = '') => Array.from({ length: count }, (_, n) => ({ ...shift, id: prefix + n }));

test('the 100,000th shift is saved and the next is refused, however small they are', async () => {
  const shift = shiftOn('2027-01-04', { jobId: 'j', roleId: 'r', rate: '9' });
  await withStore(await deviceHolding(recordsWith({ shifts: copiesOf(shift, MAX_SHIFTS - 1) })), async (store) => {
    await store.apply({ put: { shifts: [shift] } });
    await expect(store.apply({ put: { shifts: [{ ...shift, id: 'extra' }] } })).rejects.toThrow(StoreFullError);
    expect(await store.find('shifts', { id: 'extra' })).toBeUndefined();

    await store.apply({ put: { shifts: [{ ...shift, note: 'An edit still fits' }] } });
    expect(await store.find('shifts', { id: shift.id })).toMatchObject({ note: 'An edit still fits' });
  });
});

test('a store filled until it refuses more writes a backup that is within the limit, and passes its check', async () => {
  // Three bytes a character, so counting characters would overshoot.
  const shift = shiftOn('2027-01-04', { note: '€'.repeat(500) });
  let count = 26_000;
  const device = await deviceHolding(recordsWith({ shifts: copiesOf(shift, count) }));
  await withStore(device, async (store) => {
    async function fill() {
      for (; count < 28_000; count += 200) await store.apply({ put: { shifts: copiesOf(shift, 200, `${count}-`) } });
    }
    await expect(fill()).rejects.toThrow(StoreFullError);
    await backUp(device, store);
  });

  const [{ text }] = device.shared;
  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MAX_BACKUP_BYTES);
  expect(Buffer.byteLength(text)).toBeGreaterThan(0.98 * MAX_BACKUP_BYTES);
  expect((await checkBackup(text)).records.shifts.length).toBe(count);
});
