import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { openDataset } from '../../domain/dataset/dataset';
import { datasetMetaSchema, type DatasetMeta } from '../../domain/dataset/format';
import { validateDataset } from '../../domain/dataset/validate';
import { messageOf } from '../../domain/util/errors';
import { parseJson } from '../../domain/util/json';
import { writeFileAtomically } from '../atomicFile';
import { md5Of, type PackedDataset } from './pack';

/** A dataset as it lies under `DATA_DIR`. */
export interface StoredDataset extends PackedDataset {
  gzipped: Buffer;
}

export const getDatasetDirectory = (dataDir: string): string => path.join(dataDir, 'dataset');

const getPlantFileName = (meta: DatasetMeta): string => `plants-${meta.version}.json.gz`;

const getPreviousMetaPath = (dataDir: string): string =>
  path.join(getDatasetDirectory(dataDir), 'previous.json');

/** The file that names the current version. It is replaced last, in one step. */
export function getMetaPath(dataDir: string): string {
  return path.join(getDatasetDirectory(dataDir), 'meta.json');
}

/**
 * Makes this the dataset that is served, and keeps the one that it replaces for a rollback. If it
 * fails at any step, the earlier one is still served.
 */
export async function publishDataset(
  dataDir: string,
  { meta, text }: PackedDataset,
): Promise<StoredDataset> {
  validateDataset(openDataset(text));
  const directory = getDatasetDirectory(dataDir);
  await mkdir(directory, { recursive: true });
  const gzipped = await promisify(gzip)(text, { level: 9 });
  await writeFileAtomically(path.join(directory, getPlantFileName(meta)), gzipped);
  const stored = await readPlantFile(dataDir, meta);

  const replaced = await readMeta(getMetaPath(dataDir));
  if (replaced && replaced.version !== meta.version) {
    await writeFileAtomically(getPreviousMetaPath(dataDir), JSON.stringify(replaced));
  }
  await writeFileAtomically(getMetaPath(dataDir), JSON.stringify(meta));

  const previous = await readMeta(getPreviousMetaPath(dataDir));
  const keptNames = [meta, previous ?? meta].map(getPlantFileName);
  for (const name of await readdir(directory)) {
    if (name.startsWith('plants-') && !keptNames.includes(name))
      await rm(path.join(directory, name));
  }
  return stored;
}

/** Reads and verifies the published dataset. */
export async function readPublishedDataset(dataDir: string): Promise<StoredDataset> {
  if (!existsSync(getMetaPath(dataDir))) {
    throw new Error(`DATA_DIR (${dataDir}) holds no dataset. Run "npm run data:build" first.`);
  }
  try {
    return await readVersion(dataDir, getMetaPath(dataDir));
  } catch (cause) {
    throw new Error(
      `The dataset in ${dataDir} cannot be read: ${messageOf(cause)}. ` +
        'Restore it, or run "npm run data:rollback" or "npm run data:build -- --accept-changes".',
      { cause },
    );
  }
}

/** Serves the previous version again. The current one becomes the previous. */
export async function rollBackDataset(dataDir: string): Promise<DatasetMeta> {
  const previous = await readVersion(dataDir, getPreviousMetaPath(dataDir)).catch(
    (cause: unknown) => {
      throw new Error(
        `DATA_DIR (${dataDir}) holds no usable previous dataset: ${messageOf(cause)}`,
        { cause },
      );
    },
  );
  return (await publishDataset(dataDir, previous)).meta;
}

/** Null if the file is missing or invalid. */
async function readMeta(metaPath: string): Promise<DatasetMeta | null> {
  return existsSync(metaPath)
    ? (parseJson(await readFile(metaPath, 'utf8'), datasetMetaSchema) ?? null)
    : null;
}

async function readVersion(dataDir: string, metaPath: string): Promise<StoredDataset> {
  const meta = await readMeta(metaPath);
  if (!meta) throw new Error(`${path.basename(metaPath)} is missing or invalid`);
  return readPlantFile(dataDir, meta);
}

async function readPlantFile(dataDir: string, meta: DatasetMeta): Promise<StoredDataset> {
  const fileName = getPlantFileName(meta);
  const gzipped = await readFile(path.join(getDatasetDirectory(dataDir), fileName));
  const plain = await promisify(gunzip)(gzipped);
  const md5 = md5Of(plain);
  if (md5 !== meta.md5) throw new Error(`${fileName} has MD5 ${md5}, expected ${meta.md5}`);
  return { meta, gzipped, text: plain.toString() };
}
