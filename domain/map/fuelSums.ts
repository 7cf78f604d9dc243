import type { Dataset } from '../dataset/dataset';
import { FUELS } from '../fuels';
import type { Run } from './runs';

const BLOCK = 32;

/**
 * Adds up MW by fuel over runs of `rows`, in a time that does not depend on their length. One pass
 * notes the running sums after each block, so only the ends of a run are read plant by plant.
 */
export function fuelSummer(
  dataset: Dataset,
  rows: readonly number[],
): (runs: readonly Run[]) => number[] {
  const { fuel, capacityMw } = dataset.plants;
  const zeros = FUELS.map(() => 0);

  function addPlants(sums: number[], start: number, end: number): number[] {
    for (let at = start; at < end; at++) {
      const row = rows[at];
      sums[fuel[row]] += capacityMw[row];
    }
    return sums;
  }

  const sumsBefore = [zeros];
  for (let block = 0; (block + 1) * BLOCK <= rows.length; block++) {
    sumsBefore.push(addPlants(sumsBefore[block].slice(), block * BLOCK, (block + 1) * BLOCK));
  }

  return (runs) => {
    const sums = zeros.slice();
    for (const { start, end } of runs) {
      const first = Math.ceil(start / BLOCK);
      const last = Math.floor(end / BLOCK);
      if (first >= last) {
        addPlants(sums, start, end);
        continue;
      }
      addPlants(sums, start, first * BLOCK);
      addPlants(sums, last * BLOCK, end);
      for (let at = 0; at < sums.length; at++) {
        sums[at] += sumsBefore[last][at] - sumsBefore[first][at];
      }
    }
    return sums;
  };
}
