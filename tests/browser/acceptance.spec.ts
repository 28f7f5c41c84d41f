import { WEEK } from './support/app';
import { expect, test } from './support/test';

test.describe('the acceptance checks', { tag: '@acceptance' }, () => {
  test('1. a fresh install shows the empty state, and Add waits for a role', async ({ app, page }) => {
    await app.open();
    await expect(app.text('Add a role to start')).toBeVisible();
    await expect(app.text('No shifts yet')).toBeVisible();
    await expect(app.text('You can add shifts once you have a role.')).toBeVisible();
    await expect(app.button('Add')).toBeDisabled();
    await expect(app.text('Gross estimates, not advice')).toBeVisible();
    await app.tap('Got it');
    await expect(app.button('Got it')).toBeHidden();
    await app.addRole();
    await page.reload();
    await expect(app.button('Add')).toBeEnabled();
    await expect(app.text('Gross estimates, not advice')).toBeHidden();
  });

  test('2. 09:00 to 17:30 with a 30-minute break is 8 hours and 160.00', async ({ app, page }) => {
    await app.start();
    await app.typeShift('2027-01-04', '09:00', '17:30');
    await app.tap('30 min');
    await app.expectFigures({ 'Net hours': '8.00 h', Gross: '$160.00', Breaks: '30 min', 'Base pay': '160.00' });
    await app.save();
    await page.reload();
    await expect(app.row('Mon, Jan 4')).toHaveAccessibleName('Mon, Jan 4 · Barista 9:00 AM–5:30 PM 160.00 8.00 h');
  });

  test('3. five 9-hour shifts are 40 regular hours and 5 of overtime', async ({ app }) => {
    await app.start();
    await app.addShifts(WEEK, '8:00', '17:00');
    await app.tab('Period');
    await app.expectFigures({
      'Regular hours': '40.00 h',
      'Overtime hours': '5.00 h',
      'Regular pay': '800.00',
      'Overtime pay': '150.00',
      'Gross total': '$950.00',
    });
  });

  test('4. a Sunday night counts in the earlier week', async ({ app }) => {
    await app.start();
    await app.typeShift('2027-01-03', '20:00', '04:00');
    await expect(app.text('Ends the next day, Mon, Jan 4')).toBeVisible();
    await app.save();
    await app.addShifts(['2027-01-04'], '12:00', '17:00');
    await app.tab('Period');
    await app.expectFigures({ 'Week of Jan 4 – Jan 10, 2027': '5.00 h' });
    await app.tap('Previous period');
    await app.expectFigures({ 'Week of Dec 28, 2026 – Jan 3, 2027': '8.00 h', 'Sun 3': '8 h' });
  });

  test('5. a 10% night differential adds 8.00 to 20:00–02:00', async ({ app }) => {
    await app.start();
    await app.addDifferential(['Percent of rate'], {
      Name: 'Night',
      'Extra percent': '10',
      'Window start': '22:00',
      'Window end': '06:00',
    });
    await app.typeShift('2027-01-04', '20:00', '02:00');
    await app.expectFigures({ Premium: '8.00' });
    await app.save();
    await app.go('Period', 'Premium pay 8.00');
    await expect(app.dialog).toContainText('4.00 h × 2.00');
  });

  test('6. an overlap warns, saves anyway, and badges both rows', async ({ app }) => {
    await app.start();
    await app.addShifts(['2027-01-04', '2027-01-05'], '09:00', '13:00');
    await app.typeShift('2027-01-04', '12:00', '16:00');
    await app.tap('Save');
    await expect(app.dialog).toContainText('It overlaps Mon, Jan 4, 9:00 AM–1:00 PM');
    await app.answer('Go back');
    await app.save('Save anyway');
    await expect(app.button(/^Mon, Jan 4.*Overlap$/)).toHaveCount(2);

    await app.tab('Period');
    await expect(app.text('1 h is counted twice')).toBeVisible();
    await app.tap('Flagged shifts 2');
    await expect(app.text('2 of 3')).toBeVisible();
    await expect(app.row('Tue, Jan 5')).toBeHidden();
    await app.tap('Clear filter');
    await expect(app.row('Tue, Jan 5')).toBeVisible();
  });

  test('7. a 13-hour shift is flagged as long', async ({ app }) => {
    await app.start();
    await app.typeShift('2027-01-04', '07:00', '20:00');
    await app.save('Save anyway');
    await expect(app.row('Mon, Jan 4')).toContainText('Long shift');
  });

  test('8. a stub of 900.00 against 950.00 is a possible underpayment', async ({ app, page }) => {
    await app.startWithFullWeek();
    await app.go('Period', 'Compare paystub');
    await app.fill({ 'Gross pay': '900.00' });
    await expect(app.row('Gross pay')).toHaveAccessibleName(
      'Gross pay Estimate 950.00 Stub 900.00 −50.00 −5.3% Possible underpayment',
    );
    await expect(app.group('Verdict')).toContainText('Possible underpayment');
    await app.save();
    await page.reload();
    await app.tab('Period');
    await expect(app.row('Possible underpayment')).toContainText('−50.00');
  });

  test('9. a rate of 22.00 models 1,045.00, and changes no shift', async ({ app }) => {
    await app.startWithFullWeek();
    await app.tab('Tools');
    await app.fill({ 'Proposed rate': '22.00' });
    await app.expectFigures({ 'Current gross': '$950.00', 'Modelled gross': '$1,045.00' });
    await expect(app.text('+95.00')).toBeVisible();
    await app.tab('Period');
    await app.expectFigures({ 'Gross total': '$950.00' });
  });

  test('10. 950 of a goal of 1,000 is 95%', async ({ app }) => {
    await app.startWithFullWeek();
    await app.go('Tools', 'Weekly goal');
    await app.fill({ 'Weekly goal': '1,000' });
    await app.save();
    await app.tab('Period');
    await app.expectFigures({ Goal: '$950.00 of $1,000.00 95%' });
  });

  test('11. the export has a header and five rows', async ({ app }) => {
    await app.startWithFullWeek();
    await app.go('Period', 'Export CSV');
    const { name, text } = await app.shared('Export');
    const lines = text.trimEnd().split('\r\n');
    expect(name).toBe('shifts_2027-01-04_2027-01-10.csv');
    expect(lines).toHaveLength(6);
    expect(lines[0]).toBe(
      '\uFEFF"date","start","end","role","rate","break_minutes","net_hours","regular_hours","ot_hours","double_hours","premium","gross","flags","note"',
    );
    expect(lines[5]).toBe(
      '"2027-01-08","2027-01-08T08:00-05:00","2027-01-08T17:00-05:00","Barista","20.00","0","9.00","4.00","5.00","0.00","0.00","230.00","",""',
    );
  });

  test('12. a deleted shift leaves the totals, and deleting all leaves an empty app', async ({ app, page }) => {
    await app.startWithFullWeek();
    await app.tap(app.row('Fri, Jan 8'));
    await app.fill({ 'End time': '16:00' });
    await app.save();
    await expect(app.row('Fri, Jan 8')).toContainText('8.00 h');
    await app.tap(app.row('Fri, Jan 8'));
    await app.tap('Delete');
    await app.answer('Delete');
    await expect(app.row('Thu, Jan 7')).toBeVisible();
    await expect(app.row('Fri, Jan 8')).toBeHidden();
    await app.tab('Period');
    await app.expectFigures({ 'Gross total': '$720.00' });

    await app.go('Settings', 'Delete all data');
    await expect(app.button('Delete everything')).toBeDisabled();
    await app.fill({ 'Type DELETE to confirm': 'DELETE' });
    await app.answer('Delete everything');
    await expect(app.text('Add a role to start')).toBeVisible();
    await page.reload();
    await expect(app.text('No shifts yet')).toBeVisible();
  });
});
