import { area } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { ChartFrame } from './ChartFrame';
import { createBarPath, getFillProps, isLonePoint, type MarksProps } from './marks';
import type { ChartProps, Span } from './series';

/** A value between two gaps has no area, so it is drawn as a column this wide. */
const LONE_POINT_WIDTH = 8;

/** Series stacked on each other over time. */
export function AreaChart(chart: ChartProps): ReactElement {
  return <ChartFrame chart={chart} spacing="points" isStacked Marks={Areas} />;
}

function Areas({ chart, plot }: MarksProps): ReactElement[] {
  const { x, y, spans } = plot;
  const createAreaPath = area<Span | null>()
    .defined((span) => span !== null)
    .x((_, step) => x(step))
    .y0((span) => y(span?.[0] ?? 0))
    .y1((span) => y(span?.[1] ?? 0));

  return chart.series.map(({ key, color, values, isDashed }, layer) => {
    const columns = spans[layer].map((span, step) =>
      span && isLonePoint(values, step) ? createBarPath(plot, x(step), LONE_POINT_WIDTH, span) : '',
    );
    const path = (createAreaPath(spans[layer]) ?? '') + columns.join('');
    return <Path key={key} testID={`area:${key}`} d={path} {...getFillProps(color, isDashed)} />;
  });
}
