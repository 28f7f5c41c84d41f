import { expect, test } from './support/test';

async function tapsFor(app, work) {
  const before = app.taps;
  await work();
  return app.taps - before;
}

test.describe('from the Shifts tab', { tag: '@taps' }, () => {
  test.beforeEach(async ({ app }) => {
    await app.start();
    await app.pasteShifts(['2026-12-28', '2026-12-29', '2027-01-02'].map((date) => `${date},09:00,17:30,30`));
  });

  test('today’s usual shift takes at most 2 taps', async ({ app }) => {
    expect(await tapsFor(app, () => app.tap(app.row('Today: 9:00')))).toBeLessThanOrEqual(2);
    await expect(app.row('Fri, Jan 8')).toContainText('8.00 h');
    await app.tap('Undo');
    await expect(app.row('Fri, Jan 8')).toBeHidden();
  });

  test('clocking in takes 1 tap, and clocking out 1', async ({ app }) => {
    expect(await tapsFor(app, () => app.tap('Clock in'))).toBe(1);
    await expect(app.button('Clock out')).toBeVisible();
    await app.setClock('2027-01-08T22:00:00-05:00');
    expect(await tapsFor(app, () => app.tap('Clock out'))).toBe(1);
    await expect(app.row('Fri, Jan 8')).toContainText('10:00 PM');
  });

  test('copying last week takes at most 3 taps', async ({ app }) => {
    const taps = await tapsFor(app, async () => {
      await app.tap('Repeat');
      await app.tap('Add 3 shifts');
    });
    expect(taps).toBeLessThanOrEqual(3);
    await expect(app.row('Sat, Jan 9')).toContainText('Planned');
    await app.tab('Period');
    await app.expectFigures({ 'Gross total': '$320.00', Planned: '1 shift · 8.00 h +160.00' });
    await expect(app.row('Hours left before overtime')).toContainText('16.00 h with planned shifts24.00 h');
    await app.tap('Undo');
    await app.expectFigures({ 'Gross total': '$0.00' });
  });

  test('an unusual shift with a break takes at most 6 taps, and the digits', async ({ app, page }) => {
    const taps = await tapsFor(app, async () => {
      await app.tap('Add shift');
      for (const [name, digits] of [
        ['Start time', '615'],
        ['End time', '1445'],
      ]) {
        await app.tap(app.field(name));
        await expect(app.field(name)).toHaveJSProperty('selectionStart', 0);
        await page.keyboard.type(digits);
      }
      await app.tap('60 min');
      await app.save();
    });
    expect(taps).toBeLessThanOrEqual(6);
    await expect(app.row('Fri, Jan 8')).toContainText('6:15 AM–2:45 PM150.00');
  });
});

test('a running shift survives a reload, and clocks out after midnight', async ({ app, page }) => {
  await app.start();
  await app.setClock('2027-01-08T19:00:00-05:00');
  await app.tap('Clock in');
  await expect(app.button('Start break')).toBeVisible();
  await app.setClock('2027-01-08T23:00:00-05:00');
  await app.tap('Start break');
  await expect(app.button('End break')).toBeVisible();
  await page.reload();
  await expect(app.text('$80.00')).toBeVisible();
  await app.setClock('2027-01-08T23:30:00-05:00');
  await app.button('End break').dblclick({ delay: 120 });
  await expect(app.button('Start break')).toBeVisible();
  await app.setClock('2027-01-09T03:00:00-05:00');
  await app.tap('Clock out');
  await expect(app.row('Fri, Jan 8')).toHaveAccessibleName('Fri, Jan 8 · Barista 7:00 PM–3:00 AM 150.00 7.50 h');
});

test('a forgotten clock-out asks for the real end', async ({ app }) => {
  await app.start();
  await app.setClock('2027-01-08T19:00:00-05:00');
  await app.tap('Clock in');
  await expect(app.button('Clock out')).toBeVisible();
  await app.open('', '2027-01-09T20:00:00-05:00');
  await app.tap('Enter the real end');
  await app.fill({ 'End time': '23:00' });
  await app.save();
  await expect(app.row('Fri, Jan 8')).toContainText('4.00 h');
  await expect(app.button('Clock in')).toBeVisible();
});

test('a week copied across a clock change keeps its wall-clock times, and skips overlaps', async ({ app }) => {
  await app.start('20.00', '2027-03-14T20:00:00-04:00');
  await app.pasteShifts([
    '2027-03-01,09:00,17:00,0',
    '2027-03-06,22:00,06:00,0',
    '2027-03-07,09:00,17:00,0',
    '2027-03-08,10:00,12:00,0',
  ]);
  await app.tap('Repeat');
  await expect(app.page.getByRole('switch', { name: 'Skip 1 that overlaps a saved shift Mon, Mar 8' })).toBeChecked();
  await app.tap('Add 2 shifts');
  await expect(app.row('Sat, Mar 13')).toContainText('10:00 PM–6:00 AM140.007.00 h');
  await expect(app.row('Sun, Mar 14')).toContainText('9:00 AM–5:00 PM');
});

test('a rotation is planned, and stays out of the estimate until it is confirmed', async ({ app }) => {
  await app.start();
  await app.addShifts(['2027-01-08'], '7:00', '15:00');
  await app.tap('Repeat');
  await app.choose('Rotation');
  await app.fill({ 'Days on and off': '2-2-3', 'First day on': '2027-01-11', Until: '2027-02-07' });
  await app.tap('Add 14 shifts');
  await expect(app.button('Show 11 later planned shifts')).toBeVisible();

  await app.open('', '2027-01-13T09:00:00-05:00');
  await app.go('Period', 'Export CSV');
  await expect(app.text('No shifts in these dates')).toBeVisible();
  await expect(app.button('Export')).toBeDisabled();
  await app.tap('Cancel');
  await app.tap('Compare paystub');
  await expect(app.text('Did you work 5 planned shifts?')).toBeVisible();
  await app.tap('Worked as planned: Mon, Jan 11');
  await app.expectFigures({ Estimate: '$160.00' });
  await app.tap('Correct it: Tue, Jan 12');
  await app.fill({ 'End time': '12:00' });
  await app.save();
  await app.expectFigures({ Estimate: '$260.00' });
});
