import type { Dataset } from '../dataset/dataset';
import { foldedTextReader } from '../dataset/foldedText';
import type { TextColumn } from '../dataset/textColumn';

const ROWS_PER_STEP = 2000;
/** Keys are grouped by this many leading characters, and each group is sorted by itself. */
const PREFIX_LENGTH = 3;

interface NameIndex {
  /** Every row in name order, once `isComplete`. */
  sortedRows: Uint32Array;
  steps: Generator<void>;
  isComplete: boolean;
}

/** Keyed by the column, which a dataset shares with its projections. */
const indexes = new WeakMap<TextColumn, NameIndex>();

function getNameIndex({ names, count }: Dataset): NameIndex {
  let index = indexes.get(names);
  if (!index) {
    const sortedRows = new Uint32Array(count);
    index = { sortedRows, steps: fillSortedRows(names, sortedRows), isComplete: false };
    indexes.set(names, index);
  }
  return index;
}

/** Runs one short step of the work that `sortByName` needs. Returns false once none is left. */
export function advanceNameIndex(dataset: Dataset): boolean {
  const index = getNameIndex(dataset);
  index.isComplete = index.steps.next().done === true;
  return !index.isComplete;
}

/** Whether `sortByName` can sort `rowCount` rows without first running the remaining steps. */
export function isNameSortReady(dataset: Dataset, rowCount: number): boolean {
  return rowCount <= ROWS_PER_STEP || getNameIndex(dataset).isComplete;
}

/** Sorts distinct `rows` by name, ignoring case and accents. */
export function sortByName(dataset: Dataset, rows: readonly number[]): number[] {
  if (rows.length <= ROWS_PER_STEP) {
    return rows.map(createKeyReader(dataset.names)).sort().map(parseRow);
  }
  while (advanceNameIndex(dataset));
  const { sortedRows } = getNameIndex(dataset);
  const isSelected = new Uint8Array(dataset.count);
  for (let index = 0; index < rows.length; index++) isSelected[rows[index]] = 1;
  const result: number[] = [];
  for (let index = 0; index < sortedRows.length; index++) {
    if (isSelected[sortedRows[index]]) result.push(sortedRows[index]);
  }
  return result;
}

function* fillSortedRows(names: TextColumn, sortedRows: Uint32Array): Generator<void> {
  const readKey = createKeyReader(names);
  const keysByPrefix = new Map<string, string[]>();
  for (let row = 0; row < sortedRows.length; row++) {
    const key = readKey(row);
    const prefix = key.slice(0, PREFIX_LENGTH);
    const keys = keysByPrefix.get(prefix);
    if (keys) keys.push(key);
    else keysByPrefix.set(prefix, [key]);
    if (row % ROWS_PER_STEP === 0) yield;
  }

  let sortedCount = 0;
  for (const prefix of Array.from(keysByPrefix.keys()).sort()) {
    for (const key of (keysByPrefix.get(prefix) as string[]).sort()) {
      sortedRows[sortedCount++] = parseRow(key);
      if (sortedCount % ROWS_PER_STEP === 0) yield;
    }
  }
}

/** A key is the folded name and its row, because a sort without a comparator runs in native code. */
function createKeyReader(names: TextColumn): (row: number) => string {
  const readFoldedName = foldedTextReader(names);
  return (row) => `${readFoldedName(row)}\n${row}`;
}

function parseRow(key: string): number {
  return Number(key.slice(key.indexOf('\n') + 1));
}
