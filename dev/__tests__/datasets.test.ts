import { readdirSync } from 'node:fs';
import { pino } from 'pino';
import { openDataset } from '../../domain/dataset/dataset';
import { getWorldTotals } from '../../domain/rankings/world';
import { packDataset } from '../../server/dataset/pack';
import { readSettings } from '../../server/settings';
import FORMAT_1_FILE from '../../test/fixtures/plantFileFormat1.json';
import { publishFormat1File } from '../../test/fixtures/sourceFiles';
import { tempFolder } from '../../test/tempFolder';
import { bestDataset } from '../datasets';
import { sampleContent } from '../sample/sampleContent';

test('without a required source, the preview names it and starts on the labelled sample', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('no network'));
  const print = jest.spyOn(console, 'log').mockImplementation();
  const settings = readSettings({ DATA_DIR: tempFolder(), DATA_SOURCES_DIR: tempFolder() });

  const dataset = await bestDataset(settings, pino({ enabled: false }));

  expect(print).toHaveBeenCalledWith(
    expect.stringMatching(/Global Integrated Power Tracker.*no network/),
  );
  expect(openDataset(dataset.current().plain.toString()).notice).toMatch(/^Sample data/);
  expect(readdirSync(settings.dataDir)).toEqual([]);
});

test('a format 1 dataset starts a build, and is used if the sources are unavailable', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  const print = jest.spyOn(console, 'log').mockImplementation();
  const settings = readSettings({ DATA_DIR: tempFolder(), DATA_SOURCES_DIR: tempFolder() });
  await publishFormat1File(settings.dataDir, FORMAT_1_FILE);

  const dataset = await bestDataset(settings, pino({ enabled: false }));
  dataset.close();

  expect(print).toHaveBeenCalledWith(expect.stringContaining('could not be downloaded: offline'));
  expect(dataset.current().dataset.ids).toEqual(FORMAT_1_FILE.ids);
});

test('the sample has 16 fuels, 7 continents and over 50 countries', () => {
  const world = getWorldTotals(openDataset(packDataset(sampleContent()).text));

  expect([world.fuelCount, world.continents.length]).toEqual([16, 7]);
  expect(world.countryCount).toBeGreaterThan(50);
});
