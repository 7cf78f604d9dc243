// Web Mercator, on a unit square with (0, 0) in the north-west.

/** The width of the world at zoom 0, in points. */
export const WORLD_POINTS = 512;

const MAX_LAT = 85.0511;
const RADIANS = Math.PI / 180;

export function xOf(lon: number): number {
  return lon / 360 + 0.5;
}

export function yOf(lat: number): number {
  const onMap = lat > MAX_LAT ? MAX_LAT : lat < -MAX_LAT ? -MAX_LAT : lat;
  return 0.5 - Math.asinh(Math.tan(onMap * RADIANS)) / (2 * Math.PI);
}

export function lonOf(x: number): number {
  return (x - 0.5) * 360;
}

export function latOf(y: number): number {
  return Math.atan(Math.sinh((1 - 2 * y) * Math.PI)) / RADIANS;
}
