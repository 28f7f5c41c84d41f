import { useState } from 'react';
import { Button, type ButtonProps } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useWords } from '../app/session';
import { useTask, type Work } from '../data/use-work';
import { Progress } from './progress';

interface Props extends Omit<ButtonProps, 'onPress'> {
  /** Makes the thing, and opens the share sheet. */
  share: Work<unknown>;
  failure?: string;
}

export function ShareButton({ share, failure, ...button }: Props) {
  const { t } = useWords();
  const task = useTask();
  const [failed, setFailed] = useState(false);

  async function attempt() {
    setFailed(false);
    await task.run(share).catch(() => setFailed(true));
  }

  return (
    <>
      {failed && (
        <Notice tone="danger" title={failure ?? t('fault.notShared')}>
          <Button label={t('common.retry')} disabled={button.disabled} onPress={attempt} />
        </Notice>
      )}
      <Progress {...task} />
      <Button kind="primary" icon="share-outline" onPress={attempt} {...button} />
    </>
  );
}
