import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { space, tabular } from '../../../theme';
import { Text } from '../ui/Text';
import { Axes } from './Axes';
import { Legend } from './Legend';
import { layOutPlot, PLOT_HEIGHT, type Plot, type Spacing } from './plot';
import { describeChart, describeStep, totalAt, type ChartProps } from './series';

/** How far a finger moves before it is taken to be scrubbing the chart or scrolling the page. */
const DRAG_SLOP: [number, number] = [-8, 8];

export interface MarksProps {
  chart: ChartProps;
  plot: Plot;
  selectedStep: number;
}

interface ChartFrameProps {
  chart: ChartProps;
  spacing: Spacing;
  Marks: ComponentType<MarksProps>;
}

/**
 * What stacked charts share: axes, and a legend that reads out one step. A tap or a sideways drag
 * picks the step, and a screen reader moves through the steps as it would a slider.
 */
export function ChartFrame({ chart, spacing, Marks }: ChartFrameProps): ReactElement | null {
  const [width, setWidth] = useState(0);
  // Kept by label, so that it stays on its hour or year when the steps shift.
  const [touchedLabel, setTouchedLabel] = useState<string | null>(null);
  const { steps, series, format } = chart;
  if (steps.length === 0) return null;

  const clamp = (step: number): number => Math.max(0, Math.min(steps.length - 1, step));
  const totals = steps.map((_, step) => totalAt(series, step));
  const touchedStep = steps.findIndex(({ label }) => label === touchedLabel);
  const lastKnownStep = totals.map((total) => total !== null).lastIndexOf(true);
  const step = touchedStep >= 0 ? touchedStep : clamp(chart.initialStep ?? lastKnownStep);
  const total = totals[step];

  const plot = layOutPlot(chart, spacing, width);
  const select = (next: number): void => setTouchedLabel(steps[clamp(next)].label);
  const selectAt = ({ x }: { x: number }): void => select(Math.round(plot.x.invert(x)));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX(DRAG_SLOP).failOffsetY(DRAG_SLOP).onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_SLOP[1]).onStart(selectAt),
  );

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View accessible testID="chart-readout" style={styles.readout}>
        <Text variant="labelLarge">{steps[step].label}</Text>
        <Text variant="labelLarge" style={tabular}>
          {total === null ? 'No data' : format(total)}
        </Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={describeChart(chart)}
          aria-valuemin={0}
          aria-valuemax={steps.length - 1}
          aria-valuenow={step}
          aria-valuetext={describeStep(chart, step)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            select(step + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={styles.plot}
        >
          {width > 0 && (
            <Svg aria-hidden width={width} height={PLOT_HEIGHT}>
              <Axes plot={plot} unit={chart.unit} />
              <Marks chart={chart} plot={plot} selectedStep={step} />
            </Svg>
          )}
        </View>
      </GestureDetector>
      <Legend
        width={width}
        entries={series.map(({ values, ...entry }) => {
          const value = values[step];
          return { ...entry, value: value === null ? '–' : format(value) };
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.md },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  plot: { height: PLOT_HEIGHT },
});
