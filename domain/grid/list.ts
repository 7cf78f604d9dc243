import { describeGrid, getGridId } from './grids';
import { staleReasonOnDevice } from './headline';
import { searchGrids } from './search';
import type { GridHeadline, GridList, GridListEntry } from './wire';
import { listZones } from './zones';

export type RankingOrder = 'cleanest' | 'dirtiest' | 'renewable';
export type GridOrder = 'name' | RankingOrder;

const MAX_RANKED_UNKNOWN_PCT = 25;

const SORT_KEYS: Record<RankingOrder, (headline: GridHeadline) => number> = {
  cleanest: (headline) => headline.carbonIntensityGPerKwh,
  dirtiest: (headline) => -headline.carbonIntensityGPerKwh,
  renewable: (headline) => -headline.renewablePct,
};

/** A failed refresh affects all grids alike, so it excludes none. */
function canRank(headline: GridHeadline, nowMs: number): boolean {
  return (
    staleReasonOnDevice(headline, nowMs, false) === null &&
    headline.regionsLeftOut.length === 0 &&
    !headline.hasLargeUnknownSeries &&
    headline.unknownPct <= MAX_RANKED_UNKNOWN_PCT
  );
}

/** Ranked grids, then excluded ones, then those without data. Ties keep the order of `entries`. */
function sortGrids(
  entries: readonly GridListEntry[],
  order: GridOrder,
  nowMs: number,
): GridListEntry[] {
  if (order === 'name') return [...entries];
  const keyedEntries = entries.map((entry) => {
    const { headline } = entry;
    if (!headline) return { entry, tier: 2, key: 0 };
    const tier = canRank(headline, nowMs) ? 0 : 1;
    return { entry, tier, key: SORT_KEYS[order](headline) };
  });
  return keyedEntries.sort((a, b) => a.tier - b.tier || a.key - b.key).map(({ entry }) => entry);
}

export type RankedGrid = GridListEntry & { headline: GridHeadline };

/** Only the grids that can be compared, in rank order. */
export function rankGrids(
  entries: readonly GridListEntry[],
  order: RankingOrder,
  nowMs: number,
): RankedGrid[] {
  return sortGrids(entries, order, nowMs).filter(
    (entry): entry is RankedGrid => entry.headline !== null && canRank(entry.headline, nowMs),
  );
}

export type GridSection = 'pinned' | 'countries' | 'unranked';

export type GridListRow =
  { kind: 'heading'; section: GridSection } | { kind: 'grid'; entry: GridListEntry; rank?: number };

interface ListOptions {
  query: string;
  order: GridOrder;
  nowMs: number;
  pinnedIds: readonly string[];
}

/** Pinned grids, then ranked countries, then the rest. With a `query`, only its matches, best first. */
export function listGridRows(list: GridList, options: ListOptions): GridListRow[] {
  const { query, order, nowMs, pinnedIds } = options;
  if (query.trim() !== '')
    return searchGrids(list, query).map((entry) => ({ kind: 'grid', entry }));

  const ranking: GridListEntry[] = order === 'name' ? [] : rankGrids(list.countries, order, nowMs);
  const ranks = new Map(ranking.map((entry, index) => [entry, index + 1]));
  const rows: Record<GridSection, GridListRow[]> = { pinned: [], countries: [], unranked: [] };
  for (const entry of sortGrids([...list.countries, ...list.zones], order, nowMs)) {
    const row: GridListRow = { kind: 'grid', entry, rank: ranks.get(entry) };
    const isUnranked = order !== 'name' && !ranks.has(entry);
    if (pinnedIds.includes(getGridId(entry))) rows.pinned.push(row);
    else if (entry.zone === null) rows[isUnranked ? 'unranked' : 'countries'].push(row);
  }

  const addHeading = (section: GridSection): GridListRow[] =>
    rows[section].length === 0 ? [] : [{ kind: 'heading', section }, ...rows[section]];
  return [
    ...addHeading('pinned'),
    ...(rows.pinned.length > 0 ? addHeading('countries') : rows.countries),
    ...addHeading('unranked'),
  ];
}

/** A country's zones. If `list` has none, those that this version knows, without figures. */
export function listZoneEntries(list: GridList | null, countryCode: string): GridListEntry[] {
  const entries = list?.zones.filter((zone) => zone.countryCode === countryCode) ?? [];
  if (entries.length > 0) return entries;
  return listZones(countryCode).map(({ id }) => ({
    ...describeGrid(id),
    headline: null,
    day: null,
  }));
}
