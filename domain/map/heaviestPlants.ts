import type { MapIndex } from './mapIndex';
import { intersectsBox, type Cell, type CellBox } from './quadtree';

interface Candidate {
  cell: Cell;
  /** The index and the weight of the cell's heaviest plant. */
  index: number;
  weight: number;
}

/**
 * Returns a function that gives the indexes of the heaviest plants of `cells`, in descending order
 * and then null. Each cell of `box` offers one plant, so one crowded site cannot use up the calls.
 */
export function createHeaviestPlantQueue(
  { rows, weights, findHeaviest, getQuarters }: MapIndex,
  cells: readonly Cell[],
  box: CellBox,
): () => number | null {
  /** Ascending by weight. */
  const candidates: Candidate[] = [];

  function enqueue(cell: Cell): void {
    if (!intersectsBox(cell, box)) return;
    const index = findHeaviest(cell);
    const weight = weights[rows[index]];
    let low = 0;
    for (let high = candidates.length; low < high;) {
      const middle = (low + high) >> 1;
      if (candidates[middle].weight < weight) low = middle + 1;
      else high = middle;
    }
    if (weight > 0) candidates.splice(low, 0, { cell, index, weight });
  }

  /** Enqueues the rest of the candidate's cell, and returns the cell of `box.level` that has its plant. */
  function splitCell({ cell, index }: Candidate): Cell {
    while (cell.level < box.level) {
      const quarters = getQuarters(cell);
      for (let offset = 0; offset < quarters.length; offset++) {
        const quarter = quarters[offset];
        if (index >= quarter.start && index < quarter.end) cell = quarter;
        else enqueue(quarter);
      }
    }
    return cell;
  }

  cells.forEach(enqueue);
  return () => {
    for (let next = candidates.pop(); next; next = candidates.pop()) {
      if (intersectsBox(splitCell(next), box)) return next.index;
    }
    return null;
  };
}
