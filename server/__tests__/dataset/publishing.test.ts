import { readdir, rm, writeFile } from 'node:fs/promises';
import { createDatasetContent } from '../../../test/fixtures/plants';
import { createEmberRow, createWindRow, type Cells } from '../../../test/fixtures/sourceRows';
import { runWithBuildLock } from '../../dataset/lock';
import type { SourceId } from '../../dataset/manifest';
import { packDataset } from '../../dataset/pack';
import {
  getDatasetDirectory,
  getMetaPath,
  publishDataset,
  readPublishedDataset,
  rollBackDataset,
} from '../../dataset/store';
import { createSmallSources } from './helpers';

const FARMS = Array.from({ length: 20 }, (_, index) =>
  createWindRow(index, `Farm ${index}`, { 'GEM unit/phase ID': `G${100_000_000_000 + index}` }),
);

async function publishFarms() {
  const sources = await createSmallSources({ gem: FARMS });
  const { meta } = await sources.build();
  const readServedMeta = async () => (await readPublishedDataset(sources.dataDir)).meta;
  async function publishWithout(farmCount: number) {
    await sources.writeSource('gem', FARMS.slice(farmCount));
    return sources.build({ acceptChanges: true });
  }
  return { ...sources, meta, readServedMeta, publishWithout };
}

test('a first build stops when a source differs from its expected totals', async () => {
  const sources = await createSmallSources({ gem: FARMS.slice(0, 2) });
  sources.manifest.sources.gem.expectedTotals = { 'operating wind MW': 2000 };

  await expect(sources.build()).rejects.toThrow(
    'gem, operating wind MW: read 200, the manifest expects 2,000',
  );
  await expect(readPublishedDataset(sources.dataDir)).rejects.toThrow('holds no dataset');
});

test.each<[string, SourceId, Cells[], string]>([
  ['rows are cut off', 'gem', FARMS.slice(0, 2), 'wind, operating MW: 2,000 served, 200 built'],
  [
    'rows are pasted twice',
    'gem',
    [...FARMS, ...FARMS],
    'row 22: the id "G100000000000" is repeated',
  ],
  [
    'plants change country',
    'gem',
    FARMS.map((row) => ({ ...row, 'Country/area': 'Poland', Longitude: 19 })),
    'POL, operating MW: 0 served, 2,000 built',
  ],
  [
    'ids and names all change',
    'gem',
    FARMS.map((_, index) => createWindRow(100 + index, 'Other')),
    '20 of the 23 served plant ids no longer resolve',
  ],
  [
    'Ember is in GWh',
    'ember',
    [createEmberRow('DEU', 'Coal', 10, 35_040)],
    'DEU, TWh a year: 35 served, 35,040 built',
  ],
])('the served dataset stays when %s', async (_, id, rows, message) => {
  const sources = await publishFarms();
  await sources.writeSource(id, rows);

  await expect(sources.build()).rejects.toThrow(message);
  expect(await sources.readServedMeta()).toEqual(sources.meta);
});

test('the build stops when an optional source of the served dataset is missing', async () => {
  const sources = await publishFarms();
  await rm(sources.getSourcePath('egrid'));

  await expect(sources.build()).rejects.toThrow('eGRID2023 is in the served dataset');
});

test('accepted changes are published and printed', async () => {
  const { findByName, log } = await (await publishFarms()).publishWithout(18);

  expect(findByName('Farm')).toHaveLength(2);
  expect(log).toContain('Accepted changes\n  wind, operating MW: 2,000 served, 200 built');
});

test('an unreadable served dataset is replaced only when changes are accepted', async () => {
  const sources = await publishFarms();
  await writeFile(getMetaPath(sources.dataDir), '{');

  await expect(sources.build()).rejects.toThrow('served ids cannot be mapped');
  expect((await sources.build({ acceptChanges: true })).meta).toEqual(sources.meta);
});

test('a dataset without plants is not published', async () => {
  const sources = await publishFarms();

  await expect(
    publishDataset(sources.dataDir, packDataset(createDatasetContent([]))),
  ).rejects.toThrow('it has no plants');
  expect(await sources.readServedMeta()).toEqual(sources.meta);
});

test('a second build in the same data directory is refused', async () => {
  const sources = await createSmallSources();

  await expect(runWithBuildLock(sources.dataDir, sources.build)).rejects.toThrow(
    'Another build is running',
  );
});

describe('a rollback', () => {
  test('serves the previous version, even after a rebuild of the current one', async () => {
    const sources = await publishFarms();
    await sources.publishWithout(1);
    await sources.build();

    await rollBackDataset(sources.dataDir);

    expect(await sources.readServedMeta()).toEqual(sources.meta);
  });

  test('is refused without a previous version', async () => {
    const { dataDir } = await publishFarms();

    await expect(rollBackDataset(dataDir)).rejects.toThrow('holds no usable previous dataset');
  });

  test('has only one previous version to keep', async () => {
    const sources = await publishFarms();
    await sources.publishWithout(1);
    await sources.publishWithout(2);

    const names = await readdir(getDatasetDirectory(sources.dataDir));

    expect(names.filter((name) => name.startsWith('plants-'))).toHaveLength(2);
  });
});
