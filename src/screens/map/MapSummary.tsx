import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatCount, formatPower } from '../../../domain/format/format';
import { DEFAULT_FILTER_SPEC } from '../../../domain/query/filter';
import { useSession } from '../../services/session';
import { space } from '../../theme';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { Button } from '../shared/ui/Button';
import { Muted } from '../shared/ui/Muted';
import { Floating } from './Floating';
import { useSelection, useFilteredTotals } from './useFiltered';

/** What the filter comes to, and the way to its table. */
export function MapSummary({ onShowTable }: { onShowTable(): void }): ReactElement {
  const changeFilter = useSession((session) => session.changeFilter);
  const count = useSelection().rows.length;
  const { capacityMw, operatingMw, mwByFuel } = useFilteredTotals();

  if (count === 0) {
    return (
      <Floating style={styles.card}>
        <Text variant="titleSmall" style={styles.figures}>
          No plants match these filters
        </Text>
        <Button mode="contained-tonal" onPress={() => changeFilter(DEFAULT_FILTER_SPEC)}>
          Reset filters
        </Button>
      </Floating>
    );
  }

  return (
    <Floating style={styles.card}>
      <View accessible aria-live="polite" testID="map-summary" style={styles.figures}>
        <View>
          <Text variant="titleSmall">{formatCount(count, 'plant')}</Text>
          <Muted>
            {formatPower(capacityMw)}
            {formatPower(operatingMw) === formatPower(capacityMw) && ' operating'}
          </Muted>
        </View>
        {capacityMw > 0 && <FuelMixBar mwByFuel={mwByFuel} height={6} />}
      </View>
      <Button mode="contained-tonal" icon="table" onPress={onShowTable}>
        Table
      </Button>
    </Floating>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  figures: { flex: 1, gap: space.xs, paddingBottom: space.xs },
});
