import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

/** Reads a CSV file of this directory. Lines that start with "#" are comments. */
export function readSampleTable<Row>(fileName: string): Row[] {
  const text = readFileSync(path.join(__dirname, fileName), 'utf8');
  const options = { header: true, comments: '#', dynamicTyping: true, skipEmptyLines: true };
  return Papa.parse<Row>(text, options).data;
}
