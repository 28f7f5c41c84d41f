import type { Backup, BackupProblem } from '../../files/backup/read-backup';
import type { Archive } from '../../model/records';
import type { OnProgress } from '../../model/steps';
import { storeLimits } from '../../words/names';
import { useSession, useWords } from '../app/session';
import { useTask } from '../data/use-work';
import { useAsk } from '../parts/ask';
import { useShowToast } from '../parts/toast';
import { RestorePreview } from './restore-preview';

/** Checks a backup's text, shows it beside what it would replace, and restores it if the user agrees. */
export function useRestore() {
  const words = useWords();
  const { t } = words;
  const { device, store, reopen } = useSession();
  const ask = useAsk();
  const showToast = useShowToast();
  const task = useTask();

  function refuse(problem: BackupProblem) {
    const collection = 'collection' in problem ? t(`restore.collection.${problem.collection}`) : '';
    const place = { position: 0, field: '', ...problem, collection };
    const limits = storeLimits(words);
    return ask.tell(
      t('restore.refused'),
      `${t(`restore.problem.${problem.code}`, { ...place, ...limits })} ${t('restore.unchanged')}`,
    );
  }

  /** Nothing when the database is too damaged to read. */
  const readCurrent = async (): Promise<Archive | undefined> => store?.readArchive().catch(() => undefined);

  async function replace(current: Archive | undefined, backup: Backup, onProgress: OnProgress) {
    const { restore, restoreOverDamaged } = await import('./backups');
    // The data is read again, since the user may have saved something while the file was being checked.
    if (store && current) return restore(device, store, await store.readArchive(), backup, onProgress);
    await store?.close();
    return restoreOverDamaged(device, backup, onProgress);
  }

  /** Resolves to whether the data was replaced. */
  async function restoreFrom(text: string): Promise<boolean | undefined> {
    const { checkBackup } = await import('./backups');
    const [backup, current] =
      (await task.run((onProgress) => Promise.all([checkBackup(text, onProgress), readCurrent()]))) ?? [];
    if (!backup) return false;
    if ('code' in backup) return refuse(backup);
    const question = {
      title: t('restore.confirmTitle'),
      content: <RestorePreview backup={backup} current={current} />,
    };
    if (!(await ask.confirm(question, t('restore.confirm')))) return false;

    const outcome = await task
      .run((onProgress) => replace(current, backup, onProgress).then(() => 'restored' as const))
      .catch(() => 'failed' as const);
    if (outcome === 'failed') showToast({ text: `${t('restore.failed')} ${t('restore.unchanged')}`, failed: true });
    if (outcome === 'restored') showToast({ text: t(current ? 'restore.done' : 'restore.doneOverDamaged') });
    if (outcome === 'restored' || !current) reopen();
    return outcome === 'restored';
  }

  return { task, refuse, restoreFrom };
}
