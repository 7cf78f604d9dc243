import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { yearsInService } from '../emissions/emissions';
import { getCo2TPerMw } from '../emissions/rates';
import { OPERATING, STATUS_PROFILES, STATUSES } from '../model/status';
import { getReleaseYear } from '../timeline/serviceYears';
import { sortByName } from './nameOrder';

export type SortKey = 'capacity' | 'co2' | 'age' | 'name';

export interface Sort {
  key: SortKey;
  /** Largest, most emitting, oldest or Z first. */
  descending: boolean;
}

/**
 * The rows in order. Plants with no age, or no current CO₂, come last in either direction, and of
 * plants with the same age or CO₂ the largest comes first. Ages are those in `year`, or at closure.
 */
export function sortRows(
  dataset: Dataset,
  rows: readonly number[],
  { key, descending }: Sort,
  year = getReleaseYear(dataset),
): readonly number[] {
  const { capacityMw, operatingMw, commissionYear, status, factors } = dataset.plants;
  const sign = descending ? -1 : 1;
  const largestFirst = (): number[] => sortByNumber(rows, (row) => -capacityMw[row]);

  switch (key) {
    case 'capacity':
      return sortByNumber(rows, (row) => sign * capacityMw[row]);
    case 'co2': {
      const ratesT = getCo2TPerMw(dataset);
      const getCo2Key = (row: number): number =>
        operatingMw[row] > 0 ? sign * operatingMw[row] * ratesT[factors[row]] : Infinity;
      return sortByNumber(largestFirst(), getCo2Key);
    }
    case 'age': {
      const getAgeKey = (row: number): number => {
        const { isCommissioned } = STATUS_PROFILES[STATUSES[status[row]]];
        if (!isCommissioned || commissionYear[row] === NO_YEAR) return Infinity;
        if (status[row] === OPERATING) return sign * (year - commissionYear[row]);
        // Closing years are in no plant column, and few plants have one.
        const ageYears = yearsInService(dataset.plantAt(row), year);
        return ageYears === null ? Infinity : sign * ageYears;
      };
      return sortByNumber(largestFirst(), getAgeKey);
    }
    case 'name':
      return descending ? sortByName(dataset, rows).reverse() : sortByName(dataset, rows);
  }
}

/** A stable counting sort. Plants share few distinct values, and only those are compared. */
function sortByNumber(rows: readonly number[], getValue: (row: number) => number): number[] {
  const count = rows.length;
  const buckets = new Map<number, number>();
  const bucketByIndex = new Uint32Array(count);
  const sizes = new Uint32Array(count);
  for (let index = 0; index < count; index++) {
    const value = getValue(rows[index]);
    let bucket = buckets.get(value);
    if (bucket === undefined) buckets.set(value, (bucket = buckets.size));
    bucketByIndex[index] = bucket;
    sizes[bucket]++;
  }

  const nextOffsets = new Uint32Array(buckets.size);
  let offset = 0;
  const sortedValues = Array.from(buckets.keys()).sort((a, b) => a - b);
  sortedValues.forEach((value) => {
    const bucket = buckets.get(value) as number;
    nextOffsets[bucket] = offset;
    offset += sizes[bucket];
  });

  const sorted = new Array<number>(count);
  for (let index = 0; index < count; index++) {
    sorted[nextOffsets[bucketByIndex[index]]++] = rows[index];
  }
  return sorted;
}
