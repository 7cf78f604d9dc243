import { FUELS } from '../model/fuels';
import type { Run } from './runs';

const BLOCK_SIZE = 16;

/** Answers questions about runs of rows from per-block results, and reads only a run's ends by row. */
export interface WeightIndex {
  /** Indexed like `FUELS`. The next call overwrites it, because Hermes allocates typed arrays slowly. */
  sumByFuel(runs: readonly Run[]): ArrayLike<number>;
  /** The index of the first heaviest plant of a run that is not empty. */
  findHeaviest(run: Run): number;
}

/** `weights` and `fuels` are indexed by row. */
export function createWeightIndex(
  rows: readonly number[],
  weights: ArrayLike<number>,
  fuels: ArrayLike<number>,
): WeightIndex {
  const fuelCount = FUELS.length;
  const { prefixSums, heaviestByBlock } = summarizeBlocks(rows, weights, fuels);
  const sums = new Float64Array(fuelCount);

  function addRun({ start, end }: Run): void {
    if (end - start < 2 * BLOCK_SIZE) return addRows(sums, rows, weights, fuels, start, end);
    const firstBlock = Math.ceil(start / BLOCK_SIZE);
    const lastBlock = Math.floor(end / BLOCK_SIZE);
    addRows(sums, rows, weights, fuels, start, firstBlock * BLOCK_SIZE);
    addRows(sums, rows, weights, fuels, lastBlock * BLOCK_SIZE, end);
    const firstOffset = firstBlock * fuelCount;
    const lastOffset = lastBlock * fuelCount;
    for (let fuel = 0; fuel < fuelCount; fuel++) {
      sums[fuel] += prefixSums[lastOffset + fuel] - prefixSums[firstOffset + fuel];
    }
  }

  return {
    sumByFuel(runs) {
      sums.fill(0);
      for (let index = 0; index < runs.length; index++) addRun(runs[index]);
      return sums;
    },
    findHeaviest: (run) => findHeaviest(rows, weights, heaviestByBlock, run),
  };
}

// Hermes reads a parameter faster than a variable of an outer scope, so the hot loops take theirs.
function addRows(
  sums: Float64Array,
  rows: readonly number[],
  weights: ArrayLike<number>,
  fuels: ArrayLike<number>,
  start: number,
  end: number,
): void {
  for (let index = start; index < end; index++) {
    const row = rows[index];
    sums[fuels[row]] += weights[row];
  }
}

function summarizeBlocks(
  rows: readonly number[],
  weights: ArrayLike<number>,
  fuels: ArrayLike<number>,
): { prefixSums: Float64Array; heaviestByBlock: Uint32Array } {
  const blockCount = Math.floor(rows.length / BLOCK_SIZE);
  const sums = new Float64Array(FUELS.length);
  const prefixSums = new Float64Array((blockCount + 1) * FUELS.length);
  const heaviestByBlock = new Uint32Array(blockCount);
  for (let block = 0, index = 0; block < blockCount; block++) {
    let maxWeight = -1;
    for (const end = index + BLOCK_SIZE; index < end; index++) {
      const row = rows[index];
      const weight = weights[row];
      sums[fuels[row]] += weight;
      if (weight > maxWeight) {
        maxWeight = weight;
        heaviestByBlock[block] = index;
      }
    }
    prefixSums.set(sums, (block + 1) * FUELS.length);
  }
  return { prefixSums, heaviestByBlock };
}

function findHeaviest(
  rows: readonly number[],
  weights: ArrayLike<number>,
  heaviestByBlock: Uint32Array,
  { start, end }: Run,
): number {
  let heaviest = start;
  let maxWeight = -1;
  let block = Math.ceil(start / BLOCK_SIZE);
  let blockStart = block * BLOCK_SIZE;
  for (let index = start; index < end;) {
    let candidate = index;
    if (index === blockStart && index + BLOCK_SIZE <= end) {
      candidate = heaviestByBlock[block++];
      index = blockStart += BLOCK_SIZE;
    } else {
      index++;
    }
    const weight = weights[rows[candidate]];
    if (weight > maxWeight) {
      maxWeight = weight;
      heaviest = candidate;
    }
  }
  return heaviest;
}
