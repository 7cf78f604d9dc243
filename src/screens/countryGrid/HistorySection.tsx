import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIntensity } from '../../../domain/format/energy';
import { formatCount } from '../../../domain/format/format';
import { describeFeed, formatGridSubject } from '../../../domain/grid/basis';
import { buildGridDay } from '../../../domain/grid/day';
import { layOutWeek } from '../../../domain/grid/history';
import { HOUR_MS } from '../../../domain/grid/time';
import { space, useAppTheme } from '../../theme';
import { LineChart } from '../shared/charts/LineChart';
import type { CountryGridParams } from '../shared/navigation/routes';
import { ChartSection } from '../shared/share/ChartSection';
import { Muted } from '../shared/ui/Muted';
import { Segments } from '../shared/ui/Segments';
import { MixChart } from './MixChart';
import type { SnapshotProps } from './SnapshotProps';
import { createTimeSteps } from './timeSteps';

type ChartChoice = Required<Pick<CountryGridParams, 'range' | 'chart'>>;

const RANGES = {
  day: { value: 'day', label: '24 hours', adjective: '24-hour' },
  week: { value: 'week', label: '7 days', adjective: '7-day' },
} as const;

const CHARTS = {
  mix: { value: 'mix', label: 'Mix', noun: 'mix' },
  intensity: { value: 'intensity', label: 'Intensity', noun: 'intensity' },
} as const;

interface HistorySectionProps extends SnapshotProps, ChartChoice {
  onChange(change: Partial<ChartChoice>): void;
}

/** A chart of the generation mix or the carbon intensity, over the last day or week. */
export const HistorySection = memo(function HistorySection(props: HistorySectionProps) {
  const { snapshot, clock, chart, onChange } = props;
  const { colors } = useAppTheme();
  const week = props.range === 'week' ? snapshot.week : null;
  const range = week ? RANGES.week : RANGES.day;
  const { hours, series, cleanest } = week ? layOutWeek(week) : buildGridDay(snapshot);
  const steps = createTimeSteps(hours, HOUR_MS, clock);
  const intensities = hours.map(({ figures }) => figures?.carbonIntensityGPerKwh ?? null);
  const gapCount = intensities.filter((gPerKwh) => gPerKwh === null).length;

  return (
    <View style={styles.section}>
      <View style={styles.choices}>
        {snapshot.week && (
          <View style={styles.choice}>
            <Segments
              label="Period"
              options={Object.values(RANGES)}
              value={range.value}
              onChange={(value) => onChange({ range: value })}
            />
          </View>
        )}
        <View style={styles.choice}>
          <Segments
            label="Chart"
            options={Object.values(CHARTS)}
            value={chart}
            onChange={(value) => onChange({ chart: value })}
          />
        </View>
      </View>
      <ChartSection
        title={`${range.adjective} ${CHARTS[chart].noun}`}
        caption={`Hourly means, in ${clock.name}`}
        subject={formatGridSubject(snapshot)}
        footnote={snapshot.caveat ?? undefined}
        getSources={() => [describeFeed(snapshot)]}
      >
        {chart === 'mix' ? (
          <MixChart
            label={`Generation by fuel over ${range.label}`}
            steps={steps}
            fuelSeries={series}
          />
        ) : (
          <LineChart
            label={`Carbon intensity over ${range.label}`}
            steps={steps}
            series={[
              { key: 'intensity', label: 'Direct CO₂', color: colors.primary, values: intensities },
            ]}
            unit="g/kWh"
            format={formatIntensity}
          />
        )}
        {cleanest && (
          <Muted>
            Cleanest hour: {clock.formatPeriod(Date.parse(cleanest.period))}, at{' '}
            {formatIntensity(cleanest.carbonIntensityGPerKwh)}.
          </Muted>
        )}
        {gapCount > 0 && (
          <Muted>No complete data for {formatCount(gapCount, 'hour')}, left blank.</Muted>
        )}
      </ChartSection>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: space.lg },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1 },
});
