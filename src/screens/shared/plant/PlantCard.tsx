import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dataset } from '../../../../domain/dataset/dataset';
import { fuelAndPlaceOf } from '../../../../domain/format/plantWords';
import { type Plant } from '../../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../../domain/model/status';
import { comparePlants } from '../../../../domain/saved/compare';
import { useCurrentYear } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import { fuelIcons, space, useAppTheme } from '../../../theme';
import { SummaryCard } from '../share/SummaryCard';
import { Muted } from '../ui/Muted';
import { Text } from '../ui/Text';

/** Such as "Coal · Poland", with the status of a plant that is not operating. */
export function formatCaption(dataset: Dataset, plant: Plant): string {
  const caption = fuelAndPlaceOf(dataset, plant);
  return STATUS_PROFILES[plant.status].isOperating
    ? caption
    : `${caption} · ${STATUS_PROFILES[plant.status].label}`;
}

export function PlantCard({ plant }: { plant: Plant }): ReactElement {
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const rows = comparePlants([plant], useCurrentYear());
  return (
    <SummaryCard
      title={plant.name}
      subtitle={formatCaption(dataset, plant)}
      color={colors.fuel[plant.fuel]}
      icon={fuelIcons[plant.fuel]}
      plants={[plant]}
    >
      <View style={styles.figures}>
        {rows.map(({ label, cells: [{ quantity, text, basisLabel, caption }] }) => (
          <View key={label} style={styles.figure}>
            <Muted variant="labelMedium">{label}</Muted>
            <Text variant="headlineMedium">
              {quantity?.value}
              <Muted variant="labelLarge">{quantity ? ` ${quantity.unit}` : text}</Muted>
            </Text>
            {basisLabel !== null && <Muted>{basisLabel}</Muted>}
            {caption !== null && <Muted>{caption}</Muted>}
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
