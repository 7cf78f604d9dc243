import type { Continent } from './continents';
import type { Factors } from './factors';
import type { Fuel } from './fuels';

/** The dataset stores a status as its position here, so the order is part of the format. */
export const STATUSES = ['operating', 'mothballed', 'retired'] as const;

export type Status = (typeof STATUSES)[number];

export const OPERATING = STATUSES.indexOf('operating');

export const STATUS_LABELS: Record<Status, string> = {
  operating: 'Operating',
  mothballed: 'Mothballed',
  retired: 'Retired',
};

/** A generating unit, or a phase of a wind or solar farm. */
export interface Unit {
  name: string | null;
  capacityMw: number;
  status: Status;
  startYear: number | null;
  retiredYear: number | null;
  /** The year in which the unit is announced to close. */
  announcedYear: number | null;
}

/** A company's part in a plant. */
export interface Stake {
  name: string;
  sharePct: number | null;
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
  /** For a binational dam, the part of `capacityMw` that belongs to the other country. */
  sharedWith: { countryCode: string; capacityMw: number } | null;
  lat: number;
  lon: number;
  /** The sum of the units that have the plant's status. */
  capacityMw: number;
  fuel: Fuel;
  /** Such as "Combined cycle", where the source gives it. */
  technology: string | null;
  status: Status;
  commissionYear: number | null;
  /** For a retired plant, the year in which its last unit closed. */
  retiredYear: number | null;
  /** Largest share first. */
  owners: Stake[];
  parents: Stake[];
  /** Never empty. */
  units: Unit[];
  factors: Factors;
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
export function retiredYearOf(units: readonly Unit[]): number | null {
  if (units.some((unit) => unit.status !== 'retired')) return null;
  return Math.max(...units.map((unit) => unit.retiredYear ?? 0)) || null;
}
