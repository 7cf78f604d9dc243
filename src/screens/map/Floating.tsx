import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { hairline, makeStyles, radius, useAppTheme, type IconName } from '../../theme';
import { IconButton } from '../shared/ui/Button';

/** A surface that floats over the map. */
export function Floating({
  round,
  style,
  ...props
}: ViewProps & { round?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, round && styles.round, style]} />;
}

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Floating round>
      <IconButton {...props} iconColor={colors.onSurface} />
    </Floating>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  surface: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderRadius: radius.lg,
    borderWidth: hairline,
    boxShadow: `0 2px 10px rgba(0, 0, 0, ${dark ? 0.45 : 0.12})`,
  },
  round: { borderRadius: radius.pill },
}));
