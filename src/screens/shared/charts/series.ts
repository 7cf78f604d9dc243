export interface Series {
  key: string;
  label: string;
  color: string;
  /** One for each step. Null is unknown, and is drawn as a gap. Negative values stack downwards. */
  values: readonly (number | null)[];
  /** Draws the series dashed and paler, for figures on a weaker basis. */
  isDashed?: boolean;
}

/** A position on the x axis, such as a year or an hour. Steps are evenly spaced. */
export interface Step {
  /** Names the step in the readout. No two steps have the same. */
  label: string;
  /** Its text on the axis, if not the label. Null leaves it bare. Those that don't fit are skipped. */
  tick?: string | null;
  /** The period has not ended, so its bar is drawn dashed. */
  isPartial?: boolean;
}

export interface ChartProps {
  /** What the chart shows, for screen readers. */
  label: string;
  steps: readonly Step[];
  /** From the bottom of the stack to its top. */
  series: readonly Series[];
  /** The unit of the y axis. */
  unit: string;
  /** Such as 1,000 for values in MW on an axis in GW. */
  valuesPerUnit?: number;
  /** Writes a value with its unit, for the readout. */
  format(value: number): string;
  /** The step that is read out until another is touched. By default, the last that has a value. */
  initialStep?: number;
  /** Precedes the sum of stacked series in the readout, such as "Net". */
  totalLabel?: string;
  /** A labelled vertical line. It is omitted if `step` is not an index of `steps`. */
  reference?: { step: number; label: string };
  /** The index of the first step that is an outlook. The range from there on is shaded and named. */
  outlookStep?: number;
  /** Called with the step's index after a tap, at the end of a drag, or from a screen reader. */
  onSelect?(step: number): void;
}

/** The bottom and top of one series at one step. */
export type Span = readonly [low: number, high: number];

/** Each series' spans. They start at zero or, if `isStacked`, at the end of the series before. */
export function computeSpans(series: readonly Series[], isStacked: boolean): (Span | null)[][] {
  const tops: number[] = [];
  const bottoms: number[] = [];
  return series.map(({ values }) => {
    // A zero stays on its series' side of the axis, so that an area does not cross the others.
    const isZeroBelowAxis = values.some((value) => value !== null && value < 0);
    return values.map((value, step) => {
      if (value === null) return null;
      const edges = value < 0 || (value === 0 && isZeroBelowAxis) ? bottoms : tops;
      const start = isStacked ? (edges[step] ?? 0) : 0;
      const end = start + value;
      edges[step] = end;
      return value < 0 ? [end, start] : [start, end];
    });
  });
}

/** The smallest span that contains zero and all of `spans`. */
export function computeExtent(spans: readonly (Span | null)[][]): Span {
  const knownSpans = spans.flat().filter((span) => span !== null);
  return [
    Math.min(0, ...knownSpans.map((span) => span[0])),
    Math.max(0, ...knownSpans.map((span) => span[1])),
  ];
}

/** Null if no series has a value at `step`. */
export function computeTotal(series: readonly Series[], step: number): number | null {
  const knownValues = series.flatMap(({ values }) => values[step] ?? []);
  return knownValues.length === 0 ? null : knownValues.reduce((sum, value) => sum + value);
}

export function isStepIndex({ steps }: ChartProps, step: number | undefined): step is number {
  return step !== undefined && step >= 0 && step < steps.length;
}
