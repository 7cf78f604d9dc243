import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, tabular } from '../../../theme';
import { Muted } from '../ui/Muted';
import { Text } from '../ui/Text';
import type { Series } from './series';

const MIN_COLUMN_WIDTH = 150;

/** A short legend keeps to one column, where a long name does not wrap. */
const MAX_SINGLE_COLUMN_ENTRIES = 4;

interface LegendProps {
  entries: readonly (Omit<Series, 'values'> & { value: string })[];
  width: number;
}

/** Names each colour and gives its value, in as many columns as fit. */
export function Legend({ entries, width }: LegendProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fitting = Math.floor((width + space.lg) / (MIN_COLUMN_WIDTH * fontScale + space.lg));
  const columns = entries.length > MAX_SINGLE_COLUMN_ENTRIES ? Math.max(1, fitting) : 1;
  return (
    <View style={styles.legend}>
      {entries.map(({ key, label, color, isDashed, value }) => (
        <View
          key={key}
          accessible
          testID={`legend:${label}`}
          style={[styles.entry, { width: `${100 / columns}%` }]}
        >
          <View
            style={[
              styles.swatch,
              isDashed ? [styles.dashed, { borderColor: color }] : { backgroundColor: color },
            ]}
          />
          <Muted style={styles.label}>{label}</Muted>
          <Text variant="labelMedium" style={tabular}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -space.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
  swatch: { width: 10, height: 10, marginRight: 2, borderRadius: 3 },
  dashed: { borderStyle: 'dashed', borderWidth: 1.5 },
  label: { flex: 1 },
});
