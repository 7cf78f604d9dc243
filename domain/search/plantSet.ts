import type { Dataset } from '../dataset/dataset';
import { CONTINENTS } from '../model/continents';
import { FUELS } from '../model/fuels';
import { STATUSES } from '../model/status';
import { DEFAULT_FILTER, type Filter } from '../query/filter';
import { listTechnologies } from '../query/filterOptions';
import { selectPlants, selectRows, type Selection } from '../query/selection';
import type { Facet } from './facets';

/** A filter that both `selectPlants` and the map's state accept. */
export type SetFilter = Filter & { scope: null };

/** The plants that a query of keywords describes. */
export interface PlantSet {
  filter: SetFilter;
  /** The plants of its fuels and areas, whatever their status and technology. */
  candidateRows: readonly number[];
  /** Tests the plant's own status and technologies, which are the ones that its row shows. */
  isMember(row: number): boolean;
  hasMembers: boolean;
}

/** Without a status word, the set has the operating plants or, if there are none, all. */
export function createPlantSet(dataset: Dataset, phrases: readonly Facet[][]): PlantSet {
  const filter = createFilter(dataset, phrases);
  // Selecting by status or technology reads units, which is too slow for a keystroke.
  const plantFilter = { ...addImpliedFuels(dataset, filter), statuses: [], technologies: [] };
  const candidateRows = selectRows(dataset, plantFilter);
  function createSet(setFilter: SetFilter): PlantSet {
    const isMember = createMemberTest(dataset, setFilter);
    return { filter: setFilter, candidateRows, isMember, hasMembers: candidateRows.some(isMember) };
  }

  if (filter.statuses.length > 0) return createSet(filter);
  const operatingSet = createSet({ ...filter, statuses: DEFAULT_FILTER.statuses });
  return operatingSet.hasMembers || candidateRows.length === 0 ? operatingSet : createSet(filter);
}

/** Gives what `selectPlants` gives for `filter`, but reads the units of fewer plants. */
export function selectSet(dataset: Dataset, filter: SetFilter): Selection {
  return selectPlants(dataset, addImpliedFuels(dataset, filter));
}

function addImpliedFuels(dataset: Dataset, filter: SetFilter): SetFilter {
  if (filter.fuels.length > 0 || filter.technologies.length === 0) return filter;
  const chosen = listTechnologies(dataset).filter(({ name }) => filter.technologies.includes(name));
  return { ...filter, fuels: chosen.flatMap(({ fuels }) => fuels) };
}

function createMemberTest(
  { plants, technologySets }: Dataset,
  { statuses, technologies }: Filter,
): (row: number) => boolean {
  const isStatusAllowed = STATUSES.map((name) => statuses.length === 0 || statuses.includes(name));
  const isSetAllowed = technologySets.map(
    (names) => technologies.length === 0 || technologies.some((name) => names.includes(name)),
  );
  return (row) => isStatusAllowed[plants.status[row]] && isSetAllowed[plants.technologySet[row]];
}

function listValues(facets: readonly Facet[], group: Facet['group']): string[] {
  return [...new Set(facets.filter((facet) => facet.group === group).map(({ value }) => value))];
}

function createFilter(dataset: Dataset, phrases: readonly Facet[][]): SetFilter {
  const facets = phrases.flatMap((meanings) => {
    const otherFacets = phrases.filter((other) => other !== meanings).flat();
    return chooseMeanings(dataset, meanings, listValues(otherFacets, 'countryCodes'));
  });
  const filterValues = <Value extends string>(values: readonly Value[], group: Facet['group']) =>
    values.filter((value) => listValues(facets, group).includes(value));
  return {
    ...DEFAULT_FILTER,
    scope: null,
    fuels: filterValues(FUELS, 'fuels'),
    statuses: filterValues(STATUSES, 'statuses'),
    continents: filterValues(CONTINENTS, 'continents'),
    technologies: listValues(facets, 'technologies'),
    countryGroupIds: listValues(facets, 'countryGroupIds'),
    countryCodes: listValues(facets, 'countryCodes'),
    regionIds: listValues(facets, 'regionIds'),
  };
}

/** "Georgia" is the state if the query also names its country, and otherwise the country. */
function chooseMeanings(
  { regions }: Dataset,
  meanings: readonly Facet[],
  countryCodes: readonly string[],
): readonly Facet[] {
  if (meanings.length < 2) return meanings;
  const inNamedCountry = meanings.filter(
    ({ group, value }) =>
      group === 'regionIds' &&
      regions.some(({ id, countryCode }) => id === value && countryCodes.includes(countryCode)),
  );
  const nonRegions = meanings.filter(({ group }) => group !== 'regionIds');
  return [inNamedCountry, nonRegions].find(({ length }) => length > 0) ?? meanings;
}
