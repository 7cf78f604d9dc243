import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { pino } from 'pino';
import { buildApp } from '../server/app';
import { runCommand } from '../server/command';
import { openLiveGrid } from '../server/grid/liveGrid';
import { realSources } from '../server/grid/sources';
import { readSettings } from '../server/settings';
import { serveBuiltPreview } from './builtPreview';
import { bestDataset, sampleDataset } from './datasets';
import { buildPreview, servePhoneApp, servePreview } from './expo';
import { simulatedSources } from './grid/simulatedSources';

const LOOPBACK = '127.0.0.1';

function lanAddress(): string {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lan) throw new Error('This computer is on no network that a phone could join');
  return lan.address;
}

runCommand(async () => {
  const flag = { type: 'boolean' } as const;
  const { values: flags } = parseArgs({
    options: { sample: flag, live: flag, built: flag, phone: flag },
  });
  const settings = readSettings(process.env);
  const log = pino({ level: 'warn' });

  const dataset = flags.sample ? sampleDataset() : await bestDataset(settings, log);
  const grid = await openLiveGrid({
    dataDir: settings.dataDir,
    sources: flags.live ? realSources(settings) : simulatedSources(dataset.current().dataset),
    getDataset: () => dataset.current().dataset,
    log,
  });
  if (settings.pollGrid || !flags.live) grid.start();

  const app = buildApp({ dataset, grid, log });
  if (flags.built) serveBuiltPreview(app, await buildPreview());
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await app.close();
  });

  const host = flags.phone && settings.host === LOOPBACK ? lanAddress() : settings.host;
  const port = await getPort({ host, port: settings.port });
  const apiUrl = await app.listen({ host, port });
  console.log(`Server: ${apiUrl}`);

  if (flags.phone) return servePhoneApp(apiUrl);
  const address = flags.built
    ? apiUrl
    : await servePreview(await getPort({ host: LOOPBACK, port: port + 1 }), apiUrl);
  console.log(`\nWattglobe is running. Open ${address}\n`);
});
