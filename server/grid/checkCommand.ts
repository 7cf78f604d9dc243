import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DateTime } from 'luxon';
import { openDataset } from '../../domain/dataset/dataset';
import { runCommand } from '../command';
import { metaPathOf, readPublishedDataset } from '../dataset/store';
import { readSettings } from '../settings';
import { checkSources, selectSources, snapshotFromFiles } from './check';
import type { NationalFacts } from './replies';
import type { GridSource } from './source';
import { realSources } from './sources';

const USAGE = `Try the live feeds:  npm run grid:check -- [COUNTRY...] [--source ID]
Read saved replies:  npm run -s grid:check -- COUNTRY --source ID --file REPLY [--file REPLY...] [--now TIME]`;

function parseNowMs(text: string): number {
  const time = DateTime.fromISO(text, { zone: 'utc' });
  if (!time.isValid) throw new Error(`--now must be like 2025-03-30T12:05:00Z, not "${text}"`);
  return time.toMillis();
}

/** The dataset serves only to give "thermal" its factor, so the command works without one. */
async function nationalFactsFor(source: GridSource, dataDir: string): Promise<NationalFacts> {
  if (!Object.values(source.fuels).includes('thermal')) return [];
  if (existsSync(metaPathOf(dataDir)))
    return openDataset((await readPublishedDataset(dataDir)).text).countries;
  console.error('No dataset is built, so "thermal" takes the factor of an unknown fuel.');
  return [];
}

runCommand(async () => {
  const { values: options, positionals: countries } = parseArgs({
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

  if (!options.file) {
    if (options.now !== undefined) throw new Error(`--now needs --file.\n${USAGE}`);
    if (options.source === 'entsoe' && !settings.entsoeToken)
      throw new Error('Set ENTSOE_TOKEN to try ENTSO-E');
    const sources = selectSources(realSources(settings), countries, options.source);
    if (!(await checkSources(sources, fetch, console.log))) process.exitCode = 1;
    return;
  }

  if (countries.length !== 1) throw new Error(`--file needs exactly one country.\n${USAGE}`);
  const [source] = selectSources(
    realSources({ entsoeToken: 'not-sent' }),
    countries,
    options.source,
  );
  // npm runs a script in the project's root, and names the caller's folder in INIT_CWD.
  const files = options.file.map((file) => path.resolve(process.env.INIT_CWD ?? '', file));
  const nowMs = options.now === undefined ? Date.now() : parseNowMs(options.now);
  const facts = await nationalFactsFor(source, settings.dataDir);
  console.log(JSON.stringify(await snapshotFromFiles(source, files, facts, nowMs), null, 2));
});
