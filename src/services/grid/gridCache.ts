import type { z } from 'zod';
import { parseJson } from '../../../domain/util/json';
import type { FileStore } from '../files/FileStore';

/**
 * A file cannot be replaced in one step, so each reply is written twice, one copy after the other.
 * Wherever the writing stops, one of them is whole, and the first whole one is the newer.
 */
const copiesOf = (key: string): string[] => [`grid-${key}.json`, `grid-${key}.spare.json`];

/** The reply that was kept last, or null if the device has none that can be read. */
export async function readCached<Reply>(
  files: FileStore,
  key: string,
  schema: z.ZodType<Reply>,
): Promise<Reply | null> {
  for (const name of copiesOf(key)) {
    const reply = parseJson(await files.readText(name).catch(() => null), schema);
    if (reply !== null) return reply;
  }
  return null;
}

/** Keeps the reply for offline use, and says whether that worked. */
export async function writeCached(files: FileStore, key: string, reply: unknown): Promise<boolean> {
  const text = JSON.stringify(reply);
  try {
    for (const name of copiesOf(key)) await files.writeText(name, text);
    return true;
  } catch {
    return false;
  }
}
