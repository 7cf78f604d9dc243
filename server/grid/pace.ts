import { DAY_MS, MINUTE_MS } from '../../domain/grid/time';
import { StatusError } from './http';
import type { Requester } from './source';

/** ENTSO-E's ban lasts about this long, and no other source is known to ask for more. */
const WAIT_AFTER_429_MS = 10 * MINUTE_MS;

/** So that neither a wild Retry-After nor a clock that was once wrong silences a source for good. */
const MAX_WAIT_MS = DAY_MS;

/** Resolves after the time, or as soon as `stop` fires. */
export function sleep(ms: number, stop?: AbortSignal): Promise<void> {
  if (ms <= 0 || stop?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const wake = (): void => {
      clearTimeout(timer);
      stop?.removeEventListener('abort', wake);
      resolve();
    };
    const timer = setTimeout(wake, Math.min(ms, MAX_WAIT_MS));
    stop?.addEventListener('abort', wake);
  });
}

/** How long a refusal asks us to stay away. Retry-After is in seconds, or a date. */
function waitAskedBy({ status, retryAfter }: StatusError, nowMs: number): number {
  const header = retryAfter ?? '';
  const waitMs = /^[\d.]+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
  if (waitMs > 0) return Math.min(waitMs, MAX_WAIT_MS);
  return status === 429 ? WAIT_AFTER_429_MS : 0;
}

interface Pace {
  gapMs: number;
  now(): number;
  stop?: AbortSignal;
  /** The hold that an earlier run left. */
  heldUntilMs?: number;
  onHold?(untilMs: number): Promise<void>;
}

/** Keeps one caller's requests to a source apart, and waits out its refusals. */
export function paced(
  request: Requester,
  { gapMs, now, stop, heldUntilMs = 0, onHold }: Pace,
): Requester {
  async function hold(ms: number): Promise<void> {
    heldUntilMs = now() + ms;
    if (ms > 0) await onHold?.(heldUntilMs);
  }

  return async (url, init) => {
    await sleep(heldUntilMs - now(), stop);
    stop?.throwIfAborted();
    // Held before as well as after, in case the process dies with the request under way.
    await hold(gapMs);
    let waitMs = gapMs;
    try {
      return await request(url, init);
    } catch (error) {
      if (error instanceof StatusError) waitMs = Math.max(gapMs, waitAskedBy(error, now()));
      throw error;
    } finally {
      await hold(waitMs);
    }
  };
}
