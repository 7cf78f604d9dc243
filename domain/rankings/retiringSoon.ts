import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { FUEL_PROFILES, FUELS, type Fuel } from '../model/fuels';
import { OPERATING } from '../model/status';
import { DEFAULT_FILTER, type Filter } from '../query/filter';
import { addPlantAmount, type PlantAmount } from '../query/plantAmounts';
import { getAllowedCountries, selectRows } from '../query/selection';
import { forEachUnit, type CountedUnit } from '../query/walk';
import { announcementTiming, estimateTiming, MAX_YEARS_PAST } from '../timeline/retirement';
import { sumOf } from '../util/sum';

export const HORIZONS_YEARS = [1, 5, 10];

/** Estimated from typical lifetimes, or announced by owners and governments. */
export type RetirementBasis = 'estimated' | 'announced';

export interface RetirementQuery {
  basis: RetirementBasis;
  horizonYears: number;
  fuels: Fuel[];
  countryCodes: string[];
}

export const DEFAULT_RETIREMENT_QUERY: RetirementQuery = {
  basis: 'estimated',
  horizonYears: 5,
  fuels: [],
  countryCodes: [],
};

/** In list order. `longPast` holds the younger units of plants that are too old for the others. */
export const RETIREMENT_GROUPS = ['upcoming', 'past', 'longPast'] as const;

export type RetirementGroup = (typeof RETIREMENT_GROUPS)[number];

/** An operating unit on the list. Of a binational plant, only the chosen countries' side counts. */
export interface DueUnit {
  row: number;
  capacityMw: number;
  year: number;
  announcedYear: number;
  /** With an estimate, the plant's first unit decides the group of all its units. */
  group: RetirementGroup;
}

export interface Retirements {
  /** The years that the totals cover. */
  firstYear: number;
  lastYear: number;
  /** In row order. Includes units whose announced year has passed, which no total counts. */
  units: DueUnit[];
  plantCount: number;
  retiringMw: number;
}

type UnitFinder = (dataset: Dataset, currentYear: number, query: RetirementQuery) => DueUnit[];

const BASIS_RULES: Record<RetirementBasis, { findUnits: UnitFinder; maxYearsPast: number }> = {
  estimated: { findUnits: findEstimatedUnits, maxYearsPast: MAX_YEARS_PAST },
  announced: { findUnits: findAnnouncedUnits, maxYearsPast: 0 },
};

export function findRetirements(
  dataset: Dataset,
  currentYear: number,
  query: RetirementQuery,
): Retirements {
  const { findUnits, maxYearsPast } = BASIS_RULES[query.basis];
  const units = findUnits(dataset, currentYear, query);
  const firstYear = currentYear - maxYearsPast;
  const countedUnits = units.filter(({ year }) => year >= firstYear);
  return {
    firstYear,
    lastYear: currentYear + query.horizonYears,
    units,
    plantCount: new Set(countedUnits.map(({ row }) => row)).size,
    retiringMw: sumOf(countedUnits, ({ capacityMw }) => capacityMw),
  };
}

/** The plants with units that are due from `firstYear` to `lastYear`, and the MW of those units. */
export function listDuePlants(
  { units }: Retirements,
  firstYear: number,
  lastYear: number,
): PlantAmount[] {
  const plants: PlantAmount[] = [];
  for (const { row, year, capacityMw } of units) {
    if (year >= firstYear && year <= lastYear) addPlantAmount(plants, row, capacityMw);
  }
  return plants;
}

/** Indexed like `FUELS`, then by year from `firstYear`. Each unit counts in its own year. */
export function sumDueMwByFuel(dataset: Dataset, retirements: Retirements): number[][] {
  const { units, firstYear, lastYear } = retirements;
  const mwByFuel = FUELS.map(() => new Array<number>(lastYear - firstYear + 1).fill(0));
  for (const { row, year, capacityMw } of units) {
    if (year >= firstYear) mwByFuel[dataset.plants.fuel[row]][year - firstYear] += capacityMw;
  }
  return mwByFuel;
}

function forEachOperatingUnit(
  dataset: Dataset,
  { fuels, countryCodes }: RetirementQuery,
  isCandidate: (row: number) => boolean,
  visit: (unit: CountedUnit) => void,
): void {
  // The rows of `DEFAULT_FILTER` are cached by its identity.
  const isDefault = fuels.length + countryCodes.length === 0;
  const filter: Filter = isDefault ? DEFAULT_FILTER : { ...DEFAULT_FILTER, fuels, countryCodes };
  const isAllowed = getAllowedCountries(dataset, filter);
  forEachUnit(dataset, selectRows(dataset, filter).filter(isCandidate), (unit) => {
    if (unit.status === OPERATING && isAllowed[unit.country]) visit(unit);
  });
}

function findEstimatedUnits(
  dataset: Dataset,
  currentYear: number,
  query: RetirementQuery,
): DueUnit[] {
  const { commissionYear, fuel } = dataset.plants;
  const { horizonYears } = query;
  const lifeYears = FUELS.map((name) => FUEL_PROFILES[name].typicalLifetimeYears);
  // A plant is as old as its first unit, so one that is not yet due has no unit that is.
  const isPlantDue = (row: number): boolean =>
    commissionYear[row] !== NO_YEAR &&
    commissionYear[row] + lifeYears[fuel[row]] <= currentYear + horizonYears;

  const units: DueUnit[] = [];
  forEachOperatingUnit(dataset, query, isPlantDue, (unit) => {
    const { row, capacityMw, startYear, announcedYear } = unit;
    if (startYear === NO_YEAR) return;
    const year = startYear + lifeYears[fuel[row]];
    const plantYear = commissionYear[row] + lifeYears[fuel[row]];
    const timing = estimateTiming(year - currentYear, horizonYears);
    const group = estimateTiming(plantYear - currentYear, horizonYears);
    if (timing === 'later' || timing === 'longPast' || group === 'later') return;
    units.push({ row, capacityMw, year, announcedYear, group });
  });
  return units;
}

function findAnnouncedUnits(
  dataset: Dataset,
  currentYear: number,
  query: RetirementQuery,
): DueUnit[] {
  const { row: unitRows, announcedYear: announcedYears } = dataset.units;
  const hasAnnouncement = new Uint8Array(dataset.count);
  for (let index = 0, count = unitRows.length; index < count; index++) {
    if (announcedYears[index] !== NO_YEAR) hasAnnouncement[unitRows[index]] = 1;
  }
  const isDated = (row: number): boolean => hasAnnouncement[row] === 1;

  const units: DueUnit[] = [];
  forEachOperatingUnit(dataset, query, isDated, ({ row, capacityMw, announcedYear }) => {
    const group = announcementTiming(announcedYear - currentYear, query.horizonYears);
    if (announcedYear === NO_YEAR || group === 'later') return;
    units.push({ row, capacityMw, year: announcedYear, announcedYear, group });
  });
  return units;
}
