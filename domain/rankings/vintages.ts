import type { Dataset } from '../dataset/dataset';
import { getUnitTable } from '../dataset/unitTable';
import { FUELS, type Fuel } from '../model/fuels';
import { OPERATING } from '../model/status';
import { forEachSide, operatingRows } from '../query/walk';
import { oncePer } from '../util/memo';
import { isWholeCountries, listAreaCountries, memoizeByArea, selectArea } from './areas';

/** The operating capacity of one fuel that started in one year, or in `NO_YEAR`. */
export interface Vintage {
  fuel: Fuel;
  startYear: number;
  capacityMw: number;
}

/** A unit counts in its own year, since a new unit at an old plant is new capacity. */
function computeVintagesByCountry(dataset: Dataset, rows: readonly number[]): Vintage[][] {
  const { fuel } = dataset.plants;
  const countries = dataset.countries.map(() => new Map<number, Vintage>());
  const { offsets, status, startYear: startYears, capacityMw: unitMw } = getUnitTable(dataset);
  const fuelCount = FUELS.length;
  // `forEachUnit` would allocate an object for every unit in the world.
  forEachSide(dataset, rows, (row, country, fraction) => {
    for (let index = offsets[row], end = offsets[row + 1]; index < end; index++) {
      if (status[index] !== OPERATING) continue;
      const startYear = startYears[index];
      const capacityMw = unitMw[index] * fraction;
      const key = startYear * fuelCount + fuel[row];
      const vintage = countries[country].get(key);
      if (vintage) vintage.capacityMw += capacityMw;
      else countries[country].set(key, { fuel: FUELS[fuel[row]], startYear, capacityMw });
    }
  });
  return countries.map((vintages) => [...vintages.values()]);
}

/** In the order of the dataset's countries. */
export const getVintagesByCountry = oncePer((dataset: Dataset) =>
  computeVintagesByCountry(dataset, operatingRows(dataset)),
);

export const getAreaVintages = memoizeByArea((dataset, area): Vintage[] => {
  const vintages = isWholeCountries(area)
    ? getVintagesByCountry(dataset)
    : computeVintagesByCountry(dataset, selectArea(dataset, area).rows);
  return listAreaCountries(dataset, area).flatMap(({ index }) => vintages[index]);
});
