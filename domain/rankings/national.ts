import { GENERATION_FUELS, type CountryFacts, type GenerationFuel } from '../dataset/content';
import { FUEL_PROFILES, FUELS } from '../model/fuels';
import { sharePct, sumOf } from '../util/sum';
import { mwOf, type Country } from './countries';

const FOSSIL_GROUPS: GenerationFuel[] = ['coal', 'gas', 'other_fossil'];
const RENEWABLE_GROUPS = GENERATION_FUELS.filter(
  (group) => group !== 'nuclear' && !FOSSIL_GROUPS.includes(group),
);
const EMITTING_FUELS = FUELS.filter((fuel) => FUEL_PROFILES[fuel].emissionFactorTPerMwh > 0);

/** The listed plants against Ember's capacity for the whole country. */
export interface Coverage {
  year: number;
  nationalMw: number;
  /** Over 100 where the plant list is newer than Ember's year, or counts more. */
  listedPct: number;
  nationalFossilMw: number;
  listedFossilMw: number;
}

/** Shares of what the whole country generated, in the latest year that Ember has. */
export interface GenerationShares {
  year: number;
  renewablePct: number;
  fossilPct: number;
}

export function coverageOf({ national, totalMw, mwByFuel }: Country): Coverage | null {
  const capacityMwOf = (group: GenerationFuel): number => national?.capacityMw[group] ?? 0;
  const nationalMw = sumOf(GENERATION_FUELS, capacityMwOf);
  if (!national?.capacityYear || nationalMw === 0) return null;
  return {
    year: national.capacityYear,
    nationalMw,
    listedPct: sharePct(totalMw, nationalMw),
    nationalFossilMw: sumOf(FOSSIL_GROUPS, capacityMwOf),
    listedFossilMw: mwOf(mwByFuel, EMITTING_FUELS),
  };
}

export function generationSharesOf({ national }: CountryFacts): GenerationShares | null {
  const years = national?.years.flatMap((year, at) => {
    const twhOf = (group: GenerationFuel): number => national.generationTwh[group]?.[at] ?? 0;
    const totalTwh = sumOf(GENERATION_FUELS, twhOf);
    if (totalTwh === 0) return [];
    return {
      year,
      renewablePct: sharePct(sumOf(RENEWABLE_GROUPS, twhOf), totalTwh),
      fossilPct: sharePct(sumOf(FOSSIL_GROUPS, twhOf), totalTwh),
    };
  });
  return years?.pop() ?? null;
}
