import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { comparePlants } from '../../../domain/compare';
import { FUEL_PROFILES } from '../../../domain/fuels';
import type { Plant } from '../../../domain/plant';
import { useCurrentYear } from '../../services/clock';
import { hairline, makeStyles, space } from '../../theme';
import { StatusBadge } from '../shared/Badge';
import { FuelIcon } from '../shared/FuelIcon';
import { Muted } from '../shared/Muted';
import { SummaryCard } from './SummaryCard';

export function PlantCard({ plant }: { plant: Plant }): ReactElement {
  const styles = useStyles();
  const rows = comparePlants([plant], useCurrentYear());
  return (
    <SummaryCard plants={[plant]}>
      <View style={styles.head}>
        <FuelIcon fuel={plant.fuel} size={48} />
        <View style={styles.titles}>
          <Text variant="headlineSmall">{plant.name}</Text>
          <Muted variant="bodyMedium">
            {FUEL_PROFILES[plant.fuel].label} · {plant.countryName}
          </Muted>
          <StatusBadge status={plant.status} />
        </View>
      </View>
      <View style={styles.figures}>
        {rows.map(({ label, caption, absent, cells: [{ quantity }] }) => (
          <View key={label} style={styles.figure}>
            <Muted variant="labelMedium">{label}</Muted>
            <Text variant="headlineMedium">
              {quantity?.value}
              <Muted variant="labelLarge">{quantity ? ` ${quantity.unit}` : absent}</Muted>
            </Text>
            {quantity && caption ? <Muted>{caption}</Muted> : null}
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingTop: space.md,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: hairline,
  },
}));
