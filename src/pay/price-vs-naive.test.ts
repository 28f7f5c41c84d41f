import fc from 'fast-check';
import { arbitraryChoice, arbitraryRecords, jobWith, UNSHRUNK } from '../../tests/support/arbitrary-logs';
import { naivePay } from '../../tests/support/naive-pay';
import { dateOf } from '../model/calendar';
import { RULE_SET_IDS } from '../model/job';
import { addUp, groupBy } from '../model/lists';
import { sum } from '../model/money';
import { amountOf, BANDS, isHoursLine, isPastLimit } from './line';
import { price } from './price';
import { totalsOf } from './totals';

const ALWAYS = ['regular', 'weekly overtime', 'differential', 'otherPay'];
const REGULAR_RATE = ['holidayCredit', 'bonus'];

/** What the random logs must reach under each rule set, or agreeing on them would prove little. */
const REACHES = {
  basic: ['daily overtime', 'daily double'],
  'us-federal': REGULAR_RATE,
  'us-hospital-8-80': [...REGULAR_RATE, 'daily overtime'],
  california: [
    ...REGULAR_RATE,
    'daily overtime',
    'daily double',
    'seventhDay overtime',
    'seventhDay double',
    'mealPremium',
  ],
  alaska: [...REGULAR_RATE, 'daily overtime'],
  nevada: [...REGULAR_RATE, 'daily overtime'],
  colorado: ['bonus', 'daily overtime', 'consecutive overtime'],
  ontario: [],
  'british-columbia': ['daily overtime', 'daily double'],
  alberta: ['daily overtime'],
  quebec: ['counted leave'],
};

const entryOf = (line) => ({
  rule: isPastLimit(line) ? `${line.limit} ${line.kind}` : line.kind,
  date: dateOf(line.day),
  shift: line.shift,
  minutes: isHoursLine(line) ? line.minutes : 0,
  start: line.start,
  end: line.end,
  amount: amountOf(line),
});

/** The exact amount, minutes and times for each date, shift and rule. */
function ledgerOf(entries) {
  const paid = entries.filter(({ amount }) => !amount.equals(0));
  return [...groupBy(paid, ({ date, shift, rule }) => `${date} ${shift?.id ?? 'no shift'} ${rule}`)]
    .map(([key, alike]) => {
      const amount = sum(alike.map((entry) => entry.amount));
      const minutes = addUp(alike, (entry) => entry.minutes ?? 0);
      return `${key}: ${amount.toFraction()} for ${minutes} min, ${alike[0].start} to ${alike.at(-1).end}`;
    })
    .sort();
}

test.each(RULE_SET_IDS)('%s: the engine agrees with a minute-by-minute count', (ruleSet) => {
  const reached = new Set();
  const logs = arbitraryRecords({ most: 20 }, () => ({ chosen: arbitraryChoice(ruleSet) }));
  const agrees = fc.property(fc.noBias(logs), (log) => {
    const owed = naivePay(log);
    const lines = price({ ...log, job: jobWith(log.chosen) });
    expect(ledgerOf(lines.map(entryOf))).toEqual(ledgerOf(owed));

    const { gross, minutes } = totalsOf(lines);
    expect(gross.toFraction()).toBe(sum(owed.map(({ amount }) => amount)).toFraction());
    for (const band of BANDS)
      expect(minutes[band]).toBe(addUp(owed, (entry) => (entry.band === band ? entry.minutes : 0)));

    for (const { rule } of owed) reached.add(rule);
    if (lines.some((line) => line.limit === 'weekly' && line.week.leaveMinutes > 0)) reached.add('counted leave');
  });

  fc.assert(agrees, { ...UNSHRUNK, seed: RULE_SET_IDS.indexOf(ruleSet), numRuns: 30 });
  expect([...reached]).toEqual(expect.arrayContaining([...ALWAYS, ...REACHES[ruleSet]]));
});
