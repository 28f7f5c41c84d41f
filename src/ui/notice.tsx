import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Fill, Inline, Stack } from './layout';
import { Text } from './text';
import { RADIUS, space, useColours, type Tone } from './theme';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  text?: string;
  /** Its buttons. */
  children?: ReactNode;
}

export function Notice({ tone = 'accent', title, text, children }: NoticeProps) {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <Stack role={tone === 'danger' ? 'alert' : 'note'} style={[styles.notice, { backgroundColor }]}>
      <View style={styles.line}>
        <Icon name={TONE_ICONS[tone]} colour={tone} size={20} />
        <Fill>
          {title ? (
            <Text kind="strong" colour={tone}>
              {title}
            </Text>
          ) : null}
          {text ? <Text kind="small">{text}</Text> : null}
        </Fill>
      </View>
      {children ? <Inline>{children}</Inline> : null}
    </Stack>
  );
}

export function Badge({ tone, label, icon = TONE_ICONS[tone] }: { tone: Tone; label: string; icon?: IconName }) {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} colour={tone} size={14} />
      <Text kind="label" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.m, borderRadius: RADIUS },
  line: { flexDirection: 'row', gap: space.s },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: RADIUS,
  },
});
