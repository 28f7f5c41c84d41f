import { wordsFor } from '../../src/words/words';
import { expect, test } from './support/test';

test.use({ locale: 'es-ES' });

test('Spanish follows the phone, figures follow the region, and a message can be in English', async ({ app }) => {
  const { t } = wordsFor('es', { country: 'ES', uses24HourClock: true });
  await app.open('?sample');
  await expect(app.button(/Unit clerk 07:00–15:30 160,00/).first()).toBeVisible();
  await app.go(t('tabs.Period'), t('period.previous'));
  await app.expectFigures({ 'Horas extra (Overtime)': '8,00 h' });
  await app.tap(t('period.compare'));
  await app.tap(t('message.title'));
  await expect(app.field(t('message.label'))).toHaveValue(/Gracias/);
  await app.choose('English');
  await expect(app.field(t('message.label'))).toHaveValue(/Could you check/);

  await app.open('?sample');
  await app.go(t('tabs.Settings'), t('language.title'));
  await app.answer('English');
  await expect(app.row('Roles & Differentials')).toBeVisible();
});
