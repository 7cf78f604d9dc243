import type { Dataset } from '../dataset/dataset';
import { getMiddleLatSteps, getMiddleLonSteps } from '../dataset/mapOrder';
import type { Run } from './runs';

/** One of the 2^level × 2^level squares of the map, and the run of rows that lie in it. */
export interface Cell extends Run {
  level: number;
  x: number;
  y: number;
  quarters: Cell[] | null;
}

/** Inclusive columns and rows of cells. Where `left` is past `right`, it crosses the antimeridian. */
interface CellBox {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Quadtree {
  /** Null where the cell holds no plant. */
  cellAt(level: number, x: number, y: number): Cell | null;
  cellHolding(level: number, position: number): Cell;
  /** The cells of a level that hold plants and lie in the box. */
  cellsIn(level: number, box: CellBox): Cell[];
  quartersOf(cell: Cell): Cell[];
}

/**
 * A quadtree over ascending rows. It costs nothing to make: the rows are in map order already, so
 * three binary searches cut a cell into quarters when it is first looked into.
 */
export function quadtreeOf(dataset: Dataset, rows: readonly number[]): Quadtree {
  const { latSteps, lonSteps } = dataset.plants;
  const world: Cell = { level: 0, x: 0, y: 0, start: 0, end: rows.length, quarters: null };

  /** The first position of a run at which `sign` × the column reaches `sign` × the limit. */
  function cut(
    column: ArrayLike<number>,
    sign: 1 | -1,
    limit: number,
    start: number,
    end: number,
  ): number {
    while (start < end) {
      const middle = (start + end) >> 1;
      if (sign * (column[rows[middle]] - limit) < 0) start = middle + 1;
      else end = middle;
    }
    return start;
  }

  function quartersOf(cell: Cell): Cell[] {
    if (cell.quarters) return cell.quarters;
    const { start, end } = cell;
    const middleLon = getMiddleLonSteps(cell.level, cell.x);
    const south = cut(latSteps, -1, getMiddleLatSteps(cell.level, cell.y), start, end);
    const northEast = cut(lonSteps, 1, middleLon, start, south);
    const southEast = cut(lonSteps, 1, middleLon, south, end);
    const level = cell.level + 1;
    const x = cell.x * 2;
    const y = cell.y * 2;
    return (cell.quarters = [
      { level, x, y, start, end: northEast, quarters: null },
      { level, x: x + 1, y, start: northEast, end: south, quarters: null },
      { level, x, y: y + 1, start: south, end: southEast, quarters: null },
      { level, x: x + 1, y: y + 1, start: southEast, end, quarters: null },
    ]);
  }

  function cellAt(level: number, x: number, y: number): Cell | null {
    let cell = world;
    for (let bit = level - 1; bit >= 0 && cell.start < cell.end; bit--) {
      cell = (cell.quarters ?? quartersOf(cell))[((y >> bit) & 1) * 2 + ((x >> bit) & 1)];
    }
    return cell.start < cell.end ? cell : null;
  }

  function cellHolding(level: number, position: number): Cell {
    let cell = world;
    while (cell.level < level) cell = quartersOf(cell).filter(({ end }) => position < end)[0];
    return cell;
  }

  function cellsIn(level: number, { left, right, top, bottom }: CellBox): Cell[] {
    const cells: Cell[] = [];
    function visit(cell: Cell): void {
      const size = 1 << (level - cell.level);
      if (cell.start === cell.end || cell.y * size > bottom || (cell.y + 1) * size <= top) return;
      const tooFarWest = (cell.x + 1) * size <= left;
      const tooFarEast = cell.x * size > right;
      if (left <= right ? tooFarWest || tooFarEast : tooFarWest && tooFarEast) return;
      if (size === 1) cells.push(cell);
      else quartersOf(cell).forEach(visit);
    }
    visit(world);
    return cells;
  }

  return { cellAt, cellHolding, cellsIn, quartersOf };
}
