import { addDays } from '../../src/model/calendar';
import { WEEK } from './support/app';
import { expect, test } from './support/test';

test('a night nurse finds overtime hidden by paid leave, asks for it, and is repaid', async ({ app }) => {
  await app.start('30.00');
  await app.chooseRules('US federal');
  await app.addDifferential([], { Name: 'Night', 'Extra per hour': '4', 'Window start': '7p', 'Window end': '7a' });
  await app.pasteShifts(
    ['2026-12-28', '2026-12-29', '2026-12-30', '2026-12-31', '2027-01-04'].map((date) => `${date},19:00,07:00,0`),
  );

  // 48 h at 34.00, and half of that again for 8 h, is 1,768.00. The stub has no overtime, and 240.00 of leave.
  await app.go('Period', 'Previous period');
  await app.expectFigures({ 'Gross total': '$1,768.00' });
  await app.tap('Compare paystub');
  await app.fill({ 'Gross pay': '1872' });
  await expect(app.group('Verdict')).toContainText('Over estimate');
  await app.tap('Add earnings lines to learn more');
  await app.addStubLine('Regular pay', { Hours: '48:00', Rate: '30', Amount: '1440', 'Label on the stub': 'REG' });
  await app.addStubLine('Premium pay', { Amount: '192' });
  await expect(app.text('The lines add up to $240.00 less than the gross.')).toBeVisible();
  await app.addStubLine('Paid leave', { Hours: '8', Amount: '240' });
  await expect(app.text('Does your employer’s workweek start on')).toBeVisible();
  await app.tap('No');
  await expect(app.group('Verdict')).toContainText(
    'The stub looks $136.00 short, consistent with overtime paid at straight time.',
  );
  await expect(app.row('Gross pay')).toContainText('+104.00');

  await app.fill({ Note: 'Do not trust Pat' });
  await app.tap('Message to payroll');
  const { text } = await app.shared('Share message');
  expect(text).toMatch(/From Mon, Dec 28 to Sun, Jan 3 I worked 48\sh\./);
  expect(text).toMatch(/Overtime pay: 8\.00\sh × 47\.00 = 376\.00/);
  expect(text).not.toContain('Pat');
  await expect(app.text('Marked as asked about')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Cancel');

  await app.go('Shifts', 'Thu, Dec 31');
  await expect(app.text('You compared Dec 28, 2026 – Jan 3, 2027 with a paystub.')).toBeVisible();
  await app.tap('Cancel');

  await app.go('Tools', 'Ledger', 'Jan 4 – Jan 10, 2027', 'Add earnings lines', 'Use the same lines as last time');
  await expect(app.field('Label on the stub', app.group('Regular pay'))).toHaveValue('REG');
  await app.fill({ Hours: '12', Amount: '360' }, app.group('Regular pay'));
  await app.fill({ Amount: '48' }, app.group('Premium pay'));
  await app.addStubLine('Back pay', { Amount: '100' });
  await app.fill({ 'Gross pay': '508' });
  await app.save();
  await expect(app.row('Dec 28')).toContainText('Repaid 100.00 · Owed 36.00');
  await app.tap(app.row('Jan 4'));
  await app.tap('3 earnings lines');
  await app.fill({ Amount: '136' }, app.group('Back pay'));
  await app.fill({ 'Gross pay': '544' });
  await app.save();
  await expect(app.row('Dec 28')).toContainText('Repaid 136.00');
  await expect(app.row('Jan 4')).toContainText('No shortfallRunning total 0.00');
});

test('the audit asks about the workweek, and applies it only on a yes', async ({ app }) => {
  await app.start();
  await app.chooseRules('US federal');
  await app.pasteShifts(WEEK.map((date) => `${date},07:00,18:00,0`));
  await app.go('Period', 'Compare paystub');
  await app.fill({ 'Regular hours': '51', 'Overtime hours': '4', 'Gross pay': '1140' });
  await expect(app.group('Verdict')).toContainText('Possible underpayment');
  await app.tap('Yes');
  await expect(app.group('Verdict')).toContainText('Matches the estimate');
});

test('a 14-month statement prints, with the user’s text as text', async ({ app, page, context }, { outputDir }) => {
  const dates = Array.from({ length: 61 }, (_, week) =>
    [0, 1, 2, 3, 4].map((day) => addDays('2025-11-10', week * 7 + day)),
  );
  await app.start();
  await app.chooseRules('California');
  await app.pasteShifts(
    dates.flat().map((date) => `${date},08:00,12:00,12:30,17:30`),
    'Date,In,Lunch out,Lunch in,Out',
  );
  await app.go('Period', 'Compare paystub');
  await app.fill({ 'Regular hours': '45', 'Gross pay': '900' });
  await app.save();
  await app.go('Tools', 'PDF statement', 'Your name');
  await app.fill({ 'Your name': 'Ana <img src=x> Ruiz' });
  await app.save();
  await app.tap('Share PDF');

  const printed = await context.newPage();
  await printed.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  await expect(printed.getByText('Ana <img src=x> Ruiz · Nov 10, 2025 – Jan 10, 2027')).toBeVisible();
  await expect(printed.getByText('Estimated gross pay still owed')).toContainText('$50.00');
  await expect(printed.locator('tr', { hasText: 'Imported' })).toHaveCount(305);
  const pdf = await printed.pdf({ path: `${outputDir}/statement.pdf` });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g).length).toBeGreaterThan(8);
});
