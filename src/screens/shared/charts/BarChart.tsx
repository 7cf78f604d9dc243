import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ChartFrame } from './ChartFrame';
import { createBarPath, getFillProps, type MarksProps } from './marks';
import type { ChartProps } from './series';

const MAX_BAR_WIDTH = 40;
const BAR_SHARE_OF_STEP = 0.72;

/** One stacked bar for each step or, if `grouped`, one bar for each series side by side. */
export function BarChart(chart: ChartProps & { grouped?: boolean }): ReactElement {
  return <ChartFrame chart={chart} spacing="bands" isStacked={!chart.grouped} Marks={Bars} />;
}

function Bars({ chart, plot }: MarksProps): ReactNode {
  const barsPerStep = plot.isStacked ? 1 : chart.series.length;
  const barWidth = Math.min((plot.stepWidth * BAR_SHARE_OF_STEP) / barsPerStep, MAX_BAR_WIDTH);

  return chart.series.flatMap(({ key, color, isDashed }, layer) => {
    const offset = plot.isStacked ? 0 : (layer - (barsPerStep - 1) / 2) * barWidth;
    const paths = { solid: '', dashed: '' };
    plot.spans[layer].forEach((span, step) => {
      if (!span || span[0] === span[1]) return;
      const style = isDashed || chart.steps[step].isPartial ? 'dashed' : 'solid';
      paths[style] += createBarPath(plot, plot.x(step) + offset, barWidth, span);
    });
    return Object.entries(paths)
      .filter(([, path]) => path !== '')
      .map(([style, path]) => (
        <Path
          key={`${key}:${style}`}
          testID={`bars:${key}`}
          d={path}
          {...getFillProps(color, style === 'dashed')}
        />
      ));
  });
}
