import { useEffect } from 'react';
import { foldPagesInBatches } from '../../../../domain/dataset/foldedText';
import { useDataset } from '../../../services/dataset/useDataset';

/** Folds the plants' names in short tasks while the component is mounted. */
export function useNameFolding(): void {
  const { names } = useDataset();
  useEffect(() => {
    const steps = foldPagesInBatches(names);
    let timer = setTimeout(runNextStep);
    function runNextStep(): void {
      if (!steps.next().done) timer = setTimeout(runNextStep);
    }
    return () => clearTimeout(timer);
  }, [names]);
}
