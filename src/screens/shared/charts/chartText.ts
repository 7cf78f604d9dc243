import { computeTotal, isStepIndex, type ChartProps } from './series';

/** Such as "2024" or "2040, outlook". */
export function formatStep(chart: ChartProps, step: number): string {
  const { steps, outlookStep } = chart;
  const isOutlook = isStepIndex(chart, outlookStep) && step >= outlookStep;
  return isOutlook ? `${steps[step].label}, outlook` : steps[step].label;
}

export function formatTotal({ series, format, totalLabel }: ChartProps, step: number): string {
  const total = computeTotal(series, step);
  if (total === null) return 'No data';
  return totalLabel ? `${totalLabel} ${format(total)}` : format(total);
}

/** The text alternative of the whole chart. */
export function describeChart(chart: ChartProps, isStacked: boolean): string {
  const { label, steps, series, reference, outlookStep } = chart;
  const ranges = isStacked
    ? describeRange(
        chart,
        'The total',
        steps.map((_, step) => computeTotal(series, step)),
      )
    : series.flatMap((line) => describeRange(chart, line.label, line.values));

  const sentences = [label, ...(ranges.length > 0 ? ranges : ['No data'])];
  if (isStepIndex(chart, outlookStep)) sentences.push(`Outlook from ${steps[outlookStep].label}`);
  if (reference && isStepIndex(chart, reference.step)) {
    sentences.push(`A line at ${steps[reference.step].label} marks ${reference.label}`);
  }
  return `${sentences.join('. ')}.`;
}

/** One sentence, or none if all `values` are null. */
function describeRange(
  { steps, format }: ChartProps,
  name: string,
  values: readonly (number | null)[],
): string[] {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return [];
  const [lowest, highest] = [Math.min(...knownValues), Math.max(...knownValues)].map(
    (value) => `${format(value)} (${steps[values.indexOf(value)].label})`,
  );
  return [`${name} ranges from ${lowest} to ${highest}`];
}

export function describeStep(chart: ChartProps, step: number): string {
  const parts = chart.series.flatMap(({ label, values }) => {
    const value = values[step];
    return value === null ? [] : `${label} ${chart.format(value)}`;
  });
  return `${formatStep(chart, step)}: ${parts.join(', ') || 'no data'}`;
}
