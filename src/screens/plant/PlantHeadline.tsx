import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePlantCapacity, describePlantCo2 } from '../../../domain/citation/plantBasis';
import type { Dataset } from '../../../domain/dataset/dataset';
import { currentAnnualCo2T, yearsInService } from '../../../domain/emissions/emissions';
import { co2, formatNumber, megawatts } from '../../../domain/format/format';
import { fuelAndPlaceOf } from '../../../domain/format/plantWords';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { StatusBadge } from '../shared/plant/StatusBadge';
import { CitedFigures, type HeadlineFigure } from '../shared/share/CitedFigures';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';

function getFigures(dataset: Dataset, plant: Plant, currentYear: number): HeadlineFigure[] {
  const annualT = currentAnnualCo2T(plant);
  const years = yearsInService(plant, currentYear);
  const listing = describePlantCapacity(dataset, plant);
  const figures: HeadlineFigure[] = [
    {
      label: 'Capacity',
      ...megawatts(plant.capacityMw),
      basis: listing,
    },
  ];
  if (plant.storageMwh !== null) {
    figures.push({
      label: 'Storage',
      value: formatNumber(plant.storageMwh, 1),
      unit: 'MWh',
      basis: listing,
    });
  } else if (annualT !== null) {
    figures.push({ label: 'CO₂ a year', ...co2(annualT), basis: describePlantCo2(dataset, plant) });
  }
  if (years !== null) {
    const label = STATUS_PROFILES[plant.status].isClosed ? 'Age at closure' : 'Age';
    figures.push({ label, value: String(years), unit: 'yr' });
  }
  if (!STATUS_PROFILES[plant.status].isCommissioned && plant.commissionYear !== null) {
    figures.push({ label: 'Expected start', value: String(plant.commissionYear) });
  }
  return figures;
}

export function PlantHeadline({ plant }: { plant: Plant }): ReactElement {
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  return (
    <View style={styles.headline}>
      <View style={styles.identity}>
        <FuelIcon fuel={plant.fuel} size={48} />
        <View style={styles.names}>
          <Text variant="headlineSmall" role="heading" aria-level={2} selectable>
            {plant.name}
          </Text>
          <Muted variant="bodyMedium">{fuelAndPlaceOf(dataset, plant)}</Muted>
          <StatusBadge status={plant.status} />
        </View>
      </View>
      <CitedFigures subject={plant.name} figures={getFigures(dataset, plant, currentYear)} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, gap: space.xs },
});
