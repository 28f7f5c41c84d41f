import { entriesOf, setupUnder, shiftOn, stamper, WEEK, WEEKDAYS } from '../../tests/support/small-log';
import { newOtherPay } from '../model/other-pay';
import { logOf } from '../model/setup';
import { federalPremium, shortBreaks, tipShortfalls } from './federal';
import { price } from './price';

function weekUnder(setup, times, more = {}, otherPay = []) {
  const paid = otherPay.map(([kind, amount]) =>
    newOtherPay({ id: kind, jobId: 'job', kind, amount, date: WEEK.to, createdAt: stamper.now }),
  );
  return logOf(
    setup.job,
    setup,
    entriesOf(
      WEEKDAYS.map((date) => shiftOn(date, times, more)),
      paid,
    ),
  );
}

test('five 20-minute breaks in a 40-hour week are worth 50.00, as overtime, and only under US rules', () => {
  const breaks = [{ minutes: 20 }, { minutes: 21 }];
  const [us, ontario] = ['us-federal', 'ontario'].map((rules) =>
    weekUnder(setupUnder(rules), '08:00-16:41', { breaks }),
  );
  const { count, amount } = shortBreaks(us, price(us), WEEK);
  expect([count, amount.valueOf()]).toEqual([5, 50]);
  expect(shortBreaks(ontario, price(ontario), WEEK)).toBeUndefined();
});

test.each([
  ['150', [54.8]],
  ['204.80', []],
])('tips of %s against a credit of 204.80 leave %j', (tips, amounts) => {
  const log = weekUnder(setupUnder('us-federal'), '09:00-17:00', { rate: '2.13', tipCredit: '5.12' }, [['tips', tips]]);
  expect(tipShortfalls(log, price(log), WEEK).map(({ amount }) => amount.valueOf())).toEqual(amounts);
});

test.each([
  ['California’s double time counts at a half', setupUnder('california'), '07:00-20:00', [], 25, 250],
  [
    'a better contract adds nothing',
    setupUnder('us-federal', { weeklyOtHours: 35, otMultiplier: '2' }),
    '08:00-17:00',
    [],
    5,
    50,
  ],
  [
    'a promised bonus is in the regular rate',
    setupUnder('california'),
    '07:00-17:00',
    [['promisedBonus', '100']],
    10,
    110,
  ],
])('the federal premium: %s', (_, setup, times, otherPay, hours, premium) => {
  const { minutes, amount } = federalPremium(weekUnder(setup, times, {}, otherPay), WEEK);
  expect([minutes / 60, amount.valueOf()]).toEqual([hours, premium]);
});
