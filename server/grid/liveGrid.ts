import { toInstant } from '../../domain/grid/time';
import type { Fetch } from './http';
import { openPoller, type FeedState } from './poller';
import { prepareReplies, type GridReplies, type NationalFacts } from './replies';
import type { Feed, GridSource } from './source';
import type { Log } from './store';

interface LiveGridOptions {
  dataDir: string;
  /** Of two that are equally fresh for a country, the earlier one is served. */
  sources: GridSource[];
  log: Log;
  /** The served dataset's countries: the same array until the dataset is replaced. */
  countries(): NationalFacts;
  fetch?: Fetch;
  now?(): number;
}

interface FeedHealth {
  source: string;
  countryCode: string;
  region: string | null;
  lastSuccessAt: string | null;
  error: string | null;
  unknownSeries: string[];
}

export interface LiveGrid extends GridReplies {
  /** Begins polling. Until then the stored history is served and nothing is called. */
  start(): void;
  /** Drops the requests under way, and resolves when the last write is done. */
  stop(): Promise<void>;
  health(): { polling: boolean; feeds: FeedHealth[] };
}

function healthOf({ source, feed, history, error }: FeedState): FeedHealth {
  return {
    source: source.id,
    countryCode: feed.countryCode,
    region: feed.region ?? null,
    lastSuccessAt: history.fetchedAtMs > 0 ? toInstant(history.fetchedAtMs) : null,
    error,
    unknownSeries: history.unknownSeries,
  };
}

/** Loads the sources' stored history. */
export async function openLiveGrid({
  dataDir,
  sources,
  log,
  countries,
  fetch = globalThis.fetch,
  now = Date.now,
}: LiveGridOptions): Promise<LiveGrid> {
  const onData = (feed: Feed): void => forget(feed.countryCode);
  const pollers = await Promise.all(
    sources.map((source) => openPoller(source, { dataDir, log, fetch, now, onData })),
  );
  const states = pollers.flatMap((poller) => poller.states);
  const { forget, ...replies } = prepareReplies(states, countries, now);
  let runs: { stopper: AbortController; done: Promise<void> }[] = [];

  return {
    ...replies,
    start() {
      if (runs.length > 0) return;
      runs = pollers.map((poller) => {
        const stopper = new AbortController();
        return { stopper, done: poller.run(stopper.signal) };
      });
    },
    async stop() {
      for (const { stopper } of runs) stopper.abort();
      await Promise.all(runs.map(({ done }) => done));
    },
    health: () => ({
      polling: runs.some(({ stopper }) => !stopper.signal.aborted),
      feeds: states.map(healthOf),
    }),
  };
}
