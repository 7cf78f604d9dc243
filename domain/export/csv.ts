import { unparse, type UnparseConfig } from 'papaparse';
import type { Cell, Table } from './table';

/** Excel reads a file as UTF-8 only if it starts with this. Other readers take it for part of the header. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Few enough that a phone can write them between two taps. */
const ROWS_PER_CHUNK = 500;

const NEWLINE = '\r\n';

const DIALECT: UnparseConfig = {
  newline: NEWLINE,
  // The library's own pattern misses text that holds a line break. Numbers are never escaped.
  escapeFormulae: /^\s*[=+\-@]/,
  // LibreOffice also splits at these, unless it is told not to.
  quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell),
};

/** The table as RFC 4180 text, in pieces, so that the caller can stream them or pause between them. */
export function* csvChunks(table: Table): Generator<string> {
  let rows: Cell[][] = [table.header];
  for (let index = 0; index < table.rowCount; index++) {
    if (rows.length === ROWS_PER_CHUNK) {
      yield linesOf(rows);
      rows = [];
    }
    rows.push(table.cellsAt(index));
  }
  yield linesOf(rows);
}

function linesOf(rows: Cell[][]): string {
  return unparse(rows, DIALECT) + NEWLINE;
}
