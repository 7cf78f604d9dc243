import type { Coordinates } from '../../domain/grid/coverage';
import { listMixFuels, totalMwOf, type GridFuel, type GridMix } from '../../domain/grid/fuels';
import { HOUR_MS } from '../../domain/grid/time';
import { sumOf } from '../../domain/util/sum';
import { sunHeight } from '../../server/grid/ingest/sun';

/** These follow what demand leaves over, down to a floor. The rest run flat or with the weather. */
export const FLEXIBLE_FUELS: GridFuel[] = ['coal', 'oil', 'gas', 'hydro'];
const FLEXIBLE_FLOOR = 0.2;

/** Solar output with the sun overhead, as a multiple of its mean over the year. */
const SOLAR_PEAK = 4.2;

/** A plausible mix around `meanMix`. The same time always gets the same values. */
export function simulateMix(location: Coordinates, meanMix: GridMix, timeMs: number): GridMix {
  const solarHours = timeMs / HOUR_MS + location.lon / 15;
  const wave = (periodHours: number, peakHour: number): number =>
    Math.cos((2 * Math.PI * (solarHours - peakHour)) / periodHours);

  const mix = { ...meanMix };
  if (mix.solar) mix.solar *= SOLAR_PEAK * Math.max(0, sunHeight(location, timeMs));
  if (mix.wind)
    mix.wind *= 1 + 0.5 * wave(61, location.lon + location.lat) + 0.15 * wave(13, location.lat);

  const demandMw = totalMwOf(meanMix) * (1 + 0.13 * wave(24, 15) + 0.06 * wave(12, 8));
  const flexible = listMixFuels(mix).filter(({ fuel }) => FLEXIBLE_FUELS.includes(fuel));
  const load = 1 + (demandMw - totalMwOf(mix)) / sumOf(flexible, ({ mw }) => mw);
  for (const { fuel, mw } of flexible) mix[fuel] = mw * Math.max(FLEXIBLE_FLOOR, load);
  return mix;
}
