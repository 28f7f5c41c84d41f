import { activeRoles } from '../../model/setup';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useSetup, useWords } from '../app/session';
import { BackupReminder } from '../backup/backup-reminder';
import { UnreadableNotice } from '../backup/unreadable-notice';
import { useSaveSettings } from '../data/use-save';
import { DraftNotices } from '../editor/draft-notices';
import { NeedsRole } from './first-steps';

/** What needs the user's attention. None of it blocks anything. */
export function Prompts() {
  const { t } = useWords();
  const setup = useSetup();
  const saveSettings = useSaveSettings();
  return (
    <>
      <UnreadableNotice />
      {!setup.settings.disclaimerSeen && (
        <Notice title={t('shifts.noticeTitle')} text={t('common.disclaimer')}>
          <Button label={t('common.gotIt')} onPress={() => saveSettings({ disclaimerSeen: true })} />
        </Notice>
      )}
      <DraftNotices />
      <BackupReminder />
      {activeRoles(setup).length === 0 && <NeedsRole />}
    </>
  );
}
