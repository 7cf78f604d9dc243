import { strFromU8, unzipSync } from 'fflate';
import { parse as parseMarkup, type HTMLElement } from 'node-html-parser';
import { unexpected } from './reply';

const CONTENT_FILE = 'content.xml';
const MAX_CONTENT_BYTES = 32e6;

/** Bounds a run of equal cells, which can otherwise pad a row to thousands of columns. */
const MAX_REPEAT_COUNT = 256;

function extractContent(archive: Uint8Array): string {
  try {
    const files = unzipSync(archive, {
      filter: ({ name, originalSize }) =>
        name === CONTENT_FILE && originalSize <= MAX_CONTENT_BYTES,
    });
    return strFromU8(files[CONTENT_FILE] ?? new Uint8Array());
  } catch (error) {
    throw unexpected('it is not an OpenDocument file', error);
  }
}

/** Prefers the typed value, since the displayed text of a cell is rounded. */
function readCells(cell: HTMLElement): string[] {
  const value =
    cell.getAttribute('office:date-value') ?? cell.getAttribute('office:value') ?? cell.text.trim();
  const repeatCount = Number(cell.getAttribute('table:number-columns-repeated') ?? 1);
  return Array<string>(Math.min(repeatCount, MAX_REPEAT_COUNT)).fill(value);
}

/** The non-empty rows of the sheet `tableName` in an OpenDocument spreadsheet. */
export function readOdsTable(archive: Uint8Array, tableName: string): string[][] {
  const table = parseMarkup(extractContent(archive))
    .getElementsByTagName('table:table')
    .find((element) => element.getAttribute('table:name') === tableName);
  if (!table) throw unexpected(`it has no table "${tableName}"`);
  return table
    .getElementsByTagName('table:table-row')
    .map((row) => row.getElementsByTagName('table:table-cell').flatMap(readCells))
    .filter((cells) => cells.some(Boolean));
}
