import { useCallback, useSyncExternalStore } from 'react';
import { getIndexBuilder, type SearchIndex } from '../../../domain/search/searchIndex';
import { useDataset } from './useDataset';

/** Builds the search index in short tasks while the component is mounted. Null until it has a part. */
export function useSearchIndex(): SearchIndex | null {
  const builder = getIndexBuilder(useDataset());
  const startBuilding = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function runTask(): void {
        builder.advance();
        if (!builder.getIndex()?.isComplete) timer = setTimeout(runTask);
        onChange();
      }
      runTask();
      return () => clearTimeout(timer);
    },
    [builder],
  );
  return useSyncExternalStore(startBuilding, builder.getIndex);
}
