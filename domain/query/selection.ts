import type { Dataset } from '../dataset/dataset';
import { CONTINENTS } from '../model/continents';
import { FUELS } from '../model/fuels';
import { projectDataset } from '../timeline/projection';
import { createLruCache } from '../util/lruCache';
import { oncePer } from '../util/memo';
import type { Range } from '../util/range';
import { applySideFractions, computeSideFractions } from './borderShares';
import { DEFAULT_FILTER, type Area, type Filter } from './filter';
import { findRowsByKind } from './kindIndex';

/** The result of a filter. The map, the table, totals and exports all read this. */
export interface Selection {
  /** A projection in which each plant has only the units and the border side that pass the filter. */
  dataset: Dataset;
  /** Ascending. */
  rows: readonly number[];
  /** The fraction that was kept of each binational plant that has one side outside the filter. */
  sideFractions: ReadonlyMap<number, number>;
}

/** Applies `filter` to the unprojected `dataset`. The result is cached by the identity of both. */
export function selectPlants(dataset: Dataset, filter: Filter): Selection {
  return getSelector(dataset)(filter);
}

export function selectRows(dataset: Dataset, filter: Filter): readonly number[] {
  return selectPlants(dataset, filter).rows;
}

/** The plants that pass the scope, areas and fuels of `filter`, whatever their units and capacity. */
export function selectWholePlants(dataset: Dataset, filter: Filter): Selection {
  const { technologies, commissionYear, capacityMw, year } = DEFAULT_FILTER;
  const anyUnit = { technologies, commissionYear, capacityMw, year, statuses: [] };
  return selectPlants(dataset, { ...filter, ...anyUnit });
}

const getSelector = oncePer((dataset: Dataset) =>
  oncePer((filter: Filter) => computeSelection(dataset, filter)),
);

/** The candidates of the latest filter with a year, which every step of the slider shares. */
const getCandidateCache = oncePer((_: Dataset) => createLruCache<number[]>(1));

function computeSelection(dataset: Dataset, filter: Filter): Selection {
  const isCountryAllowed = getAllowedCountries(dataset, filter);
  const findCandidates = (): number[] => findCandidateRows(dataset, filter, isCountryAllowed);
  const rows =
    filter.year === null
      ? findCandidates()
      : getCandidateCache(dataset)(
          JSON.stringify({ ...filter, year: null }),
          findCandidates,
        ).concat();

  const sideFractions = computeSideFractions(dataset, isCountryAllowed);
  const projection = applySideFractions(projectDataset(dataset, filter, rows), sideFractions);
  filterByCapacity(rows, projection.plants.capacityMw, filter.capacityMw);
  return { dataset: projection, rows, sideFractions };
}

/** The rows that pass the scope, the areas and the fuels, whatever their units. */
function findCandidateRows(
  dataset: Dataset,
  filter: Filter,
  isCountryAllowed: boolean[],
): number[] {
  const isKindAllowed = getAllowedKinds(dataset, filter, isCountryAllowed);
  const rows = filter.scope
    ? findRows(dataset, filter.scope.plantIds).filter(
        (row) => isKindAllowed[dataset.plants.kind[row]],
      )
    : findRowsByKind(dataset, isKindAllowed);
  if (filter.regionIds.length > 0) {
    const regionIds = dataset.regions.map(({ id }) => id);
    filterByColumn(rows, dataset.plants.region, getAllowed(regionIds, filter.regionIds));
  }
  return rows;
}

function findRows(dataset: Dataset, ids: readonly string[]): number[] {
  return [...new Set(dataset.rowsOf(ids))].filter((row) => row !== undefined).sort((a, b) => a - b);
}

/** For each of the dataset's countries, whether the area's countries, groups and regions allow it. */
export function getAllowedCountries(dataset: Dataset, area: Area): boolean[] {
  const { countryCodes, countryGroupIds, regionIds } = area;
  const groups = dataset.countryGroups.filter(({ id }) => countryGroupIds.includes(id));
  const regions = regionIds.map((id) => dataset.regions.find((region) => region.id === id));
  return dataset.countries.map(
    ({ code }) =>
      (countryCodes.length === 0 || countryCodes.includes(code)) &&
      (countryGroupIds.length === 0 || groups.some((group) => group.countryCodes.includes(code))) &&
      (regionIds.length === 0 || regions.some((region) => region?.countryCode === code)),
  );
}

function getAllowedKinds(
  { kinds }: Dataset,
  filter: Filter,
  isCountryAllowed: boolean[],
): boolean[] {
  const { fuel, continent, country, secondCountry } = kinds;
  const isFuelAllowed = getAllowed(FUELS, filter.fuels);
  const isContinentAllowed = getAllowed(CONTINENTS, filter.continents);

  const isAllowed = new Array<boolean>(fuel.length);
  for (let kind = 0, count = fuel.length; kind < count; kind++) {
    isAllowed[kind] =
      (isCountryAllowed[country[kind]] || isCountryAllowed[secondCountry[kind]]) &&
      isFuelAllowed[fuel[kind]] &&
      isContinentAllowed[continent[kind]];
  }
  return isAllowed;
}

function getAllowed<Value>(values: readonly Value[], chosen: readonly Value[]): boolean[] {
  return values.map((value) => chosen.length === 0 || chosen.includes(value));
}

function filterByColumn(rows: number[], column: ArrayLike<number>, isAllowed: boolean[]): void {
  let keptCount = 0;
  for (let index = 0, count = rows.length; index < count; index++) {
    const row = rows[index];
    if (isAllowed[column[row]]) rows[keptCount++] = row;
  }
  rows.length = keptCount;
}

/** Also removes the plants that a projection has left with no capacity. */
function filterByCapacity(rows: number[], capacityMw: ArrayLike<number>, range: Range): void {
  const minMw = Math.max(range.min ?? 0, Number.MIN_VALUE);
  const maxMw = range.max ?? Infinity;
  let keptCount = 0;
  for (let index = 0, count = rows.length; index < count; index++) {
    const row = rows[index];
    const mw = capacityMw[row];
    if (mw >= minMw && mw <= maxMw) rows[keptCount++] = row;
  }
  rows.length = keptCount;
}
