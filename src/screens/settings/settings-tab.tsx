import { fieldsFor } from '../../forms/fields';
import { exact } from '../../model/money';
import { LANGUAGES } from '../../model/settings';
import { Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useRoutes } from '../app/routes';
import { useReader, useSetup } from '../app/session';
import { useLastBackup } from '../backup/backup-reminder';
import { useSaveSettings } from '../data/use-save';
import { ValueRow } from '../forms/value-row';
import { useAsk } from '../parts/ask';
import { Disclaimer } from '../parts/disclaimer';
import { JobPicker } from '../parts/job-picker';
import { TabPage } from '../parts/page';
import { DeleteAllRow } from './delete-all-row';
import { JobSettings } from './job-settings';

export function SettingsTab() {
  const reader = useReader();
  const { words } = reader;
  const { t } = words;
  const { settings, job, jobs } = useSetup();
  const routes = useRoutes();
  const ask = useAsk();
  const saveSettings = useSaveSettings();
  const lastBackup = useLastBackup();

  async function chooseLanguage() {
    const answers = [null, ...LANGUAGES].map((value) => ({ value, label: t(`language.${value ?? 'phone'}`) }));
    const language = await ask.choose({ title: t('language.title') }, answers);
    if (language !== undefined) await saveSettings({ language });
  }

  return (
    <TabPage title={t('tabs.Settings')}>
      <JobPicker />
      <JobSettings />
      <Section title={t('settings.checks')}>
        <Rows>
          <ValueRow
            row={{ title: t('settings.longShift'), detail: words.hours(settings.longShiftHours * 60) }}
            keypad="figures"
            hint={t('settings.longShiftHint')}
            text={words.typedHours(settings.longShiftHours)}
            schema={() => fieldsFor(reader).limit(24)}
            onSave={(longShiftHours) => saveSettings({ longShiftHours })}
          />
          <ValueRow
            row={{ title: t('settings.tolerance'), detail: words.money(exact(settings.stubTolerance), job.currency) }}
            keypad="decimal"
            hint={t('settings.toleranceHint')}
            text={words.typedNumber(settings.stubTolerance)}
            schema={() => fieldsFor(reader).amount()}
            onSave={(stubTolerance) => saveSettings({ stubTolerance })}
          />
        </Rows>
      </Section>
      <Section title={t('settings.app')}>
        <Rows>
          <Row
            icon="language-outline"
            title={t('language.title')}
            detail={t(`language.${settings.language ?? 'phone'}`)}
            onPress={chooseLanguage}
          />
          {jobs.length > 1 || job.name ? (
            <Row icon="briefcase-outline" title={t('jobs.many')} onPress={() => routes.navigate('Jobs')} />
          ) : (
            <Row
              icon="briefcase-outline"
              title={t('jobs.addSecond')}
              onPress={() => routes.navigate('JobEditor', {})}
            />
          )}
          <Row
            icon="shield-checkmark-outline"
            title={t('backup.title')}
            detail={lastBackup}
            onPress={() => routes.navigate('Backup')}
          />
          <DeleteAllRow />
        </Rows>
      </Section>
      <Disclaimer />
    </TabPage>
  );
}
