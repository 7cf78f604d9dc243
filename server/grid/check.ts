import { readFile } from 'node:fs/promises';
import { GRID_COUNTRY_CODES, hasLiveGrid } from '../../domain/grid/coverage';
import { totalMwOf } from '../../domain/grid/fuels';
import { staleReason } from '../../domain/grid/staleness';
import { HOUR_MS, toInstant } from '../../domain/grid/time';
import type { GridSnapshot } from '../../domain/grid/wire';
import { describeFailure, describeUnknown, NO_HISTORY, readFeed, reportOf } from './feed';
import { httpRequester, type Fetch } from './http';
import { paced } from './pace';
import { snapshotOf, type NationalFacts, type ReportedFeed } from './replies';
import type { Feed, GridSource, Requester } from './source';

/** The sources cut down to the named countries and source. Naming none keeps all. */
export function selectSources(
  sources: readonly GridSource[],
  countries: readonly string[],
  sourceId: string | undefined,
): GridSource[] {
  const codes = countries.map((code) => code.toUpperCase());
  const uncovered = codes.find((code) => !hasLiveGrid(code));
  if (uncovered !== undefined) {
    throw new Error(`"${uncovered}" is not covered. Use one of: ${GRID_COUNTRY_CODES.join(' ')}`);
  }
  const isChosen = (feed: Feed): boolean => codes.length === 0 || codes.includes(feed.countryCode);
  const covering = sources
    .map((source) => ({ ...source, feeds: source.feeds.filter(isChosen) }))
    .filter(({ feeds }) => feeds.length > 0);
  const chosen = covering.filter(({ id }) => id === (sourceId?.toLowerCase() ?? id));
  if (chosen.length === 0) {
    throw new Error(
      `--source must be ${covering.map(({ id }) => id).join(' or ')}, not "${sourceId}"`,
    );
  }
  return chosen;
}

/** Answers a source's requests for one country with saved replies, in order, and calls nothing. */
export async function snapshotFromFiles(
  source: GridSource,
  files: readonly string[],
  countries: NationalFacts,
  nowMs: number,
): Promise<GridSnapshot> {
  const unread = [...files];
  const request: Requester = async (url) => {
    const file = unread.shift();
    if (!file) throw new Error(`Give one --file for each request. None is left for ${url}`);
    return { headers: new Headers(), bytes: await readFile(file) };
  };
  const feeds: ReportedFeed[] = [];
  for (const feed of source.feeds) {
    const history = await readFeed(source, feed, request, () => nowMs);
    feeds.push({ feed, report: reportOf(source, feed, history) });
  }
  if (unread.length > 0) throw new Error(`${source.id} makes no request for ${unread.join(', ')}`);

  const snapshot = snapshotOf(source.feeds[0].countryCode, feeds, countries, nowMs);
  if (!snapshot) throw new Error(`No data: no complete hour had ended by ${toInstant(nowMs)}`);
  return snapshot;
}

/** Counts the running hour, since that is all that one read of a latest-only feed can give. */
function previewOf(feed: Feed, feeds: readonly ReportedFeed[]): GridSnapshot | null {
  return snapshotOf(feed.countryCode, feeds, [], Date.now() + HOUR_MS);
}

function rowOf(
  country: string,
  source: string,
  age: string,
  totalMw: string,
  note: string,
): string {
  return `${country.padEnd(9)}${source.padEnd(17)}${age.padStart(8)}${totalMw.padStart(10)}  ${note}`.trimEnd();
}

async function tryFeed(
  source: GridSource,
  feed: Feed,
  request: Requester,
): Promise<ReportedFeed & { row: string; isGood: boolean }> {
  let history = NO_HISTORY;
  let failure: string | undefined;
  try {
    history = await readFeed(source, feed, request, Date.now);
  } catch (error) {
    failure = describeFailure(source, error);
  }
  const report = reportOf(source, feed, history);
  const preview = previewOf(feed, [{ feed, report }]);
  const problem =
    failure ?? describeUnknown(history.unknownSeries) ?? (preview ? '' : 'No complete hour');
  const [age, totalMw] = preview
    ? [
        `${Math.max(0, (Date.now() - Date.parse(preview.headlineHour)) / HOUR_MS - 1).toFixed(1)} h`,
        totalMwOf(preview.mwByFuel).toFixed(0),
      ]
    : ['-', '-'];
  return {
    feed,
    report,
    row: rowOf(feed.countryCode, source.id, age, totalMw, problem),
    isGood: !problem,
  };
}

/** Reads each feed once, within its source's limit, and stores nothing. True if none had a problem. */
export async function checkSources(
  sources: readonly GridSource[],
  fetch: Fetch,
  print: (line: string) => void,
): Promise<boolean> {
  const tried: (ReportedFeed & { isGood: boolean })[] = [];
  print(rowOf('Country', 'Source', 'Age', 'Total MW', 'Error'));
  await Promise.all(
    sources.map(async (source) => {
      const request = paced(httpRequester(fetch), { gapMs: source.requestGapMs, now: Date.now });
      for (const feed of source.feeds) {
        const { row, ...result } = await tryFeed(source, feed, request);
        print(row);
        tried.push(result);
      }
    }),
  );

  const previews = new Map(tried.map(({ feed }) => [feed.countryCode, previewOf(feed, tried)]));
  const fresh = [...previews.values()].filter(
    (preview) => preview && !staleReason(preview.headlineHour, Date.now()),
  );
  const failed = tried.filter(({ isGood }) => !isGood);
  print(
    `\nFresh: ${fresh.length} of ${previews.size} countries. Errors: ${failed.length} of ${tried.length} feeds.`,
  );
  return failed.length === 0;
}
