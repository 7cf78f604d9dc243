import { FUELS } from '../model/fuels';
import { STATUS_PROFILES, STATUSES } from '../model/status';
import type { Frame, Point } from './frame';
import type { MapIndex } from './mapIndex';
import type { ClusterMarker } from './markers';
import { countIndexes, type Run } from './runs';

/** A cluster stands at the mean position of at most this many of its plants. */
const SAMPLE_SIZE = 6;

const IS_COMMISSIONED = STATUSES.map((status) => STATUS_PROFILES[status].isCommissioned);

export interface ClusterSummary extends Pick<ClusterMarker, 'count' | 'mix' | 'isUnbuilt'> {
  weight: number;
  centre: Point;
}

export function summarizeCluster(mapIndex: MapIndex, runs: Run[], frame: Frame): ClusterSummary {
  const count = countIndexes(runs);
  const weightByFuel = mapIndex.sumByFuel(runs);
  let weight = 0;
  for (let fuel = FUELS.length - 1; fuel >= 0; fuel--) weight += weightByFuel[fuel];
  return {
    count,
    weight,
    mix: computeMix(weightByFuel, weight),
    isUnbuilt: !hasCommissionedPlant(mapIndex, runs),
    centre: estimateCentre(mapIndex, runs, count, frame),
  };
}

/** Rounds the running total, so that the whole percentages add up to 100. */
function computeMix(weightByFuel: ArrayLike<number>, totalWeight: number): ClusterMarker['mix'] {
  const mix: ClusterMarker['mix'] = [];
  for (let fuel = 0, count = FUELS.length, weight = 0, assignedPct = 0; fuel < count; fuel++) {
    if (weightByFuel[fuel] === 0) continue;
    weight += weightByFuel[fuel];
    const sharePct = Math.round((100 * weight) / totalWeight) - assignedPct;
    if (sharePct > 0) mix.push([FUELS[fuel], sharePct]);
    assignedPct += sharePct;
  }
  return mix;
}

function hasCommissionedPlant({ dataset, rows }: MapIndex, runs: Run[]): boolean {
  const { status } = dataset.plants;
  for (let runIndex = 0; runIndex < runs.length; runIndex++) {
    for (let index = runs[runIndex].start, { end } = runs[runIndex]; index < end; index++) {
      if (IS_COMMISSIONED[status[rows[index]]]) return true;
    }
  }
  return false;
}

function estimateCentre(
  { dataset, rows }: MapIndex,
  runs: Run[],
  count: number,
  frame: Frame,
): Point {
  const { latSteps, lonSteps } = dataset.plants;
  const sampleSize = Math.min(SAMPLE_SIZE, count);
  const stride = count / sampleSize;
  let latSum = 0;
  let lonSum = 0;
  for (let runIndex = 0, offset = stride / 2; runIndex < runs.length; runIndex++) {
    const { start, end } = runs[runIndex];
    for (; offset < end - start; offset += stride) {
      const row = rows[start + (offset | 0)];
      latSum += latSteps[row];
      lonSum += lonSteps[row];
    }
    offset -= end - start;
  }
  return frame.project(latSum / sampleSize, lonSum / sampleSize);
}
