import type { GridFuel, GridMix } from '../../../domain/grid/fuels';
import { HOUR_MS, hourOf } from '../../../domain/grid/time';
import { groupBy } from '../../dataset/util/collections';
import type { Reading, SeriesFuels } from './readings';

/** The mean generation of one UTC hour. */
export interface GridHour {
  startMs: number;
  /** The end of the hour, or the time of its last spot reading. */
  measuredUntilMs: number;
  mix: GridMix;
}

export interface SeriesMean {
  series: string;
  fuel: GridFuel;
  mw: number;
}

/** An hour with the detail that validation needs. */
export interface FeedHour extends GridHour {
  means: (SeriesMean & { sampleCount: number })[];
  readingCount: number;
}

/** Adds up the MW of each fuel. */
export function toMix(parts: readonly { fuel: GridFuel; mw: number }[]): GridMix {
  const mix: GridMix = {};
  for (const { fuel, mw } of parts) mix[fuel] = (mix[fuel] ?? 0) + mw;
  return mix;
}

/** Each series is averaged over its own samples, since steps and gaps differ between series. */
function computeMeans(readings: readonly Reading[], fuels: SeriesFuels): FeedHour['means'] {
  const sums = new Map<string, { mw: number; count: number }>();
  for (const { mwBySeries } of readings) {
    for (const series in mwBySeries) {
      const { mw, count } = sums.get(series) ?? { mw: 0, count: 0 };
      sums.set(series, { mw: mw + mwBySeries[series], count: count + 1 });
    }
  }
  return [...sums].flatMap(([series, { mw, count }]) => {
    const fuel = fuels[series];
    return fuel ? { series, fuel, mw: mw / count, sampleCount: count } : [];
  });
}

/** Averages `readings`, which are oldest first, to hours. An hour with none is left out. */
export function averageHours(
  readings: readonly Reading[],
  fuels: SeriesFuels,
  hasSpotReadings: boolean,
): FeedHour[] {
  return [...groupBy(readings, ({ timeMs }) => hourOf(timeMs))].map(([startMs, group]) => {
    const means = computeMeans(group, fuels);
    return {
      startMs,
      measuredUntilMs: hasSpotReadings ? group[group.length - 1].timeMs : startMs + HOUR_MS,
      mix: toMix(means),
      means,
      readingCount: group.length,
    };
  });
}

/** The hourly means of `series`, from those of `hours` that have it. */
export function listSeriesMw(hours: readonly FeedHour[], series: string): number[] {
  return hours
    .map(({ means }) => means.find((mean) => mean.series === series)?.mw)
    .filter((mw) => mw !== undefined);
}
