import type { HourFigures } from './day';
import { getGridId } from './grids';
import { staleReasonOnDevice } from './headline';
import { getHourFigures } from './history';
import { STATE_CODES } from './stateCodes';
import type { GridList, GridListEntry } from './wire';
import { findZone, listZones, type GridZone } from './zones';

/** A country or state on the map, and the grid that shades it. */
export interface GridArea {
  code: string;
  entry: GridListEntry;
}

export interface MapFigures extends HourFigures {
  isStale: boolean;
}

export interface MapTime {
  /** The start of the selected hour, or null for each grid's latest hour. */
  hourStartMs: number | null;
  nowMs: number;
  lastRefreshFailed: boolean;
}

function listStateCodes(zone: GridZone | undefined): string[] {
  return zone?.regions.flatMap((region) => STATE_CODES[region] ?? []) ?? [];
}

/** A country whose zones can be drawn is shaded only by them, so Alaska and Alberta stay uncovered. */
export function listGridAreas({ countries, zones }: GridList): GridArea[] {
  const countryAreas = countries
    .filter(({ countryCode }) => listZones(countryCode).flatMap(listStateCodes).length === 0)
    .map((entry) => ({ code: entry.countryCode, entry }));
  const stateAreas = zones.flatMap((entry) =>
    listStateCodes(findZone(getGridId(entry))).map((code) => ({ code, entry })),
  );
  return [...countryAreas, ...stateAreas];
}

/** The grid for a tapped `code`. The uncovered part of a country with zones gives that country. */
export function findAreaGrid(list: GridList, code: string): GridListEntry | undefined {
  return (
    list.countries.find(({ countryCode }) => countryCode === code) ??
    listGridAreas(list).find((area) => area.code === code)?.entry
  );
}

/** Null for a gap. A grid that has not yet reported the selected hour gives its latest, as stale. */
export function getMapFigures({ headline, day }: GridListEntry, time: MapTime): MapFigures | null {
  if (!headline) return null;
  const { hourStartMs, nowMs, lastRefreshFailed } = time;
  const { headlineHour: period, carbonIntensityGPerKwh, renewablePct } = headline;
  const latestFigures = { period, carbonIntensityGPerKwh, renewablePct };
  if (hourStartMs === null) {
    const isStale = staleReasonOnDevice(headline, nowMs, lastRefreshFailed) !== null;
    return { ...latestFigures, isStale };
  }
  const latestStartMs = Date.parse(period);
  if (hourStartMs >= latestStartMs) {
    return { ...latestFigures, isStale: hourStartMs > latestStartMs };
  }
  const figures = getHourFigures(day, hourStartMs);
  return figures && { ...figures, isStale: false };
}
