import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.startWithFullWeek());

test('a dated raise can be taken back, and a tip credit leaves the rates’ history alone', async ({ app }) => {
  await app.go('Settings', 'Roles & Differentials', 'Barista');
  await app.fill({ 'Hourly rate': '220' });
  await app.choose('From a date');
  await app.save('Reprice 1 shift');
  await app.tap(app.row('Barista'));
  await app.tap('Paid a tipped wage?');
  await app.fill({ 'Tip credit per hour': '1' });
  await app.choose('Correct all shifts');
  await app.save('Reprice 5 shifts');
  await app.tap(app.row('Barista'));
  await app.tap('Take back the change of Jan 8, 2027');
  await app.answer('Delete');
  await app.answer('Reprice 1 shift');
  await app.tap('Back');
  await app.tab('Period');
  await app.expectFigures({ 'Gross total': '$950.00' });
});

test('an edit that was taken back leaves no draft', async ({ app, page }) => {
  await app.tap(app.row('Fri, Jan 8'));
  await app.tap('60 min');
  await page.clock.runFor(1000);
  await app.tap('Remove break 1');
  await app.tap('Cancel');
  await expect(app.text('A shift was not saved')).toBeHidden();
  await app.tap(app.row('Fri, Jan 8'));
  await app.expectFigures({ Breaks: '0 min' });
});

test('a doubt about the workweek goes to payroll, and a correction settles its own period', async ({ app }) => {
  await app.go('Period', 'Compare paystub');
  await app.fill({ 'Regular hours': '45', 'Overtime hours': '0', 'Gross pay': '900' });
  await app.tap('Not sure');
  await app.tap('Message to payroll');
  await expect(app.field('Message')).toHaveValue(/overtime rate.*I counted the workweek from Monday/s);
  await app.tap('Cancel');

  await app.tap('Add earnings lines to learn more');
  await app.tap('Add another stub for this period');
  await app.tap(app.button('Add earnings lines to learn more', app.group('Paystub 1')));
  await app.tap(app.button('Add earnings lines to learn more', app.group('Paystub 2')));
  await app.addStubLine('Back pay', { Amount: '50' });
  await app.fill({ 'Gross pay': '50' }, app.group('Paystub 2'));
  await expect(app.group('Verdict')).toContainText('Matches the estimate');
});

test('a surplus after a short stub is offered as its back pay', async ({ app }) => {
  await app.go('Period', 'Compare paystub');
  await app.fill({ 'Gross pay': '900' });
  await app.save();
  await app.tap('Next period');
  await expect(app.text('No shifts in this period')).toBeVisible();
  await app.tap('Compare paystub');
  await app.fill({ 'Gross pay': '50' });
  await app.tap('Yes, it is back pay');
  await app.save();
  await app.go('Tools', 'Ledger');
  await expect(app.row('Jan 4')).toContainText('Repaid 50.00');
  await expect(app.row('Jan 11')).toContainText('Running total 0.00');
});

test('a plan can be moved and stay a plan, and a rota can be cleared', async ({ app }) => {
  await app.tap('Repeat');
  await app.choose('Pick dates');
  await app.tick('Saturday, January 9');
  await app.tick('Sunday, January 10');
  await app.tap('Add 2 shifts');
  await app.tap(app.row('Sat, Jan 9'));
  await app.toggle('Keep it as a plan');
  await app.fill({ 'End time': '12:00' });
  await app.save();
  await expect(app.row('Sat, Jan 9')).toContainText(/4\.00 h.*Planned/);
  await app.tap('Repeat');
  await app.tap('Remove planned shifts still to come');
  await app.answer('Barista · Remove all 2 shifts');
  await app.tap('Cancel');
  await expect(app.row('Fri, Jan 8')).toBeVisible();
  await expect(app.row('Sat, Jan 9')).toBeHidden();
});
