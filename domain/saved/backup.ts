import { z } from 'zod';
import { savedItemSchema, type SavedItem } from './items';

// docs/saved-items.md describes the file.
const BACKUP_TYPE = 'wattglobe-backup';
const BACKUP_FORMAT = 1;

/** Above the 4 MB that all saved items can take. */
export const MAX_BACKUP_BYTES = 5_000_000;

const WRONG_FILE_MESSAGE = 'This file is not a Wattglobe backup.';
const DAMAGED_FILE_MESSAGE = 'This backup is damaged or incomplete. Try another copy.';
const NEWER_FILE_MESSAGE = 'This backup is from a newer version of Wattglobe. Update the app.';

const headerSchema = z.object({ type: z.literal(BACKUP_TYPE), format: z.int().positive() });

const backupSchema = z.object({
  createdAt: z.iso.datetime(),
  items: z
    .array(savedItemSchema)
    .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, 'An id repeats'),
});

export type Backup = z.infer<typeof backupSchema>;

export function encodeBackup(items: readonly SavedItem[], now: Date): string {
  const createdAt = now.toISOString();
  return JSON.stringify({ type: BACKUP_TYPE, format: BACKUP_FORMAT, createdAt, items });
}

export function formatBackupFileName(now: Date): string {
  return `${BACKUP_TYPE}-${now.toISOString().slice(0, 10)}.json`;
}

/** Throws a message for the user unless `text` is a whole backup of a known format. */
export function decodeBackup(text: string): Backup {
  const createError = (cause: unknown): Error =>
    new Error(text.includes(`"${BACKUP_TYPE}"`) ? DAMAGED_FILE_MESSAGE : WRONG_FILE_MESSAGE, {
      cause,
    });

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw createError(error);
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) throw createError(header.error);
  if (header.data.format > BACKUP_FORMAT) throw new Error(NEWER_FILE_MESSAGE);

  const backup = backupSchema.safeParse(json);
  if (!backup.success) throw createError(backup.error);
  return backup.data;
}
