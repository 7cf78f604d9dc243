import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';
import { space, useAppTheme } from '../../../theme';
import { CURSOR_RADIUS, type Plot } from './plot';

interface CursorProps {
  plot: Plot;
  step: number;
  bottom: number;
}

/** A pin on the step that is read out. */
export function Cursor({ plot, step, bottom }: CursorProps): ReactElement {
  const { colors } = useAppTheme();
  const [x, top] = [plot.x(step), plot.top - space.md];
  const line = { x1: x, x2: x, y1: top, y2: bottom };
  return (
    <>
      <Line {...line} stroke={colors.surface} strokeWidth={3} strokeOpacity={0.7} />
      <Line {...line} stroke={colors.primary} />
      <Circle cx={x} cy={top} r={CURSOR_RADIUS} fill={colors.primary} />
    </>
  );
}
