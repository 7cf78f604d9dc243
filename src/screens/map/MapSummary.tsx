import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCo2, formatCount, formatPower } from '../../../domain/format/format';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { useSession } from '../../services/session';
import { space } from '../../theme';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { Button } from '../shared/ui/Button';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';
import { Floating } from './Floating';
import { YearSlider } from './timeline/YearSlider';
import { TotalsHeading } from './TotalsHeading';
import { useFilteredTotals, useMapFilter, useSelection } from './useFiltered';

/** The filter's totals, its year, and the way to its table. */
export function MapSummary(): ReactElement {
  const changeMap = useSession((session) => session.changeMap);
  const resetFilter = useSession((session) => session.resetFilter);
  const hasPlants = useSelection().rows.length > 0;

  // The card grows upwards, so the parts that come and go are above the controls.
  return (
    <Floating style={styles.card}>
      <TotalsHeading />
      <View style={styles.row}>
        <View accessible aria-live="polite" testID="map-summary" style={styles.figures}>
          {hasPlants ? <Totals /> : <Text variant="titleSmall">No plants match</Text>}
        </View>
        {hasPlants ? (
          <Button mode="contained-tonal" icon="table" onPress={() => changeMap({ mode: 'table' })}>
            Table
          </Button>
        ) : (
          <Button mode="contained-tonal" onPress={resetFilter}>
            Reset filters
          </Button>
        )}
      </View>
      <YearSlider />
    </Floating>
  );
}

function Totals(): ReactElement {
  const { plantCount, capacityMw, annualCo2T, operatingCount, mwByFuel } = useFilteredTotals();
  const { statuses } = useMapFilter();
  const sizing = useSession((session) => session.map.sizing);
  const status = statuses.length === 1 ? ` ${STATUS_PROFILES[statuses[0]].label}` : '';
  const showsCo2 = sizing === 'co2' && operatingCount > 0;
  return (
    <>
      <View>
        <Text variant="titleSmall">{formatCount(plantCount, 'plant')}</Text>
        <Muted>
          {showsCo2
            ? `${formatCo2(annualCo2T)} CO₂ a year`
            : `${formatPower(capacityMw)}${status.toLowerCase()}`}
        </Muted>
      </View>
      <FuelMixBar mwByFuel={mwByFuel} height={6} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 52 },
  figures: { flex: 1, gap: space.xs },
});
