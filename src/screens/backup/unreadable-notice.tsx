import { Notice } from '../../ui/notice';
import { useStore, useWords } from '../app/session';
import { useLive } from '../data/use-live';

export function UnreadableNotice() {
  const { t } = useWords();
  const count = useLive(useStore().unreadableCount);
  return count ? (
    <Notice tone="warning" title={t('fault.unreadableTitle', { count })} text={t('fault.unreadableRecords')} />
  ) : null;
}
