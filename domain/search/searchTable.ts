import type { Dataset } from '../dataset/dataset';
import { plantTable } from '../export/plantTable';
import type { Table } from '../export/table';
import { sortRows } from '../query/sort';
import { selectSet } from './plantSet';
import { searchAll, searchPlants } from './search';
import { getCompleteIndex } from './searchIndex';

/** Every plant that matches `query`, best first. A set gives the rows of its filter, largest first. */
export function createSearchTable(dataset: Dataset, query: string): Table {
  const [first] = searchAll(getCompleteIndex(dataset), query, 1).results;
  if (first?.kind === 'set') {
    const { dataset: projection, rows } = selectSet(dataset, first.filter);
    return plantTable(
      projection,
      sortRows(projection, rows, { key: 'capacity', descending: true }),
    );
  }
  const rows = searchPlants(dataset, query, dataset.count).map(({ row }) => row);
  return plantTable(dataset, rows);
}
