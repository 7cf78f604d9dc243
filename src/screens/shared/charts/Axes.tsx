import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { faces, space, useAppTheme } from '../../../theme';
import { AXIS_FONT_SIZE, PLOT_HEIGHT, type Plot } from './plot';

export function Axes({ plot, unit }: { plot: Plot; unit: string }): ReactElement {
  const { colors } = useAppTheme();
  const { left, right, bottom, xTicks, yTicks } = plot;
  const gridLines = yTicks.map(({ position }) => `M${left},${position}H${right}`).join('');
  const tickMarks = xTicks.map(({ position }) => `M${position},${bottom}v${space.xs}`).join('');
  const zeroLine = `M${left},${plot.y(0)}H${right}`;
  return (
    <G
      fontFamily={faces.regular.fontFamily}
      fontSize={AXIS_FONT_SIZE}
      fill={colors.onSurfaceVariant}
    >
      <Path d={gridLines} stroke={colors.outlineVariant} />
      <Path d={zeroLine + tickMarks} stroke={colors.outline} />
      <Text x={0} y={AXIS_FONT_SIZE} fontFamily={faces.semiBold.fontFamily}>
        {unit}
      </Text>
      {yTicks.map(({ text, position: y }) => (
        <Text key={y} x={left - space.xs} y={y + AXIS_FONT_SIZE / 3} textAnchor="end">
          {text}
        </Text>
      ))}
      {xTicks.map(({ text, textPosition: x }) => (
        <Text key={x} x={x} y={PLOT_HEIGHT - space.xs} textAnchor="middle">
          {text}
        </Text>
      ))}
    </G>
  );
}
