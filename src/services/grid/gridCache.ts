import type { z } from 'zod';
import type { Services } from '../Services';

/**
 * A file cannot be replaced in one step, so each reply is written twice, one copy after the other.
 * Wherever the writing stops, one of them is whole, and the first whole one is the newer.
 */
const copiesOf = (key: string): string[] => [`grid-${key}.json`, `grid-${key}.spare.json`];

/** The reply that was kept last, or null if the device has none that can be read. */
export async function readCached<Reply>(
  { files, logger }: Pick<Services, 'files' | 'logger'>,
  key: string,
  schema: z.ZodType<Reply>,
): Promise<Reply | null> {
  for (const name of copiesOf(key)) {
    try {
      const text = await files.readText(name);
      if (text !== null) return schema.parse(JSON.parse(text));
    } catch (error) {
      logger.logError(`Reading ${name}`, error);
    }
  }
  return null;
}

/** Keeps the reply for offline use, and says whether that worked. */
export async function writeCached(
  { files, logger }: Pick<Services, 'files' | 'logger'>,
  key: string,
  reply: unknown,
): Promise<boolean> {
  const text = JSON.stringify(reply);
  try {
    for (const name of copiesOf(key)) await files.writeText(name, text);
    return true;
  } catch (error) {
    logger.logError(`Caching grid ${key}`, error);
    return false;
  }
}
