import { DAY_MS, MINUTE_MS } from '../../domain/grid/time';
import { StatusError } from './http';
import type { Requester } from './source';

/** ENTSO-E's ban lasts about this long, and no other source is known to ask for more. */
const WAIT_AFTER_429_MS = 10 * MINUTE_MS;

/** The upper bound of a Retry-After. */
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

/** A period in which a source must not be called. */
export interface Hold {
  untilMs: number;
  /** Bounds the wait if the clock has been set back since `untilMs` was computed. */
  durationMs: number;
}

export const NO_HOLD: Hold = { untilMs: 0, durationMs: 0 };

/** Version 1.0.0 stored no duration. A hold that ends beyond the longest wait had a wrong clock. */
export function inferHoldDurationMs(untilMs: number, nowMs: number): number {
  return untilMs - nowMs > MAX_WAIT_MS ? 0 : MAX_WAIT_MS;
}

interface ThrottleOptions {
  gapMs: number;
  now(): number;
  stop?: AbortSignal;
  /** The hold that an earlier run left. */
  initialHold?: Hold;
  onHold?(hold: Hold): Promise<void>;
}

/** Keeps one caller's requests to a source `gapMs` apart, and honours Retry-After. */
export function throttleRequests(
  request: Requester,
  { gapMs, now, stop, initialHold = NO_HOLD, onHold }: ThrottleOptions,
): Requester {
  let hold = initialHold;
  async function startHold(durationMs: number): Promise<void> {
    hold = { untilMs: now() + durationMs, durationMs };
    if (durationMs > 0) await onHold?.(hold);
  }

  return async (url, init) => {
    await sleep(Math.min(hold.untilMs - now(), hold.durationMs), stop);
    stop?.throwIfAborted();
    // Held before as well as after, in case the process dies with the request under way.
    await startHold(gapMs);
    let waitMs = gapMs;
    try {
      return await request(url, init);
    } catch (error) {
      if (error instanceof StatusError) waitMs = Math.max(gapMs, waitAskedBy(error, now()));
      throw error;
    } finally {
      await startHold(waitMs);
    }
  };
}
