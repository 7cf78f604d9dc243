import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Caveat } from '../../../../domain/rankings/caveats';
import { space } from '../../../theme';
import { Badge } from '../ui/Badge';
import { Note } from '../ui/Note';

interface CaveatsProps {
  caveats: readonly Caveat[];
}

/** Marks a row. The country's page gives the reasons. */
export function CaveatBadges({ caveats }: CaveatsProps): ReactElement | null {
  if (caveats.length === 0) return null;
  return (
    <View style={styles.badges}>
      {caveats.map(({ label, isSerious }) => (
        <Badge key={label} label={label} tone={isSerious ? 'caution' : 'neutral'} />
      ))}
    </View>
  );
}

export function CaveatNote({ caveats }: CaveatsProps): ReactElement | null {
  if (caveats.length === 0) return null;
  return (
    <Note tone={caveats.some(({ isSerious }) => isSerious) ? 'caution' : 'neutral'}>
      {caveats.map(({ text }) => text).join(' ')}
    </Note>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
