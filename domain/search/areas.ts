import type { Dataset } from '../dataset/dataset';
import { NO_REGION } from '../dataset/format';
import { listAreas, type AreaId, type NamedArea } from '../query/area';
import { oncePer } from '../util/memo';
import { listEverydayNames } from './countries';
import type { NamedItem } from './matchNames';

export interface SearchArea extends NamedArea, Required<NamedItem> {
  /** The aliases other than a country's code, which is often a word: AND, CAN, MAR. */
  everydayNames: readonly string[];
}

/** The smallest country outweighs the largest region or plant. */
const computeCountryWeight = (operatingMw: number): number => 1000 * (1000 + operatingMw);

/** A continent or group of countries ranks like a large country. */
const MULTINATIONAL_WEIGHT = computeCountryWeight(100_000);

function computeWeights({ count, plants, countries, regions }: Dataset): Map<AreaId, number> {
  const { country, region, operatingMw } = plants;
  const mwByCountry = new Float64Array(countries.length);
  const mwByRegion = new Float64Array(regions.length);
  for (let row = 0; row < count; row++) {
    mwByCountry[country[row]] += operatingMw[row];
    if (region[row] !== NO_REGION) mwByRegion[region[row]] += operatingMw[row];
  }

  const weights = new Map<AreaId, number>();
  countries.forEach(({ code }, index) =>
    weights.set(`country:${code}`, computeCountryWeight(mwByCountry[index])),
  );
  regions.forEach(({ id }, index) => weights.set(`region:${id}`, mwByRegion[index]));
  return weights;
}

/** The `weightMw` of each country and region. */
export const getAreaWeights = oncePer(computeWeights);

/** The dataset's countries, with the weights that rank them in `matchCountries`. */
export const listSearchCountries = oncePer((dataset: Dataset) =>
  dataset.countries.map(({ code, name }) => ({
    code,
    name,
    weightMw: getAreaWeights(dataset).get(`country:${code}`),
  })),
);

/** `listAreas`, with the aliases and weights that rank them. */
export const listSearchAreas = oncePer((dataset: Dataset): SearchArea[] => {
  const weights = getAreaWeights(dataset);
  const regionNames = new Set(dataset.regions.map(({ name }) => name));
  return listAreas(dataset).map(({ id, name, caption, area }) => {
    const everydayNames = area.countryCodes
      .flatMap(listEverydayNames)
      // "Scotland" means the United Kingdom only in a dataset without that region.
      .filter((everydayName) => !regionNames.has(everydayName))
      .concat(area.countryGroupIds);
    const aliases = everydayNames.concat(area.countryCodes);
    const weightMw = weights.get(id) ?? MULTINATIONAL_WEIGHT;
    return { id, name, caption, area, everydayNames, aliases, weightMw };
  });
});
