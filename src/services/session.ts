import { createStore, useStore } from 'zustand';
import { DEFAULT_FILTER, type Filter } from '../../domain/query/filter';
import { perApp } from './Services';

/** What another screen has asked the map to bring into view. Each request is a new object. */
export type MapRequest = { kind: 'plant'; plantId: string } | { kind: 'filter' };

/** State that lasts until the app closes. */
export interface Session {
  filter: Filter;
  mapRequest: MapRequest | null;
  changeFilter(change: Partial<Filter>): void;
  showPlant(plantId: string): void;
  /** Replaces the filter with the default plus `filter`, and asks the map to fit the result. */
  showOnly(filter: Partial<Filter>): void;
}

const useSessionStore = perApp(() =>
  createStore<Session>((set) => ({
    filter: DEFAULT_FILTER,
    mapRequest: null,
    changeFilter: (change) => set(({ filter }) => ({ filter: { ...filter, ...change } })),
    showPlant: (plantId) => set({ mapRequest: { kind: 'plant', plantId } }),
    showOnly: (filter) =>
      set({ filter: { ...DEFAULT_FILTER, ...filter }, mapRequest: { kind: 'filter' } }),
  })),
);

export function useSession<Slice>(select: (session: Session) => Slice): Slice {
  return useStore(useSessionStore(), select);
}
