import { useCallback, useSyncExternalStore } from 'react';
import { advanceNameIndex, isNameSortReady } from '../../../../domain/query/nameOrder';
import type { Sort } from '../../../../domain/query/sort';
import { useDataset } from '../../../services/dataset/useDataset';

/**
 * Prepares the sort by name in short tasks while the component is mounted. Returns false while
 * applying `sort` to `rowCount` rows would block on the remaining tasks.
 */
export function useNameIndexing(sort: Sort, rowCount: number): boolean {
  const dataset = useDataset();
  const startIndexing = useCallback(
    (onComplete: () => void) => {
      let timer = setTimeout(runNextStep);
      function runNextStep(): void {
        if (advanceNameIndex(dataset)) timer = setTimeout(runNextStep);
        else onComplete();
      }
      return () => clearTimeout(timer);
    },
    [dataset],
  );
  return useSyncExternalStore(
    startIndexing,
    () => sort.key !== 'name' || isNameSortReady(dataset, rowCount),
  );
}
