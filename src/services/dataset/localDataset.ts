import { z } from 'zod';
import { openDataset, type Dataset } from '../../../domain/dataset/dataset';
import { DATASET_FORMAT, type DatasetMeta } from '../../../domain/dataset/format';
import { validateDataset } from '../../../domain/dataset/validate';
import { parseJson } from '../../../domain/util/json';
import type { Services } from '../Services';
import { UpdateError } from './UpdateError';

const POINTER_KEY = 'dataset';
const FILE_PREFIX = 'plants-';

/** Names the plant file in use. Files cannot be replaced atomically, but this record can. */
const pointerSchema = z.object({
  md5: z.string(),
  downloadedAt: z.iso.datetime(),
  checkedAt: z.iso.datetime(),
  /** Release 1.0.0 stored files without validating their structure. */
  isValidated: z.boolean().default(false),
});

export type DatasetPointer = z.infer<typeof pointerSchema>;

/** The dataset that the device holds. */
export interface LocalDataset {
  dataset: Dataset;
  pointer: DatasetPointer;
}

type Device = Pick<Services, 'api' | 'files' | 'records' | 'now'>;

const fileNameOf = ({ md5 }: { md5: string }): string => `${FILE_PREFIX}${md5}.json`;

/** Null before the first download. Throws if what was stored has been damaged. */
export async function loadDataset({ files, records }: Device): Promise<LocalDataset | null> {
  const record = await records.getItem(POINTER_KEY);
  if (record === null) return null;
  const pointer = pointerSchema.parse(JSON.parse(record));
  const dataset = openDataset(await readVerifiedText(files, pointer));
  if (!pointer.isValidated) validateDataset(dataset);
  return { pointer, dataset };
}

/**
 * Downloads, verifies and opens a version beside the current one, and only then points to it.
 * Stopped at any step, it leaves the device with one whole dataset or the other.
 */
export async function installDataset(
  device: Device,
  meta: DatasetMeta,
  onProgress: (fraction: number) => void,
): Promise<LocalDataset> {
  const { api, files, now } = device;
  if (meta.format > DATASET_FORMAT) {
    throw new UpdateError(
      'app_too_old',
      `The server has format ${meta.format}, this app reads up to ${DATASET_FORMAT}`,
    );
  }
  await requireFreeSpace(files, meta);

  try {
    await api.getPlants(meta.version, fileNameOf(meta), (savedBytes) =>
      onProgress(Math.min(1, savedBytes / meta.sizeBytes)),
    );
  } catch (error) {
    // The system reports a full disk like any other broken download.
    await requireFreeSpace(files, meta);
    throw error;
  }

  const dataset = openDownload(await readVerifiedText(files, meta), meta);
  const time = now().toISOString();
  const pointer = { md5: meta.md5, downloadedAt: time, checkedAt: time, isValidated: true };
  await savePointer(device, pointer);
  return { dataset, pointer };
}

export function savePointer({ records }: Device, pointer: DatasetPointer): Promise<void> {
  return records.setItem(POINTER_KEY, JSON.stringify(pointer));
}

/** Deletes earlier versions and the remains of broken downloads. */
export async function removeUnusedFiles({ files, records }: Device): Promise<void> {
  const pointer = parseJson(await records.getItem(POINTER_KEY), pointerSchema);
  const inUse = pointer && fileNameOf(pointer);
  for (const name of await files.list()) {
    if (name.startsWith(FILE_PREFIX) && name !== inUse) await files.remove(name);
  }
}

async function requireFreeSpace(files: Device['files'], meta: DatasetMeta): Promise<void> {
  const freeBytes = await files.freeBytes();
  if (freeBytes >= meta.sizeBytes) return;
  throw new UpdateError('storage', `${freeBytes} bytes are free, ${meta.sizeBytes} are required`);
}

async function readVerifiedText(
  files: Device['files'],
  expected: { md5: string },
): Promise<string> {
  const name = fileNameOf(expected);
  const [text, md5] = await Promise.all([files.readText(name), files.md5(name)]);
  if (text === null) throw new UpdateError('damaged', `${name} is missing`);
  if (md5 !== expected.md5) throw new UpdateError('damaged', `${name} has MD5 ${md5}`);
  return text;
}

function openDownload(text: string, { version }: DatasetMeta): Dataset {
  try {
    const dataset = openDataset(text);
    validateDataset(dataset);
    return dataset;
  } catch (cause) {
    throw new UpdateError('damaged', `Dataset version ${version} cannot be used`, { cause });
  }
}
