import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { aPlant, createDatasetContent } from '../../test/fixtures/plants';
import { readCsv } from '../../test/readCsv';
import { tempFolder } from '../../test/tempFolder';
import { packDataset } from '../dataset/pack';
import { publishDataset } from '../dataset/store';
import { PROJECT_DIR } from '../settings';

/** Enough rows to exceed the pipe buffer. */
const PLANT_COUNT = 5000;

const dataDir = tempFolder();

beforeAll(() => {
  const plants = Array.from({ length: PLANT_COUNT }, (_, index) =>
    aPlant({
      name: `Łódź ${index + 1}`,
      capacityMw: index + 1,
      owners: [{ name: 'Acme SA', sharePct: 50 }],
    }),
  );
  return publishDataset(dataDir, packDataset(createDatasetContent(plants)));
});

function spawnCsvCommand(DATA_DIR: string, ...flags: string[]) {
  const env = { ...process.env, DATA_DIR };
  const child = spawn('npm', ['run', '-s', 'data:csv', '--', ...flags], { cwd: PROJECT_DIR, env });
  const completion = Promise.all([once(child, 'close'), text(child.stderr)]);
  return {
    stdout: child.stdout,
    exitResult: completion.then(([[code], errors]) => ({ code, errors })),
  };
}

test('prints every plant, the largest first, with nothing before the first heading', async () => {
  const { stdout, exitResult } = spawnCsvCommand(dataDir);
  const output = Buffer.concat(await stdout.toArray()).toString();
  expect(output).toMatch(/^id,name,.*\r\n[^,]+,Łódź 5000,/);
  expect(readCsv(output)).toHaveLength(PLANT_COUNT);
  expect(await exitResult).toEqual({ code: 0, errors: '' });
});

test('prints every country with --countries', async () => {
  const { stdout } = spawnCsvCommand(dataDir, '--countries');
  expect(readCsv(await text(stdout))).toMatchObject([
    { rank: '1', countryCode: 'DEU', totalMw: '12502500', listedPlantCount: '5000' },
  ]);
});

test('--companies prints the groups by equity share', async () => {
  const { stdout } = spawnCsvCommand(dataDir, '--companies');
  expect(readCsv(await text(stdout))).toMatchObject([
    { name: 'Acme SA', shareCapacityMw: '6251250', shareAnnualCo2T: '27380475000' },
  ]);
});

test('exits with 0 when its reader closes the pipe', async () => {
  const { stdout, exitResult } = spawnCsvCommand(dataDir);
  stdout.once('data', () => stdout.destroy());
  expect(await exitResult).toEqual({ code: 0, errors: '' });
});

test('says how to build a dataset if there is none', async () => {
  const { stdout, exitResult } = spawnCsvCommand(tempFolder());
  expect(await text(stdout)).toBe('');
  expect(await exitResult).toEqual({
    code: 1,
    errors: expect.stringContaining('npm run data:build'),
  });
});

test('names an unknown option and lists the valid ones', async () => {
  expect(await spawnCsvCommand(dataDir, '--country').exitResult).toEqual({
    code: 1,
    errors: expect.stringMatching(/'--country'[^]*--countries/),
  });
});
