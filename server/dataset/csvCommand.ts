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
import { messageOf } from '../../domain/util/errors';
import { runCommand } from '../command';
import { readSettings } from '../settings';
import { readPublishedDataset } from './store';

const USAGE = `Usage: npm run -s data:csv -- [option]
Prints the dataset in DATA_DIR as CSV. docs/export.md describes the columns.
  (no option)      every plant, the largest first
  --search <text>  the plants that match, the best first
  --countries      every country, the most polluting first
  --companies      every group of companies, by equity share`;

const OPTIONS = {
  companies: { type: 'boolean' },
  countries: { type: 'boolean' },
  search: { type: 'string' },
  help: { type: 'boolean' },
} as const;

type Options = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

function parseOptions(): Options {
  try {
    const { values } = parseArgs({ options: OPTIONS });
    const flags = Object.keys(values).map((name) => `--${name}`);
    if (flags.length > 1) throw new Error(`Pass only one of ${flags.join(' and ')}`);
    return values;
  } catch (cause) {
    throw new Error(`${messageOf(cause)}\n${USAGE}`, { cause });
  }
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
  if (options.help) return console.log(USAGE);
  const { text } = await readPublishedDataset(readSettings(process.env).dataDir);
  const table = createTable(openDataset(text), options);
  try {
    await pipeline(csvChunks(table), process.stdout);
  } catch (error) {
    // A reader such as `head` closes the pipe once it has what it wants.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
  }
});
