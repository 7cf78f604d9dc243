import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { formatNumber } from '../../../../domain/format';
import { space } from '../../../theme';
import { highestOf, stackSeries, type ChartProps, type Span } from './series';

export const PLOT_HEIGHT = 196;
export const AXIS_FONT_SIZE = 11;

/** SVG text cannot be measured before it is drawn. No digit of our typeface is wider than this. */
const CHARACTER_WIDTH = 7.2;
const UNIT_HEIGHT = 26;
const X_AXIS_HEIGHT = 22;
const Y_TICKS = 4;

interface Tick {
  text: string;
  position: number;
}

/** Where everything in a chart goes, in points. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** From a step's index to its middle. */
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  stepWidth: number;
  spans: (Span | null)[][];
  xTicks: Tick[];
  yTicks: Tick[];
}

/** Points run from edge to edge, while bands leave each step room for a bar. */
export type Spacing = 'points' | 'bands';

const widthOf = (texts: readonly string[]): number =>
  Math.max(0, ...texts.map((text) => text.length)) * CHARACTER_WIDTH;

export function layOutPlot(
  { steps, series, valuesPerUnit = 1 }: ChartProps,
  spacing: Spacing,
  width: number,
): Plot {
  const spans = stackSeries(series);
  const [top, bottom] = [UNIT_HEIGHT, PLOT_HEIGHT - X_AXIS_HEIGHT];
  const y = scaleLinear([0, highestOf(spans) || 1], [bottom, top]).nice(Y_TICKS);
  const yTicks = y
    .ticks(Y_TICKS)
    .map((value) => ({ text: formatNumber(value / valuesPerUnit, 4), position: y(value) }));

  const left = widthOf(yTicks.map(({ text }) => text)) + space.sm;
  const overhang = spacing === 'bands' ? 0.5 : 0;
  const x = scaleLinear([-overhang, steps.length - 1 + overhang], [left, width]);
  const named = steps.flatMap(({ label, tick = label }, step) =>
    tick === null ? [] : { text: tick, position: x(step) },
  );
  const xTicks = thinOut(named, width);
  return { left, right: width, top, bottom, x, y, stepWidth: x(1) - x(0), spans, xTicks, yTicks };
}

/** Every nth tick, for the smallest n that keeps their texts apart and inside the chart. */
function thinOut(ticks: readonly Tick[], width: number): Tick[] {
  const textWidth = widthOf(ticks.map(({ text }) => text));
  const inside = ticks.map(({ text, position }) => ({
    text,
    position: Math.min(position, width - textWidth / 2),
  }));
  for (let stride = 1; stride < inside.length; stride++) {
    const kept = inside.filter((_, at) => at % stride === 0);
    const gaps = kept.slice(1).map(({ position }, at) => position - kept[at].position);
    if (gaps.every((gap) => gap >= textWidth + space.xs * stride)) return kept;
  }
  return inside.slice(0, 1);
}
