import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { currentAnnualCo2T, yearsInService } from '../../../domain/emissions/emissions';
import { co2, megawatts } from '../../../domain/format/format';
import { fuelAndPlaceOf } from '../../../domain/format/plantWords';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { StatusBadge } from '../shared/plant/StatusBadge';
import { Figures, type Figure } from '../shared/ui/Figures';
import { Muted } from '../shared/ui/Muted';

function figuresOf(plant: Plant, currentYear: number): Figure[] {
  const annualT = currentAnnualCo2T(plant);
  const years = yearsInService(plant, currentYear);
  const figures: Figure[] = [{ label: 'Capacity', ...megawatts(plant.capacityMw) }];
  if (annualT !== null) figures.push({ label: 'Estimated CO₂/yr', ...co2(annualT) });
  if (years !== null) {
    const label = STATUS_PROFILES[plant.status].isClosed ? 'Age at closure' : 'Age';
    figures.push({ label, value: String(years), unit: 'yr' });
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
      <Figures figures={figuresOf(plant, currentYear)} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, gap: space.xs },
});
