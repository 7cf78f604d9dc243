import { formatIntensity } from '../format/energy';
import { formatNumber } from '../format/format';
import { sumOf } from '../util/sum';
import { HOUR_MS, MINUTE_MS } from './time';
import type { GridForecast, GridSnapshot, UsualHours } from './wire';

export const BEST_WINDOW_HOURS = 3;

/** Usual hours must beat the day's mean by both margins to be worth recommending. */
const MIN_SAVING_FRACTION = 0.05;
const MIN_SAVING_G_PER_KWH = 3;

interface MeasureProfile {
  label: string;
  windowLabel: string;
  unit: string;
  format(value: number): string;
  isHigherBetter: boolean;
  /** How the measure differs from the app's own figures. */
  note: string;
}

export const FORECAST_MEASURES: Record<GridForecast['measure'], MeasureProfile> = {
  carbon_intensity: {
    label: 'Carbon intensity forecast',
    windowLabel: 'Lowest-carbon hours ahead',
    unit: 'g/kWh',
    format: formatIntensity,
    isHigherBetter: false,
    note: 'The operator uses its own method, so its figures differ from ours.',
  },
  renewable_share_of_load: {
    label: 'Renewable share forecast',
    windowLabel: 'Most renewable hours ahead',
    unit: '% of demand',
    format: (pct) => `${formatNumber(pct)}%`,
    isHigherBetter: true,
    note: 'Renewable output as a share of demand, not carbon. It can pass 100%.',
  },
};

export interface ForecastWindow {
  startMs: number;
  endMs: number;
  /** In the unit of the forecast's measure. */
  meanValue: number;
}

/** The best three hours without a gap that start at or after `nowMs`. The earliest wins a tie. */
export function findBestWindow(forecast: GridForecast, nowMs: number): ForecastWindow | null {
  const stepMs = forecast.stepMinutes * MINUTE_MS;
  const pointCount = Math.ceil((BEST_WINDOW_HOURS * HOUR_MS) / stepMs);
  const sign = FORECAST_MEASURES[forecast.measure].isHigherBetter ? 1 : -1;
  const points = forecast.points
    .map(({ period, value }) => ({ startMs: Date.parse(period), value }))
    .filter(({ startMs }) => startMs >= nowMs);

  let best: ForecastWindow | null = null;
  for (let index = 0; index + pointCount <= points.length; index++) {
    const { startMs } = points[index];
    const endMs = points[index + pointCount - 1].startMs + stepMs;
    if (endMs - startMs !== pointCount * stepMs) continue;
    const sum = sumOf(points.slice(index, index + pointCount), ({ value }) => value);
    const meanValue = sum / pointCount;
    if (!best || sign * meanValue > sign * best.meanValue) best = { startMs, endMs, meanValue };
  }
  return best;
}

/** Every step from the one that contains `nowMs` to the forecast's last. A gap has a null value. */
export function layOutForecast(
  { points, stepMinutes }: GridForecast,
  nowMs: number,
): { startMs: number; value: number | null }[] {
  const stepMs = stepMinutes * MINUTE_MS;
  const valuesByStartMs = new Map(points.map(({ period, value }) => [Date.parse(period), value]));
  const startsMs = [...valuesByStartMs.keys()].filter((startMs) => startMs + stepMs > nowMs);
  const steps = [];
  for (let startMs = startsMs[0]; startMs <= startsMs[startsMs.length - 1]; startMs += stepMs) {
    steps.push({ startMs, value: valuesByStartMs.get(startMs) ?? null });
  }
  return steps;
}

export type BestHours =
  | { basis: 'forecast'; forecast: GridForecast; window: ForecastWindow }
  /** `isFlat` means that no time of day is noticeably cleaner than the others. */
  | { basis: 'history'; usualHours: UsualHours; isFlat: boolean };

/** The forecast's best window, else the usually cleanest hours, else null. */
export function findBestHours(
  { forecast, usualCleanestHours: usualHours }: GridSnapshot,
  nowMs: number,
): BestHours | null {
  const window = forecast && findBestWindow(forecast, nowMs);
  if (forecast && window) return { basis: 'forecast', forecast, window };
  if (!usualHours) return null;
  const { dayMeanGPerKwh, carbonIntensityGPerKwh } = usualHours;
  const minSavingGPerKwh = Math.max(MIN_SAVING_G_PER_KWH, MIN_SAVING_FRACTION * dayMeanGPerKwh);
  const isFlat = dayMeanGPerKwh - carbonIntensityGPerKwh < minSavingGPerKwh;
  return { basis: 'history', usualHours, isFlat };
}
