import { createStore, useStore } from 'zustand';
import type { Camera, Sizing } from '../../domain/map/markers';
import { DEFAULT_FILTER_SPEC, type FilterSpec } from '../../domain/query/filter';
import type { Sort } from '../../domain/query/sort';
import { perApp } from './Services';

/** All that the Map tab shows, as plain JSON. */
export interface MapState {
  filter: FilterSpec;
  sizing: Sizing;
  mode: 'map' | 'table';
  sort: Sort;
  /** Null until the map reports one. A state that is opened without one is fitted to its plants. */
  camera: Camera | null;
}

export const DEFAULT_MAP_STATE: MapState = {
  filter: DEFAULT_FILTER_SPEC,
  sizing: 'capacity',
  mode: 'map',
  sort: { key: 'capacity', descending: true },
  camera: null,
};

/** The tab and the stacked screens from which the map was opened. */
export interface MapOrigin {
  tabName: string;
  routes: { name: string; params?: object }[];
}

/** What another screen has asked the map to bring into view. Each request is a new object. */
export type MapRequest = { kind: 'plant'; plantId: string } | { kind: 'state'; state: MapState };

const MAX_HISTORY_LENGTH = 10;

/** Of this state, only `map` is restored at the next launch. */
export interface Session {
  map: MapState;
  /** The states that `openMap` replaced, the latest last. */
  mapHistory: { state: MapState; origin: MapOrigin }[];
  mapRequest: MapRequest | null;
  changeMap(change: Partial<MapState>): void;
  changeFilter(change: Partial<FilterSpec>): void;
  resetFilter(): void;
  showPlant(plantId: string): void;
  /** Replaces the map's state and moves its camera. With an `origin`, `restoreMap` undoes that. */
  openMap(state: MapState, origin?: MapOrigin): void;
  restoreMap(): void;
}

export const useSessionStore = perApp(() =>
  createStore<Session>((set, get) => ({
    map: DEFAULT_MAP_STATE,
    mapHistory: [],
    mapRequest: null,
    changeMap: (change) => set({ map: { ...get().map, ...change } }),
    changeFilter: (change) => get().changeMap({ filter: { ...get().map.filter, ...change } }),
    resetFilter: () => set({ map: { ...get().map, filter: DEFAULT_FILTER_SPEC }, mapHistory: [] }),
    showPlant: (plantId) =>
      set({ map: { ...get().map, mode: 'map' }, mapRequest: { kind: 'plant', plantId } }),
    openMap(state, origin) {
      const { map, mapHistory } = get();
      set({
        map: state,
        mapHistory: origin
          ? [...mapHistory, { state: map, origin }].slice(-MAX_HISTORY_LENGTH)
          : [],
        mapRequest: { kind: 'state', state },
      });
    },
    restoreMap() {
      const { mapHistory } = get();
      const state = mapHistory.at(-1)?.state;
      if (!state) return;
      set({
        map: state,
        mapHistory: mapHistory.slice(0, -1),
        mapRequest: { kind: 'state', state },
      });
    },
  })),
);

export function useSession<Slice>(select: (session: Session) => Slice): Slice {
  return useStore(useSessionStore(), select);
}
