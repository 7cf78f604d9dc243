import { createStore, useStore } from 'zustand';
import type { PlantRef } from '../../domain/saved/items';
import { perApp } from './Services';

/** Plants that are being compared. */
export interface CompareSet {
  plants: PlantRef[];
  setPlants(plants: PlantRef[]): void;
}

const useCompareStore = perApp(() =>
  createStore<CompareSet>((set) => ({ plants: [], setPlants: (plants) => set({ plants }) })),
);

/** The plants gathered while browsing. They last until the app closes. */
export function useCompareSet(): CompareSet {
  return useStore(useCompareStore());
}
