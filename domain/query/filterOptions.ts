import type { Dataset } from '../dataset/dataset';
import { getUnitTable } from '../dataset/unitTable';
import { FUELS, type Fuel } from '../model/fuels';
import type { Region } from '../model/plant';
import { STATUSES, type Status } from '../model/status';
import { oncePer } from '../util/memo';
import type { Area } from './filter';
import { getAllowedCountries } from './selection';

export interface Technology {
  name: string;
  /** The fuels of the plants that use it, in legend order. */
  fuels: Fuel[];
}

/** The statuses to offer in a filter. `other` is among them only if a plant or unit has it. */
export const listStatuses = oncePer(({ kinds, units }: Dataset): Status[] =>
  STATUSES.filter(
    (status, index) =>
      status !== 'other' ||
      kinds.status.includes(index) ||
      new Uint8Array(units.status).includes(index),
  ),
);

/** The dataset's technologies, in legend order of their first fuel and then by name. */
export const listTechnologies = oncePer((dataset: Dataset): Technology[] => {
  const { technologySets, plants } = dataset;
  const { count, row, technologySet } = getUnitTable(dataset);
  const isSetUsed = FUELS.map(() => new Uint8Array(technologySets.length));
  for (let index = 0; index < count; index++) {
    isSetUsed[plants.fuel[row[index]]][technologySet[index]] = 1;
  }

  const namesByFuel = isSetUsed.map((isUsed) =>
    [...new Set(technologySets.filter((_, set) => isUsed[set]).flat())].sort(),
  );
  return [...new Set(namesByFuel.flat())].map((name) => ({
    name,
    fuels: FUELS.filter((_, fuel) => namesByFuel[fuel].includes(name)),
  }));
});

/** The regions of the countries that `area` allows, by country and then by name. */
export function listRegions(dataset: Dataset, area: Area): (Region & { countryName: string })[] {
  const isAllowed = getAllowedCountries(dataset, { ...area, regionIds: [] });
  const regionsByCountry = new Map<string, Region[]>(
    dataset.countries.map(({ code }) => [code, []]),
  );
  dataset.regions.forEach((region) => regionsByCountry.get(region.countryCode)?.push(region));
  return dataset.countries
    .filter((_, index) => isAllowed[index])
    .flatMap(({ code, name: countryName }) =>
      (regionsByCountry.get(code) ?? [])
        .sort((a, b) => (a.name < b.name ? -1 : 1))
        .map((region) => ({ ...region, countryName })),
    );
}
