import { unwatchFile, watchFile } from 'node:fs';
import type { FastifyBaseLogger } from 'fastify';
import type { CountryFacts } from '../../domain/dataset/content';
import { openDataset } from '../../domain/dataset/dataset';
import type { DatasetMeta } from '../../domain/dataset/format';
import { metaPathOf, readPublishedDataset, type StoredDataset } from './store';

/** One version of the dataset, ready to send. */
export interface ServedDataset {
  meta: DatasetMeta;
  metaJson: string;
  plain: Buffer;
  gzipped: Buffer;
  countries: CountryFacts[];
}

/** Where the server gets the version to serve now. */
export interface DatasetHolder {
  current(): ServedDataset;
  close(): void;
}

const WATCH_INTERVAL_MS = 1000;

export function toServed({ meta, text, gzipped }: StoredDataset): ServedDataset {
  const { countries } = openDataset(text);
  return { meta, metaJson: JSON.stringify(meta), plain: Buffer.from(text), gzipped, countries };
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
