import { firstValueFrom } from 'rxjs';
import { ALL_DATES } from '../../src/model/calendar';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { dailyShifts, draftNoting, recordsWith, ROLE, shiftOn } from '../support/stored-records';
import { archiveOn, deviceHolding, withSql, withStore } from '../support/stores';

const [monday, tuesday, wednesday] = ['2027-01-04', '2027-01-05', '2027-01-06'].map((date) => shiftOn(date));
const records = recordsWith({ settings: [DEFAULT_SETTINGS], shifts: [monday, tuesday] });
/** A phone's SQLite answers from another thread, so never within the same turn. */
const answeringLater = (sql) => ({ all: (...call) => new Promise(setImmediate).then(() => sql.all(...call)) });
const launched = (work) => async () => withStore(withSql(await deviceHolding(records), answeringLater), work);
const shiftsIn = (store) => firstValueFrom(store.within('shifts', ALL_DATES));
const settingsIn = (store) => store.find('settings', { id: 'settings' });

test(
  'an add, an edit and a delete are undone together, and the undo can be undone',
  launched(async (store) => {
    const edited = { ...monday, note: 'Stayed late' };
    const undo = await store.apply({
      put: { shifts: [edited, wednesday] },
      remove: { shifts: [tuesday.id, 'absent'] },
    });
    expect(await shiftsIn(store)).toEqual([edited, wednesday]);
    const redo = await store.apply(undo);
    expect(await shiftsIn(store)).toEqual([monday, tuesday]);
    await store.apply(redo);
    expect(await shiftsIn(store)).toEqual([edited, wednesday]);
  }),
);

test(
  'saves that overlap in time are made in order, and an id can be deleted and used again',
  launched(async (store) => {
    store.within('shifts', ALL_DATES).subscribe();
    const put = (note) => store.apply({ put: { shifts: [{ ...wednesday, note }] } });
    await Promise.all([put('first'), store.apply({ remove: { shifts: [wednesday.id] } }), put('second')]);
    expect(await shiftsIn(store)).toEqual([monday, tuesday, { ...wednesday, note: 'second' }]);
  }),
);

test(
  'a read straight after a save sees it, while a screen watches the same query',
  launched(async (store) => {
    const latest = () => store.within('shifts', ALL_DATES, { order: 'desc', limit: 1 });
    latest().subscribe();
    await firstValueFrom(latest());
    await store.apply({ remove: { shifts: [tuesday.id] } });
    expect(await firstValueFrom(latest())).toEqual([monday]);
  }),
);

const cancelLate = (done) => {
  if (done > 0.8) throw new Error('Cancelled');
};

test.each([
  ['holds a bad record', [...dailyShifts(300), shiftOn('2027-02-01', { rate: '0' })], undefined, /rate/],
  ['is cancelled', dailyShifts(600), cancelLate, /Cancelled/],
])('a save that %s reaches neither the file nor a screen', async (_, shifts, onProgress, message) => {
  const device = await deviceHolding(records);
  await withStore(device, async (store) => {
    const changed = jest.fn();
    store.changed.subscribe(changed);
    await expect(store.apply({ put: { shifts } }, onProgress)).rejects.toThrow(message);
    expect(changed).not.toHaveBeenCalled();
    expect(await shiftsIn(store)).toEqual([monday, tuesday]);
  });
  expect((await archiveOn(device)).records).toEqual(records);
});

test('reads and saves work again once a failing disk recovers', async () => {
  let failing = false;
  const device = withSql(await deviceHolding(records), (sql) => ({
    all: (...call) => (failing ? Promise.reject(new Error('disk I/O error')) : sql.all(...call)),
  }));
  await withStore(device, async (store) => {
    failing = true;
    await expect(shiftsIn(store)).rejects.toThrow('disk');
    await expect(store.apply({ put: { shifts: [wednesday] } })).rejects.toThrow('disk');
    failing = false;
    await store.apply({ put: { shifts: [wednesday] } });
    expect(await shiftsIn(store)).toEqual([monday, tuesday, wednesday]);
  });
});

describe('the first change that no backup holds', () => {
  test(
    'is noted for a role, but not for a draft or its undo',
    launched(async (store) => {
      await store.apply(await store.apply({ put: { drafts: [draftNoting('')] } }));
      expect(await settingsIn(store)).toEqual(DEFAULT_SETTINGS);
      await store.apply({ put: { roles: [{ ...ROLE, name: 'Nurse' }] } });
      expect((await settingsIn(store)).unbackedSince).toBe('2027-01-08T23:00:00.000Z');
    }),
  );

  test(
    'can be undone without undoing a later change of settings',
    launched(async (store) => {
      const undo = await store.apply({ put: { shifts: [wednesday] } });
      await store.apply({ put: { settings: [{ ...(await settingsIn(store)), workerName: 'Ana' }] } });
      await store.apply(undo);
      expect((await settingsIn(store)).workerName).toBe('Ana');
    }),
  );
});
