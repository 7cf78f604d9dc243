import { formatNumber } from '../format/format';
import { sumOf } from '../util/sum';
import { isDeletedRecord, type StoredRecord } from './record';

// Android's AsyncStorage holds 6 MB in all, and writes an entry over 2 MB that it cannot read back.
// These limits leave a margin below both for SQLite's overhead and for rewriting one record.
export const MAX_LIST_PLANTS = 5000;
export const MAX_ITEMS = 500;
const MAX_ITEM_BYTES = 1_000_000;
/** Includes recently deleted items, which are in the same storage. */
const MAX_TOTAL_BYTES = 4_000_000;

/** Why a list cannot hold `plantCount` plants, or null if it can. */
export function validateListSize(plantCount: number): string | null {
  if (plantCount <= MAX_LIST_PLANTS) return null;
  return `A list holds at most ${formatNumber(MAX_LIST_PLANTS)} plants, and this one would have ${formatNumber(plantCount)}.`;
}

function measureUsage(records: readonly StoredRecord[]): { itemCount: number; sizeBytes: number } {
  return {
    itemCount: records.filter(({ content }) => !isDeletedRecord(content)).length,
    sizeBytes: sumOf(records, (record) => record.sizeBytes),
  };
}

function validateRecordSize({ content, sizeBytes }: StoredRecord): string | null {
  if (sizeBytes > MAX_ITEM_BYTES) {
    return `One saved item can take at most ${MAX_ITEM_BYTES / 1e6} MB. Save fewer plants.`;
  }
  return typeof content !== 'string' && content.item.kind === 'list'
    ? validateListSize(content.item.plants.length)
    : null;
}

/** Why `writes` cannot be applied to `stored`, or null if they can. Freeing space always can. */
export function validateStorageQuota(
  stored: readonly StoredRecord[],
  writes: readonly StoredRecord[],
): string | null {
  const writtenKeys = new Set(writes.map(({ key }) => key));
  const before = measureUsage(stored);
  const after = measureUsage([...stored.filter(({ key }) => !writtenKeys.has(key)), ...writes]);

  const sizeError = writes.map(validateRecordSize).find((error) => error !== null);
  if (sizeError) return sizeError;
  if (after.itemCount > Math.max(MAX_ITEMS, before.itemCount)) {
    return `You can keep at most ${MAX_ITEMS} saved items. Delete ${formatNumber(after.itemCount - MAX_ITEMS)} first.`;
  }
  if (after.sizeBytes > Math.max(MAX_TOTAL_BYTES, before.sizeBytes)) {
    return `Saved items can take at most ${MAX_TOTAL_BYTES / 1e6} MB in all. Delete a long list first, also from Recently deleted.`;
  }
  return null;
}
