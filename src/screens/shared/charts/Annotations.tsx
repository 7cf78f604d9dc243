import type { ReactElement } from 'react';
import { Line, Rect, Text } from 'react-native-svg';
import { faces, space, useAppTheme } from '../../../theme';
import type { MarksProps } from './marks';
import { AXIS_FONT_SIZE, estimateTextWidth, LABEL_ROW_HEIGHT } from './plot';
import { isStepIndex } from './series';

const LABEL_FONT = { fontFamily: faces.semiBold.fontFamily, fontSize: AXIS_FONT_SIZE };
const OUTLOOK_LABEL = 'Outlook';

/** Fades and tints the marks from `chart.outlookStep` on, and names that range. */
export function OutlookRange({ chart, plot }: MarksProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { outlookStep } = chart;
  if (!isStepIndex(chart, outlookStep)) return null;

  const x = Math.max(plot.left, plot.x(outlookStep - 0.5));
  const range = { x, y: 0, width: plot.right - x, height: plot.bottom };
  return (
    <>
      <Rect {...range} fill={colors.surface} fillOpacity={0.35} />
      <Rect {...range} fill={colors.outline} fillOpacity={0.14} />
      <Text
        {...LABEL_FONT}
        x={plot.right - space.sm}
        y={AXIS_FONT_SIZE + 2}
        textAnchor="end"
        fill={colors.onSurfaceVariant}
      >
        {OUTLOOK_LABEL}
      </Text>
    </>
  );
}

/** Draws `chart.reference`. Its label is on the right of the line if it fits there. */
export function ReferenceLine({ chart, plot }: MarksProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { reference } = chart;
  if (!reference || !isStepIndex(chart, reference.step)) return null;

  const x = plot.x(reference.step);
  const line = { x1: x, x2: x, y1: LABEL_ROW_HEIGHT, y2: plot.bottom };
  const fitsOnRight = x + estimateTextWidth([reference.label]) <= plot.right;
  return (
    <>
      <Line {...line} stroke={colors.surface} strokeWidth={1.5} />
      <Line {...line} stroke={colors.onSurface} strokeWidth={1.5} strokeDasharray="4 3" />
      <Text
        {...LABEL_FONT}
        x={fitsOnRight ? x + space.xs : x - space.xs}
        y={LABEL_ROW_HEIGHT + AXIS_FONT_SIZE}
        textAnchor={fitsOnRight ? 'start' : 'end'}
        fill={colors.onSurface}
      >
        {reference.label}
      </Text>
    </>
  );
}
