import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { formatNumber } from '../../../../domain/format/format';
import { space } from '../../../theme';
import { computeExtent, computeSpans, isStepIndex, type ChartProps, type Span } from './series';

export const PLOT_HEIGHT = 196;
export const AXIS_FONT_SIZE = 11;
export const CURSOR_RADIUS = 4;
/** The extra height above the plot for a reference line's label. */
export const LABEL_ROW_HEIGHT = 16;

/** SVG text cannot be measured before it is drawn. No digit of our typeface is wider than this. */
const CHARACTER_WIDTH = 7.2;
const UNIT_HEIGHT = 26;
const X_AXIS_HEIGHT = 22;
const Y_TICKS = 4;

interface Tick {
  text: string;
  position: number;
}

/** Its text moves off its position where it would leave the chart. */
type XTick = Tick & { textPosition: number };

/** Where everything in a chart goes, in points. */
export interface Plot extends PlotKind {
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** From a step's index to its middle. */
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  stepWidth: number;
  spans: (Span | null)[][];
  xTicks: XTick[];
  yTicks: Tick[];
}

export interface PlotKind {
  /** Points run from edge to edge, while bands leave each step room for a bar. */
  spacing: 'points' | 'bands';
  isStacked: boolean;
}

/** An upper bound for the width of the longest of `texts`. */
export function estimateTextWidth(texts: readonly string[]): number {
  return Math.max(0, ...texts.map((text) => text.length)) * CHARACTER_WIDTH;
}

export function layOutPlot(chart: ChartProps, kind: PlotKind, width: number): Plot {
  const { steps, series, reference, valuesPerUnit = 1 } = chart;
  const spans = computeSpans(series, kind.isStacked);
  const [lowest, highest] = computeExtent(spans);
  const top = UNIT_HEIGHT + (isStepIndex(chart, reference?.step) ? LABEL_ROW_HEIGHT : 0);
  const bottom = PLOT_HEIGHT - X_AXIS_HEIGHT;
  const y = scaleLinear([lowest, highest > lowest ? highest : 1], [bottom, top]).nice(Y_TICKS);
  const yTicks = y
    .ticks(Y_TICKS)
    .map((value) => ({ text: formatNumber(value / valuesPerUnit, 4), position: y(value) }));

  const left = estimateTextWidth(yTicks.map(({ text }) => text)) + space.sm;
  const right = width - CURSOR_RADIUS;
  const overhang = kind.spacing === 'bands' ? 0.5 : 0;
  const x = scaleLinear([-overhang, steps.length - 1 + overhang], [left, right]);
  const named = steps.flatMap(({ label, tick = label }, step) =>
    tick === null ? [] : { text: tick, position: x(step) },
  );
  const xTicks = thinOut(named, width);
  return { ...kind, left, right, top, bottom, x, y, stepWidth: x(1) - x(0), spans, xTicks, yTicks };
}

/** The last tick and every nth before it, for the smallest n that keeps their texts apart. */
function thinOut(ticks: readonly Tick[], width: number): XTick[] {
  const textWidth = estimateTextWidth(ticks.map(({ text }) => text));
  const inside = ticks.map((tick) => ({
    ...tick,
    textPosition: Math.min(tick.position, width - textWidth / 2),
  }));
  for (let stride = 1; stride < inside.length; stride++) {
    const kept = inside.filter((_, at) => (inside.length - 1 - at) % stride === 0);
    const gaps = kept.slice(1).map(({ textPosition }, at) => textPosition - kept[at].textPosition);
    if (gaps.every((gap) => gap >= textWidth + space.xs)) return kept;
  }
  return inside.slice(-1);
}
