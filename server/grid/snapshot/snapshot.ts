import { narrowArea } from '../../../domain/grid/area';
import { listMixFuels, type GridFuel, type GridMix } from '../../../domain/grid/fuels';
import { describeGrid, type GridId } from '../../../domain/grid/grids';
import { isLate } from '../../../domain/grid/staleness';
import { HOUR_MS, HOURS_PER_DAY, HOURS_PER_WEEK, toInstant } from '../../../domain/grid/time';
import {
  gridHeadlineSchema,
  type GridListEntry,
  type GridSnapshot,
} from '../../../domain/grid/wire';
import { toMix, type GridHour } from '../ingest/hours';
import type { EmissionFactors } from '../profile/emissionFactors';
import { computeFigures, roundFigure } from './figures';
import { selectFreshest, type FeedReport } from './selection';
import { findUsualCleanestHours } from './usualHours';
import { encodeWeek, sliceLastDay } from './week';

const listRoundedFuels = (mix: GridMix): { fuel: GridFuel; mw: number }[] =>
  listMixFuels(mix).map(({ fuel, mw }) => ({ fuel, mw: roundFigure(mw) }));

/** Those of `hours` within the span of `hourCount` hours that ends with the last. */
function takeLastHours<Hour extends GridHour>(hours: Hour[], hourCount: number): Hour[] {
  const limitMs = hours[hours.length - 1].startMs - hourCount * HOUR_MS;
  return hours.filter(({ startMs }) => startMs > limitMs);
}

function describeSources(
  reports: readonly FeedReport[],
): Pick<GridSnapshot, 'source' | 'credit' | 'caveat' | 'notice'> {
  const listDistinct = (field: 'source' | 'credit' | 'caveats'): string[] => [
    ...new Set(reports.flatMap((report) => report[field])),
  ];
  return {
    source: listDistinct('source').join(' and '),
    credit: listDistinct('credit').join('; '),
    caveat: listDistinct('caveats').join(' ') || null,
    notice: reports[0].notice ?? null,
  };
}

/** A grid's last `hourCount` hours, without a forecast. Null while no valid hour has ended. */
export function buildSnapshot(
  id: GridId,
  reports: readonly FeedReport[],
  factors: EmissionFactors,
  nowMs: number,
  hourCount = HOURS_PER_WEEK,
): GridSnapshot | null {
  const hasEnded = ({ startMs }: GridHour): boolean => startMs + HOUR_MS <= nowMs;
  const selection = selectFreshest(
    reports.map((report) => ({ ...report, hours: report.hours.filter(hasEnded) })),
  );
  if (!selection) return null;

  const { used, regionsLeftOut } = selection;
  const grid = describeGrid(id);
  const week = takeLastHours(selection.hours, hourCount).map((hour) => ({
    ...hour,
    ...computeFigures(hour.mix, factors),
  }));
  const day = takeLastHours(week, HOURS_PER_DAY);
  const { startMs, measuredUntilMs, mix, ...figures } = day[day.length - 1];
  const times = { headlineHour: toInstant(startMs), measuredUntil: toInstant(measuredUntilMs) };
  const points = day.flatMap((hour) => {
    const period = toInstant(hour.startMs);
    return listRoundedFuels(hour.mix).map(({ fuel, mw }) => ({ period, fuel, mw }));
  });

  return {
    ...grid,
    area: narrowArea(grid.area, regionsLeftOut),
    fetchedAt: toInstant(Math.min(nowMs, Math.max(...used.map(({ fetchedAtMs }) => fetchedAtMs)))),
    ...times,
    ...figures,
    hasLargeUnknownSeries: used.some((report) => report.hasLargeUnknownSeries),
    mwByFuel: toMix(listRoundedFuels(mix)),
    stale: isLate(times, nowMs),
    regionsLeftOut,
    emissionFactorsGPerKwh: Object.fromEntries(
      points.map(({ fuel }) => [fuel, roundFigure(factors[fuel])]),
    ),
    thermalGPerKwh: day.some((hour) => hour.mix.thermal) ? roundFigure(factors.thermal) : null,
    ...describeSources(used),
    hours: day.map((hour) => ({
      period: toInstant(hour.startMs),
      carbonIntensityGPerKwh: hour.carbonIntensityGPerKwh,
      renewablePct: hour.renewablePct,
    })),
    points,
    week: encodeWeek(week),
    usualCleanestHours: findUsualCleanestHours(week, grid.timeZone),
    forecast: null,
  };
}

export function toListEntry(id: GridId, snapshot: GridSnapshot | null): GridListEntry {
  if (!snapshot) return { ...describeGrid(id), headline: null, day: null };
  return {
    ...describeGrid(id),
    area: snapshot.area,
    // Parsing keeps the headline's own fields and drops the rest.
    headline: gridHeadlineSchema.parse(snapshot),
    day: snapshot.week && sliceLastDay(snapshot.week),
    source: snapshot.source,
    credit: snapshot.credit,
  };
}
