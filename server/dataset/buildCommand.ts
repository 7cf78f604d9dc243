import { runCommand } from '../command';
import { readSettings } from '../settings';
import { buildDataset } from './build';

runCommand(async () => buildDataset(readSettings(process.env), console.log));
