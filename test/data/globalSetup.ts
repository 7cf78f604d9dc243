import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { getDatasetDirectory } from '../../server/dataset/store';
import { PROJECT_DIR } from '../../server/settings';
import { REAL_DATA_DIR, RELEASED_DATASET_DIR } from './realDataset';

/** Builds over the released dataset, as an operator who upgrades does. */
export default function buildRealDataset(): void {
  if (process.env.REAL_DATA_DIR) return;
  const directory = getDatasetDirectory(REAL_DATA_DIR);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  for (const name of readdirSync(RELEASED_DATASET_DIR)) {
    copyFileSync(path.join(RELEASED_DATASET_DIR, name), path.join(directory, name));
  }
  execFileSync('npm', ['run', '-s', 'data:build'], {
    cwd: PROJECT_DIR,
    env: { ...process.env, DATA_DIR: REAL_DATA_DIR },
  });
}
