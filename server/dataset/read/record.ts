import type { Fuel } from '../../../domain/model/fuels';
import type { Stake, Unit } from '../../../domain/model/plant';
import { roundTo } from '../collections';
import { countryCodeOf, type Point } from '../countries';
import type { Row } from './table';

/** One row of a plant source: a unit, with what the row says about its site. */
export interface UnitRecord extends Omit<Unit, 'technologies'>, Point {
  /** The source's id for the site. */
  siteId: string;
  /** The id that the site had while its source gave none. */
  formerSiteId?: string;
  plantName: string;
  otherNames: string[];
  url: string | null;
  countryCode: string;
  /** The second country of a binational dam, and its fraction of the capacity. */
  partner?: { countryCode: string; share: number };
  fuel: Fuel;
  technology: string | null;
  owners: Stake[];
  parents: Stake[];
  /** The site's ids in WRI's database, which for a US plant also give its EIA id. */
  wriIds: string[];
  /** In t/MWh, where the source gives the unit's heat rate and fuel grade. */
  emissionFactor?: number;
  /** Whether the unit also supplies heat. */
  isChp?: boolean;
  /** Whether the unit runs for a factory instead of the grid. */
  isCaptive?: boolean;
  /** Set by a correction on a WRI plant that GEM lacks although it is large enough for GEM. */
  isUntracked?: boolean;
}

/** A row that makes no unit. */
interface Dropped {
  reason: string;
}

export type RowResult = UnitRecord | Dropped;

export function unitsIn(results: readonly RowResult[]): UnitRecord[] {
  return results.filter((result): result is UnitRecord => !('reason' in result));
}

/** Three Gorges has 22,500 MW. Far above that, a figure is in kW or has lost its decimal mark. */
const MAX_CAPACITY_MW = 100_000;

export function capacityMwIn<Column extends string>(row: Row<Column>, column: Column): number {
  return roundTo(row.number(column, 0, MAX_CAPACITY_MW) ?? 0, 2);
}

export function pointIn(row: Row<'lat' | 'lon'>): Point | null {
  const lat = row.number('lat', -90, 90);
  const lon = row.number('lon', -180, 180);
  return lat === null || lon === null ? null : { lat: roundTo(lat, 5), lon: roundTo(lon, 5) };
}

export function countryIn<Column extends string>(row: Row<Column>, column: Column): string {
  const name = row.requiredText(column);
  return countryCodeOf(name) ?? row.fail(`unknown country "${name}"`);
}

export function wriIdOf(eiaId: number): string {
  return `USA${String(eiaId).padStart(7, '0')}`;
}
