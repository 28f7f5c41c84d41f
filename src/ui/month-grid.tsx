import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Press } from './press';
import { Swatch } from './row';
import { Text } from './text';
import { RADIUS, space, useColours } from './theme';

export interface GridDay {
  number: number;
  /** All that the cell shows, in words. */
  label: string;
  selected: boolean;
  today: boolean;
  caption?: string;
  swatches?: string[];
  flagged?: boolean;
  onPress: () => void;
}

function Cell({ number, label, selected, today, caption, swatches, flagged, onPress }: GridDay) {
  const colours = useColours();
  const paint = {
    backgroundColor: selected ? colours.accentWash : undefined,
    borderColor: selected ? colours.accent : today ? colours.rule : 'transparent',
  };
  return (
    <Press
      role="checkbox"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.column, styles.cell, !swatches && styles.plain, paint]}
    >
      <Text kind={selected || today ? 'label' : 'small'} colour={selected || today ? 'accent' : 'text'}>
        {number}
      </Text>
      {swatches && (
        <View style={styles.marks}>
          {swatches.map((colour) => (
            <Swatch key={colour} colour={colour} size={7} />
          ))}
          {flagged && <Icon name="warning" colour="warning" size={11} />}
        </View>
      )}
      {caption ? (
        <Text kind="tiny" colour="muted">
          {caption}
        </Text>
      ) : null}
    </Press>
  );
}

/** Weeks of seven cells. A day of another month is `null`. */
export function MonthGrid({ weekdays, weeks }: { weekdays: string[]; weeks: (GridDay | null)[][] }) {
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weekdays.map((name, index) => (
          <Text key={index} kind="section" colour="muted" align="center" style={styles.column}>
            {name}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, index) => (day ? <Cell key={index} {...day} /> : <View key={index} style={styles.column} />))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginBottom: space.xs },
  column: { width: `${100 / 7}%`, minWidth: 0 },
  cell: { alignItems: 'center', paddingVertical: 2, borderWidth: 2, borderRadius: RADIUS },
  plain: { justifyContent: 'center' },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 12,
  },
});
