import { getAllRows } from '../dataset/allRows';
import type { Dataset } from '../dataset/dataset';
import { decodeYear } from '../dataset/plantReader';
import { getUnitTable } from '../dataset/unitTable';
import { ESTIMATED_CO2 } from '../model/factors';
import { getRetiredYear, type Plant, type Unit } from '../model/plant';
import { STATUS_PROFILES, STATUSES, type Status } from '../model/status';
import { createLruCache } from '../util/lruCache';
import { oncePer } from '../util/memo';
import { getChangedRowsByYear } from './changedRows';
import { createColumns, writeRows, type ProjectedColumns } from './projectedColumns';
import { getServiceYears } from './serviceYears';
import {
  createUnitSelector,
  EXCLUDED,
  hasAttributeCriteria,
  type UnitCriteria,
  type UnitSelector,
} from './unitSelection';

/** The columns of the full dataset take about 3 MB. */
const MAX_CACHED_PROJECTIONS = 4;

/** Below this share of all rows, projecting just those is faster than one step between years. */
const MAX_SPARSE_ROW_SHARE = 1 / 32;

/** The latest projection to a year, from which the next one is derived. */
interface YearProjection {
  statusKey: string;
  year: number;
  columns: ProjectedColumns;
}

const getColumnCache = oncePer((_: Dataset) =>
  createLruCache<ProjectedColumns>(MAX_CACHED_PROJECTIONS),
);
const latestYearProjections = new WeakMap<Dataset, YearProjection>();

/**
 * Returns a dataset with the same rows, in which each plant consists of only the units that meet
 * `criteria`. A plant with no such unit has `capacityMw` 0, and so may any plant outside `rows`.
 * The `units` table is not projected.
 */
export function projectDataset(
  dataset: Dataset,
  criteria: UnitCriteria,
  rows: readonly number[] = getAllRows(dataset),
): Dataset {
  const { statuses, year } = criteria;
  if (year === null && !hasAttributeCriteria(criteria)) {
    if (statuses.length === 0) return dataset;
    if (statuses.every((status) => STATUS_PROFILES[status].isOperating)) {
      return { ...dataset, plants: { ...dataset.plants, capacityMw: dataset.plants.operatingMw } };
    }
  }

  const selectUnit = createUnitSelector(dataset, criteria);
  const isSparse =
    hasAttributeCriteria(criteria) || rows.length < dataset.count * MAX_SPARSE_ROW_SHARE;
  const columns = isSparse
    ? projectRows(dataset, rows, selectUnit)
    : getColumnCache(dataset)(JSON.stringify([statuses, year]), () =>
        projectAllRows(dataset, criteria, selectUnit),
      );
  return createProjection(dataset, criteria, columns, selectUnit);
}

function projectRows(
  dataset: Dataset,
  rows: ArrayLike<number>,
  selectUnit: UnitSelector,
): ProjectedColumns {
  const columns = createColumns(dataset.count);
  writeRows(columns, dataset, rows, selectUnit);
  return columns;
}

/** The ascending rows that have a unit with one of `statuses`. */
function findRowsByUnitStatus(dataset: Dataset, statuses: readonly Status[]): Uint32Array {
  const { count, row, status } = getUnitTable(dataset);
  const isSelected = STATUSES.map((name) => statuses.includes(name));
  const rows = new Uint32Array(dataset.count);
  let rowCount = 0;
  for (let index = 0, lastRow = -1; index < count; index++) {
    if (!isSelected[status[index]] || row[index] === lastRow) continue;
    lastRow = row[index];
    rows[rowCount++] = lastRow;
  }
  return rows.subarray(0, rowCount);
}

/** Where only the year differs from the latest call, recomputes just the plants that change. */
function projectAllRows(
  dataset: Dataset,
  { statuses, year }: UnitCriteria,
  selectUnit: UnitSelector,
): ProjectedColumns {
  if (year === null)
    return projectRows(dataset, findRowsByUnitStatus(dataset, statuses), selectUnit);

  const statusKey = statuses.join();
  const latest = latestYearProjections.get(dataset);
  const columns =
    latest?.statusKey === statusKey
      ? deriveColumns(dataset, latest, year, selectUnit)
      : projectRows(dataset, getAllRows(dataset), selectUnit);
  latestYearProjections.set(dataset, { statusKey, year, columns });
  return columns;
}

function deriveColumns(
  dataset: Dataset,
  source: YearProjection,
  year: number,
  selectUnit: UnitSelector,
): ProjectedColumns {
  const columns = createColumns(dataset.count, source.columns);
  const earlierYear = Math.min(source.year, year);
  const laterYear = Math.max(source.year, year);
  getChangedRowsByYear(dataset).forEach((rows, changeYear) => {
    if (changeYear > earlierYear && changeYear <= laterYear) {
      writeRows(columns, dataset, rows, selectUnit);
    }
  });
  return columns;
}

function createProjection(
  dataset: Dataset,
  { year }: UnitCriteria,
  columns: ProjectedColumns,
  selectUnit: UnitSelector,
): Dataset {
  const { offsets } = getUnitTable(dataset);

  function projectUnit(unit: Unit, index: number): Unit[] {
    const statusIndex = selectUnit(index);
    if (statusIndex === EXCLUDED) return [];
    const status = STATUSES[statusIndex];
    if (status === unit.status) return [unit];
    const { isClosed } = STATUS_PROFILES[status];
    const retiredYear = isClosed ? getServiceYears(dataset).closeYear[index] : null;
    return [{ ...unit, status, retiredYear }];
  }

  function readPlant(row: number): Plant {
    const plant = dataset.plantAt(row);
    const operatingMw = columns.operatingMw[row];
    const units = plant.units.flatMap((unit, offset) => projectUnit(unit, offsets[row] + offset));
    // A source's CO₂ figure describes all of today's operating units and nothing else.
    const keepsCo2Basis = year === null && operatingMw === plant.operatingMw;
    return {
      ...plant,
      capacityMw: columns.capacityMw[row],
      operatingMw,
      sharedWith: plant.sharedWith && scaleShare(plant.sharedWith, row),
      status: STATUSES[columns.status[row]],
      technologies: [...new Set(units.flatMap((unit) => unit.technologies))],
      commissionYear: decodeYear(columns.commissionYear[row]),
      retiredYear: getRetiredYear(units),
      units,
      factors: keepsCo2Basis ? plant.factors : { ...plant.factors, ...ESTIMATED_CO2 },
    };
  }

  function scaleShare<Share extends { capacityMw: number }>(share: Share, row: number): Share {
    const scale = columns.capacityMw[row] / dataset.plants.capacityMw[row];
    return { ...share, capacityMw: share.capacityMw * scale };
  }

  return {
    ...dataset,
    plants: { ...dataset.plants, ...columns },
    borderShares: dataset.borderShares.map((share) => scaleShare(share, share.row)),
    plantAt: readPlant,
  };
}
