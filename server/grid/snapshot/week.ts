import { GRID_FUELS } from '../../../domain/grid/fuels';
import { HOUR_MS, HOURS_PER_DAY, HOURS_PER_WEEK, toInstant } from '../../../domain/grid/time';
import type { GridWeek, HourlyFigures } from '../../../domain/grid/wire';
import { roundFigure, type HourWithFigures } from './figures';

/** The week that ends with the last of `hours`, as columns rounded like the day's points. */
export function encodeWeek(hours: readonly HourWithFigures[]): GridWeek {
  const firstMs = hours[hours.length - 1].startMs - (HOURS_PER_WEEK - 1) * HOUR_MS;
  const hoursByStart = new Map(hours.map((hour) => [hour.startMs, hour]));
  const slots = Array.from({ length: HOURS_PER_WEEK }, (_, index) =>
    hoursByStart.get(firstMs + index * HOUR_MS),
  );
  const createColumn = (
    getValue: (hour: HourWithFigures) => number | undefined,
  ): (number | null)[] =>
    slots.map((hour) => {
      const value = hour && getValue(hour);
      return value === undefined ? null : roundFigure(value);
    });
  const fuels = GRID_FUELS.filter((fuel) => hours.some(({ mix }) => mix[fuel]));
  return {
    firstHour: toInstant(firstMs),
    carbonIntensityGPerKwh: createColumn((hour) => hour.carbonIntensityGPerKwh),
    renewablePct: createColumn((hour) => hour.renewablePct),
    mwByFuel: Object.fromEntries(fuels.map((fuel) => [fuel, createColumn(({ mix }) => mix[fuel])])),
  };
}

export function sliceLastDay(week: GridWeek): HourlyFigures {
  const offset = HOURS_PER_WEEK - HOURS_PER_DAY;
  return {
    firstHour: toInstant(Date.parse(week.firstHour) + offset * HOUR_MS),
    carbonIntensityGPerKwh: week.carbonIntensityGPerKwh.slice(offset),
    renewablePct: week.renewablePct.slice(offset),
  };
}
