import { maxBy } from '../util/collections';
import { detectDecimalMark, parseNumber, getCellText, type DecimalMark } from './cells';
import type { Sheet } from './sheets';

/** The columns that a reader uses, each with the headings that it goes by. */
export interface Layout<Column extends string = string> {
  required: Partial<Record<Column, string[]>>;
  optional?: Partial<Record<Column, string[]>>;
}

export type RowOf<Columns extends Layout> = Row<
  Extract<keyof Columns['required'] | keyof NonNullable<Columns['optional']>, string>
>;

interface Header {
  sheet: Sheet;
  rowIndex: number;
  positions: Map<string, number>;
}

/** How far down a header may be, under titles and notes. */
const HEADER_SEARCH_ROWS = 30;
const FIRST_YEAR = 1850;
const LAST_YEAR = 2200;

/** A row whose cells are found by column. A bad cell throws, naming the file, row and cause. */
export class Row<Column extends string> {
  constructor(
    private readonly header: Header,
    private readonly decimalMark: DecimalMark,
    private readonly rowIndex: number,
  ) {}

  fail(cause: string): never {
    throw new Error(`${this.header.sheet.label}, row ${this.rowIndex + 1}: ${cause}`);
  }

  text(column: Column): string | null {
    return getCellText(this.cell(column));
  }

  requiredText(column: Column): string {
    return this.text(column) ?? this.refuse(column, 'is empty');
  }

  number(column: Column, min = -Infinity, max = Infinity): number | null {
    const cell = this.cell(column);
    if (typeof cell === 'number' && cell >= min && cell <= max) return cell;
    const text = getCellText(cell);
    if (text === null) return null;
    const value = typeof cell === 'number' ? cell : parseNumber(text, this.decimalMark);
    if (value === undefined) this.refuse(column, `is "${text}", which is not a number`);
    if (value < min || value > max) this.refuse(column, `is ${text}, outside ${min} to ${max}`);
    return value;
  }

  requiredNumber(column: Column, min?: number, max?: number): number {
    return this.number(column, min, max) ?? this.refuse(column, 'is empty');
  }

  /** Rounded, since some sources give the average of their units' years. */
  year(column: Column): number | null {
    const year = this.number(column, FIRST_YEAR, LAST_YEAR);
    return year === null ? null : Math.round(year);
  }

  private cell(column: Column, rowIndex = this.rowIndex): unknown {
    const position = this.header.positions.get(column);
    return position === undefined ? null : this.header.sheet.cells[rowIndex][position];
  }

  private refuse(column: Column, fault: string): never {
    this.fail(`"${getCellText(this.cell(column, this.header.rowIndex))}" ${fault}`);
  }
}

/**
 * The rows of every sheet that has this layout. A sheet with most of the required columns is data
 * and must have them all; the others are notes.
 */
export function parseTable<Columns extends Layout>(
  sheets: readonly Sheet[],
  layout: Columns,
): RowOf<Columns>[] {
  const required = Object.keys(layout.required);
  const missingFrom = (header: Header): string[] =>
    required.filter((column) => !header.positions.has(column));
  const headers = sheets.map((sheet) => findHeader(sheet, layout));
  const fullest = maxBy(headers, (header) => header.positions.size);
  const tables = headers.filter(
    (header) => header === fullest || missingFrom(header).length < required.length / 2,
  );

  const headingsOf = { ...layout.optional, ...layout.required };
  for (const { sheet, positions } of tables) {
    const missing = [...required, ...fullest.positions.keys()].find((name) => !positions.has(name));
    if (!missing) continue;
    const advice = ' If it is not part of this source, list the right "sheets" in the manifest.';
    throw new Error(
      `${sheet.label}: the column "${headingsOf[missing]?.[0]}" is missing.${tables.length > 1 ? advice : ''}`,
    );
  }

  const rows = tables.flatMap(rowsUnder);
  if (rows.length === 0) throw new Error(`${fullest.sheet.label} has no rows under its header`);
  return rows;
}

/** Throws if two rows have the same id, as they do when rows are pasted twice. */
export function assertUniqueIds<TableRow extends Pick<Row<string>, 'fail'>>(
  rows: readonly TableRow[],
  getId: (row: TableRow) => string,
): void {
  const ids = new Set<string>();
  for (const row of rows) {
    const id = getId(row).toUpperCase();
    if (ids.has(id)) row.fail(`the id "${id}" is repeated`);
    ids.add(id);
  }
}

/** Case, spaces and punctuation differ between trackers and releases. */
function headingKey(cell: unknown): string {
  return (getCellText(cell) ?? '').toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findHeader(sheet: Sheet, layout: Layout): Header {
  const columns = Object.entries({ ...layout.optional, ...layout.required });
  const candidates = Array.from({ length: HEADER_SEARCH_ROWS }, (_, rowIndex) => {
    const keys = (sheet.cells[rowIndex] ?? []).map(headingKey);
    const positions = new Map<string, number>();
    for (const [column, headings] of columns) {
      const key = headings?.map(headingKey).find((heading) => keys.includes(heading));
      if (key) positions.set(column, keys.indexOf(key));
    }
    return { sheet, rowIndex, positions };
  });
  return maxBy(candidates, (header) => header.positions.size);
}

function rowsUnder(header: Header): Row<string>[] {
  const { cells } = header.sheet;
  const decimalMark = detectDecimalMark(cells);
  return cells.flatMap((row, rowIndex) =>
    rowIndex > header.rowIndex && row.some((cell) => getCellText(cell) !== null)
      ? new Row(header, decimalMark, rowIndex)
      : [],
  );
}
