import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folders: string[] = [];

afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** An empty folder that is removed when the Jest file ends. */
export function tempFolder() {
  folders.unshift(mkdtempSync(path.join(tmpdir(), 'wattglobe-')));
  return folders[0];
}
