import { createHash } from 'node:crypto';
import { annualCo2T } from '../../../domain/emissions/emissions';
import type { Co2Basis } from '../../../domain/model/factors';
import type { Plant } from '../../../domain/model/plant';
import { sumOf } from '../../../domain/util/sum';
import type { RegistryId } from '../registries/registry';
import type { Allocation } from './allocate';
import { hasCo2Figure, isScaled, selectCurrentFigure } from './derive';
import { computeFullLoadT } from './serviceCapacity';

/** A modelled or estimated figure beside what the plant reported. */
export interface Sample {
  plant: Plant;
  registryId: RegistryId;
  basis: Exclude<Co2Basis, 'reported'>;
  predictedT: number;
  reportedT: number;
  fullLoadT: number;
  /** Half of the plants are not used to set the likely ranges. */
  isHeldOut: boolean;
}

export interface Score {
  /** Σ|predicted − reported| ÷ Σ reported. */
  error: number;
  /** Σ predicted ÷ Σ reported. */
  totalRatio: number;
}

/**
 * Compares one plant's latest report, if it is neither split nor scaled, with the estimate in
 * `plant.factors` and with the modelled figure of the same year.
 */
export function listSamples(allocations: readonly Allocation[]): Sample[] {
  const report = selectCurrentFigure(
    allocations.filter(({ registry }) => registry.basis === 'reported'),
  );
  if (!report || report.isSplit || isScaled(report)) return [];

  const { plant } = report;
  const estimated: Sample = {
    plant,
    registryId: report.registry.id,
    basis: 'estimated',
    predictedT: annualCo2T(plant.operatingMw, plant.factors),
    reportedT: report.co2T,
    fullLoadT: computeFullLoadT(plant.operatingMw, plant.factors),
    isHeldOut: createHash('sha256').update(plant.id).digest()[0] % 2 === 1,
  };
  const modelled = allocations
    .filter(hasCo2Figure)
    .find(({ registry, year }) => registry.basis === 'modelled' && year === report.year);
  if (!modelled) return [estimated];
  const predictedT = (modelled.co2T * plant.operatingMw) / modelled.coveredMw;
  return [estimated, { ...estimated, basis: 'modelled', predictedT }];
}

export function computeScore(samples: readonly Sample[]): Score {
  const reportedT = sumOf(samples, (sample) => sample.reportedT);
  return {
    error: sumOf(samples, (sample) => Math.abs(sample.predictedT - sample.reportedT)) / reportedT,
    totalRatio: sumOf(samples, (sample) => sample.predictedT) / reportedT,
  };
}
