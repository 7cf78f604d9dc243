import { createStore, useStore } from 'zustand';
import type { PlantRef } from '../../domain/saved/items';
import { perApp } from './Services';

/** Plants that are being compared. */
export interface CompareSet {
  plants: PlantRef[];
  setPlants(plants: PlantRef[]): void;
  /** `change` is given the current plants. Use it in a callback that outlives its render. */
  changePlants(change: (plants: PlantRef[]) => PlantRef[]): void;
}

export const useCompareStore = perApp(() =>
  createStore<CompareSet>((set) => ({
    plants: [],
    setPlants: (plants) => set({ plants }),
    changePlants: (change) => set(({ plants }) => ({ plants: change(plants) })),
  })),
);

/** The plants gathered while browsing. */
export function useCompareSet(): CompareSet {
  return useStore(useCompareStore());
}
