import type { Dataset } from '../dataset/dataset';
import { type Filter } from '../query/filter';
import { selectPlants, type Selection } from '../query/selection';
import { oncePer } from '../util/memo';
import { createFuelSummer } from './fuelSums';
import { layoutOf, type Layout } from './layout';
import { MAX_ZOOM, MIN_ZOOM } from './markerSize';
import { quadtreeOf } from './quadtree';
import type { Run } from './runs';

/** Clusters change at every half of a zoom level. Steps count those changes from `MIN_ZOOM`. */
const STEPS_PER_ZOOM = 2;

export const STEP_COUNT = (MAX_ZOOM - MIN_ZOOM) * STEPS_PER_ZOOM + 1;

export function stepOf(zoom: number): number {
  // A camera that was sent to a step may report a hair less.
  const step = Math.floor((zoom - MIN_ZOOM) * STEPS_PER_ZOOM + 1e-3);
  return Math.max(0, Math.min(STEP_COUNT - 1, step));
}

export function zoomOf(step: number): number {
  return MIN_ZOOM + step / STEPS_PER_ZOOM;
}

/** What the map keeps about one filter's plants between views. Runs are positions in `rows`. */
export interface MapIndex extends Pick<Selection, 'dataset' | 'rows'> {
  layoutAt(step: number): Layout;
  mwByFuelIn(runs: readonly Run[]): ArrayLike<number>;
}

export function mapIndexOf(dataset: Dataset, filter: Filter): MapIndex {
  return indexSelection(selectPlants(dataset, filter));
}

const indexSelection = oncePer(({ dataset, rows }: Selection): MapIndex => {
  const tree = quadtreeOf(dataset, rows);
  const layouts: Layout[] = [];
  return {
    dataset,
    rows,
    layoutAt: (step) => (layouts[step] ??= layoutOf(dataset, rows, tree, zoomOf(step))),
    mwByFuelIn: createFuelSummer(dataset, rows),
  };
});
