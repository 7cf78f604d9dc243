import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { comparePlants } from '../../../domain/compare';
import { FUEL_PROFILES } from '../../../domain/fuels';
import { STATUS_LABELS, type Plant } from '../../../domain/plant';
import { useCurrentYear } from '../../services/clock';
import { fuelIcons, space, useAppTheme } from '../../theme';
import { Muted } from '../shared/Muted';
import { SummaryCard } from './SummaryCard';

/** Such as "Coal · Poland", with the status of a plant that is not operating. */
export function captionOf({ fuel, countryName, status }: Plant): string {
  const caption = `${FUEL_PROFILES[fuel].label} · ${countryName}`;
  return status === 'operating' ? caption : `${caption} · ${STATUS_LABELS[status]}`;
}

export function PlantCard({ plant }: { plant: Plant }): ReactElement {
  const { colors } = useAppTheme();
  const rows = comparePlants([plant], useCurrentYear());
  return (
    <SummaryCard
      title={plant.name}
      subtitle={captionOf(plant)}
      color={colors.fuel[plant.fuel]}
      icon={fuelIcons[plant.fuel]}
      plants={[plant]}
    >
      <View style={styles.figures}>
        {rows.map(({ label, isEstimate, absent, cells: [{ quantity, aside }] }) => (
          <View key={label} style={styles.figure}>
            <Muted variant="labelMedium">{label}</Muted>
            <Text variant="headlineMedium">
              {quantity?.value}
              <Muted variant="labelLarge">{quantity ? ` ${quantity.unit}` : absent}</Muted>
            </Text>
            {quantity && isEstimate && <Muted>estimated</Muted>}
            {aside !== null && <Muted>{aside}</Muted>}
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.lg },
  figure: { flexBasis: '40%', flexGrow: 1 },
});
