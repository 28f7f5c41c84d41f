import { readFileSync } from 'node:fs';
import { addDays } from '../../src/model/calendar';
import { WEEK } from './support/app';
import { expect, test } from './support/test';

const sample = (name) => readFileSync(`tests/fixtures/timesheets/${name}`);

test('14 months come in from a spreadsheet, only once, and can be undone', async ({ app }) => {
  const rows = Array.from(
    { length: 213 },
    (_, index) => `${addDays('2025-11-10', index * 2)};9:00;17:30;0,5;Cook;18,50`,
  );
  const file = [
    'My hours;;;;;',
    'Date;Start;End;Break (hours);Role;Hourly rate',
    ...rows,
    '2027-01-09;9:00;;;Cook;',
  ].join('\r\n');
  await app.open();
  await app.tap('Import hours');
  await app.pickFile('Choose a file', 'hours.csv', Buffer.from(`${file}é`, 'latin1'));
  await expect(app.text('This file is not UTF-8 text.')).toBeVisible();
  await app.pickFile('Choose a file', 'hours.csv', file);
  await expect(app.group('Preview')).toContainText('1,704.00 h');
  await expect(app.group('1 row skipped')).toContainText('No clock-out.');
  await app.tap('Import 213 shifts');
  await app.tap(app.row('Fri, Jan 8 · Cook'));
  await app.fill({ 'End time': '18:30' });
  await app.save();

  await app.go('Tools', 'Import hours');
  await app.pickFile('Choose a file', 'hours.csv', file);
  await expect(app.text('Skip 213 that overlap saved shifts')).toBeVisible();
  await expect(app.button('Import 0 shifts')).toBeDisabled();
  await app.tap('Choose another file');
  await app.tap('Undo this import');
  await expect(app.dialog).toContainText('edited or confirmed 1 of its shifts: Jan 8, 2027');
  await app.answer('Keep those, remove the rest');
  await expect(app.text('Import undone')).toBeVisible();
  await app.tap('Back');
  await app.go('Shifts', 'Find shifts');
  await expect(app.text('1 of 1')).toBeVisible();
  await expect(app.row('Fri, Jan 8 · Cook')).toContainText('166.50');
});

test('hours without times are estimated, and calendar events are planned', async ({ app }) => {
  await app.start('20.00', '2026-04-08T12:00:00-04:00');
  await app.go('Tools', 'Import hours');
  await app.pickFile('Choose a file', 'roster.ics', sample('roster.ics'));
  await app.tap('Import 3 shifts');
  await app.tap(app.row('Import hours'));
  await app.fill({ 'Or paste rows': 'Date\tHours\n2026-04-07\t7.5' });
  await app.tap('Read these rows');
  await app.tap(app.row('Start time'));
  await app.fill({ 'Start time': '8' });
  await app.save();
  await app.tap('Import 1 shift');
  await app.tab('Shifts');
  await expect(app.row('Fri, Apr 10')).toContainText('Planned');
  await expect(app.row('Tue, Apr 7')).toContainText(/150\.00.*Estimated times/);
});

test('a timecard shows an added lunch and shaved punches, which reach the message', async ({ app }) => {
  const punches = (name, date, index) =>
    `${name},${date},${index < 4 ? '09:10' : '09:00'},${index === 4 ? '16:00' : '17:00'},${index === 1 ? 30 : 0}`;
  const file = [
    'Employee,Date,In,Out,Lunch (min)',
    ...['Ana Ruiz', 'Bo Chen'].flatMap((name) => WEEK.map((date, index) => punches(name, date, index))),
  ];
  await app.start('18.00');
  await app.chooseRules('None of these');
  await app.pasteShifts(WEEK.map((date) => `${date},09:00,17:00,0`));
  await app.go('Period', 'Compare paystub', 'Timecard check');
  await app.pickFile('Choose a file', 'staff.csv', file.join('\n'));
  await app.choose('Ana Ruiz');
  await app.tap('Compare with my log');

  await expect(app.text('Start moved later on 4 of 5 shifts')).toBeVisible();
  await expect(app.group('Mon, Jan 4')).toContainText('Start moved 10 min later (9:00 AM → 9:10 AM)−3.00');
  await expect(app.group('Tue, Jan 5')).toContainText('Break added: 30 min−9.00');
  await app.tap(app.button('Accept the timecard', app.group('Fri, Jan 8')));
  await expect(app.text('The timecard has 1 h 10 min less than your log, worth $21.00.')).toBeVisible();

  await app.tap('Back');
  await app.fill({ 'Regular hours': '37:50', 'Gross pay': '681' });
  await expect(app.group('Verdict')).toContainText('The stub looks $21.00 short');
  await app.tap('Message to payroll');
  await expect(app.field('Message')).toHaveValue(/Tue, Jan 5: Break added: 30\smin, −9\.00/);
});

test('a paper timecard starts as a copy of the log', async ({ app }) => {
  await app.start();
  await app.addShifts(['2027-01-04'], '9:00', '17:00');
  await app.go('Period', 'Compare paystub', 'Timecard check', 'Start from my log');
  await expect(app.text('The timecard matches your log.')).toBeVisible();
  await app.tap('Correct the timecard');
  await app.fill({ 'End time': '16:45' });
  await app.save();
  await expect(app.text('The timecard has 15 min less than your log, worth $5.00.')).toBeVisible();
  await app.tap('Back');
  await app.expectFigures({ Estimate: '$160.00' });
});
