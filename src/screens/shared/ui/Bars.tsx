import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, useAppTheme } from '../../../theme';

// These repeat figures that stand beside them as text, so screen readers skip them.

/** A bar filled to `fraction`, from 0 to 1. */
export function ProportionBar({
  fraction,
  color,
}: {
  fraction: number;
  color?: string;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: color ?? colors.primary },
          ]}
        />
      )}
    </View>
  );
}

interface MixBarProps {
  parts: readonly { key: string; value: number; color: string }[];
  height?: number;
}

/** A bar split in proportion to its parts. */
export function MixBar({ parts, height = 8 }: MixBarProps): ReactElement {
  const styles = useStyles();
  const total = parts.reduce((sum, part) => sum + part.value, 0);
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {parts
        .filter((part) => part.value > 0)
        .map(({ key, value, color }) => (
          <View key={key} style={{ width: `${(value / total) * 100}%`, backgroundColor: color }} />
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { minWidth: 2, borderRadius: radius.pill },
}));
