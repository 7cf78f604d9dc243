import type { PathProps } from 'react-native-svg';
import type { Plot } from './plot';
import type { ChartProps, Span } from './series';

export interface MarksProps {
  chart: ChartProps;
  plot: Plot;
}

export function getFillProps(color: string, isDashed = false): PathProps {
  return isDashed
    ? { fill: color, fillOpacity: 0.35, stroke: color, strokeDasharray: '3 2' }
    : { fill: color };
}

/** Path data for one bar. Each SVG element is a native view, so a series' bars share one path. */
export function createBarPath({ y }: Plot, centreX: number, width: number, span: Span): string {
  return `M${centreX - width / 2},${y(span[0])}V${y(span[1])}h${width}V${y(span[0])}Z`;
}

/** Whether `step` has a value and neither neighbour has, so that no line or area would show it. */
export function isLonePoint(values: readonly (number | null)[], step: number): boolean {
  const isKnown = (index: number): boolean => typeof values[index] === 'number';
  return isKnown(step) && !isKnown(step - 1) && !isKnown(step + 1);
}
