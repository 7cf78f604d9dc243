import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from 'react-native-paper';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../../theme';

interface SegmentsProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A choice of one among a few. Labels wrap where Paper's segmented buttons would cut them off. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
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
