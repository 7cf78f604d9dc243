import { DateTime } from 'luxon';
import { isNotFound } from './http';
import type { Sample } from './ingest/readings';
import { unexpected } from './reply';
import type { ReadContext } from './source';

/** Named, since the host's own locale may write other digits or count other years. */
const LOCALE = 'en-US';

/** Reads a feed's stamp, as ISO 8601 unless a Luxon format is given. Its own offset beats `zone`. */
export function parseTimeMs(text: string, zone: string, format?: string, locale = LOCALE): number {
  const time = format
    ? DateTime.fromFormat(text, format, { zone, locale })
    : DateTime.fromISO(text, { zone, locale });
  if (!time.isValid) throw unexpected(`"${text}" is not a time`);
  return time.toMillis();
}

export function timeIn(zone: string, timeMs: number): DateTime {
  return DateTime.fromMillis(timeMs, { zone, locale: LOCALE });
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
