import type { SavedItem } from './items';
import { isDeletedRecord, type DeletedRecord, type StoredRecord, type Unreadable } from './record';

export interface RecordGroups {
  /** Newest first. */
  items: SavedItem[];
  /** Most recently deleted first. */
  deleted: DeletedRecord[];
  /** One entry for each record that could not be opened. */
  unreadable: Unreadable[];
}

export function groupRecords(stored: readonly StoredRecord[]): RecordGroups {
  const items: SavedItem[] = [];
  const deleted: DeletedRecord[] = [];
  const unreadable: Unreadable[] = [];
  for (const { content } of stored) {
    if (typeof content === 'string') unreadable.push(content);
    else if (isDeletedRecord(content)) deleted.push(content);
    else items.push(content.item);
  }
  items.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? -1 : 1));
  deleted.sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
  return { items, deleted, unreadable };
}
