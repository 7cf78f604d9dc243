import { FUEL_PROFILES, type Fuel } from '../model/fuels';

/** What a grid operator can report as generation, in legend order. Storage is not generation. */
export const GRID_FUELS = [
  'coal',
  'peat',
  'oil_shale',
  'oil',
  'thermal',
  'gas',
  'cogeneration',
  'waste',
  'other',
  'nuclear',
  'hydro',
  'wind',
  'solar',
  'geothermal',
  'biomass',
  'wave_tidal',
  'other_renewable',
] as const;

export type GridFuel = (typeof GRID_FUELS)[number];

/** Mean MW of each fuel that was reported. A fuel that is absent is unknown, not zero. */
export type GridMix = Partial<Record<GridFuel, number>>;

interface GridFuelProfile {
  label: string;
  /** The nearest plant fuel, which lends its emission factor and says whether this is renewable. */
  plantFuel: Fuel;
}

const like = (plantFuel: Fuel, label = FUEL_PROFILES[plantFuel].label): GridFuelProfile => ({
  label,
  plantFuel,
});

export const GRID_FUEL_PROFILES: Record<GridFuel, GridFuelProfile> = {
  coal: like('coal'),
  peat: like('coal', 'Peat'),
  oil_shale: like('coal', 'Oil shale'),
  oil: like('oil'),
  thermal: like('other', 'Thermal, not split'),
  gas: like('gas'),
  cogeneration: like('cogeneration'),
  waste: like('waste'),
  other: like('other', 'Unknown fuel'),
  nuclear: like('nuclear'),
  hydro: like('hydro'),
  wind: like('wind'),
  solar: like('solar'),
  geothermal: like('geothermal'),
  biomass: like('biomass'),
  wave_tidal: like('wave_tidal'),
  other_renewable: like('biomass', 'Other renewable'),
};

/** The reported fuels of a mix, in legend order. */
export function listMixFuels(mix: GridMix): { fuel: GridFuel; mw: number }[] {
  const parts: { fuel: GridFuel; mw: number }[] = [];
  for (const fuel of GRID_FUELS) {
    const mw = mix[fuel];
    if (mw !== undefined) parts.push({ fuel, mw });
  }
  return parts;
}

export function totalMwOf(mix: GridMix): number {
  return listMixFuels(mix).reduce((total, { mw }) => total + mw, 0);
}
