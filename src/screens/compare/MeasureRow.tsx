import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CitedFigure } from '../../../domain/citation/basis';
import { describePlantCo2 } from '../../../domain/citation/plantBasis';
import type { Plant } from '../../../domain/model/plant';
import type { ComparedRow } from '../../../domain/saved/compare';
import { useDataset } from '../../services/dataset/useDataset';
import { hairline, makeStyles, space, useAppTheme } from '../../theme';
import { BasisSheet } from '../shared/share/BasisSheet';
import { Muted } from '../shared/ui/Muted';
import { Tappable } from '../shared/ui/Tappable';
import { Text } from '../shared/ui/Text';
import { tableStyles } from './tableStyles';

const BAR_HEIGHT = 36;

interface MeasureRowProps {
  row: ComparedRow;
  plants: Plant[];
  isNarrow: boolean;
}

/** One measure as a small bar chart. A cell that names its basis opens it. */
export function MeasureRow({ row, plants, isNarrow }: MeasureRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const [openFigure, setOpenFigure] = useState<CitedFigure | null>(null);
  const isUnitInLabel = isNarrow && row.sharedUnit !== undefined;

  function openBasis(plant: Plant, value: string): void {
    const basis = describePlantCo2(dataset, plant);
    setOpenFigure({ subject: plant.name, label: row.label, value, basis });
  }

  return (
    <View style={styles.measure}>
      <Text variant="labelLarge" role="heading" aria-level={2} style={styles.label}>
        {row.label}
        {isUnitInLabel && <Muted> in {row.sharedUnit}</Muted>}
      </Text>
      <View style={tableStyles.row}>
        {row.cells.map(({ quantity, text, fraction, basisLabel, caption }, index) => {
          const plant = plants[index];
          const height = fraction > 0 ? Math.max(2, fraction * BAR_HEIGHT) : 0;
          return (
            <Tappable
              key={plant.id}
              role={basisLabel === null ? 'group' : 'button'}
              aria-label={[plant.name, text, basisLabel, caption].filter(Boolean).join(', ')}
              testID={`compared:${row.label}`}
              style={tableStyles.cell}
              onPress={basisLabel === null ? undefined : () => openBasis(plant, text)}
            >
              <View style={styles.plot}>
                <View style={[styles.bar, { height, backgroundColor: colors.fuel[plant.fuel] }]} />
              </View>
              <Text variant="titleSmall" style={styles.figure}>
                {quantity?.value ?? <Muted style={styles.unit}>{text}</Muted>}
                {quantity && !isUnitInLabel && <Muted style={styles.unit}> {quantity.unit}</Muted>}
              </Text>
              {basisLabel !== null && (
                <Text variant="labelSmall" style={[tableStyles.caption, styles.basis]}>
                  {basisLabel}
                </Text>
              )}
              {caption !== null && <Muted style={tableStyles.caption}>{caption}</Muted>}
            </Tappable>
          );
        })}
      </View>
      {openFigure && <BasisSheet figure={openFigure} onClose={() => setOpenFigure(null)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  measure: {
    gap: space.sm,
    paddingVertical: space.md,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: hairline,
  },
  label: { paddingHorizontal: space.lg },
  plot: {
    justifyContent: 'flex-end',
    width: '70%',
    maxWidth: 72,
    height: BAR_HEIGHT + 1,
    marginBottom: space.xs,
    borderBottomColor: colors.outlineVariant,
    borderBottomWidth: 1,
  },
  bar: { borderTopLeftRadius: space.xs, borderTopRightRadius: space.xs },
  figure: { textAlign: 'center' },
  unit: { fontSize: 11 },
  basis: { color: colors.primary },
}));
