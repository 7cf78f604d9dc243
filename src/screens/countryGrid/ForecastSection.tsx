import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { describeFeed, formatGridSubject } from '../../../domain/grid/basis';
import {
  FORECAST_MEASURES,
  layOutForecast,
  type ForecastWindow,
} from '../../../domain/grid/bestHours';
import { MINUTE_MS } from '../../../domain/grid/time';
import type { GridForecast } from '../../../domain/grid/wire';
import { useAppTheme } from '../../theme';
import { LineChart } from '../shared/charts/LineChart';
import { ChartSection } from '../shared/share/ChartSection';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';
import type { SnapshotProps } from './SnapshotProps';
import { createTimeSteps } from './timeSteps';

interface ForecastSectionProps extends SnapshotProps {
  forecast: GridForecast;
  bestWindow: ForecastWindow;
  nowMs: number;
}

export function ForecastSection(props: ForecastSectionProps): ReactElement {
  const { snapshot, clock, forecast, bestWindow, nowMs } = props;
  const { colors } = useAppTheme();
  const { label, windowLabel, unit, note, format } = FORECAST_MEASURES[forecast.measure];
  const periods = layOutForecast(forecast, nowMs);
  const values = periods.map(({ value }) => value);
  const windowStep = periods.findIndex(({ startMs }) => startMs === bestWindow.startMs);
  return (
    <ChartSection
      title={windowLabel}
      caption={`${label} by ${forecast.source}`}
      subject={formatGridSubject(snapshot)}
      getSources={() => [describeFeed(forecast, label)]}
    >
      <View accessible testID="best-window">
        <Text variant="headlineSmall">
          {clock.formatPeriod(bestWindow.startMs, bestWindow.endMs - bestWindow.startMs)}
        </Text>
        <Muted>
          {format(bestWindow.meanValue)} on average. {clock.name}.
        </Muted>
      </View>
      <Divider />
      <LineChart
        label={label}
        steps={createTimeSteps(periods, forecast.stepMinutes * MINUTE_MS, clock)}
        series={[{ key: 'forecast', label: 'Forecast', color: colors.primary, values }]}
        unit={unit}
        format={format}
        initialStep={0}
        reference={{ step: windowStep, label: `Best from ${clock.formatTime(bestWindow.startMs)}` }}
      />
      <Muted>{note}</Muted>
    </ChartSection>
  );
}
