import { oncePer } from '../util/memo';
import type { Dataset } from './dataset';
import type { UnitRow } from './format';

/** Every unit of every plant in row order, including the implied units that the file omits. */
export interface UnitTable extends Record<keyof UnitRow, ArrayLike<number>> {
  count: number;
  /** The units of a row have the indexes from `offsets[row]` up to `offsets[row + 1]`. */
  offsets: ArrayLike<number>;
}

function countDistinctRows(ascendingRows: ArrayLike<number>): number {
  let distinctCount = 0;
  for (let index = 0, count = ascendingRows.length; index < count; index++) {
    if (ascendingRows[index] !== ascendingRows[index + 1]) distinctCount++;
  }
  return distinctCount;
}

/** Built on first use, because the default map view needs no units. */
export const getUnitTable = oncePer(({ count: plantCount, plants, units }: Dataset): UnitTable => {
  const count = plantCount + units.row.length - countDistinctRows(units.row);
  const offsets = new Uint32Array(plantCount + 1);
  const unitRow = new Uint32Array(count);
  const capacityMw = new Float64Array(count);
  const status = new Uint8Array(count);
  const technologySet = new Uint16Array(count);
  const startYear = new Uint16Array(count);
  const retiredYear = new Uint16Array(count);
  const announcedYear = new Uint16Array(count);

  // Hermes repeats each property lookup, and most plants are one implied unit.
  const storedRow = units.row;
  const { capacityMw: plantMw, status: plantStatus, commissionYear } = plants;
  const plantTechnologySet = plants.technologySet;
  for (let row = 0, index = 0, stored = 0; row < plantCount; row++) {
    if (storedRow[stored] !== row) {
      unitRow[index] = row;
      capacityMw[index] = plantMw[row];
      status[index] = plantStatus[row];
      technologySet[index] = plantTechnologySet[row];
      startYear[index] = commissionYear[row];
      index++;
    }
    for (; storedRow[stored] === row; stored++, index++) {
      unitRow[index] = row;
      capacityMw[index] = units.capacityMw[stored];
      status[index] = units.status[stored];
      technologySet[index] = units.technologySet[stored];
      startYear[index] = units.startYear[stored];
      retiredYear[index] = units.retiredYear[stored];
      announcedYear[index] = units.announcedYear[stored];
    }
    offsets[row + 1] = index;
  }
  return {
    count,
    offsets,
    row: unitRow,
    capacityMw,
    status,
    technologySet,
    startYear,
    retiredYear,
    announcedYear,
  };
});
