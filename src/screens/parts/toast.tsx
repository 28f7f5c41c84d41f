import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Fill, Inline } from '../../ui/layout';
import { TONE_ICONS } from '../../ui/notice';
import type { Action } from '../../ui/press';
import { Text } from '../../ui/text';
import { space, useColours } from '../../ui/theme';
import { useWords } from '../app/session';

interface Message {
  text: string;
  failed?: boolean;
  undo?: Action;
}

const SHOWN_MS = 20_000;

const MessageContext = createContext<Message | undefined>(undefined);
const ShowContext = createContext<(message: Message | undefined) => void>(() => undefined);

export const useShowToast = () => use(ShowContext);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, show] = useState<Message>();
  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => show(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <ShowContext value={show}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}

/** What came of the last action. It follows the user from screen to screen. */
export function Toast() {
  const message = use(MessageContext);
  const show = useShowToast();
  const colours = useColours();
  const { t } = useWords();
  if (!message) return null;
  const tone = message.failed ? 'danger' : 'good';
  return (
    <View
      role={message.failed ? 'alert' : 'status'}
      style={[styles.toast, { backgroundColor: colours[`${tone}Wash`] }]}
    >
      <Icon name={TONE_ICONS[tone]} colour={tone} size={20} />
      <Inline style={styles.body}>
        <Fill atLeast={140}>
          <Text kind="label">{message.text}</Text>
        </Fill>
        {message.undo && <Button kind="quiet" label={t('common.undo')} onPress={message.undo} />}
      </Inline>
      <IconButton icon="close" colour="muted" label={t('common.dismiss')} onPress={() => show(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.l },
  body: { flex: 1, marginLeft: space.s },
});
