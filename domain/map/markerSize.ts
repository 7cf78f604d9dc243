// Sizes are in points, outline included. A weight is in MW: see `MapIndex`.

export const MIN_ZOOM = -1;

/** A phone shows about 40 km here. Any closer, most views have no town, river or border. */
export const MAX_ZOOM = 9;

/** Each square of a grid has at most one ring. The squares are between one and two times this wide. */
export const MIN_CELL_SIZE = 72;

const MAX_CLUSTER_RADIUS = 26;
const MIN_CLUSTER_RADIUS = 7;
const MAX_PLANT_RADIUS = 18;
const MIN_PLANT_RADIUS = 3.5;

/** Just under the square root, which would make every plant below 100 MW look the same. */
const RADIUS_EXPONENT = 0.45;

/** Radii at one zoom. They depend on nothing else, so they compare across pans, filters and years. */
export interface SizeScale {
  getPlantRadius(weight: number): number;
  getClusterRadius(weight: number, count: number): number;
}

export function createSizeScale(zoom: number): SizeScale {
  // The weights that get the largest radii: about the heaviest that a view at this zoom contains.
  const maxPlantWeight = Math.max(6000, 60_000 / 2 ** (0.7 * zoom));
  const maxClusterWeight = Math.max(14_000, 3_000_000 / 2 ** (1.3 * zoom));
  return {
    getPlantRadius: (weight) =>
      interpolateRadius(MIN_PLANT_RADIUS, MAX_PLANT_RADIUS, weight / maxPlantWeight),
    getClusterRadius: (weight, count) =>
      Math.max(
        getCountRadius(count),
        interpolateRadius(MIN_CLUSTER_RADIUS, MAX_CLUSTER_RADIUS, weight / maxClusterWeight),
      ),
  };
}

/** Rounds to half a point, so that markers share sprites. */
function interpolateRadius(minRadius: number, maxRadius: number, fraction: number): number {
  if (fraction >= 1) return maxRadius;
  return Math.round(2 * (minRadius + (maxRadius - minRadius) * fraction ** RADIUS_EXPONENT)) / 2;
}

/** The smallest ring that has room for the text of `count`. */
function getCountRadius(count: number): number {
  if (count < 10) return 8.5;
  return count < 100 ? 10.5 : 12.5;
}
