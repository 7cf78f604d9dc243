import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

/** Reads a CSV file of this directory. Lines that start with "#" are comments. */
export function readSampleTable<Row>(fileName: string): Row[] {
  const text = readFileSync(path.join(__dirname, fileName), 'utf8');
  // A unit's name can consist of digits.
  const dynamicTyping = (column: string | number): boolean => column !== 'name';
  const options = { header: true, comments: '#', dynamicTyping, skipEmptyLines: true };
  return Papa.parse<Row>(text, options).data;
}
