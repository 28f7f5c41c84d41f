import { audited, FORTNIGHT, MON_TO_FRI, shift, shifts, stubOf, threeFields } from '../../../scripts/cases/example';

const starts = (some) => some.map(({ start }) => start.slice(0, 10));
const halfHour = { breaks: [{ minutes: 30 }] };

describe('missingShift', () => {
  const uneven = [shift(4, '09:00-17:00'), shift(5, '09:00-15:30'), shift(6, '09:00-14:15'), shift(7, '09:00-16:10')];

  test('names the shift', () => {
    const { gist, findings, fit } = audited({ shifts: uneven }, stubOf('regular 20.42 20.00 408.33'));
    expect(gist).toBe('worthAsking: missingShift 130.00; short by 130.00');
    expect(findings[0]).toMatchObject({ part: 'whole', minutes: 390, orShifts: [] });
    expect(starts(findings[0].shifts)).toEqual(['2027-01-05']);
    expect(fit).toBe('exact');
  });

  test('counts the overtime that went with it, and lists the shifts that would look the same', () => {
    const { gist, findings } = audited({ shifts: shifts(MON_TO_FRI, '09:00-18:00') }, threeFields('36', '0', '720.00'));
    expect(gist).toBe('worthAsking: missingShift 230.00; short by 230.00');
    expect(findings[0].orShifts).toHaveLength(4);
  });

  test.each([
    ['afterBreak', '29.92', '598.33', '90.00'],
    ['beforeBreak', '31.42', '628.33', '60.00'],
  ])('finds the part %s', (part, hours, gross, amount) => {
    const split = shift(8, '09:00-17:00', {
      breaks: [{ start: '2027-01-08T12:00-05:00', end: '2027-01-08T12:30-05:00' }],
    });
    const { gist, findings } = audited({ shifts: [...uneven, split] }, threeFields(hours, '0', gross));
    expect(gist).toContain(`worthAsking: missingShift ${amount}`);
    expect(findings[0].part).toBe(part);
  });

  test('names two shifts only when they fit exactly', () => {
    expect(audited({ shifts: uneven }, threeFields('12.42', '0', '248.33')).gist).toBe(
      'worthAsking: missingShift 290.00; short by 290.00',
    );
    expect(audited({ shifts: uneven }, threeFields('12.50', '0', '250.00')).gist).toBe(
      'worthAsking: unexplained 288.33; short by 288.33',
    );
  });
});

describe('automaticLunch', () => {
  const week = [...shifts([4, 5, 6], '09:00-17:00'), shift(7, '09:00-13:00')];

  test.each([
    [30, '26.50', '530.00', '30.00'],
    [45, '25.75', '515.00', '45.00'],
    [60, '25.00', '500.00', '60.00'],
  ])('takes %i minutes from the long shifts only', (each, hours, gross, amount) => {
    const { gist, findings } = audited({ shifts: week }, threeFields(hours, '0', gross));
    expect(gist).toBe(`worthAsking: automaticLunch ${amount}; short by ${amount}`);
    expect(findings[0]).toMatchObject({ each, shifts: { length: 3 } });
  });

  test('takes a logged break twice', () => {
    const { gist, findings, question } = audited(
      { shifts: shifts(MON_TO_FRI, '09:00-17:00', halfHour) },
      threeFields('35', '0', '700.00'),
    );
    expect(gist).toBe('worthAsking: automaticLunch 50.00; short by 50.00');
    expect(findings[0].each).toBeNull();
    expect(question).toBeNull();
  });

  test('a tie with a missing shift is settled by asking about lunch', () => {
    const tied = (tookLunch) =>
      audited({ shifts: [...week, shift(8, '09:00-17:00')], answers: { tookLunch } }, threeFields('32', '0', '640.00'));
    expect(tied(null).gist).toBe('worthAsking: missingShift 80.00 or automaticLunch 80.00; short by 80.00');
    expect(tied(null).question).toMatchObject({ code: 'tookLunch', shifts: { length: 4 } });
    expect(tied('no')).toMatchObject({
      gist: 'worthAsking: automaticLunch 80.00 or missingShift 80.00; short by 80.00',
      question: null,
    });
    expect(tied('yes')).toMatchObject({ outcome: 'cannotTell', findings: { 0: { sign: 'lunchNotLogged' } } });
  });
});

describe('rounding', () => {
  const clocked = [shift(4, '08:56-17:13'), shift(5, '09:01-17:04'), shift(6, '09:07-16:59'), shift(7, '09:02-17:29')];

  test.each([
    ['ordinaryReason: evenRounding -2.00', 15, '32.75', '655.00'],
    ['ordinaryReason: evenRounding -3.67', 5, '32.83', '656.67'],
    ['ordinaryReason: evenRounding -3.00', 6, '32.80', '656.00'],
    ['worthAsking: oneWayRounding 28.00; short by 28.00', 15, '31.25', '625.00'],
    ['worthAsking: oneWayRounding 11.00; short by 11.00', 6, '32.10', '642.00'],
    ['worthAsking: oneWayRounding 9.67; short by 9.67', 5, '32.17', '643.33'],
  ])('%s at %i minutes', (expected, step, hours, gross) => {
    const { gist, findings } = audited({ shifts: clocked }, stubOf(`regular ${hours} 20.00 ${gross}`));
    expect(gist).toBe(expected);
    expect(findings[0].step).toBe(step);
  });

  test('is not blamed when the times were logged on the hour', () => {
    expect(audited({ shifts: shifts(MON_TO_FRI, '09:00-17:00') }, threeFields('38.75', '0', '775.00')).gist).toBe(
      'worthAsking: unexplained 25.00; short by 25.00',
    );
  });
});

test.each([
  ['line', '38.45', '769.00', '6.00'],
  ['shift', '37.25', '745.00', '30.00'],
])('minutesAsDecimals on each %s', (per, hours, gross, amount) => {
  const { gist, findings } = audited({ shifts: shifts(MON_TO_FRI, '09:00-16:45') }, threeFields(hours, '0', gross));
  expect(gist).toBe(`worthAsking: minutesAsDecimals ${amount}; short by ${amount}`);
  expect(findings[0].per).toBe(per);
});

test('minutesAsDecimals fits exactly when the loss is not whole minutes: 5:47 of overtime as 5.47', () => {
  const week = [...shifts([4, 5, 6, 7], '09:00-18:00'), shift(8, '09:00-18:47')];
  const { gist, fit } = audited({ shifts: week }, stubOf('regular 40 20.00 800.00', 'overtime 5.47 30.00 164.10'));
  expect({ gist, fit }).toEqual({ gist: 'worthAsking: minutesAsDecimals 9.50; short by 9.40', fit: 'exact' });
});

test('clockChangeHour', () => {
  const night = { start: '2026-10-31T22:00-04:00', end: '2026-11-01T06:00-05:00', rate: '20.00', ...halfHour };
  const ordinary = ['26', '27', '28'].map((day) => ({
    ...night,
    start: `2026-10-${day}T14:00-04:00`,
    end: `2026-10-${day}T22:00-04:00`,
  }));
  const period = { from: '2026-10-26', to: '2026-11-01' };
  expect(audited({ shifts: [...ordinary, night], period }, threeFields('30', '0', '600.00')).gist).toBe(
    'worthAsking: clockChangeHour 20.00; short by 20.00',
  );
});

describe('periodEdge', () => {
  const nights = [shift(5, '22:00-05:00'), shift(7, '22:00-05:00'), shift(10, '22:00-06:00')];

  test('an overnight shift cut at midnight', () => {
    expect(audited({ shifts: nights }, threeFields('16', '0', '320.00')).gist).toBe(
      'ordinaryReason: periodEdge 120.00',
    );
  });

  test('a shift dated by its end is missing once the next stub lacks it too', () => {
    const answered = (onNextStub) =>
      audited({ shifts: nights, answers: { onNextStub } }, threeFields('14', '0', '280.00'));
    expect(answered(null)).toMatchObject({
      gist: 'ordinaryReason: periodEdge 160.00 or missingShift 160.00',
      question: { code: 'onNextStub' },
    });
    expect(answered('yes').gist).toBe('ordinaryReason: periodEdge 160.00');
    expect(answered('no').gist).toBe('worthAsking: missingShift 160.00; short by 160.00');
  });

  test.each([
    ['the extra', '50', '1000.00', 'periodEdge 100.00 or overtimeAtStraightTime 100.00'],
    ['the hours', '40', '800.00', 'periodEdge 300.00 or missingShift 300.00'],
  ])('a split week holds over %s', (_, hours, gross, causes) => {
    const example = {
      shifts: shifts([11, 12, 13, 14, 15], '08:00-18:00'),
      period: { from: '2027-01-01', to: '2027-01-15' },
    };
    const { gist, findings } = audited(example, threeFields(hours, '0', gross));
    expect(gist).toContain(`ordinaryReason: ${causes}`);
    expect(findings[0].what).toBe('splitWeek');
  });
});

test('two causes of time are named together when they fit exactly', () => {
  const log = [shift(4, '09:00-16:20'), ...shifts([5, 6, 11, 12, 13], '09:00-17:00')];
  expect(audited({ shifts: log, period: FORTNIGHT }, stubOf('regular 37.50 20.00 750.00')).gist).toBe(
    'worthAsking: missingShift 136.67 and automaticLunch 60.00; short by 196.67',
  );
});
