import type { GridCountryCode } from '../../domain/grid/coverage';
import type { Sample, SeriesFuels } from './ingest/readings';
import type { Reply } from './reply';

/** Resolves with a successful reply and rejects with anything else. */
export type Requester = (url: string, init?: RequestInit) => Promise<Reply>;

/** One country, or one region of it, at one source. */
export interface Feed {
  countryCode: GridCountryCode;
  /** Set where the country is the sum of several feeds. */
  region?: string;
  /** What the source calls this feed, where it has several. */
  key?: string;
  /** A known weakness, as a sentence for users. */
  caveat?: string;
}

export interface ReadContext {
  request: Requester;
  nowMs: number;
  /** The feed's `key`, or else its country code. */
  key: string;
  /** That of the feed's country. */
  timeZone: string;
}

/** A publisher's service: what to request, and how to turn the replies into samples. */
export interface GridSource {
  /** Names its folder of history, and selects it in `grid:check`. */
  id: string;
  name: string;
  credit: string;
  /** A label that the app shows with every figure. */
  notice?: string;
  /** Struck from every error message. */
  secret?: string;
  /** The least time from the end of one request to the start of the next. */
  requestGapMs: number;
  /** How long a feed rests after a success. */
  refreshMs: number;
  feeds: Feed[];
  fuels: SeriesFuels;
  read(context: ReadContext): Promise<Sample[]>;
}

/** For a publisher that states no limit. */
export const GENTLE_PACE = { requestGapMs: 2_000, refreshMs: 20 * 60_000 };

/** For a feed that forgets: it gives only its latest value, or only today. */
export const SNAPSHOT_PACE = { ...GENTLE_PACE, refreshMs: 10 * 60_000 };

export const keyOf = (feed: Feed): string => feed.key ?? feed.countryCode;
