import { unwatchFile, watchFile } from 'node:fs';
import { gzipSync } from 'node:zlib';
import type { FastifyBaseLogger } from 'fastify';
import { openDataset, type Dataset } from '../../domain/dataset/dataset';
import { DATASET_FORMAT, type DatasetMeta } from '../../domain/dataset/format';
import { validateDataset } from '../../domain/dataset/validate';
import { repackDataset } from './pack';
import { metaPathOf, readPublishedDataset, type StoredDataset } from './store';

/** One version of the dataset, ready to send. */
export interface ServedDataset {
  meta: DatasetMeta;
  metaJson: string;
  plain: Buffer;
  gzipped: Buffer;
  dataset: Dataset;
}

/** Where the server gets the version to serve now. */
export interface DatasetHolder {
  current(): ServedDataset;
  close(): void;
}

const WATCH_INTERVAL_MS = 1000;

/** Validates a stored dataset, and converts it if an earlier release built it. */
export function toServed({ meta, text, gzipped }: StoredDataset): ServedDataset {
  const dataset = openDataset(text);
  validateDataset(dataset);
  if (dataset.storedFormat < DATASET_FORMAT) {
    const packed = repackDataset(text);
    return toServed({ ...packed, gzipped: gzipSync(packed.text) });
  }
  return { meta, metaJson: JSON.stringify(meta), plain: Buffer.from(text), gzipped, dataset };
}

/** Loads the published dataset and follows later builds. One that cannot be read is not served. */
export async function watchDataset(
  dataDir: string,
  log: Pick<FastifyBaseLogger, 'info' | 'error'>,
): Promise<DatasetHolder> {
  let served = toServed(await readPublishedDataset(dataDir));
  let reloads = Promise.resolve();

  async function reload(): Promise<void> {
    try {
      served = toServed(await readPublishedDataset(dataDir));
      log.info({ version: served.meta.version }, 'Serving a new dataset');
    } catch (err) {
      log.error({ err, version: served.meta.version }, 'Keeping the current dataset');
    }
  }
  const onChange = (): void => void (reloads = reloads.then(reload));

  // Polling also works on network and container volumes, where change events do not arrive.
  watchFile(metaPathOf(dataDir), { interval: WATCH_INTERVAL_MS, persistent: false }, onChange);
  return { current: () => served, close: () => unwatchFile(metaPathOf(dataDir), onChange) };
}
