import { unparse, type UnparseConfig } from 'papaparse';
import type { Cell, Table } from './table';

/** Excel reads a file as UTF-8 only if it starts with this. Other readers take it for part of the header. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Few enough that a phone can write them between two taps. */
export const ROWS_PER_CHUNK = 500;

const NEWLINE = '\r\n';

const DIALECT: UnparseConfig = {
  newline: NEWLINE,
  // The library's own pattern misses text that holds a line break. Numbers are never escaped.
  escapeFormulae: /^\s*[=+\-@]/,
  // LibreOffice also splits at these, unless it is told not to.
  quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell),
};

/** The table as RFC 4180 text, `ROWS_PER_CHUNK` rows at a time. The first chunk has the header too. */
export function* csvChunks({ header, rowCount, cellsAt }: Table): Generator<string> {
  for (let start = 0; start === 0 || start < rowCount; start += ROWS_PER_CHUNK) {
    const rows: Cell[][] = start === 0 ? [header] : [];
    const end = Math.min(start + ROWS_PER_CHUNK, rowCount);
    for (let index = start; index < end; index++) rows.push(cellsAt(index));
    yield unparse(rows, DIALECT) + NEWLINE;
  }
}
