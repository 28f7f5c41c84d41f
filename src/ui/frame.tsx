import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { space, TARGET, useColours } from './theme';

export interface FrameProps {
  title: string;
  titleRef?: Ref<View>;
  /** The way back. A screen without one is a tab, with a large title and the tab bar below it. */
  back?: ReactNode;
  actions?: ReactNode;
  /** Shown over the foot of the content. */
  message?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** For content that does its own scrolling. */
  fixed?: boolean;
  children: ReactNode;
}

/** A screen's title, its scrolling content and its footer, clear of the phone's bars and of the keyboard. */
export function Frame({ title, titleRef, back, actions, message, footer, fixed, children }: FrameProps) {
  const { ground, card, rule } = useColours();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottom = back ? insets.bottom : 0;
  return (
    <View role="main" style={[styles.fill, { backgroundColor: ground, paddingTop: insets.top }]}>
      <View ref={titleRef} tabIndex={-1} style={styles.head}>
        {back}
        <Inline spread style={styles.fill}>
          <Text kind={back ? 'heading' : 'title'} role="heading" style={!back && styles.tabTitle}>
            {title}
          </Text>
          <View style={styles.actions}>{actions}</View>
        </Inline>
      </View>
      {fixed ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + TARGET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          style={styles.fill}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {message}
        <View style={{ backgroundColor: footer ? card : ground, paddingBottom: bottom }}>
          {footer ? (
            <Stack gap="s" style={[styles.footer, { borderColor: rule }]}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    padding: space.xs,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tabTitle: { marginLeft: space.m },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
  content: { gap: space.l, paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { paddingHorizontal: space.l, paddingVertical: space.m, borderTopWidth: 1 },
});
