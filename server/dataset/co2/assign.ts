import { getStatedCo2Basis } from '../../../domain/citation/plantBasis';
import type { Co2Figure } from '../../../domain/model/factors';
import type { Plant } from '../../../domain/model/plant';
import type { Draft } from '../plants/assemble';
import type { SourceData } from '../read/sourceData';
import { groupBy } from '../util/collections';
import { listSamples, type Sample } from './accuracy';
import { allocateLink, type Allocation } from './allocate';
import { deriveFactors, deriveReportedOutput, hasCo2Figure, selectCurrentFigure } from './derive';
import { estimateFactors } from './estimate';
import { assignLikelyRanges } from './likelyRanges';
import { linkRegistries, type Link } from './links';

export interface Co2Assignment {
  /** The links that gave a plant a figure. */
  links: Link[];
  samples: Sample[];
}

/** Sets the `factors` and `co2History` of every plant. */
export function assignCo2(
  drafts: readonly Draft[],
  { statistics, registries }: Pick<SourceData, 'statistics' | 'registries'>,
): Co2Assignment {
  estimateFactors(drafts, statistics);
  const results = linkRegistries(drafts, registries)
    .map((link) => ({ link, allocations: allocateLink(link) }))
    .filter(({ allocations }) => allocations.length > 0);
  const allocationsByPlant = groupBy(
    results.flatMap(({ allocations }) => allocations),
    ({ plant }) => plant,
  );
  // Samples hold the estimates, so they are taken before registry figures replace those.
  const samples = [...allocationsByPlant.values()].flatMap(listSamples);

  for (const [plant, allocations] of allocationsByPlant) applyAllocations(plant, allocations);
  assignLikelyRanges(
    drafts.map(({ plant }) => plant),
    samples,
  );
  return { links: results.map(({ link }) => link), samples };
}

function applyAllocations(plant: Plant, allocations: Allocation[]): void {
  if (plant.factors.emissionFactor === 0) {
    plant.factors = { ...plant.factors, ...allocations.map(deriveReportedOutput).find(Boolean) };
    return;
  }
  plant.co2History = allocations
    .filter(hasCo2Figure)
    .map(toCo2Figure)
    .sort((a, b) => a.year - b.year);
  const current = selectCurrentFigure(allocations);
  if (current) plant.factors = deriveFactors(current);
}

function toCo2Figure({ year, co2T, registry, isSplit }: Allocation): Co2Figure {
  const basis = getStatedCo2Basis({ co2Basis: registry.basis, isCo2Split: isSplit });
  return { year, co2T, basis, sourceId: registry.id };
}
