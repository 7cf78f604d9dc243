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

/** A table whose columns may be typed arrays. */
export type CompactColumns<Row> = { [Field in keyof Row]: ArrayLike<Row[Field]> };

/** Converts each column that holds only numbers to a typed array. No value changes. */
export function compactColumns<Row>(table: Columns<Row>): CompactColumns<Row> {
  const entries = Object.entries<unknown[]>(table).map(([name, column]) => [
    name,
    Array.isArray(column) ? compactColumn(column) : column,
  ]);
  return Object.fromEntries(entries) as CompactColumns<Row>;
}

export function compactColumn<Value>(column: Value[]): ArrayLike<Value | number> {
  let fitsUint16 = true;
  for (let index = 0, count = column.length; index < count; index++) {
    const value = column[index];
    if (typeof value !== 'number') return column;
    if ((value & 0xffff) !== value) fitsUint16 = false;
  }
  return fitsUint16 ? new Uint16Array(column as number[]) : new Float64Array(column as number[]);
}

/** The first position in an ascending column whose value is at least `value`. */
export function lowerBound(column: ArrayLike<number>, value: number): number {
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
export function containsSortedValue(column: ArrayLike<number>, value: number): boolean {
  return column[lowerBound(column, value)] === value;
}

/** The positions in an ascending column that hold `value`. */
export function findSortedIndexes(column: ArrayLike<number>, value: number): number[] {
  const positions: number[] = [];
  for (let at = lowerBound(column, value); column[at] === value; at++) positions.push(at);
  return positions;
}

export function sliceColumn<Value>(column: ArrayLike<Value>, start: number, end: number): Value[] {
  const values: Value[] = [];
  for (let index = start; index < end; index++) values.push(column[index]);
  return values;
}

export function toDifferences(values: readonly number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]));
}
