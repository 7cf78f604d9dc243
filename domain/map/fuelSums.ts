import type { Dataset } from '../dataset/dataset';
import type { PlantColumns } from '../dataset/plantColumns';
import { FUELS } from '../model/fuels';
import type { Run } from './runs';

const BLOCK_SIZE = 32;

/**
 * Returns a function that sums MW by fuel over runs of `rows`. Prefix sums are stored at every
 * `BLOCK_SIZE` rows, so only the two ends of a run are read row by row. The function reuses the
 * array that it returns, because Hermes allocates typed arrays slowly.
 */
export function createFuelSummer(
  { plants }: Dataset,
  rows: readonly number[],
): (runs: readonly Run[]) => ArrayLike<number> {
  const fuelCount = FUELS.length;
  const blockCount = Math.floor(rows.length / BLOCK_SIZE);
  const prefixSums = new Float64Array((blockCount + 1) * fuelCount);
  const sums = new Float64Array(fuelCount);
  for (let block = 1; block <= blockCount; block++) {
    addPlants(sums, plants, rows, (block - 1) * BLOCK_SIZE, block * BLOCK_SIZE);
    prefixSums.set(sums, block * fuelCount);
  }

  function addRun({ start, end }: Run): void {
    if (end - start < 2 * BLOCK_SIZE) return addPlants(sums, plants, rows, start, end);
    const firstBlock = Math.ceil(start / BLOCK_SIZE);
    const lastBlock = Math.floor(end / BLOCK_SIZE);
    addPlants(sums, plants, rows, start, firstBlock * BLOCK_SIZE);
    addPlants(sums, plants, rows, lastBlock * BLOCK_SIZE, end);
    for (let fuel = 0; fuel < fuelCount; fuel++) {
      sums[fuel] +=
        prefixSums[lastBlock * fuelCount + fuel] - prefixSums[firstBlock * fuelCount + fuel];
    }
  }

  return (runs) => {
    sums.fill(0);
    for (let index = 0; index < runs.length; index++) addRun(runs[index]);
    return sums;
  };
}

function addPlants(
  sums: Float64Array,
  { fuel, capacityMw }: PlantColumns,
  rows: readonly number[],
  start: number,
  end: number,
): void {
  for (let at = start; at < end; at++) {
    const row = rows[at];
    sums[fuel[row]] += capacityMw[row];
  }
}
