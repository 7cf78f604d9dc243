import { GRID_COUNTRIES, type GridCountryCode, type Place } from '../../domain/grid/coverage';
import { fuelsOf, totalMwOf, type GridFuel, type GridMix } from '../../domain/grid/fuels';
import { HOUR_MS, hourOf } from '../../domain/grid/time';
import { sumOf } from '../../domain/util/sum';
import type { Sample } from '../../server/grid/ingest/readings';
import { sunHeight } from '../../server/grid/ingest/sun';
import { samplesAt } from '../../server/grid/samples';

const HOURS = 48;

/** These follow what demand leaves over, down to a floor. The rest run flat or with the weather. */
const FLEXIBLE: GridFuel[] = ['coal', 'oil', 'gas', 'hydro'];
const FLEXIBLE_FLOOR = 0.2;

/** Solar output with the sun overhead, as a multiple of its mean over the year. */
const SOLAR_PEAK = 4.2;

function mixAt(place: Place, meanMix: GridMix, timeMs: number): GridMix {
  const solarHours = timeMs / HOUR_MS + place.lon / 15;
  const wave = (periodHours: number, peakHour: number): number =>
    Math.cos((2 * Math.PI * (solarHours - peakHour)) / periodHours);

  const mix = { ...meanMix };
  if (mix.solar) mix.solar *= SOLAR_PEAK * Math.max(0, sunHeight(place, timeMs));
  if (mix.wind) mix.wind *= 1 + 0.5 * wave(61, place.lon + place.lat) + 0.15 * wave(13, place.lat);

  const demandMw = totalMwOf(meanMix) * (1 + 0.13 * wave(24, 15) + 0.06 * wave(12, 8));
  const flexible = fuelsOf(mix).filter(({ fuel }) => FLEXIBLE.includes(fuel));
  const load = 1 + (demandMw - totalMwOf(mix)) / sumOf(flexible, ({ mw }) => mw);
  for (const { fuel, mw } of flexible) mix[fuel] = mw * Math.max(FLEXIBLE_FLOOR, load);
  return mix;
}

/** Two plausible days up to now, around a mean mix. An hour always gets the same values. */
export function simulateDays(
  countryCode: GridCountryCode,
  meanMix: GridMix,
  nowMs: number,
): Sample[] {
  return Array.from({ length: HOURS }, (_, age) => hourOf(nowMs) - age * HOUR_MS).flatMap(
    (startMs) =>
      samplesAt(startMs, mixAt(GRID_COUNTRIES[countryCode], meanMix, startMs + HOUR_MS / 2)),
  );
}
