import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { oncePerDataset } from '../dataset/once';
import { FUEL_PROFILES, FUELS, type Fuel } from '../model/fuels';
import { OPERATING } from '../model/status';
import { DEFAULT_FILTER } from '../query/filter';
import { selectRows } from '../query/selection';
import { forEachUnit, operatingRows, type CountedUnit } from '../query/walk';
import { announcementTiming, estimateTiming } from '../timeline/retirement';
import { oncePer } from '../util/memo';
import { sumOf } from '../util/sum';

export const HORIZONS_YEARS = [1, 5, 10];

export interface RetirementQuery {
  /** Estimated from typical lifetimes, or announced by owners and governments. */
  basis: 'estimated' | 'announced';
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

/**
 * A plant's estimated retirement, or the announced closure of its units in one year. Of a
 * binational plant, only the chosen countries' side counts.
 */
export interface Retirement {
  row: number;
  year: number;
  /** The units that are due in that very year. */
  inYearMw: number;
  /** With an estimate, also the plant's younger units that are due within the horizon. */
  retiringMw: number;
}

export interface Retirements {
  /** Each group is in order of year, then largest first. */
  upcoming: Retirement[];
  past: Retirement[];
  plantCount: number;
  /** Every unit that is due, `unlistedMw` included. */
  retiringMw: number;
  /** Units that are due at plants that the list leaves out, because their first unit is long past. */
  unlistedMw: number;
  /** Units too long past typical life to count as retiring. */
  longPastMw: number;
}

function rowsOf(dataset: Dataset, { fuels, countryCodes }: RetirementQuery): readonly number[] {
  if (fuels.length + countryCodes.length === 0) return operatingRows(dataset);
  return selectRows(dataset, { ...DEFAULT_FILTER, fuels, countryCodes });
}

function forEachChosenUnit(
  dataset: Dataset,
  rows: readonly number[],
  { countryCodes }: RetirementQuery,
  visit: (unit: CountedUnit) => void,
): void {
  const isChosen = dataset.countries.map(
    ({ code }) => countryCodes.length === 0 || countryCodes.includes(code),
  );
  forEachUnit(dataset, rows, (unit) => {
    if (unit.status === OPERATING && isChosen[unit.country]) visit(unit);
  });
}

/** Gathers units into one retirement for each plant and year. Units must come plant by plant. */
function retirementList(currentYear: number): {
  add(unit: CountedUnit, year: number, unitYear?: number): void;
  finish(unlistedMw?: number, longPastMw?: number): Retirements;
} {
  const byYear = new Map<number, Retirement[]>();
  const rows = new Set<number>();
  return {
    add({ row, capacityMw }, year, unitYear = year) {
      const group = byYear.get(year) ?? [];
      if (group[group.length - 1]?.row !== row)
        group.push({ row, year, inYearMw: 0, retiringMw: 0 });
      const retirement = group[group.length - 1];
      retirement.retiringMw += capacityMw;
      if (unitYear === year) retirement.inYearMw += capacityMw;
      byYear.set(year, group);
      rows.add(row);
    },
    finish(unlistedMw = 0, longPastMw = 0) {
      const all = [...byYear]
        .sort(([a], [b]) => a - b)
        .flatMap(([, group]) => group.sort((a, b) => b.retiringMw - a.retiringMw || a.row - b.row));
      return {
        upcoming: all.filter(({ year }) => year >= currentYear),
        past: all.filter(({ year }) => year < currentYear),
        plantCount: rows.size,
        retiringMw: retiringMwOf(all) + unlistedMw,
        unlistedMw,
        longPastMw,
      };
    },
  };
}

function estimated(dataset: Dataset, currentYear: number, query: RetirementQuery): Retirements {
  const { commissionYear, fuel } = dataset.plants;
  const { horizonYears } = query;
  const lifeYears = FUELS.map((id) => FUEL_PROFILES[id].typicalLifetimeYears);
  // A plant is as old as its first unit, so one that is not yet due has no unit that is.
  const rows = rowsOf(dataset, query).filter(
    (row) =>
      commissionYear[row] !== NO_YEAR &&
      commissionYear[row] + lifeYears[fuel[row]] <= currentYear + horizonYears,
  );

  const list = retirementList(currentYear);
  let [unlistedMw, longPastMw] = [0, 0];
  forEachChosenUnit(dataset, rows, query, (unit) => {
    if (unit.startYear === NO_YEAR) return;
    const life = lifeYears[fuel[unit.row]];
    const plantYear = commissionYear[unit.row] + life;
    const timing = estimateTiming(unit.startYear + life - currentYear, horizonYears);
    if (timing === 'later') return;
    if (timing === 'longPast') longPastMw += unit.capacityMw;
    else if (estimateTiming(plantYear - currentYear, horizonYears) === 'longPast') {
      unlistedMw += unit.capacityMw;
    } else list.add(unit, plantYear, unit.startYear + life);
  });
  return list.finish(unlistedMw, longPastMw);
}

function announced(dataset: Dataset, currentYear: number, query: RetirementQuery): Retirements {
  const { row: unitRows, announcedYear } = dataset.units;
  const withDates = new Set(unitRows.filter((_, at) => announcedYear[at] !== NO_YEAR));
  const rows = rowsOf(dataset, query).filter((row) => withDates.has(row));

  const list = retirementList(currentYear);
  forEachChosenUnit(dataset, rows, query, (unit) => {
    const timing = announcementTiming(unit.announcedYear - currentYear, query.horizonYears);
    if (unit.announcedYear !== NO_YEAR && timing !== 'later') list.add(unit, unit.announcedYear);
  });
  return list.finish();
}

const answersOf = oncePerDataset((dataset, currentYear: number) =>
  oncePer((query: RetirementQuery) =>
    ({ estimated, announced })[query.basis](dataset, currentYear, query),
  ),
);

/** The same query object gives the same answer, without another pass. */
export function retirementsOf(
  dataset: Dataset,
  currentYear: number,
  query: RetirementQuery,
): Retirements {
  return answersOf(dataset, currentYear)(query);
}

export function retiringMwOf(retirements: readonly Retirement[]): number {
  return sumOf(retirements, ({ retiringMw }) => retiringMw);
}
