import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Press, type Action } from './press';
import { Small, Text } from './text';

interface Step {
  label: string;
  onPress: Action;
}

interface Props {
  title: string;
  detail?: string;
  previous: Step;
  next: Step;
  /** Goes back to the present. It is offered only away from it. */
  current?: Step;
}

/** Steps through periods, months or years. */
export function Stepper({ title, detail, previous, next, current }: Props) {
  const heading = (
    <Text kind="heading" align="center" aria-live="polite">
      {title}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <IconButton repeatable icon="chevron-back" {...previous} />
      {current ? (
        <Press onPress={current.onPress} style={styles.middle}>
          {heading}
          <Text kind="label" colour="accent" align="center">
            {current.label}
          </Text>
        </Press>
      ) : (
        <View style={styles.middle}>
          {heading}
          {detail ? <Small align="center">{detail}</Small> : null}
        </View>
      )}
      <IconButton repeatable icon="chevron-forward" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1, justifyContent: 'center' },
});
