import { formatCount, formatDate, formatPct } from '../format/format';
import { narrowArea } from './area';
import { listMixFuels, totalMwOf, type GridFuel } from './fuels';
import { getMeasuredUntilMs, isLate, type StaleReason } from './staleness';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from './time';
import type { GridHeadline } from './wire';

/** From this share on, fuel that the source does not name can move the intensity noticeably. */
const LARGE_UNKNOWN_PCT = 10;

/** A device may be this far behind the server without its clock being wrong. */
const CLOCK_DRIFT_MS = 5 * MINUTE_MS;

const STALE_LABELS: Record<StaleReason, string> = {
  refresh_failed: 'Stale: refresh failed',
  late: 'Stale: over 3 hours old',
};

/** What the server already found stale stays so, whatever the device's clock says. */
export function staleReasonOnDevice(
  headline: GridHeadline,
  nowMs: number,
  lastRefreshFailed: boolean,
): StaleReason | null {
  if (lastRefreshFailed) return 'refresh_failed';
  return headline.stale || isLate(headline, nowMs) ? 'late' : null;
}

/** A short label for each reason to read the headline's figures with care. */
export function listCautions(
  headline: GridHeadline,
  nowMs: number,
  lastRefreshFailed: boolean,
): string[] {
  const { unknownPct, hasLargeUnknownSeries } = headline;
  const staleReason = staleReasonOnDevice(headline, nowMs, lastRefreshFailed);
  const cautions = staleReason ? [STALE_LABELS[staleReason]] : [];
  if (unknownPct >= LARGE_UNKNOWN_PCT) cautions.push(`${formatPct(unknownPct)} unknown fuel`);
  if (hasLargeUnknownSeries) cautions.push('Output may be missing');
  return cautions;
}

/** The age of the newest data, such as "25 min ago". A clock that is set back gets the date. */
export function formatAge(headline: GridHeadline, nowMs: number): string {
  const endMs = getMeasuredUntilMs(headline);
  if (nowMs < Date.parse(headline.fetchedAt) - CLOCK_DRIFT_MS) return formatDate(toInstant(endMs));

  const ageMs = nowMs - endMs;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

/** The part of the country that the figures cover, or null if they cover all of it. */
export function describeArea(area: string | null, { regionsLeftOut }: GridHeadline): string | null {
  const coveredArea = narrowArea(area, regionsLeftOut);
  const parts = [
    coveredArea && `${coveredArea} only`,
    regionsLeftOut.length > 0 && `Without ${regionsLeftOut.join(', ')} (no recent data)`,
  ];
  return parts.filter(Boolean).join('. ') || null;
}

/** The fuels that are generating, largest first. */
export function sharesOf({
  mwByFuel,
}: GridHeadline): { fuel: GridFuel; mw: number; pct: number }[] {
  const totalMw = totalMwOf(mwByFuel);
  return listMixFuels(mwByFuel)
    .filter(({ mw }) => mw > 0)
    .map(({ fuel, mw }) => ({ fuel, mw, pct: (100 * mw) / totalMw }))
    .sort((a, b) => b.mw - a.mw);
}
