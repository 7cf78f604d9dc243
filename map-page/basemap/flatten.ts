import type { Position } from 'geojson';

/** Carries a line on past ±180 where it would jump to the far side of the map. */
export function unwrap(line: readonly Position[]): Position[] {
  let previousLon = line[0][0];
  return line.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

/** In square degrees. */
export function areaOf(ring: readonly Position[]): number {
  const [lon0, lat0] = ring[0];
  let twice = 0;
  for (let at = 1; at < ring.length - 1; at++) {
    const [from, to] = [ring[at], ring[at + 1]];
    twice += (from[0] - lon0) * (to[1] - lat0) - (to[0] - lon0) * (from[1] - lat0);
  }
  return Math.abs(twice) / 2;
}

/** Far below the atlas's precision: what rounding leaves of a ring that is only a line. */
const NO_AREA = 1e-9;

/**
 * Turns a polygon on the sphere into one on the plane. Left as they are, rings across the
 * antimeridian smear over the world, and a ring with no area makes MapLibre drop the land with it.
 */
export function flattenPolygon(rings: readonly Position[][]): Position[][] {
  const flat = rings.map((ring) => closeThroughSouthPole(unwrap(ring)));
  if (areaOf(flat[0]) < NO_AREA) return [];
  const west = flat[0].reduce((least, [lon]) => Math.min(least, lon), Infinity);
  return flat
    .filter((ring) => areaOf(ring) >= NO_AREA)
    .map((ring) => {
      // A hole has to lie on the same copy of the world as the ring around it.
      const shift = 360 * Math.floor((ring[0][0] - west) / 360);
      return ring.map(([lon, lat]) => [lon - shift, lat]);
    });
}

/** Antarctica's coast goes once round the world, so on the plane its ends do not meet. */
function closeThroughSouthPole(ring: Position[]): Position[] {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  if (Math.abs(first[0] - last[0]) < 180) return ring;
  return [...ring, [last[0], -90], [first[0], -90], first];
}

/** Cuts each corner off a coarse line, and keeps its ends. */
export function smooth(line: readonly Position[]): Position[] {
  const cuts = line.slice(1).flatMap(([lon, lat], at) => {
    const [fromLon, fromLat] = line[at];
    return [0.25, 0.75].map((part) => [
      fromLon + part * (lon - fromLon),
      fromLat + part * (lat - fromLat),
    ]);
  });
  return [line[0], ...cuts, line[line.length - 1]];
}
