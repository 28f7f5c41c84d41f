import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Inline } from './layout';
import { Press, type Action } from './press';
import { Figure, Text } from './text';
import { space, TARGET } from './theme';

interface StatProps {
  label: string;
  /** A dash stands in until there is one. */
  value?: string;
  /** The one figure that the panel is there for. */
  lead?: 'figure' | 'title';
  /** It shows a choice that a tap changes. */
  choice?: boolean;
  onPress?: Action;
}

/** A figure on a `Headline` panel. */
export function Stat({ label, value = '–', lead, choice, onPress }: StatProps) {
  const content = (
    <>
      <Inline gap="xs">
        <Text kind="small" colour="onHeadlineMuted">
          {label}
        </Text>
        {(lead ?? choice) && onPress && <Icon name="chevron-forward" colour="onHeadlineMuted" size={14} />}
      </Inline>
      {lead === 'figure' ? (
        <Figure>{value}</Figure>
      ) : (
        <Text kind={lead ?? 'heading'} colour="onHeadline">
          {value}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Press onPress={onPress} style={styles.stat}>
      {content}
    </Press>
  ) : (
    <View accessible style={styles.stat}>
      {content}
    </View>
  );
}

/** The lesser figures, under a rule. */
export const Stats = ({ children }: { children: ReactNode }) => (
  <Inline spread top style={styles.stats}>
    {children}
  </Inline>
);

const styles = StyleSheet.create({
  stat: { minHeight: TARGET, maxWidth: '100%' },
  stats: { paddingTop: space.m, marginBottom: -space.xs, borderTopWidth: 1, borderColor: 'rgba(255, 255, 255, 0.22)' },
});
