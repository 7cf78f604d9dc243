import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useAppTheme } from '../../../theme';
import { ChartFrame, type MarksProps } from './ChartFrame';
import type { ChartProps } from './series';

const MAX_BAND_WIDTH = 56;
const BAR_SHARE_OF_BAND = 0.72;

/** One stacked bar for each period. */
export function BarChart(chart: ChartProps): ReactElement {
  return <ChartFrame chart={chart} spacing="bands" Marks={Bars} />;
}

function Bars({ chart, plot, selectedStep }: MarksProps): ReactElement {
  const { colors } = useAppTheme();
  const { x, y, spans } = plot;
  const bandWidth = Math.min(plot.stepWidth, MAX_BAND_WIDTH);
  const barWidth = bandWidth * BAR_SHARE_OF_BAND;
  return (
    <>
      <Rect
        x={x(selectedStep) - bandWidth / 2}
        y={plot.top}
        width={bandWidth}
        height={plot.bottom - plot.top}
        fill={colors.primary}
        fillOpacity={0.12}
      />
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
    </>
  );
}
