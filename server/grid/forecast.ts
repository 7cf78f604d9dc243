import { hourOf, MINUTE_MS, toInstant } from '../../domain/grid/time';
import type { GridForecast } from '../../domain/grid/wire';
import { createReadContext } from './feed';
import { computeUpperMedian } from './ingest/median';
import { unexpected } from './reply';
import type { Feed, ForecastSource, Requester } from './source';

export interface StoredForecast {
  /** 0 before the first success. */
  fetchedAtMs: number;
  /** Oldest first. */
  points: { timeMs: number; value: number }[];
}

export const NO_FORECAST: StoredForecast = { fetchedAtMs: 0, points: [] };

const MAX_VALUES: Record<GridForecast['measure'], number> = {
  carbon_intensity: 1_500,
  renewable_share_of_load: 500,
};

/** Reads a forecast once. A point that is unreadable, zero or out of range is dropped alone. */
export async function readForecast(
  source: ForecastSource,
  feed: Feed,
  request: Requester,
  now: () => number,
): Promise<StoredForecast> {
  const allPoints = await source.read(createReadContext(feed, request, now()));
  const points = allPoints.flatMap(({ timeMs, value }) =>
    timeMs > 0 && value !== null && value > 0 && value <= MAX_VALUES[source.measure]
      ? { timeMs, value }
      : [],
  );
  if (points.length === 0 && allPoints.length > 0) throw unexpected('it has no valid forecast');
  return { fetchedAtMs: now(), points: points.sort((a, b) => a.timeMs - b.timeMs) };
}

/** The forecast from the current hour on, or null if it has run out. */
export function buildForecast(
  { name, credit, measure }: ForecastSource,
  { fetchedAtMs, points }: StoredForecast,
  nowMs: number,
): GridForecast | null {
  const gapsMs = points.slice(1).map(({ timeMs }, index) => timeMs - points[index].timeMs);
  const stepMs = computeUpperMedian(gapsMs);
  const upcoming = points.filter(({ timeMs }) => timeMs >= hourOf(nowMs));
  if (upcoming.length === 0 || stepMs === 0) return null;
  return {
    measure,
    source: name,
    credit,
    fetchedAt: toInstant(Math.min(fetchedAtMs, nowMs)),
    stepMinutes: stepMs / MINUTE_MS,
    points: upcoming.map(({ timeMs, value }) => ({ period: toInstant(timeMs), value })),
  };
}
