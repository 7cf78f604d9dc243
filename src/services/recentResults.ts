import { createStore, useStore } from 'zustand';
import { addRecentRef, resultRefsSchema, type ResultRef } from '../../domain/search/recent';
import { perApp } from './Services';

const FILE_NAME = 'recent-results.json';

/** The search results that the user opened, kept on the device. */
export interface RecentResults {
  /** The latest first. */
  refs: ResultRef[];
  addRecent(ref: ResultRef): void;
  clearRecent(): void;
}

const useRecentStore = perApp(({ files, logger }) =>
  createStore<RecentResults>((set, get) => {
    // Changes wait for the first read and for each other, so that none is overwritten.
    let queue = files
      .readText(FILE_NAME)
      .then((text) => {
        if (text !== null) set({ refs: resultRefsSchema.parse(JSON.parse(text)) });
      })
      .catch((error: unknown) => logger.logError(`Reading ${FILE_NAME}`, error));

    function changeRefs(change: (refs: ResultRef[]) => ResultRef[]): void {
      queue = queue
        .then(() => {
          set({ refs: change(get().refs) });
          return files.writeText(FILE_NAME, JSON.stringify(get().refs));
        })
        .catch((error: unknown) => logger.logError(`Writing ${FILE_NAME}`, error));
    }

    return {
      refs: [],
      addRecent: (ref) => changeRefs((refs) => addRecentRef(refs, ref)),
      clearRecent: () => changeRefs(() => []),
    };
  }),
);

export function useRecentResults(): RecentResults {
  return useStore(useRecentStore());
}
