import { GENERATION_FUELS, type GenerationFuel } from '../../domain/dataset/content';
import type { Dataset } from '../../domain/dataset/dataset';
import { mapGroups, sumGroups, type AmountByGroup } from '../../domain/dataset/fuelGroups';
import type { GridFuel, GridMix } from '../../domain/grid/fuels';
import { getCountryCode, type GridId } from '../../domain/grid/grids';
import { findZone, findZoneByRegion, listZones, type GridZone } from '../../domain/grid/zones';
import { FUEL_PROFILES, type Fuel } from '../../domain/model/fuels';
import { toMix } from '../../server/grid/ingest/hours';
import { sumListedCapacity } from '../../server/grid/profile/listedCapacity';
import { computeGridProfile } from '../../server/grid/profile/profile';
import { FLEXIBLE_FUELS } from './simulateMix';

const FUEL_BY_GROUP: Record<GenerationFuel, GridFuel & Fuel> = {
  coal: 'coal',
  other_fossil: 'oil',
  gas: 'gas',
  nuclear: 'nuclear',
  hydro: 'hydro',
  wind: 'wind',
  solar: 'solar',
  bioenergy: 'biomass',
  other_renewables: 'geothermal',
};

/** For a grid in which the sample dataset has no plant that can follow demand. */
const FALLBACK_MIX: GridMix = { coal: 400, gas: 350, hydro: 300, wind: 150, solar: 80 };

/** Splits by listed capacity, or equally if the dataset has no plant in the zone. */
function computeZoneMw(dataset: Dataset, zone: GridZone, countryMw: AmountByGroup): AmountByGroup {
  const { countryCode } = zone;
  const listedMw = sumListedCapacity(dataset, countryCode);
  const zoneMw = sumListedCapacity(
    dataset,
    countryCode,
    (name) => findZoneByRegion(countryCode, name) === zone,
  );
  const getFraction = (group: GenerationFuel): number =>
    sumGroups(zoneMw) > 0
      ? (zoneMw[group] ?? 0) / (listedMw[group] || 1)
      : 1 / listZones(countryCode).length;
  return mapGroups((group) => (countryMw[group] ?? 0) * getFraction(group));
}

/** A grid's mean output, from national generation or else from its listed plants. */
export function estimateMeanMix(dataset: Dataset, id: GridId): GridMix {
  const countryCode = getCountryCode(id);
  const listedMw = sumListedCapacity(dataset, countryCode);
  const countryMw =
    computeGridProfile(dataset, countryCode).meanMw ??
    mapGroups(
      (group) => (listedMw[group] ?? 0) * FUEL_PROFILES[FUEL_BY_GROUP[group]].defaultCapacityFactor,
    );
  const zone = findZone(id);
  const meanMw = zone ? computeZoneMw(dataset, zone, countryMw) : countryMw;
  const parts = GENERATION_FUELS.map((group) => ({
    fuel: FUEL_BY_GROUP[group],
    mw: meanMw[group] ?? 0,
  }));
  const mix = toMix(parts.filter(({ mw }) => mw > 0));
  return FLEXIBLE_FUELS.some((fuel) => mix[fuel]) ? mix : { ...FALLBACK_MIX, ...mix };
}
