import { pipeline } from 'node:stream/promises';
import { openDataset } from '../../domain/dataset/dataset';
import { csvChunks } from '../../domain/export/csv';
import { plantTable } from '../../domain/export/plantTable';
import { sortRows } from '../../domain/query/sort';
import { runCommand } from '../command';
import { readSettings } from '../settings';
import { readPublishedDataset } from './store';

runCommand(async () => {
  const { text } = await readPublishedDataset(readSettings(process.env).dataDir);
  const dataset = openDataset(text);
  const everyRow = Array.from({ length: dataset.count }, (_, row) => row);
  const rows = sortRows(dataset, everyRow, { key: 'capacity', descending: true });
  try {
    await pipeline(csvChunks(plantTable(dataset, rows)), process.stdout);
  } catch (error) {
    // A reader such as `head` closes the pipe once it has what it wants.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
  }
});
