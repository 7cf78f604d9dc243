import type { Dataset } from '../dataset/dataset';
import { latOf, WORLD_POINTS, xOf, yOf } from '../util/projection';
import { boundsOf } from './bounds';
import type { Camera } from './markers';
import { MAX_ZOOM } from './markerSize';

/** What a cluster's plants may spread over and still be in view on a small phone, in points. */
const MAX_SPREAD = 260;

/** Plants that are within this many points of each other at `MAX_ZOOM` never come apart. */
const MIN_SPREAD = 12;

/** A smaller change of zoom would look like no response to the tap. */
const MIN_ZOOM_CHANGE = 0.5;

/** The camera that spreads out the plants of a cluster seen at `zoom`, or null if none does. */
export function findClusterCamera(
  dataset: Dataset,
  rows: readonly number[],
  zoom: number,
): Camera | null {
  const bounds = boundsOf(dataset, rows);
  if (!bounds || zoom > MAX_ZOOM - MIN_ZOOM_CHANGE) return null;
  const { west, south, east, north } = bounds;
  const span = WORLD_POINTS * Math.max(xOf(east) - xOf(west), yOf(south) - yOf(north));
  if (span * 2 ** MAX_ZOOM < MIN_SPREAD) return null;

  const lon = (west + east) / 2;
  return {
    lat: latOf((yOf(north) + yOf(south)) / 2),
    lon: lon > 180 ? lon - 360 : lon,
    zoom: Math.min(MAX_ZOOM, Math.max(zoom + 1, Math.log2(MAX_SPREAD / span))),
  };
}
