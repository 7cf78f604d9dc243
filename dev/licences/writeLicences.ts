import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runCommand } from '../../server/command';
import { createLicencesJson, LICENCES_PATH } from './readLicences';

// Writes the licences that the app shows. With --check, only fails if they are out of date.
runCommand(async () => {
  const { values: flags } = parseArgs({ options: { check: { type: 'boolean' } } });
  const json = await createLicencesJson();
  if (!flags.check) return writeFileSync(LICENCES_PATH, json);
  if (json !== readFileSync(LICENCES_PATH, 'utf8')) {
    throw new Error(`${LICENCES_PATH} is out of date. Run \`npm run licences\`.`);
  }
});
