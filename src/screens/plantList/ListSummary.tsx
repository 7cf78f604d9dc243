import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeTotalCapacity } from '../../../domain/citation/totalBasis';
import { co2, formatCount, formatNumber, formatPct, power } from '../../../domain/format/format';
import { FUEL_PROFILES, FUELS } from '../../../domain/model/fuels';
import { createListTable } from '../../../domain/saved/exportTables';
import type { PlantList } from '../../../domain/saved/items';
import { describeListCo2 } from '../../../domain/saved/listBasis';
import {
  listLocatedStatuses,
  totalsOfLocated,
  type Located,
} from '../../../domain/saved/plantRefs';
import { sharePct } from '../../../domain/util/sum';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { FuelMixBar } from '../shared/plant/FuelMixBar';
import { ItemHeading } from '../shared/saved/ItemPage';
import { CitedFigures } from '../shared/share/CitedFigures';
import { useCsvExport } from '../shared/share/useCsvExport';
import { ActionTile, ActionTiles } from '../shared/ui/ActionTiles';
import { Card } from '../shared/ui/Card';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';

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
    const statuses = listLocatedStatuses(dataset, located);
    goTo.filterOnMap({ scope: { kind: 'list', id: list.id }, statuses });
  }

  return (
    <View style={styles.summary}>
      <ItemHeading item={list} />
      <TotalsCard name={list.name} located={located} count={count} />
      <ActionTiles>
        <ActionTile icon="plus" label="Add" spokenLabel="Add plants" onPress={onAdd} />
        <ActionTile icon="map-outline" label="Map" spokenLabel="Show on map" onPress={showOnMap} />
        <ActionTile
          icon="chart-timeline-variant"
          label="Outlook"
          onPress={() => goTo.screen('Outlook', { listId: list.id })}
        />
        <ActionTile
          icon="tray-arrow-down"
          label="CSV"
          spokenLabel="Export CSV"
          onPress={() => exportCsv(list.name, createListTable(dataset, located))}
        />
      </ActionTiles>
      <Text variant="titleLarge" role="heading" aria-level={2} style={styles.count}>
        {formatCount(count, 'plant')}
      </Text>
    </View>
  );
}

interface TotalsCardProps {
  name: string;
  located: Located;
  count: number;
}

function TotalsCard({ name, located, count }: TotalsCardProps): ReactElement {
  const dataset = useDataset();
  const { capacityMw, annualCo2T, mwByFuel, operatingCount } = totalsOfLocated(dataset, located);
  return (
    <Card>
      <CitedFigures
        subject={name}
        figures={[
          {
            label: 'Total capacity',
            ...power(capacityMw),
            basis: describeTotalCapacity(dataset, located.rows),
          },
          {
            label: 'CO₂ a year',
            ...co2(annualCo2T),
            basis: describeListCo2(dataset, located.rows),
          },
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
                    {formatPct(sharePct(mwByFuel[fuel], capacityMw))}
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
