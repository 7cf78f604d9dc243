import type { ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../../theme';
import { Text } from './Text';

const MAX_OPTIONS_PER_ROW = 4;

interface SegmentsProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A choice of one among up to eight. Options wrap where Paper's segmented buttons would cut them off. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const wrapStyle = getWrapStyle(options.length);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={checked}
            style={({ pressed }) => [
              styles.segment,
              wrapStyle,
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
      })}
    </View>
  );
}

/** Makes options too wide for more than half of them to share a row, so that none wraps alone. */
function getWrapStyle(optionCount: number): ViewStyle | null {
  if (optionCount <= MAX_OPTIONS_PER_ROW) return null;
  const optionsPerRow = Math.ceil(optionCount / 2);
  return { minWidth: `${101 / (optionsPerRow + 1)}%` };
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
  },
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
