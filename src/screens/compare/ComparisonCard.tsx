import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Plant } from '../../../domain/model/plant';
import { comparePlants } from '../../../domain/saved/compare';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { hairline, makeStyles, space, useAppTheme } from '../../theme';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { formatCaption } from '../shared/plant/PlantCard';
import { SummaryCard } from '../shared/share/SummaryCard';
import { ProportionBar } from '../shared/ui/Bars';
import { Muted } from '../shared/ui/Muted';

interface ComparisonCardProps {
  title?: string;
  plants: Plant[];
}

/**
 * Plants are rows here, since a picture must give each name in full. The figures ignore the
 * device's text size: a picture cannot scroll.
 */
export function ComparisonCard({ title, plants }: ComparisonCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const measures = comparePlants(plants, useCurrentYear());
  return (
    <SummaryCard
      title={title ?? `${plants.length} power plants compared`}
      color={colors.primary}
      icon="scale-balance"
      plants={plants}
    >
      <View style={styles.table}>
        <View style={styles.line}>
          {measures.map(({ label, sharedUnit, isEstimate }) => (
            <Text key={label} variant="labelSmall" allowFontScaling={false} style={styles.head}>
              {label}
              <Muted style={styles.small}>{`\n${isEstimate ? 'estimated' : sharedUnit}`}</Muted>
            </Text>
          ))}
        </View>
        {plants.map((plant, at) => (
          <View key={plant.id} style={styles.plant}>
            <View style={[styles.line, styles.centred]}>
              <FuelIcon fuel={plant.fuel} size={28} />
              <View style={styles.fill}>
                <Text variant="labelLarge">{plant.name}</Text>
                <Muted style={styles.small}>{formatCaption(dataset, plant)}</Muted>
              </View>
            </View>
            <View style={styles.line}>
              {measures.map(({ label, sharedUnit, cells }) => {
                const { quantity, fraction } = cells[at];
                return (
                  <View key={label} style={styles.cell}>
                    <Text variant="labelLarge" allowFontScaling={false}>
                      {quantity?.value ?? '–'}
                      {quantity && !sharedUnit && (
                        <Muted style={styles.small}> {quantity.unit}</Muted>
                      )}
                    </Text>
                    <ProportionBar fraction={fraction} color={colors.fuel[plant.fuel]} />
                  </View>
                );
              })}
            </View>
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: { gap: space.md },
  line: { flexDirection: 'row', gap: space.sm },
  centred: { alignItems: 'center' },
  fill: { flex: 1 },
  head: { flex: 1, alignSelf: 'flex-end', lineHeight: 14 },
  plant: {
    gap: space.sm,
    paddingTop: space.sm,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: hairline,
  },
  cell: { flex: 1, justifyContent: 'flex-end', gap: space.xs },
  small: { fontSize: 11, lineHeight: 14 },
}));
