import { Headline, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Small, Text } from '../../ui/text';
import { useWords } from '../app/session';
import { Page } from '../parts/page';
import { BackUpButton } from './back-up-button';
import { useLastBackup } from './backup-reminder';
import { KeptCopyList } from './kept-copy-list';
import { RestoreButton } from './restore-button';

export function BackupScreen() {
  const { t } = useWords();
  return (
    <Page title={t('backup.title')}>
      <Headline gap="s">
        <Text kind="heading" colour="onHeadline">
          {useLastBackup()}
        </Text>
        <Text colour="onHeadlineMuted">{t('backup.why')}</Text>
      </Headline>
      <Notice tone="warning" text={t('backup.readable')} />
      <BackUpButton />
      <Section title={t('restore.title')}>
        <Small>{t('restore.about')}</Small>
        <RestoreButton />
      </Section>
      <KeptCopyList />
    </Page>
  );
}
