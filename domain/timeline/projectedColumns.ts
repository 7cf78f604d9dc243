import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { getUnitTable } from '../dataset/unitTable';
import { OPERATING, STATUS_PROFILES, STATUSES } from '../model/status';
import { removeFloatNoise } from '../util/sum';
import { EXCLUDED, type UnitSelector } from './unitSelection';

const PRECEDENCES = STATUSES.map((status) => STATUS_PROFILES[status].precedence);

/** The plant columns that depend on which units are selected. */
export interface ProjectedColumns {
  capacityMw: Float64Array;
  operatingMw: Float64Array;
  status: Uint8Array;
  commissionYear: Uint16Array;
}

/** Returns a copy of `source` or, without one, columns in which no plant has any capacity. */
export function createColumns(rowCount: number, source?: ProjectedColumns): ProjectedColumns {
  const columns = {
    capacityMw: new Float64Array(rowCount),
    operatingMw: new Float64Array(rowCount),
    status: new Uint8Array(rowCount),
    commissionYear: new Uint16Array(rowCount),
  };
  if (source) {
    columns.capacityMw.set(source.capacityMw);
    columns.operatingMw.set(source.operatingMw);
    columns.status.set(source.status);
    columns.commissionYear.set(source.commissionYear);
  }
  return columns;
}

/** Overwrites `rows` of the columns with the sums of their selected units. */
export function writeRows(
  { capacityMw, operatingMw, status, commissionYear }: ProjectedColumns,
  dataset: Dataset,
  rows: ArrayLike<number>,
  selectUnit: UnitSelector,
): void {
  const { offsets, capacityMw: unitMw, startYear } = getUnitTable(dataset);
  for (let rowIndex = 0, rowCount = rows.length; rowIndex < rowCount; rowIndex++) {
    const row = rows[rowIndex];
    let unitCount = 0;
    let totalMw = 0;
    let totalOperatingMw = 0;
    let plantStatus = OPERATING;
    let firstYear = NO_YEAR;
    for (let index = offsets[row], end = offsets[row + 1]; index < end; index++) {
      const unitStatus = selectUnit(index);
      if (unitStatus === EXCLUDED) continue;
      totalMw += unitMw[index];
      if (unitStatus === OPERATING) totalOperatingMw += unitMw[index];
      if (unitCount++ === 0 || PRECEDENCES[unitStatus] < PRECEDENCES[plantStatus]) {
        plantStatus = unitStatus;
      }
      const year = startYear[index];
      if (firstYear === NO_YEAR || (year !== NO_YEAR && year < firstYear)) firstYear = year;
    }
    capacityMw[row] = unitCount > 1 ? removeFloatNoise(totalMw) : totalMw;
    operatingMw[row] = unitCount > 1 ? removeFloatNoise(totalOperatingMw) : totalOperatingMw;
    status[row] = plantStatus;
    commissionYear[row] = firstYear;
  }
}
