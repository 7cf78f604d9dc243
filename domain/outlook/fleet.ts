import type { Dataset } from '../dataset/dataset';
import { getUnitTable } from '../dataset/unitTable';
import { FUEL_PROFILES, FUELS, type Fuel } from '../model/fuels';
import { STATUSES } from '../model/status';
import type { Filter } from '../query/filter';
import { selectWholePlants, type Selection } from '../query/selection';
import {
  computeServiceYears,
  getServiceYears,
  type ServiceYearColumns,
} from '../timeline/serviceYears';
import { createUnitSelector, EXCLUDED, hasAttributeCriteria } from '../timeline/unitSelection';
import { createLruCache } from '../util/lruCache';
import { oncePer } from '../util/memo';
import type { Range } from '../util/range';

export const LIFE_CHANGES_YEARS = [-15, -10, -5, 0, 5, 10, 15, 20];

export interface Assumptions {
  /** Added to the typical life of every fuel. One of `LIFE_CHANGES_YEARS`. */
  lifeChangeYears: number;
  includesPlanned: boolean;
}

export const DEFAULT_ASSUMPTIONS: Assumptions = { lifeChangeYears: 0, includesPlanned: false };

/** The units that an outlook covers, of every status, and when each is in service. */
export interface Fleet extends Assumptions, ServiceYearColumns {
  dataset: Dataset;
  /** Ascending. */
  rows: readonly number[];
  /** The MW that count, indexed like the dataset's `UnitTable`. Valid only for units of `rows`. */
  unitMw: ArrayLike<number>;
  /** A plant counts only in the years in which its capacity is in this range. */
  plantMwRange: Range;
}

export function getAssumedLifeYears(fuel: Fuel, { lifeChangeYears }: Assumptions): number {
  return FUEL_PROFILES[fuel].typicalLifetimeYears + lifeChangeYears;
}

/** A fleet's figures are cached by its identity. The world's fleet takes about 4 MB with them. */
const MAX_CACHED_FLEETS = 2;

const getFleetCache = oncePer((_: Dataset) => createLruCache<Fleet>(MAX_CACHED_FLEETS));

/** The statuses and the year of `filter` are ignored, because an outlook spans all of them. */
export function selectFleet(
  dataset: Dataset,
  filter: Filter,
  assumptions = DEFAULT_ASSUMPTIONS,
): Fleet {
  return getFleetCache(dataset)(JSON.stringify([filter, assumptions]), () =>
    createFleet(dataset, filter, assumptions),
  );
}

function createFleet(dataset: Dataset, filter: Filter, assumptions: Assumptions): Fleet {
  const selection = selectWholePlants(dataset, filter);
  const lifeYearsByFuel = FUELS.map((fuel) => getAssumedLifeYears(fuel, assumptions));
  return {
    ...assumptions,
    ...(assumptions.lifeChangeYears === 0
      ? getServiceYears(dataset)
      : computeServiceYears(dataset, lifeYearsByFuel)),
    dataset,
    rows: selection.rows,
    unitMw: computeUnitMw(dataset, filter, selection),
    plantMwRange: filter.capacityMw,
  };
}

function computeUnitMw(
  dataset: Dataset,
  filter: Filter,
  { rows, sideFractions }: Selection,
): ArrayLike<number> {
  const { count, offsets, capacityMw } = getUnitTable(dataset);
  if (sideFractions.size === 0 && !hasAttributeCriteria(filter)) return capacityMw;

  const selectUnit = createUnitSelector(dataset, {
    ...filter,
    statuses: [...STATUSES],
    year: null,
  });
  const unitMw = new Float64Array(count);
  for (const row of rows) {
    const fraction = sideFractions.get(row) ?? 1;
    for (let index = offsets[row], end = offsets[row + 1]; index < end; index++) {
      if (selectUnit(index) !== EXCLUDED) unitMw[index] = capacityMw[index] * fraction;
    }
  }
  return unitMw;
}

/** A fraction of one unit of the dataset's `UnitTable`. */
interface UnitShare {
  row: number;
  unitIndex: number;
  fraction: number;
}

/** Narrows `fleet` to `shares` of its units, such as a company's equity shares. */
export function applyShares(fleet: Fleet, shares: readonly UnitShare[]): Fleet {
  const unitMw = new Float64Array(fleet.unitMw.length);
  const isHeld = new Uint8Array(fleet.dataset.count);
  for (const { row, unitIndex, fraction } of shares) {
    unitMw[unitIndex] = fleet.unitMw[unitIndex] * fraction;
    isHeld[row] = 1;
  }
  return { ...fleet, unitMw, rows: fleet.rows.filter((row) => isHeld[row]) };
}
