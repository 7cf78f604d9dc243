import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { space } from '../../../theme';
import { ChartFrame, type MarksProps } from './ChartFrame';
import { Cursor } from './Cursor';
import { totalAt, type ChartProps } from './series';

const MAX_BAR_WIDTH = 40;
const BAR_SHARE_OF_STEP = 0.72;

/** One stacked bar for each period. */
export function BarChart(chart: ChartProps): ReactElement {
  return <ChartFrame chart={chart} spacing="bands" Marks={Bars} />;
}

function Bars({ chart, plot, selectedStep }: MarksProps): ReactElement {
  const { x, y, spans } = plot;
  const barWidth = Math.min(plot.stepWidth * BAR_SHARE_OF_STEP, MAX_BAR_WIDTH);
  const selectedTop = y(totalAt(chart.series, selectedStep) ?? 0);
  return (
    <>
      {chart.series.flatMap(({ key, color }, layer) =>
        spans[layer].map((span, step) => {
          if (!span || span[0] === span[1]) return null;
          const open = { fillOpacity: 0.55, stroke: color, strokeDasharray: '3 2' };
          return (
            <Rect
              key={`${key}:${step}`}
              x={x(step) - barWidth / 2}
              y={y(span[1])}
              width={barWidth}
              height={y(span[0]) - y(span[1])}
              fill={color}
              {...(chart.steps[step].isPartial && open)}
            />
          );
        }),
      )}
      <Cursor plot={plot} step={selectedStep} bottom={selectedTop - space.xs} />
    </>
  );
}
