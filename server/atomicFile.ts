import { randomInt } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';

/**
 * Replaces `filePath` with all of `data`, or rejects and leaves the existing file unchanged.
 * A process that is killed while writing leaves a temporary file named `<filePath>.<digits>`.
 */
export async function writeFileAtomically(
  filePath: string,
  data: string | Uint8Array,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomInt(2 ** 32)}`;
  try {
    await writeFile(temporaryPath, data, { flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}
