export type DecimalMark = '.' | ',';

/** What the sources, and spreadsheets, write for "no value". */
const BLANK = /^(-*|not found|#?n\/a)$/i;

/** A cell as one line of text, or null where it holds nothing. */
export function textOf(cell: unknown): string | null {
  // A spreadsheet turns the unit name "2-1" into 1 February.
  if (cell instanceof Date) return `${cell.getUTCMonth() + 1}-${cell.getUTCDate()}`;
  const text = String(cell ?? '')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
  return BLANK.test(text) ? null : text;
}

const NUMBER_FORMS: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(\d+|[1-9]\d{0,2}([, '’]\d{3})+|(?=\.\d))(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d+|[1-9]\d{0,2}([. '’]\d{3})+|(?=,\d))(,\d*)?(e[+-]?\d+)?$/i,
};

/** Undefined for text that is not a number written with this decimal mark. */
export function parseNumber(text: string, mark: DecimalMark): number | undefined {
  const signed = text.replace('−', '-');
  if (!NUMBER_FORMS[mark].test(signed)) return undefined;
  const value = Number(signed.replace(/[., '’]/g, (found) => (found === mark ? '.' : '')));
  return Number.isFinite(value) ? value : undefined;
}

/** "1,234" can be read two ways, so the cells that can be read only one way decide for the table. */
export function decimalMarkOf(rows: readonly unknown[][]): DecimalMark {
  let commaLead = 0;
  for (const row of rows) {
    for (const cell of row) {
      if (typeof cell !== 'string') continue;
      commaLead += Number(NUMBER_FORMS[','].test(cell)) - Number(NUMBER_FORMS['.'].test(cell));
    }
  }
  return commaLead > 0 ? ',' : '.';
}
