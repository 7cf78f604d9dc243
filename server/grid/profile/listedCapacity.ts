import type { Dataset } from '../../../domain/dataset/dataset';
import {
  GROUP_BY_PLANT_FUEL,
  mapGroups,
  type AmountByGroup,
} from '../../../domain/dataset/fuelGroups';
import { FUELS } from '../../../domain/model/fuels';
import { DEFAULT_FILTER, type Filter } from '../../../domain/query/filter';
import { selectPlants } from '../../../domain/query/selection';
import { oncePer } from '../../../domain/util/memo';
import { sumOf } from '../../../domain/util/sum';

/** A unit that the dataset lists as unfinished or mothballed may have started since its release. */
const UNITS_THAT_MAY_RUN: Filter = {
  ...DEFAULT_FILTER,
  statuses: ['operating', 'construction', 'mothballed'],
};

/** For each of the dataset's countries, MW by region name. Plants without a region are under "". */
const getCapacityByRegion = oncePer((dataset: Dataset): Map<string, AmountByGroup>[] => {
  const selection = selectPlants(dataset, UNITS_THAT_MAY_RUN);
  const { country, region, fuel, capacityMw } = selection.dataset.plants;
  const countries = dataset.countries.map(() => new Map<string, AmountByGroup>());
  for (const row of selection.rows) {
    const group = GROUP_BY_PLANT_FUEL[FUELS[fuel[row]]];
    if (!group) continue;
    const regionName = dataset.regions[region[row]]?.name ?? '';
    const mwByGroup = countries[country[row]].get(regionName) ?? {};
    mwByGroup[group] = (mwByGroup[group] ?? 0) + capacityMw[row];
    countries[country[row]].set(regionName, mwByGroup);
  }
  return countries;
});

/** The listed capacity that may be running, in the regions of a country that pass `isIncluded`. */
export function sumListedCapacity(
  dataset: Dataset,
  countryCode: string,
  isIncluded: (regionName: string) => boolean = () => true,
): AmountByGroup {
  const countryIndex = dataset.countries.findIndex(({ code }) => code === countryCode);
  const regions = [...(getCapacityByRegion(dataset)[countryIndex] ?? [])];
  const included = regions.filter(([regionName]) => isIncluded(regionName));
  return mapGroups((group) => sumOf(included, ([, mwByGroup]) => mwByGroup[group] ?? 0));
}
