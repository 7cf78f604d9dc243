import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { co2, power } from '../../../domain/format/format';
import { WORLD } from '../../../domain/query/area';
import {
  describeCapacity,
  describeCo2,
  describeListedCapacity,
  describeListedCo2,
} from '../../../domain/rankings/areaBasis';
import { getAreaFigures } from '../../../domain/rankings/areas';
import { useDataset } from '../../services/dataset/useDataset';
import { space, useIsLargeText } from '../../theme';
import { CitedFigures, type HeadlineFigure } from '../shared/share/CitedFigures';
import { Card } from '../shared/ui/Card';

/** The listed plants' capacity and CO₂, each with the whole world's beside it where that is known. */
export function WorldHeadline(): ReactElement {
  const dataset = useDataset();
  const isLargeText = useIsLargeText();
  const { listed, totalMw, generation, generationYear } = getAreaFigures(dataset, WORLD);
  const pairs: [listed: HeadlineFigure, wholeWorld: HeadlineFigure][] = [
    [
      {
        label: 'Capacity',
        ...power(listed.capacityMw),
        basis: describeListedCapacity(dataset, WORLD),
      },
      { label: 'Whole-world capacity', ...power(totalMw), basis: describeCapacity(dataset, WORLD) },
    ],
    [
      { label: 'CO₂ a year', ...co2(listed.annualCo2T), basis: describeListedCo2(dataset, WORLD) },
      { label: 'Whole-world CO₂', ...co2(generation.co2T), basis: describeCo2(dataset, WORLD) },
    ],
  ];
  const figures = generationYear === null ? pairs.map(([figure]) => figure) : pairs.flat();
  const columnStyles = [styles.listedCell, styles.wholeWorldCell];

  return (
    <Card style={styles.grid}>
      {figures.map((figure, index) => (
        <View key={figure.label} style={isLargeText ? styles.fullCell : columnStyles[index % 2]}>
          <CitedFigures subject={WORLD.name} figures={[figure]} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, rowGap: space.lg },
  listedCell: { width: '44%' },
  wholeWorldCell: { width: '56%' },
  fullCell: { width: '100%' },
});
