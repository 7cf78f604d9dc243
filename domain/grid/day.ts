import { GRID_FUELS, type GridFuel } from './fuels';
import { HOUR_MS, HOURS_PER_DAY } from './time';
import type { GridSnapshot } from './wire';

export type HourFigures = GridSnapshot['hours'][number];

/** A snapshot laid out hour by hour. */
export interface GridDay {
  /** Every hour, oldest first. One that is missing or incomplete has no figures. */
  hours: { startMs: number; figures: HourFigures | null }[];
  /** Each fuel that generated anything, with a value or null for every hour. */
  series: { fuel: GridFuel; mw: (number | null)[] }[];
  /** The complete hour with the least CO₂ per kWh. The later one wins a tie. */
  cleanest: HourFigures | null;
}

/** An incomplete hour is a gap for every fuel, since a part of it would pass for a fall in output. */
export function buildGridDay(snapshot: GridSnapshot): GridDay {
  const firstMs = Date.parse(snapshot.headlineHour) - (HOURS_PER_DAY - 1) * HOUR_MS;
  const startsMs = Array.from({ length: HOURS_PER_DAY }, (_, hour) => firstMs + hour * HOUR_MS);
  const complete = byStartMs(snapshot.hours);

  const series = GRID_FUELS.map((fuel) => {
    const points = byStartMs(snapshot.points.filter((point) => point.fuel === fuel));
    return {
      fuel,
      mw: startsMs.map((ms) => (complete.has(ms) ? (points.get(ms)?.mw ?? null) : null)),
    };
  });
  return {
    hours: startsMs.map((startMs) => ({ startMs, figures: complete.get(startMs) ?? null })),
    series: series.filter(({ mw }) => mw.some(Boolean)),
    cleanest: findCleanestHour(snapshot.hours),
  };
}

export function findCleanestHour(hours: readonly HourFigures[]): HourFigures | null {
  return hours.reduce<HourFigures | null>(
    (best, hour) =>
      best && best.carbonIntensityGPerKwh < hour.carbonIntensityGPerKwh ? best : hour,
    null,
  );
}

function byStartMs<Entry extends { period: string }>(entries: Entry[]): Map<number, Entry> {
  return new Map(entries.map((entry) => [Date.parse(entry.period), entry]));
}
