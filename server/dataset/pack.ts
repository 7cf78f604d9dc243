import { createHash } from 'node:crypto';
import type { DatasetContent } from '../../domain/dataset/content';
import { encodeDataset } from '../../domain/dataset/encode';
import type { DatasetFile, DatasetMeta } from '../../domain/dataset/format';
import { parseDatasetFile } from '../../domain/dataset/parse';

/** A plant file's text, with the meta that describes it. */
export interface PackedDataset {
  meta: DatasetMeta;
  text: string;
}

export function md5Of(data: string | Buffer): string {
  return createHash('md5').update(data).digest('hex');
}

/** Encodes the content and names it by its hash, so the same content has the same version. */
export function packDataset(content: DatasetContent): PackedDataset {
  return packFile(encodeDataset(content));
}

/** Converts the text of a plant file in an earlier format to the current one. */
export function repackDataset(text: string): PackedDataset {
  const { version: _previousVersion, ...encoded } = parseDatasetFile(text).file;
  return packFile(encoded);
}

function packFile(encoded: Omit<DatasetFile, 'version'>): PackedDataset {
  const version = createHash('sha256').update(JSON.stringify(encoded)).digest('hex').slice(0, 12);
  const text = JSON.stringify({ version, ...encoded } satisfies DatasetFile);
  return {
    text,
    meta: {
      version,
      publishedDate: encoded.publishedDate,
      plantCount: encoded.plants.kind.length,
      format: encoded.format,
      sizeBytes: Buffer.byteLength(text),
      md5: md5Of(text),
    },
  };
}
