import { memo, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { column, hairline, space, tabular } from '../../../theme';
import { Text } from '../ui/Text';
import { OutlookRange, ReferenceLine } from './Annotations';
import { Axes } from './Axes';
import { describeChart, describeStep, formatStep, formatTotal } from './chartText';
import { Cursor } from './Cursor';
import { Legend } from './Legend';
import type { MarksProps } from './marks';
import { layOutPlot, PLOT_HEIGHT, type PlotKind } from './plot';
import { computeTotal, type ChartProps } from './series';

/** How far a finger moves before it is taken to be scrubbing the chart or scrolling the page. */
const DRAG_SLOP: [number, number] = [-8, 8];

/** The page's padding, and a card's border and padding. */
const CARD_CONTENT_INSET = space.lg + hairline + space.lg;

interface ChartFrameProps extends PlotKind {
  chart: ChartProps;
  Marks: ComponentType<MarksProps>;
}

/**
 * What charts over steps share: axes, and a legend that reads out one step. A tap or a sideways drag
 * picks the step, and a screen reader moves through the steps as it would a slider.
 */
export function ChartFrame(props: ChartFrameProps): ReactElement | null {
  const { chart, spacing, isStacked, Marks } = props;
  const { steps, series, format, onSelect } = chart;
  // Most charts are in a card on a page. With that width as the estimate, they render only once.
  const pageWidth = Math.min(useWindowDimensions().width, column.maxWidth);
  const [width, setWidth] = useState(Math.floor(pageWidth - 2 * CARD_CONTENT_INSET));
  // Kept by label, so that it stays on its hour or year when the steps shift.
  const [touchedLabel, setTouchedLabel] = useState<string | null>(null);
  const plot = useMemo(
    () => layOutPlot(chart, { spacing, isStacked }, width),
    [chart, spacing, isStacked, width],
  );
  const description = useMemo(() => describeChart(chart, isStacked), [chart, isStacked]);
  if (steps.length === 0) return null;

  const clampStep = (index: number): number => Math.max(0, Math.min(steps.length - 1, index));
  const findStep = (x: number): number => clampStep(Math.round(plot.x.invert(x)));
  const touchedStep = steps.findIndex(({ label }) => label === touchedLabel);
  const step = touchedStep >= 0 ? touchedStep : clampStep(getInitialStep(chart));

  function selectStep(index: number): void {
    setTouchedLabel(steps[index].label);
    onSelect?.(index);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_SLOP)
      .failOffsetY(DRAG_SLOP)
      .onUpdate(({ x }) => setTouchedLabel(steps[findStep(x)].label))
      .onEnd(({ x }, isCompleted) => isCompleted && selectStep(findStep(x))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_SLOP[1])
      .onStart(({ x }) => selectStep(findStep(x))),
  );

  return (
    <View
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
    >
      <View accessible testID="chart-readout" style={styles.readout}>
        <Text variant="labelLarge">{formatStep(chart, step)}</Text>
        {isStacked && (
          <Text variant="labelLarge" style={tabular}>
            {formatTotal(chart, step)}
          </Text>
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS sets the adjustable trait only for this prop, and `role` would override it.
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label={description}
          aria-valuemin={0}
          aria-valuemax={steps.length - 1}
          aria-valuenow={step}
          aria-valuetext={describeStep(chart, step)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectStep(clampStep(step + (nativeEvent.actionName === 'increment' ? 1 : -1)))
          }
          style={styles.plot}
        >
          {width > 0 && (
            <Svg aria-hidden width={width} height={PLOT_HEIGHT}>
              <Drawing chart={chart} plot={plot} Marks={Marks} />
              <Cursor chart={chart} plot={plot} step={step} />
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

/** Everything that stays the same while a finger moves the cursor. */
const Drawing = memo(function Drawing({
  Marks,
  ...props
}: MarksProps & Pick<ChartFrameProps, 'Marks'>) {
  return (
    <>
      <Axes plot={props.plot} unit={props.chart.unit} />
      <Marks {...props} />
      <OutlookRange {...props} />
      <ReferenceLine {...props} />
    </>
  );
});

function getInitialStep({ steps, series, initialStep }: ChartProps): number {
  if (initialStep !== undefined) return initialStep;
  let step = steps.length - 1;
  while (step > 0 && computeTotal(series, step) === null) step--;
  return step;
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
