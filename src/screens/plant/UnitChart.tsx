import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { formatMw } from '../../../domain/format/format';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { computeUnitTimeline, type YearSpan } from '../../../domain/timeline/unitTimeline';
import { makeStyles, radius, space, tabular, useAppTheme } from '../../theme';
import { Button } from '../shared/ui/Button';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';
import { usePageState } from '../shared/ui/usePageState';

const INITIAL_ROW_COUNT = 6;
const BAR_HEIGHT = 6;
const MARK_WIDTH = 2;

function computeAxisPct(year: number, [firstYear, lastYear]: YearSpan): number {
  return (100 * (year - firstYear)) / (lastYear - firstYear);
}

function computeBarPosition(span: YearSpan, axis: YearSpan): ViewStyle {
  const [startPct, endPct] = span.map((year) => computeAxisPct(year, axis));
  return { left: `${startPct}%`, width: `${endPct - startPct}%` };
}

interface UnitChartProps {
  plant: Plant;
  currentYear: number;
  /** An image shows every unit, because it cannot have the button that expands the rows. */
  isImage?: boolean;
}

/** A bar for each unit on one axis of years: solid up to today, and pale for what is announced. */
export function UnitChart({ plant, currentYear, isImage = false }: UnitChartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = usePageState('showsAllUnits', false);
  const showsAll = isImage || isExpanded || plant.units.length <= INITIAL_ROW_COUNT + 1;
  const { axis, rows } = computeUnitTimeline(plant, currentYear);
  const fuelColor = colors.fuel[plant.fuel];
  const todayPct = computeAxisPct(currentYear, axis);

  return (
    <View style={styles.chart}>
      <TodayLabel leftPct={todayPct} />
      {(showsAll ? rows : rows.slice(0, INITIAL_ROW_COUNT)).map((row, index) => {
        const { unit, datesText, pastSpan, futureSpan } = row;
        const pastColor = STATUS_PROFILES[unit.status].isOperating ? fuelColor : colors.outline;
        return (
          <View key={index} accessible testID="unit-row" style={styles.row}>
            <View style={styles.line}>
              <Text variant="labelMedium" style={styles.name}>
                {unit.name === null ? '' : `${unit.name} · `}
                {formatMw(unit.capacityMw)}
              </Text>
              <Muted style={tabular}>{datesText}</Muted>
            </View>
            <View style={styles.track}>
              {futureSpan && (
                <View
                  style={[
                    styles.bar,
                    styles.future,
                    computeBarPosition(futureSpan, axis),
                    { backgroundColor: fuelColor },
                  ]}
                />
              )}
              {pastSpan && (
                <View
                  style={[
                    styles.bar,
                    computeBarPosition(pastSpan, axis),
                    { backgroundColor: pastColor },
                  ]}
                />
              )}
              <View style={[styles.todayMark, styles.onTrack, { left: `${todayPct}%` }]} />
            </View>
          </View>
        );
      })}
      <View aria-hidden style={styles.line}>
        <Muted>{axis[0]}</Muted>
        <Muted>{axis[1]}</Muted>
      </View>
      {!showsAll && (
        <Button onPress={() => setIsExpanded(true)}>Show all {rows.length} units</Button>
      )}
    </View>
  );
}

/** The text goes on the side of the mark that has more room. */
function TodayLabel({ leftPct }: { leftPct: number }): ReactElement {
  const styles = useStyles();
  const position: ViewStyle =
    leftPct > 50
      ? { flexDirection: 'row-reverse', width: `${leftPct}%`, left: MARK_WIDTH }
      : { flexDirection: 'row', marginLeft: `${leftPct}%` };
  return (
    <View aria-hidden style={[styles.todayLabel, position]}>
      <View style={styles.todayMark} />
      <Muted>Today</Muted>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexShrink: 1 },
  track: { height: BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radius.pill,
  },
  future: { opacity: 0.35 },
  todayMark: { width: MARK_WIDTH, height: BAR_HEIGHT + 4, backgroundColor: colors.primary },
  onTrack: { position: 'absolute', top: -2 },
  todayLabel: { alignItems: 'center', gap: space.xs, marginBottom: -space.sm },
}));
