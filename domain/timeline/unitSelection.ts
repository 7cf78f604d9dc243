import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { getUnitTable } from '../dataset/unitTable';
import { MOTHBALLED, OPERATING, PLANNED, RETIRED, STATUSES, type Status } from '../model/status';
import { isOpenRange, type Range } from '../util/range';
import { getReleaseYear, getServiceYears } from './serviceYears';

/** The groups of a filter that select units. */
export interface UnitCriteria {
  /** Empty selects the units of each plant's own status or, with a `year`, those in service. */
  statuses: Status[];
  /**
   * Null is the fleet as listed. Otherwise `statuses` apply at the end of that year, and planned
   * units take part only if `statuses` names them.
   */
  year: number | null;
  technologies: string[];
  /** With either end set, units of unknown start year are left out. */
  commissionYear: Range;
}

/** Stands in for the status index of a unit that is not selected. */
export const EXCLUDED = 255;

/** Takes an index of the dataset's `UnitTable`, and returns the unit's status index or `EXCLUDED`. */
export type UnitSelector = (unitIndex: number) => number;

/** Whether `criteria` select by more than status and year. */
export function hasAttributeCriteria({ technologies, commissionYear }: UnitCriteria): boolean {
  return technologies.length > 0 || !isOpenRange(commissionYear);
}

export function createUnitSelector(dataset: Dataset, criteria: UnitCriteria): UnitSelector {
  const { statuses, year, technologies, commissionYear } = criteria;
  const selectByStatus =
    year === null
      ? createListedSelector(dataset, statuses)
      : createYearSelector(dataset, statuses, year);
  if (!hasAttributeCriteria(criteria)) return selectByStatus;

  const { technologySet, startYear } = getUnitTable(dataset);
  const isSetAllowed = dataset.technologySets.map(
    (set) => technologies.length === 0 || set.some((name) => technologies.includes(name)),
  );
  const minYear = isOpenRange(commissionYear)
    ? NO_YEAR
    : Math.max(commissionYear.min ?? 0, NO_YEAR + 1);
  const maxYear = commissionYear.max ?? Infinity;
  return (index) =>
    startYear[index] >= minYear && startYear[index] <= maxYear && isSetAllowed[technologySet[index]]
      ? selectByStatus(index)
      : EXCLUDED;
}

/** Maps each status index to itself if `statuses` has that status, and else to `EXCLUDED`. */
function createStatusMask(statuses: readonly Status[]): number[] {
  return STATUSES.map((name, index) => (statuses.includes(name) ? index : EXCLUDED));
}

function createListedSelector(dataset: Dataset, statuses: readonly Status[]): UnitSelector {
  const { row, status } = getUnitTable(dataset);
  const plantStatus = dataset.plants.status;
  const mask = createStatusMask(statuses);
  if (statuses.length > 0) return (index) => mask[status[index]];
  return (index) => (status[index] === plantStatus[row[index]] ? status[index] : EXCLUDED);
}

function createYearSelector(
  dataset: Dataset,
  statuses: readonly Status[],
  year: number,
): UnitSelector {
  const { status } = getUnitTable(dataset);
  const { openYear, closeYear } = getServiceYears(dataset);
  const mask = createStatusMask(statuses.length > 0 ? statuses : ['operating']);
  const includesPlanned = statuses.includes('planned');
  const isHistory = year < getReleaseYear(dataset);
  return (index) => {
    const listedStatus = status[index];
    if (listedStatus === PLANNED && !includesPlanned) return EXCLUDED;
    if (year >= closeYear[index]) return mask[listedStatus === MOTHBALLED ? MOTHBALLED : RETIRED];
    if (year >= openYear[index]) return mask[OPERATING];
    // The sources do not say when construction or planning began.
    return isHistory ? EXCLUDED : mask[listedStatus];
  };
}
