import { z } from 'zod';
import { GRID_FUELS, type GridFuel } from './fuels';
import {
  gridSnapshotSchema,
  lenientFuelSchema,
  lenientMixSchema,
  pointSchema,
  weekSchema,
  type GridSnapshot,
  type GridWeek,
} from './wire';

const UNREADABLE_CAVEAT =
  'This version of the app cannot read a part of this feed. A newer fuel is shown as unknown fuel, and anything else is left out.';

type Point = GridSnapshot['points'][number];

const lenientPointSchema = pointSchema.extend({
  fuel: lenientFuelSchema,
  mw: pointSchema.shape.mw.nullable().catch(null),
});

/** Sums points by period and fuel. Omits a period with an unreadable `mw`, since it is incomplete. */
function mergePoints(points: readonly z.infer<typeof lenientPointSchema>[]): Point[] {
  const incompletePeriods = points.flatMap(({ period, mw }) => (mw === null ? period : []));
  const pointsByKey = new Map<string, Point>();
  for (const { period, fuel, mw } of points) {
    if (mw === null || incompletePeriods.includes(period)) continue;
    const key = `${period} ${fuel}`;
    pointsByKey.set(key, { period, fuel, mw: mw + (pointsByKey.get(key)?.mw ?? 0) });
  }
  return [...pointsByKey.values()];
}

function mergeWeekSeries(seriesByName: Record<string, (number | null)[]>): GridWeek['mwByFuel'] {
  const mwByFuel: GridWeek['mwByFuel'] = {};
  for (const [name, series] of Object.entries(seriesByName)) {
    const fuel = lenientFuelSchema.parse(name);
    const sums = (mwByFuel[fuel] ??= series.map(() => null));
    series.forEach((mw, index) => {
      if (mw !== null) sums[index] = (sums[index] ?? 0) + mw;
    });
  }
  return mwByFuel;
}

function pickKnownFuels(values: Record<string, number>): Partial<Record<GridFuel, number>> {
  const fuels = GRID_FUELS.filter((fuel) => fuel in values);
  return Object.fromEntries(fuels.map((fuel) => [fuel, values[fuel]]));
}

const { shape } = gridSnapshotSchema;

const partialSnapshotSchema = gridSnapshotSchema.extend({
  mwByFuel: lenientMixSchema,
  points: z.array(lenientPointSchema).transform(mergePoints).catch([]),
  hours: shape.hours.catch([]),
  week: weekSchema
    .extend({
      mwByFuel: z
        .record(z.string(), weekSchema.shape.mwByFuel.valueType)
        .transform(mergeWeekSeries),
    })
    .nullable()
    .catch(null),
  usualCleanestHours: shape.usualCleanestHours.catch(null),
  emissionFactorsGPerKwh: z
    .record(z.string(), z.number().nonnegative())
    .transform(pickKnownFuels)
    .catch({}),
  thermalGPerKwh: shape.thermalGPerKwh.catch(null),
  caveat: shape.caveat.transform((caveat) => [caveat, UNREADABLE_CAVEAT].filter(Boolean).join(' ')),
});

/**
 * How the app reads a snapshot. The headline, its labels and its source must be valid. Any other
 * part that is not is omitted, and `caveat` says so. The result passes `gridSnapshotSchema`.
 */
export const lenientSnapshotSchema: z.ZodType<GridSnapshot> = z.union([
  gridSnapshotSchema,
  partialSnapshotSchema,
]);
