import { z } from 'zod';
import appConfig from '../../../app.json';
import { describeTableLayout, type DatasetTables } from '../../../domain/dataset/tables';
import { decodeSnapshot, encodeSnapshot } from '../../../domain/util/snapshot';
import type { FileStore } from '../files/FileStore';

// The decoded tables of a plant file, stored beside it so that a launch need not parse it.

export const CACHE_FILE_PREFIX = 'tables-';

/** Written after the snapshot's files, so that it names only complete ones. */
const manifestSchema = z.object({ decoderKey: z.string(), checksums: z.string() });

/** `md5` is that of the plant file. */
export function getCacheFileNames(
  md5: string,
): Record<'bytes' | 'text' | 'json' | 'manifest', string> {
  const baseName = CACHE_FILE_PREFIX + md5;
  return {
    bytes: `${baseName}.bin`,
    text: `${baseName}.txt`,
    json: `${baseName}.json`,
    manifest: `${baseName}.manifest`,
  };
}

/** Null if there is no cache or another version of the app wrote it. Throws if it is damaged. */
export async function readCachedTables(
  files: FileStore,
  md5: string,
): Promise<DatasetTables | null> {
  const names = getCacheFileNames(md5);
  const manifestText = await files.readText(names.manifest);
  if (manifestText === null) return null;
  const manifest = manifestSchema.parse(JSON.parse(manifestText));
  if (manifest.decoderKey !== getDecoderKey()) return null;

  // On a phone the reads run on another thread, while the checksums block this one.
  const [bytes, text, json, checksums] = await Promise.all([
    files.readBytes(names.bytes),
    files.readText(names.text),
    files.readText(names.json),
    computeChecksums(files, md5),
  ]);
  if (bytes === null || text === null || json === null || checksums !== manifest.checksums) {
    throw new Error(`The cache files have MD5s "${checksums}", expected "${manifest.checksums}"`);
  }
  return decodeSnapshot({ bytes, text, json }) as DatasetTables;
}

/** If a write fails, it deletes the cache's files and rethrows. */
export async function writeCachedTables(
  files: FileStore,
  md5: string,
  tables: DatasetTables,
): Promise<void> {
  const names = getCacheFileNames(md5);
  const { bytes, text, json } = encodeSnapshot(tables);
  try {
    await files.writeBytes(names.bytes, bytes);
    await files.writeText(names.text, text);
    await files.writeText(names.json, json);
    const manifest = { decoderKey: getDecoderKey(), checksums: await computeChecksums(files, md5) };
    await files.writeText(names.manifest, JSON.stringify(manifest));
  } catch (error) {
    for (const name of Object.values(names)) await files.remove(name);
    throw error;
  }
}

/** The app's version covers changes to the decoding that leave the layout as it is. */
function getDecoderKey(): string {
  return JSON.stringify([appConfig.expo.version, describeTableLayout()]);
}

async function computeChecksums(files: FileStore, md5: string): Promise<string> {
  const { bytes, text, json } = getCacheFileNames(md5);
  const checksums = await Promise.all([bytes, text, json].map((name) => files.md5(name)));
  return checksums.join();
}
