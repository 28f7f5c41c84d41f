import { Button } from '../../ui/button';
import { Frame } from '../../ui/frame';
import { Notice } from '../../ui/notice';
import { Small } from '../../ui/text';
import { RestoreButton } from '../backup/restore-button';
import { Toast } from '../parts/toast';
import { useSession, useWords } from './session';
import type { OpeningFault } from './use-opening';

export function CouldNotOpen({ fault }: { fault: OpeningFault }) {
  const { t } = useWords();
  return (
    <Frame title={t('fault.couldNotOpen')} message={<Toast />}>
      <Notice tone="danger" text={t(`fault.${fault}`)} />
      <Button kind="primary" label={t('common.retry')} onPress={useSession().reopen} />
      {fault === 'unreadable' && (
        <>
          <RestoreButton />
          <Small>{t('restore.setAside')}</Small>
        </>
      )}
    </Frame>
  );
}
