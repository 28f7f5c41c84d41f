import type { OnProgress } from '../../model/steps';
import type { ButtonProps } from '../../ui/button';
import { useDevice, useStore, useWords } from '../app/session';
import { ShareButton } from '../parts/share-button';

export function BackUpButton(props: Pick<ButtonProps, 'kind'>) {
  const { t } = useWords();
  const device = useDevice();
  const store = useStore();
  const share = async (onProgress: OnProgress) => (await import('./backups')).backUp(device, store, onProgress);
  return <ShareButton label={t('backup.now')} share={share} {...props} />;
}
