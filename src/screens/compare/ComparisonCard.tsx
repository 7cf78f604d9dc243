import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Plant } from '../../../domain/model/plant';
import { comparePlants } from '../../../domain/saved/compare';
import type { PlantRef } from '../../../domain/saved/items';
import { PLANT_GONE } from '../../../domain/saved/plantRefs';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { hairline, makeStyles, space, useAppTheme } from '../../theme';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { formatCaption } from '../shared/plant/PlantCard';
import { SummaryCard } from '../shared/share/SummaryCard';
import { ProportionBar } from '../shared/ui/Bars';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';

interface ComparisonCardProps {
  title?: string;
  plants: Plant[];
  missing: readonly PlantRef[];
}

/**
 * Plants are rows here, since a picture must give each name in full. The figures ignore the
 * device's text size: a picture cannot scroll.
 */
export function ComparisonCard({ title, plants, missing }: ComparisonCardProps): ReactElement {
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
          {measures.map(({ label, sharedUnit }) => (
            <Text
              key={label}
              variant="labelSmall"
              allowFontScaling={false}
              style={[styles.head, !sharedUnit && styles.wide]}
            >
              {label}
              {sharedUnit && <Muted style={styles.small}>{`\n${sharedUnit}`}</Muted>}
            </Text>
          ))}
        </View>
        {plants.map((plant, index) => (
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
                const { quantity, text, fraction, basisLabel, caption } = cells[index];
                const footnote = basisLabel ?? caption;
                return (
                  <View key={label} style={[styles.cell, !sharedUnit && styles.wide]}>
                    <Text variant="labelLarge" allowFontScaling={false}>
                      {quantity?.value ?? <Muted style={styles.small}>{text}</Muted>}
                      {quantity && !sharedUnit && (
                        <Muted style={styles.small}> {quantity.unit}</Muted>
                      )}
                    </Text>
                    <ProportionBar fraction={fraction} color={colors.fuel[plant.fuel]} />
                    {footnote !== null && (
                      <Muted allowFontScaling={false} style={styles.footnote}>
                        {footnote}
                      </Muted>
                    )}
                  </View>
                );
              })}
            </View>
          </View>
        ))}
        {missing.map(({ id, name }) => (
          <View key={id} style={styles.plant}>
            <Text variant="labelLarge">
              {name}
              <Muted style={styles.small}>{`\n${PLANT_GONE}`}</Muted>
            </Text>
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
  head: { flex: 1, lineHeight: 14 },
  plant: {
    gap: space.sm,
    paddingTop: space.sm,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: hairline,
  },
  cell: { flex: 1, gap: space.xs },
  wide: { flex: 1.3 },
  footnote: { fontSize: 10, lineHeight: 12 },
  small: { fontSize: 11, lineHeight: 14 },
}));
