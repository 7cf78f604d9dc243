import { FUELS } from '../model/fuels';
import { FIRST_YEAR, LAST_YEAR } from '../timeline/serviceYears';
import { sumOf } from '../util/sum';

export const OUTLOOK_YEARS: readonly number[] = Array.from(
  { length: LAST_YEAR - FIRST_YEAR + 1 },
  (_, index) => FIRST_YEAR + index,
);

/** Indexed like `FUELS`, then like `OUTLOOK_YEARS`. */
export type FuelYearGrid = number[][];

export function createGrid(): FuelYearGrid {
  return FUELS.map(() => OUTLOOK_YEARS.map(() => 0));
}

/** The sum of all fuels in `year`. */
export function sumFuels(grid: FuelYearGrid, year: number): number {
  return sumOf(grid, (values) => values[year - FIRST_YEAR]);
}
