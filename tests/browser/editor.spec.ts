import { expect, test } from './support/test';

test('a wrong field says how to fix it, and a failed write keeps the form', async ({ app }) => {
  await app.start();
  await app.typeShift('2027-01-04', '9', '25:00');
  await app.fill({ Rate: '20 50', Note: 'Opened up' });
  await app.tap('Save');
  await expect(app.field('End time')).toHaveAccessibleDescription('Enter a time such as 9, 1730 or 5:30p.');
  await expect(app.field('Rate')).toHaveValue('20 50');
  await app.fill({ 'End time': '5', Rate: '20,50' });
  await app.tap('Did you mean 5:00 PM?');

  await app.fail('disk');
  await app.tap('Save');
  await expect(app.text('Not saved — try again')).toBeVisible();
  await expect(app.field('Note')).toHaveValue('Opened up');
  await app.fail('');
  await app.button('Save').dblclick();
  await expect(app.row('Mon, Jan 4')).toContainText('164.00');
  await app.tab('Period');
  await app.expectFigures({ 'Net hours': '8.00 h' });
});

test('a skipped time is refused, and a repeated one is asked about', async ({ app }) => {
  await app.start();
  await app.typeShift('2026-03-08', '2:30', '10:00');
  await app.tap('Save');
  await expect(app.field('Start time')).toHaveAccessibleDescription(/clocks went forward/);
  await app.fill({ 'Start date': '2026-10-31', 'Start time': '22:00', 'End time': '1:30' });
  await app.choose('After the clocks went back');
  await app.expectFigures({ 'Net hours': '4.50 h' });
  await app.choose('Before the clocks went back');
  await app.save();
  await expect(app.row('Sat, Oct 31')).toContainText('3.50 h');
});

test('a draft outlives the app, and leaving a changed form asks first', async ({ app, page }) => {
  await app.start();
  await app.typeShift('2027-01-05', '6:15', '14:45');
  await page.clock.runFor(1000);
  await app.tap('Cancel');
  await app.answer('Keep editing');
  await page.reload();
  await app.tap('Finish it');
  await expect(app.field('End time')).toHaveValue('14:45');
  await app.save();
  await expect(app.row('Tue, Jan 5')).toContainText('8.50 h');
  await expect(app.text('A shift was not saved')).toBeHidden();

  await app.tap('Add shift');
  await expect(app.field('Start time')).toHaveValue(/^6:15\sAM$/);
  await app.fill({ Note: 'Never mind' });
  await app.tap('Cancel');
  await app.answer('Discard');
  await expect(app.row('Tue, Jan 5')).toBeVisible();
  await expect(app.text('A shift was not saved')).toBeHidden();
});

test('a shift can be duplicated, found, deleted and brought back', async ({ app }) => {
  await app.start();
  await app.typeShift('2025-06-02', '9:00', '17:00');
  await app.fill({ Note: 'Café opening' });
  await app.save();
  await app.tap(app.row('Mon, Jun 2'));
  await app.tap('Duplicate');
  await app.fill({ 'Start date': '2027-01-10' });
  await app.save();
  await expect(app.row('Sun, Jan 10')).not.toContainText('Planned');

  await app.tap('Find shifts');
  await app.fill({ 'Search notes': 'cafe' });
  await expect(app.text('1 of 2')).toBeVisible();
  await app.tap('Jump to a date');
  await app.fill({ 'Jump to a date': '6/2/2025' });
  await app.answer('Go');
  await expect(app.page.getByRole('checkbox', { name: 'Monday, June 2, 2025, 8.00 h, Barista' })).toBeChecked();
  await app.tap(app.row('Mon, Jun 2'));
  await app.tap('Delete');
  await app.answer('Delete');
  await app.tap('Undo');
  await expect(app.row('Mon, Jun 2')).toBeVisible();
  await app.tick('Tuesday, June 3');
  await app.tap('Add a shift on Tue, Jun 3');
  await expect(app.field('Start date')).toHaveValue('6/3/2025');
});

test('an archived role or differential stays on its shifts, and a role with shifts cannot be deleted', async ({
  app,
}) => {
  await app.start();
  await app.addDifferential([], { Name: 'Site', 'Extra per hour': '1' });
  await app.addShifts(['2027-01-04'], '9:00', '17:00');
  await app.go('Settings', 'Roles & Differentials', 'Site', 'Archive');
  await app.answer('Archive');
  await app.tap(app.row('Barista'));
  await app.tap('Delete');
  await expect(app.dialog).toContainText('cannot be deleted');
  await app.answer('OK');
  await app.tap('Archive');
  await app.tap('Back');
  await app.tab('Shifts');
  await expect(app.row('Mon, Jan 4 · Barista')).toContainText('168.00');
  await expect(app.text('Add a role to start')).toBeVisible();
});
