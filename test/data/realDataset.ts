import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openDataset } from '../../domain/dataset/dataset';
import { readPublishedDataset } from '../../server/dataset/store';
import { PROJECT_DIR } from '../../server/settings';

/** The dataset of release 1.0.0. */
export const RELEASED_DATASET_DIR = path.resolve(PROJECT_DIR, '../shared/released');

/** Built once for each test run, unless the variable names a DATA_DIR that is already built. */
export const REAL_DATA_DIR = path.resolve(
  PROJECT_DIR,
  process.env.REAL_DATA_DIR || '.data/test-real',
);

export function readReleasedText() {
  const filePath = path.join(RELEASED_DATASET_DIR, 'plants-10dea685a26c.json.gz');
  return String(gunzipSync(readFileSync(filePath)));
}

export async function openRealDataset() {
  return openDataset((await readPublishedDataset(REAL_DATA_DIR)).text);
}
