import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import {
  makeStyles,
  radius,
  space,
  TOUCH_TARGET,
  useAppTheme,
  type IconName,
} from '../../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useStableCallback } from './useStableCallback';

interface ChipProps {
  label: string;
  /** A checkbox is one of many choices, a radio one of one, and a button does something. */
  role?: 'checkbox' | 'radio' | 'button';
  selected?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** What a screen reader says, where the label alone is unclear. */
  spokenLabel?: string;
  onPress(): void;
}

/** A small pill inside a full-size touch target, so wrapped rows of chips need no gap between them. */
export function Chip(props: ChipProps): ReactElement {
  return <MemoizedChip {...props} onPress={useStableCallback(props.onPress)} />;
}

/** A form has dozens of chips, and a press changes one. */
const MemoizedChip = memo(function MemoizedChip(props: ChipProps): ReactElement {
  const { label, role = 'checkbox', selected = false, leading, trailingIcon } = props;
  const styles = useStyles();
  const { colors } = useAppTheme();
  const color = selected ? colors.onPrimaryContainer : colors.onSurface;
  return (
    <Pressable
      role={role}
      aria-label={props.spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      onPress={() => props.onPress()}
    >
      {({ pressed }) => (
        <View style={[styles.pill, selected && styles.selected, pressed && styles.pressed]}>
          {leading}
          <Text
            variant="labelLarge"
            numberOfLines={1}
            style={[styles.label, selected && styles.selectedLabel]}
          >
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
        </View>
      )}
    </Pressable>
  );
});

/** Lays chips out in as many rows as they need. */
export function Chips({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().chips}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET - 2 * space.xs,
    paddingHorizontal: space.sm,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  pressed: { backgroundColor: colors.surfaceVariant },
  label: { flexShrink: 1, paddingHorizontal: 6 },
  selectedLabel: { color: colors.onPrimaryContainer },
}));
