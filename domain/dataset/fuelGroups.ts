import type { Fuel } from '../model/fuels';
import { sumOf } from '../util/sum';
import { GENERATION_FUELS, type GenerationFuel } from './content';

/** MW or TWh for each of Ember's fuel groups. An absent group is 0. */
export type AmountByGroup = Partial<Record<GenerationFuel, number>>;

export const FOSSIL_GROUPS = ['coal', 'gas', 'other_fossil'] as const;

export const RENEWABLE_GROUPS = [
  'hydro',
  'wind',
  'solar',
  'bioenergy',
  'other_renewables',
] as const;

/** `mainFuel` gives the group its emission factor and its colour. */
export const GROUP_PROFILES: Record<GenerationFuel, { label: string; mainFuel: Fuel }> = {
  coal: { label: 'Coal', mainFuel: 'coal' },
  other_fossil: { label: 'Other fossil', mainFuel: 'oil' },
  gas: { label: 'Gas', mainFuel: 'gas' },
  nuclear: { label: 'Nuclear', mainFuel: 'nuclear' },
  hydro: { label: 'Hydro', mainFuel: 'hydro' },
  wind: { label: 'Wind', mainFuel: 'wind' },
  solar: { label: 'Solar', mainFuel: 'solar' },
  bioenergy: { label: 'Bioenergy', mainFuel: 'biomass' },
  other_renewables: { label: 'Other renewables', mainFuel: 'geothermal' },
};

/** Null for storage, which is not generation. */
export const GROUP_BY_PLANT_FUEL: Record<Fuel, GenerationFuel | null> = {
  coal: 'coal',
  gas: 'gas',
  cogeneration: 'gas',
  oil: 'other_fossil',
  petcoke: 'other_fossil',
  waste: 'other_fossil',
  other: 'other_fossil',
  nuclear: 'nuclear',
  hydro: 'hydro',
  wind: 'wind',
  solar: 'solar',
  biomass: 'bioenergy',
  geothermal: 'other_renewables',
  wave_tidal: 'other_renewables',
  pumped_storage: null,
  storage: null,
};

export function sumGroups(
  amounts: AmountByGroup,
  groups: readonly GenerationFuel[] = GENERATION_FUELS,
): number {
  return sumOf(groups, (group) => amounts[group] ?? 0);
}

export function mapGroups(computeAmount: (group: GenerationFuel) => number): AmountByGroup {
  const amounts: AmountByGroup = {};
  GENERATION_FUELS.forEach((group) => (amounts[group] = computeAmount(group)));
  return amounts;
}
