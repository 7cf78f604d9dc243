import type { CountryFacts } from '../dataset/content';
import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { oncePerDataset } from '../dataset/once';
import { RETIRED, STATUS_PROFILES, STATUSES, type Status } from '../model/status';
import { DEFAULT_FILTER, type Filter } from '../query/filter';
import { addPlantAmount, type PlantAmount } from '../query/plantAmounts';
import { selectRows } from '../query/selection';
import { forEachUnit, type CountedUnit } from '../query/walk';
import { announcementTiming, estimateTiming, retirementYearOf } from '../timeline/retirement';
import { FIRST_CHART_YEAR, yearsBetween } from './trend';

export const COAL_HORIZON_YEARS = 5;

const ALL_COAL: Filter = { ...DEFAULT_FILTER, fuels: ['coal'], statuses: [] };

/** Coal units added up one by one. The estimated and the announced figures overlap. */
const EMPTY_TOTALS = {
  operatingMw: 0,
  /** Announced to close from this year to the horizon. */
  announcedMw: 0,
  /** Announced to close after the horizon. */
  announcedLaterMw: 0,
  /** Announced to close in a year that is over, and listed as operating. */
  announcedPassedMw: 0,
  /** By the rule of Retiring Soon. */
  retiringMw: 0,
  /** So long past typical life that the rule leaves them out. */
  longPastMw: 0,
  constructionMw: 0,
  plannedMw: 0,
  mothballedMw: 0,
};

export type CoalMeasure = keyof typeof EMPTY_TOTALS;

export interface CoalFleet extends Record<CoalMeasure, number> {
  retiredMwByYear: Map<number, number>;
}

export interface CountryCoal {
  country: CountryFacts;
  fleet: CoalFleet;
  /** When its last unit closed. Null while one operates or is mothballed. */
  exitYear: number | null;
}

export interface CoalPhaseOut {
  world: CoalFleet;
  /** Those with any coal unit: the most operating first, then the latest to leave it. */
  countries: CountryCoal[];
  /** Up to the last year in which the source knows of a closure anywhere. */
  closureYears: number[];
}

const STATUS_MEASURES: Record<Status, readonly CoalMeasure[]> = {
  operating: ['operatingMw'],
  construction: ['constructionMw'],
  planned: ['plannedMw'],
  mothballed: ['mothballedMw'],
  retired: [],
  other: [],
};

const ANNOUNCED_MEASURES = {
  past: 'announcedPassedMw',
  upcoming: 'announcedMw',
  later: 'announcedLaterMw',
} as const;

/** The measures that `unit` counts in. Totals and their lists of plants both use it. */
function listMeasures(unit: CountedUnit, currentYear: number): readonly CoalMeasure[] {
  const status = STATUSES[unit.status];
  if (!STATUS_PROFILES[status].isOperating) return STATUS_MEASURES[status];

  const measures = STATUS_MEASURES[status].concat();
  if (unit.announcedYear !== NO_YEAR) {
    const timing = announcementTiming(unit.announcedYear - currentYear, COAL_HORIZON_YEARS);
    measures.push(ANNOUNCED_MEASURES[timing]);
  }
  if (unit.startYear !== NO_YEAR) {
    const yearsRemaining = retirementYearOf('coal', unit.startYear) - currentYear;
    const timing = estimateTiming(yearsRemaining, COAL_HORIZON_YEARS);
    if (timing !== 'later') measures.push(timing === 'longPast' ? 'longPastMw' : 'retiringMw');
  }
  return measures;
}

function getClosureYear({ status, retiredYear }: CountedUnit): number {
  return status === RETIRED ? retiredYear : NO_YEAR;
}

function createFleet(): CoalFleet {
  return { ...EMPTY_TOTALS, retiredMwByYear: new Map() };
}

function addUnit(fleet: CoalFleet, unit: CountedUnit, measures: readonly CoalMeasure[]): void {
  for (const measure of measures) fleet[measure] += unit.capacityMw;
  const year = getClosureYear(unit);
  if (year === NO_YEAR) return;
  fleet.retiredMwByYear.set(year, (fleet.retiredMwByYear.get(year) ?? 0) + unit.capacityMw);
}

function findLastClosureYear(fleet: CoalFleet): number {
  return Math.max(NO_YEAR, ...fleet.retiredMwByYear.keys());
}

export const getCoalPhaseOut = oncePerDataset((dataset, currentYear: number): CoalPhaseOut => {
  const world = createFleet();
  const fleets: (CoalFleet | undefined)[] = [];
  forEachUnit(dataset, selectRows(dataset, ALL_COAL), (unit) => {
    const measures = listMeasures(unit, currentYear);
    addUnit(world, unit, measures);
    addUnit((fleets[unit.country] ??= createFleet()), unit, measures);
  });

  const countries = dataset.countries
    .flatMap((country, index) => {
      const fleet = fleets[index];
      if (!fleet) return [];
      const hasLeft = fleet.operatingMw + fleet.mothballedMw === 0;
      return { country, fleet, exitYear: (hasLeft && findLastClosureYear(fleet)) || null };
    })
    .sort(
      (a, b) =>
        b.fleet.operatingMw - a.fleet.operatingMw ||
        (b.exitYear ?? Infinity) - (a.exitYear ?? Infinity) ||
        (a.country.code < b.country.code ? -1 : 1),
    );
  const closureYears = yearsBetween(FIRST_CHART_YEAR, findLastClosureYear(world));
  return { world, countries, closureYears };
});

/** The countries that have or plan coal, by `measure`. Ties keep the order of `countries`. */
export function rankCoalCountries(
  { countries }: CoalPhaseOut,
  measure: CoalMeasure,
): CountryCoal[] {
  return countries
    .filter(
      ({ fleet }) =>
        fleet.operatingMw + fleet.mothballedMw + fleet.constructionMw + fleet.plannedMw > 0,
    )
    .sort(
      (a, b) => b.fleet[measure] - a.fleet[measure] || countries.indexOf(a) - countries.indexOf(b),
    );
}

/** The plants behind one measure of a country's `CoalFleet` or, without `countryCode`, the world's. */
export function listCoalPlants(
  dataset: Dataset,
  currentYear: number,
  measure: CoalMeasure,
  countryCode?: string,
): PlantAmount[] {
  return collectPlants(dataset, countryCode, (unit) =>
    listMeasures(unit, currentYear).includes(measure),
  );
}

/** The plants behind one year of `retiredMwByYear`. */
export function listRetiredCoalPlants(
  dataset: Dataset,
  year: number,
  countryCode?: string,
): PlantAmount[] {
  return collectPlants(dataset, countryCode, (unit) => getClosureYear(unit) === year);
}

function collectPlants(
  dataset: Dataset,
  countryCode: string | undefined,
  isIncluded: (unit: CountedUnit) => boolean,
): PlantAmount[] {
  const plants: PlantAmount[] = [];
  forEachUnit(dataset, selectRows(dataset, ALL_COAL), (unit) => {
    const isInScope = !countryCode || dataset.countries[unit.country].code === countryCode;
    if (isInScope && isIncluded(unit)) addPlantAmount(plants, unit.row, unit.capacityMw);
  });
  return plants;
}
