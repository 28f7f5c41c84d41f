import { audited, FORTNIGHT, MON_TO_FRI, shift, shifts, stubOf, threeFields } from '../../../scripts/cases/example';
import { amountOf } from '../../pay/line';

const fortyFive = shifts(MON_TO_FRI, '09:00-18:00');
const forty = shifts(MON_TO_FRI, '09:00-17:00');
const site = [{ name: 'Site', kind: 'flatPerHour', value: '2.40' }];
const bonus = [{ kind: 'productionBonus', amount: '90.00', date: '2027-01-08' }];
const REGULAR = 'regular 40 20.00 800.00';
const OVERTIME = 'overtime 5 30.00 150.00';

const shortBy = (cause, amount) => `worthAsking: ${cause} ${amount}; short by ${amount}`;

describe('overtimeAtStraightTime', () => {
  test.each([
    ['among the regular hours', stubOf('regular 45 20.00 900.00')],
    ['on its own line', stubOf(REGULAR, 'overtime 5 20.00 100.00')],
    ['in three fields', threeFields('40', '5', '900.00')],
  ])('%s', (_, stub) => {
    const { gist, findings } = audited({ shifts: fortyFive }, stub);
    expect(gist).toBe(shortBy('overtimeAtStraightTime', '50.00'));
    expect(findings[0].shifts).toHaveLength(5);
    expect(findings[0].lines.map((line) => [line.minutes, line.week.minutes, Number(amountOf(line))])).toEqual([
      [300, 2700, 150],
    ]);
  });

  test('in one week of two', () => {
    const log = [...fortyFive, ...shifts([11, 12, 13, 14], '07:00-19:00')];
    const stub = stubOf('regular 85 20.00 1700.00', 'overtime 8 30.00 240.00');
    expect(audited({ shifts: log, period: FORTNIGHT }, stub).gist).toBe(shortBy('overtimeAtStraightTime', '50.00'));
  });
});

describe('weeksAveraged', () => {
  const fifty = shifts(MON_TO_FRI, '08:00-18:00');

  test('50 and 35 hours as 80 and 5', () => {
    const log = [...fifty, ...shifts([11, 12, 13, 14, 15], '09:00-16:00')];
    expect(audited({ shifts: log, period: FORTNIGHT }, threeFields('80', '5', '1750.00')).gist).toBe(
      shortBy('weeksAveraged', '50.00'),
    );
  });

  test('with no overtime left, it asks whether the employer ever pays any', () => {
    const log = [...fifty, ...shifts([11, 12, 13], '09:00-16:00')];
    const answered = (paysOvertime) =>
      audited({ shifts: log, period: FORTNIGHT, answers: { paysOvertime } }, threeFields('71', '0', '1420.00'));
    expect(answered(null).gist).toBe(
      'worthAsking: overtimeAtStraightTime 100.00 or weeksAveraged 100.00; short by 100.00',
    );
    expect(answered(null).question).toEqual({ code: 'paysOvertime' });
    expect(answered('yes').gist).toBe(
      'worthAsking: weeksAveraged 100.00 or overtimeAtStraightTime 100.00; short by 100.00',
    );
  });
});

test('rolesCountedApart', () => {
  const log = [...fortyFive, shift(9, '09:00-15:00', { role: 'Cook' })];
  expect(audited({ shifts: log }, threeFields('46', '5', '1070.00')).gist).toBe(shortBy('rolesCountedApart', '60.00'));
});

describe('daily bands', () => {
  const job = { rules: 'california' };

  test.each([[stubOf('regular 8 20.00 160.00', 'overtime 6 30.00 180.00')], [threeFields('8', '6', '340.00')]])(
    'doubleTimeAsOvertime',
    (stub) => {
      expect(audited({ job, shifts: [shift(4, '06:00-20:00')] }, stub).gist).toBe(
        shortBy('doubleTimeAsOvertime', '20.00'),
      );
    },
  );

  test.each(['4', '6'])('double time that is paid matches when %s hours are typed as overtime', (hours) => {
    expect(audited({ job, shifts: [shift(4, '06:00-20:00')] }, threeFields('8', hours, '360.00')).gist).toBe('matches');
  });

  test('a stub that pays weekly overtime lacks the daily kind, sooner than one week’s overtime', () => {
    const log = [...shifts([4, 5, 6, 7, 8, 9], '08:00-16:00'), shift(11, '08:00-18:00')];
    const period = { from: '2027-01-04', to: '2027-01-17' };
    const { findings } = audited({ job, shifts: log, period }, threeFields('50', '8', '1240.00'));
    expect(findings.map(({ cause }) => cause)).toEqual(['dailyOvertimeMissing', 'overtimeAtStraightTime']);
  });

  test('dailyOvertimeMissing', () => {
    const log = shifts([4, 5, 6, 7], '07:00-18:00');
    expect(audited({ job, shifts: log }, threeFields('40', '4', '920.00')).gist).toBe(
      shortBy('dailyOvertimeMissing', '80.00'),
    );
  });
});

test.each([
  [stubOf('regular 40 2.13 85.20', 'overtime 5 3.195 15.98')],
  [stubOf('regular 45 2.13 95.85', 'overtime 5 1.065 5.33')],
])('tippedOvertimeOnCashWage', (stub) => {
  const log = shifts(MON_TO_FRI, '09:00-18:00', { rate: '2.13', tipCredit: '5.12' });
  expect(audited({ shifts: log }, stub).gist).toBe(shortBy('tippedOvertimeOnCashWage', '12.80'));
});

test.each([
  ['differentials', { differentials: site }, 'premium 45 2.40 108.00', '6.00'],
  ['bonus', { otherPay: bonus }, 'productionBonus 90.00', '5.00'],
])('overtimeOnBaseRate leaves out %s', (leftOut, more, line, amount) => {
  const { gist, findings } = audited({ shifts: fortyFive, ...more }, stubOf(REGULAR, OVERTIME, line));
  expect(gist).toBe(shortBy('overtimeOnBaseRate', amount));
  expect(findings[0].leftOut).toBe(leftOut);
});

test("a bonus adds to an earlier week's overtime, in a period that has none", () => {
  const example = {
    shifts: [...shifts([-3, -2, -1, 0, 1], '09:00-18:00'), ...forty],
    otherPay: [{ ...bonus[0], amount: '180.00', earnedFrom: '2026-12-28' }],
  };
  expect(audited(example, stubOf(REGULAR, 'productionBonus 180.00', 'overtime 5.00')).gist).toBe('matches');
  expect(audited(example, stubOf(REGULAR, 'productionBonus 185.00')).gist).toBe('matches');
  expect(audited(example, stubOf(REGULAR, 'productionBonus 180.00')).gist).toBe(shortBy('overtimeOnBaseRate', '5.00'));
});

describe('wrongRate', () => {
  test.each([
    ['is printed', stubOf('regular 40 19.25 770.00')],
    ['follows from a line', { gross: '770.00', lines: [{ kind: 'regular', hours: '40', amount: '770.00' }] }],
    ['follows from three fields', threeFields('40', '0', '770.00')],
  ])('a rate that the log lacks %s', (_, stub) => {
    const { gist, findings } = audited({ shifts: forty }, stub);
    expect(gist).toBe(shortBy('wrongRate', '30.00'));
    expect(findings[0]).toMatchObject({ expected: '20.00', paid: '19.25' });
  });

  test('the rate before a raise is known from the role, so it is not taken for net pay', () => {
    const roles = [{ pay: [{ rate: '18.00' }, { rate: '20.00' }] }];
    expect(audited({ shifts: forty, roles }, threeFields('40', '0', '720.00')).gist).toBe(
      shortBy('wrongRate', '80.00'),
    );
  });

  test('a raise that was entered two days late', () => {
    const { gist, findings } = audited({ shifts: forty }, stubOf('regular 16 19.00 304.00', 'regular 24 20.00 480.00'));
    expect(gist).toBe(shortBy('wrongRate', '16.00'));
    expect(findings[0].shifts.map(({ start }) => start.slice(8, 10))).toEqual(['04', '05']);
  });

  test("another role's rate", () => {
    const log = [...forty.slice(0, 4), shift(8, '09:00-17:00', { role: 'Lead', rate: '24.00' })];
    expect(audited({ shifts: log }, stubOf(REGULAR)).gist).toBe(shortBy('wrongRate', '32.00'));
  });

  test('is never noise, even when extra minutes hide it or it is under the tolerance', () => {
    expect(audited({ shifts: forty }, stubOf('regular 40.15 19.95 800.99')).gist).toBe(shortBy('wrongRate', '2.00'));
    expect(audited({ shifts: forty }, stubOf('regular 40 19.98 799.20')).gist).toBe(shortBy('wrongRate', '0.80'));
  });
});

describe('differentialMissing', () => {
  test('with the overtime that it raises', () => {
    const { gist, findings } = audited({ shifts: fortyFive, differentials: site }, threeFields('40', '5', '950.00'));
    expect(gist).toBe(shortBy('differentialMissing', '114.00'));
    expect(findings[0].differentials).toMatchObject([{ name: 'Site' }]);
  });

  test('on one shift', () => {
    expect(audited({ shifts: forty, differentials: site }, stubOf(REGULAR, 'premium 32 2.40 76.80')).gist).toBe(
      shortBy('differentialMissing', '19.20'),
    );
  });

  test("California's meal premium", () => {
    const log = [shift(4, '09:00-17:00', { mealDenied: true })];
    const { gist, findings } = audited({ job: { rules: 'california' }, shifts: log }, stubOf('regular 8 20.00 160.00'));
    expect(gist).toBe(shortBy('differentialMissing', '20.00'));
    expect(findings[0]).toMatchObject({ differentials: [], lines: [{ kind: 'mealPremium' }] });
  });
});

test.each([
  ['a bonus, with its overtime', bonus, stubOf(REGULAR, OVERTIME), '95.00'],
  ['a bonus, in three fields', bonus, threeFields('40', '5', '950.00'), '95.00'],
  [
    'some of the tips',
    [{ kind: 'tips', amount: '200.00', date: '2027-01-08' }],
    stubOf(REGULAR, OVERTIME, 'tips 150.00'),
    '50.00',
  ],
  [
    'leave, behind tips',
    [{ kind: 'leave', amount: '160.00', date: '2027-01-09' }],
    stubOf(REGULAR, OVERTIME, 'tips 300.00'),
    '160.00',
  ],
])('otherPayMissing: %s', (_, otherPay, stub, amount) => {
  expect(audited({ shifts: fortyFive, otherPay }, stub).gist).toBe(shortBy('otherPayMissing', amount));
});

test('three causes that separate lines show, largest first', () => {
  const log = [...fortyFive, shift(9, '09:00-16:00')];
  expect(audited({ shifts: log }, stubOf('regular 45 19.00 855.00')).gist).toBe(
    'worthAsking: missingShift 210.00 and overtimeAtStraightTime 50.00 and wrongRate 45.00; short by 305.00',
  );
});
