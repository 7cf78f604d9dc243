import type { GridHour } from '../ingest/hours';
import { addRegions, selectTimelyRegions } from './regions';

/** What one feed has reported about a grid. It has no hours before its first success. */
export interface FeedReport {
  source: string;
  credit: string;
  caveats: string[];
  notice?: string;
  /** Feeds that name a region add up. Each of the others stands for the whole area. */
  region?: string;
  fetchedAtMs: number;
  hasLargeUnknownSeries: boolean;
  /** The hours that passed validation, oldest first. */
  hours: GridHour[];
}

interface FeedSelection {
  used: FeedReport[];
  regionsLeftOut: string[];
  /** Oldest first, and not empty. */
  hours: GridHour[];
}

const getLatestStartMs = ({ hours }: FeedSelection): number => hours[hours.length - 1].startMs;

/** The feed, or sum of regions, with the latest hour. The earlier of `reports` wins a tie. */
export function selectFreshest(reports: readonly FeedReport[]): FeedSelection | undefined {
  const alternatives = [
    ...reports.filter(({ region }) => !region).map((report) => [report]),
    reports.filter(({ region }) => region),
  ];
  const selections = alternatives.map((parts) => {
    const used = selectTimelyRegions(parts);
    const regionsLeftOut = parts.flatMap((part) =>
      used.includes(part) ? [] : (part.region ?? []),
    );
    return { used, regionsLeftOut, hours: addRegions(used) };
  });
  return selections
    .filter(({ hours }) => hours.length > 0)
    .sort((a, b) => getLatestStartMs(b) - getLatestStartMs(a))[0];
}
