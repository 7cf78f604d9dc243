import { existsSync } from 'node:fs';
import path from 'node:path';
import type { DatasetContent } from '../../domain/dataset/content';
import { openDataset } from '../../domain/dataset/dataset';
import { formatNumber } from '../../domain/format/format';
import { messageOf } from '../../domain/util/errors';
import { PROJECT_DIR, type Settings } from '../settings';
import { composeContent } from './compose';
import { downloadMissing, type Log } from './download';
import { MANIFEST, type Manifest } from './manifest';
import { packDataset } from './pack';
import { findRenamedIds } from './plants/renamedIds';
import { selectRows } from './plants/select';
import { readSources, type SourceData } from './read/sources';
import { reportOf } from './report';
import { metaPathOf, publishDataset, readPublishedDataset } from './store';

export { SourceUnavailableError } from './download';

type Folders = Pick<Settings, 'dataDir' | 'sourcesDir'>;

export const SHARED_SOURCES_DIR = path.resolve(PROJECT_DIR, '../shared/data');

/** Downloads the sources that are missing and reads them all. */
export async function loadSources(
  { dataDir, sourcesDir }: Folders,
  log: Log,
  manifest: Manifest = MANIFEST,
): Promise<SourceData> {
  const folder =
    sourcesDir ??
    (existsSync(SHARED_SOURCES_DIR) ? SHARED_SOURCES_DIR : path.join(dataDir, 'sources'));
  await downloadMissing(manifest, folder, log);
  log(`Reading the sources in ${folder}`);
  return readSources(manifest, folder);
}

/** Builds the dataset, reports on it and publishes it. A failure leaves the served one in place. */
export async function buildDataset(
  settings: Folders,
  log: Log,
  manifest: Manifest = MANIFEST,
): Promise<void> {
  const data = await loadSources(settings, log, manifest);
  const selection = selectRows(data.rows);
  const content = composeContent(data, selection);
  content.renamedIds = await withServedIds(content, settings.dataDir, log);
  reportOf(content, selection).forEach((line) => log(line));

  const { meta, gzipped } = await publishDataset(settings.dataDir, packDataset(content));
  log(
    `Published version ${meta.version} in ${settings.dataDir}: ${formatNumber(meta.plantCount)} plants ` +
      `in ${content.countries.length} countries and areas, ${formatNumber(gzipped.length / 1e6, 2)} MB compressed`,
  );
}

async function withServedIds(
  content: DatasetContent,
  dataDir: string,
  log: Log,
): Promise<DatasetContent['renamedIds']> {
  if (!existsSync(metaPathOf(dataDir))) return content.renamedIds;
  try {
    return findRenamedIds(openDataset((await readPublishedDataset(dataDir)).text), content);
  } catch (error) {
    // Rebuilding is the cure for a damaged dataset, so that cannot stop the build.
    log(`Ids are not compared with the served dataset's. ${messageOf(error)}`);
    return content.renamedIds;
  }
}
