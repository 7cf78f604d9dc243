import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { placeOf } from '../../../domain/format/plantWords';
import { getShortName } from '../../../domain/format/shortName';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import { type Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { comparePlants, type ComparedRow } from '../../../domain/saved/compare';
import type { PlantRef } from '../../../domain/saved/items';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { hairline, makeStyles, space, useAppTheme } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { RemoveButton } from '../shared/saved/RemovableRows';
import { RowsCard } from '../shared/ui/Card';
import { Muted } from '../shared/ui/Muted';
import { Tappable } from '../shared/ui/Tappable';

/** Four of these fit a 320-point screen. With large text they grow, and the table scrolls sideways. */
const MIN_COLUMN_WIDTH = 68;
/** What "22,500 MW" or a long word needs. */
const ROOMY_COLUMN_WIDTH = 110;
const BAR_HEIGHT = 36;

interface CompareTableProps {
  plants: Plant[];
  onRemove(plant: PlantRef): void;
}

/** A column for each plant, and a small bar chart for each measure. */
export function CompareTable({ plants, onRemove }: CompareTableProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = plants.length * MIN_COLUMN_WIDTH * fontScale;
  const isNarrow = width - 2 * space.lg < plants.length * ROOMY_COLUMN_WIDTH * fontScale;
  const rows = comparePlants(plants, useCurrentYear());
  return (
    <RowsCard>
      <ScrollView horizontal bounces={false} contentContainerStyle={[styles.table, { minWidth }]}>
        <View style={styles.columns}>
          {plants.map((plant) => (
            <View key={plant.id} style={styles.column}>
              <RemoveButton plant={plant} onRemove={onRemove} />
              <ColumnHead plant={plant} isNarrow={isNarrow} />
            </View>
          ))}
        </View>
        {rows.map((row) => (
          <Measure key={row.label} row={row} plants={plants} isNarrow={isNarrow} />
        ))}
      </ScrollView>
    </RowsCard>
  );
}

function ColumnHead({ plant, isNarrow }: { plant: Plant; isNarrow: boolean }): ReactElement {
  const styles = useStyles();
  const goTo = useGoTo();
  const dataset = useDataset();
  const name = getShortName(plant);
  // A narrow column would break a long word in two, so there each line is cut short instead.
  const lines = isNarrow ? name.split(/ (.*)/, 2) : [name];
  return (
    <Tappable testID="compare-column" style={styles.head} onPress={() => goTo.plant(plant.id)}>
      <FuelIcon fuel={plant.fuel} />
      <View style={styles.name}>
        {lines.map((line, at) => (
          <Text key={at} variant="labelMedium" numberOfLines={isNarrow ? 1 : 3} style={styles.link}>
            {line}
          </Text>
        ))}
      </View>
      <Muted style={styles.small}>{FUEL_PROFILES[plant.fuel].label}</Muted>
      <Muted numberOfLines={1} style={styles.small}>
        {placeOf(dataset, plant)}
      </Muted>
      {!STATUS_PROFILES[plant.status].isOperating && (
        <Muted style={[styles.small, styles.caution]}>{STATUS_PROFILES[plant.status].label}</Muted>
      )}
    </Tappable>
  );
}

interface MeasureProps {
  row: ComparedRow;
  plants: Plant[];
  isNarrow: boolean;
}

function Measure({ row, plants, isNarrow }: MeasureProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isUnitInLabel = isNarrow && row.sharedUnit !== undefined;
  return (
    <View style={styles.measure}>
      <Text variant="labelLarge" role="heading" aria-level={2} style={styles.label}>
        {row.label}
        {isUnitInLabel && <Muted> in {row.sharedUnit}</Muted>}
        {row.isEstimate && <Muted> estimated</Muted>}
      </Text>
      <View style={styles.columns}>
        {row.cells.map(({ quantity, fraction, aside }, at) => {
          const { id, name, fuel } = plants[at];
          const figure = quantity ? `${quantity.value} ${quantity.unit}` : row.absent;
          const height = fraction > 0 ? Math.max(2, fraction * BAR_HEIGHT) : 0;
          return (
            <View
              key={id}
              accessible
              role="group"
              aria-label={[name, figure, aside].filter(Boolean).join(', ')}
              testID={`compared:${row.label}`}
              style={styles.cell}
            >
              <View style={styles.plot}>
                <View style={[styles.bar, { height, backgroundColor: colors.fuel[fuel] }]} />
              </View>
              <Text variant="titleSmall" style={styles.centred}>
                {quantity?.value}
                {quantity && !isUnitInLabel && <Muted style={styles.unit}> {quantity.unit}</Muted>}
                {!quantity && <Muted style={styles.unit}>{row.absent}</Muted>}
              </Text>
              {aside !== null && <Muted style={styles.small}>{aside}</Muted>}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: { width: '100%', flexDirection: 'column' },
  columns: { flexDirection: 'row', paddingHorizontal: space.xs },
  column: { flex: 1, alignItems: 'center' },
  head: { alignSelf: 'stretch', alignItems: 'center', paddingBottom: space.md },
  name: { alignSelf: 'stretch', marginTop: space.sm, marginBottom: 2 },
  link: { textAlign: 'center', color: colors.primary },
  centred: { textAlign: 'center' },
  unit: { fontSize: 11 },
  small: { alignSelf: 'stretch', textAlign: 'center', fontSize: 11, lineHeight: 14 },
  caution: { color: colors.caution },
  measure: {
    gap: space.sm,
    paddingVertical: space.md,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: hairline,
  },
  label: { paddingHorizontal: space.lg },
  cell: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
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
}));
