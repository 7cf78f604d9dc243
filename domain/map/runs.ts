import { lowerBound } from '../dataset/columns';

/** Indexes into a list of rows, from `start` up to but not including `end`. */
export interface Run {
  start: number;
  end: number;
}

export function countIndexes(runs: readonly Run[]): number {
  let count = 0;
  for (let index = 0; index < runs.length; index++) count += runs[index].end - runs[index].start;
  return count;
}

export function listIndexes(runs: readonly Run[]): number[] {
  const indexes: number[] = [];
  runs.forEach(({ start, end }) => {
    for (let index = start; index < end; index++) indexes.push(index);
  });
  return indexes;
}

/** The parts of `run` around `excludedIndexes`, which must ascend. */
export function excludeIndexes({ start, end }: Run, excludedIndexes: readonly number[]): Run[] {
  const runs: Run[] = [];
  for (let offset = lowerBound(excludedIndexes, start); excludedIndexes[offset] < end; offset++) {
    const excluded = excludedIndexes[offset];
    if (start < excluded) runs.push({ start, end: excluded });
    start = excluded + 1;
  }
  if (start < end) runs.push({ start, end });
  return runs;
}
