import type { Dataset } from '../dataset/dataset';
import { FUEL_PROFILES, FUELS, type Fuel } from '../model/fuels';
import { oncePer } from '../util/memo';
import { annualCo2T } from './emissions';

const getRates = oncePer(({ capacityFactor, emissionFactor }: Dataset['factors']): number[] =>
  Array.from(capacityFactor, (value, index) =>
    annualCo2T(1, { capacityFactor: value, emissionFactor: emissionFactor[index] }),
  ),
);

/** A year's CO₂ from one operating MW, for each entry of the dataset's `factors` table. */
export function getCo2TPerMw({ factors }: Dataset): number[] {
  return getRates(factors);
}

/** A country's emission factor for a set of fuels, in t/MWh. */
export type EmissionFactorLookup = (countryCode: string, fuels: readonly Fuel[]) => number;

/**
 * The mean of a country's operating plants, weighted by their output. Without such a plant it is the
 * default of the first of `fuels`. Country pages and live grids both use it.
 */
export const getEmissionFactorLookup = oncePer((dataset: Dataset): EmissionFactorLookup => {
  const { operatingMw, country, fuel, factors } = dataset.plants;
  const { capacityFactor, emissionFactor, provenance } = dataset.factors;
  // A raised factor includes CO₂ for heat, so it does not describe a MWh of power.
  const isRaised = dataset.provenances.map((entry) => entry.emissionFactorBasis === 'raised');
  const fuelCount = FUELS.length;
  const outputMw = new Float64Array(dataset.countries.length * fuelCount);
  const co2TPerHour = new Float64Array(outputMw.length);
  for (let row = 0, count = dataset.count; row < count; row++) {
    const factorsIndex = factors[row];
    if (emissionFactor[factorsIndex] === 0 || isRaised[provenance[factorsIndex]]) continue;
    const index = country[row] * fuelCount + fuel[row];
    const plantOutputMw = operatingMw[row] * capacityFactor[factorsIndex];
    outputMw[index] += plantOutputMw;
    co2TPerHour[index] += plantOutputMw * emissionFactor[factorsIndex];
  }

  const countryIndexes = new Map(dataset.countries.map(({ code }, index) => [code, index]));
  return (countryCode, fuels) => {
    const defaultTPerMwh = FUEL_PROFILES[fuels[0]].emissionFactorTPerMwh;
    const countryIndex = countryIndexes.get(countryCode);
    if (countryIndex === undefined) return defaultTPerMwh;
    let fleetOutputMw = 0;
    let fleetCo2TPerHour = 0;
    for (const name of fuels) {
      const index = countryIndex * fuelCount + FUELS.indexOf(name);
      fleetOutputMw += outputMw[index];
      fleetCo2TPerHour += co2TPerHour[index];
    }
    return fleetOutputMw > 0 ? fleetCo2TPerHour / fleetOutputMw : defaultTPerMwh;
  };
});
