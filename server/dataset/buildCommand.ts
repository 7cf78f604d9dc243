import { parseArgs } from 'node:util';
import { runCommand } from '../command';
import { readSettings } from '../settings';
import { buildDataset } from './build';

runCommand(async () => {
  const { values } = parseArgs({ options: { 'accept-changes': { type: 'boolean' } } });
  const options = { ...readSettings(process.env), acceptChanges: values['accept-changes'] };
  await buildDataset(options, console.log);
});
