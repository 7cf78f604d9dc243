import type { CountryFacts } from '../../domain/dataset/content';
import { GRID_COUNTRY_CODES, type GridCountryCode } from '../../domain/grid/coverage';
import { HOUR_MS } from '../../domain/grid/time';
import type { GridList, GridListEntry, GridSnapshot } from '../../domain/grid/wire';
import { thermalGPerKwhOf } from './ingest/figures';
import { buildSnapshot, toListEntry, type FeedReport } from './ingest/snapshot';
import type { Feed } from './source';

export type NationalFacts = readonly Pick<CountryFacts, 'code' | 'national'>[];

export interface ReportedFeed {
  feed: Feed;
  report: FeedReport;
}

/** The bodies of the grid routes, ready to send. */
export interface GridReplies {
  listBody(): Buffer;
  /** Null while the country has no complete hour. */
  snapshotBody(countryCode: GridCountryCode): Buffer | null;
}

interface PreparedCountry {
  entry: GridListEntry;
  body: Buffer | null;
}

export function snapshotOf(
  countryCode: GridCountryCode,
  feeds: readonly ReportedFeed[],
  countries: NationalFacts,
  nowMs: number,
): GridSnapshot | null {
  const reports = feeds
    .filter(({ feed }) => feed.countryCode === countryCode)
    .map(({ report }) => report);
  const national = countries.find(({ code }) => code === countryCode)?.national ?? null;
  return buildSnapshot(countryCode, reports, thermalGPerKwhOf(national), nowMs);
}

const toBody = (reply: GridSnapshot | GridList): Buffer => Buffer.from(JSON.stringify(reply));

/** Keeps each body until its feeds, the dataset or the hour change. */
export function prepareReplies(
  feeds: readonly ReportedFeed[],
  countries: () => NationalFacts,
  now: () => number,
): GridReplies & { forget(countryCode: GridCountryCode): void } {
  const prepared = new Map<GridCountryCode, PreparedCountry>();
  let list: Buffer | undefined;
  let basis: { hour: number; countries: NationalFacts } | undefined;

  function dropOutdated(nowMs: number): void {
    // An hour ends on the stroke and data goes stale just after it, so the stroke stands apart.
    const hour = (Math.floor(nowMs / HOUR_MS) + Math.ceil(nowMs / HOUR_MS)) / 2;
    if (basis?.hour === hour && basis.countries === countries()) return;
    basis = { hour, countries: countries() };
    prepared.clear();
    list = undefined;
  }

  function prepare(countryCode: GridCountryCode, nowMs: number): PreparedCountry {
    let country = prepared.get(countryCode);
    if (!country) {
      const snapshot = snapshotOf(countryCode, feeds, countries(), nowMs);
      country = { entry: toListEntry(countryCode, snapshot), body: snapshot && toBody(snapshot) };
      prepared.set(countryCode, country);
    }
    return country;
  }

  return {
    listBody() {
      const nowMs = now();
      dropOutdated(nowMs);
      return (list ??= toBody({
        countries: GRID_COUNTRY_CODES.map((countryCode) => prepare(countryCode, nowMs).entry),
        notice: feeds.find(({ report }) => report.notice)?.report.notice ?? null,
      }));
    },
    snapshotBody(countryCode) {
      const nowMs = now();
      dropOutdated(nowMs);
      return prepare(countryCode, nowMs).body;
    },
    forget(countryCode) {
      prepared.delete(countryCode);
      list = undefined;
    },
  };
}
