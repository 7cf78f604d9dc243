import { GENERATION_FUELS, type GenerationFuel } from '../../../domain/dataset/content';
import { FOSSIL_GROUPS, sumGroups, type AmountByGroup } from '../../../domain/dataset/fuelGroups';
import { GRID_FUELS, type GridFuel, type GridMix } from '../../../domain/grid/fuels';
import type { Drop } from '../ingest/drops';
import type { Reading } from '../ingest/readings';
import { sunHeight } from '../ingest/sun';
import type { ValidationContext } from './context';

/** The groups in which national statistics may count the plants behind each fuel of a feed. */
const CAPACITY_GROUPS: Record<GridFuel, readonly GenerationFuel[]> = {
  coal: ['coal'],
  peat: ['coal', 'other_fossil', 'bioenergy'],
  oil_shale: ['coal', 'other_fossil'],
  oil: ['other_fossil'],
  thermal: [...FOSSIL_GROUPS, 'bioenergy'],
  gas: ['gas', 'other_fossil'],
  cogeneration: [...FOSSIL_GROUPS, 'bioenergy'],
  waste: ['other_fossil', 'bioenergy'],
  other: GENERATION_FUELS,
  nuclear: ['nuclear'],
  hydro: ['hydro'],
  wind: ['wind'],
  solar: ['solar'],
  geothermal: ['other_renewables'],
  biomass: ['bioenergy'],
  wave_tidal: ['other_renewables'],
  other_renewable: ['other_renewables', 'bioenergy'],
};

/** Multiples of capacity that allow for growth since the statistics, which can be three years old. */
const DEFAULT_HEADROOM = 1.25;
const HEADROOM: Partial<Record<GridFuel, number>> = { wind: 1.5, solar: 2 };

/** Added to every limit, for fuel switching and for plants that the dataset lacks. */
const ALLOWANCE_FRACTION_OF_TOTAL = 0.04;
const MIN_ALLOWANCE_MW = 200;

/** About 12° below the horizon, at which even the far side of a wide grid is dark. */
const NIGHT_SUN_HEIGHT = -0.2;

function computeLimitsMw(capacityMw: AmountByGroup): Record<'day' | 'night', GridMix> {
  const allowanceMw = Math.max(
    MIN_ALLOWANCE_MW,
    ALLOWANCE_FRACTION_OF_TOTAL * sumGroups(capacityMw),
  );
  const day: GridMix = {};
  for (const fuel of GRID_FUELS) {
    const fleetMw = sumGroups(capacityMw, CAPACITY_GROUPS[fuel]);
    day[fuel] = fleetMw * (HEADROOM[fuel] ?? DEFAULT_HEADROOM) + allowanceMw;
  }
  return { day, night: { ...day, solar: allowanceMw } };
}

/** Removes each sample that the grid's plants of that fuel cannot produce. */
export function dropOverCapacity(
  allReadings: readonly Reading[],
  { fuels, capacityMw, location }: ValidationContext,
): { readings: readonly Reading[]; drops: Drop[] } {
  const drops: Drop[] = [];
  if (!capacityMw) return { readings: allReadings, drops };

  const { day, night } = computeLimitsMw(capacityMw);
  const readings = allReadings.map(({ timeMs, mwBySeries }) => {
    const limitsMw = sunHeight(location, timeMs) < NIGHT_SUN_HEIGHT ? night : day;
    const reading: Reading = { timeMs, mwBySeries: {} };
    for (const [series, mw] of Object.entries(mwBySeries)) {
      const fuel = fuels[series];
      if (fuel && mw > (limitsMw[fuel] ?? Infinity)) {
        drops.push({ reason: 'over_capacity', series, timeMs });
      } else {
        reading.mwBySeries[series] = mw;
      }
    }
    return reading;
  });
  return { readings, drops };
}
