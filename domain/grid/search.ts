import { matchCountries } from '../search/countries';
import { oncePer } from '../util/memo';
import { getGridId, getGridName } from './grids';
import type { GridList, GridListEntry } from './wire';
import { findZone, listZones } from './zones';

function listAliases(entry: GridListEntry): string[] {
  const zone = findZone(getGridId(entry));
  if (zone) return [...zone.aliases, ...zone.regions];
  // The area of a country with zones repeats their names, which must find the zones themselves.
  const hasZones = listZones(entry.countryCode).length > 0;
  return entry.area === null || hasZones ? [] : [entry.area];
}

// `matchCountries` caches its index by the identity of this array.
const getCandidates = oncePer(({ countries, zones }: GridList) =>
  [...countries, ...zones].map((entry) => ({
    entry,
    code: entry.zone ?? entry.countryCode,
    name: getGridName(entry),
    aliases: listAliases(entry),
  })),
);

/** Countries and zones by name, operator, state or city. The best match comes first. */
export function searchGrids(list: GridList, query: string): GridListEntry[] {
  return matchCountries(getCandidates(list), query).map(({ entry }) => entry);
}
