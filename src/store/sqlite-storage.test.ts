import fc from 'fast-check';
import { createRxDatabase, randomToken } from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { newDevice } from '../../tests/support/stores';
import { createDatabase } from './database';
import { liveQuery } from './live-query';
import { openTable } from './open-table';
import { recordIn } from './sqlite-collection';
import { sqliteStorage } from './sqlite-storage';
import { ROWS_AT_ONCE } from './table';

/** The shifts collection twice: on SQLite, then on RxDB's memory storage. */
async function withTwins(work) {
  const { table } = await openTable(newDevice(), []);
  const onUnreadable = jest.fn();
  const ours = await createDatabase(sqliteStorage(table, onUnreadable));
  const theirs = await createRxDatabase({ name: randomToken(), storage: getRxStorageMemory(), multiInstance: false });
  await theirs.addCollections({ shifts: { schema: ours.shifts.schema.jsonSchema } });
  try {
    await work(ours.shifts, theirs.shifts);
    expect(onUnreadable).not.toHaveBeenCalled();
  } finally {
    await Promise.all([ours.close(), theirs.remove()]);
    await table.close();
  }
}

/** Asks the storage itself, since RxDB would answer a repeated query from its cache. */
async function stored(collection, query) {
  const { documents } = await collection.storageInstance.query(collection.find(query).getPreparedQuery());
  return documents.map(recordIn);
}

function follow(collection, query) {
  const live = { query, answer: undefined };
  liveQuery(collection, query).subscribe((documents) => (live.answer = documents.map((each) => each.toJSON())));
  return live;
}

const settled = () => new Promise(setImmediate);

// Few ids and dates, so that ties, overwrites and a delete before an insert of the same id are all common.
const id = fc.constantFrom('a', 'B', 'a-1', 'a.1', 'a_1', '10', '9');
const start = fc.constantFrom(
  '2027-01-04T09:00-05:00',
  '2027-01-04T09:00+01:00',
  '2027-01-05T00:00+00:00',
  '2027-02-01T23:59-08:00',
);
const note = fc.constantFrom('', 'ñ', '🌙');
const bound = fc.oneof(start, fc.constantFrom('2027-01-04', '2027-01-05', '2027-01-05~'));
const direction = fc.constantFrom('asc', 'desc');
const someOf = (model, requiredKeys = []) => fc.record(model, { requiredKeys, noNullPrototype: true });

const range = fc.dictionary(fc.constantFrom('$gt', '$gte', '$lt', '$lte'), bound, {
  minKeys: 1,
  maxKeys: 1,
  noNullPrototype: true,
});
const query = someOf(
  {
    selector: someOf({ start: fc.oneof(start, range, someOf({ $gte: bound, $lte: bound }, ['$gte', '$lte'])), note }),
    sort: fc
      .tuple(fc.constantFrom('start', 'start', 'note'), direction, direction)
      .map(([field, first, second]) => [{ [field]: first }, { id: second }]),
    skip: fc.nat(2),
    limit: fc.integer({ min: 1, max: 4 }),
  },
  ['sort'],
);
const operation = fc.oneof(
  fc.record({
    put: fc.uniqueArray(someOf({ id, start, note }, ['id', 'start', 'note']), { selector: (each) => each.id }),
  }),
  fc.record({ remove: fc.uniqueArray(id, { maxLength: 3 }) }),
);

async function perform(collection, { put, remove }) {
  if (put) expect((await collection.bulkUpsert(put)).error).toEqual([]);
  else await collection.find({ selector: { id: { $in: remove } } }).remove();
}

test("random writes leave each query, and each live query, with the memory storage's answer", async () => {
  const queries = fc.array(query, { minLength: 4, maxLength: 4 });
  const property = fc.asyncProperty(
    queries,
    fc.array(operation, { minLength: 6, maxLength: 12 }),
    (asked, operations) =>
      withTwins(async (ours, theirs) => {
        const following = asked.map((each) => follow(ours, each));
        for (const each of operations) {
          await Promise.all([perform(ours, each), perform(theirs, each)]);
          await settled();
          for (const live of following) {
            const expected = await stored(theirs, live.query);
            expect(await stored(ours, live.query)).toEqual(expected);
            expect(live.answer).toEqual(expected);
          }
        }
      }),
  );
  await fc.assert(property, { seed: 1, numRuns: 30, endOnFailure: true });
});

test.each(['asc', 'desc'])('pages that end among equal dates drop and repeat nothing, %s', (order) =>
  withTwins(async (ours, theirs) => {
    const put = Array.from({ length: 2 * ROWS_AT_ONCE }, (_, n) => ({
      id: `${n}`,
      start: `2027-01-0${(n % 3) + 1}`,
      note: `${n % 50}`,
    }));
    await Promise.all([perform(ours, { put }), perform(theirs, { put })]);
    const sort = [{ start: order }, { id: order }];
    for (const each of [{ sort }, { sort, selector: { note: '7' }, limit: 9 }]) {
      expect(await stored(ours, each)).toEqual(await stored(theirs, each));
    }
  }),
);
