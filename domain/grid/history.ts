import { findCleanestHour, type GridDay, type HourFigures } from './day';
import { GRID_FUELS } from './fuels';
import { HOUR_MS, hourOf, HOURS_PER_DAY, toInstant } from './time';
import type { GridWeek, HourlyFigures } from './wire';

/** The figures of the hour that starts at `startMs`, or null for a gap or an hour out of range. */
export function getHourFigures(hourly: HourlyFigures | null, startMs: number): HourFigures | null {
  if (!hourly) return null;
  const index = (startMs - Date.parse(hourly.firstHour)) / HOUR_MS;
  const carbonIntensityGPerKwh = hourly.carbonIntensityGPerKwh[index] ?? null;
  const renewablePct = hourly.renewablePct[index] ?? null;
  if (carbonIntensityGPerKwh === null || renewablePct === null) return null;
  return { period: toInstant(startMs), carbonIntensityGPerKwh, renewablePct };
}

/** The starts of the 24 hours that ended last, oldest first: the positions of a time slider. */
export function listRecentHourStartsMs(nowMs: number): number[] {
  const firstMs = hourOf(nowMs) - HOURS_PER_DAY * HOUR_MS;
  return Array.from({ length: HOURS_PER_DAY }, (_, index) => firstMs + index * HOUR_MS);
}

/** A week in the layout of `buildGridDay`, so that one chart can draw either. */
export function layOutWeek(week: GridWeek): GridDay {
  const firstMs = Date.parse(week.firstHour);
  const hours = week.carbonIntensityGPerKwh.map((_, index) => {
    const startMs = firstMs + index * HOUR_MS;
    return { startMs, figures: getHourFigures(week, startMs) };
  });
  const series = GRID_FUELS.map((fuel) => ({ fuel, mw: week.mwByFuel[fuel] ?? [] }));
  return {
    hours,
    series: series.filter(({ mw }) => mw.some(Boolean)),
    cleanest: findCleanestHour(hours.flatMap(({ figures }) => figures ?? [])),
  };
}
