import type { NationalStatistics } from '../../../domain/dataset/content';
import {
  fuelsOf,
  GRID_FUEL_PROFILES,
  totalMwOf,
  type GridFuel,
  type GridMix,
} from '../../../domain/grid/fuels';
import { FUEL_PROFILES, type FuelProfile } from '../../../domain/model/fuels';
import { sumOf } from '../../../domain/util/sum';

const profileOf = (fuel: GridFuel): FuelProfile =>
  FUEL_PROFILES[GRID_FUEL_PROFILES[fuel].plantFuel];

const gPerKwhOf = (fuel: GridFuel): number => profileOf(fuel).emissionFactorTPerMwh * 1000;

/** The mean of a property of the fuels, weighted by MW. It is 0 where nothing is generated. */
function weightedMean(mix: GridMix, valueOf: (fuel: GridFuel) => number): number {
  const totalMw = totalMwOf(mix);
  return totalMw > 0 ? sumOf(fuelsOf(mix), ({ fuel, mw }) => (mw / totalMw) * valueOf(fuel)) : 0;
}

export function carbonIntensityOf(mix: GridMix, thermalGPerKwh: number): number {
  return weightedMean(mix, (fuel) => (fuel === 'thermal' ? thermalGPerKwh : gPerKwhOf(fuel)));
}

export function renewablePctOf(mix: GridMix): number {
  return weightedMean(mix, (fuel) => (profileOf(fuel).isRenewable ? 100 : 0));
}

export function unknownPctOf(mix: GridMix): number {
  return weightedMean(mix, (fuel) => (fuel === 'other' ? 100 : 0));
}

/**
 * The factor for "thermal" with no split: that of the country's fossil generation in the latest
 * year that has any, or failing that the factor of an unknown fuel.
 */
export function thermalGPerKwhOf(national: NationalStatistics | null): number {
  const fossilMix = national?.years
    .map((_, year): GridMix => ({
      coal: national.generationTwh.coal?.[year] ?? 0,
      gas: national.generationTwh.gas?.[year] ?? 0,
      oil: national.generationTwh.other_fossil?.[year] ?? 0,
    }))
    .findLast((mix) => totalMwOf(mix) > 0);
  return fossilMix ? weightedMean(fossilMix, gPerKwhOf) : gPerKwhOf('thermal');
}
