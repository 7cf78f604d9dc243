import { roundTo, sumOf } from '../collections';
import { capacityMwOf, type Draft } from '../plants/assemble';
import type { SourceData } from '../read/sources';
import { nationalCapacityFactor } from './national';

export function assignFactors(
  drafts: readonly Draft[],
  { statistics }: Pick<SourceData, 'statistics'>,
): void {
  for (const { plant, counted } of drafts) {
    const national = nationalCapacityFactor(statistics.get(plant.countryCode), plant.fuel);
    const factors = { ...plant.factors, ...national };
    if (counted.every((unit) => unit.emissionFactor)) {
      factors.emissionFactor =
        sumOf(counted, (unit) => unit.capacityMw * (unit.emissionFactor ?? 0)) /
        capacityMwOf(counted);
      factors.emissionFactorBasis = 'units';
    }
    plant.factors = {
      ...factors,
      capacityFactor: roundTo(factors.capacityFactor, 3),
      emissionFactor: roundTo(factors.emissionFactor, 3),
    };
  }
}
