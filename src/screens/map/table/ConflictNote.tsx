import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSession } from '../../../services/session';
import { space } from '../../../theme';
import { Note } from '../../shared/ui/Note';

/** Warns where the filter names a country whose CO₂ total is in doubt. */
export function ConflictNote(): ReactElement | null {
  const countryCodes = useSession((session) => session.map.filter.countryCodes);
  const names = useDataset()
    .countries.filter(
      ({ code, conflictingCo2T }) => conflictingCo2T !== null && countryCodes.includes(code),
    )
    .map(({ name }) => name);

  if (names.length === 0) return null;
  return (
    <View style={styles.note}>
      <Note tone="caution">
        {names.join(', ')}: CO₂ estimates are more than 2× from what national generation implies.
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg, paddingTop: space.md } });
