import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { HOUR_MS, toInstant } from '../../../domain/grid/time';
import { gridSnapshotSchema } from '../../../domain/grid/wire';
import { tempFolder } from '../../../test/tempFolder';
import { checkSources } from '../../grid/check';
import { readSnapshotFromFiles } from '../../grid/checkFiles';
import { parseGridId, selectSources } from '../../grid/selectSources';
import { realSources } from '../../grid/sources';
import { elexon } from '../../grid/sources/elexon';
import { PROJECT_DIR } from '../../settings';
import { energyChartsReply, entsoeRefusal, entsoeReply, entsoeSeries } from './testGrid';

let dataDir: string;
beforeEach(() => void (dataDir = tempFolder()));

describe('trying every source', () => {
  it('prints each feed’s age, total and error, and how many countries are fresh', async () => {
    const sources = selectSources(realSources({}), ['DEU', 'ISL', 'NZL']).map((source) => ({
      ...source,
      requestGapMs: 0,
    }));
    const fetch = async (url: string) => {
      if (url.includes('landsnet'))
        return Response.json({ timestamp: toInstant(Date.now()), hydro: 1500, geothermal: 600 });
      if (url.includes('transpower')) return new Response('', { status: 403 });
      if (url.includes('signal')) return Response.json({ unix_seconds: [1e9], share: [50] });
      return Response.json(
        energyChartsReply({ [toInstant(Date.now() - 6 * HOUR_MS)]: { nuclear: 900 } }),
      );
    };
    const lines: string[] = [];
    expect(await checkSources(sources, null, fetch, (line) => lines.push(line))).toBe(false);
    const output = lines.join('\n');
    expect(output).toMatch(/^DEU +energy-charts +[56]\.\d h +900$/m);
    expect(output).toMatch(/^DEU +energy-charts +forecast +-$/m);
    expect(output).toMatch(/^ISL +landsnet +0\.0 h +2100$/m);
    expect(output).toMatch(/^NZL +transpower +- +- +HTTP 403$/m);
    expect(output).toMatch(/Fresh: 1 of 3 countries. Errors: 1 of 3 feeds.$/);
  });

  it.each([
    ['USA', ['eia']],
    ['usa/cal', ['caiso', 'eia']],
    ['CAN', ['ieso', 'hydro-quebec']],
    ['CAN/QC', ['hydro-quebec']],
  ])('selects one feed from each source of %s', (text, expectedSourceIds) => {
    const sources = selectSources(realSources({}), [parseGridId(text)]);
    expect(sources.flatMap(({ id, feeds }) => feeds.map(() => id))).toEqual(expectedSourceIds);
  });

  it('names a wrong country or source, and the right ones', () => {
    expect(() => parseGridId('chn')).toThrow(/"CHN" is not covered.*DEU/);
    expect(() => selectSources(realSources({}), ['GBR'], 'energy-charts')).toThrow(
      '--source must be elexon, not "energy-charts"',
    );
  });
});

describe('reading a saved reply', () => {
  function check(source: string, reply: string, now = '2025-06-01T12:05:00Z', grid = 'DEU') {
    writeFileSync(path.join(dataDir, 'reply'), reply);
    const args = [grid, '--source', source, '--file', 'reply', '--now', now];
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
    expect([status, stderr]).toEqual([0, expect.stringMatching(/^No dataset is built/)]);
    expect(gridSnapshotSchema.parse(JSON.parse(stdout))).toMatchObject({
      headlineHour: '2025-06-01T10:00:00Z',
      carbonIntensityGPerKwh: 450,
      stale: false,
    });
  });

  it('takes a zone', () => {
    const { stdout } = check('caiso', 'Time,Natural Gas\n04:00,10', undefined, 'USA/CAL');
    expect(JSON.parse(stdout)).toMatchObject({ zoneName: 'California', mwByFuel: { gas: 10 } });
  });

  it('prints no snapshot for a reply with no data', () => {
    expect(check('entsoe', entsoeRefusal('No matching data found'))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^No data:/m),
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
    await expect(readSnapshotFromFiles('GBR', elexon, [file], null, 0)).rejects.toThrow(
      'None is left for https://api.neso.energy/',
    );
  });
});
