export type DecimalMark = '.' | ',';

/** What the sources, and spreadsheets, write for "no value". */
const BLANK = /^(-*|not found|#?n\/a)$/i;

/** Most of the millions of cells in a build need no cleaning. */
const CLEAN_ASCII = /^[!-~]+( [!-~]+)*$/;

/** A cell as one line of text, or null where it holds nothing. */
export function getCellText(cell: unknown): string | null {
  if (cell === null || cell === undefined) return null;
  if (typeof cell === 'string' && CLEAN_ASCII.test(cell)) return BLANK.test(cell) ? null : cell;
  // A spreadsheet turns the unit name "2-1" into 1 February.
  if (cell instanceof Date) return `${cell.getUTCMonth() + 1}-${cell.getUTCDate()}`;
  const text = String(cell)
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
  return BLANK.test(text) ? null : text;
}

/** A number has one kind of group separator. `\s` includes the no-break spaces of French style. */
const NUMBER_FORMS: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(\d+|[1-9]\d{0,2}([,\s'’])\d{3}(\2\d{3})*|(?=\.\d))(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d+|[1-9]\d{0,2}([.\s'’])\d{3}(\2\d{3})*|(?=,\d))(,\d*)?(e[+-]?\d+)?$/i,
};

/** Undefined for text that is not a number written with this decimal mark. */
export function parseNumber(text: string, mark: DecimalMark): number | undefined {
  const signed = text.replace('−', '-');
  if (!NUMBER_FORMS[mark].test(signed)) return undefined;
  const value = Number(signed.replace(/[.,\s'’]/g, (found) => (found === mark ? '.' : '')));
  return Number.isFinite(value) ? value : undefined;
}

/** "1,234" can be read two ways, so the cells that can be read only one way decide for the table. */
export function detectDecimalMark(rows: readonly unknown[][]): DecimalMark {
  let commaLead = 0;
  for (const row of rows) {
    for (const cell of row) {
      if (typeof cell !== 'string') continue;
      const text = cell.trim();
      commaLead += Number(NUMBER_FORMS[','].test(text)) - Number(NUMBER_FORMS['.'].test(text));
    }
  }
  return commaLead > 0 ? ',' : '.';
}
