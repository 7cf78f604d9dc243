import { spawnSync } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { tempFolder } from '../../test/tempFolder';
import { writeFileAtomically } from '../atomicFile';
import { PROJECT_DIR } from '../settings';

test('a short write fails and leaves only the existing file', async () => {
  const directory = tempFolder();
  const filePath = path.join(directory, 'data');
  await writeFileAtomically(filePath, 'before');
  const script =
    "require('./server/atomicFile').writeFileAtomically(process.argv[1], Buffer.alloc(5e6))";

  // A file size limit causes a short write, as a nearly full disk does.
  const command = 'ulimit -f 1000 && exec "$0" --require tsx/cjs --eval "$1" "$2"';
  const { stderr } = spawnSync('sh', ['-c', command, process.execPath, script, filePath], {
    cwd: PROJECT_DIR,
  });

  expect(String(stderr)).toContain('EFBIG');
  expect(await readFile(filePath, 'utf8')).toBe('before');
  expect(await readdir(directory)).toEqual(['data']);
});
