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
export interface CellBox {
  level: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Quadtree {
  /** The cells of the box that contain plants. */
  findCells(box: CellBox): Cell[];
  getQuarters(cell: Cell): Cell[];
}

/** Whether `cell` contains plants and overlaps `box`, whose level must be at least the cell's. */
export function intersectsBox(cell: Cell, box: CellBox): boolean {
  if (cell.start === cell.end) return false;
  const size = 1 << (box.level - cell.level);
  if (cell.y * size > box.bottom || (cell.y + 1) * size <= box.top) return false;
  const reachesLeft = (cell.x + 1) * size > box.left;
  const reachesRight = cell.x * size <= box.right;
  return box.left <= box.right ? reachesLeft && reachesRight : reachesLeft || reachesRight;
}

/**
 * A quadtree over ascending rows. It costs nothing to make: the rows are in map order already, so
 * three binary searches cut a cell into quarters when it is first looked into.
 */
export function createQuadtree(dataset: Dataset, rows: readonly number[]): Quadtree {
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

  function getQuarters(cell: Cell): Cell[] {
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

  function findCells(box: CellBox): Cell[] {
    const cells: Cell[] = [];
    function visitCell(cell: Cell): void {
      if (!intersectsBox(cell, box)) return;
      if (cell.level === box.level) cells.push(cell);
      else getQuarters(cell).forEach(visitCell);
    }
    visitCell(world);
    return cells;
  }

  return { findCells, getQuarters };
}
