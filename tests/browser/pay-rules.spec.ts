import published from '../fixtures/cases/published.json';
import { WEEK } from './support/app';
import { expect, test } from './support/test';

const JANUARY_2026 = '2026-01-11T20:00:00-05:00';

/** Types a published example's shifts into the editor, and expects its totals on Period. */
async function enterCase(app, id) {
  const { shifts, expect: expected } = published.find((each) => each.id === id);
  for (const { start, end, differentialsOn = [] } of shifts) {
    await app.typeShift(start.slice(0, 10), start.slice(11, 16), end.slice(11, 16));
    for (const name of differentialsOn) await app.toggle(name);
    await app.save();
  }
  await app.tab('Period');
  await app.expectFigures({
    'Gross total': `$${expected.gross}`,
    'Regular hours': `${(expected.regularMinutes / 60).toFixed(2)} h`,
    'Overtime hours': `${(expected.overtimeMinutes / 60).toFixed(2)} h`,
  });
}

test('fs54-one-differential: a differential is in the regular rate, and the working shows how', async ({ app }) => {
  await app.start('8.00', JANUARY_2026);
  await app.go('Period', 'Where do you work?');
  await app.choose('US federal');
  await expect(app.text(/Leaves out: .*Source: 29 CFR/s)).toBeVisible();
  await app.save();
  await expect(app.row('Where do you work?')).toBeHidden();
  await app.addDifferential(['Manual only'], { Name: 'Plus 1.00', 'Extra per hour': '1.00' });
  await enterCase(app, 'fs54-one-differential');
  await app.tap(app.row('Overtime pay'));
  await expect(app.dialog).toContainText('12.25 = 8.00 + 0.5 × the regular rate of 8.50');
  await expect(app.dialog).toContainText('408.00 ÷ 48.00 h = 8.50');
});

test('elaws-tipped: the tip credit counts toward overtime, and low tips get a notice', async ({ app }) => {
  await app.open('', JANUARY_2026);
  await app.tap('Add role');
  await app.tap('Paid a tipped wage?');
  await app.fill({ 'Role name': 'Server', 'Hourly rate': '2.13', 'Tip credit per hour': '5.12' });
  await app.save();
  await app.chooseRules('US federal');
  await enterCase(app, 'elaws-tipped');

  await app.go('Shifts', 'Other pay');
  await app.choose('Tips');
  await app.fill({ Amount: '200' });
  await app.choose('No');
  await app.save();
  await expect(app.row('Sun, Jan 11 · Tips')).toContainText('200.00');
  await app.tab('Period');
  await expect(app.text('Tips are $56.00 below the tip credit')).toBeVisible();
  await app.expectFigures({ 'Gross total': '$342.75' });
  await app.tap('Compare paystub');
  await app.expectFigures({ Estimate: '$142.75' });
});

test('ca-firm-seventh-day: the seventh day is overtime, but not federal overtime', async ({ app }) => {
  await app.start('20.00', JANUARY_2026);
  await app.chooseRules('California');
  await enterCase(app, 'ca-firm-seventh-day');
  await app.go('Shifts', 'Sun, Jan 11');
  await app.toggle('Meal break not provided');
  await app.expectFigures({ Premium: '20.00' });
  await app.save();
  await app.go('Tools', 'Year view');
  await app.expectFigures({ 'January 2026': '28.00 h 620.00' });
  await expect(app.page.getByRole('main')).toContainText('Federal overtime premium0.00');
});

test('30 hours at one job and 15 at another earn no overtime', async ({ app }) => {
  await app.start();
  await app.addShifts(WEEK.slice(0, 3), '7:00', '17:00');
  await app.go('Settings', 'I have another employer');
  await app.fill({ Employer: 'Diner', 'Role name': 'Cook', 'Hourly rate': '18' });
  await app.save();
  await app.tab('Shifts');
  for (const date of WEEK.slice(3)) {
    await app.typeShift(date, '9:00', '16:30');
    await app.choose('Cook');
    await app.save();
  }
  await app.tab('Period');
  await app.choose('First job');
  await app.expectFigures({ 'Net hours': '30.00 h', 'Overtime hours': '0.00 h', 'Gross total': '$600.00' });
  await app.choose('Diner');
  await app.expectFigures({ 'Net hours': '15.00 h', 'Overtime hours': '0.00 h', 'Gross total': '$270.00' });
});

test('a backdated raise shows its back pay, and leaves typed rates alone', async ({ app }) => {
  await app.startWithFullWeek();
  await app.tap(app.row('Thu, Jan 7'));
  await app.fill({ Rate: '25' });
  await app.save();
  await app.go('Settings', 'Roles & Differentials', 'Barista');
  await app.fill({ 'Hourly rate': '22' });
  await app.choose('From a date');
  await app.fill({ 'Starts on': '1/6/2027' });
  await app.tap('Save');
  await expect(app.dialog).toContainText('the back pay is $41.00');
  await app.answer('Reprice 2 shifts');
  await app.tap('Back');
  await app.tab('Period');
  await app.expectFigures({ 'Gross total': '$1,036.00' });
  await app.tap('Undo');
  await app.expectFigures({ 'Gross total': '$995.00' });
});

test('a bonus, a holiday rate and short breaks under US rules', async ({ app }) => {
  await app.start();
  await app.pasteShifts(WEEK.map((date) => `${date},07:00,17:15,15`));
  await app.chooseRules('US federal');
  await app.tap('Other pay');
  await app.choose('Promised bonus');
  await app.fill({ Amount: '100', 'Earned from': '2027-01-09' });
  await app.tap('Save');
  await expect(app.text('Pay cannot be earned after it was paid.')).toBeVisible();
  await app.fill({ 'Earned from': '' });
  await app.save();
  await app.go('Settings', 'Roles & Differentials', 'Add differential');
  await app.choose('Holiday dates');
  await app.tick('Monday, January 4');
  await app.toggle('Holiday or rest-day rate');
  await app.fill({ Name: 'Holiday', 'Extra per hour': '12' });
  await app.save();
  await app.tap('Back');

  // 1,000 straight, 100 of overtime extra credited against 120 of holiday pay, and a bonus of 100 that adds 10.
  await app.tab('Period');
  await app.expectFigures({ 'Gross total': '$1,230.00' });
  await expect(app.text('Short breaks may be worth $28.98')).toBeVisible();
  await app.tap('Export CSV');
  await expect(app.text('The rows total $1,220.00, and Period shows $1,230.00')).toBeVisible();
  await expect(app.text('Other pay is not in the file.')).toBeVisible();
});

test('settings refuse contradictions, and recalculate every view', async ({ app }) => {
  await app.start();
  await app.pasteShifts(['2027-01-03', ...WEEK.slice(0, 4)].map((date) => `${date},08:05,17:00,0`));
  await app.go('Settings', 'Overtime rules');
  await app.fill({ 'Weekly overtime after': '0', 'Daily overtime after': '12', 'Daily double time after': '10' });
  await app.tap('Save');
  await expect(app.text('Enter hours above 0 and up to 168.')).toBeVisible();
  await app.fill({ 'Weekly overtime after': '40' });
  await expect(app.text('Double time must start after daily overtime.')).toBeVisible();
  await app.fill({ 'Daily overtime after': '' });
  await app.save();
  for (const [screen, choice] of [
    ['Rounding', 'Nearest 15'],
    ['Workweek', 'Sun'],
    ['Pay period', 'Monthly'],
  ]) {
    await app.tap(app.row(screen));
    await app.choose(choice);
    await app.save();
  }
  await app.go('Settings', 'Currency', 'EUR');
  await expect(app.dialog).toContainText('Nothing is converted.');
  await app.answer('Change currency');
  await app.tab('Period');
  await app.expectFigures({ 'Gross total': '€950.00', 'Week of Jan 4 – Jan 10, 2027': '36.00 h' });
  await app.go('Shifts', 'Thu, Jan 7');
  await expect(app.text('Paid as 8:00 AM–5:00 PM.')).toBeVisible();
});
