import { GENERATION_FUELS, type GenerationFuel } from '../../../domain/dataset/content';
import type { Fuel } from '../../../domain/model/fuels';
import { sumOf } from '../../../domain/util/sum';

/** MW for each of Ember's fuel groups. An absent group is 0. */
export type MwByGroup = Partial<Record<GenerationFuel, number>>;

export const FOSSIL_GROUPS = ['coal', 'gas', 'other_fossil'] as const;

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
  mwByGroup: MwByGroup,
  groups: readonly GenerationFuel[] = GENERATION_FUELS,
): number {
  return sumOf(groups, (group) => mwByGroup[group] ?? 0);
}

export function mapGroups(computeMw: (group: GenerationFuel) => number): MwByGroup {
  return Object.fromEntries(GENERATION_FUELS.map((group) => [group, computeMw(group)]));
}
