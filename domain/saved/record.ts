import { z } from 'zod';
import { parseJson } from '../util/json';
import { savedItemSchema, type SavedItem } from './items';

/** An added optional field needs no new format. See docs/stored-formats.md. */
const SAVED_FORMAT = 1;

const KEY_PREFIX = 'saved/';

/** How long a deleted item can be recovered. */
export const RETENTION_DAYS = 30;
const DAY_MS = 86_400_000;

const envelopeSchema = z.looseObject({ format: z.int().positive() });
const recordSchema = z.object({ item: savedItemSchema, deletedAt: z.iso.datetime().optional() });

export type SavedRecord = z.infer<typeof recordSchema>;

export interface DeletedRecord {
  item: SavedItem;
  deletedAt: string;
}

/** Why a record could not be opened. `inaccessible` means that reading its text failed. */
export type Unreadable = 'damaged' | 'newer' | 'inaccessible';

/** What storage holds, or will hold, under one key. */
export interface StoredRecord {
  key: string;
  sizeBytes: number;
  content: SavedRecord | Unreadable;
}

export const getRecordKey = (id: string): string => `${KEY_PREFIX}${id}`;

export const isSavedKey = (key: string): boolean => key.startsWith(KEY_PREFIX);

export function isDeletedRecord(content: SavedRecord | Unreadable): content is DeletedRecord {
  return typeof content !== 'string' && content.deletedAt !== undefined;
}

/** The days, rounded up, until `record` is purged. Zero or less once it has expired. */
export function countDaysLeft({ deletedAt }: DeletedRecord, nowMs: number): number {
  const elapsedDays = Math.max(0, nowMs - Date.parse(deletedAt)) / DAY_MS;
  return Math.ceil(RETENTION_DAYS - elapsedDays);
}

export function encodeRecord(record: SavedRecord): string {
  return JSON.stringify({ format: SAVED_FORMAT, ...record });
}

export function decodeRecord(key: string, text: string): StoredRecord {
  const sizeBytes = new TextEncoder().encode(text).length;
  return { key, sizeBytes, content: decodeContent(key, text) };
}

function decodeContent(key: string, text: string): SavedRecord | Unreadable {
  const envelope = parseJson(text, envelopeSchema);
  if (envelope && envelope.format > SAVED_FORMAT) return 'newer';
  const record = recordSchema.safeParse(envelope).data;
  // An item under another's key would overwrite that other when it is edited.
  return record && getRecordKey(record.item.id) === key ? record : 'damaged';
}
