import type { Dataset } from '../dataset/dataset';
import { sumGeneration } from '../emissions/generation';
import type { Status } from '../model/status';
import type { AreaId, NamedArea } from '../query/area';
import { DEFAULT_FILTER } from '../query/filter';
import { getAllowedCountries, selectPlants, type Selection } from '../query/selection';
import { computeTotals, type Totals } from '../query/totals';
import { createLruCache } from '../util/lruCache';
import { oncePer } from '../util/memo';
import { createAreaFigures, sumAreaFigures, type AreaFigures } from './areaFigures';
import { getCountries, type Country } from './countries';
import { sumListedFleets } from './listedFleets';

/** Enough for a comparison of four areas and the world. */
const MAX_CACHED_AREAS = 6;

/** Caches the results of `compute` for the most recently used areas of each dataset. */
export function memoizeByArea<Value extends object>(
  compute: (dataset: Dataset, area: NamedArea) => Value,
): (dataset: Dataset, area: NamedArea) => Value {
  const getCache = oncePer((_: Dataset) => createLruCache<Value>(MAX_CACHED_AREAS));
  return (dataset, area) => getCache(dataset)(area.id, () => compute(dataset, area));
}

/** The area's operating plants. */
export const selectArea = memoizeByArea((dataset, { id, area }): Selection =>
  selectPlants(dataset, id === 'world' ? DEFAULT_FILTER : { ...DEFAULT_FILTER, ...area }),
);

/** The countries of the world or of a group, or the one country of a country or region. */
export function listAreaCountries(dataset: Dataset, { area }: NamedArea): Country[] {
  const isAllowed = getAllowedCountries(dataset, area);
  return getCountries(dataset).filter(({ index }) => isAllowed[index]);
}

/** False for a region, and for a continent, which can hold a part of Russia. */
export function isWholeCountries({ area }: NamedArea): boolean {
  return area.regionIds.length === 0 && area.continents.length === 0;
}

/** National statistics cannot be split, so a region or continent has only its listed plants. */
export const getAreaFigures = memoizeByArea((dataset, area): AreaFigures => {
  const { id: areaId, name } = area;
  const selection = selectArea(dataset, area);
  const identity = { areaId, name, listed: computeTotals(selection.dataset, selection.rows) };
  const countries = listAreaCountries(dataset, area);
  if (isWholeCountries(area)) return sumAreaFigures(identity, countries);

  const fleets = sumListedFleets(dataset, selection.rows);
  return createAreaFigures({
    ...identity,
    unlistedMwByGroup: {},
    generation: sumGeneration(countries.map(({ index }) => fleets[index].generation)),
    generationYear: null,
    capacityYear: null,
  });
});

const UNBUILT_STATUSES = ['construction', 'planned'] as const satisfies Status[];

/** The area's units under construction, then its planned units. */
export const getUnbuiltTotals = memoizeByArea((dataset, { area }) =>
  UNBUILT_STATUSES.map((status): Totals & { status: Status } => {
    const selection = selectPlants(dataset, { ...DEFAULT_FILTER, ...area, statuses: [status] });
    return { status, ...computeTotals(selection.dataset, selection.rows) };
  }),
);

export interface RegionTotals extends Totals {
  /** Null for the plants that are in none of the country's regions. */
  areaId: AreaId | null;
  name: string;
}

/** A country's listed operating plants by region: the largest first, and those without one last. */
export const listRegionTotals = memoizeByArea((dataset, country): RegionTotals[] => {
  const selection = selectArea(dataset, country);
  const { region } = dataset.plants;
  // A binational dam has only the region of its first country.
  const rowsByRegion = dataset.regions.map(({ countryCode }): number[] | null =>
    country.area.countryCodes.includes(countryCode) ? [] : null,
  );
  const otherRows: number[] = [];
  selection.rows.forEach((row) => (rowsByRegion[region[row]] ?? otherRows).push(row));

  const regions = dataset.regions
    .flatMap(({ id, name }, index): RegionTotals[] => {
      const rows = rowsByRegion[index];
      if (!rows?.length) return [];
      return [{ areaId: `region:${id}`, name, ...computeTotals(selection.dataset, rows) }];
    })
    .sort((a, b) => b.capacityMw - a.capacityMw);
  if (regions.length === 0 || otherRows.length === 0) return regions;
  const otherTotals = computeTotals(selection.dataset, otherRows);
  return [...regions, { areaId: null, name: 'No region listed', ...otherTotals }];
});
