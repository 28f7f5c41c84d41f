import {
  audited,
  FORTNIGHT,
  inputOf,
  MON_TO_FRI,
  shift,
  shifts,
  stubOf,
  threeFields,
} from '../../scripts/cases/example';
import { audit } from './audit';

const forty = { shifts: shifts(MON_TO_FRI, '09:00-17:00') };
const fortyFive = { shifts: shifts(MON_TO_FRI, '09:00-18:00') };
const site = [{ name: 'Site', kind: 'flatPerHour', value: '2.00' }];
const REGULAR = 'regular 40 20.00 800.00';
const OVERTIME = 'overtime 5 30.00 150.00';

describe('the same money, however it is printed, matches', () => {
  test.each([
    ['at time and a half', [stubOf(REGULAR, OVERTIME)]],
    ['at half time', [stubOf('regular 45 20.00 900.00', 'overtime 5 10.00 50.00')]],
    ['at half time, in three fields', [threeFields('45', '5', '950.00')]],
    ['with the extra as a premium', [stubOf('regular 45 20.00 900.00', 'premium 50.00')]],
    ['as gross alone, at the edge of the tolerance', [{ gross: '949.00' }]],
    ['without overtime hours', [{ regularHours: '40', gross: '950.00' }]],
    [
      'without amounts',
      [
        {
          gross: '950.00',
          lines: [
            { kind: 'regular', hours: '40', rate: '20' },
            { kind: 'overtime', hours: '5' },
          ],
        },
      ],
    ],
    ['on two stubs', [stubOf(REGULAR), stubOf(OVERTIME)]],
    ['after a correction', [stubOf('regular 45 20.00 900.00'), stubOf('regular 5 20.00 -100.00', OVERTIME)]],
    ['beside back pay', [stubOf(REGULAR, OVERTIME, 'backPay 75.00')]],
  ])('%s', (_, stubs) => {
    expect(audited(fortyFive, ...stubs).gist).toBe('matches');
  });

  test.each([
    ['a differential as other pay', { differentials: site }, stubOf(REGULAR, 'other 80.00')],
    ['a differential inside the rate', { differentials: site }, stubOf('regular 40 22.00 880.00')],
    [
      'a bonus under another name',
      { otherPay: [{ kind: 'promisedBonus', amount: '50.00', date: '2027-01-08' }] },
      stubOf(REGULAR, 'other 50.00'),
    ],
    [
      'leave among the regular hours',
      { otherPay: [{ kind: 'leave', hours: '8', amount: '160.00', date: '2027-01-09' }] },
      stubOf('regular 48 20.00 960.00'),
    ],
  ])('%s', (_, more, stub) => {
    expect(audited({ ...forty, ...more }, stub).gist).toBe('matches');
  });
});

describe('like for like', () => {
  test('tips are set aside', () => {
    const { gist, gap, setAside, notChecked } = audited(forty, stubOf(REGULAR, 'tips 212.40'));
    expect(gist).toBe('ordinaryReason: unloggedPay -212.40');
    expect([Number(gap), setAside[0].kind, Number(setAside[0].amount)]).toEqual([0, 'tips', 212.4]);
    expect(notChecked).toEqual(['setAside', 'deductions']);
  });

  test.each(['leave 8 20.00 160.00', 'backPay 50.00'])('"%s" hides no shortfall', (line) => {
    const { gist, gap } = audited(fortyFive, stubOf('regular 45 20.00 900.00', line));
    expect(gist).toBe('worthAsking: overtimeAtStraightTime 50.00; short by 50.00');
    expect(Number(gap)).toBe(-50);
  });

  test('a surplus on one line does not cancel a shortfall on another', () => {
    const { gist, gap } = audited(fortyFive, stubOf('regular 45 20.00 900.00', 'premium 45 3.00 135.00'));
    expect(gist).toBe('worthAsking: overtimeAtStraightTime 50.00 and paidMore -135.00; short by 50.00');
    expect(Number(gap)).toBe(85);
  });

  test('rows show half-time overtime at its whole rate', () => {
    const { rows } = audited(fortyFive, stubOf('regular 44 20.00 880.00', 'overtime 4 10.00 40.00'));
    const plain = ({ minutes, rate, amount }) => [minutes, Number(rate), Number(amount)];
    expect(rows.map(({ row, expected, stub }) => [row, plain(expected), plain(stub)])).toEqual([
      ['regular', [2400, 20, 800], [2400, 20, 800]],
      ['overtime', [300, 30, 150], [240, 30, 120]],
    ]);
  });
});

describe('ordinary reasons', () => {
  test('clockNoise gives its minutes to the ledger', () => {
    expect(audited(forty, stubOf('regular 39.85 20.00 797.00'))).toMatchObject({
      gist: 'ordinaryReason: clockNoise 3.00',
      fit: 'near',
      driftMinutes: -9,
    });
  });

  test.each([
    [['overtime'], stubOf(REGULAR, 'overtime 5 40.00 200.00'), '-50.00'],
    [['regular', 'overtime'], stubOf('regular 40 21.00 840.00', 'overtime 5 31.50 157.50'), '-47.50'],
    [['overtime'], stubOf('regular 37.5 20.00 750.00', 'overtime 7.5 30.00 225.00'), '-25.00'],
    [[], threeFields('40', '5', '1000.00'), '-50.00'],
  ])('paidMore says where: %j', (rows, stub, amount) => {
    expect(audited(fortyFive, stub)).toMatchObject({
      gist: `ordinaryReason: paidMore ${amount}`,
      findings: [{ rows }],
    });
  });
});

describe('what remains', () => {
  test('a near fit leaves its noise unexplained', () => {
    const { gist, fit, unexplained } = audited(forty, stubOf('regular 37.40 20.00 748.00'));
    expect([gist, fit, Number(unexplained)]).toEqual(['worthAsking: automaticLunch 50.00; short by 52.00', 'near', 2]);
  });

  test('unexplained names the short rows', () => {
    const { gist, findings, unexplained } = audited(fortyFive, stubOf(REGULAR, 'overtime 5 27.00 135.00'));
    expect([gist, findings[0].rows, Number(unexplained)]).toEqual([
      'worthAsking: unexplained 15.00; short by 15.00',
      ['overtime'],
      15,
    ]);
  });

  test('lines that miss the gross say by how much, and claim nothing', () => {
    const { gist, findings, linesMissBy } = audited(fortyFive, {
      ...stubOf('regular 45 20.00 900.00'),
      gross: '1020.00',
    });
    expect([gist, findings[0].needs, Number(linesMissBy)]).toEqual(['cannotTell: hoursNeeded -70.00', 'lines', 120]);
  });
});

describe('cannot tell', () => {
  test.each([
    ['hours', { gross: '900.00' }],
    ['hours', { regularHours: '40', gross: '900.00' }],
    ['lines', threeFields('36', '0', '1100.00')],
  ])('hoursNeeded wants %s for %j', (needs, stub) => {
    expect(audited(fortyFive, stub).findings).toMatchObject([{ cause: 'hoursNeeded', needs }]);
  });

  test('rulesNeeded only when a rule set of the country changes the outcome', () => {
    const tens = { job: { rules: undefined }, shifts: shifts([4, 5, 6, 7], '08:00-18:00') };
    const stub = stubOf(REGULAR);
    expect(audited(tens, stub)).toMatchObject({ gist: 'cannotTell: rulesNeeded 0.00', question: { code: 'rules' } });
    expect(audited({ ...tens, ...forty }, stub).gist).toBe('matches');
    expect(audited({ ...tens, country: 'GB' }, stub).gist).toBe('matches');
    expect(audited({ ...tens, job: { rules: 'basic' } }, stub).gist).toBe('matches');
    expect(audited({ ...tens, answers: { rules: 'notSure' } }, stub)).toMatchObject({
      gist: 'matches',
      notChecked: ['rules', 'deductions'],
    });
  });

  test('otherWorkweek proposes a start, and never adopts it', () => {
    const log = shifts([4, 5, 6, 7, 8, 10, 11, 12, 13, 14], '09:00-17:00');
    const example = { job: { workweekStart: undefined }, shifts: log, period: FORTNIGHT };
    const stub = stubOf('regular 80 20.00 1600.00');
    expect(audited(example, stub)).toMatchObject({
      gist: 'cannotTell: otherWorkweek 80.00',
      question: { code: 'workweek', start: { date: '2027-01-03', time: '00:00' } },
    });
    expect(audited({ ...example, answers: { workweek: 'notSure' } }, stub)).toMatchObject({
      outcome: 'cannotTell',
      question: null,
    });
    expect(audited({ ...example, answers: { workweek: 'no' } }, stub).gist).toContain('overtimeAtStraightTime 80.00');
    expect(audited({ ...example, job: {} }, stub).gist).toContain('overtimeAtStraightTime 80.00');
  });

  test('otherPeriod proposes its dates', () => {
    const example = { shifts: [...forty.shifts, ...shifts([-3, -2, -1], '09:00-16:10')] };
    const stub = threeFields('21.5', '0', '430.00');
    expect(audited(example, stub)).toMatchObject({
      gist: 'cannotTell: otherPeriod 370.00',
      question: { code: 'period', period: { from: '2026-12-28', to: '2027-01-03' } },
    });
    expect(audited({ ...example, answers: { period: 'no' } }, stub).gist).toBe(
      'worthAsking: unexplained 370.00; short by 370.00',
    );
  });

  test.each([
    ['net', '652.37', 'worthAsking: unexplained 147.63; short by 147.63'],
    ['net', '640.00', 'worthAsking: wrongRate 160.00; short by 160.00'],
    ['yearToDate', '9600.00', 'ordinaryReason: paidMore -8800.00'],
  ])('notGross: %s at %s', (looksLike, gross, ifGross) => {
    const stub = threeFields('40', '0', gross);
    expect(audited(forty, stub)).toMatchObject({
      findings: [{ cause: 'notGross', looksLike }],
      question: { code: 'isGross' },
    });
    expect(audited(forty, { ...stubOf(REGULAR), gross }).findings).toMatchObject([{ cause: 'notGross', looksLike }]);
    expect(audited({ ...forty, answers: { isGross: 'yes' } }, stub).gist).toBe(ifGross);
  });

  test('logIncomplete when the stub has more hours, until the user vouches for the log', () => {
    const stub = stubOf(REGULAR, OVERTIME);
    expect(audited(forty, stub)).toMatchObject({
      findings: [{ sign: 'moreHours', minutes: -300 }],
      question: { code: 'logComplete' },
    });
    expect(audited({ shifts: [] }, stub).gist).toBe('cannotTell: logIncomplete -950.00');
    expect(audited({ ...forty, answers: { logComplete: 'yes' } }, stub).gist).toBe('ordinaryReason: paidMore -150.00');
  });

  test('logIncomplete when three fields have more hours', () => {
    expect(audited(forty, threeFields('40', '5', '950.00')).gist).toBe('cannotTell: logIncomplete -150.00');
  });

  test('logIncomplete for an overlap, a running clock or an unconfirmed shift', () => {
    const stub = stubOf(REGULAR);
    expect(audited({ shifts: [...forty.shifts, shift(4, '16:00-20:00')] }, stub).findings).toMatchObject([
      { sign: 'overlap', shifts: { length: 2 } },
    ]);
    expect(audited({ ...forty, clockRunning: true }, stub).findings).toMatchObject([{ sign: 'running' }]);
    const planned = inputOf({ shifts: [...forty.shifts, shift(9, '09:00-17:00', { origin: 'planned' })] }, stub);
    expect(audit(planned).findings).toMatchObject([{ sign: 'unconfirmed', shifts: { length: 1 } }]);
    expect(audit({ ...planned, answers: { ...planned.answers, logComplete: 'yes' } }).outcome).toBe('matches');
  });
});
