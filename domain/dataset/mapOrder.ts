import { latOf, lonOf } from '../util/projection';
import { STEPS_PER_DEGREE } from './format';

// Map order is a Z-order curve: the map is cut into quarters again and again, and the quarters of
// each cell come north-west, north-east, south-west, south-east. So a cell is one run of rows.

/** The levels of cutting that the order follows. Cells of the last are about 40 m wide. */
const LEVELS = 20;

/** Plants above this latitude are in the northern half of the cells in row `y` of a level. */
export function getMiddleLatSteps(level: number, y: number): number {
  return Math.floor(latOf((y + 0.5) / (1 << level)) * STEPS_PER_DEGREE);
}

/** Plants below this longitude are in the western half of the cells in column `x` of a level. */
export function getMiddleLonSteps(level: number, x: number): number {
  return lonOf((x + 0.5) / (1 << level)) * STEPS_PER_DEGREE;
}

/** A point's place in map order. */
export function mapOrderKey(latSteps: number, lonSteps: number): number {
  let key = 0;
  for (let level = 0, x = 0, y = 0; level < LEVELS; level++) {
    const south = latSteps > getMiddleLatSteps(level, y) ? 0 : 1;
    const east = lonSteps < getMiddleLonSteps(level, x) ? 0 : 1;
    key = key * 4 + south * 2 + east;
    y = y * 2 + south;
    x = x * 2 + east;
  }
  return key;
}
