import { GRID_COUNTRIES } from '../../domain/grid/coverage';
import { messageOf } from '../../domain/util/errors';
import { toHours } from './ingest/hours';
import { mergeReadings, toReadings, type Reading } from './ingest/readings';
import type { FeedReport } from './ingest/snapshot';
import { unexpected } from './reply';
import { keyOf, type Feed, type GridSource, type Requester } from './source';

/** What is remembered of one feed. */
export interface History {
  /** The last success, or 0 before the first. */
  fetchedAtMs: number;
  /** Those of the last reply. */
  unknownSeries: string[];
  readings: Reading[];
}

export const NO_HISTORY: History = { fetchedAtMs: 0, unknownSeries: [], readings: [] };

const MAX_MESSAGE_LENGTH = 300;

/** Reads a feed once and adds the result to its history. A reply with no generation is a failure. */
export async function readFeed(
  source: GridSource,
  feed: Feed,
  request: Requester,
  now: () => number,
  history = NO_HISTORY,
): Promise<History> {
  const { timeZone } = GRID_COUNTRIES[feed.countryCode];
  const samples = await source.read({ request, nowMs: now(), key: keyOf(feed), timeZone });
  const fetchedAtMs = now();
  const { readings, unknownSeries } = toReadings(samples, source.fuels, fetchedAtMs);
  if (readings.length > 0) {
    return { fetchedAtMs, unknownSeries, readings: mergeReadings(history.readings, readings) };
  }
  if (unknownSeries.length > 0) throw unexpected(`unknown series ${unknownSeries.join(', ')}`);
  throw new Error('No data: the source reports no generation for this period');
}

/** Why a read failed, in words that are safe to log and to serve. */
export function describeFailure({ secret }: GridSource, error: unknown): string {
  // Node's fetch says only "fetch failed", and keeps the reason in the cause.
  const cause = (error as Error | undefined)?.cause;
  const message = [error, cause].filter(Boolean).map(messageOf).join(': ');
  return (secret ? message.replaceAll(secret, '[token]') : message).slice(0, MAX_MESSAGE_LENGTH);
}

export function describeUnknown(unknownSeries: readonly string[]): string | undefined {
  if (unknownSeries.length === 0) return undefined;
  return `Unknown series, not counted: ${unknownSeries.join(', ').slice(0, MAX_MESSAGE_LENGTH)}.`;
}

export function reportOf(source: GridSource, feed: Feed, history: History): FeedReport {
  return {
    source: source.name,
    credit: source.credit,
    notice: source.notice,
    caveats: [feed.caveat, describeUnknown(history.unknownSeries)].flatMap((text) => text ?? []),
    region: feed.region,
    fetchedAtMs: history.fetchedAtMs,
    hours: toHours(history.readings, source.fuels, GRID_COUNTRIES[feed.countryCode]),
  };
}
