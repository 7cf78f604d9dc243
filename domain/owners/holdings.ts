import { containsSortedValue } from '../dataset/columns';
import type { Dataset } from '../dataset/dataset';
import { getUnitTable } from '../dataset/unitTable';
import { getCo2TPerMw } from '../emissions/rates';
import { FUEL_PROFILES, FUELS, toMwByFuel, type Fuel, type MwByFuel } from '../model/fuels';
import { OPERATING } from '../model/status';
import { DEFAULT_FILTER, type Area, type Filter } from '../query/filter';
import { selectPlants } from '../query/selection';
import { sumOf } from '../util/sum';
import { listHeldUnits } from './heldUnits';
import { listStatusUnits, listSubsetUnits, type Subset, type SubsetUnit } from './subsets';

/** A company's equity share of some units of the plant in `row`. */
export interface Holding {
  row: number;
  /** "owner" where it holds any of the units itself, and "parent" where only other companies do. */
  role: 'owner' | 'parent';
  capacityMw: number;
  /** The part of `capacityMw` that comes from splitting unstated shares equally. */
  assumedMw: number;
  annualCo2T: number;
  /** The earliest of the units, in a subset of closures. */
  closingYear: number | null;
}

export interface HoldingTotals {
  plantCount: number;
  capacityMw: number;
  annualCo2T: number;
  mwByFuel: MwByFuel;
}

export type FuelGroup = Fuel | 'renewable';

export interface HoldingCriteria {
  subset: Subset;
  fuel?: FuelGroup;
  area?: Area;
}

/** Holdings, with a projection in which each plant has the whole of what they are a share of. */
export interface HoldingSelection {
  dataset: Dataset;
  holdings: Holding[];
}

/** The filter that selects the plants, statuses and border sides of `criteria`. */
export function createHoldingFilter({ subset, fuel, area }: HoldingCriteria): Filter {
  const fuels = FUELS.filter((candidate) =>
    fuel === 'renewable' ? FUEL_PROFILES[candidate].isRenewable : candidate === fuel,
  );
  return { ...DEFAULT_FILTER, ...area, fuels, statuses: subset.statuses };
}

/** One holding for each plant, in row order. */
export function listHoldings(
  dataset: Dataset,
  name: string,
  subset: Subset,
  currentYear: number,
): Holding[] {
  return sumUnitsByPlant(dataset, listSubsetUnits(dataset, name, subset, currentYear));
}

function sumUnitsByPlant(dataset: Dataset, heldUnits: readonly SubsetUnit[]): Holding[] {
  const units = getUnitTable(dataset);
  const co2TPerMw = getCo2TPerMw(dataset);
  const holdingsByRow = new Map<number, Holding>();
  for (const unit of heldUnits) {
    const { row, unitIndex, fraction, statedFraction, closingYear } = unit;
    const holding = holdingsByRow.get(row) ?? createEmptyHolding(row);
    const unitMw = units.capacityMw[unitIndex];
    holding.capacityMw += unitMw * fraction;
    holding.assumedMw += unitMw * (fraction - statedFraction);
    if (units.status[unitIndex] === OPERATING) {
      holding.annualCo2T += unitMw * fraction * co2TPerMw[dataset.plants.factors[row]];
    }
    if (unit.isDirect) holding.role = 'owner';
    if (closingYear) holding.closingYear = Math.min(holding.closingYear ?? Infinity, closingYear);
    holdingsByRow.set(row, holding);
  }
  return [...holdingsByRow.values()];
}

/** The company's holdings that meet `criteria`, the largest first. */
export function selectHoldings(
  dataset: Dataset,
  name: string,
  criteria: HoldingCriteria,
  currentYear: number,
): HoldingSelection {
  const selection = selectPlants(dataset, createHoldingFilter(criteria));
  const holdings = listHoldings(dataset, name, criteria.subset, currentYear)
    .filter(({ row }) => containsSortedValue(selection.rows, row))
    .map((holding) => scaleHolding(holding, selection.sideFractions.get(holding.row) ?? 1))
    .sort((a, b) => b.capacityMw - a.capacityMw);
  return { dataset: selection.dataset, holdings };
}

/**
 * Every plant at which the company holds a unit, by status and then the largest first. Its share is
 * that of the units with the plant's status, which is 0 if it holds only others.
 */
export function selectAllHoldings(dataset: Dataset, name: string): HoldingSelection {
  const { status } = dataset.plants;
  const holdingsByRow = new Map<number, Holding>();
  for (const { row } of listHeldUnits(dataset, name))
    holdingsByRow.set(row, createEmptyHolding(row));
  for (const holding of sumUnitsByPlant(dataset, listStatusUnits(dataset, name, { statuses: [] })))
    holdingsByRow.set(holding.row, holding);
  const holdings = [...holdingsByRow.values()].sort(
    (a, b) => status[a.row] - status[b.row] || b.capacityMw - a.capacityMw,
  );
  return { dataset, holdings };
}

export function sumHoldings(dataset: Dataset, holdings: readonly Holding[]): HoldingTotals {
  const mwByFuel = FUELS.map(() => 0);
  for (const { row, capacityMw } of holdings) mwByFuel[dataset.plants.fuel[row]] += capacityMw;
  return {
    plantCount: holdings.length,
    capacityMw: sumOf(holdings, ({ capacityMw }) => capacityMw),
    annualCo2T: sumOf(holdings, ({ annualCo2T }) => annualCo2T),
    mwByFuel: toMwByFuel(mwByFuel),
  };
}

export function scaleHolding(holding: Holding, factor: number): Holding {
  return {
    ...holding,
    capacityMw: holding.capacityMw * factor,
    assumedMw: holding.assumedMw * factor,
    annualCo2T: holding.annualCo2T * factor,
  };
}

function createEmptyHolding(row: number): Holding {
  return { row, role: 'parent', capacityMw: 0, assumedMw: 0, annualCo2T: 0, closingYear: null };
}
