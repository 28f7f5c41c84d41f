import { expect } from '@playwright/test';
import type { App } from './app';

const ROWS = 'Date,Start,End,Role\n1/5/2026,9:00,17:00,Cook\n1/6/2026,9:00,,Cook';
const TIMECARD = 'Date,In,Out,Break\n2026-12-14,19:10,07:30,60\n2026-12-15,19:10,07:30,30';

/** Walks through every screen and dialog, in any language, and stops at each to call `look`. */
export function tourOf(app: App, t, look: (name: string) => Promise<void>) {
  const tab = (name, ...rows) => app.go(t(`tabs.${name}`), ...rows.map((key) => t(key)));
  const tap = (key) => app.tap(app.row(t(key)).last());

  /** Opens something, looks at it, and leaves it again. */
  async function visit(key, way = 'common.cancel', inside = async () => undefined) {
    await tap(key);
    await expect(app.button(t(way)).last()).toBeVisible();
    await inside();
    await look(key);
    await app.tap(app.button(t(way)).last());
  }
  const peek = (key) => visit(key, 'common.close');
  const discard = () => app.answer(t('form.discard'));

  return {
    async 'a new user'() {
      await app.open();
      await expect(app.button(t('role.add'))).toBeVisible();
      await look('first launch');
      await visit('role.add', 'common.cancel', () => tap('common.save'));
      await app.pickFile(t('restore.fromFile'), 'notes.txt', 'hello');
      await expect(app.dialog).toBeVisible();
      await look('refused backup');
      await tap('common.close');
      await tab('Period');
      await expect(app.text(t('period.empty'))).toBeVisible();
      await look('empty period');
      await app.open('?sample');
      await tab('Settings', 'backup.title');
      const backup = await app.shared(t('backup.now'));
      await app.pickFile(t('restore.fromFile'), backup.name, backup.text);
      await expect(app.dialog).toBeVisible();
      await look('restore');
      await app.answer(t('restore.confirm'));
      await expect(app.button(t('clock.in'))).toBeVisible();
      await tab('Settings', 'backup.title');
      await expect(app.button(t('restore.undo'))).toBeVisible();
      await look('backup');
      await app.open('?fail=open');
      await expect(app.button(t('common.retry'))).toBeVisible();
      await look('could not open');
    },

    async logging() {
      await app.open('?sample');
      await expect(app.button(t('clock.in'))).toBeVisible();
      await look('shifts');
      await peek('clock.changeRole');
      await tap('clock.in');
      await peek('clock.out');
      await look('clocked in');
      await visit('editor.add', 'common.cancel', async () => {
        await app.fill({ [t('editor.startDate')]: '2027-01-06', [t('editor.endTime')]: '23:00' });
        await app.tap('30 min');
        await peek('common.save');
        await app.tap(t('calendar.pick', { field: t('editor.startDate') }));
        await look('date picker');
        await tap('common.close');
      });
      await look('discard');
      await discard();
      await visit('otherPay.title');
      await visit('repeat.title', 'common.cancel', async () => {
        await look('copy last week');
        await app.choose(t('repeat.way.dates'));
        await look('pick dates');
        await app.choose(t('repeat.way.rotation'));
      });
      await visit('calendar.title', 'shifts.list', () => expect(app.button(t('calendar.next'))).toBeVisible());
      await visit('find.title', 'find.clear', () => peek('find.jump'));
    },

    async 'checking a paystub'() {
      await app.open('?sample');
      await tab('Period', 'period.previous');
      await expect(app.row(t('audit.outcome.worthAsking'))).toBeVisible();
      await look('period');
      await peek('pay.row.overtime');
      await peek('pay.breaks');
      await visit('export.title', 'common.cancel', () => expect(app.button(t('export.share'))).toBeEnabled());
      await tap('period.compare');
      await tap('audit.lineByLine');
      await look('compare');
      await app.tap(t('compare.lines', { count: 5 }));
      await look('earnings lines');
      await visit('message.title', 'common.cancel', () => expect(app.field(t('message.label'))).toBeVisible());
      await visit('statement.title', 'common.cancel', () => expect(app.button(t('statement.share'))).toBeEnabled());
      await tap('timecard.title');
      await app.fill({ [t('import.paste')]: TIMECARD });
      await look('load a timecard');
      await tap('import.read');
      await tap('timecard.use');
      await peek('timecard.edit');
      await look('timecard');
    },

    async 'tools and settings'() {
      await app.open('?sample');
      await tab('Tools');
      await app.fill({ [t('rateModel.value.amount')]: '24' });
      await look('tools');
      await peek('goal.for.monthly');
      await visit('ledger.title', 'common.back', () => expect(app.text(t('ledger.stillOwed'))).toBeVisible());
      await visit('year.title', 'common.back', () => expect(app.text(t('year.federal'))).toBeVisible());
      await visit('import.title', 'common.back', async () => {
        await app.fill({ [t('import.paste')]: ROWS });
        await tap('import.read');
        await app.choose(t('timesheet.answer.monthFirst'));
        await app.choose('Unit clerk');
        await app.tap(t('import.columns', { count: 4 }));
      });
      await tab('Settings');
      await look('settings');
      await visit('role.screen', 'common.back', async () => {
        await visit('Nurse aide');
        await visit('Night');
      });
      for (const key of ['schedule.title', 'rounding.title', 'rules.question', 'overtime.title', 'workweek.title'])
        await visit(key);
      await visit('currency.title', 'common.back');
      for (const key of ['settings.tolerance', 'language.title', 'deleteAll.title']) await peek(key);
      await tap('jobs.addSecond');
      await app.fill({ [t('jobs.name')]: 'Corner Diner', [t('role.name')]: 'Server', [t('role.rate')]: '15' });
      await look('new job');
      await tap('common.save');
      await visit('jobs.many', 'common.back');
    },
  };
}

export const LEGS = ['a new user', 'logging', 'checking a paystub', 'tools and settings'];
