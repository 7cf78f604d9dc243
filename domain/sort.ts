import type { Dataset } from './dataset/dataset';
import { NO_YEAR } from './dataset/format';
import { unpackText } from './dataset/textColumn';
import { OPERATING } from './plant';
import { fold } from './search/fold';
import { co2TPerMw } from './totals';

export type SortKey = 'capacity' | 'co2' | 'age' | 'name';

export interface Sort {
  key: SortKey;
  /** Largest, most emitting, oldest or Z first. */
  descending: boolean;
}

/** The rows in order. Plants with no year, or no current CO₂, come last in either direction. */
export function sortRows(dataset: Dataset, rows: readonly number[], sort: Sort): readonly number[] {
  const { capacityMw, commissionYear, status, factors } = dataset.plants;
  const names = sort.key === 'name' ? unpackText(dataset.names) : [];
  const valueOf = {
    capacity: (row: number) => capacityMw[row],
    co2: (row: number) =>
      status[row] === OPERATING ? capacityMw[row] * co2TPerMw(dataset)[factors[row]] : null,
    age: (row: number) => (commissionYear[row] === NO_YEAR ? null : -commissionYear[row]),
    name: (row: number) => fold(names[row]),
  }[sort.key];
  return rows
    .map((row) => ({ row, value: valueOf(row) }))
    .sort(({ value: a }, { value: b }) => {
      if (a === null || b === null) return Number(a === null) - Number(b === null);
      return a === b ? 0 : a < b === sort.descending ? 1 : -1;
    })
    .map(({ row }) => row);
}
