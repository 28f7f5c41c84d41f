import { entriesOf, reader, setupUnder, shiftOn, WEEK, words } from '../../../tests/support/small-log';
import { ledgerOf } from '../../audit/ledger';
import { auditOf, payrollPeriod } from '../../audit/payroll-period';
import { NO_ANSWERS } from '../../model/answers';
import { finish } from '../../model/steps';
import { messageToPayroll } from '../message';
import { entryMark } from './daily-log';
import { statementHtml } from './statement';

test.each([
  ['2027-01-08', {}, 'Typed that day'],
  ['2027-01-04', {}, 'Added later, Jan 8, 2027'],
  ['2027-01-10', {}, 'Typed ahead, Jan 8, 2027'],
  ['2027-01-08', { origin: 'clocked', updatedAt: '2027-01-10T03:00:00.000Z' }, 'Clocked · Edited Jan 9, 2027'],
  ['2027-01-08', { origin: 'confirmed' }, 'Confirmed from a plan'],
])('a shift of %s with %j is marked "%s"', (date, more, mark) => {
  expect(entryMark(shiftOn(date, '09:00-17:00', more), words)).toBe(mark);
});

function documentsFor(withNotes) {
  const setup = setupUnder();
  const entries = entriesOf([
    shiftOn('2027-01-04', '09:00-17:00', { note: '<b>Rude</b> manager' }),
    shiftOn('2027-01-05', '10:17-15:17', { origin: 'estimated' }),
    shiftOn('2027-01-06', '11:11-12:00', { jobId: 'another' }),
  ]);
  const payroll = payrollPeriod(WEEK, setup, { entries, timecards: [], clocks: [] });
  const stubs = [{ regularHours: '8', overtimeHours: null, doubleHours: null, gross: '160', lines: [] }];
  const comparison = { stubs, answers: NO_ANSWERS, followUp: 'open', note: 'Call a lawyer' };
  const checked = { comparison, audit: auditOf(payroll, comparison, setup, 'US') };
  const { periods } = ledgerOf([{ period: WEEK, earned: payroll.totals.gross, payroll, checked }]);
  const letterhead = { ...reader, workerName: 'Ana', withNotes };
  return [
    finish(statementHtml(periods, setup, letterhead)),
    messageToPayroll({ ...periods[0], ...checked }, letterhead),
  ];
}

test('what goes to an employer names the missing shift, and holds no note, guessed time or other job', () => {
  for (const document of documentsFor(false)) {
    expect(document).toContain('I worked Tue, Jan 5, and the stub is short');
    expect(document).toContain('$100.00');
    expect(document).not.toMatch(/Rude|lawyer|10:17|11:11/);
  }
});

test('notes that are turned on stay text', () => {
  const [statement, message] = documentsFor(true);
  expect(statement).toContain('&#60;b&#62;Rude&#60;/b&#62; manager');
  expect(message).toContain('Call a lawyer');
});
