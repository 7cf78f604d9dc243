/** In legend order. `other` also stands for any fuel that a later dataset adds. */
export const FUELS = [
  'coal',
  'petcoke',
  'oil',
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
  'pumped_storage',
  'storage',
] as const;

export type Fuel = (typeof FUELS)[number];

export type MwByFuel = Record<Fuel, number>;

export interface FuelProfile {
  label: string;
  isRenewable: boolean;
  /** Storage gives back energy made elsewhere, so its output is not generation. */
  isStorage: boolean;
  defaultCapacityFactor: number;
  emissionFactorTPerMwh: number;
  typicalLifetimeYears: number;
}

function profile(
  label: string,
  kind: 'conventional' | 'renewable' | 'storage',
  defaultCapacityFactor: number,
  emissionFactorTPerMwh: number,
  typicalLifetimeYears: number,
): FuelProfile {
  return {
    label,
    isRenewable: kind === 'renewable',
    isStorage: kind === 'storage',
    defaultCapacityFactor,
    emissionFactorTPerMwh,
    typicalLifetimeYears,
  };
}

/** docs/methods.md gives the origin of each figure. */
export const FUEL_PROFILES: Record<Fuel, FuelProfile> = {
  coal: profile('Coal', 'conventional', 0.5, 1, 40),
  petcoke: profile('Petcoke', 'conventional', 0.3, 0.96, 40),
  oil: profile('Oil', 'conventional', 0.24, 0.73, 40),
  gas: profile('Gas', 'conventional', 0.38, 0.45, 35),
  cogeneration: profile('Cogeneration', 'conventional', 0.34, 0.49, 25),
  waste: profile('Waste', 'conventional', 0.53, 0.32, 25),
  other: profile('Other', 'conventional', 0.29, 0.575, 35),
  nuclear: profile('Nuclear', 'conventional', 0.79, 0, 60),
  hydro: profile('Hydro', 'renewable', 0.39, 0, 80),
  wind: profile('Wind', 'renewable', 0.25, 0, 25),
  solar: profile('Solar', 'renewable', 0.13, 0, 25),
  geothermal: profile('Geothermal', 'renewable', 0.75, 0, 30),
  biomass: profile('Biomass', 'renewable', 0.48, 0, 40),
  wave_tidal: profile('Wave and tidal', 'renewable', 0.22, 0, 20),
  pumped_storage: profile('Pumped storage', 'storage', 0.12, 0, 80),
  storage: profile('Storage', 'storage', 0.12, 0, 22),
};

/** Names an array that is indexed like `FUELS`. */
export function toMwByFuel(mwByFuelIndex: readonly number[]): MwByFuel {
  return Object.fromEntries(FUELS.map((fuel, index) => [fuel, mwByFuelIndex[index]])) as MwByFuel;
}

/** The fuels that have any capacity, largest first. */
export function rankFuels(mwByFuel: MwByFuel): { fuel: Fuel; mw: number }[] {
  return FUELS.map((fuel) => ({ fuel, mw: mwByFuel[fuel] }))
    .filter(({ mw }) => mw > 0)
    .sort((a, b) => b.mw - a.mw);
}

/** Whether plants of `fuel` are combustion plants. Biomass is one, although its CO₂ counts as zero. */
export function burnsFuel(fuel: Fuel): boolean {
  return fuel === 'biomass' || FUEL_PROFILES[fuel].emissionFactorTPerMwh > 0;
}
