import type { Dataset } from '../dataset/dataset';
import type { PlantColumns } from '../dataset/plantColumns';
import { FUELS } from '../fuels';
import type { Run } from './runs';

const BLOCK = 32;

/**
 * Adds up MW by fuel over runs of `rows`, in a time that does not depend on their length. One pass
 * notes the running sums before each block, so only the ends of a run are read plant by plant.
 */
export function fuelSummer(
  { plants }: Dataset,
  rows: readonly number[],
): (runs: readonly Run[]) => ArrayLike<number> {
  const fuelCount = FUELS.length;
  const blockCount = Math.floor(rows.length / BLOCK);
  const sumsBefore = new Float64Array((blockCount + 1) * fuelCount);
  const running = new Float64Array(fuelCount);
  for (let block = 1; block <= blockCount; block++) {
    addPlants(running, plants, rows, (block - 1) * BLOCK, block * BLOCK);
    sumsBefore.set(running, block * fuelCount);
  }

  return (runs) => {
    const sums = new Float64Array(fuelCount);
    runs.forEach(({ start, end }) => {
      const first = Math.ceil(start / BLOCK);
      const last = Math.floor(end / BLOCK);
      if (first >= last) return addPlants(sums, plants, rows, start, end);
      addPlants(sums, plants, rows, start, first * BLOCK);
      addPlants(sums, plants, rows, last * BLOCK, end);
      for (let fuel = 0; fuel < fuelCount; fuel++) {
        sums[fuel] += sumsBefore[last * fuelCount + fuel] - sumsBefore[first * fuelCount + fuel];
      }
    });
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
