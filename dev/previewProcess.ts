import { spawn, type SpawnOptions } from 'node:child_process';
import { createInterface } from 'node:readline';
import { PROJECT_DIR } from '../server/settings';

/** Runs `npm run dev -- --built` with `flags` for as long as `callback` uses its URL. */
export async function runWithPreview<Result>(
  flags: string[],
  callback: (url: string) => Promise<Result>,
  options: Pick<SpawnOptions, 'cwd' | 'env'> = {},
): Promise<Result> {
  const args = ['--import', 'tsx', 'dev/start.ts', '--built', ...flags];
  const server = spawn(process.execPath, args, {
    cwd: PROJECT_DIR,
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    for await (const line of createInterface(server.stdout)) {
      const url = /^Server: (\S+)/.exec(line)?.[1];
      if (url) return await callback(url);
    }
    throw new Error('dev/start.ts exited before it printed the server URL');
  } finally {
    server.kill();
  }
}
