import { runCommand } from '../command';
import { readSettings } from '../settings';
import { runWithBuildLock } from './lock';
import { rollBackDataset } from './store';

runCommand(async () => {
  const { dataDir } = readSettings(process.env);
  const { version } = await runWithBuildLock(dataDir, () => rollBackDataset(dataDir));
  console.log(`Rolled back to version ${version} in ${dataDir}`);
});
