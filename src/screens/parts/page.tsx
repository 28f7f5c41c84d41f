import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Frame, type FrameProps } from '../../ui/frame';
import { PressedContext } from '../../ui/press';
import { useRoutes } from '../app/routes';
import { useWords } from '../app/session';
import { Toast } from './toast';

const ToastIfOnTop = () => (useIsFocused() ? <Toast /> : null);

type PageProps = Omit<FrameProps, 'message' | 'titleRef'>;

/** A screen takes the keyboard's focus when it opens, and gives it back to the control last pressed on a return. */
export function TabPage(props: PageProps) {
  const focus = useRef<Pick<View, 'focus'>>(null);
  const remember = useCallback((control: Pick<View, 'focus'> | null) => {
    focus.current = control;
  }, []);
  useFocusEffect(useCallback(() => focus.current?.focus(), []));
  return (
    <PressedContext value={remember}>
      <Frame titleRef={props.back ? remember : undefined} message={<ToastIfOnTop />} {...props} />
    </PressedContext>
  );
}

/** A screen above the tabs. */
export function Page({ modal, ...props }: Omit<PageProps, 'back'> & { modal?: boolean }) {
  const { t } = useWords();
  const routes = useRoutes();
  const label = t(modal ? 'common.cancel' : 'common.back');
  return (
    <TabPage
      back={<IconButton icon={modal ? 'close' : 'chevron-back'} label={label} onPress={() => routes.goBack()} />}
      {...props}
    />
  );
}
