import { gzipSync } from 'node:zlib';
import type { FastifyBaseLogger } from 'fastify';
import { buildDataset, SourceUnavailableError } from '../server/dataset/build';
import { packDataset } from '../server/dataset/pack';
import { toServed, watchDataset, type DatasetHolder } from '../server/dataset/served';
import type { Settings } from '../server/settings';
import { sampleContent } from './sample/sampleContent';

/** The sample stays in memory, so `npm start` can never find it. */
export function sampleDataset(): DatasetHolder {
  const packed = packDataset(sampleContent());
  const served = toServed({ ...packed, gzipped: gzipSync(packed.text) });
  console.log(`Using the sample of ${packed.meta.plantCount} plants.`);
  return { current: () => served, close() {} };
}

/** The published dataset, built now if there is none to read. Without its sources, the sample. */
export async function bestDataset(
  settings: Settings,
  log: FastifyBaseLogger,
): Promise<DatasetHolder> {
  const published = await watchDataset(settings.dataDir, log).catch(() => null);
  if (published) return published;
  try {
    await buildDataset(settings, console.log);
  } catch (error) {
    if (!(error instanceof SourceUnavailableError)) throw error;
    console.log(error.message);
    return sampleDataset();
  }
  return watchDataset(settings.dataDir, log);
}
