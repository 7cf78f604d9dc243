import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
import { buildApp } from './app';
import { runCommand } from './command';
import { watchDataset } from './dataset/served';
import { readSettings } from './settings';

runCommand(async () => {
  const settings = readSettings(process.env);
  const log = pino();
  const dataset = await watchDataset(settings.dataDir, log);
  const app = buildApp({ dataset, log });

  closeWithGrace({ logger: log }, async ({ err, signal }) => {
    log[err ? 'fatal' : 'info']({ err, signal }, 'Shutting down');
    await app.close();
  });
  await app.listen({ port: settings.port, host: settings.host });
});
