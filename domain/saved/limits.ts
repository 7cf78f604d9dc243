import { formatNumber } from '../format/format';

// Android's AsyncStorage holds 6 MB in all, and writes an entry over 2 MB that it cannot read back.
// These limits leave a margin below both for SQLite's overhead and for rewriting one record.
export const MAX_LIST_PLANTS = 5000;
export const MAX_ITEMS = 500;
const MAX_ITEM_BYTES = 1_000_000;
const MAX_TOTAL_BYTES = 4_000_000;

/** Why a list cannot hold this many plants, or null if it can. */
export function listSizeProblem(plantCount: number): string | null {
  if (plantCount <= MAX_LIST_PLANTS) return null;
  return `A list holds at most ${formatNumber(MAX_LIST_PLANTS)} plants, and this one would have ${formatNumber(plantCount)}.`;
}

/** Why a record cannot be stored beside records of these sizes, or null if it can. */
export function roomProblem(sizeBytes: number, othersBytes: readonly number[]): string | null {
  if (othersBytes.length >= MAX_ITEMS) {
    return `You can keep at most ${MAX_ITEMS} saved items. Delete one first.`;
  }
  if (sizeBytes > MAX_ITEM_BYTES) {
    return `One saved item can take at most ${MAX_ITEM_BYTES / 1e6} MB. Save fewer plants.`;
  }
  if (othersBytes.reduce((sum, bytes) => sum + bytes, sizeBytes) > MAX_TOTAL_BYTES) {
    return `Saved items can take at most ${MAX_TOTAL_BYTES / 1e6} MB in all. Delete a long list first.`;
  }
  return null;
}
