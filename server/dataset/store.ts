import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import writeFileAtomic from 'write-file-atomic';
import { datasetMetaSchema, type DatasetMeta } from '../../domain/dataset/format';
import { messageOf } from '../../domain/util/errors';
import { md5Of, type PackedDataset } from './pack';

/** A dataset as it lies under `DATA_DIR`. */
export interface StoredDataset extends PackedDataset {
  gzipped: Buffer;
}

const folderOf = (dataDir: string): string => path.join(dataDir, 'dataset');
const fileNameOf = (meta: DatasetMeta): string => `plants-${meta.version}.json.gz`;

/** The file that names the current version. It is replaced last, in one step. */
export function metaPathOf(dataDir: string): string {
  return path.join(folderOf(dataDir), 'meta.json');
}

/** Makes this the dataset that is served. If it fails at any step, the earlier one still is. */
export async function publishDataset(
  dataDir: string,
  packed: PackedDataset,
): Promise<StoredDataset> {
  const folder = folderOf(dataDir);
  const fileName = fileNameOf(packed.meta);
  const gzipped = await promisify(gzip)(packed.text, { level: 9 });
  await mkdir(folder, { recursive: true });
  await writeFileAtomic(path.join(folder, fileName), gzipped);
  await writeFileAtomic(metaPathOf(dataDir), JSON.stringify(packed.meta));

  for (const name of await readdir(folder)) {
    if (name.startsWith('plants-') && name !== fileName) await rm(path.join(folder, name));
  }
  return { ...packed, gzipped };
}

/** Reads and verifies the published dataset. */
export async function readPublishedDataset(dataDir: string): Promise<StoredDataset> {
  if (!existsSync(metaPathOf(dataDir))) {
    throw new Error(`DATA_DIR (${dataDir}) holds no dataset. Run "npm run data:build" first.`);
  }
  try {
    const meta = datasetMetaSchema.parse(JSON.parse(await readFile(metaPathOf(dataDir), 'utf8')));
    const gzipped = await readFile(path.join(folderOf(dataDir), fileNameOf(meta)));
    const plain = await promisify(gunzip)(gzipped);
    if (md5Of(plain) !== meta.md5) throw new Error('its checksum is wrong');
    return { meta, gzipped, text: plain.toString() };
  } catch (cause) {
    throw new Error(
      `The dataset in ${dataDir} cannot be read: ${messageOf(cause)}. Run "npm run data:build".`,
      { cause },
    );
  }
}
