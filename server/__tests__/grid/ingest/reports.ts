import { GRID_COUNTRIES } from '../../../../domain/grid/coverage';
import { GRID_FUELS } from '../../../../domain/grid/fuels';
import { HOUR_MS, toInstant } from '../../../../domain/grid/time';
import { toReadings, type SeriesFuels } from '../../../grid/ingest/readings';
import { DEFAULT_PROFILE } from '../../../grid/profile/profile';
import type { FeedReport } from '../../../grid/snapshot/selection';
import { buildSnapshot } from '../../../grid/snapshot/snapshot';
import { validateReadings } from '../../../grid/validation/validate';

const MIDNIGHT = Date.parse('2025-06-01T00:00:00Z');

const FUELS: SeriesFuels = {
  ...Object.fromEntries(GRID_FUELS.map((fuel) => [fuel, fuel])),
  offshore: 'wind',
  pumping: null,
  discharge: null,
};

/** The hours after midnight, which can be fractions, and the MW of each series then. */
export type Row = [hour: number, mw: Record<string, number | null>];

export const formatHourInstant = (hour: number) => toInstant(MIDNIGHT + hour * HOUR_MS);

/** One row for each hour from `first` to `last`. Values differ by a rounding error, so none is frozen. */
export function createRows(first: number, last: number, mwBySeries: Row[1]): Row[] {
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const entries = Object.entries(mwBySeries).map(([series, mw]) => [
      series,
      mw && mw + index / 1e6,
    ]);
    return [first + index, Object.fromEntries(entries)];
  });
}

/** Validates rows as those of Germany in June. */
export function validateRows(rows: Row[], profile = DEFAULT_PROFILE, hasSpotReadings = false) {
  const samples = rows.flatMap(([hour, row]) =>
    Object.entries(row).map(([series, mw]) => ({ series, timeMs: MIDNIGHT + hour * HOUR_MS, mw })),
  );
  const context = {
    ...profile,
    fuels: FUELS,
    location: GRID_COUNTRIES.DEU,
    hasSpotReadings,
    coversCountry: true,
  };
  const { hours, drops } = validateReadings(toReadings(samples, FUELS), context);
  return {
    hours,
    acceptedHours: hours.map(({ startMs }) => (startMs - MIDNIGHT) / HOUR_MS),
    reasons: [...new Set(drops.map(({ reason }) => reason))],
  };
}

export function createReport(rows: Row[], overrides: Partial<FeedReport> = {}): FeedReport {
  return {
    source: 'Test',
    credit: 'Test',
    caveats: [],
    fetchedAtMs: MIDNIGHT,
    hasLargeUnknownSeries: false,
    hours: validateRows(rows).hours,
    ...overrides,
  };
}

export function buildTestSnapshot(hour: number, ...reports: FeedReport[]) {
  const factors = { ...DEFAULT_PROFILE.factors, thermal: 600 };
  return buildSnapshot('DEU', reports, factors, MIDNIGHT + hour * HOUR_MS)!;
}
