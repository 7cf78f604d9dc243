import { GRID_COUNTRIES, type GridCountryCode } from '../../../domain/grid/coverage';
import { fuelsOf, type GridFuel, type GridMix } from '../../../domain/grid/fuels';
import { staleReason } from '../../../domain/grid/staleness';
import { DAY_MS, HOUR_MS, toInstant } from '../../../domain/grid/time';
import {
  gridHeadlineSchema,
  type GridListEntry,
  type GridSnapshot,
} from '../../../domain/grid/wire';
import { carbonIntensityOf, renewablePctOf, unknownPctOf } from './figures';
import { latestComplete, toMix, type GridHour } from './hours';
import { addRegions, timelyRegions } from './regions';

/** What one feed has reported about a country. It has no hours before its first success. */
export interface FeedReport {
  source: string;
  credit: string;
  caveats: string[];
  notice?: string;
  /** Feeds that name a region add up. Each of the others stands for the whole area. */
  region?: string;
  fetchedAtMs: number;
  hours: GridHour[];
}

interface Candidate {
  used: FeedReport[];
  leftOut: FeedReport[];
  hours: GridHour[];
  headline: GridHour;
}

const round = (value: number): number => Math.round(value * 100) / 100;

const roundedFuelsOf = (mix: GridMix): { fuel: GridFuel; mw: number }[] =>
  fuelsOf(mix).map(({ fuel, mw }) => ({ fuel, mw: round(mw) }));

const joinDistinct = (texts: string[], separator: string): string =>
  [...new Set(texts)].join(separator);

function describeCountry(countryCode: GridCountryCode): Omit<GridListEntry, 'headline'> {
  const { name, timeZone, area = null } = GRID_COUNTRIES[countryCode];
  return { countryCode, countryName: name, timeZone, area };
}

/** The account of the country with the latest complete hour. The earlier feed wins a tie. */
function freshestOf(reports: FeedReport[]): Candidate | undefined {
  const accounts = [
    ...reports.filter(({ region }) => !region).map((report) => [report]),
    reports.filter(({ region }) => region),
  ];
  const candidates = accounts.flatMap((parts): Candidate[] => {
    const used = timelyRegions(parts);
    const leftOut = parts.filter((part) => !used.includes(part));
    const hours = addRegions(used);
    const headline = latestComplete(hours);
    return headline ? [{ used, leftOut, hours, headline }] : [];
  });
  return candidates.sort((a, b) => b.headline.startMs - a.headline.startMs)[0];
}

/** A country's last day as of `nowMs`, or null while no complete hour has ended. */
export function buildSnapshot(
  countryCode: GridCountryCode,
  reports: readonly FeedReport[],
  thermalGPerKwh: number,
  nowMs: number,
): GridSnapshot | null {
  const hasEnded = ({ startMs }: GridHour): boolean => startMs + HOUR_MS <= nowMs;
  const freshest = freshestOf(
    reports.map((report) => ({ ...report, hours: report.hours.filter(hasEnded) })),
  );
  if (!freshest) return null;

  const { used, leftOut, headline } = freshest;
  const day = freshest.hours.filter(
    ({ startMs }) => startMs > headline.startMs - DAY_MS && startMs <= headline.startMs,
  );
  const figuresOf = ({ startMs, mix }: GridHour): GridSnapshot['hours'][number] => ({
    period: toInstant(startMs),
    carbonIntensityGPerKwh: round(carbonIntensityOf(mix, thermalGPerKwh)),
    renewablePct: round(renewablePctOf(mix)),
  });
  const { period: headlineHour, ...figures } = figuresOf(headline);

  return {
    ...describeCountry(countryCode),
    fetchedAt: toInstant(Math.max(...used.map(({ fetchedAtMs }) => fetchedAtMs))),
    headlineHour,
    ...figures,
    unknownPct: round(unknownPctOf(headline.mix)),
    mwByFuel: toMix(roundedFuelsOf(headline.mix)),
    stale: staleReason(headlineHour, nowMs) !== null,
    thermalGPerKwh: day.some(({ mix }) => mix.thermal) ? round(thermalGPerKwh) : null,
    regionsLeftOut: leftOut.flatMap(({ region }) => region ?? []),
    source: joinDistinct(
      used.map(({ source }) => source),
      ' and ',
    ),
    credit: joinDistinct(
      used.map(({ credit }) => credit),
      '; ',
    ),
    caveat:
      joinDistinct(
        used.flatMap(({ caveats }) => caveats),
        ' ',
      ) || null,
    notice: used[0].notice ?? null,
    hours: day.filter(({ isComplete }) => isComplete).map(figuresOf),
    points: day.flatMap(({ startMs, mix }) => {
      const period = toInstant(startMs);
      return roundedFuelsOf(mix).map((point) => ({ period, ...point }));
    }),
  };
}

export function toListEntry(
  countryCode: GridCountryCode,
  snapshot: GridSnapshot | null,
): GridListEntry {
  // Parsing keeps the headline's own fields and drops the rest.
  return {
    ...describeCountry(countryCode),
    headline: snapshot && gridHeadlineSchema.parse(snapshot),
  };
}
