import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { getUnitTable } from '../dataset/unitTable';
import { FUELS } from '../model/fuels';
import { STATUS_PROFILES, type Status } from '../model/status';
import { DEFAULT_FILTER } from '../query/filter';
import { retirementYearOf } from '../timeline/retirement';
import { createUnitSelector, EXCLUDED } from '../timeline/unitSelection';
import { listDirectUnits, listHeldUnits, type HeldUnit } from './heldUnits';

const AGING_HORIZON_YEARS = 10;

/** A part of what a company holds. Each total on its page is one subset, and opens its plants. */
export type SubsetId =
  Exclude<Status, 'other'> | 'direct' | 'assumed' | 'announced' | 'overdue' | 'aging';

export interface Subset {
  label: string;
  /** Says what the subset rests on, where its label does not. */
  note?: string;
  /** As in a filter: empty selects the units of each plant's own status. */
  statuses: Status[];
  listUnits?: typeof listHeldUnits;
  /** Null leaves the unit out. */
  getClosingYear?(dataset: Dataset, unit: HeldUnit, currentYear: number): number | null;
}

function createStatusSubset(status: Status): Subset {
  return { label: STATUS_PROFILES[status].label, statuses: [status] };
}

export const SUBSETS: Record<SubsetId, Subset> = {
  operating: createStatusSubset('operating'),
  construction: createStatusSubset('construction'),
  planned: createStatusSubset('planned'),
  mothballed: createStatusSubset('mothballed'),
  retired: createStatusSubset('retired'),
  direct: { label: 'Held directly', statuses: ['operating'], listUnits: listDirectUnits },
  assumed: {
    label: 'Assumed shares',
    note: 'split equally',
    statuses: ['operating'],
    listUnits: listAssumedUnits,
  },
  announced: {
    label: 'Announced to close',
    statuses: ['operating'],
    getClosingYear: getUpcomingYear,
  },
  overdue: {
    label: 'Announced date passed',
    note: 'not listed as closed',
    statuses: ['operating'],
    getClosingYear: getPassedYear,
  },
  aging: {
    label: 'At the end of typical life',
    note: `${AGING_HORIZON_YEARS}-year estimate`,
    statuses: ['operating'],
    getClosingYear: getAgingYear,
  },
};

export interface SubsetUnit extends HeldUnit {
  /** Set in a subset of closures. */
  closingYear?: number;
}

export function listStatusUnits(
  dataset: Dataset,
  name: string,
  { statuses, listUnits = listHeldUnits }: Pick<Subset, 'statuses' | 'listUnits'>,
): HeldUnit[] {
  const selectUnit = createUnitSelector(dataset, { ...DEFAULT_FILTER, statuses });
  return listUnits(dataset, name).filter(({ unitIndex }) => selectUnit(unitIndex) !== EXCLUDED);
}

export function listSubsetUnits(
  dataset: Dataset,
  name: string,
  subset: Subset,
  currentYear: number,
): SubsetUnit[] {
  const { getClosingYear } = subset;
  const units = listStatusUnits(dataset, name, subset);
  if (!getClosingYear) return units;
  return units.flatMap((unit) => {
    const closingYear = getClosingYear(dataset, unit, currentYear);
    return closingYear === null ? [] : { ...unit, closingYear };
  });
}

/** Keeps only the part of each share that comes from an equal split. */
function listAssumedUnits(dataset: Dataset, name: string): HeldUnit[] {
  return listHeldUnits(dataset, name)
    .filter(({ fraction, statedFraction }) => fraction > statedFraction)
    .map((unit) => ({ ...unit, fraction: unit.fraction - unit.statedFraction, statedFraction: 0 }));
}

function getUpcomingYear(dataset: Dataset, unit: HeldUnit, currentYear: number): number | null {
  const year = getUnitTable(dataset).announcedYear[unit.unitIndex];
  return year >= currentYear ? year : null;
}

function getPassedYear(dataset: Dataset, unit: HeldUnit, currentYear: number): number | null {
  const year = getUnitTable(dataset).announcedYear[unit.unitIndex];
  return year !== NO_YEAR && year < currentYear ? year : null;
}

/** The end of the unit's typical life, if that is within the horizon and no date is announced. */
function getAgingYear(
  dataset: Dataset,
  { row, unitIndex }: HeldUnit,
  currentYear: number,
): number | null {
  const { startYear, announcedYear } = getUnitTable(dataset);
  if (announcedYear[unitIndex] !== NO_YEAR || startYear[unitIndex] === NO_YEAR) return null;
  const year = retirementYearOf(FUELS[dataset.plants.fuel[row]], startYear[unitIndex]);
  return year <= currentYear + AGING_HORIZON_YEARS ? year : null;
}
