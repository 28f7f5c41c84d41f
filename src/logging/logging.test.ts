import { role, shiftOn, spanOn, stamper, ZONE } from '../../tests/support/small-log';
import { changeTerms } from '../model/dated';
import { clockIn, timesSoFar, toggleBreak } from './clock';
import { timesOn } from './copy';
import { plansMetBy } from './plans';
import { repricedBy } from './raise';
import { batchOf, rotationDates } from './repeat';
import { usualPatterns } from './usual';

test.each([
  [[4, 4], '1 2 3 4 9 10 11 12'],
  [[2, 2, 3], '1 2 5 6 7 10 11 15 16'],
])('a rotation of %j works on days %s', (cycle, days) => {
  expect(
    rotationDates(cycle, { from: '2027-02-01', to: '2027-02-16' })
      .map((date) => Number(date.slice(8)))
      .join(' '),
  ).toBe(days);
});

test('a copy keeps its wall-clock times, and a break that the clocks skip keeps its length', () => {
  const night = shiftOn('2027-03-06', '22:00-06:00', { breaks: [spanOn('2027-03-07', '02:00-02:30')] });
  expect(timesOn(night, '2027-03-13', ZONE)).toEqual({
    start: '2027-03-13T22:00-05:00',
    end: '2027-03-14T06:00-04:00',
    zone: ZONE,
    breaks: [{ minutes: 30 }],
  });
});

test('a batch plans what is not over, takes each date’s rate, and reports overlaps and unclear nights', () => {
  const raised = { ...role, pay: changeTerms(role.pay, { rate: '21' }, '2027-01-08') };
  const shift = shiftOn('2027-01-01', '17:00-01:30', { rate: '40', rateTyped: true, note: 'New Year' });
  const placements = ['2027-11-06', '2027-01-08', '2027-01-07'].map((date) => ({ shift, role: raised, date }));
  const { copies, unclear } = batchOf(placements, [shiftOn('2027-01-08', '01:00-03:00')], ZONE, stamper);
  expect(copies).toMatchObject([
    { overlaps: true, shift: { origin: 'typed', rate: '20.00', note: '' } },
    { overlaps: false, shift: { origin: 'planned', rate: '21' } },
  ]);
  expect(unclear).toEqual(['2027-11-06']);
});

test('usual shifts are the commonest, then the latest, and never a plan or a role that is gone', () => {
  const recent = [
    shiftOn('2027-01-01', '06:00-14:00'),
    shiftOn('2027-01-02', '09:00-17:00'),
    shiftOn('2027-01-03', '09:00-17:00'),
    shiftOn('2027-01-04', '12:00-20:00'),
    shiftOn('2027-01-05', '13:00-21:00', { origin: 'planned' }),
    shiftOn('2027-01-06', '14:00-22:00', { roleId: 'archived' }),
  ];
  expect(usualPatterns(recent, [role]).map(({ shift }) => shift)).toEqual([recent[2], recent[3], recent[0]]);
});

test('clocking out on a break ends the break, and a break of no minutes is dropped', () => {
  const at = (time) => new Date(`2027-01-08T${time}-05:00`);
  const clock = ['12:00:10', '12:00:50', '15:00:00']
    .map(at)
    .reduce(toggleBreak, clockIn(role.id, at('09:00:59'), ZONE));
  expect(timesSoFar(clock, at('15:20:00'))).toEqual({
    ...spanOn('2027-01-08', '09:00-15:20'),
    zone: ZONE,
    breaks: [spanOn('2027-01-08', '15:00-15:20')],
  });
});

test('a worked shift replaces only a plan that it mostly covers', () => {
  const plans = ['09:00-17:00', '17:00-21:00'].map((times) => shiftOn('2027-01-08', times, { origin: 'planned' }));
  expect(plansMetBy(shiftOn('2027-01-08', '09:05-17:10'), plans)).toEqual([plans[0]]);
});

test('a backdated raise stops at the next raise, and leaves typed rates', () => {
  const before = { ...role, pay: changeTerms(role.pay, { rate: '23' }, '2027-01-07') };
  const after = { ...before, pay: changeTerms(before.pay, { rate: '21' }, '2027-01-05') };
  const shifts = [
    shiftOn('2027-01-04', '09:00-17:00'),
    shiftOn('2027-01-05', '09:00-17:00'),
    shiftOn('2027-01-06', '09:00-17:00', { rate: '30', rateTyped: true }),
    shiftOn('2027-01-07', '09:00-17:00', { rate: '23' }),
  ];
  const leave = { date: '2027-01-06', roleId: role.id, hours: '8', rate: '20.00' };
  expect(repricedBy(before, after, { shifts, otherPay: [leave] })).toEqual({
    shifts: [{ ...shifts[1], rate: '21' }],
    otherPay: [{ ...leave, rate: '21' }],
  });
});
