import { oncePer } from '../util/memo';
import type { Dataset } from './dataset';

/** Every row of the dataset, ascending. */
export const getAllRows = oncePer(({ count }: Dataset): readonly number[] => {
  const rows = new Array<number>(count);
  for (let row = 0; row < count; row++) rows[row] = row;
  return rows;
});
