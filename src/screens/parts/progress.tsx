import { ProgressBar } from '../../ui/bar';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Small } from '../../ui/text';
import { useWords } from '../app/session';

/** Shows nothing unless work is under way. */
export function Progress({ percent, cancel }: { percent: number | undefined; cancel?: () => void }) {
  const { t } = useWords();
  if (percent === undefined) return null;
  return (
    <Stack gap="s">
      <ProgressBar label={t('common.working')} percent={percent} />
      <Small align="center">{`${t('common.working')} ${percent}%`}</Small>
      {cancel && <Button kind="quiet" label={t('common.stop')} onPress={cancel} />}
    </Stack>
  );
}
