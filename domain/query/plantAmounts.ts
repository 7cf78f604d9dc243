import { sumOf } from '../util/sum';

/** The part of a total, in MW or tonnes, that comes from one plant's units. */
export interface PlantAmount {
  row: number;
  amount: number;
  /** The part of `amount` whose year is estimated. */
  estimatedAmount: number;
}

/** Adds a unit's `amount` to its plant's entry. The units of a plant must be added consecutively. */
export function addPlantAmount(
  plants: PlantAmount[],
  row: number,
  amount: number,
  isEstimated = false,
): void {
  if (plants[plants.length - 1]?.row !== row) plants.push({ row, amount: 0, estimatedAmount: 0 });
  const plant = plants[plants.length - 1];
  plant.amount += amount;
  if (isEstimated) plant.estimatedAmount += amount;
}

export function sumAmounts(plants: readonly PlantAmount[]): number {
  return sumOf(plants, ({ amount }) => amount);
}

/** Returns a copy with the largest amount first. */
export function sortByAmount(plants: readonly PlantAmount[]): PlantAmount[] {
  return plants.concat().sort((a, b) => b.amount - a.amount || a.row - b.row);
}
