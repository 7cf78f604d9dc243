import { NO_YEAR } from '../dataset/format';
import { oncePerDataset } from '../dataset/once';
import { STATUSES, type Status } from '../model/status';
import { DEFAULT_FILTER, type Filter } from '../query/filter';
import { selectRows } from '../query/selection';
import { forEachUnit, type CountedUnit } from '../query/walk';
import { announcementTiming, estimateTiming, retirementYearOf } from '../timeline/retirement';
import { countriesOf, type Country } from './countries';
import { FIRST_CHART_YEAR, yearsBetween } from './trend';

export const COAL_HORIZON_YEARS = 5;

const ALL_COAL: Filter = { ...DEFAULT_FILTER, fuels: ['coal'], statuses: [] };

/** Coal units added up one by one. The estimated and the announced figures overlap. */
export interface CoalFleet {
  operatingMw: number;
  /** By the rule of Retiring Soon. */
  retiringMw: number;
  /** So long past typical life that the rule leaves them out. */
  longPastMw: number;
  /** Announced to close from this year to the horizon. */
  announcedMw: number;
  /** Announced to close in a year that is over, and listed as operating. */
  announcedPassedMw: number;
  mothballedMw: number;
  retiredMwByYear: Map<number, number>;
}

export interface CountryCoal {
  country: Country;
  fleet: CoalFleet;
  /** When its last unit closed. Null while one operates or is mothballed. */
  exitYear: number | null;
}

export interface CoalPhaseOut {
  world: CoalFleet;
  /** Those that have or had coal: the most operating first, then the latest to leave it. */
  countries: CountryCoal[];
  /** Up to the last year in which the source knows of a closure anywhere. */
  closureYears: number[];
}

const emptyFleet = (): CoalFleet => ({
  operatingMw: 0,
  retiringMw: 0,
  longPastMw: 0,
  announcedMw: 0,
  announcedPassedMw: 0,
  mothballedMw: 0,
  retiredMwByYear: new Map(),
});

type UnitAccumulator = (fleet: CoalFleet, unit: CountedUnit, currentYear: number) => void;

const ACCUMULATORS: Record<Status, UnitAccumulator | null> = {
  operating: addOperatingUnit,
  construction: null,
  planned: null,
  mothballed: (fleet, unit) => (fleet.mothballedMw += unit.capacityMw),
  retired: addRetiredUnit,
  other: null,
};

function addRetiredUnit(
  { retiredMwByYear }: CoalFleet,
  { retiredYear, capacityMw }: CountedUnit,
): void {
  if (retiredYear === NO_YEAR) return;
  retiredMwByYear.set(retiredYear, (retiredMwByYear.get(retiredYear) ?? 0) + capacityMw);
}

function addOperatingUnit(fleet: CoalFleet, unit: CountedUnit, currentYear: number): void {
  const { capacityMw, startYear, announcedYear } = unit;
  fleet.operatingMw += capacityMw;
  if (startYear !== NO_YEAR) {
    const yearsRemaining = retirementYearOf('coal', startYear) - currentYear;
    const timing = estimateTiming(yearsRemaining, COAL_HORIZON_YEARS);
    if (timing === 'longPast') fleet.longPastMw += capacityMw;
    else if (timing !== 'later') fleet.retiringMw += capacityMw;
  }
  if (announcedYear !== NO_YEAR) {
    const timing = announcementTiming(announcedYear - currentYear, COAL_HORIZON_YEARS);
    if (timing === 'upcoming') fleet.announcedMw += capacityMw;
    if (timing === 'past') fleet.announcedPassedMw += capacityMw;
  }
}

const lastClosureYearOf = (fleet: CoalFleet): number =>
  Math.max(NO_YEAR, ...fleet.retiredMwByYear.keys());

export const coalPhaseOutOf = oncePerDataset((dataset, currentYear: number): CoalPhaseOut => {
  const world = emptyFleet();
  const fleets: (CoalFleet | undefined)[] = [];
  forEachUnit(dataset, selectRows(dataset, ALL_COAL), (unit) => {
    const addUnit = ACCUMULATORS[STATUSES[unit.status]];
    if (!addUnit) return;
    addUnit(world, unit, currentYear);
    addUnit((fleets[unit.country] ??= emptyFleet()), unit, currentYear);
  });

  const countries = countriesOf(dataset)
    .flatMap((country) => {
      const fleet = fleets[country.index];
      if (!fleet) return [];
      const hasLeft = fleet.operatingMw + fleet.mothballedMw === 0;
      return { country, fleet, exitYear: (hasLeft && lastClosureYearOf(fleet)) || null };
    })
    .sort(
      (a, b) =>
        b.fleet.operatingMw - a.fleet.operatingMw ||
        (b.exitYear ?? Infinity) - (a.exitYear ?? Infinity) ||
        a.country.index - b.country.index,
    );
  const closureYears = yearsBetween(FIRST_CHART_YEAR, lastClosureYearOf(world));
  return { world, countries, closureYears };
});
