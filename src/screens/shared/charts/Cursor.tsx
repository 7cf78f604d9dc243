import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';
import { space, useAppTheme } from '../../../theme';
import type { MarksProps } from './marks';
import { CURSOR_RADIUS } from './plot';

/** Marks the step that is read out. It ends above a bar, and has a dot on each line. */
export function Cursor({ chart, plot, step }: MarksProps & { step: number }): ReactElement {
  const { colors } = useAppTheme();
  const hasBars = plot.spacing === 'bands';
  const hasLines = !hasBars && !plot.isStacked;
  const highest = Math.max(0, ...plot.spans.map((spans) => spans[step]?.[1] ?? 0));
  const x = plot.x(step);
  const top = plot.top - space.sm;
  const line = { x1: x, x2: x, y1: top, y2: hasBars ? plot.y(highest) - space.xs : plot.bottom };
  return (
    <>
      <Line {...line} stroke={colors.surface} strokeWidth={3} strokeOpacity={0.7} />
      <Line {...line} stroke={colors.primary} />
      <Circle cx={x} cy={top} r={CURSOR_RADIUS} fill={colors.primary} />
      {hasLines &&
        chart.series.map(({ key, color, values }) => {
          const value = values[step];
          if (value === null) return null;
          return (
            <Circle
              key={key}
              cx={x}
              cy={plot.y(value)}
              r={CURSOR_RADIUS}
              fill={color}
              stroke={colors.surface}
            />
          );
        })}
    </>
  );
}
