import type { Fuel } from '../../../domain/model/fuels';
import type { Stake, Unit } from '../../../domain/model/plant';
import { countryCodeOf, type Point } from '../geo/countries';
import type { Row } from '../table/table';
import { roundTo } from '../util/collections';

/** The first part of a plant's id. Saved items hold plant ids, so these never change. */
export type IdPrefix =
  | 'coal'
  | 'oilgas'
  | 'nuclear'
  | 'geo'
  | 'solar'
  | 'wind'
  | 'hydro'
  | 'bio'
  | 'eia'
  | 'repd'
  | 'wri';

/** A part in a unit, held by the organisation with this GEM entity id, such as E100000001926. */
export interface EntityStake {
  entityId: string;
  sharePct: number | null;
}

/** One row of a plant source: a unit, with what the row says about its site. */
export interface UnitRecord extends Unit, Point {
  idPrefix: IdPrefix;
  /** The source's id for the site. */
  siteId: string;
  /** Ids under which an earlier dataset may have listed this unit's plant. */
  formerIds?: string[];
  plantName: string;
  otherNames: string[];
  url: string | null;
  countryCode: string;
  /** The state or province, as the source spells it or as an ISO 3166-2 code. */
  regionName: string | null;
  isLocationApproximate: boolean;
  /** The second country of a binational dam, and its fraction of the capacity. */
  partner?: { countryCode: string; share: number };
  fuel: Fuel;
  storageMwh?: number;
  owners: Stake[];
  parents: Stake[];
  /** Not in the order of `owners` and `parents`, and not always as many. */
  ownerEntities?: EntityStake[];
  parentEntities?: EntityStake[];
  /** The site's ids in WRI's database. */
  wriIds: string[];
  /** The site's plant ids at the US Energy Information Administration. */
  eiaIds: number[];
  heatRateBtuPerKwh?: number;
  /** In GEM's words, such as "lignite" or "subbituminous". */
  coalType?: string;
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

/** Sums and counts of what a reader found, which the build compares with the manifest's. */
export type SourceTotals = Record<string, number>;

export interface PlantList {
  results: RowResult[];
  totals: SourceTotals;
}

/** The MW of each group of units, under keys such as "operating MW". */
export function sumCapacityByGroup(
  results: readonly RowResult[],
  getGroup: (unit: UnitRecord) => string,
): SourceTotals {
  const totals: SourceTotals = {};
  for (const unit of unitsIn(results)) {
    const key = `${getGroup(unit)} MW`;
    totals[key] = (totals[key] ?? 0) + unit.capacityMw;
  }
  return totals;
}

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
