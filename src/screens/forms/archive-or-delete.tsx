import { Inline } from '../../ui/layout';
import { useWords } from '../app/session';
import { FinishButton, type Leave } from './form-page';

/** Resolves to whether it was done. Without one, its button is not offered. */
type Ending = (() => Promise<boolean | undefined>) | false;

export function ArchiveOrDelete({
  archived,
  onArchive,
  onDelete,
  leave,
}: {
  archived: boolean;
  onArchive: Ending;
  onDelete: Ending;
  leave: Leave;
}) {
  const { t } = useWords();
  return (
    <Inline>
      {onArchive && (
        <FinishButton
          grow
          kind="secondary"
          label={t(archived ? 'common.unarchive' : 'common.archive')}
          finish={onArchive}
          leave={leave}
        />
      )}
      {onDelete && <FinishButton grow kind="danger" label={t('common.delete')} finish={onDelete} leave={leave} />}
    </Inline>
  );
}
