import type { Dataset } from '../dataset/dataset';
import { NO_YEAR, type UnitRow } from '../dataset/format';
import { getUnitTable } from '../dataset/unitTable';
import { FUEL_PROFILES, FUELS } from '../model/fuels';
import { STATUSES, type Status } from '../model/status';
import { oncePer } from '../util/memo';

export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2050;

/** A year that no timeline reaches. */
export const NEVER = 9999;

/** How long after the release a unit runs that is already past its closing year. */
export const OVERDUE_EXTENSION_YEARS = 5;

/** How long after the release an undated unit starts. */
export const CONSTRUCTION_LEAD_YEARS = 3;
export const PLANNED_LEAD_YEARS = 6;

/** A unit is in service at the end of each year from `openYear` to `closeYear - 1`. */
interface ServiceYears {
  openYear: number;
  closeYear: number;
}

type UnitYears = Pick<UnitRow, 'startYear' | 'retiredYear' | 'announcedYear'>;
type ServiceRule = (unit: UnitYears, releaseYear: number, lifeYears: number) => ServiceYears;

const NEVER_IN_SERVICE: ServiceYears = { openYear: NEVER, closeYear: NEVER };

function createUnbuiltRule(leadYears: number): ServiceRule {
  return ({ startYear, announcedYear }, releaseYear, lifeYears) => {
    const openYear =
      startYear === NO_YEAR ? releaseYear + leadYears : Math.max(startYear, releaseYear + 1);
    return { openYear, closeYear: announcedYear > openYear ? announcedYear : openYear + lifeYears };
  };
}

// Nothing opens or closes in the rest of the release year, so its fleet equals the listed one.
const SERVICE_RULES: Record<Status, ServiceRule> = {
  operating({ startYear, announcedYear }, releaseYear, lifeYears) {
    const openYear = startYear === NO_YEAR ? releaseYear : Math.min(startYear, releaseYear);
    const dueYear = announcedYear === NO_YEAR ? openYear + lifeYears : announcedYear;
    const isOverdue = dueYear <= releaseYear;
    return { openYear, closeYear: isOverdue ? releaseYear + OVERDUE_EXTENSION_YEARS : dueYear };
  },
  construction: createUnbuiltRule(CONSTRUCTION_LEAD_YEARS),
  planned: createUnbuiltRule(PLANNED_LEAD_YEARS),
  // The sources do not date mothballing, so the unit counts until the release.
  mothballed: ({ startYear }, releaseYear) =>
    startYear === NO_YEAR ? NEVER_IN_SERVICE : { openYear: startYear, closeYear: releaseYear },
  retired({ startYear, retiredYear }, releaseYear) {
    if (retiredYear === NO_YEAR) return NEVER_IN_SERVICE;
    const closeYear = Math.min(retiredYear, releaseYear);
    return { openYear: startYear === NO_YEAR ? NEVER : startYear, closeYear };
  },
  other: () => NEVER_IN_SERVICE,
};

export function getReleaseYear({ publishedDate }: Pick<Dataset, 'publishedDate'>): number {
  return Number(publishedDate.slice(0, 4));
}

/** Indexed like the dataset's `UnitTable`. */
export type ServiceYearColumns = Record<keyof ServiceYears, ArrayLike<number>>;

/** `lifeYearsByFuel` is indexed like `FUELS`. */
export function computeServiceYears(
  dataset: Dataset,
  lifeYearsByFuel: readonly number[],
): ServiceYearColumns {
  const { count, row, status, startYear, retiredYear, announcedYear } = getUnitTable(dataset);
  const { fuel } = dataset.plants;
  const releaseYear = getReleaseYear(dataset);
  const rules = STATUSES.map((name) => SERVICE_RULES[name]);
  const openYear = new Uint16Array(count);
  const closeYear = new Uint16Array(count);
  // One object serves every unit, because Hermes allocates slowly.
  const unit: UnitYears = { startYear: NO_YEAR, retiredYear: NO_YEAR, announcedYear: NO_YEAR };
  for (let index = 0; index < count; index++) {
    unit.startYear = startYear[index];
    unit.retiredYear = retiredYear[index];
    unit.announcedYear = announcedYear[index];
    const years = rules[status[index]](unit, releaseYear, lifeYearsByFuel[fuel[row[index]]]);
    openYear[index] = years.openYear;
    closeYear[index] = years.closeYear;
  }
  return { openYear, closeYear };
}

/** Service years at each fuel's typical life. */
export const getServiceYears = oncePer((dataset: Dataset) =>
  computeServiceYears(
    dataset,
    FUELS.map((fuel) => FUEL_PROFILES[fuel].typicalLifetimeYears),
  ),
);
