import { firstValueFrom } from 'rxjs';
import { addDays, weekOf } from '../../src/model/calendar';
import { watchEntries, watchSetup } from '../../src/screens/data/load';
import { dailyShifts, everyKindOfRecord, recordsWith } from '../support/stored-records';
import { archiveOn, deviceHolding, withSql, withStore } from '../support/stores';

/** Its weeks and their margin all lie within the month, so both histories hold the same rows for it. */
const PERIOD = weekOf('2027-01-13');

function history(days, weeksOfStubs) {
  const [stub] = everyKindOfRecord().comparisons;
  const weeks = Array.from({ length: weeksOfStubs }, (_, back) => weekOf(addDays('2027-01-31', -7 * back)));
  const comparisons = weeks.map(({ from, to }) => ({ ...stub, id: from, periodStart: from, periodEnd: to }));
  return { shifts: dailyShifts(days), comparisons };
}

async function deviceAfterSaving(put) {
  const device = await deviceHolding(recordsWith({}));
  await withStore(device, (store) => store.apply({ put }));
  return device;
}

/** What SQLite is asked for between a launch and the Period screen. */
async function openPeriod(device) {
  const read = { rows: 0, plans: new Set() };
  const counting = withSql(device, (sql) => ({
    async all(statement, values) {
      const rows = await sql.all(statement, values);
      read.rows += rows.length;
      const plan = statement.includes('FROM records') ? await sql.all(`EXPLAIN QUERY PLAN ${statement}`, values) : [];
      for (const { detail } of plan) read.plans.add(detail);
      return rows;
    },
  }));
  const shown = await withStore(counting, async (store) => {
    const { jobs } = await firstValueFrom(watchSetup(store, 'USD'));
    const { shifts } = await firstValueFrom(watchEntries(store, jobs, PERIOD));
    return { shifts, comparisons: await firstValueFrom(store.comparisonsTouching(PERIOD)) };
  });
  return { ...read, shown };
}

test('5,000 shifts are saved and reopened, and Period reads no more rows than it does with one month', async () => {
  const years = history(5000, 700);
  const device = await deviceAfterSaving(years);
  expect(JSON.stringify((await archiveOn(device)).records.shifts)).toBe(JSON.stringify(years.shifts));

  const long = await openPeriod(device);
  // A stub may cover a month, so those that start up to 31 days before the period are read too.
  const short = await openPeriod(await deviceAfterSaving(history(31, 7)));
  expect(long.shown.comparisons).toMatchObject([{ periodStart: PERIOD.from }]);
  expect(long.shown.shifts.length).toBeGreaterThan(7);
  expect(long.shown).toEqual(short.shown);
  expect(long.rows).toBe(short.rows);
  expect(long.plans.size).toBeGreaterThan(0);
  for (const plan of long.plans)
    expect(plan).toMatch(/^SEARCH records USING INDEX records_in_order \(collection=\? AND \(?sortKey/);
});
