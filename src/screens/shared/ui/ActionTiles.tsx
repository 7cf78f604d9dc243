import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  hairline,
  makeStyles,
  radius,
  space,
  useAppTheme,
  useIsLargeText,
  type IconName,
} from '../../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ActionTileProps {
  icon: IconName;
  label: string;
  /** What a screen reader says, where the label alone is unclear. */
  spokenLabel?: string;
  active?: boolean;
  onPress(): void;
}

export function ActionTile(props: ActionTileProps): ReactElement {
  const { icon, label, spokenLabel = label, active = false, onPress } = props;
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <Tappable
      aria-label={spokenLabel}
      style={[styles.tile, isLargeText && styles.half, active && styles.active]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={colors.primary} />
      <Text variant="labelSmall" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** A row of equal tiles, which become two to a row when the text is large. */
export function ActionTiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().tiles}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: 0,
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 10,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderRadius: radius.md,
    borderWidth: hairline,
  },
  half: { flexBasis: '40%' },
  active: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  label: { textAlign: 'center', color: colors.primary, fontSize: 12 },
}));
