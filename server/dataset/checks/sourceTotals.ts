import { formatNumber } from '../../../domain/format/format';
import type { SourceTotals } from '../read/record';

/** Allows for expected totals that are copied from a publisher's rounded summary. */
const TOLERANCE = 0.005;

/** One line for each of `expectedTotals` that a source's reader did not find. */
export function compareSourceTotals(
  sourceId: string,
  totals: SourceTotals,
  expectedTotals: SourceTotals,
): string[] {
  return Object.entries(expectedTotals).flatMap(([name, expected]) => {
    const actual = totals[name] ?? 0;
    // A reader skips a row whose technology or status is misspelt, which hardly changes a sum.
    const hasLostRows = name === 'rows' && actual < expected;
    return !hasLostRows && Math.abs(actual - expected) <= TOLERANCE * expected
      ? []
      : `${sourceId}, ${name}: read ${formatNumber(actual)}, the manifest expects ${formatNumber(expected)}`;
  });
}
