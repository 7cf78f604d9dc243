import { findPlant } from '../../../domain/dataset/dataset';
import type { Plant } from '../../../domain/model/plant';
import { useDataset } from '../../services/dataset/useDataset';

/** The plants on the same site that use another fuel. */
export function useSiblings({ siblingIds }: Plant): Plant[] {
  const dataset = useDataset();
  return siblingIds.flatMap((id) => findPlant(dataset, id) ?? []);
}
