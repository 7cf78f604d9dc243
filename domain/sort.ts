import type { Dataset } from './dataset/dataset';
import { NO_YEAR } from './dataset/format';
import { OPERATING } from './plant';
import { foldedTextReader } from './search/textIndex';
import { co2TPerMw } from './totals';

export type SortKey = 'capacity' | 'co2' | 'age' | 'name';

export interface Sort {
  key: SortKey;
  /** Largest, most emitting, oldest or Z first. */
  descending: boolean;
}

/**
 * The rows in order. Plants with no year, or no current CO₂, come last in either direction, and of
 * plants with the same year or CO₂ the largest comes first.
 */
export function sortRows(
  dataset: Dataset,
  rows: readonly number[],
  { key, descending }: Sort,
): readonly number[] {
  const { capacityMw, commissionYear, status, factors } = dataset.plants;
  const sign = descending ? -1 : 1;
  const largestFirst = (): number[] => sortBy(rows, (row) => -capacityMw[row], ascending);

  switch (key) {
    case 'capacity':
      return sortBy(rows, (row) => sign * capacityMw[row], ascending);
    case 'co2': {
      const ratesT = co2TPerMw(dataset);
      const co2Of = (row: number): number =>
        status[row] === OPERATING ? sign * capacityMw[row] * ratesT[factors[row]] : Infinity;
      return sortBy(largestFirst(), co2Of, ascending);
    }
    case 'age': {
      const ageOf = (row: number): number =>
        commissionYear[row] === NO_YEAR ? Infinity : -sign * commissionYear[row];
      return sortBy(largestFirst(), ageOf, ascending);
    }
    case 'name':
      return descending ? sortByName(dataset, rows).reverse() : sortByName(dataset, rows);
  }
}

/** Appends each row to its name, because a string sort without a comparator runs in native code. */
function sortByName({ names }: Dataset, rows: readonly number[]): number[] {
  const readFoldedName = foldedTextReader(names);
  const sortKeys = rows.map((row) => `${readFoldedName(row)}\n${row}`).sort();
  return sortKeys.map((key) => Number(key.slice(key.indexOf('\n') + 1)));
}

function ascending(values: number[]): number[] {
  return values.sort((a, b) => a - b);
}

/** A stable counting sort. Plants share few distinct values, and only those are compared. */
function sortBy<Value>(
  rows: readonly number[],
  valueOf: (row: number) => Value,
  inOrder: (values: Value[]) => Value[],
): number[] {
  const count = rows.length;
  const buckets = new Map<Value, number>();
  const bucketAt = new Uint32Array(count);
  const sizes = new Uint32Array(count);
  for (let at = 0; at < count; at++) {
    const value = valueOf(rows[at]);
    let bucket = buckets.get(value);
    if (bucket === undefined) buckets.set(value, (bucket = buckets.size));
    bucketAt[at] = bucket;
    sizes[bucket]++;
  }

  const nextPlace = new Uint32Array(buckets.size);
  let place = 0;
  inOrder(Array.from(buckets.keys())).forEach((value) => {
    const bucket = buckets.get(value) as number;
    nextPlace[bucket] = place;
    place += sizes[bucket];
  });

  const sorted = new Array<number>(count);
  for (let at = 0; at < count; at++) sorted[nextPlace[bucketAt[at]]++] = rows[at];
  return sorted;
}
