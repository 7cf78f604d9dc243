import type { Dataset } from '../dataset/dataset';
import type { UnitRow } from '../dataset/format';
import { getUnitTable } from '../dataset/unitTable';
import { DEFAULT_FILTER } from './filter';
import { selectRows } from './selection';

// Both walks take rows that ascend.

/** A unit, with only the part of its capacity that belongs to `country`. */
export interface CountedUnit extends Omit<UnitRow, 'technologySet'> {
  country: number;
}

export function operatingRows(dataset: Dataset): readonly number[] {
  return selectRows(dataset, DEFAULT_FILTER);
}

/** Visits each plant with its country, and a binational one twice, with each side's fraction of it. */
export function forEachSide(
  { plants, borderShares }: Dataset,
  rows: readonly number[],
  visit: (row: number, country: number, fraction: number) => void,
): void {
  const { country, capacityMw } = plants;
  const shares = [...borderShares].sort((a, b) => a.row - b.row);
  let at = 0;
  const visitWholeBefore = (end: number): void => {
    for (; rows[at] < end; at++) visit(rows[at], country[rows[at]], 1);
  };
  for (const share of shares) {
    visitWholeBefore(share.row);
    if (rows[at] !== share.row) continue;
    const fraction = share.capacityMw / capacityMw[share.row];
    visit(share.row, country[share.row], 1 - fraction);
    visit(share.row, share.country, fraction);
    at++;
  }
  visitWholeBefore(Infinity);
}

/** Visits the units, of any status, of each side of each plant. */
export function forEachUnit(
  dataset: Dataset,
  rows: readonly number[],
  visit: (unit: CountedUnit) => void,
): void {
  const { offsets, capacityMw, status, startYear, retiredYear, announcedYear } =
    getUnitTable(dataset);
  forEachSide(dataset, rows, (row, country, fraction) => {
    for (let index = offsets[row], end = offsets[row + 1]; index < end; index++) {
      visit({
        row,
        country,
        capacityMw: capacityMw[index] * fraction,
        status: status[index],
        startYear: startYear[index],
        retiredYear: retiredYear[index],
        announcedYear: announcedYear[index],
      });
    }
  });
}
