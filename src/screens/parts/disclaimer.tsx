import { Notice } from '../../ui/notice';
import { Small } from '../../ui/text';
import { useWords } from '../app/session';

export const Disclaimer = () => <Small align="center">{useWords().t('common.disclaimer')}</Small>;

/** Goes beside any total, verdict or export that overlapping shifts are part of. */
export function CountedTwice({ minutes }: { minutes: number }) {
  const { t, duration } = useWords();
  return minutes > 0 ? <Notice tone="warning" text={t('common.countedTwice', { time: duration(minutes) })} /> : null;
}
