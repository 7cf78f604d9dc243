import { STEPS_PER_DEGREE } from '../dataset/format';
import { latOf, lonOf, WORLD_POINTS, xOf, yOf } from '../util/projection';
import type { Viewport } from './markers';
import { MIN_CELL_SIZE } from './markerSize';
import type { CellBox } from './quadtree';

export interface Point {
  x: number;
  y: number;
}

/** A viewport in screen points. `x` is measured from its centre, and `y` from the top of the world. */
export interface Frame {
  worldSize: number;
  halfWidth: number;
  /** The quadtree level whose cells each get a ring. */
  clusterLevel: number;
  project(latSteps: number, lonSteps: number): Point;
  unproject(point: Point): { lat: number; lon: number };
  /** The cells of `level` that the viewport touches. */
  getCellBox(level: number): CellBox;
}

export function createFrame({ zoom, bounds }: Viewport): Frame {
  const worldSize = WORLD_POINTS * 2 ** zoom;
  const left = xOf(bounds.west);
  const right = xOf(bounds.east);
  const top = yOf(bounds.north);
  const bottom = yOf(bounds.south);
  const centre = (left + right) / 2;

  return {
    worldSize,
    halfWidth: (right - centre) * worldSize,
    clusterLevel: Math.max(0, Math.floor(Math.log2(worldSize / MIN_CELL_SIZE))),
    project(latSteps, lonSteps) {
      const offset = xOf(lonSteps / STEPS_PER_DEGREE) - centre;
      // Subtracting whole turns picks the copy of the world that is in view.
      const x = (offset - Math.round(offset)) * worldSize;
      return { x, y: yOf(latSteps / STEPS_PER_DEGREE) * worldSize };
    },
    unproject({ x, y }) {
      const turns = centre + x / worldSize;
      return {
        lat: roundDegrees(latOf(y / worldSize)),
        lon: roundDegrees(lonOf(turns - Math.floor(turns))),
      };
    },
    getCellBox(level) {
      const side = 1 << level;
      const firstColumn = Math.floor(left * side);
      const lastColumn = Math.min(firstColumn + side - 1, Math.floor(right * side));
      return {
        level,
        left: firstColumn & (side - 1),
        right: lastColumn & (side - 1),
        top: Math.floor(top * side),
        bottom: Math.floor(bottom * side),
      };
    },
  };
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}
