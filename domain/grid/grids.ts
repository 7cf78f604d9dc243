import {
  GRID_COUNTRIES,
  GRID_COUNTRY_CODES,
  type Coordinates,
  type GridCountryCode,
} from './coverage';
import type { GridDescription } from './wire';
import { findZone, GRID_ZONES, type ZoneId } from './zones';

/** A country such as "DEU" or a zone such as "USA/CAL": the path after `/grid/`. */
export type GridId = GridCountryCode | ZoneId;

/** The countries, then the zones. */
export const GRID_IDS: readonly GridId[] = [
  ...GRID_COUNTRY_CODES,
  ...GRID_ZONES.map(({ id }) => id),
];

export function isGridId(id: string): id is GridId {
  return (GRID_IDS as readonly string[]).includes(id);
}

/** A plain string, since a newer server can list grids that this version does not know. */
export function getGridId(grid: Pick<GridDescription, 'countryCode' | 'zone'>): string {
  return grid.zone === null ? grid.countryCode : `${grid.countryCode}/${grid.zone}`;
}

export function getCountryCode(id: GridId): GridCountryCode {
  return id.split('/')[0] as GridCountryCode;
}

export function getGridLocation(id: GridId): Coordinates & { timeZone: string } {
  return findZone(id) ?? GRID_COUNTRIES[getCountryCode(id)];
}

export function describeGrid(id: GridId): GridDescription {
  const countryCode = getCountryCode(id);
  const country = GRID_COUNTRIES[countryCode];
  const zone = findZone(id);
  const { timeZone, area = null } = zone ?? country;
  return {
    countryCode,
    countryName: country.name,
    zone: zone?.code ?? null,
    zoneName: zone?.name ?? null,
    timeZone,
    area,
  };
}

export function getGridName({ zoneName, countryName }: GridDescription): string {
  return zoneName ?? countryName;
}
