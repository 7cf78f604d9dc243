import type { Cell, Table } from './table';

// Papa Parse's writer takes three times as long on Hermes as building the cells, so this module
// does the quoting itself. The tests read its output back with Papa Parse.

/** Excel reads a file as UTF-8 only if it starts with this. Other readers take it for part of the header. */
export const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Each young collection of Hermes promotes the chunk in progress to the old heap, where it stays as
 * garbage. An export's memory therefore grows in proportion to this number.
 */
export const ROWS_PER_CHUNK = 25;

const NEWLINE = '\r\n';

const FORMULA_START = /^\s*[=+\-@]/;

/** LibreOffice also splits at semicolons and tabs, and some readers trim unquoted spaces. */
const NEEDS_QUOTES = /[",;\t\r\n\uFEFF]|^ | $/;

/** The table as RFC 4180 text, `ROWS_PER_CHUNK` rows at a time. The first chunk has the header too. */
export function* csvChunks({ header, rowCount, cellsAt }: Table): Generator<string> {
  for (let start = 0; start === 0 || start < rowCount; start += ROWS_PER_CHUNK) {
    const serializeRow = createRowSerializer();
    const lines = start === 0 ? [serializeRow(header)] : [];
    const end = Math.min(start + ROWS_PER_CHUNK, rowCount);
    for (let index = start; index < end; index++) lines.push(serializeRow(cellsAt(index)));
    yield lines.join(NEWLINE) + NEWLINE;
  }
}

/** The serializer caches escaped text, since most of it repeats and regular expressions are slow. */
function createRowSerializer(): (cells: readonly Cell[]) => string {
  const escapedTexts = new Map<string, string>();

  function serializeCell(cell: Cell): string | number {
    if (typeof cell !== 'string') return cell ?? '';
    let escapedText = escapedTexts.get(cell);
    if (escapedText === undefined) {
      escapedText = escapeText(cell);
      escapedTexts.set(cell, escapedText);
    }
    return escapedText;
  }

  return (cells) => cells.map(serializeCell).join(',');
}

function escapeText(text: string): string {
  if (FORMULA_START.test(text)) return quoteText(`'${text}`);
  return NEEDS_QUOTES.test(text) ? quoteText(text) : text;
}

function quoteText(text: string): string {
  return `"${text.replace(/"/g, '""')}"`;
}
