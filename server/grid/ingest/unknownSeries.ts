import { sumOf } from '../../../domain/util/sum';
import { sumReading, type Reading, type Sample, type SeriesFuels } from './readings';

export interface UnknownSeries {
  /** Names that the source's `fuels` lack. They could be load or trade, so they are not counted. */
  unknownSeries: string[];
  hasLargeUnknownSeries: boolean;
}

/** Unknown series are large if their peaks add up to this fraction of peak counted generation. */
const LARGE_FRACTION = 0.05;

export function findUnknownSeries(
  samples: readonly Sample[],
  readings: readonly Reading[],
  fuels: SeriesFuels,
): UnknownSeries {
  const peakMwBySeries = new Map<string, number>();
  for (const { series, mw } of samples) {
    if (Object.hasOwn(fuels, series)) continue;
    peakMwBySeries.set(series, Math.max(peakMwBySeries.get(series) ?? 0, mw ?? 0));
  }
  const unknownMw = sumOf([...peakMwBySeries.values()], Number);
  const countedMw = readings.reduce((peakMw, reading) => Math.max(peakMw, sumReading(reading)), 0);
  return {
    unknownSeries: [...peakMwBySeries.keys()],
    hasLargeUnknownSeries: unknownMw > LARGE_FRACTION * countedMw,
  };
}
