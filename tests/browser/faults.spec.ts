import { expect, test } from './support/test';

test('a failed share says so, and Retry works', async ({ app }) => {
  await app.open('?sample&fail=share');
  await app.go('Period', 'Export CSV');
  await app.tap('Export');
  await expect(app.text('Could not share file')).toBeVisible();
  await app.fail('');
  expect((await app.shared('Retry')).name).toBe('shifts_2026-12-28_2027-01-10.csv');
});

test('a crashed screen has a way back, and backup stays in reach', async ({ app, faults }) => {
  await app.open('?sample');
  await app.tab('Tools');
  await expect(app.row('Current gross')).toBeVisible();
  await app.fail('read');
  await app.tap(app.row('Year view'));
  await expect(app.text('This screen stopped')).toBeVisible();
  await app.fail('');
  expect(JSON.parse((await app.shared('Back up now')).text).records.shifts).toHaveLength(54);
  await app.tap('Back to Shifts');
  await expect(app.button('Clock in')).toBeVisible();
  // React logs the error that a boundary catches. Any other still fails the test.
  expect(faults.shift()).toContain('The address asks for "read" to fail.');
});

test('a second tab says why it cannot open the records', async ({ app, context }) => {
  await app.open();
  await expect(app.text('No shifts yet')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab.')).toBeVisible();
});
