import { useMemo } from 'react';
import { useStore } from 'zustand';
import { findPlant, type Dataset } from '../../../domain/dataset/dataset';
import type { Plant } from '../../../domain/model/plant';
import { perApp } from '../Services';
import { createDatasetStore, type DatasetState } from './datasetStore';

const useDatasetStore = perApp(createDatasetStore);

export function useDatasetState<Slice>(select: (state: DatasetState) => Slice): Slice {
  return useStore(useDatasetStore(), select);
}

/** The open dataset. An update replaces it while the app runs, so keep ids in state, never rows. */
export function useDataset(): Dataset {
  const dataset = useDatasetState((state) => state.local?.dataset);
  if (!dataset) throw new Error('The dataset is only available inside <DatasetGate>');
  return dataset;
}

/** Undefined if the open dataset has no such plant. */
export function usePlant(id: string): Plant | undefined {
  const dataset = useDataset();
  return useMemo(() => findPlant(dataset, id), [dataset, id]);
}
