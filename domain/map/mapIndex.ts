import { getCo2TPerMw } from '../emissions/rates';
import type { Selection } from '../query/selection';
import { oncePer } from '../util/memo';
import type { Sizing } from './markers';
import { createQuadtree, type Quadtree } from './quadtree';
import { createWeightIndex, type WeightIndex } from './weightIndex';

/** A year's CO₂ from one MW of coal at the default factors. */
const COAL_CO2_T_PER_MW = 4380;

/** What the map keeps about a selection between views. Runs and cells index `rows`. */
export interface MapIndex extends Pick<Selection, 'dataset' | 'rows'>, WeightIndex, Quadtree {
  /** What sizes each plant, by row: its MW, or its CO₂ as the MW of coal that would emit as much. */
  weights: ArrayLike<number>;
}

function createMapIndex({ dataset, rows }: Selection, weights: ArrayLike<number>): MapIndex {
  return {
    dataset,
    rows,
    weights,
    ...createQuadtree(dataset, rows),
    ...createWeightIndex(rows, weights, dataset.plants.fuel),
  };
}

function computeCo2Weights({ dataset, rows }: Selection): Float64Array {
  const { operatingMw, factors } = dataset.plants;
  const weightPerMw = getCo2TPerMw(dataset).map((co2T) => co2T / COAL_CO2_T_PER_MW);
  const weights = new Float64Array(dataset.count);
  for (let index = 0, count = rows.length; index < count; index++) {
    const row = rows[index];
    weights[row] = operatingMw[row] * weightPerMw[factors[row]];
  }
  return weights;
}

const INDEXERS: Record<Sizing, (selection: Selection) => MapIndex> = {
  capacity: oncePer((selection) => createMapIndex(selection, selection.dataset.plants.capacityMw)),
  co2: oncePer((selection) => createMapIndex(selection, computeCo2Weights(selection))),
};

export function getMapIndex(selection: Selection, sizing: Sizing): MapIndex {
  return INDEXERS[sizing](selection);
}
