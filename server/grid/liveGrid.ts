import type { Dataset } from '../../domain/dataset/dataset';
import { describeHealth, type GridHealth } from './health';
import type { Fetch } from './http';
import { openPoller, type PollState, type PollStates } from './poller';
import { createResponseCache, type GridResponses, type ResponseCache } from './responses';
import type { GridSource } from './source';
import type { Log } from './store';

interface LiveGridOptions {
  dataDir: string;
  /** Of two that are equally fresh for a grid, the earlier one is served. */
  sources: GridSource[];
  log: Log;
  /** The served dataset: the same object until it is replaced. */
  getDataset(): Dataset | null;
  fetch?: Fetch;
  now?(): number;
}

export interface LiveGrid extends GridResponses {
  /** Begins polling. Until then the stored history is served and nothing is called. */
  start(): void;
  /** Drops the requests under way, and resolves when the last write is done. */
  stop(): Promise<void>;
  health(): GridHealth & { polling: boolean };
}

/** Loads the sources' stored history. */
export async function openLiveGrid({
  dataDir,
  sources,
  log,
  getDataset,
  fetch = globalThis.fetch,
  now = Date.now,
}: LiveGridOptions): Promise<LiveGrid> {
  let cache: ResponseCache | undefined;
  const onData = ({ feed }: PollState): void => cache?.invalidate(feed);
  const pollers = await Promise.all(
    sources.map((source) => openPoller(source, { dataDir, log, fetch, now, getDataset, onData })),
  );
  const states: PollStates = {
    feeds: pollers.flatMap(({ feeds }) => feeds),
    forecasts: pollers.flatMap(({ forecasts }) => forecasts),
  };
  let runs: { stopper: AbortController; done: Promise<void> }[] = [];

  function getCache(): ResponseCache {
    const dataset = getDataset();
    if (!cache || cache.dataset !== dataset) cache = createResponseCache(states, dataset, now);
    return cache;
  }

  return {
    getListBody: () => getCache().getListBody(),
    getSnapshotBody: (id) => getCache().getSnapshotBody(id),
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
      ...describeHealth(states, getCache().getReport),
    }),
  };
}
