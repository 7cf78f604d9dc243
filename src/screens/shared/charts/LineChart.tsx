import { line } from 'd3-shape';
import { Fragment, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { ChartFrame } from './ChartFrame';
import { isLonePoint, type MarksProps } from './marks';
import type { ChartProps } from './series';

const LINE_WIDTH = 2.5;

/** One line for each series, for values that are compared and not added up. */
export function LineChart(chart: ChartProps): ReactElement {
  return <ChartFrame chart={chart} spacing="points" isStacked={false} Marks={Lines} />;
}

function Lines({ chart, plot: { x, y } }: MarksProps): ReactElement[] {
  const createLinePath = line<number | null>()
    .defined((value) => value !== null)
    .x((_, step) => x(step))
    .y((value) => y(value ?? 0));

  return chart.series.map(({ key, color, values, isDashed }) => (
    <Fragment key={key}>
      <Path
        testID={`line:${key}`}
        d={createLinePath(values) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '6 4' : undefined}
      />
      {values.map(
        (value, step) =>
          isLonePoint(values, step) && (
            <Circle key={step} cx={x(step)} cy={y(value ?? 0)} r={LINE_WIDTH} fill={color} />
          ),
      )}
    </Fragment>
  ));
}
