import type { Dataset } from '../../../domain/dataset/dataset';
import { MIN_COMPARED, type Comparison, type PlantRef } from '../../../domain/saved/items';
import type { Routes } from '../shared/navigation/routes';
import { formatPath, parsePath, type LinkTarget } from './linkCodec';

/** Why a view has no link that would work on another device. */
export type NoLinkReason = 'savedList' | 'tooFewPlants' | 'tooLong' | 'notInDataset';

interface DeviceState {
  dataset: Dataset;
  compareSet: PlantRef[];
  comparisons: Comparison[];
}

function usesSavedList({ name, params }: LinkTarget): boolean {
  if (name === 'Map') return params.filter.scope?.kind === 'list';
  if (name !== 'Outlook') return false;
  return params?.listId !== undefined || params?.filter?.scope?.kind === 'list';
}

function listComparedIds(params: Routes['Compare'], device: DeviceState): string[] {
  if (params?.plantIds !== undefined) return params.plantIds.split(',');
  const plants = params?.comparisonId
    ? device.comparisons.find(({ id }) => id === params.comparisonId)?.plants
    : device.compareSet;
  return [...new Set(plants?.map(({ id }) => device.dataset.currentId(id)))];
}

/** A path to `target` that depends on nothing stored on this device. */
export function createPortablePath(
  target: LinkTarget,
  device: DeviceState,
): { path: string } | { reason: NoLinkReason } {
  if (usesSavedList(target)) return { reason: 'savedList' };
  if (target.name === 'Compare') {
    const plantIds = listComparedIds(target.params, device);
    if (plantIds.length < MIN_COMPARED) return { reason: 'tooFewPlants' };
    return { path: formatPath({ name: 'Compare', params: { plantIds: plantIds.join() } }) };
  }

  const path = formatPath(target);
  const { errors } = parsePath(device.dataset, path);
  if (errors.length === 0) return { path };
  return { reason: errors[0].kind === 'tooLong' ? 'tooLong' : 'notInDataset' };
}
