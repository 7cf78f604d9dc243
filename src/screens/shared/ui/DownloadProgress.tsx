import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../../theme';

interface DownloadProgressProps {
  fraction: number;
  /** What a screen reader calls the bar. */
  label?: string;
}

export function DownloadProgress({
  fraction,
  label = 'Downloading plant data',
}: DownloadProgressProps): ReactElement {
  const styles = useStyles();
  const pct = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={pct}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${pct}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
