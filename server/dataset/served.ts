import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { clearInterval, setInterval } from 'node:timers';
import { gzipSync } from 'node:zlib';
import type { FastifyBaseLogger } from 'fastify';
import { openDataset, type Dataset } from '../../domain/dataset/dataset';
import { DATASET_FORMAT, type DatasetMeta } from '../../domain/dataset/format';
import { validateDataset } from '../../domain/dataset/validate';
import { messageOf } from '../../domain/util/errors';
import { repackDataset } from './pack';
import { getDatasetDirectory, readPublishedDataset, type StoredDataset } from './store';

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
  /** Whether the files in `DATA_DIR` cannot be loaded, so that `current` is served from memory only. */
  hasLoadError?(): boolean;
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
  let fingerprint = await readFingerprint(dataDir);
  let served = toServed(await readPublishedDataset(dataDir));
  let hasLoadError = false;

  async function reloadIfChanged(): Promise<void> {
    const previousFingerprint = fingerprint;
    fingerprint = await readFingerprint(dataDir);
    if (fingerprint === previousFingerprint) return;
    try {
      const stored = await readPublishedDataset(dataDir);
      if (stored.meta.md5 !== served.meta.md5) {
        served = toServed(stored);
        log.info({ version: served.meta.version }, 'Serving a new dataset');
      }
      hasLoadError = false;
    } catch (err) {
      hasLoadError = true;
      log.error({ err, version: served.meta.version }, 'Keeping the current dataset');
    }
  }

  // Polling also works on network and container volumes, where change events do not arrive.
  let reloads = Promise.resolve();
  const timer = setInterval(() => {
    reloads = reloads.then(reloadIfChanged);
  }, WATCH_INTERVAL_MS).unref();
  return {
    current: () => served,
    hasLoadError: () => hasLoadError,
    close: () => clearInterval(timer),
  };
}

/**
 * Changes with any file of the dataset, so a plant file that arrives after meta.json causes another
 * load. An error is a state too, and the load that follows reports its cause.
 */
async function readFingerprint(dataDir: string): Promise<string> {
  const directory = getDatasetDirectory(dataDir);
  try {
    const names = await readdir(directory);
    const stats = await Promise.all(names.map((name) => stat(path.join(directory, name))));
    return stats.map(({ size, ctimeMs }, index) => `${names[index]} ${size} ${ctimeMs}`).join();
  } catch (error) {
    return messageOf(error);
  }
}
