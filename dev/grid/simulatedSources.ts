import {
  GENERATION_FUELS,
  type GenerationFuel,
  type NationalStatistics,
} from '../../domain/dataset/content';
import { findCountry, type Dataset } from '../../domain/dataset/dataset';
import { GRID_COUNTRY_CODES, type GridCountryCode } from '../../domain/grid/coverage';
import { GRID_FUELS, totalMwOf, type GridFuel, type GridMix } from '../../domain/grid/fuels';
import { FUEL_PROFILES, rankFuels } from '../../domain/model/fuels';
import { DEFAULT_FILTER } from '../../domain/query/filter';
import { selectPlants } from '../../domain/query/selection';
import { computeTotals } from '../../domain/query/totals';
import { toMix } from '../../server/grid/ingest/hours';
import type { GridSource } from '../../server/grid/source';
import { simulateDays } from './simulateDays';

const MEAN_MW_PER_ANNUAL_TWH = 1e6 / 8760;

const GRID_FUEL_OF: Record<GenerationFuel, GridFuel> = {
  coal: 'coal',
  other_fossil: 'oil',
  gas: 'gas',
  nuclear: 'nuclear',
  hydro: 'hydro',
  wind: 'wind',
  solar: 'solar',
  bioenergy: 'biomass',
  other_renewables: 'other_renewable',
};

/** For a country of which the sample dataset knows nothing. */
const SMALL_GRID: GridMix = { coal: 400, gas: 350, hydro: 300, wind: 150, solar: 80 };

function nationalMix({ years, generationTwh }: NationalStatistics): GridMix | undefined {
  const mixOf = (year: number): GridMix =>
    toMix(
      GENERATION_FUELS.flatMap((fuel) => {
        const twh = generationTwh[fuel]?.[year];
        return twh ? { fuel: GRID_FUEL_OF[fuel], mw: twh * MEAN_MW_PER_ANNUAL_TWH } : [];
      }),
    );
  return years.map((_, year) => mixOf(year)).findLast((mix) => totalMwOf(mix) > 0);
}

function fleetMix(dataset: Dataset, countryCode: string): GridMix | undefined {
  const countryCodes = [countryCode];
  const selection = selectPlants(dataset, { ...DEFAULT_FILTER, countryCodes });
  const parts = rankFuels(computeTotals(selection.dataset, selection.rows).mwByFuel).flatMap(
    (plants) => {
      const fuel = GRID_FUELS.find((gridFuel) => gridFuel === plants.fuel);
      return fuel ? { fuel, mw: plants.mw * FUEL_PROFILES[plants.fuel].defaultCapacityFactor } : [];
    },
  );
  return parts.length > 0 ? toMix(parts) : undefined;
}

/** A made-up feed for every covered country. It calls nothing, and has a history folder of its own. */
export function simulatedSources(dataset: Dataset): GridSource[] {
  return [
    {
      id: 'simulated',
      name: 'Simulated feed',
      credit: 'Made up for development from the country’s fuel mix',
      notice: 'Simulated',
      requestGapMs: 0,
      refreshMs: 5 * 60_000,
      feeds: GRID_COUNTRY_CODES.map((countryCode) => ({ countryCode })),
      fuels: Object.fromEntries(GRID_FUELS.map((fuel) => [fuel, fuel])),
      async read({ key, nowMs }) {
        const national = findCountry(dataset, key)?.national;
        const meanMix = (national && nationalMix(national)) ?? fleetMix(dataset, key) ?? SMALL_GRID;
        return simulateDays(key as GridCountryCode, meanMix, nowMs);
      },
    },
  ];
}
