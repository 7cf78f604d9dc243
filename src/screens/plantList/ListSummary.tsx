import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { plantTable } from '../../../domain/export/plantTable';
import { co2, formatCount, formatNumber, formatPct, power } from '../../../domain/format/format';
import { FUEL_PROFILES, FUELS } from '../../../domain/model/fuels';
import type { Totals } from '../../../domain/query/totals';
import type { PlantList } from '../../../domain/saved/items';
import { totalsOfLocated, type Located } from '../../../domain/saved/plantRefs';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { ItemHeading } from '../shared/saved/ItemPage';
import { useCsvExport } from '../shared/share/useCsvExport';
import { ActionTile, ActionTiles } from '../shared/ui/ActionTiles';
import { Card } from '../shared/ui/Card';
import { Figures } from '../shared/ui/Figures';
import { Muted } from '../shared/ui/Muted';

interface ListSummaryProps {
  list: PlantList;
  located: Located;
  onAdd(): void;
}

/** All that stands above a list's plants. */
export function ListSummary({ list, located, onAdd }: ListSummaryProps): ReactElement {
  const dataset = useDataset();
  const goTo = useGoTo();
  const { exportCsv } = useCsvExport();
  const count = located.rows.length + located.missing.length;

  function showOnMap(): void {
    goTo.filterOnMap({ scope: { kind: 'list', id: list.id }, statuses: [] });
  }

  return (
    <View style={styles.summary}>
      <ItemHeading item={list} />
      <TotalsCard totals={totalsOfLocated(dataset, located)} count={count} />
      <ActionTiles>
        <ActionTile icon="plus" label="Add plants" onPress={onAdd} />
        <ActionTile icon="map-outline" label="Show on map" onPress={showOnMap} />
        <ActionTile
          icon="tray-arrow-down"
          label="Export CSV"
          onPress={() => exportCsv(list.name, plantTable(dataset, located.rows))}
        />
      </ActionTiles>
      <Text variant="titleLarge" role="heading" aria-level={2} style={styles.count}>
        {formatCount(count, 'plant')}
      </Text>
    </View>
  );
}

function TotalsCard({ totals, count }: { totals: Totals; count: number }): ReactElement {
  const { capacityMw, annualCo2T, mwByFuel, operatingCount } = totals;
  return (
    <Card>
      <Figures
        figures={[
          { label: 'Total capacity', ...power(capacityMw) },
          { label: 'CO₂ a year, estimated', ...co2(annualCo2T) },
        ]}
      />
      {capacityMw > 0 && (
        <>
          <FuelMixBar mwByFuel={mwByFuel} />
          <View style={styles.legend} testID="fuel-mix">
            {FUELS.filter((fuel) => mwByFuel[fuel] > 0).map((fuel) => (
              <View key={fuel} style={styles.fuel}>
                <FuelIcon fuel={fuel} size={18} />
                <Muted>
                  {FUEL_PROFILES[fuel].label}{' '}
                  <Text variant="labelMedium">
                    {formatPct((100 * mwByFuel[fuel]) / capacityMw)}
                  </Text>
                </Muted>
              </View>
            ))}
          </View>
        </>
      )}
      {operatingCount < count && (
        <Muted>
          Totals count {formatCount(operatingCount, 'operating plant')} of {formatNumber(count)}.
        </Muted>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
  count: { marginTop: space.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  fuel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
