import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCo2Basis } from '../../../domain/citation/plantBasis';
import { currentAnnualCo2T } from '../../../domain/emissions/emissions';
import { formatCo2, formatMw } from '../../../domain/format/format';
import { fuelAndPlaceOf } from '../../../domain/format/plantWords';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { describeYear } from '../../../domain/timeline/period';
import { useDataset } from '../../services/dataset/useDataset';
import { space, TOUCH_TARGET, useAppTheme } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { StatusBadge } from '../shared/plant/StatusBadge';
import { Badge } from '../shared/ui/Badge';
import { IconButton } from '../shared/ui/Button';
import { Icon } from '../shared/ui/Icon';
import { Muted } from '../shared/ui/Muted';
import { Tappable } from '../shared/ui/Tappable';
import { Text } from '../shared/ui/Text';
import { Floating } from './Floating';
import { useMapFilter } from './useFiltered';
import type { SelectedPlant } from './useSelectedPlant';

interface PreviewCardProps {
  selected: SelectedPlant;
  onClose(): void;
}

/** The selected plant in brief. The whole card leads to its profile. */
export function PreviewCard({ selected, onClose }: PreviewCardProps): ReactElement {
  const dataset = useDataset();
  const { plant, isInFilter } = selected;
  const { year } = useMapFilter();
  const goTo = useGoTo();
  const { colors } = useAppTheme();

  return (
    <Floating aria-live="polite">
      <Tappable
        testID="preview-card"
        accessibilityHint="Opens the plant's profile"
        style={styles.card}
        onPress={() => goTo.plant(plant.id)}
      >
        <View style={styles.head}>
          <FuelIcon fuel={plant.fuel} size={40} />
          <View style={styles.titles}>
            <Text variant="titleMedium" numberOfLines={2}>
              {plant.name}
            </Text>
            <Muted numberOfLines={1}>{fuelAndPlaceOf(dataset, plant)}</Muted>
            <View style={styles.badges}>
              <StatusBadge status={plant.status} />
              {!isInFilter && <Badge label="Outside the filter" tone="caution" />}
              {isInFilter && year !== null && <Badge label={describeYear(dataset, year)} />}
            </View>
          </View>
        </View>
        <View style={styles.foot}>
          <View style={styles.figures}>
            {listFigures(plant).map(([label, value]) => (
              <View key={label}>
                <Text variant="titleSmall">{value}</Text>
                <Muted>{label}</Muted>
              </View>
            ))}
          </View>
          <Icon name="chevron-right" size={24} color={colors.primary} />
        </View>
      </Tappable>
      <IconButton icon="close" label="Close preview" style={styles.close} onPress={onClose} />
    </Floating>
  );
}

function listFigures(plant: Plant): [label: string, value: string][] {
  const co2T = currentAnnualCo2T(plant);
  const figures: [string, string][] = [['Capacity', formatMw(plant.capacityMw)]];
  const startLabel = STATUS_PROFILES[plant.status].isCommissioned ? 'Opened' : 'Expected';
  if (plant.commissionYear) figures.push([startLabel, String(plant.commissionYear)]);
  if (plant.retiredYear) figures.push(['Closed', String(plant.retiredYear)]);
  if (co2T) figures.push([formatCo2Basis(plant.factors), `${formatCo2(co2T)} CO₂/yr`]);
  return figures;
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, paddingRight: space.md },
  head: { flexDirection: 'row', gap: space.md, paddingRight: TOUCH_TARGET - space.md },
  titles: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  foot: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: '5%', rowGap: space.sm },
  close: { position: 'absolute', top: space.xs, right: 2 },
});
