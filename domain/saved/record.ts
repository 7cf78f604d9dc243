import { z } from 'zod';
import { parseJson } from '../util/json';
import { savedItemSchema, type SavedItem } from './items';

/** Raised whenever an older app could misread or strip a record. See docs/stored-formats.md. */
const SAVED_FORMAT = 1;

const KEY_PREFIX = 'saved/';

const envelopeSchema = z.object({ format: z.int().positive(), item: z.unknown().optional() });

/** Why a record could not be opened. */
export type Unreadable = 'damaged' | 'newer';

export const keyOf = (id: string): string => `${KEY_PREFIX}${id}`;

export const isSavedKey = (key: string): boolean => key.startsWith(KEY_PREFIX);

export function encodeRecord(item: SavedItem): string {
  return JSON.stringify({ format: SAVED_FORMAT, item });
}

export function decodeRecord(key: string, text: string | null): SavedItem | Unreadable {
  const envelope = parseJson(text, envelopeSchema);
  if (envelope && envelope.format > SAVED_FORMAT) return 'newer';
  const item = savedItemSchema.safeParse(envelope?.item).data;
  // An item under another's key would overwrite that other when it is edited.
  return item && keyOf(item.id) === key ? item : 'damaged';
}
