import fc from 'fast-check';
import { arbitraryJob, arbitraryRecords, jobWith, UNSHRUNK } from '../../tests/support/arbitrary-logs';
import { addDays, isWithin, lengthOf } from '../model/calendar';
import { RULE_SET_IDS } from '../model/job';
import { punchDate } from '../model/punch';
import { datesNeeded } from './dates-needed';
import { amountOf } from './line';
import { price } from './price';
import { datedWithin } from './totals';

const startsWithin = (shift, range) => isWithin(punchDate(shift.start), range);

/** Loads as the store does: asks, reads those dates, and asks again until nothing more is wanted. */
function load(log, range) {
  let dates = datesNeeded({ ...log, shifts: [], otherPay: [] }, range);
  for (;;) {
    const loaded = {
      ...log,
      shifts: log.shifts.filter((shift) => startsWithin(shift, dates)),
      otherPay: log.otherPay.filter((pay) => isWithin(pay.date, dates)),
    };
    const { from, to } = datesNeeded(loaded, range);
    if (isWithin(from, dates) && isWithin(to, dates)) return loaded;
    dates = { from: from < dates.from ? from : dates.from, to: to > dates.to ? to : dates.to };
  }
}

function linesFor(log, range) {
  const lines = price(log);
  const textOf = (line) =>
    [line.day, (line.shift ?? line.pay)?.id, line.kind, line.limit, line.minutes, amountOf(line).toFraction()].join(
      ' ',
    );
  return {
    dated: datedWithin(lines, range).map(textOf).sort(),
    ofShifts: lines
      .filter(({ shift }) => shift && startsWithin(shift, range))
      .map(textOf)
      .sort(),
  };
}

function arbitraryLogs(ruleSets, { unrested = false, changes = 0 }) {
  return arbitraryRecords({ most: 60, unrested }, (date) => ({
    job: arbitraryJob(ruleSets, date, changes),
    range: fc.tuple(date, fc.constantFrom(0, 6, 13, 15)).map(([from, days]) => ({ from, to: addDays(from, days) })),
  }));
}

test.each([
  ['every rule set', arbitraryLogs(RULE_SET_IDS, {})],
  ['dated changes of terms', arbitraryLogs(RULE_SET_IDS, { changes: 3 })],
  ['work without a rest in Nevada', arbitraryLogs(['nevada'], { unrested: true })],
  [
    'work without a rest, under changing terms',
    arbitraryLogs(['nevada', 'colorado', 'basic'], { unrested: true, changes: 2 }),
  ],
])('loading only the dates needed prices a range as loading everything does: %s', (_, logs) => {
  const numRuns = 150;
  let partlyLoaded = 0;
  const agrees = fc.property(fc.noBias(logs), ({ range, ...log }) => {
    const loaded = load(log, range);
    const everything = linesFor(log, range);
    expect(linesFor(loaded, range)).toEqual(everything);
    if (everything.ofShifts.length > 0 && loaded.shifts.length < log.shifts.length) partlyLoaded++;
  });

  fc.assert(agrees, { ...UNSHRUNK, seed: 1, numRuns });
  expect(partlyLoaded).toBeGreaterThan(numRuns / 4);
});

test('a week needs no more than the weeks on either side, and a margin', () => {
  const log = { job: jobWith({ ruleSet: 'california' }), shifts: [], otherPay: [] };
  expect(lengthOf(datesNeeded(log, { from: '2027-01-04', to: '2027-01-10' }))).toBeLessThanOrEqual(25);
});
