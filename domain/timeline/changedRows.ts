import type { Dataset } from '../dataset/dataset';
import { getUnitTable } from '../dataset/unitTable';
import { oncePer } from '../util/memo';
import { getReleaseYear, getServiceYears, NEVER } from './serviceYears';

/** Indexed by year: the rows that have a unit whose status can differ from that of the year before. */
export const getChangedRowsByYear = oncePer((dataset: Dataset): number[][] => {
  const { count, row: unitRow } = getUnitTable(dataset);
  const { openYear, closeYear } = getServiceYears(dataset);
  const releaseYear = getReleaseYear(dataset);
  const rowsByYear = new Array<number[]>(NEVER + 1);

  function addRow(year: number, row: number): void {
    const rows = rowsByYear[year];
    if (!rows) rowsByYear[year] = [row];
    else if (rows[rows.length - 1] !== row) rows.push(row);
  }

  for (let index = 0; index < count; index++) {
    addRow(openYear[index], unitRow[index]);
    addRow(closeYear[index], unitRow[index]);
    // A unit that is not yet in service appears in the release year, with its listed status.
    if (openYear[index] > releaseYear) addRow(releaseYear, unitRow[index]);
  }
  return rowsByYear;
});
