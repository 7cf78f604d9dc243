import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCo2Basis } from '../../../../domain/citation/plantBasis';
import { currentAnnualCo2T } from '../../../../domain/emissions/emissions';
import { placeOf } from '../../../../domain/format/plantWords';
import type { Plant } from '../../../../domain/model/plant';
import { useDataset } from '../../../services/dataset/useDataset';
import { hairline, makeStyles, space, tabular, useMaxFontScale } from '../../../theme';
import { useGoTo } from '../../shared/navigation/useGoTo';
import { FuelIcon } from '../../shared/plant/FuelIcon';
import { StatusBadge } from '../../shared/plant/StatusBadge';
import { Muted } from '../../shared/ui/Muted';
import { Tappable } from '../../shared/ui/Tappable';
import { Text } from '../../shared/ui/Text';
import { FIGURE_COLUMNS, LAST_COLUMN_PCT, NAME_COLUMN } from './columns';

/** The name has a line to itself, so that three columns of figures fit the narrowest phone. */
export function TableRow({ plant, year }: { plant: Plant; year: number }): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const goTo = useGoTo();
  const dataset = useDataset();
  return (
    <Tappable testID="table-row" style={styles.row} onPress={() => goTo.plant(plant.id)}>
      <View style={styles.title}>
        <FuelIcon fuel={plant.fuel} size={20} />
        <Text variant="titleSmall" numberOfLines={1} style={styles.name}>
          {plant.name}
        </Text>
        <StatusBadge status={plant.status} />
      </View>
      <View style={styles.cells}>
        <Muted
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={{ flex: NAME_COLUMN.flex }}
        >
          {placeOf(dataset, plant)}
        </Muted>
        {FIGURE_COLUMNS.map(({ key, flex, formatCell }) => (
          <Text
            key={key}
            variant="bodyMedium"
            maxFontSizeMultiplier={maxFontScale}
            style={[styles.figure, { flex }]}
          >
            {formatCell(plant, year) ?? '–'}
          </Text>
        ))}
      </View>
      {Boolean(currentAnnualCo2T(plant)) && (
        <Muted maxFontSizeMultiplier={maxFontScale} style={styles.basis}>
          {formatCo2Basis(plant.factors)}
        </Muted>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderBottomColor: colors.outlineVariant,
    borderBottomWidth: hairline,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  cells: { flexDirection: 'row', alignItems: 'baseline' },
  // Ends under the CO₂ column.
  basis: { textAlign: 'right', marginRight: `${LAST_COLUMN_PCT}%` },
  figure: { ...tabular, textAlign: 'right' },
}));
