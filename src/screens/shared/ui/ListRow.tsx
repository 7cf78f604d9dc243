import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listRow, space, tabular, useIsLargeText } from '../../../theme';
import { Muted } from './Muted';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The figure at the right, and what it measures. */
  value?: string;
  valueCaption?: string;
  valueColor?: string;
  rank?: number;
  leading?: ReactNode;
  /** A control with an action of its own, such as a remove button. */
  trailing?: ReactNode;
  /** Goes under the text: a bar or a badge. */
  children?: ReactNode;
  onPress?(): void;
  testID?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, valueCaption, valueColor, rank, leading, trailing, children } =
    props;
  const isLargeText = useIsLargeText();
  const valueAlignment = !isLargeText && styles.alignRight;
  const row = (
    <Tappable
      style={[styles.main, trailing ? styles.beforeControl : null]}
      onPress={props.onPress}
      testID={props.testID}
    >
      {rank !== undefined && (
        <Muted variant="labelMedium" style={styles.rank}>
          {rank}
        </Muted>
      )}
      {leading}
      <View style={styles.body}>
        <View style={!isLargeText && styles.line}>
          <View style={!isLargeText && styles.titles}>
            <Text variant="titleSmall" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? <Muted numberOfLines={isLargeText ? 4 : 2}>{subtitle}</Muted> : null}
          </View>
          {value !== undefined && (
            <View style={isLargeText ? styles.valuesBelow : styles.values}>
              <Text
                variant="titleSmall"
                style={[tabular, valueAlignment, valueColor !== undefined && { color: valueColor }]}
              >
                {value}
              </Text>
              {valueCaption ? <Muted style={valueAlignment}>{valueCaption}</Muted> : null}
            </View>
          )}
        </View>
        {children}
      </View>
    </Tappable>
  );
  if (!trailing) return row;
  return (
    <View style={styles.withControl}>
      {row}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  withControl: { flexDirection: 'row', alignItems: 'center' },
  main: { ...listRow },
  beforeControl: { flex: 1, paddingRight: 0 },
  rank: { ...tabular, minWidth: 18, textAlign: 'right' },
  body: { flex: 1, gap: space.sm },
  line: { flexDirection: 'row', gap: space.md },
  titles: { flex: 1 },
  alignRight: { textAlign: 'right' },
  values: { maxWidth: '50%' },
  valuesBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
