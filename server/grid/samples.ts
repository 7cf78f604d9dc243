import { z } from 'zod';
import { HOUR_MS } from '../../domain/grid/time';
import type { Sample } from './ingest/readings';
import { parseTimeMs } from './localTime';

const MISSING = ['', '-', 'N/A'];
const NUMBER = /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i;

/** A number or digits as text. A mark for "missing" is null, and any other value is NaN. */
export function parseNumber(value: unknown): number | null {
  if (value === null || typeof value === 'number') return value;
  if (typeof value !== 'string') return NaN;
  const text = value.trim();
  if (MISSING.includes(text)) return null;
  return NUMBER.test(text) ? Number(text.replaceAll(',', '')) : NaN;
}

/** Fails only for an absent field. An unreadable value becomes NaN, and is dropped alone later. */
export const megawatts = z
  .unknown()
  .refine((value) => value !== undefined, 'the field is absent')
  .transform(parseNumber);

/** The samples of a row that has one column for each series. */
export function samplesAt(timeMs: number, mwBySeries: Record<string, number | null>): Sample[] {
  return Object.entries(mwBySeries).map(([series, mw]) => ({ series, timeMs, mw }));
}

/** A JSON row with its time under `timeKey` and a series under every other key, as samples. */
export function wideRow(timeKey: string, zone: string, format?: string): z.ZodType<Sample[]> {
  return z
    .object({ [timeKey]: z.string().transform((text) => parseTimeMs(text, zone, format)) })
    .catchall(megawatts)
    .transform(({ [timeKey]: timeMs, ...mwBySeries }) => samplesAt(timeMs, mwBySeries));
}

/** Adds up samples of the same series and time, for feeds that list each unit. */
export function sumUnits(samples: readonly Sample[]): Sample[] {
  const sums = new Map<string, Sample>();
  for (const sample of samples) {
    if (sample.mw === null) continue;
    const key = `${sample.timeMs} ${sample.series}`;
    sums.set(key, { ...sample, mw: sample.mw + (sums.get(key)?.mw ?? 0) });
  }
  return [...sums.values()];
}

/** The samples of two halves of a mix, at the times when neither is missing or padded with zeros. */
export function whereBothReport(first: readonly Sample[], second: readonly Sample[]): Sample[] {
  const [firstTimes, secondTimes] = [first, second].map(
    (samples) => new Set(samples.filter(({ mw }) => (mw ?? 0) > 0).map(({ timeMs }) => timeMs)),
  );
  return [...first, ...second].filter(
    ({ timeMs }) => firstTimes.has(timeMs) && secondTimes.has(timeMs),
  );
}

/** For hourly feeds that publish the running hour while it is still being counted. */
export function finishedHours(samples: readonly Sample[], nowMs: number): Sample[] {
  return samples.filter(({ timeMs }) => timeMs + HOUR_MS <= nowMs);
}
