import type { Point } from './frame';

/** The least distance between two markers or labels, in points. */
const MIN_GAP = 2;

/** Footprints are hashed into horizontal bands 32 points high. The count is a power of two. */
const BAND_HEIGHT_LOG2 = 5;
const BAND_COUNT = 32;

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
  const bands: Footprint[][] = [];
  for (let band = 0; band < BAND_COUNT; band++) bands.push([]);

  function tryReserve({ x, y }: Point, radius: number, halfLength = 0): boolean {
    const reach = radius + MIN_GAP;
    const firstBand = (y - reach) >> BAND_HEIGHT_LOG2;
    const lastBand = (y + reach) >> BAND_HEIGHT_LOG2;
    for (let band = firstBand; band <= lastBand; band++) {
      if (hasOverlap(bands[band & (BAND_COUNT - 1)], x, y, reach, halfLength)) return false;
    }
    const footprint = { x, y, radius, halfLength };
    for (let band = firstBand; band <= lastBand; band++) {
      bands[band & (BAND_COUNT - 1)].push(footprint);
    }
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

function hasOverlap(
  footprints: readonly Footprint[],
  x: number,
  y: number,
  radius: number,
  halfLength: number,
): boolean {
  for (let index = 0, count = footprints.length; index < count; index++) {
    const other = footprints[index];
    const gapX = (other.x > x ? other.x - x : x - other.x) - halfLength - other.halfLength;
    const dx = gapX > 0 ? gapX : 0;
    const dy = other.y - y;
    const minDistance = radius + other.radius;
    if (dx * dx + dy * dy < minDistance * minDistance) return true;
  }
  return false;
}
