import { readdirSync } from 'node:fs';
import { pino } from 'pino';
import { openDataset } from '../../domain/dataset/dataset';
import { worldOf } from '../../domain/rankings/world';
import { packDataset } from '../../server/dataset/pack';
import { readSettings } from '../../server/settings';
import { tempFolder } from '../../test/tempFolder';
import { bestDataset } from '../datasets';
import { sampleContent } from '../sample/sampleContent';

test('without a required source, the preview names it and starts on the labelled sample', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('no network'));
  const print = jest.spyOn(console, 'log').mockImplementation();
  const settings = readSettings({ DATA_DIR: tempFolder(), DATA_SOURCES_DIR: tempFolder() });

  const dataset = await bestDataset(settings, pino({ enabled: false }));

  expect(print).toHaveBeenCalledWith(
    expect.stringMatching(/Global Coal Plant Tracker.*no network/),
  );
  expect(openDataset(dataset.current().plain.toString()).notice).toMatch(/^Sample data/);
  expect(readdirSync(settings.dataDir)).toEqual([]);
});

test('the sample has 16 fuels, 7 continents and over 50 countries', () => {
  const world = worldOf(openDataset(packDataset(sampleContent()).text));

  expect([world.fuelCount, world.continents.length]).toEqual([16, 7]);
  expect(world.countryCount).toBeGreaterThan(50);
});
