import { existsSync } from 'node:fs';
import path from 'node:path';
import type { DatasetContent } from '../../domain/dataset/content';
import { openDataset, type Dataset } from '../../domain/dataset/dataset';
import { validateDataset } from '../../domain/dataset/validate';
import { formatNumber } from '../../domain/format/format';
import { messageOf } from '../../domain/util/errors';
import { PROJECT_DIR, type Settings } from '../settings';
import { compareWithServed } from './checks/servedChanges';
import { compareSourceTotals } from './checks/sourceTotals';
import { formatLinkReport } from './co2/linkReport';
import { composeContent } from './compose';
import { downloadMissing, type Log } from './download';
import { runWithBuildLock } from './lock';
import { MANIFEST, type Manifest } from './manifest';
import { packDataset } from './pack';
import { findRenamedIds } from './plants/renamedIds';
import { selectRows } from './plants/select';
import type { SourceData } from './read/sourceData';
import { formatReport } from './report';
import { readSources } from './sources';
import { getMetaPath, publishDataset, readPublishedDataset } from './store';

export { SourceUnavailableError } from './download';

type Directories = Pick<Settings, 'dataDir' | 'sourcesDir'>;

export interface BuildOptions extends Directories {
  /** Publishes although the figures differ from the manifest's or the served dataset's. */
  acceptChanges?: boolean;
}

export const SHARED_SOURCES_DIR = path.resolve(PROJECT_DIR, '../shared/data');

/** Downloads the sources that are missing and reads them all. */
export async function loadSources(
  { dataDir, sourcesDir }: Directories,
  log: Log,
  manifest: Manifest = MANIFEST,
): Promise<SourceData> {
  const directory =
    sourcesDir ??
    (existsSync(SHARED_SOURCES_DIR) ? SHARED_SOURCES_DIR : path.join(dataDir, 'sources'));
  await downloadMissing(manifest, directory, log);
  log(`Reading the sources in ${directory}`);
  return readSources(manifest, directory);
}

/** Builds the dataset, checks it and publishes it. A failure leaves the served one in place. */
export function buildDataset(
  options: BuildOptions,
  log: Log,
  manifest: Manifest = MANIFEST,
): Promise<void> {
  const { dataDir, acceptChanges } = options;
  return runWithBuildLock(dataDir, async () => {
    const { content, changes } = await buildContent(options, log, manifest);
    const served = await openServedDataset(dataDir).catch((error: unknown) => {
      changes.push(
        `Saved items may lose their plants, since served ids cannot be mapped. ${messageOf(error)}`,
      );
      return null;
    });
    if (served) {
      content.renamedIds = findRenamedIds(served, content);
      changes.push(...compareWithServed(served, content));
    }

    const changeList = changes.map((change) => `\n  ${change}`).join('');
    if (changes.length > 0 && !acceptChanges) {
      throw new Error(
        `Nothing was published, because of these unexpected changes:${changeList}\n` +
          'If they are correct, run "npm run data:build -- --accept-changes".',
      );
    }
    if (changes.length > 0) log(`Accepted changes${changeList}`);

    const { meta, gzipped } = await publishDataset(dataDir, packDataset(content));
    log(
      `Published version ${meta.version} in ${dataDir}: ${formatNumber(meta.plantCount)} plants ` +
        `in ${content.countries.length} countries and areas, ${formatNumber(gzipped.length / 1e6, 2)} MB compressed`,
    );
  });
}

/** `changes` lists the source totals that differ from the manifest's. */
async function buildContent(
  directories: Directories,
  log: Log,
  manifest: Manifest,
): Promise<{ content: DatasetContent; changes: string[] }> {
  const data = await loadSources(directories, log, manifest);
  const selection = selectRows(data.rows);
  const { content, co2Links } = composeContent(data, selection);
  const linkSections = formatLinkReport(content, data.registries, co2Links);
  formatReport(content, selection, linkSections).forEach((line) => log(line));
  const changes = Object.entries(manifest.sources).flatMap(([id, { expectedTotals }]) => {
    const totals = data.totals.get(id);
    return totals ? compareSourceTotals(id, totals, expectedTotals) : [];
  });
  return { content, changes };
}

/** Null before the first build. */
async function openServedDataset(dataDir: string): Promise<Dataset | null> {
  if (!existsSync(getMetaPath(dataDir))) return null;
  const dataset = openDataset((await readPublishedDataset(dataDir)).text);
  validateDataset(dataset);
  return dataset;
}
