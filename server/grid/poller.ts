import { MINUTE_MS } from '../../domain/grid/time';
import { describeFailure, describeUnknown, readFeed, reportOf, type History } from './feed';
import { httpRequester, type Fetch } from './http';
import type { FeedReport } from './ingest/snapshot';
import { paced, sleep } from './pace';
import type { Feed, GridSource, Requester } from './source';
import { sourceStore, type Log } from './store';

const FIRST_BACK_OFF_MS = 2 * MINUTE_MS;

/** Short enough that a feed with no past of its own misses no whole hour once it is back. */
const MAX_BACK_OFF_MS = 30 * MINUTE_MS;

export interface FeedState {
  source: GridSource;
  feed: Feed;
  history: History;
  report: FeedReport;
  /** Why the last read failed, or null if it did not. */
  error: string | null;
  failuresInARow: number;
  dueAtMs: number;
}

interface PollerOptions {
  dataDir: string;
  log: Log;
  fetch: Fetch;
  now(): number;
  onData(feed: Feed): void;
}

/** Each source has a poller of its own, so that a slow or failing one holds up no other. */
interface Poller {
  states: FeedState[];
  /** Reads the source's feeds one at a time, the longest overdue first, until `stop` fires. */
  run(stop: AbortSignal): Promise<void>;
}

export async function openPoller(
  source: GridSource,
  { dataDir, log, fetch, now, onData }: PollerOptions,
): Promise<Poller> {
  const store = sourceStore(dataDir, source, log);
  const heldUntilMs = await store.readHold();
  const states = await Promise.all(
    source.feeds.map(async (feed): Promise<FeedState> => {
      const history = await store.readHistory(feed);
      const report = reportOf(source, feed, history);
      const dueAtMs = Math.min(history.fetchedAtMs, now()) + source.refreshMs;
      return { source, feed, history, report, error: null, failuresInARow: 0, dueAtMs };
    }),
  );

  async function poll(state: FeedState, request: Requester, stop: AbortSignal): Promise<void> {
    const { feed } = state;
    const warn = (text: string): void => log.warn(`${source.id} ${feed.countryCode}: ${text}`);
    try {
      const history = await readFeed(source, feed, request, now, state.history);
      await store.writeHistory(feed, history);
      const unknown = describeUnknown(history.unknownSeries);
      if (unknown && unknown !== describeUnknown(state.history.unknownSeries)) warn(unknown);
      state.history = history;
      state.report = reportOf(source, feed, history);
      state.error = null;
      state.failuresInARow = 0;
      state.dueAtMs = now() + source.refreshMs;
      onData(feed);
    } catch (error) {
      if (stop.aborted) return;
      state.error = describeFailure(source, error);
      state.dueAtMs =
        now() + Math.min(FIRST_BACK_OFF_MS * 2 ** state.failuresInARow, MAX_BACK_OFF_MS);
      state.failuresInARow++;
      warn(state.error);
    }
  }

  async function run(stop: AbortSignal): Promise<void> {
    await store.sweep();
    const pace = { gapMs: source.requestGapMs, now, stop, heldUntilMs, onHold: store.writeHold };
    const request = paced(httpRequester(fetch, stop), pace);
    while (states.length > 0) {
      const next = states.reduce((first, state) => (state.dueAtMs < first.dueAtMs ? state : first));
      await sleep(next.dueAtMs - now(), stop);
      if (stop.aborted) return;
      await poll(next, request, stop);
    }
  }

  return { states, run };
}
