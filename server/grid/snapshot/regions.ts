import { listMixFuels } from '../../../domain/grid/fuels';
import { HOUR_MS } from '../../../domain/grid/time';
import { groupBy } from '../../dataset/util/collections';
import { toMix, type GridHour } from '../ingest/hours';

const MAX_LAG_MS = 6 * HOUR_MS;

/** The regions worth waiting for: those at most six hours behind the most recent one. */
export function selectTimelyRegions<Region extends { hours: GridHour[] }>(
  regions: readonly Region[],
): Region[] {
  const latestMs = regions.map(({ hours }) => hours.at(-1)?.startMs ?? -Infinity);
  const oldestAllowedMs = Math.max(0, ...latestMs) - MAX_LAG_MS;
  return regions.filter((_, index) => latestMs[index] >= oldestAllowedMs);
}

/** Adds regions up, for the hours that all of them report. */
export function addRegions(regions: readonly { hours: GridHour[] }[]): GridHour[] {
  if (regions.length < 2) return regions[0]?.hours ?? [];
  const allHours = regions.flatMap(({ hours }) => hours);
  return [...groupBy(allHours, ({ startMs }) => startMs)].flatMap(([startMs, parts]) => {
    if (parts.length < regions.length) return [];
    return {
      startMs,
      mix: toMix(parts.flatMap(({ mix }) => listMixFuels(mix))),
      measuredUntilMs: Math.min(...parts.map(({ measuredUntilMs }) => measuredUntilMs)),
    };
  });
}
