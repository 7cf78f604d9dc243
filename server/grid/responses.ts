import type { Dataset } from '../../domain/dataset/dataset';
import { getCountryCode, GRID_IDS, type GridId } from '../../domain/grid/grids';
import { getFreshUntilMs } from '../../domain/grid/staleness';
import { HOUR_MS, hourOf, HOURS_PER_DAY } from '../../domain/grid/time';
import type { GridList, GridListEntry, GridSnapshot } from '../../domain/grid/wire';
import { oncePer } from '../../domain/util/memo';
import { createReport, type History, type ValidatedReport } from './feed';
import { buildForecast } from './forecast';
import type { FeedState, PollStates } from './poller';
import { computeGridProfile } from './profile/profile';
import { buildSnapshot, toListEntry } from './snapshot/snapshot';
import { servesGrid, type Feed } from './source';

/** The bodies of the grid routes, ready to send. */
export interface GridResponses {
  getListBody(): Buffer;
  /** Null while the grid has no valid hour. */
  getSnapshotBody(id: GridId): Buffer | null;
}

export interface ResponseCache extends GridResponses {
  dataset: Dataset | null;
  getReport(state: FeedState): ValidatedReport;
  /** Call when `feed` has new data. */
  invalidate(feed: Feed): void;
}

/** The inclusive period in which a cached value is current. A clock can be set back before it. */
interface Validity {
  fromMs: number;
  untilMs: number;
}

interface CachedGrid extends Validity {
  entry: GridListEntry;
  /** Builds the body on first use, since the list needs only a day of each grid's week. */
  getBody(): Buffer | null;
}

const isValid = ({ fromMs, untilMs }: Validity, nowMs: number): boolean =>
  fromMs <= nowMs && nowMs <= untilMs;

const toBody = (response: GridSnapshot | GridList): Buffer => Buffer.from(JSON.stringify(response));

/** Caches each body until its feeds change, the hour ends or its figures go stale. */
export function createResponseCache(
  { feeds, forecasts }: PollStates,
  dataset: Dataset | null,
  now: () => number,
): ResponseCache {
  const grids = new Map<GridId, CachedGrid>();
  let list: (Validity & { body: Buffer }) | undefined;

  const getReporter = oncePer((state: FeedState) =>
    oncePer((history: History) => createReport({ ...state, history }, dataset)),
  );
  const getReport = (state: FeedState): ValidatedReport => getReporter(state)(state.history);

  function buildGrid(id: GridId, nowMs: number): CachedGrid {
    const reports = feeds.filter(({ feed }) => servesGrid(feed, id)).map(getReport);
    const { factors } = computeGridProfile(dataset, getCountryCode(id));

    function buildBody(): Buffer | null {
      const snapshot = buildSnapshot(id, reports, factors, nowMs);
      const state = forecasts.find(({ feed }) => servesGrid(feed, id));
      const forecast = state ? buildForecast(state.forecastSource, state.forecast, nowMs) : null;
      return snapshot && toBody({ ...snapshot, forecast });
    }

    const lastDay = buildSnapshot(id, reports, factors, nowMs, HOURS_PER_DAY);
    const freshUntilMs = lastDay && !lastDay.stale ? getFreshUntilMs(lastDay) : Infinity;
    let body: Buffer | null = null;
    return {
      entry: toListEntry(id, lastDay),
      getBody: () => lastDay && (body ??= buildBody()),
      fromMs: nowMs,
      untilMs: Math.min(hourOf(nowMs) + HOUR_MS - 1, freshUntilMs),
    };
  }

  function getGrid(id: GridId, nowMs: number): CachedGrid {
    const cached = grids.get(id);
    if (cached && isValid(cached, nowMs)) return cached;
    const grid = buildGrid(id, nowMs);
    grids.set(id, grid);
    return grid;
  }

  function buildList(nowMs: number): Validity & { body: Buffer } {
    const allGrids = GRID_IDS.map((id) => getGrid(id, nowMs));
    const entries = allGrids.map(({ entry }) => entry);
    const body = toBody({
      countries: entries.filter(({ zone }) => zone === null),
      zones: entries.filter(({ zone }) => zone !== null),
      notice: feeds.find(({ source }) => source.notice)?.source.notice ?? null,
    });
    return { body, fromMs: nowMs, untilMs: Math.min(...allGrids.map(({ untilMs }) => untilMs)) };
  }

  return {
    dataset,
    getReport,
    getListBody() {
      const nowMs = now();
      if (!list || !isValid(list, nowMs)) list = buildList(nowMs);
      return list.body;
    },
    getSnapshotBody: (id) => getGrid(id, now()).getBody(),
    invalidate(feed) {
      for (const id of grids.keys()) if (servesGrid(feed, id)) grids.delete(id);
      list = undefined;
    },
  };
}
