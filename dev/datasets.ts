import { existsSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import type { FastifyBaseLogger } from 'fastify';
import { DATASET_FORMAT } from '../domain/dataset/format';
import { buildDataset, SourceUnavailableError } from '../server/dataset/build';
import { packDataset } from '../server/dataset/pack';
import { toServed, watchDataset, type DatasetHolder } from '../server/dataset/served';
import { getMetaPath, readPublishedDataset } from '../server/dataset/store';
import type { Settings } from '../server/settings';
import { sampleContent } from './sample/sampleContent';

/** The sample stays in memory, so `npm start` can never find it. */
export function sampleDataset(): DatasetHolder {
  const packed = packDataset(sampleContent());
  const served = toServed({ ...packed, gzipped: gzipSync(packed.text) });
  console.log(`Using the sample of ${packed.meta.plantCount} plants.`);
  return { current: () => served, close() {} };
}

/**
 * The published dataset, built now if there is none in the current format. Without the sources, an
 * earlier dataset is used, or else the sample.
 */
export async function bestDataset(
  settings: Settings,
  log: FastifyBaseLogger,
): Promise<DatasetHolder> {
  const { dataDir } = settings;
  const published = existsSync(getMetaPath(dataDir)) ? await readPublishedDataset(dataDir) : null;
  try {
    if (published?.meta.format !== DATASET_FORMAT) await buildDataset(settings, console.log);
  } catch (error) {
    if (!(error instanceof SourceUnavailableError)) throw error;
    console.log(error.message);
    if (!published) return sampleDataset();
    console.log('Using the dataset of an earlier release.');
  }
  return watchDataset(dataDir, log);
}
