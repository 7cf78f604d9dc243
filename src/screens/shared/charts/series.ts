export interface Series {
  key: string;
  label: string;
  color: string;
  /** One for each step. Null is unknown, and is drawn as a gap, never as zero. */
  values: readonly (number | null)[];
}

/** A place on the x axis, such as a year or an hour. Steps are evenly spaced. */
export interface Step {
  /** Names the step in the readout. No two steps have the same. */
  label: string;
  /** Its text on the axis, if not the label. Null leaves it bare. Those that don't fit are skipped. */
  tick?: string | null;
  /** The period has not ended, so its bar is drawn open. */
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
}

/** The bottom and top of one series at one step. */
export type Span = readonly [low: number, high: number];

/** Each series' spans, resting on those of the series before it. */
export function stackSeries(series: readonly Series[]): (Span | null)[][] {
  const tops: number[] = [];
  return series.map(({ values }) =>
    values.map((value, step) => {
      if (value === null) return null;
      const low = tops[step] ?? 0;
      tops[step] = low + Math.max(0, value);
      return [low, tops[step]];
    }),
  );
}

export function highestOf(spans: readonly (Span | null)[][]): number {
  return Math.max(0, ...spans.flat().map((span) => span?.[1] ?? 0));
}

/** Null where no series has a value. */
export function totalAt(series: readonly Series[], step: number): number | null {
  const known = series.flatMap(({ values }) => values[step] ?? []);
  return known.length === 0 ? null : known.reduce((sum, value) => sum + value);
}

/** The whole chart in a sentence or two. */
export function describeChart({ label, steps, series, format }: ChartProps): string {
  const totals = steps
    .flatMap((step, at) => {
      const total = totalAt(series, at);
      return total === null ? [] : { text: `${format(total)} (${step.label})`, total };
    })
    .sort((a, b) => a.total - b.total);
  if (totals.length === 0) return `${label}. No data.`;
  return `${label}. The total ranges from ${totals[0].text} to ${totals[totals.length - 1].text}.`;
}

export function describeStep({ steps, series, format }: ChartProps, step: number): string {
  const parts = series.flatMap(({ label, values }) => {
    const value = values[step];
    return value === null ? [] : `${label} ${format(value)}`;
  });
  return `${steps[step].label}: ${parts.join(', ') || 'no data'}`;
}
