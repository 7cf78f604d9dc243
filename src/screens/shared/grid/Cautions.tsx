import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Badge } from '../ui/Badge';

/** The reasons to read a grid's figures with care, if there are any. */
export function Cautions({ labels }: { labels: readonly string[] }): ReactElement | null {
  if (labels.length === 0) return null;
  return (
    <View style={styles.badges}>
      {labels.map((label) => (
        <Badge key={label} tone="caution" label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
