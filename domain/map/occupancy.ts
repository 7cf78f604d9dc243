import type { Point } from './frame';

/** The least distance between two markers or labels, in points. */
const MIN_GAP = 2;

const SEARCH_STEP = 9;
const DIRECTIONS: Point[] = [0, 4, 2, 6, 1, 5, 3, 7].map((eighths) => ({
  x: Math.cos((eighths * Math.PI) / 4),
  y: Math.sin((eighths * Math.PI) / 4),
}));

/** A circle or, with a `halfLength`, a horizontal capsule. */
interface Footprint extends Point {
  radius: number;
  halfLength: number;
}

/** The parts of the screen that markers and labels have taken. */
export interface Occupancy {
  /** Takes the area and returns true, unless part of it is taken. */
  tryReserve(centre: Point, radius: number, halfLength?: number): boolean;
  /** Takes the free circle that is nearest to `centre`, and returns its centre. */
  reserveNearest(centre: Point, radius: number): Point;
}

export function createOccupancy(worldSize: number): Occupancy {
  const footprints: Footprint[] = [];

  function tryReserve({ x, y }: Point, radius: number, halfLength = 0): boolean {
    if (hasOverlap(footprints, x, y, radius + MIN_GAP, halfLength)) return false;
    footprints.push({ x, y, radius, halfLength });
    return true;
  }

  function reserveNearest(centre: Point, radius: number): Point {
    if (tryReserve(centre, radius)) return centre;
    for (let distance = SEARCH_STEP; ; distance += SEARCH_STEP) {
      for (let index = 0; index < DIRECTIONS.length; index++) {
        const { x, y } = DIRECTIONS[index];
        const point = { x: centre.x + distance * x, y: centre.y + distance * y };
        if (point.y >= 0 && point.y <= worldSize && tryReserve(point, radius)) return point;
      }
    }
  }

  return { tryReserve, reserveNearest };
}

/** Also moves an overlapping footprint to the front, because the next attempt is likely to hit it too. */
function hasOverlap(
  footprints: Footprint[],
  x: number,
  y: number,
  radius: number,
  halfLength: number,
): boolean {
  for (let index = 0, count = footprints.length; index < count; index++) {
    const other = footprints[index];
    const minDistance = radius + other.radius;
    const dy = other.y - y;
    if (dy >= minDistance || dy <= -minDistance) continue;
    const dx = (other.x > x ? other.x - x : x - other.x) - halfLength - other.halfLength;
    if (dx > 0 && dx * dx + dy * dy >= minDistance * minDistance) continue;
    footprints[index] = footprints[0];
    footprints[0] = other;
    return true;
  }
  return false;
}
