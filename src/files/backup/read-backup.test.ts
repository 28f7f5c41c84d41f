import fc from 'fast-check';
import { everyKindOfRecord, MADE_AT } from '../../../tests/support/stored-records';
import { forEachCollection, MAX_SHIFTS } from '../../model/records';
import { finish } from '../../model/steps';
import { readBackup } from './read-backup';
import { writeBackup } from './write-backup';

const sample = everyKindOfRecord();
const records = forEachCollection((name) => sample[name].slice(0, 2));
const unreadable = [{ collection: 'shifts', id: 'torn', text: '{"id":"to' }];
const good = finish(writeBackup({ records, unreadable }, MADE_AT));
const read = (text) => finish(readBackup(text));

function edited(edit) {
  const file = JSON.parse(good);
  edit(file);
  return JSON.stringify(file);
}

test.each([
  ['as written', good],
  ['with Windows line ends', good.replaceAll('\n', '\r\n')],
  ['laid out by an editor', JSON.stringify(JSON.parse(good), null, 2)],
])('a backup is read %s', (_, text) => {
  expect(read(text)).toEqual({ records, unreadable, madeAt: MADE_AT });
});

const deep = '['.repeat(100_000) + ']'.repeat(100_000);
const secondShift = (code, field) => ({ code, collection: 'shifts', position: 2, field });

test.each([
  ['nothing', ' \n', { code: 'empty' }],
  ['a CSV', 'date,start,end\n', { code: 'foreign' }],
  ["another app's JSON", '{"app":"other","format":1}', { code: 'foreign' }],
  ['null', 'null', { code: 'foreign' }],
  ['a newer format of any shape', '{"app":"shift-pay-audit","format":999}', { code: 'newer' }],
  ['a changed rate', edited((file) => (file.records.shifts[1].rate = '99')), { code: 'edited' }],
  ['a shift taken out', edited((file) => file.records.shifts.pop()), { code: 'edited' }],
  ['a collection taken out', edited((file) => delete file.records.shifts), { code: 'edited' }],
  ['a collection renamed', good.replace('"shifts":', '"shiftz":'), { code: 'edited' }],
  ['a quote taken out', good.replace('"Nurse aide"', '"Nurse aide'), { code: 'edited' }],
  ['endless nesting in a record', good.replace('"rateTyped":', `"extra":${deep},"rateTyped":`), { code: 'edited' }],
  ['endless nesting in its header', good.replace(`"${MADE_AT}"`, deep), { code: 'edited' }],
  ['a shift with no end', edited((file) => delete file.records.shifts[1].end), secondShift('badRecord', 'end')],
  ['a shift twice', edited(({ records: { shifts } }) => (shifts[1] = shifts[0])), secondShift('repeatedId', 'id')],
  ['a missing role', edited((file) => (file.records.shifts[1].roleId = 'gone')), secondShift('missingRole', 'roleId')],
  ['a missing job', edited((file) => (file.records.shifts[1].jobId = 'gone')), secondShift('missingJob', 'jobId')],
  [
    'too many shifts',
    edited((file) => (file.records.shifts = Array(MAX_SHIFTS + 1).fill(0))),
    { code: 'tooManyShifts' },
  ],
  [
    'the most shifts, all bad',
    edited((file) => (file.records.shifts = Array(MAX_SHIFTS).fill(0))),
    { code: 'badRecord' },
  ],
])('a file with %s is refused for that cause', (_, text, problem) => {
  expect(read(text)).toMatchObject(problem);
});

test('a backup that stops at any character is said to be cut off', () => {
  const causes = Array.from(good.trim().slice(1), (_, index) => read(good.slice(0, index + 1)).code);
  expect(new Set(causes)).toEqual(new Set(['cutOff']));
});

describe('a damaged backup either names its cause or gives the very same records', () => {
  const CAUSES = [
    'empty',
    'cutOff',
    'foreign',
    'newer',
    'edited',
    'badRecord',
    'repeatedId',
    'missingRole',
    'missingJob',
  ];

  function fuzz(texts) {
    const property = fc.property(texts, (text) => {
      const result = read(text);
      if ('code' in result) expect(CAUSES).toContain(result.code);
      else expect({ records: result.records, unreadable: result.unreadable }).toEqual({ records, unreadable });
    });
    fc.assert(property, { seed: 1, numRuns: 800 });
  }

  const pathsIn = (value) =>
    Object.entries(value !== null && typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
      [key],
      ...pathsIn(inner).map((path) => [key, ...path]),
    ]);

  test('when characters are overwritten', () => {
    const splice = fc.tuple(fc.noBias(fc.nat(good.length)), fc.nat(8), fc.string({ maxLength: 4 }));
    fuzz(splice.map(([at, length, added]) => good.slice(0, at) + added + good.slice(at + length)));
  });

  test('when any value is replaced or removed', () => {
    const tricky = fc.constantFrom(undefined, null, [null], { toString: 1 }, JSON.parse('{"__proto__":[]}'), -1, 1e308);
    const change = fc.tuple(
      fc.constantFrom(...pathsIn(JSON.parse(good))),
      fc.oneof(tricky, fc.jsonValue({ maxDepth: 2 })),
    );
    const setting =
      ([path, value]) =>
      (file) =>
        (path.slice(0, -1).reduce((owner, key) => owner[key], file)[path.at(-1)] = value);
    fuzz(change.map(setting).map(edited));
  });
});
