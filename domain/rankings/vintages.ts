import type { Dataset } from '../dataset/dataset';
import { FUELS, type Fuel } from '../model/fuels';
import { OPERATING } from '../model/status';
import { forEachUnit, operatingRows } from '../query/walk';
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
  forEachUnit(dataset, rows, (unit) => {
    if (unit.status !== OPERATING) return;
    const { row, country, startYear, capacityMw } = unit;
    const key = startYear * FUELS.length + fuel[row];
    const vintage = countries[country].get(key);
    if (vintage) vintage.capacityMw += capacityMw;
    else countries[country].set(key, { fuel: FUELS[fuel[row]], startYear, capacityMw });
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
