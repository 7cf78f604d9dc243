import { z } from 'zod';
import { createDataset, type Dataset } from '../../../domain/dataset/dataset';
import { DATASET_FORMAT, type DatasetMeta } from '../../../domain/dataset/format';
import { decodeTables, type DatasetTables } from '../../../domain/dataset/tables';
import { validateDataset } from '../../../domain/dataset/validate';
import { parseJson } from '../../../domain/util/json';
import type { Services } from '../Services';
import {
  CACHE_FILE_PREFIX,
  getCacheFileNames,
  readCachedTables,
  writeCachedTables,
} from './tableCache';
import { UpdateError } from './UpdateError';

const POINTER_KEY = 'dataset';
const PLANT_FILE_PREFIX = 'plants-';

/** Below this the cache is not written, because saved items and the next download need the space. */
const MIN_FREE_BYTES_TO_CACHE = 100e6;

/** Names the plant file in use. Files cannot be replaced atomically, but this record can. */
const pointerSchema = z.object({
  md5: z.string(),
  downloadedAt: z.iso.datetime(),
  checkedAt: z.iso.datetime(),
});

export type DatasetPointer = z.infer<typeof pointerSchema>;

/** The dataset that the device holds. */
export interface LocalDataset {
  dataset: Dataset;
  pointer: DatasetPointer;
}

/** `preparing` covers parsing, validating and caching a plant file, which block the JS thread. */
export type DatasetProgress = { kind: 'downloading'; fraction: number } | { kind: 'preparing' };

type Device = Pick<Services, 'api' | 'files' | 'records' | 'logger' | 'now'>;

const getPlantFileName = (md5: string): string => `${PLANT_FILE_PREFIX}${md5}.json`;

/**
 * Opens the cached tables, or else rebuilds them from the plant file. Returns null if there is no
 * plant file, and throws if it is needed and damaged.
 */
export async function loadDataset(
  device: Device,
  onProgress: (progress: DatasetProgress) => void,
): Promise<LocalDataset | null> {
  const { files, records, logger } = device;
  const record = await records.getItem(POINTER_KEY);
  if (record === null) return null;
  const pointer = pointerSchema.parse(JSON.parse(record));

  try {
    const cachedTables = await readCachedTables(files, pointer.md5);
    if (cachedTables) return { pointer, dataset: createDataset(cachedTables) };
  } catch (error) {
    logger.logError('Reading the cached tables', error);
  }

  // A device backup restores the record without the files.
  if (!(await files.list()).includes(getPlantFileName(pointer.md5))) return null;
  onProgress({ kind: 'preparing' });
  const tables = await readPlantFile(files, pointer.md5);
  await tryCacheTables(device, pointer.md5, tables);
  return { pointer, dataset: createDataset(tables) };
}

/**
 * Downloads, verifies and opens a version beside the current one, and only then points to it.
 * Stopped at any step, it leaves the device with one whole dataset or the other.
 */
export async function installDataset(
  device: Device,
  meta: DatasetMeta,
  onProgress: (progress: DatasetProgress) => void,
): Promise<LocalDataset> {
  const { api, files, now } = device;
  if (meta.format > DATASET_FORMAT) {
    throw new UpdateError(
      'app_too_old',
      `The server has format ${meta.format}, this app reads up to ${DATASET_FORMAT}`,
    );
  }
  await requireFreeSpace(files, meta);

  const fileName = getPlantFileName(meta.md5);
  try {
    await api.getPlants(meta.version, fileName, (savedBytes) =>
      onProgress({ kind: 'downloading', fraction: Math.min(1, savedBytes / meta.sizeBytes) }),
    );
  } catch (error) {
    // The system reports a full disk like any other broken download. Android leaves a partial file,
    // which must not count against the free space.
    await files.remove(fileName);
    await requireFreeSpace(files, meta);
    throw error;
  }

  onProgress({ kind: 'preparing' });
  const tables = await readPlantFile(files, meta.md5);
  const time = now().toISOString();
  const pointer = { md5: meta.md5, downloadedAt: time, checkedAt: time };
  await savePointer(device, pointer);
  await tryCacheTables(device, meta.md5, tables);
  return { pointer, dataset: createDataset(tables) };
}

export function savePointer({ records }: Device, pointer: DatasetPointer): Promise<void> {
  return records.setItem(POINTER_KEY, JSON.stringify(pointer));
}

/** Deletes earlier versions with their caches, and the remains of broken downloads. */
export async function removeUnusedFiles({ files, records }: Device): Promise<void> {
  const pointer = parseJson(await records.getItem(POINTER_KEY), pointerSchema);
  const usedNames = pointer
    ? [getPlantFileName(pointer.md5), ...Object.values(getCacheFileNames(pointer.md5))]
    : [];
  for (const name of await files.list()) {
    const isDatasetFile = name.startsWith(PLANT_FILE_PREFIX) || name.startsWith(CACHE_FILE_PREFIX);
    if (isDatasetFile && !usedNames.includes(name)) await files.remove(name);
  }
}

async function requireFreeSpace(files: Device['files'], meta: DatasetMeta): Promise<void> {
  const freeBytes = await files.freeBytes();
  if (freeBytes >= meta.sizeBytes) return;
  throw new UpdateError('storage', `${freeBytes} bytes are free, ${meta.sizeBytes} are required`);
}

/** Verifies, decodes and validates the plant file that has `expectedMd5`. */
async function readPlantFile(files: Device['files'], expectedMd5: string): Promise<DatasetTables> {
  const name = getPlantFileName(expectedMd5);
  const [text, md5] = await Promise.all([files.readText(name), files.md5(name)]);
  if (text === null) throw new UpdateError('damaged', `${name} is missing`);
  if (md5 !== expectedMd5) throw new UpdateError('damaged', `${name} has MD5 ${md5}`);
  try {
    const tables = decodeTables(text);
    validateDataset(createDataset(tables));
    return tables;
  } catch (cause) {
    throw new UpdateError('damaged', `${name} cannot be used`, { cause });
  }
}

/** Without the cache a launch is only slower, so a failure is logged and not thrown. */
async function tryCacheTables(
  { files, logger }: Device,
  md5: string,
  tables: DatasetTables,
): Promise<void> {
  try {
    if ((await files.freeBytes()) < MIN_FREE_BYTES_TO_CACHE) return;
    await writeCachedTables(files, md5, tables);
  } catch (error) {
    logger.logError('Caching the tables', error);
  }
}
