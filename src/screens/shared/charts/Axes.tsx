import { Fragment, type ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';
import { faces, space, useAppTheme } from '../../../theme';
import { AXIS_FONT_SIZE, PLOT_HEIGHT, type Plot } from './plot';

export function Axes({ plot, unit }: { plot: Plot; unit: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G
      fontFamily={faces.regular.fontFamily}
      fontSize={AXIS_FONT_SIZE}
      fill={colors.onSurfaceVariant}
    >
      <Text x={0} y={AXIS_FONT_SIZE} fontFamily={faces.semiBold.fontFamily}>
        {unit}
      </Text>
      {plot.yTicks.map(({ text, position: y }, at) => (
        <Fragment key={y}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={at === 0 ? colors.outline : colors.outlineVariant}
          />
          <Text x={plot.left - space.sm} y={y + AXIS_FONT_SIZE / 3} textAnchor="end">
            {text}
          </Text>
        </Fragment>
      ))}
      {plot.xTicks.map(({ text, position: x, textPosition }) => (
        <Fragment key={x}>
          <Line
            x1={x}
            x2={x}
            y1={plot.bottom}
            y2={plot.bottom + space.xs}
            stroke={colors.outline}
          />
          <Text x={textPosition} y={PLOT_HEIGHT - space.xs} textAnchor="middle">
            {text}
          </Text>
        </Fragment>
      ))}
    </G>
  );
}
