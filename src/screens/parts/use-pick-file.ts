import type { PickedFile } from '../../device/device';
import { useDevice, useWords } from '../app/session';
import { useShowToast } from './toast';

/** Resolves to nothing if the user backs out, or if the phone cannot hand the file over, which they are then told. */
export function usePickFile(): (maxBytes: number) => Promise<PickedFile | undefined> {
  const { t } = useWords();
  const device = useDevice();
  const showToast = useShowToast();
  return (maxBytes) =>
    device.pickFile(maxBytes).catch(() => {
      showToast({ text: t('fault.notPicked'), failed: true });
      return undefined;
    });
}
