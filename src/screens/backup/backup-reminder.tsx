import { dayOf } from '../../model/calendar';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { stampLabel } from '../../words/names';
import { useRoutes } from '../app/routes';
import { useDevice, useReader, useSetup, useStamper, useWords } from '../app/session';
import { useSaveSettings } from '../data/use-save';

const DAYS_OF_CHANGES = 30;

export function useLastBackup(): string {
  const words = useWords();
  const { zone } = useDevice().locale();
  const { lastBackupAt } = useSetup().settings;
  return lastBackupAt
    ? words.t('backup.last', { date: stampLabel(lastBackupAt, zone, words) })
    : words.t('backup.never');
}

export function BackupReminder() {
  const { words, today } = useReader();
  const { t } = words;
  const { unbackedSince } = useSetup().settings;
  const routes = useRoutes();
  const stamper = useStamper();
  const saveSettings = useSaveSettings();
  if (!unbackedSince || dayOf(today) - dayOf(unbackedSince) < DAYS_OF_CHANGES) return null;
  return (
    <Notice text={t('backup.reminder', { days: DAYS_OF_CHANGES })}>
      <Button label={t('backup.now')} onPress={() => routes.navigate('Backup')} />
      <Button kind="quiet" label={t('backup.later')} onPress={() => saveSettings({ unbackedSince: stamper.now })} />
    </Notice>
  );
}
