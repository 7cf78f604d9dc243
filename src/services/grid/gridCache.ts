import type { z } from 'zod';
import type { Services } from '../Services';

/**
 * A file cannot be replaced in one step, so each response is written twice, one copy after the other.
 * Wherever the writing stops, one of them is whole, and the first whole one is the newer.
 */
function listFileNames(key: string): string[] {
  // A zone's id has a slash, which would be a path separator.
  const stem = `grid-${key.replace(/\W/g, '-')}`;
  return [`${stem}.json`, `${stem}.spare.json`];
}

/** The response that was kept last, or null if the device has none that can be read. */
export async function readCached<Body>(
  { files, logger }: Pick<Services, 'files' | 'logger'>,
  key: string,
  schema: z.ZodType<Body>,
): Promise<Body | null> {
  for (const name of listFileNames(key)) {
    try {
      const text = await files.readText(name);
      if (text !== null) return schema.parse(JSON.parse(text));
    } catch (error) {
      logger.logError(`Reading ${name}`, error);
    }
  }
  return null;
}

/** Keeps the response for offline use, and says whether that worked. */
export async function writeCached(
  { files, logger }: Pick<Services, 'files' | 'logger'>,
  key: string,
  response: unknown,
): Promise<boolean> {
  const text = JSON.stringify(response);
  try {
    for (const name of listFileNames(key)) await files.writeText(name, text);
    return true;
  } catch (error) {
    logger.logError(`Caching grid ${key}`, error);
    return false;
  }
}
