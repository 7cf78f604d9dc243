import { Duration, IANAZone } from 'luxon';
import { BEST_WINDOW_HOURS } from '../../../domain/grid/bestHours';
import { DAY_MS, HOUR_MS, HOURS_PER_DAY, MINUTE_MS } from '../../../domain/grid/time';
import type { UsualHours } from '../../../domain/grid/wire';
import { sumOf } from '../../../domain/util/sum';
import { roundFigure, type HourWithFigures } from './figures';

const MIN_DAY_COUNT = 3;

const computeMean = (values: readonly number[]): number => sumOf(values, Number) / values.length;

/** The local time of day at which each hour starts. */
function computeTimesOfDayMs(hours: readonly HourWithFigures[], timeZone: string): number[] {
  const zone = IANAZone.create(timeZone);
  const firstOffsetMinutes = zone.offset(hours[0].startMs);
  // An offset lookup is slow, and only a week with a clock change needs one for each hour.
  const isOffsetConstant = firstOffsetMinutes === zone.offset(hours[hours.length - 1].startMs);
  return hours.map(({ startMs }) => {
    const offsetMinutes = isOffsetConstant ? firstOffsetMinutes : zone.offset(startMs);
    return (startMs + offsetMinutes * MINUTE_MS) % DAY_MS;
  });
}

/** Null until `week`, which must not be empty, has each hour of the local day three times. */
export function findUsualCleanestHours(
  week: readonly HourWithFigures[],
  timeZone: string,
): UsualHours | null {
  const timesOfDayMs = computeTimesOfDayMs(week, timeZone);
  const valuesByHour = Array.from({ length: HOURS_PER_DAY }, (): number[] => []);
  for (const [index, hour] of week.entries()) {
    valuesByHour[Math.floor(timesOfDayMs[index] / HOUR_MS)].push(hour.carbonIntensityGPerKwh);
  }
  if (valuesByHour.some((values) => values.length < MIN_DAY_COUNT)) return null;

  const hourMeans = valuesByHour.map(computeMean);
  const windowMeans = hourMeans.map((_, hour) =>
    computeMean([...hourMeans, ...hourMeans].slice(hour, hour + BEST_WINDOW_HOURS)),
  );
  const startHour = windowMeans.indexOf(Math.min(...windowMeans));
  // UTC hours start at half past in India and South Australia.
  const pastTheHourMs = timesOfDayMs[0] % HOUR_MS;
  const formatTime = (hour: number): string =>
    Duration.fromMillis((hour * HOUR_MS + pastTheHourMs) % DAY_MS, { locale: 'en-US' }).toFormat(
      'hh:mm',
    );
  return {
    startTime: formatTime(startHour),
    endTime: formatTime(startHour + BEST_WINDOW_HOURS),
    carbonIntensityGPerKwh: roundFigure(windowMeans[startHour]),
    dayMeanGPerKwh: roundFigure(computeMean(hourMeans)),
    dayCount: Math.round(week.length / HOURS_PER_DAY),
  };
}
