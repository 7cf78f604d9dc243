import { findSortedIndexes } from '../dataset/columns';
import type { Dataset } from '../dataset/dataset';
import { STATUSES, type Status } from '../model/status';
import { removeFloatNoise, sumOf } from '../util/sum';

/**
 * The MW of the units in `row` that the source lists with `status`. It reads `units` and `kinds`,
 * which a projection leaves unchanged, so only a filter on one side of a border affects it.
 */
export function computeListedMw(dataset: Dataset, row: number, status: Status): number {
  const { plants, kinds, units, sideFractions } = dataset;
  const statusIndex = STATUSES.indexOf(status);
  const unitIndexes = findSortedIndexes(units.row, row);
  if (unitIndexes.length === 0) {
    return kinds.status[plants.kind[row]] === statusIndex ? plants.capacityMw[row] : 0;
  }
  const mw = sumOf(unitIndexes, (index) =>
    units.status[index] === statusIndex ? units.capacityMw[index] : 0,
  );
  return removeFloatNoise(mw * (sideFractions?.get(row) ?? 1));
}
