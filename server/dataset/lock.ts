import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { lock } from 'proper-lockfile';

/** Longer than the build blocks the event loop, during which it cannot refresh the lock. */
const STALE_TIMEOUT_MS = 90_000;
const REFRESH_INTERVAL_MS = 2000;

/** Runs `task` unless another process is building or rolling back in `dataDir`. */
export async function runWithBuildLock<Result>(
  dataDir: string,
  task: () => Promise<Result>,
): Promise<Result> {
  await mkdir(dataDir, { recursive: true });
  const lockfilePath = path.join(dataDir, 'build.lock');
  const options = { lockfilePath, stale: STALE_TIMEOUT_MS, update: REFRESH_INTERVAL_MS };
  const releaseLock = await lock(dataDir, options).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'ELOCKED') throw cause;
    throw new Error(
      `Another build is running in ${dataDir}. If it was killed, ${lockfilePath} expires after ` +
        `${STALE_TIMEOUT_MS / 1000} s.`,
      { cause },
    );
  });
  try {
    return await task();
  } finally {
    await releaseLock();
  }
}
