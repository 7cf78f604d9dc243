import { DateTime } from 'luxon';
import { isNotFound } from './http';
import type { Sample } from './ingest/readings';
import type { ReadContext } from './source';

/** Named, since the host's own locale may write other digits or count other years. */
const LOCALE = 'en-US';

/**
 * Reads a feed's stamp, as ISO 8601 unless a Luxon format is given. Its own offset beats `zone`.
 * Returns NaN for an unreadable stamp, so that only its own samples are dropped.
 */
export function parseTimeMs(text: string, zone: string, format?: string, locale = LOCALE): number {
  const time = format
    ? DateTime.fromFormat(text, format, { zone, locale })
    : DateTime.fromISO(text, { zone, locale });
  return time.toMillis();
}

export function timeIn(zone: string, timeMs: number): DateTime {
  return DateTime.fromMillis(timeMs, { zone, locale: LOCALE });
}

/** Parses ascending ISO stamps without an offset. Their order resolves the hour that autumn repeats. */
export function parseLocalTimesMs(stamps: readonly string[], zone: string): number[] {
  let previousMs = -Infinity;
  return stamps.map((stamp) => {
    const timeMs = parseTimeMs(stamp, zone);
    if (Number.isNaN(timeMs)) return timeMs;
    const candidatesMs = timeIn(zone, timeMs).getPossibleOffsets().map(Number);
    const earliestMs = Math.min(...candidatesMs);
    previousMs = earliestMs > previousMs ? earliestMs : Math.max(...candidatesMs);
    return previousMs;
  });
}

/** The whole hours to ask for: enough for a full day from a feed that is two days late. */
export function windowOf(
  nowMs: number,
  format: string,
  zone = 'utc',
): { start: string; end: string } {
  const end = timeIn(zone, nowMs).startOf('hour').plus({ hours: 1 });
  return { start: end.minus({ hours: 72 }).toFormat(format), end: end.toFormat(format) };
}

/** Reads one reply for each period. A period's file may not exist yet, but one of them must. */
export async function readEach<Period>(
  periods: readonly Period[],
  read: (period: Period) => Promise<Sample[]>,
): Promise<Sample[]> {
  const found: Sample[][] = [];
  for (const period of periods) {
    try {
      found.push(await read(period));
    } catch (error) {
      if (!isNotFound(error) || (found.length === 0 && period === periods.at(-1))) throw error;
    }
  }
  return found.flat();
}

/** For feeds that give one local day a request. `readDay` gets the day's midnight. */
export function readYesterdayAndToday(
  { timeZone, nowMs }: Pick<ReadContext, 'timeZone' | 'nowMs'>,
  readDay: (day: DateTime, isToday: boolean) => Promise<Sample[]>,
): Promise<Sample[]> {
  const today = timeIn(timeZone, nowMs).startOf('day');
  return readEach([today.minus({ days: 1 }), today], (day) => readDay(day, day === today));
}
