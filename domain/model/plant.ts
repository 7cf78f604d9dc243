import type { Continent } from './continents';
import type { Co2Figure, Factors } from './factors';
import type { Fuel } from './fuels';
import { STATUS_PROFILES, type Status } from './status';

/** A generating unit, or a phase of a wind or solar farm. */
export interface Unit {
  name: string | null;
  capacityMw: number;
  status: Status;
  /** Labels such as "Offshore wind" or "Lignite". */
  technologies: string[];
  /** For a unit that is not commissioned, the expected year. */
  startYear: number | null;
  retiredYear: number | null;
  /** The year in which the unit is announced to close. */
  announcedYear: number | null;
  /** Set only where they differ from the plant's. */
  owners?: Stake[];
}

/** A company's part in a plant. */
export interface Stake {
  name: string;
  sharePct: number | null;
}

/** A state or province. */
export interface Region {
  /** Unique across countries, stable between releases and safe in a URL path. */
  id: string;
  name: string;
  countryCode: string;
}

/** One site and one fuel. */
export interface Plant {
  id: string;
  name: string;
  /** Former, alternative and local-language names. */
  otherNames: string[];
  countryCode: string;
  countryName: string;
  continent: Continent;
  region: Region | null;
  /** For a binational dam, the part of `capacityMw` that belongs to the other country. */
  sharedWith: { countryCode: string; capacityMw: number } | null;
  lat: number;
  lon: number;
  /** The source knows only the area, such as the district. */
  isLocationApproximate: boolean;
  /** The sum of the units that have the plant's status. */
  capacityMw: number;
  /** The part of `capacityMw` that operates: all or none, unless a filter selects several statuses. */
  operatingMw: number;
  /** A battery's energy capacity, where the source gives it. */
  storageMwh: number | null;
  fuel: Fuel;
  /** Those of the units in `capacityMw`, the one with the most MW first. */
  technologies: string[];
  status: Status;
  commissionYear: number | null;
  /** For a retired plant, the year in which its last unit closed. */
  retiredYear: number | null;
  /** Largest share first. */
  owners: Stake[];
  /** The groups that hold the owners, each with its share of the plant. */
  parents: Stake[];
  /** Never empty. */
  units: Unit[];
  factors: Factors;
  /** Ascending by year. A year can have a figure from each source. */
  co2History: Co2Figure[];
  /** The plants on the same site that use another fuel. */
  siblingIds: string[];
  sourceId: string;
  /** The source's page about this plant. */
  url: string | null;
}

/** The plant's owners on one line, or null where the source names none. */
export function ownerOf(plant: Pick<Plant, 'owners'>): string | null {
  return plant.owners.map((stake) => stake.name).join('; ') || null;
}

/** When a plant with these units closed: the last year in which one did, if none is left. */
export function getRetiredYear(units: readonly Unit[]): number | null {
  if (units.some((unit) => !STATUS_PROFILES[unit.status].isClosed)) return null;
  return Math.max(...units.map((unit) => unit.retiredYear ?? 0)) || null;
}
