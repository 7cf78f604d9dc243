import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { HOUR_MS, toInstant } from '../../../domain/grid/time';
import { gridSnapshotSchema } from '../../../domain/grid/wire';
import { tempFolder } from '../../../test/tempFolder';
import { checkSources, selectSources, snapshotFromFiles } from '../../grid/check';
import { realSources } from '../../grid/sources';
import { elexon } from '../../grid/sources/elexon';
import { PROJECT_DIR } from '../../settings';
import { energyChartsReply, entsoeRefusal, entsoeReply, entsoeSeries } from './testGrid';

let dataDir: string;
beforeEach(() => void (dataDir = tempFolder()));

describe('trying every source', () => {
  it('prints each feed’s age, total and error, and how many countries are fresh', async () => {
    const sources = selectSources(realSources({}), ['deu', 'ISL', 'NZL'], undefined);
    const fetch = async (url: string) => {
      if (url.includes('landsnet'))
        return Response.json({ timestamp: toInstant(Date.now()), hydro: 1500, geothermal: 600 });
      if (url.includes('transpower')) return new Response('', { status: 403 });
      return Response.json(
        energyChartsReply({ [toInstant(Date.now() - 6 * HOUR_MS)]: { nuclear: 900 } }),
      );
    };
    const lines: string[] = [];
    expect(await checkSources(sources, fetch, (line) => lines.push(line))).toBe(false);
    const output = lines.join('\n');
    expect(output).toMatch(/^DEU +energy-charts +[56]\.\d h +900$/m);
    expect(output).toMatch(/^ISL +landsnet +0\.0 h +2100$/m);
    expect(output).toMatch(/^NZL +transpower +- +- +HTTP 403$/m);
    expect(output).toMatch(/Fresh: 1 of 3 countries. Errors: 1 of 3 feeds.$/);
  });

  it('names a wrong country or source, and the right ones', () => {
    expect(() => selectSources(realSources({}), ['CHN'], undefined)).toThrow(
      /"CHN" is not covered.*DEU/,
    );
    expect(() => selectSources(realSources({}), ['GBR'], 'energy-charts')).toThrow(
      '--source must be elexon, not "energy-charts"',
    );
  });
});

describe('reading a saved reply', () => {
  function check(source: string, reply: string, now = '2025-06-01T12:05:00Z') {
    writeFileSync(path.join(dataDir, 'reply'), reply);
    const args = ['DEU', '--source', source, '--file', 'reply', '--now', now];
    return spawnSync(
      process.execPath,
      ['--import', 'tsx', 'server/grid/checkCommand.ts', ...args],
      {
        cwd: PROJECT_DIR,
        env: {
          ...process.env,
          DATA_DIR: dataDir,
          INIT_CWD: dataDir,
          ENTSOE_TOKEN: '',
          TZ: 'Asia/Kolkata',
        },
        encoding: 'utf8',
      },
    );
  }

  it.each([
    [
      'energy-charts',
      `\uFEFF${JSON.stringify(energyChartsReply({ '2025-06-01T10:00:00Z': { fossil_gas: 10 } }))}\r\n`,
    ],
    ['entsoe', entsoeReply(entsoeSeries('B04', { 1: 10 }))],
  ])('prints only the snapshot for %s, with no dataset or token', (source, reply) => {
    const { status, stdout, stderr } = check(source, reply);
    expect([status, stderr]).toEqual([0, '']);
    expect(gridSnapshotSchema.parse(JSON.parse(stdout))).toMatchObject({
      headlineHour: '2025-06-01T10:00:00Z',
      carbonIntensityGPerKwh: 450,
      stale: false,
    });
  });

  it('prints no snapshot for a reply with no data', () => {
    expect(check('entsoe', entsoeRefusal('No matching data found'))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^No data/),
    });
  });

  it('refuses a time that it cannot read', () => {
    expect(check('entsoe', '', 'noon').stderr).toBe(
      '--now must be like 2025-03-30T12:05:00Z, not "noon"\n',
    );
  });

  it('says which request has no file', async () => {
    const file = path.join(dataDir, 'reply');
    writeFileSync(file, '[]');
    await expect(snapshotFromFiles(elexon, [file], [], 0)).rejects.toThrow(
      'None is left for https://api.neso.energy/',
    );
  });
});
