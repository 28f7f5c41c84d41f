import { expect, test } from './support/test';

async function backupOfSample(app) {
  await app.open('?sample');
  await app.go('Settings', 'Back up and restore');
  return app.shared('Back up now');
}

async function ledgerOf(app) {
  await app.go('Tools', 'Ledger');
  await expect(app.text('Still to ask for')).toBeVisible();
  return app.button(/Earned/).allTextContents();
}

test.describe('backups', { tag: '@backup' }, () => {
  test('everything moves to a fresh profile with the same totals, and that can be undone', async ({
    app,
    secondPhone,
  }) => {
    const { name, text } = await backupOfSample(app);
    await expect(app.text('Last backup: Jan 8, 2027')).toBeVisible();
    await app.tap('Back');

    const fresh = await secondPhone();
    await fresh.open();
    await fresh.pickFile('Restore from a backup', name, text);
    await expect(fresh.group('In the backup')).toContainText('54 shifts');
    await expect(fresh.group('On this phone')).toContainText('0 shifts');
    await fresh.answer('Restore');
    await expect(fresh.button('Clock in')).toBeVisible();
    const ledger = await ledgerOf(fresh);
    expect(ledger).toHaveLength(7);
    expect(ledger).toEqual(await ledgerOf(app));

    await fresh.tap('Back');
    await fresh.go('Settings', 'Back up and restore', 'Undo this restore');
    await fresh.answer('Restore');
    await expect(fresh.text('Add a role to start')).toBeVisible();
    await fresh.go('Settings', 'Back up and restore');
    await expect(fresh.group('Kept copies')).toContainText('54 shifts');

    await fresh.tap('Back');
    await fresh.tap('Delete all data');
    await fresh.fill({ 'Type DELETE to confirm': 'delete' });
    await fresh.answer('Delete everything');
    await expect(fresh.text('Add a role to start')).toBeVisible();
    await fresh.go('Settings', 'Back up and restore');
    await fresh.shared('Back up now');
    await expect(fresh.group('Kept copies')).toBeHidden();
  });

  test('a damaged file is refused with its cause, and changes nothing', async ({ app }) => {
    const { text } = await backupOfSample(app);
    const damaged = {
      'cut off': text.slice(0, 5000),
      'was edited': text.replace('"rate":"20.00","tipCredit"', '"rate":"29.00","tipCredit"'),
      'is empty': '',
      'not a backup from this app': '{"shifts":[]}',
      'its role is missing': text.replace('"id":"clerk"', '"id":"other"'),
      'Update the app': text.replace('"format":1', '"format":99'),
    };
    for (const [cause, content] of Object.entries(damaged)) {
      await app.pickFile('Restore from a backup', 'backup.json', content);
      await expect(app.dialog).toContainText(cause);
      await app.answer('OK');
    }
    const after = await app.shared('Back up now');
    expect(JSON.parse(after.text).records.shifts).toEqual(JSON.parse(text).records.shifts);
  });

  test('a quiet card asks for a backup after 30 days of changes', async ({ app }) => {
    await app.start();
    await app.open('', '2027-02-09T12:00:00-05:00');
    await expect(app.text('changes that are in no backup')).toBeVisible();
    await app.tap('Back up now');
    await app.shared('Back up now');
    await app.tap('Back');
    await expect(app.text('changes that are in no backup')).toBeHidden();
  });

  test('a database that will not open is not reset, and a backup can take its place', async ({ app }) => {
    const { name, text } = await backupOfSample(app);
    await app.start();
    await app.open('?fail=open');
    await expect(app.text('Could not open your records')).toBeVisible();
    await expect(app.text('Add a role to start')).toBeHidden();
    await app.fail('');
    await app.tap('Retry');
    await expect(app.text('Barista')).toBeVisible();

    await app.open('?fail=open');
    await app.pickFile('Restore from a backup', name, text);
    await app.fail('');
    await app.answer('Restore');
    await expect(app.row('Wed, Jan 6 · Unit clerk')).toBeVisible();
  });
});
