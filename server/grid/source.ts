import type { GridCountryCode } from '../../domain/grid/coverage';
import type { GridId } from '../../domain/grid/grids';
import type { GridForecast } from '../../domain/grid/wire';
import type { Sample, SeriesFuels } from './ingest/readings';
import type { Reply } from './reply';

/** Resolves with a successful response and rejects with anything else. */
export type Requester = (url: string, init?: RequestInit) => Promise<Reply>;

/** One country, or one part of it, at one source. */
export interface Feed {
  countryCode: GridCountryCode;
  /** The code of the zone that the feed covers, such as "CAL". */
  zone?: string;
  /** Set where the country is the sum of several feeds. */
  region?: string;
  /** What the source calls this feed, where it has several. */
  key?: string;
  /** Overrides entries of the source's `fuels`. */
  fuels?: SeriesFuels;
  /** For a zone whose few fossil plants are often idle, and are then left out of the response. */
  canOmitFossil?: boolean;
  /** A known weakness, as a sentence for users. */
  caveat?: string;
}

export interface ReadContext {
  request: Requester;
  nowMs: number;
  /** The feed's `key`, or else its country code. */
  key: string;
  /** That of the feed's zone, or else its country. */
  timeZone: string;
}

/** A publisher's forecast. Its requests share the rate limit of the source that has it. */
export interface ForecastSource {
  name: string;
  credit: string;
  measure: GridForecast['measure'];
  refreshMs: number;
  feeds: Feed[];
  /** `timeMs` is the start of a period. Resolves with none if the publisher has no forecast now. */
  read(context: ReadContext): Promise<{ timeMs: number; value: number | null }[]>;
}

/** A publisher's service: what to request, and how to turn the responses into samples. */
export interface GridSource {
  /** Names its history directory, and selects it in `grid:check`. */
  id: string;
  name: string;
  credit: string;
  /** A label that the app shows with every figure. */
  notice?: string;
  /** Struck from every error message. */
  secret?: string;
  /** The least time from the end of one request to the start of the next. */
  requestGapMs: number;
  /** The time from a feed's success to its next read. */
  refreshMs: number;
  /** Overrides the default request timeout. */
  timeoutMs?: number;
  /** The samples are instantaneous values, not means of periods. */
  hasSpotReadings?: boolean;
  feeds: Feed[];
  fuels: SeriesFuels;
  read(context: ReadContext): Promise<Sample[]>;
  forecast?: ForecastSource;
}

/** For a publisher that states no limit. */
export const GENTLE_PACE = { requestGapMs: 2_000, refreshMs: 20 * 60_000 };

/** For a feed that gives only its latest values, or only today. */
export const SNAPSHOT_PACE = { ...GENTLE_PACE, refreshMs: 10 * 60_000 };

export const keyOf = (feed: Feed): string => feed.key ?? feed.countryCode;

/** The feed's zone, or else its country. */
export function getFeedGridId({ countryCode, zone }: Feed): GridId {
  return zone ? `${countryCode}/${zone}` : countryCode;
}

/** Whether the feed's figures go into the grid `id`. Those of a region go into its country too. */
export function servesGrid(feed: Feed, id: string): boolean {
  return id === getFeedGridId(feed) || (id === feed.countryCode && feed.region !== undefined);
}
