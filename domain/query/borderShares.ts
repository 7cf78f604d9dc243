import type { Dataset } from '../dataset/dataset';
import { removeFloatNoise } from '../util/sum';

/** For each binational plant with exactly one allowed side, that side's fraction of its capacity. */
export function computeSideFractions(
  { plants, borderShares }: Dataset,
  isCountryAllowed: readonly boolean[],
): Map<number, number> {
  const fractions = new Map<number, number>();
  for (const { row, country, capacityMw } of borderShares) {
    if (isCountryAllowed[country] === isCountryAllowed[plants.country[row]]) continue;
    const secondFraction = capacityMw / plants.capacityMw[row];
    fractions.set(row, isCountryAllowed[country] ? secondFraction : 1 - secondFraction);
  }
  return fractions;
}

/** Returns `dataset` with the capacity of each row in `fractions` multiplied by its fraction. */
export function applySideFractions(
  dataset: Dataset,
  fractions: ReadonlyMap<number, number>,
): Dataset {
  if (fractions.size === 0) return dataset;
  const capacityMw = copyColumn(dataset.plants.capacityMw);
  const operatingMw = copyColumn(dataset.plants.operatingMw);
  fractions.forEach((fraction, row) => {
    capacityMw[row] = removeFloatNoise(capacityMw[row] * fraction);
    operatingMw[row] = removeFloatNoise(operatingMw[row] * fraction);
  });
  return {
    ...dataset,
    plants: { ...dataset.plants, capacityMw, operatingMw },
    sideFractions: fractions,
    plantAt: (row) => ({
      ...dataset.plantAt(row),
      capacityMw: capacityMw[row],
      operatingMw: operatingMw[row],
    }),
  };
}

/** On Hermes, `set` copies memory, while the constructor converts each element. */
function copyColumn(column: ArrayLike<number>): Float64Array {
  const copy = new Float64Array(column.length);
  copy.set(column);
  return copy;
}
