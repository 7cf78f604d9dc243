import { isDeepStrictEqual } from 'node:util';
import type { Dataset } from '../../domain/dataset/dataset';
import { getGridLocation } from '../../domain/grid/grids';
import { hourOf } from '../../domain/grid/time';
import { messageOf } from '../../domain/util/errors';
import { summarizeDrops, type DropSummary } from './ingest/drops';
import {
  filterSamples,
  mergeReadings,
  toReadings,
  type Reading,
  type SeriesFuels,
} from './ingest/readings';
import { findUnknownSeries, type UnknownSeries } from './ingest/unknownSeries';
import { computeGridProfile } from './profile/profile';
import { unexpected } from './reply';
import type { FeedReport } from './snapshot/selection';
import {
  getFeedGridId,
  keyOf,
  type Feed,
  type GridSource,
  type ReadContext,
  type Requester,
} from './source';
import type { ValidationContext } from './validation/context';
import { validateReadings } from './validation/validate';

/** The stored state of one feed. All but `readings` describes the last successful response. */
export interface History extends UnknownSeries {
  /** 0 before the first success. */
  fetchedAtMs: number;
  unreadableSamples: DropSummary[];
  /** Not validated, since later hours or a new dataset can change the result. */
  readings: Reading[];
}

export interface ValidatedReport extends FeedReport {
  /** Newest first. */
  drops: DropSummary[];
}

export const NO_HISTORY: History = {
  fetchedAtMs: 0,
  unknownSeries: [],
  hasLargeUnknownSeries: false,
  unreadableSamples: [],
  readings: [],
};

const MAX_MESSAGE_LENGTH = 300;

const getFuels = (source: GridSource, feed: Feed): SeriesFuels => ({
  ...source.fuels,
  ...feed.fuels,
});

export function createReadContext(feed: Feed, request: Requester, nowMs: number): ReadContext {
  const { timeZone } = getGridLocation(getFeedGridId(feed));
  return { request, nowMs, key: keyOf(feed), timeZone };
}

export function createValidationContext(
  source: GridSource,
  feed: Feed,
  dataset: Dataset | null,
): ValidationContext {
  const id = getFeedGridId(feed);
  return {
    ...computeGridProfile(dataset, id),
    coversCountry: !feed.zone && !feed.region,
    canOmitFossil: feed.canOmitFossil,
    fuels: getFuels(source, feed),
    location: getGridLocation(id),
    hasSpotReadings: source.hasSpotReadings ?? false,
  };
}

/** Reads a feed once. A response with no generation is a failure. */
export async function readFeed(
  source: GridSource,
  feed: Feed,
  request: Requester,
  now: () => number,
): Promise<History> {
  const allSamples = await source.read(createReadContext(feed, request, now()));
  const fetchedAtMs = now();
  const fuels = getFuels(source, feed);
  const { samples, drops } = filterSamples(allSamples, fetchedAtMs);
  const readings = toReadings(samples, fuels);
  const unknown = findUnknownSeries(samples, readings, fuels);
  if (readings.length > 0) {
    return { fetchedAtMs, ...unknown, unreadableSamples: summarizeDrops(drops), readings };
  }
  if (unknown.unknownSeries.length > 0) {
    throw unexpected(`unknown series ${unknown.unknownSeries.join(', ')}`);
  }
  if (drops.length > 0) throw unexpected('no generation sample has a readable time and value');
  throw new Error('No data: the source reports no generation for this period');
}

/** Adds a response to the stored history. A revision that fails validation replaces no valid hour. */
export function updateHistory(
  stored: History,
  fresh: History,
  context: ValidationContext,
): History {
  const listValidHours = (readings: readonly Reading[]): number[] =>
    validateReadings(readings, context).hours.map(({ startMs }) => startMs);
  // A reading in the future was stored while the clock was ahead.
  const storedReadings = stored.readings.filter(({ timeMs }) => timeMs <= fresh.fetchedAtMs);
  const merged = mergeReadings(storedReadings, fresh.readings);
  const lastStored = storedReadings.at(-1);
  const mergedByTime = new Map(merged.map((reading) => [reading.timeMs, reading]));
  const isRevised = (reading: Reading): boolean =>
    reading.timeMs >= fresh.readings[0].timeMs &&
    !isDeepStrictEqual(reading, mergedByTime.get(reading.timeMs));
  if (!lastStored || !storedReadings.some(isRevised)) return { ...fresh, readings: merged };

  const invalidatedHours = new Set(listValidHours(storedReadings));
  for (const startMs of listValidHours(merged)) invalidatedHours.delete(startMs);
  const acceptedReadings = fresh.readings.filter(
    ({ timeMs }) => timeMs > lastStored.timeMs || !invalidatedHours.has(hourOf(timeMs)),
  );
  return { ...fresh, readings: mergeReadings(storedReadings, acceptedReadings) };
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

export function createReport(
  { source, feed, history }: { source: GridSource; feed: Feed; history: History },
  dataset: Dataset | null,
): ValidatedReport {
  const context = createValidationContext(source, feed, dataset);
  const { hours, drops } = validateReadings(history.readings, context);
  return {
    source: source.name,
    credit: source.credit,
    notice: source.notice,
    caveats: [feed.caveat, describeUnknown(history.unknownSeries)].flatMap((text) => text ?? []),
    region: feed.region,
    fetchedAtMs: history.fetchedAtMs,
    hasLargeUnknownSeries: history.hasLargeUnknownSeries,
    hours,
    drops: summarizeDrops(drops),
  };
}
