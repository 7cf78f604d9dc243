import { groupBy } from '../../dataset/util/collections';

/** Why data is not served. docs/live-grid.md has the rule behind each reason. */
export const DROP_REASONS = [
  'unreadable',
  'over_capacity',
  'frozen',
  'partial_hour',
  'missing_series',
  'missing_fuel',
  'below_minimum',
  'abrupt_change',
] as const;

export type DropReason = (typeof DROP_REASONS)[number];

export interface Violation {
  reason: DropReason;
  /** The series or fuels at fault, or null for all of them. */
  series: string | null;
}

/** One dropped sample, reading or hour. */
export interface Drop extends Violation {
  timeMs: number;
}

export interface DropSummary extends Violation {
  count: number;
  latestMs: number;
}

/** Bounds the size of `/health` and of a history file, whatever a feed sends. */
const MAX_SUMMARY_COUNT = 20;

/** One summary for each reason and series, newest first. */
export function summarizeDrops(drops: readonly Drop[]): DropSummary[] {
  return [...groupBy(drops, ({ reason, series }) => `${reason} ${series}`).values()]
    .map((group) => ({
      reason: group[0].reason,
      series: group[0].series,
      count: group.length,
      latestMs: group.reduce((latestMs, { timeMs }) => Math.max(latestMs, timeMs), 0),
    }))
    .sort((a, b) => b.latestMs - a.latestMs)
    .slice(0, MAX_SUMMARY_COUNT);
}
