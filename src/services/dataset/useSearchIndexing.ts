import { useEffect } from 'react';
import { buildSearchIndexes } from '../../../domain/search/search';
import { useDataset } from './useDataset';

/** Builds the search indexes in short tasks while the component is mounted. */
export function useSearchIndexing(): void {
  const dataset = useDataset();
  useEffect(() => {
    const steps = buildSearchIndexes(dataset);
    let timer = setTimeout(runNextStep);
    function runNextStep(): void {
      if (!steps.next().done) timer = setTimeout(runNextStep);
    }
    return () => clearTimeout(timer);
  }, [dataset]);
}
