import type { Dataset } from '../dataset/dataset';
import { FUELS, type Fuel } from '../model/fuels';
import { OPERATING } from '../model/status';
import { forEachUnit, operatingRows } from '../query/walk';
import { oncePer } from '../util/memo';

/** The operating capacity of one fuel that started in one year, or in `NO_YEAR`. */
export interface Vintage {
  fuel: Fuel;
  startYear: number;
  capacityMw: number;
}

/**
 * Each country's vintages, in the order of the dataset's countries. A unit counts in its own year,
 * since a new unit at an old plant is new capacity.
 */
export const vintagesOf = oncePer((dataset: Dataset): Vintage[][] => {
  const { fuel } = dataset.plants;
  const countries = dataset.countries.map(() => new Map<number, Vintage>());
  forEachUnit(dataset, operatingRows(dataset), (unit) => {
    if (unit.status !== OPERATING) return;
    const { row, country, startYear, capacityMw } = unit;
    const key = startYear * FUELS.length + fuel[row];
    const vintage = countries[country].get(key);
    if (vintage) vintage.capacityMw += capacityMw;
    else countries[country].set(key, { fuel: FUELS[fuel[row]], startYear, capacityMw });
  });
  return countries.map((vintages) => [...vintages.values()]);
});
