import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../../theme';

export function DownloadProgress({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  const pct = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Downloading plant data"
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
