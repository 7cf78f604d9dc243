import type { Place } from '../../../domain/grid/coverage';
import { totalMwOf, type GridFuel, type GridMix } from '../../../domain/grid/fuels';
import { HOUR_MS, hourOf } from '../../../domain/grid/time';
import { sumOf } from '../../../domain/util/sum';
import type { Reading, SeriesFuels } from './readings';
import { sunHeight } from './sun';

/** The mean generation of one UTC hour. */
export interface GridHour {
  startMs: number;
  mix: GridMix;
  /** Whether enough is reported for the hour's intensity and shares to mean something. */
  isComplete: boolean;
}

interface SeriesMean {
  series: string;
  fuel: GridFuel;
  mw: number;
}

/** An hour cannot do without anything that made more than this share of the day's energy. */
const MAJOR_SHARE = 0.05;
const HOURS_A_DAY = 24;

/** About 3°. With the sun lower than this, panels make next to nothing. */
const DUSK_SUN_HEIGHT = 0.05;

function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups];
}

const sumMw = (items: readonly { mw: number }[]): number => sumOf(items, ({ mw }) => mw);

/** Adds up the MW of each fuel. */
export function toMix(parts: readonly { fuel: GridFuel; mw: number }[]): GridMix {
  const mix: GridMix = {};
  for (const { fuel, mw } of parts) mix[fuel] = (mix[fuel] ?? 0) + mw;
  return mix;
}

/** Each series is averaged over its own samples, since steps and gaps differ between series. */
function meansOf(readings: readonly Reading[], fuels: SeriesFuels): SeriesMean[] {
  return Object.entries(fuels).flatMap(([series, fuel]) => {
    const values = readings.flatMap(({ mwBySeries }) => mwBySeries[series] ?? []);
    return fuel && values.length > 0
      ? [{ series, fuel, mw: sumOf(values, Number) / values.length }]
      : [];
  });
}

/** Series count as well as fuels: offshore wind does not make up for missing onshore wind. */
function lacksMajorPart(hour: SeriesMean[], day: SeriesMean[], isNight: boolean): boolean {
  const majorMwh = MAJOR_SHARE * sumMw(day);
  const expected = isNight ? day.filter(({ fuel }) => fuel !== 'solar') : day;
  return (['fuel', 'series'] as const).some((part) =>
    groupBy(expected, (mean) => mean[part]).some(
      ([name, means]) => sumMw(means) > majorMwh && !hour.some((mean) => mean[part] === name),
    ),
  );
}

/** Averages a feed's readings, which are oldest first, to hours. An hour with none is left out. */
export function toHours(
  readings: readonly Reading[],
  fuels: SeriesFuels,
  place: Place,
): GridHour[] {
  const groups = groupBy(readings, ({ timeMs }) => hourOf(timeMs));
  const means = groups.map(([, group]) => meansOf(group, fuels));
  return groups.map(([startMs], index) => {
    // The day that ends with this hour, or the first day for an hour that has none behind it.
    const day = means.slice(0, Math.max(HOURS_A_DAY, index + 1)).slice(-HOURS_A_DAY);
    const isNight = sunHeight(place, startMs + HOUR_MS / 2) < DUSK_SUN_HEIGHT;
    const mix = toMix(means[index]);
    const isComplete = totalMwOf(mix) > 0 && !lacksMajorPart(means[index], day.flat(), isNight);
    return { startMs, mix, isComplete };
  });
}

export function latestComplete(hours: readonly GridHour[]): GridHour | undefined {
  return hours.findLast(({ isComplete }) => isComplete);
}
