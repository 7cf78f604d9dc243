import { HOUR_MS } from './time';
import type { GridHeadline } from './wire';

const STALE_AFTER_MS = 3 * HOUR_MS;

/** "late" is the publisher's delay, which no refresh can cure. */
export type StaleReason = 'refresh_failed' | 'late';

type HeadlineTimes = Pick<GridHeadline, 'headlineHour' | 'measuredUntil'>;

/** The time of the newest data. A response of version 1.0.0 has only the headline hour. */
export function getMeasuredUntilMs({ headlineHour, measuredUntil }: HeadlineTimes): number {
  return measuredUntil ? Date.parse(measuredUntil) : Date.parse(headlineHour) + HOUR_MS;
}

/** The last instant at which the headline is not stale. */
export function getFreshUntilMs(headline: HeadlineTimes): number {
  return getMeasuredUntilMs(headline) + STALE_AFTER_MS;
}

export function isLate(headline: HeadlineTimes, nowMs: number): boolean {
  return nowMs > getFreshUntilMs(headline);
}
