import { getUpdatedAt, type SavedItem } from './items';
import { getRecordKey, type StoredRecord } from './record';

/** `kept` means that the device has a different version, which is or may be newer. */
export type RestoreOutcome = 'added' | 'updated' | 'kept' | 'identical';

/** What restoring does with one item of a backup. */
export interface RestoreStep {
  outcome: RestoreOutcome;
  item: SavedItem;
  /** The device's older version, which moves to Recently deleted. */
  replacedItem?: SavedItem;
}

const IS_WRITTEN: Record<RestoreOutcome, boolean> = {
  added: true,
  updated: true,
  kept: false,
  identical: false,
};

export const isWriteStep = ({ outcome }: RestoreStep): boolean => IS_WRITTEN[outcome];

/** Merges `backupItems` with `stored` by id. Of two versions, the later edit wins. */
export function planRestore(
  stored: readonly StoredRecord[],
  backupItems: readonly SavedItem[],
): RestoreStep[] {
  const contentByKey = new Map(stored.map(({ key, content }) => [key, content]));
  return backupItems.map((item) => planStep(item, contentByKey.get(getRecordKey(item.id))));
}

function planStep(item: SavedItem, local: StoredRecord['content'] | undefined): RestoreStep {
  if (local === undefined || local === 'damaged') return { outcome: 'added', item };
  if (typeof local === 'string') return { outcome: 'kept', item };

  const isDeleted = local.deletedAt !== undefined;
  if (Date.parse(getUpdatedAt(item)) > Date.parse(getUpdatedAt(local.item))) {
    return { outcome: isDeleted ? 'added' : 'updated', item, replacedItem: local.item };
  }
  if (isDeleted) return { outcome: 'added', item: local.item };

  // Both items come from the same schema, so their keys are in the same order.
  const isIdentical = JSON.stringify(item) === JSON.stringify(local.item);
  return { outcome: isIdentical ? 'identical' : 'kept', item: local.item };
}
