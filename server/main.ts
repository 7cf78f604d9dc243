import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
import { buildApp } from './app';
import { runCommand } from './command';
import { watchDataset } from './dataset/served';
import { openLiveGrid } from './grid/liveGrid';
import { realSources } from './grid/sources';
import { readSettings } from './settings';

/** How long downloads under way may continue after SIGTERM. */
const SHUTDOWN_TIMEOUT_MS = 60_000;

runCommand(async () => {
  const settings = readSettings(process.env);
  const log = pino();
  const dataset = await watchDataset(settings.dataDir, log);
  const grid = await openLiveGrid({
    dataDir: settings.dataDir,
    sources: realSources(settings),
    getDataset: () => dataset.current().dataset,
    log,
  });
  const app = buildApp({ dataset, grid, log });

  closeWithGrace({ logger: log, delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    log[err ? 'fatal' : 'info']({ err, signal }, 'Shutting down');
    await app.close();
  });
  await app.listen({ port: settings.port, host: settings.host });
  if (settings.pollGrid) grid.start();
});
