import fc from 'fast-check';
import { auditInputOf } from '../../scripts/cases/run-case';
import { arbitraryJob, arbitraryRecords } from '../../tests/support/arbitrary-logs';
import { NO_ANSWERS } from '../model/answers';
import { addDays } from '../model/calendar';
import { RULE_SET_IDS } from '../model/job';
import { onPayroll } from '../model/log';
import { toDecimal } from '../model/money';
import { STUB_LINE_KINDS } from '../model/paystub';
import { price } from '../pay/price';
import { datedWithin, totalsOf } from '../pay/totals';
import { audit } from './audit';

const periods = arbitraryRecords({ most: 16 }, (date) => ({
  job: arbitraryJob(RULE_SET_IDS, date, 1),
  period: fc.tuple(date, fc.constantFrom(0, 6, 13)).map(([from, days]) => ({ from, to: addDays(from, days) })),
}));

const answers = { ...NO_ANSWERS, logComplete: 'yes', rules: 'notSure' };
const auditOf = (log, period, stub) => audit({ ...auditInputOf(log, period, [stub]), answers });

function stubPaying(log, period) {
  const { minutes, gross } = totalsOf(datedWithin(price(onPayroll(log)), period));
  const hours = (band) => (minutes[band] / 60).toFixed(2);
  return {
    regularHours: hours('regular'),
    overtimeHours: hours('overtime'),
    doubleHours: hours('double'),
    gross: toDecimal(gross, 2),
    lines: [],
  };
}

test('a stub that pays the estimate matches', () => {
  fc.assert(
    fc.property(periods, ({ period, ...log }) => {
      const { outcome, gap } = auditOf(log, period, stubPaying(log, period));
      expect([outcome, toDecimal(gap, 2)]).toEqual(['matches', '0.00']);
    }),
    { numRuns: 100 },
  );
});

test('whatever is typed, there is a verdict, and a claim is for more than nothing', () => {
  const figure = fc.option(fc.constantFrom('0', '0.01', '5', '20', '37.45', '800'));
  const line = fc.record({
    kind: fc.constantFrom('regular', 'regular', 'overtime', ...STUB_LINE_KINDS),
    hours: figure,
    rate: figure,
    amount: fc.oneof(figure, fc.constant('-800')),
  });
  const slips = fc.record(
    {
      lines: fc.array(line, { maxLength: 4 }),
      regularHours: figure,
      overtimeHours: figure,
      doubleHours: figure,
      gross: fc.constantFrom('0', '800'),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(periods, slips, ({ period, ...log }, slip) => {
      const stub = { ...stubPaying({ ...log, shifts: log.shifts.slice(1) }, period), ...slip };
      const { outcome, findings, shortBy } = auditOf(log, period, stub);
      expect(findings.length).toBeLessThanOrEqual(3);
      expect(findings.length === 0).toBe(outcome === 'matches');
      expect(outcome === 'worthAsking' ? shortBy.gt(0) : shortBy.gte(0)).toBe(true);
    }),
    { numRuns: 100 },
  );
});
