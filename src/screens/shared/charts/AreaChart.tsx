import { area } from 'd3-shape';
import type { ReactElement } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../../theme';
import { ChartFrame, type MarksProps } from './ChartFrame';
import type { ChartProps, Span } from './series';

/** A value between two gaps has no area, so it is drawn as a column this wide. */
const LONE_POINT_WIDTH = 6;

/** Series stacked on each other over time. */
export function AreaChart(chart: ChartProps): ReactElement {
  return <ChartFrame chart={chart} spacing="points" Marks={Areas} />;
}

function Areas({ chart, plot, selectedStep }: MarksProps): ReactElement {
  const { colors } = useAppTheme();
  const { x, y, spans } = plot;
  const pathOf = area<Span | null>()
    .defined((span) => span !== null)
    .x((_, step) => x(step))
    .y0((span) => y(span?.[0] ?? 0))
    .y1((span) => y(span?.[1] ?? 0));
  const cursorX = Math.min(x(selectedStep), plot.right - 1);
  const cursor = { x1: cursorX, x2: cursorX, y1: plot.top - 6, y2: plot.bottom };

  return (
    <>
      {chart.series.map(({ key, color }, layer) => (
        <G key={key} fill={color}>
          <Path testID={`area:${key}`} d={pathOf(spans[layer]) ?? ''} />
          {spans[layer].map(
            (span, step, all) =>
              span &&
              !all[step - 1] &&
              !all[step + 1] && (
                <Rect
                  key={step}
                  testID={`point:${key}`}
                  x={Math.min(x(step) + LONE_POINT_WIDTH / 2, plot.right) - LONE_POINT_WIDTH}
                  y={y(span[1])}
                  width={LONE_POINT_WIDTH}
                  height={y(span[0]) - y(span[1])}
                />
              ),
          )}
        </G>
      ))}
      <Line {...cursor} stroke={colors.surface} strokeWidth={3} strokeOpacity={0.6} />
      <Line {...cursor} stroke={colors.onSurface} />
    </>
  );
}
