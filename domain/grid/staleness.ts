import { HOUR_MS } from './time';

const STALE_AFTER_MS = 3 * HOUR_MS;

/** "late" is the publisher's delay, which no refresh can cure. */
export type StaleReason = 'refresh_failed' | 'late';

/** Why figures are stale, or null if they are fresh. Their age counts from the end of their hour. */
export function staleReason(
  headlineHour: string,
  nowMs: number,
  lastRefreshFailed = false,
): StaleReason | null {
  if (lastRefreshFailed) return 'refresh_failed';
  return nowMs - (Date.parse(headlineHour) + HOUR_MS) > STALE_AFTER_MS ? 'late' : null;
}
