import type { Dataset } from '../../domain/dataset/dataset';
import {
  createValidationContext,
  describeFailure,
  describeUnknown,
  readFeed,
  updateHistory,
  type History,
} from './feed';
import { readForecast, type StoredForecast } from './forecast';
import { createHttpRequester, type Fetch } from './http';
import { throttleRequests } from './pace';
import { runTasks, type Task } from './scheduler';
import {
  getFeedGridId,
  type Feed,
  type ForecastSource,
  type GridSource,
  type Requester,
} from './source';
import { createSourceStore, type Log } from './store';

export interface PollState {
  source: GridSource;
  feed: Feed;
  /** Why the last read failed, or null if it did not. */
  error: string | null;
}

export interface FeedState extends PollState {
  history: History;
}

export interface ForecastState extends PollState {
  forecastSource: ForecastSource;
  forecast: StoredForecast;
}

export interface PollStates {
  feeds: readonly FeedState[];
  forecasts: readonly ForecastState[];
}

interface PollerOptions {
  dataDir: string;
  log: Log;
  fetch: Fetch;
  now(): number;
  getDataset(): Dataset | null;
  onData(state: PollState): void;
}

/** Each source has a poller of its own, so that a slow or failing one holds up no other. */
interface Poller extends PollStates {
  run(stop: AbortSignal): Promise<void>;
}

export async function openPoller(
  source: GridSource,
  { dataDir, log, fetch, now, getDataset, onData }: PollerOptions,
): Promise<Poller> {
  const store = createSourceStore(dataDir, source, log);
  const initialHold = await store.readHold(now());
  const feeds: FeedState[] = [];
  const forecasts: ForecastState[] = [];
  for (const feed of source.feeds) {
    feeds.push({ source, feed, error: null, history: await store.readHistory(feed) });
  }
  if (source.forecast) {
    for (const feed of source.forecast.feeds) {
      const forecast = await store.readForecast(feed);
      forecasts.push({ source, feed, error: null, forecastSource: source.forecast, forecast });
    }
  }

  const logWarning = (feed: Feed, message: string): void =>
    log.warn(`${source.id} ${getFeedGridId(feed)}: ${message}`);

  async function pollFeed(state: FeedState, request: Requester): Promise<void> {
    const { feed } = state;
    const fresh = await readFeed(source, feed, request, now);
    const context = createValidationContext(source, feed, getDataset());
    const history = updateHistory(state.history, fresh, context);
    await store.writeHistory(feed, history);
    const unknown = describeUnknown(history.unknownSeries);
    const wasLogged = unknown === describeUnknown(state.history.unknownSeries);
    if (unknown && !wasLogged) logWarning(feed, unknown);
    state.history = history;
  }

  async function pollForecast(state: ForecastState, request: Requester): Promise<void> {
    const forecast = await readForecast(state.forecastSource, state.feed, request, now);
    await store.writeForecast(state.feed, forecast);
    state.forecast = forecast;
  }

  async function run(stop: AbortSignal): Promise<void> {
    const request = throttleRequests(createHttpRequester(fetch, source.timeoutMs, stop), {
      gapMs: source.requestGapMs,
      now,
      stop,
      initialHold,
      onHold: store.writeHold,
    });

    async function recordOutcome(
      state: PollState,
      poll: Promise<void>,
      logPrefix = '',
    ): Promise<boolean> {
      try {
        await poll;
        state.error = null;
        onData(state);
        return true;
      } catch (error) {
        if (stop.aborted) return false;
        state.error = describeFailure(source, error);
        logWarning(state.feed, logPrefix + state.error);
        return false;
      }
    }

    const feedTasks = feeds.map((state): Task => ({
      lastSuccessMs: state.history.fetchedAtMs,
      refreshMs: source.refreshMs,
      run: () => recordOutcome(state, pollFeed(state, request)),
    }));
    const forecastTasks = forecasts.map((state): Task => ({
      lastSuccessMs: state.forecast.fetchedAtMs,
      refreshMs: state.forecastSource.refreshMs,
      // Quick retries would use up the rate limit that the feeds need.
      retryMs: state.forecastSource.refreshMs / 2,
      run: () => recordOutcome(state, pollForecast(state, request), 'forecast: '),
    }));
    await store.sweep();
    await runTasks([...feedTasks, ...forecastTasks], now, stop);
  }

  return { feeds, forecasts, run };
}
