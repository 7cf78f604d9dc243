import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { getUnitTable } from '../dataset/unitTable';
import { formatPower } from '../format/format';
import type { Fuel } from '../model/fuels';
import { STATUS_PROFILES, STATUSES } from '../model/status';
import { createUnitSelector, EXCLUDED } from '../timeline/unitSelection';
import { isOpenRange } from '../util/range';
import type { Filter } from './filter';
import { selectPlants, selectWholePlants } from './selection';

/** The sources list no earlier closure of an oil or gas unit. */
export const FIRST_OIL_AND_GAS_CLOSURE_YEAR = 2020;

const COMMISSIONED_STATUSES = STATUSES.filter((status) => STATUS_PROFILES[status].isCommissioned);
const IS_CLOSED = STATUSES.map((status) => STATUS_PROFILES[status].isClosed);

/**
 * The MW that past years leave out: commissioned units with no start year, or closed in an unknown
 * year. The statuses and the year of `filter` are ignored.
 */
export function computeUndatedMw(dataset: Dataset, filter: Filter): number {
  const commissioned: Filter = { ...filter, year: null, statuses: COMMISSIONED_STATUSES };
  // Only a capacity range needs the projection of every unit.
  const select = isOpenRange(filter.capacityMw) ? selectWholePlants : selectPlants;
  const { rows, sideFractions } = select(dataset, commissioned);
  const selectUnit = createUnitSelector(dataset, commissioned);
  const { offsets, capacityMw, status, startYear, retiredYear } = getUnitTable(dataset);

  let undatedMw = 0;
  for (let rowIndex = 0, rowCount = rows.length; rowIndex < rowCount; rowIndex++) {
    const row = rows[rowIndex];
    for (let index = offsets[row], end = offsets[row + 1]; index < end; index++) {
      const isUndated =
        startYear[index] === NO_YEAR ||
        (IS_CLOSED[status[index]] && retiredYear[index] === NO_YEAR);
      if (isUndated && selectUnit(index) !== EXCLUDED) {
        undatedMw += capacityMw[index] * (sideFractions.get(row) ?? 1);
      }
    }
  }
  return undatedMw;
}

/** Says what the fleet at the end of a past `year` lacks. Empty `fuels` means all. */
export function describeHistoryGaps(
  fuels: readonly Fuel[],
  year: number,
  undatedMw: number,
): string {
  const hasOilOrGas = fuels.length === 0 || fuels.includes('oil') || fuels.includes('gas');
  const gaps = undatedMw > 0 ? [`${formatPower(undatedMw)} undated`] : [];
  if (hasOilOrGas && year + 1 < FIRST_OIL_AND_GAS_CLOSURE_YEAR) {
    gaps.push(`oil and gas closed before ${FIRST_OIL_AND_GAS_CLOSURE_YEAR}`);
  }
  return gaps.length > 0 ? `Omits ${gaps.join(', and ')}` : 'Every listed unit is dated';
}
