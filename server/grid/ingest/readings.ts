import type { GridFuel } from '../../../domain/grid/fuels';
import { hourOf, HOURS_PER_WEEK } from '../../../domain/grid/time';
import { sumOf } from '../../../domain/util/sum';
import type { Drop } from './drops';

/** One value of a feed: the shape that every source turns its replies into. */
export interface Sample {
  /** The feed's own name for what was measured. */
  series: string;
  /** The start of the period, or the instant of a snapshot. */
  timeMs: number;
  /** Null is missing, which is not zero. NaN, here or in `timeMs`, is unreadable. */
  mw: number | null;
}

/** The fuel of each series that a feed is known to have. Null marks load, trade and storage. */
export type SeriesFuels = Readonly<Record<string, GridFuel | null>>;

/** The generation that a feed reports for one time. */
export interface Reading {
  timeMs: number;
  mwBySeries: Record<string, number>;
}

/**
 * A week before the headline hour, and the incomplete hours after it. Retention counts hours that
 * have readings, not elapsed time, so that one reading with a wrong date cannot evict the rest.
 */
const RETAINED_HOUR_COUNT = HOURS_PER_WEEK + 3;

/** More than any grid makes from one fuel: such a value has another unit, or marks a fault. */
const MAX_MW = 2_000_000;

const compareTimes = (a: Reading, b: Reading): number => a.timeMs - b.timeMs;

export function sumReading({ mwBySeries }: Reading): number {
  return sumOf(Object.values(mwBySeries), Number);
}

/** Removes future samples silently, and unreadable ones with a `Drop` each. */
export function filterSamples(
  allSamples: readonly Sample[],
  nowMs: number,
): { samples: Sample[]; drops: Drop[] } {
  const samples: Sample[] = [];
  const drops: Drop[] = [];
  for (const sample of allSamples) {
    const { series, timeMs, mw } = sample;
    if (timeMs > nowMs) continue;
    const hasTime = timeMs >= 0;
    if (hasTime && Math.abs(mw ?? 0) <= MAX_MW) samples.push(sample);
    else drops.push({ reason: 'unreadable', series, timeMs: hasTime ? timeMs : nowMs });
  }
  return { samples, drops };
}

/** The generation among the samples, oldest first. Of two for one series and time, the later counts. */
export function toReadings(samples: readonly Sample[], fuels: SeriesFuels): Reading[] {
  const readingsByTime = new Map<number, Reading>();
  for (const { series, timeMs, mw } of samples) {
    if (!Object.hasOwn(fuels, series) || fuels[series] === null || mw === null) continue;
    const reading = readingsByTime.get(timeMs) ?? { timeMs, mwBySeries: {} };
    // Negative generation is an idle plant's own use.
    reading.mwBySeries[series] = Math.max(0, mw);
    readingsByTime.set(timeMs, reading);
  }
  // Several feeds fill the periods that they have not measured with zeros.
  const readings = [...readingsByTime.values()].filter((reading) => sumReading(reading) > 0);
  return readings.sort(compareTimes);
}

/** Publishers revise, so fresh readings replace their whole span, but for hours that they skip. */
export function mergeReadings(stored: readonly Reading[], fresh: readonly Reading[]): Reading[] {
  const freshHours = new Set(fresh.map(({ timeMs }) => hourOf(timeMs)));
  const isReplaced = ({ timeMs }: Reading): boolean =>
    freshHours.has(hourOf(timeMs)) &&
    timeMs >= fresh[0].timeMs &&
    timeMs <= fresh[fresh.length - 1].timeMs;
  const merged = [...stored.filter((reading) => !isReplaced(reading)), ...fresh].sort(compareTimes);
  const hourStartsMs = [...new Set(merged.map(({ timeMs }) => hourOf(timeMs)))];
  const oldestRetainedMs = hourStartsMs.at(-RETAINED_HOUR_COUNT) ?? 0;
  return merged.filter(({ timeMs }) => timeMs >= oldestRetainedMs);
}
