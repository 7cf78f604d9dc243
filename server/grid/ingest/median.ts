/** The upper of the two middle values for an even count, and 0 for no values. */
export function computeUpperMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}
