import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { comparePlants } from '../../../domain/compare';
import { FUEL_PROFILES } from '../../../domain/fuels';
import { STATUS_LABELS, type Plant } from '../../../domain/plant';
import { useCurrentYear } from '../../services/clock';
import { hairline, makeStyles, space, useAppTheme } from '../../theme';
import { ProportionBar } from '../shared/Bars';
import { FuelIcon } from '../shared/FuelIcon';
import { Muted } from '../shared/Muted';
import { SummaryCard } from './SummaryCard';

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
  const measures = comparePlants(plants, useCurrentYear());
  return (
    <SummaryCard plants={plants}>
      <Text variant="headlineSmall">{title ?? `${plants.length} power plants compared`}</Text>
      <View style={styles.table}>
        <View style={styles.line}>
          {measures.map(({ label, caption }) => (
            <Text key={label} variant="labelSmall" allowFontScaling={false} style={styles.head}>
              {label}
              {caption && <Muted style={styles.small}>{'\n'}estimated</Muted>}
            </Text>
          ))}
        </View>
        {plants.map((plant, at) => (
          <View key={plant.id} style={styles.plant}>
            <View style={[styles.line, styles.centred]}>
              <FuelIcon fuel={plant.fuel} size={28} />
              <View style={styles.fill}>
                <Text variant="labelLarge">{plant.name}</Text>
                <Muted style={styles.small}>
                  {FUEL_PROFILES[plant.fuel].label} · {plant.countryName}
                  {plant.status !== 'operating' && ` · ${STATUS_LABELS[plant.status]}`}
                </Muted>
              </View>
            </View>
            <View style={styles.line}>
              {measures.map(({ label, cells }) => {
                const { quantity, fraction } = cells[at];
                return (
                  <View key={label} style={styles.cell}>
                    <Text variant="labelMedium" allowFontScaling={false}>
                      {quantity?.value}
                      <Muted style={styles.small}>{quantity ? ` ${quantity.unit}` : '–'}</Muted>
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
  head: { flex: 1, lineHeight: 14 },
  plant: {
    gap: space.sm,
    paddingTop: space.sm,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: hairline,
  },
  cell: { flex: 1, justifyContent: 'flex-end', gap: space.xs },
  small: { fontSize: 11, lineHeight: 14 },
}));
