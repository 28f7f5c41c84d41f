import { cpSync } from 'node:fs';
import { firstValueFrom } from 'rxjs';
import { groupsOf } from '../../src/files/import-plan';
import { batchOf, rotationDates } from '../../src/logging/repeat';
import { changeTerms } from '../../src/model/dated';
import { restore, restoreOverDamaged } from '../../src/screens/backup/backups';
import { watchSetup } from '../../src/screens/data/load';
import { loadImport } from '../../src/screens/import/load-import';
import { loadRaise } from '../../src/screens/roles/load-raise';
import { dailyShifts, MADE_AT, recordsWith, ROLE } from '../support/stored-records';
import { archiveOn, deviceHolding, newDevice, withSql, withStore } from '../support/stores';

// Each action writes more shifts than one statement holds.
const old = { records: recordsWith({ shifts: dailyShifts(260) }), unreadable: [] };
const backup = { records: recordsWith({ shifts: dailyShifts(400, { note: 'Restored' }) }), unreadable: [] };

function stamper() {
  let count = 0;
  return { newId: () => `made-${count++}`, now: MADE_AT };
}

/** Works out some changes once, as a screen would, and resolves to the action that saves them. */
const saving = (plan) => async (original) => {
  const changes = await withStore(original, async (store) =>
    plan({ store, setup: await firstValueFrom(watchSetup(store, 'USD')) }),
  );
  expect(changes.put.shifts.length).toBeGreaterThanOrEqual(260);
  return (device) => withStore(device, (store) => store.apply(changes));
};

const GROWING_ACTIONS = {
  'a restore': () => (device) => withStore(device, (store) => restore(device, store, old, backup)),
  'a restore over a damaged database': () => (device) => restoreOverDamaged(device, backup),
  'an import': saving(async (books) => {
    const rows = dailyShifts(520).map((shift, row) => ({
      ...shift,
      role: 'Cook',
      job: '',
      origin: 'imported',
      row,
      cautions: [],
    }));
    const request = { groups: groupsOf(rows, books.setup), fileName: 'hours.csv', skipOverlaps: true, fileRates: true };
    return (await loadImport(books, request, stamper())).changes;
  }),
  'a batch of shifts': saving(() => {
    const dates = rotationDates([6, 1], { from: '2027-02-01', to: '2027-12-31' });
    const placements = dates.map((date) => ({ date, role: ROLE, shift: old.records.shifts[0] }));
    return { put: { shifts: batchOf(placements, [], 'UTC', stamper()).copies.map(({ shift }) => shift) } };
  }),
  'a backdated raise': saving(async (books) => {
    const raised = { ...ROLE, pay: changeTerms(ROLE.pay, { rate: '21.50' }, '2026-01-01') };
    return { put: { roles: [raised], shifts: (await loadRaise(books, ROLE, raised)).shifts } };
  }),
};
const ACTIONS = {
  ...GROWING_ACTIONS,
  'delete all': () => (device) => withStore(device, (store) => store.deleteEverything()),
};

/** Resolves to a way to try the action on a faulty copy of the old data, which says what the next launch finds. */
async function trialsOf(prepare) {
  const original = await deviceHolding(old.records);
  const action = await prepare(original);

  async function run(withFault) {
    const device = { ...newDevice(), newId: () => 'new' };
    cpSync(original.folder, device.folder, { recursive: true });
    const [{ reason }] = await Promise.allSettled([action(withFault(device))]);
    return { fault: reason?.message, data: JSON.stringify(await archiveOn(device)) };
  }

  const names = new Map([
    [(await run((device) => device)).data, 'new'],
    [JSON.stringify(await archiveOn(original)), 'old'],
  ]);
  return (withFault) => run(withFault).then(({ fault, data }) => ({ fault, data: names.get(data) ?? 'mixed' }));
}

/** Tries fault 1, 2, 3 and so on until the action gets through, and resolves to how many stopped it. */
async function faultsSurvived(attempt, faultNumbered, message) {
  for (let number = 1; ; number++) {
    const outcome = await attempt((device) => faultNumbered(device, number));
    expect(outcome).toEqual(outcome.fault ? { fault: message, data: 'old' } : { data: 'new' });
    if (!outcome.fault) return number - 1;
  }
}

const failingWhen = (isFailing) => (device, number) => {
  let count = 0;
  return withSql(device, (sql) => ({
    run: (...call) => (isFailing(++count, number) ? Promise.reject(new Error('disk I/O error')) : sql.run(...call)),
  }));
};

test.each(Object.entries(ACTIONS))('%s is all or nothing, whichever write fails', async (_, prepare) => {
  const attempt = await trialsOf(prepare);
  const once = failingWhen((count, number) => count === number);
  const forGood = failingWhen((count, number) => count >= number);
  expect(await faultsSurvived(attempt, once, 'disk I/O error')).toBeGreaterThanOrEqual(4);
  expect(await faultsSurvived(attempt, forGood, 'disk I/O error')).toBeGreaterThanOrEqual(4);
});

/** The first disk lets no file grow, and each later one has room for twelve more pages. */
const nearlyFull = (device, number) => ({
  ...device,
  async openSql(name) {
    const sql = await device.openSql(name);
    const [{ page_count: pages }] = await sql.all('PRAGMA page_count');
    await sql.all(`PRAGMA max_page_count = ${Math.max(1, pages + 12 * (number - 1))}`);
    return sql;
  },
});

test.each(Object.entries(GROWING_ACTIONS))('%s is all or nothing, wherever the disk fills', async (_, prepare) => {
  expect(await faultsSurvived(await trialsOf(prepare), nearlyFull, 'database or disk is full')).toBeGreaterThan(0);
});

test('delete all works in a database that cannot grow', async () => {
  const attempt = await trialsOf(ACTIONS['delete all']);
  expect(await attempt((device) => nearlyFull(device, 1))).toEqual({ data: 'new' });
});
