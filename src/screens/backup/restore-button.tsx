import { MAX_BACKUP_BYTES } from '../../model/records';
import { Button } from '../../ui/button';
import { useWords } from '../app/session';
import { Progress } from '../parts/progress';
import { usePickFile } from '../parts/use-pick-file';
import { useRestore } from './use-restore';

export function RestoreButton() {
  const { t } = useWords();
  const pickFile = usePickFile();
  const { task, refuse, restoreFrom } = useRestore();

  async function restoreFromFile() {
    const file = await pickFile(MAX_BACKUP_BYTES);
    if (file) await (file.bytes ? restoreFrom(new TextDecoder().decode(file.bytes)) : refuse({ code: 'tooLarge' }));
  }

  return (
    <>
      <Button label={t('restore.fromFile')} onPress={restoreFromFile} />
      <Progress {...task} />
    </>
  );
}
