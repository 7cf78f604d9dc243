import { findSortedIndexes } from '../dataset/columns';
import type { Dataset } from '../dataset/dataset';
import { textReader } from '../dataset/textColumn';
import { CONTINENTS } from '../model/continents';
import { FUELS } from '../model/fuels';
import { STATUSES } from '../model/status';
import { WORLD_AREA, type Area } from '../query/filter';

/** One value of one group of a `Filter`. */
export interface Facet {
  group: keyof Area | 'fuels' | 'technologies' | 'statuses';
  value: string;
}

export function isAreaFacet({ group }: Facet): boolean {
  return group in WORLD_AREA;
}

type FacetTest = (dataset: Dataset, row: number, value: string) => boolean;

const isInCountry: FacetTest = ({ countries, kinds, plants }, row, code) =>
  countries[plants.country[row]].code === code ||
  countries[kinds.secondCountry[plants.kind[row]]].code === code;

/** People also call pumped storage "hydro" and "storage". */
const PUMPED_STORAGE_FUELS = ['pumped_storage', 'hydro', 'storage'];

const FACET_TESTS: Record<Facet['group'], FacetTest> = {
  fuels({ plants }, row, value) {
    const fuel = FUELS[plants.fuel[row]];
    return fuel === 'pumped_storage' ? PUMPED_STORAGE_FUELS.includes(value) : fuel === value;
  },
  technologies: (dataset, row, name) =>
    hasUnit(dataset, row, 'technologySet', (set) => dataset.technologySets[set].includes(name)),
  statuses: (dataset, row, name) =>
    hasUnit(dataset, row, 'status', (status) => STATUSES[status] === name),
  continents: ({ plants }, row, name) => CONTINENTS[plants.continent[row]] === name,
  countryGroupIds({ countries, countryGroups, plants }, row, groupId) {
    const { code } = countries[plants.country[row]];
    return countryGroups.some(
      ({ id, countryCodes }) => id === groupId && countryCodes.includes(code),
    );
  },
  countryCodes: isInCountry,
  regionIds: ({ regions, plants }, row, id) => regions[plants.region[row]]?.id === id,
};

function hasUnit(
  { plants, units }: Dataset,
  row: number,
  column: 'status' | 'technologySet',
  isMatch: (value: number) => boolean,
): boolean {
  return (
    isMatch(plants[column][row]) ||
    findSortedIndexes(units.row, row).some((index) => isMatch(units[column][index]))
  );
}

export function hasAnyFacet(dataset: Dataset, row: number, facets: readonly Facet[]): boolean {
  for (let index = 0; index < facets.length; index++) {
    const { group, value } = facets[index];
    if (FACET_TESTS[group](dataset, row, value)) return true;
  }
  return false;
}

/** Returns a test of whether a plant has a unit with `label`: "c" fits "C1" and "Unit C". */
export function createUnitLabelTest(
  { units, unitNames }: Dataset,
  label: string,
): (row: number) => boolean {
  const readUnitName = textReader(unitNames);
  const boundary = /\d/.test(label) ? '\\D' : '[^a-z]';
  const pattern = new RegExp(`(^|${boundary})${label}($|${boundary})`, 'i');
  return (row) =>
    findSortedIndexes(units.row, row).some((index) => pattern.test(readUnitName(index)));
}
