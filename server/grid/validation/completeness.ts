import { HOURS_PER_DAY } from '../../../domain/grid/time';
import { sumOf } from '../../../domain/util/sum';
import type { Violation } from '../ingest/drops';
import { listSeriesMw, type FeedHour, type SeriesMean } from '../ingest/hours';
import { computeUpperMedian } from '../ingest/median';
import { isDark, type ValidationContext } from './context';

/** The hours on each side that give a feed's step, which publishers sometimes change. */
const NEIGHBOUR_HOUR_COUNT = 3;

const MAX_MISSING_GENERATION_FRACTION = 0.05;
const MAX_MISSING_CO2_FRACTION = 0.15;
const NEGLIGIBLE_G_PER_KWH = 1;

function computeUsualSampleCount(hours: readonly FeedHour[], series: string): number {
  const means = hours.flatMap((hour) => hour.means.filter((mean) => mean.series === series));
  return computeUpperMedian(means.map(({ sampleCount }) => sampleCount));
}

/** An hour needs half of its usual readings, and all its periods while it is still being published. */
export function checkReadingCount(
  hours: readonly FeedHour[],
  index: number,
  { hasSpotReadings }: ValidationContext,
): Violation | null {
  const neighbours = hours.slice(
    Math.max(0, index - NEIGHBOUR_HOUR_COUNT),
    index + NEIGHBOUR_HOUR_COUNT + 1,
  );
  const usualCount = computeUpperMedian(neighbours.map(({ readingCount }) => readingCount));
  const needsAllReadings = !hasSpotReadings && index === hours.length - 1;
  const requiredCount = needsAllReadings ? usualCount : usualCount / 2;
  if (hours[index].readingCount < requiredCount) return { reason: 'partial_hour', series: null };

  // Series are published with different delays, so a major one can be partial on its own.
  const { means } = hours[index];
  const majorMw = MAX_MISSING_GENERATION_FRACTION * sumOf(means, ({ mw }) => mw);
  const partial = means.find(
    ({ series, mw, sampleCount }) =>
      mw > majorMw &&
      sampleCount < usualCount / 2 &&
      sampleCount < computeUsualSampleCount(neighbours, series) / 2,
  );
  return partial ? { reason: 'partial_hour', series: partial.series } : null;
}

/** The series that the hour lacks, each at the level that the surrounding day suggests. */
function estimateMissingSeries(
  hours: readonly FeedHour[],
  index: number,
  { fuels, location }: ValidationContext,
): SeriesMean[] {
  const hour = hours[index];
  const previousDay = hours.slice(Math.max(0, index - HOURS_PER_DAY), index);
  const restOfFirstDay = hours.slice(index + 1, HOURS_PER_DAY);
  const nearestFirst = [...previousDay.reverse(), ...restOfFirstDay];
  return Object.entries(fuels).flatMap(([series, fuel]): SeriesMean[] => {
    if (!fuel || hour.means.some((mean) => mean.series === series)) return [];
    const valuesMw = listSeriesMw(nearestFirst, series);
    if (valuesMw.length === 0) return [];
    if (fuel !== 'solar') return [{ series, fuel, mw: valuesMw[0] }];
    // Solar's nearest value can be that of dusk, so the day's mean is the better estimate.
    const mw = sumOf(valuesMw, Number) / valuesMw.length;
    return isDark(hour, location) ? [] : [{ series, fuel, mw }];
  });
}

/** Missing series are weighed together, and by CO₂ too: a little gas is most of a clean grid's CO₂. */
export function checkMissingSeries(
  hours: readonly FeedHour[],
  index: number,
  context: ValidationContext,
): Violation | null {
  const missing = estimateMissingSeries(hours, index, context).filter(({ mw }) => mw > 0);
  const expected = [...hours[index].means, ...missing];
  const sumMw = (means: SeriesMean[]): number => sumOf(means, ({ mw }) => mw);
  const sumCo2KgPerHour = (means: SeriesMean[]): number =>
    sumOf(means, ({ fuel, mw }) => mw * context.factors[fuel]);

  const maxMissingCo2KgPerHour = Math.max(
    MAX_MISSING_CO2_FRACTION * sumCo2KgPerHour(expected),
    NEGLIGIBLE_G_PER_KWH * sumMw(expected),
  );
  const isComplete =
    sumMw(missing) <= MAX_MISSING_GENERATION_FRACTION * sumMw(expected) &&
    sumCo2KgPerHour(missing) <= maxMissingCo2KgPerHour;
  if (isComplete) return null;
  return { reason: 'missing_series', series: missing.map(({ series }) => series).join(', ') };
}
