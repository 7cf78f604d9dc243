import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatPct } from '../../../../domain/format/format';
import { GRID_FUEL_PROFILES } from '../../../../domain/grid/fuels';
import { getGridName } from '../../../../domain/grid/grids';
import { describeArea, formatAge, listCautions, sharesOf } from '../../../../domain/grid/headline';
import type { GridHeadline, GridListEntry } from '../../../../domain/grid/wire';
import { listRow, makeStyles, radius, space, tabular, useAppTheme } from '../../../theme';
import { gridFuelColor } from '../../../theme/gridColors';
import { Muted } from '../ui/Muted';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { IntensityTile } from './IntensityTile';

const MAIN_FUEL_COUNT = 2;

interface GridRowProps {
  entry: GridListEntry;
  rank?: number;
  /** Omits a zone's country, on that country's own screen. */
  hidesCountry?: boolean;
  nowMs: number;
  lastRefreshFailed: boolean;
  onPress(entry: GridListEntry): void;
}

export const GridRow = memo(function GridRow(props: GridRowProps) {
  const { entry, rank, hidesCountry = false, nowMs, lastRefreshFailed, onPress } = props;
  const { headline } = entry;
  const styles = useStyles();
  const location = [
    entry.zone !== null && !hidesCountry && entry.countryName,
    headline && describeArea(entry.area, headline),
  ].filter(Boolean);
  const cautions = headline ? listCautions(headline, nowMs, lastRefreshFailed) : [];
  return (
    <Tappable testID="grid-row" style={styles.row} onPress={() => onPress(entry)}>
      <IntensityTile gPerKwh={headline?.carbonIntensityGPerKwh ?? null} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="titleSmall" style={styles.shrinkable}>
            {rank === undefined ? getGridName(entry) : `${rank}. ${getGridName(entry)}`}
          </Text>
          {headline && (
            <Text variant="labelMedium" style={tabular}>
              {`${formatPct(headline.renewablePct)} renewable`}
            </Text>
          )}
        </View>
        {headline ? <MainFuels headline={headline} nowMs={nowMs} /> : <Muted>No data yet</Muted>}
        {location.length > 0 && <Muted>{location.join(' · ')}</Muted>}
        {cautions.length > 0 && (
          <Text variant="labelMedium" style={styles.caution}>
            {cautions.join(' · ')}
          </Text>
        )}
      </View>
    </Tappable>
  );
});

/** The largest fuels as a bar and by name, and the age of the data. */
function MainFuels({ headline, nowMs }: { headline: GridHeadline; nowMs: number }): ReactElement {
  const styles = useStyles();
  const { scheme } = useAppTheme();
  const shares = sharesOf(headline).slice(0, MAIN_FUEL_COUNT);
  const labels = shares.map(
    ({ fuel, pct }) => `${GRID_FUEL_PROFILES[fuel].label} ${formatPct(pct)}`,
  );
  return (
    <>
      <View style={styles.bar}>
        {shares.map(({ fuel, pct }, index) => (
          // Keyed by index, so that a recycled row keeps its views.
          <View
            key={index}
            style={{ width: `${pct}%`, backgroundColor: gridFuelColor(fuel, scheme) }}
          />
        ))}
      </View>
      <View style={styles.line}>
        <Muted style={styles.shrinkable}>{labels.join(' · ')}</Muted>
        <Muted>{formatAge(headline, nowMs)}</Muted>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: listRow,
  body: { flex: 1, gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrinkable: { flexShrink: 1 },
  bar: {
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  caution: { color: colors.caution },
}));
