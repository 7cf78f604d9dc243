import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { getUnitTable } from '../dataset/unitTable';
import { OPERATING, STATUSES, type Status } from '../model/status';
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

const PLANNED = STATUSES.indexOf('planned');
const MOTHBALLED = STATUSES.indexOf('mothballed');
const RETIRED = STATUSES.indexOf('retired');

/** For each unit of the dataset's `UnitTable`, its status index under `criteria`, or `EXCLUDED`. */
export function selectUnits(dataset: Dataset, criteria: UnitCriteria): Uint8Array {
  const { technologies, commissionYear } = criteria;
  const { count, technologySet, startYear } = getUnitTable(dataset);
  const statuses = selectByStatus(dataset, criteria);

  if (technologies.length > 0) {
    const isAllowed = dataset.technologySets.map((set) =>
      set.some((technology) => technologies.includes(technology)),
    );
    for (let index = 0; index < count; index++) {
      if (!isAllowed[technologySet[index]]) statuses[index] = EXCLUDED;
    }
  }
  if (!isOpenRange(commissionYear)) {
    const minYear = Math.max(commissionYear.min ?? 0, NO_YEAR + 1);
    const maxYear = commissionYear.max ?? Infinity;
    for (let index = 0; index < count; index++) {
      if (startYear[index] < minYear || startYear[index] > maxYear) statuses[index] = EXCLUDED;
    }
  }
  return statuses;
}

function selectByStatus(dataset: Dataset, { statuses: names, year }: UnitCriteria): Uint8Array {
  const { count, row, status } = getUnitTable(dataset);
  const statuses =
    year === null
      ? new Uint8Array(status)
      : computeStatusesInYear(dataset, year, names.includes('planned'));

  if (names.length === 0 && year === null) {
    const plantStatus = dataset.plants.status;
    for (let index = 0; index < count; index++) {
      if (statuses[index] !== plantStatus[row[index]]) statuses[index] = EXCLUDED;
    }
    return statuses;
  }
  const allowedNames = names.length > 0 ? names : [STATUSES[OPERATING]];
  const isAllowed = STATUSES.map((name) => allowedNames.includes(name));
  for (let index = 0; index < count; index++) {
    if (!isAllowed[statuses[index]]) statuses[index] = EXCLUDED;
  }
  return statuses;
}

function computeStatusesInYear(
  dataset: Dataset,
  year: number,
  includesPlanned: boolean,
): Uint8Array {
  const { count, status } = getUnitTable(dataset);
  const { openYear, closeYear } = getServiceYears(dataset);
  const isHistory = year < getReleaseYear(dataset);
  const statuses = new Uint8Array(count).fill(EXCLUDED);
  for (let index = 0; index < count; index++) {
    const listedStatus = status[index];
    if (listedStatus === PLANNED && !includesPlanned) continue;
    if (year >= closeYear[index]) {
      statuses[index] = listedStatus === MOTHBALLED ? MOTHBALLED : RETIRED;
    } else if (year >= openYear[index]) {
      statuses[index] = OPERATING;
    } else if (!isHistory) {
      statuses[index] = listedStatus;
    }
  }
  return statuses;
}
