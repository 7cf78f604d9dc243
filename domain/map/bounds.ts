import type { Dataset } from '../dataset/dataset';
import { STEPS_PER_DEGREE } from '../dataset/format';
import type { Bounds } from './markers';

/**
 * The narrowest bounds that hold the plants, or null for none. Where that is the way across the
 * antimeridian, as for Fiji or the United States, `east` runs past 180.
 */
export function boundsOf(dataset: Dataset, rows: readonly number[]): Bounds | null {
  if (rows.length === 0) return null;
  const { latSteps, lonSteps } = dataset.plants;
  // The outermost plants in each degree of longitude, which spares sorting them all.
  const strips: { west: number; east: number }[] = new Array(361);
  let south = Infinity;
  let north = -Infinity;
  for (let at = 0, count = rows.length; at < count; at++) {
    const lat = latSteps[rows[at]] / STEPS_PER_DEGREE;
    const lon = lonSteps[rows[at]] / STEPS_PER_DEGREE;
    const strip = (strips[(lon + 180) | 0] ??= { west: lon, east: lon });
    if (lon < strip.west) strip.west = lon;
    if (lon > strip.east) strip.east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }

  const held = strips.filter(Boolean);
  return held
    .map(({ west }, at) => {
      const east = at === 0 ? held[held.length - 1].east : held[at - 1].east + 360;
      return { west, south, east, north };
    })
    .reduce((best, next) => (next.east - next.west < best.east - best.west ? next : best));
}
