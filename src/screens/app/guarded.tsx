import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { DialogHost } from '../../ui/dialog';
import { ErrorBoundary } from '../../ui/error-boundary';
import { Frame } from '../../ui/frame';
import { Notice } from '../../ui/notice';
import { BackUpButton } from '../backup/back-up-button';
import { Toast } from '../parts/toast';
import { useSession, useWords } from './session';

export function WithDialogs({ children }: { children: ReactNode }) {
  return <DialogHost closeLabel={useWords().t('common.close')}>{children}</DialogHost>;
}

export function Crashed() {
  const { t } = useWords();
  return (
    <Frame title={t('fault.crashed')} message={<Toast />}>
      <Notice tone="danger" text={t('fault.crashedDetail')} />
      <Button kind="primary" label={t('fault.backToShifts')} onPress={useSession().reopen} />
      <BackUpButton kind="secondary" />
    </Frame>
  );
}

/** Gives a screen its own dialogs, and keeps a crash in it from taking the app down. */
export const guarded = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary fallback={<Crashed />}>
    <WithDialogs>{children}</WithDialogs>
  </ErrorBoundary>
);
