import type { Dataset } from '../../domain/dataset/dataset';
import { hasLiveGrid } from '../../domain/grid/coverage';
import { totalMwOf } from '../../domain/grid/fuels';
import { GRID_IDS, type GridId } from '../../domain/grid/grids';
import { getMeasuredUntilMs, isLate } from '../../domain/grid/staleness';
import { HOUR_MS } from '../../domain/grid/time';
import type { GridSnapshot } from '../../domain/grid/wire';
import {
  createReport,
  describeFailure,
  describeUnknown,
  NO_HISTORY,
  readFeed,
  type ValidatedReport,
} from './feed';
import { readForecast } from './forecast';
import { findAlarms } from './health';
import { createHttpRequester, type Fetch } from './http';
import { throttleRequests } from './pace';
import { DEFAULT_PROFILE } from './profile/profile';
import { buildSnapshot } from './snapshot/snapshot';
import { getFeedGridId, servesGrid, type Feed, type GridSource, type Requester } from './source';

interface FeedResult {
  feed: Feed;
  report: ValidatedReport;
  /** Empty for a healthy feed. */
  problem: string;
}

/** Counts the running hour, since that is all that one read of a latest-only feed can give. */
function buildPreview(id: GridId, reports: readonly ValidatedReport[]): GridSnapshot | null {
  return buildSnapshot(id, reports, DEFAULT_PROFILE.factors, Date.now() + HOUR_MS);
}

function formatRow(
  grid: string,
  source: string,
  age: string,
  totalMw: string,
  note: string,
): string {
  return `${grid.padEnd(14)}${source.padEnd(17)}${age.padStart(8)}${totalMw.padStart(10)}  ${note}`.trimEnd();
}

async function checkFeed(
  source: GridSource,
  feed: Feed,
  request: Requester,
  dataset: Dataset | null,
): Promise<FeedResult & { row: string }> {
  let history = NO_HISTORY;
  let failure: string | undefined;
  try {
    history = await readFeed(source, feed, request, Date.now);
  } catch (error) {
    failure = describeFailure(source, error);
  }
  const id = getFeedGridId(feed);
  const report = createReport({ source, feed, history }, dataset);
  const preview = buildPreview(id, [report]);
  const problem =
    failure ??
    describeUnknown(history.unknownSeries) ??
    findAlarms(history, report).at(0)?.message ??
    (preview ? '' : 'No complete hour');
  const [age, totalMw] = preview
    ? [
        `${Math.max(0, (Date.now() - getMeasuredUntilMs(preview)) / HOUR_MS).toFixed(1)} h`,
        totalMwOf(preview.mwByFuel).toFixed(0),
      ]
    : ['-', '-'];
  return { feed, report, problem, row: formatRow(id, source.id, age, totalMw, problem) };
}

/** Prints a row for each of the source's forecasts, and resolves with the number that failed. */
async function checkForecasts(
  source: GridSource,
  request: Requester,
  print: (line: string) => void,
): Promise<number> {
  if (!source.forecast) return 0;
  let failureCount = 0;
  for (const feed of source.forecast.feeds) {
    const problem = await readForecast(source.forecast, feed, request, Date.now).then(
      () => '',
      (error: unknown) => describeFailure(source, error),
    );
    print(formatRow(getFeedGridId(feed), source.id, 'forecast', '-', problem));
    if (problem) failureCount++;
  }
  return failureCount;
}

function summarizeResults(results: readonly FeedResult[]): string {
  const listReports = (id: GridId): ValidatedReport[] =>
    results.filter(({ feed }) => servesGrid(feed, id)).map(({ report }) => report);
  const isFresh = (id: GridId): boolean => {
    const preview = buildPreview(id, listReports(id));
    return preview !== null && !isLate(preview, Date.now());
  };
  const checkedIds = GRID_IDS.filter((id) => listReports(id).length > 0);
  const counts = Object.entries({
    countries: checkedIds.filter(hasLiveGrid),
    zones: checkedIds.filter((id) => !hasLiveGrid(id)),
  })
    .filter(([, ids]) => ids.length > 0)
    .map(([noun, ids]) => `${ids.filter(isFresh).length} of ${ids.length} ${noun}`);
  const errorCount = results.filter(({ problem }) => problem).length;
  return `Fresh: ${counts.join(', ')}. Errors: ${errorCount} of ${results.length} feeds.`;
}

/** Reads each feed once, within its source's limit, and stores nothing. True if none had a problem. */
export async function checkSources(
  sources: readonly GridSource[],
  dataset: Dataset | null,
  fetch: Fetch,
  print: (line: string) => void,
): Promise<boolean> {
  const results: FeedResult[] = [];
  let failedForecastCount = 0;
  print(formatRow('Grid', 'Source', 'Age', 'Total MW', 'Error'));
  await Promise.all(
    sources.map(async (source) => {
      const request = throttleRequests(createHttpRequester(fetch, source.timeoutMs), {
        gapMs: source.requestGapMs,
        now: Date.now,
      });
      for (const feed of source.feeds) {
        const { row, ...result } = await checkFeed(source, feed, request, dataset);
        print(row);
        results.push(result);
      }
      const failureCount = await checkForecasts(source, request, print);
      failedForecastCount += failureCount;
    }),
  );
  print(`\n${summarizeResults(results)}`);
  if (failedForecastCount > 0) print(`Failed forecasts: ${failedForecastCount}.`);
  return failedForecastCount === 0 && results.every(({ problem }) => !problem);
}
