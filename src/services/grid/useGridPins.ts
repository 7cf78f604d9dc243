import { createStore, useStore } from 'zustand';
import { perApp } from '../Services';

/** Each pin is a record of its own, so that a failed write cannot affect another pin. */
const KEY_PREFIX = 'pinnedGrid/';

export interface GridPins {
  pinnedIds: readonly string[];
  /** Resolves to false, with nothing changed, if the device could not store the change. */
  setPinned(gridId: string, isPinned: boolean): Promise<boolean>;
}

const usePinStore = perApp(({ localRecords, logger, now }) => {
  const store = createStore<GridPins>(() => ({ pinnedIds: [], setPinned }));

  async function loadPins(): Promise<void> {
    try {
      const keys = (await localRecords.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      store.setState({ pinnedIds: keys.map((key) => key.slice(KEY_PREFIX.length)) });
    } catch (error) {
      logger.logError('Reading pinned grids', error);
    }
  }

  async function setPinned(gridId: string, isPinned: boolean): Promise<boolean> {
    const key = KEY_PREFIX + gridId;
    try {
      await (isPinned
        ? localRecords.setItem(key, now().toISOString())
        : localRecords.removeItem(key));
    } catch (error) {
      logger.logError(`Writing ${key}`, error);
      return false;
    }
    await loadPins();
    return true;
  }

  void loadPins();
  return store;
});

export function useGridPins(): GridPins {
  return useStore(usePinStore());
}
