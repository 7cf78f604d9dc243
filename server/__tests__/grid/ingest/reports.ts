import { GRID_COUNTRIES } from '../../../../domain/grid/coverage';
import { GRID_FUELS } from '../../../../domain/grid/fuels';
import { HOUR_MS, toInstant } from '../../../../domain/grid/time';
import { toHours } from '../../../grid/ingest/hours';
import { toReadings, type SeriesFuels } from '../../../grid/ingest/readings';
import { buildSnapshot, type FeedReport } from '../../../grid/ingest/snapshot';

const MIDNIGHT = Date.parse('2025-06-01T00:00:00Z');

const FUELS: SeriesFuels = {
  ...Object.fromEntries(GRID_FUELS.map((fuel) => [fuel, fuel])),
  offshore: 'wind',
  pumping: null,
  discharge: null,
};

/** The hours after midnight, which can be fractions, and the MW of each series then. */
export type Row = [hour: number, mw: Record<string, number | null>];

export const instantAt = (hour: number) => toInstant(MIDNIGHT + hour * HOUR_MS);

/** One row for each hour from `first` to `last`. */
export function steady(first: number, last: number, mw: Row[1]): Row[] {
  return Array.from({ length: last - first + 1 }, (_, index) => [first + index, mw]);
}

/** A feed that reports these rows for Germany in June. */
export function reportOf(rows: Row[], overrides: Partial<FeedReport> = {}): FeedReport {
  const samples = rows.flatMap(([hour, row]) =>
    Object.entries(row).map(([series, mw]) => ({ series, timeMs: MIDNIGHT + hour * HOUR_MS, mw })),
  );
  const hours = toHours(toReadings(samples, FUELS, Infinity).readings, FUELS, GRID_COUNTRIES.DEU);
  return {
    source: 'Test',
    credit: 'Test',
    caveats: [],
    fetchedAtMs: MIDNIGHT,
    hours,
    ...overrides,
  };
}

export function snapshotAt(hour: number, ...reports: FeedReport[]) {
  return buildSnapshot('DEU', reports, 600, MIDNIGHT + hour * HOUR_MS)!;
}
