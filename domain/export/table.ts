/** Null is an unknown value, which is written as an empty cell and never as zero. */
export type Cell = string | number | null;

/** The columns of an export, in order, each under its heading. */
export type ExportColumns<Item> = Record<string, (item: Item, index: number) => Cell>;

/** Rows are made on demand, so that 120,000 of them are never in memory at once. */
export interface Table {
  header: string[];
  rowCount: number;
  cellsAt(index: number): Cell[];
}

/** Numbers the rows from 1. */
export const RANK_COLUMN: ExportColumns<unknown> = { rank: (_, index) => index + 1 };

export function tableOf<Item>(items: readonly Item[], columns: ExportColumns<Item>): Table {
  return lazyTableOf(items.length, (index) => items[index], columns);
}

export function lazyTableOf<Item>(
  rowCount: number,
  itemAt: (index: number) => Item,
  columns: ExportColumns<Item>,
): Table {
  const readers = Object.values(columns);
  return {
    header: Object.keys(columns),
    rowCount,
    cellsAt(index) {
      const item = itemAt(index);
      return readers.map((read) => read(item, index));
    },
  };
}

/** For a computed value, whose last digits are only the noise of floating point. */
export function rounded(value: number | null | undefined, decimals = 0): number | null {
  if (value === null || value === undefined) return null;
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}
