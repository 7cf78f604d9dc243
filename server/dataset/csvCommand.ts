import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { getAllRows } from '../../domain/dataset/allRows';
import { openDataset, type Dataset } from '../../domain/dataset/dataset';
import { csvChunks } from '../../domain/export/csv';
import { plantTable } from '../../domain/export/plantTable';
import type { Table } from '../../domain/export/table';
import { createAllGroupsTable } from '../../domain/owners/companyBoards';
import { sortRows } from '../../domain/query/sort';
import { createAllCountriesTable } from '../../domain/rankings/countryTable';
import { createSearchTable } from '../../domain/search/searchTable';
import { runCommand } from '../command';
import { readSettings } from '../settings';
import { readPublishedDataset } from './store';

/** Each option selects one table. Without any, the command prints every plant. */
const OPTIONS = {
  companies: { type: 'boolean' },
  countries: { type: 'boolean' },
  search: { type: 'string' },
} as const;

type Options = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

function parseOptions(): Options {
  const { values } = parseArgs({ options: OPTIONS });
  const flags = Object.keys(values).map((name) => `--${name}`);
  if (flags.length > 1) throw new Error(`Pass only one of ${flags.join(' and ')}`);
  return values;
}

function createTable(dataset: Dataset, options: Options): Table {
  const currentYear = new Date().getFullYear();
  if (options.companies) return createAllGroupsTable(dataset);
  if (options.countries) return createAllCountriesTable(dataset, currentYear);
  if (options.search !== undefined) return createSearchTable(dataset, options.search);

  const rows = sortRows(dataset, getAllRows(dataset), { key: 'capacity', descending: true });
  return plantTable(dataset, rows);
}

runCommand(async () => {
  const options = parseOptions();
  const { text } = await readPublishedDataset(readSettings(process.env).dataDir);
  const table = createTable(openDataset(text), options);
  try {
    await pipeline(csvChunks(table), process.stdout);
  } catch (error) {
    // A reader such as `head` closes the pipe once it has what it wants.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
  }
});
