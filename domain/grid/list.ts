import { matchCountries } from '../search/countries';
import { getGridId } from './grids';
import { staleReasonOnDevice } from './headline';
import type { GridHeadline, GridList, GridListEntry } from './wire';
import { findZone, listZones } from './zones';

export type GridOrder = 'name' | 'cleanest' | 'dirtiest' | 'renewable';

/** Why a headline cannot be compared with the others. */
export type RankExclusion = 'stale' | 'regions_left_out' | 'unknown_series' | 'unknown_fuel';

const MAX_RANKED_UNKNOWN_PCT = 25;

const SORT_KEYS: Record<Exclude<GridOrder, 'name'>, (headline: GridHeadline) => number> = {
  cleanest: (headline) => headline.carbonIntensityGPerKwh,
  dirtiest: (headline) => -headline.carbonIntensityGPerKwh,
  renewable: (headline) => -headline.renewablePct,
};

/** Null for a ranked grid. A failed refresh affects all grids alike, so it excludes none. */
export function getRankExclusion(headline: GridHeadline, nowMs: number): RankExclusion | null {
  if (staleReasonOnDevice(headline, nowMs, false)) return 'stale';
  if (headline.regionsLeftOut.length > 0) return 'regions_left_out';
  if (headline.hasLargeUnknownSeries) return 'unknown_series';
  return headline.unknownPct > MAX_RANKED_UNKNOWN_PCT ? 'unknown_fuel' : null;
}

/** Ranked grids, then excluded ones, then those without data. Ties keep the order of `entries`. */
export function sortGrids(
  entries: readonly GridListEntry[],
  order: GridOrder,
  nowMs: number,
): GridListEntry[] {
  if (order === 'name') return [...entries];
  const keyedEntries = entries.map((entry) => {
    const { headline } = entry;
    if (!headline) return { entry, tier: 2, key: 0 };
    const tier = getRankExclusion(headline, nowMs) ? 1 : 0;
    return { entry, tier, key: SORT_KEYS[order](headline) };
  });
  return keyedEntries.sort((a, b) => a.tier - b.tier || a.key - b.key).map(({ entry }) => entry);
}

function listSearchTerms(entry: GridListEntry): (string | null)[] {
  if (entry.zone) {
    const zone = findZone(getGridId(entry));
    return [entry.zoneName, ...(zone?.aliases ?? []), ...(zone?.regions ?? [])];
  }
  // The area of a country with zones repeats their names, which must find the zones themselves.
  const hasZones = listZones(entry.countryCode).length > 0;
  return hasZones ? [entry.countryName] : [entry.countryName, entry.area];
}

/** The best match first. */
function searchGrids(entries: readonly GridListEntry[], query: string): GridListEntry[] {
  const candidates = entries.map((entry) => ({
    entry,
    code: entry.zone ?? entry.countryCode,
    name: listSearchTerms(entry).join(' '),
  }));
  return matchCountries(candidates, query).map(({ entry }) => entry);
}

interface ListOptions {
  query: string;
  order: GridOrder;
  nowMs: number;
  pinnedIds?: readonly string[];
}

/** The rows of the grid list, pinned ones first. A zone is listed only if it is pinned or found. */
export function listGrids(
  { countries, zones }: Pick<GridList, 'countries' | 'zones'>,
  { query, order, nowMs, pinnedIds = [] }: ListOptions,
): GridListEntry[] {
  const isPinned = (entry: GridListEntry): boolean => pinnedIds.includes(getGridId(entry));
  const matches =
    query.trim() === ''
      ? [...countries, ...zones.filter(isPinned)]
      : searchGrids([...countries, ...zones], query);
  const sorted = sortGrids(matches, order, nowMs);
  return [...sorted.filter(isPinned), ...sorted.filter((entry) => !isPinned(entry))];
}
