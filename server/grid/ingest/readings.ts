import type { GridFuel } from '../../../domain/grid/fuels';
import { DAY_MS, hourOf } from '../../../domain/grid/time';
import { sumOf } from '../../../domain/util/sum';

/** One value of a feed: the shape that every source turns its replies into. */
export interface Sample {
  /** The feed's own name for what was measured. */
  series: string;
  /** The start of the period, or the instant of a snapshot. */
  timeMs: number;
  /** Null is missing, which is not zero. */
  mw: number | null;
}

/** The fuel of each series that a feed is known to have. Null marks load, trade and storage. */
export type SeriesFuels = Readonly<Record<string, GridFuel | null>>;

/** The generation that a feed reports for one time. */
export interface Reading {
  timeMs: number;
  mwBySeries: Record<string, number>;
}

/** Counted back from a feed's newest reading, so that a feed that stalls keeps its last day. */
const KEPT_MS = 3 * DAY_MS;

/** More than any grid makes from one fuel: such a value has another unit, or marks a fault. */
const MAX_MW = 2_000_000;

const byTime = (a: Reading, b: Reading): number => a.timeMs - b.timeMs;

/**
 * Keeps the generation among the samples, oldest first, and names the series that `fuels` lacks.
 * Of two samples for one series and time, the later one counts.
 */
export function toReadings(
  samples: readonly Sample[],
  fuels: SeriesFuels,
  nowMs: number,
): { readings: Reading[]; unknownSeries: string[] } {
  const unknownSeries = new Set<string>();
  const readingAt = new Map<number, Reading>();
  for (const { series, timeMs, mw } of samples) {
    if (!Object.hasOwn(fuels, series)) unknownSeries.add(series);
    else if (fuels[series] !== null && mw !== null && timeMs <= nowMs) {
      if (!(Math.abs(mw) <= MAX_MW)) throw new Error(`${series} cannot be ${mw} MW`);
      const reading = readingAt.get(timeMs) ?? { timeMs, mwBySeries: {} };
      // Negative generation is an idle plant's own use.
      reading.mwBySeries[series] = Math.max(0, mw);
      readingAt.set(timeMs, reading);
    }
  }
  const readings = [...readingAt.values()].sort(byTime);
  // Several feeds fill the periods that they have not measured yet with zeros.
  const last = readings.findLastIndex(
    ({ mwBySeries }) => sumOf(Object.values(mwBySeries), Number) > 0,
  );
  return { readings: readings.slice(0, last + 1), unknownSeries: [...unknownSeries] };
}

/** Publishers revise, so fresh readings replace their whole span, but for hours that they skip. */
export function mergeReadings(kept: readonly Reading[], fresh: readonly Reading[]): Reading[] {
  const freshHours = new Set(fresh.map(({ timeMs }) => hourOf(timeMs)));
  const isReplaced = ({ timeMs }: Reading): boolean =>
    freshHours.has(hourOf(timeMs)) &&
    timeMs >= fresh[0].timeMs &&
    timeMs <= fresh[fresh.length - 1].timeMs;
  const merged = [...kept.filter((reading) => !isReplaced(reading)), ...fresh].sort(byTime);
  return merged.filter(
    ({ timeMs }) => timeMs >= hourOf(merged[merged.length - 1].timeMs) - KEPT_MS,
  );
}
