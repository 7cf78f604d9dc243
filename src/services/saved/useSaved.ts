import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ItemOf, Kind } from '../../../domain/saved/items';
import { perApp } from '../Services';
import { createSavedStore, type SavedActions, type SavedState } from './savedStore';

// Read on first use, so that launch does not wait for it.
const useSavedStore = perApp((services) => {
  const store = createSavedStore(services);
  void store.getState().actions.open();
  return store;
});

export function useSaved<Slice>(select: (state: SavedState) => Slice): Slice {
  return useStore(useSavedStore(), select);
}

export function useSavedActions(): SavedActions {
  return useSaved((state) => state.actions);
}

export function useSavedItems<K extends Kind>(kind: K): ItemOf<K>[] {
  return useSaved(
    useShallow(({ items }) => items.filter((item): item is ItemOf<K> => item.kind === kind)),
  );
}

export function useSavedItem<K extends Kind>(kind: K, id?: string): ItemOf<K> | undefined {
  return useSavedItems(kind).find((item) => item.id === id);
}
