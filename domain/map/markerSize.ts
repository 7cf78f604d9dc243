// Sizes in points, outline included. Clustering keeps markers apart by them and the map page draws by them.

export const MIN_ZOOM = -1;

/** Plants that are still one cluster here, less than about a kilometre apart, open as a list. */
export const MAX_ZOOM = 12;

const MAX_CLUSTER_RADIUS = 21;

/** The least distance between the centres of two clusters. */
export const CLUSTER_SPACING = 2 * MAX_CLUSTER_RADIUS + 3;

/** From 13 for two plants to 21 for 10,000 and more. */
export function clusterRadius(count: number): number {
  return Math.min(MAX_CLUSTER_RADIUS, 12.4 + 2.15 * Math.log10(count));
}

/** From 4.5 for the smallest plants to 13 for about 5,000 MW and more. */
export function plantRadius(capacityMw: number): number {
  return Math.min(13, 4.5 + Math.cbrt(capacityMw) / 2);
}
