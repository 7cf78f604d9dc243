import { MINUTE_MS } from '../../domain/grid/time';
import { maxBy } from '../dataset/util/collections';
import { sleep } from './pace';

const FIRST_BACK_OFF_MS = 2 * MINUTE_MS;

/** Short enough that a feed with no past of its own misses little once it is back. */
const MAX_BACK_OFF_MS = 30 * MINUTE_MS;

export interface Task {
  /** 0 before the first success. */
  lastSuccessMs: number;
  refreshMs: number;
  /** A fixed delay after a failure, in place of the exponential back-off. */
  retryMs?: number;
  /** Resolves with whether it succeeded, and never rejects. */
  run(): Promise<boolean>;
}

/** Runs `tasks` one at a time, the longest overdue first, until `stop` fires. */
export async function runTasks(
  tasks: readonly Task[],
  now: () => number,
  stop: AbortSignal,
): Promise<void> {
  const entries = tasks.map((task) => ({
    task,
    lastRunMs: task.lastSuccessMs,
    delayMs: task.refreshMs,
    failureCount: 0,
  }));

  while (entries.length > 0) {
    // A last run in the future was timed by a clock that has since been set back, so it is unknown.
    for (const entry of entries) if (entry.lastRunMs > now()) entry.lastRunMs = 0;
    const next = maxBy(entries, ({ lastRunMs, delayMs }) => -(lastRunMs + delayMs));
    await sleep(next.lastRunMs + next.delayMs - now(), stop);
    if (stop.aborted) return;

    const hasSucceeded = await next.task.run();
    const backOffMs = Math.min(FIRST_BACK_OFF_MS * 2 ** next.failureCount, MAX_BACK_OFF_MS);
    next.lastRunMs = now();
    next.delayMs = hasSucceeded ? next.task.refreshMs : (next.task.retryMs ?? backOffMs);
    next.failureCount = hasSucceeded ? 0 : next.failureCount + 1;
  }
}
