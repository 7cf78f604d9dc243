import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DateTime } from 'luxon';
import { openDataset, type Dataset } from '../../domain/dataset/dataset';
import { runCommand } from '../command';
import { getMetaPath, readPublishedDataset } from '../dataset/store';
import { readSettings } from '../settings';
import { checkSources } from './check';
import { readSnapshotFromFiles } from './checkFiles';
import { parseGridId, selectSources } from './selectSources';
import { realSources } from './sources';

const USAGE = `Try the live feeds:  npm run grid:check -- [GRID...] [--source ID]
Read saved replies:  npm run -s grid:check -- GRID --source ID --file REPLY [--file REPLY...] [--now TIME]
GRID is a country such as DEU, or a zone such as USA/CAL.`;

function parseNowMs(text: string): number {
  const time = DateTime.fromISO(text, { zone: 'utc' });
  if (!time.isValid) throw new Error(`--now must be like 2025-03-30T12:05:00Z, not "${text}"`);
  return time.toMillis();
}

async function loadDataset(dataDir: string): Promise<Dataset | null> {
  if (existsSync(getMetaPath(dataDir)))
    return openDataset((await readPublishedDataset(dataDir)).text);
  console.error('No dataset is built: using default emission factors and no national statistics.');
  return null;
}

runCommand(async () => {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      source: { type: 'string' },
      file: { type: 'string', multiple: true },
      now: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (options.help) return console.log(USAGE);
  const settings = readSettings(process.env);
  const gridIds = positionals.map(parseGridId);

  if (!options.file) {
    if (options.now !== undefined) throw new Error(`--now needs --file.\n${USAGE}`);
    if (options.source === 'entsoe' && !settings.entsoeToken)
      throw new Error('Set ENTSOE_TOKEN to try ENTSO-E');
    const sources = selectSources(realSources(settings), gridIds, options.source);
    const dataset = await loadDataset(settings.dataDir);
    if (!(await checkSources(sources, dataset, fetch, console.log))) process.exitCode = 1;
    return;
  }

  if (gridIds.length !== 1) throw new Error(`--file needs exactly one country or zone.\n${USAGE}`);
  const generationSources = realSources({ entsoeToken: 'not-sent' }).map((source) => ({
    ...source,
    forecast: undefined,
  }));
  const [source] = selectSources(generationSources, gridIds, options.source);
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const files = options.file.map((file) => path.resolve(process.env.INIT_CWD ?? '', file));
  const nowMs = options.now === undefined ? Date.now() : parseNowMs(options.now);
  const dataset = await loadDataset(settings.dataDir);
  const snapshot = await readSnapshotFromFiles(gridIds[0], source, files, dataset, nowMs);
  console.log(JSON.stringify(snapshot, null, 2));
});
