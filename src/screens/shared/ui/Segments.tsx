import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, useIsLargeText } from '../../../theme';
import { Text } from './Text';

const MAX_OPTIONS_PER_ROW = 4;

interface SegmentsProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  /** A screen reader says `spokenLabel` in place of a shortened `label`. */
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A choice of one among up to eight. Labels wrap where Paper's segmented buttons would cut them off. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const rows = splitIntoRows(options);
  const hasEqualColumns = rows.length > 1 && !isLargeText;
  const shouldWrapRows = isLargeText || !options.some(canWrapLabel);

  function renderOption(option: (typeof options)[number]): ReactElement {
    const checked = option.value === value;
    return (
      <Pressable
        key={option.label}
        role="radio"
        aria-label={option.spokenLabel}
        aria-checked={checked}
        style={({ pressed }) => [
          styles.segment,
          canWrapLabel(option) && styles.shrinkable,
          hasEqualColumns && styles.column,
          checked && styles.checked,
          pressed && styles.pressed,
        ]}
        onPress={() => onChange(option.value)}
      >
        <Text variant="labelMedium" style={[styles.label, checked && styles.checkedLabel]}>
          {option.label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {rows.map((rowOptions, index) => (
        <View key={index} style={[styles.row, shouldWrapRows && styles.wrappingRow]}>
          {rowOptions.map(renderOption)}
        </View>
      ))}
    </View>
  );
}

function canWrapLabel({ label }: { label: string }): boolean {
  return label.includes(' ');
}

function splitIntoRows<Option>(options: readonly Option[]): (readonly Option[])[] {
  if (options.length <= MAX_OPTIONS_PER_ROW) return [options];
  const middle = Math.ceil(options.length / 2);
  return [options.slice(0, middle), options.slice(middle)];
}

const useStyles = makeStyles(({ colors }) => ({
  track: { borderRadius: radius.md, backgroundColor: colors.surfaceVariant },
  row: { flexDirection: 'row' },
  wrappingRow: { flexWrap: 'wrap' },
  shrinkable: { flexShrink: 1 },
  column: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    borderColor: colors.surfaceVariant,
    borderRadius: radius.md,
    borderWidth: 3,
  },
  checked: { backgroundColor: colors.primary },
  pressed: { opacity: 0.7 },
  label: { textAlign: 'center', color: colors.onSurfaceVariant },
  checkedLabel: { color: colors.onPrimary },
}));
