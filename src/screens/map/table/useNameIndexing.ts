import { useEffect } from 'react';
import { advanceNameIndex } from '../../../../domain/query/nameOrder';
import { useDataset } from '../../../services/dataset/useDataset';

/** Prepares the sort by name in short tasks while the component is mounted. */
export function useNameIndexing(): void {
  const dataset = useDataset();
  useEffect(() => {
    let timer = setTimeout(runNextStep);
    function runNextStep(): void {
      if (advanceNameIndex(dataset)) timer = setTimeout(runNextStep);
    }
    return () => clearTimeout(timer);
  }, [dataset]);
}
