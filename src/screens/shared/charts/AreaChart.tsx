import { area } from 'd3-shape';
import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { ChartFrame, type MarksProps } from './ChartFrame';
import { Cursor } from './Cursor';
import type { ChartProps, Span } from './series';

/** A value between two gaps has no area, so it is drawn as a column this wide. */
const LONE_POINT_WIDTH = 8;

/** Series stacked on each other over time. */
export function AreaChart(chart: ChartProps): ReactElement {
  return <ChartFrame chart={chart} spacing="points" Marks={Areas} />;
}

function Areas({ chart, plot, selectedStep }: MarksProps): ReactElement {
  const { x, y, spans } = plot;
  const pathOf = area<Span | null>()
    .defined((span) => span !== null)
    .x((_, step) => x(step))
    .y0((span) => y(span?.[0] ?? 0))
    .y1((span) => y(span?.[1] ?? 0));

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
                  x={x(step) - LONE_POINT_WIDTH / 2}
                  y={y(span[1])}
                  width={LONE_POINT_WIDTH}
                  height={y(span[0]) - y(span[1])}
                />
              ),
          )}
        </G>
      ))}
      <Cursor plot={plot} step={selectedStep} bottom={plot.bottom} />
    </>
  );
}
