import type { Columns } from './format';

/** Builds a table from `items`, with one function for each column. */
export function toColumns<Item, Row>(
  items: readonly Item[],
  fields: { [Field in keyof Row]: (item: Item) => Row[Field] },
): Columns<Row> {
  const table = {} as Columns<Row>;
  for (const field in fields) table[field] = items.map((item) => fields[field](item));
  return table;
}

/** The first position in an ascending column whose value is at least `value`. */
export function lowerBound(column: readonly number[], value: number): number {
  let low = 0;
  let high = column.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (column[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Whether an ascending column has `value`. */
export function holds(column: readonly number[], value: number): boolean {
  return column[lowerBound(column, value)] === value;
}

/** The positions in an ascending column that hold `value`. */
export function positionsOf(column: readonly number[], value: number): number[] {
  const positions: number[] = [];
  for (let at = lowerBound(column, value); column[at] === value; at++) positions.push(at);
  return positions;
}

export function toDifferences(values: readonly number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]));
}
