import { Keyboard } from 'react-native';
import { createResultRef } from '../../../../domain/search/recent';
import type { SearchResult } from '../../../../domain/search/search';
import { useDataset } from '../../../services/dataset/useDataset';
import { useRecentResults } from '../../../services/recentResults';
import { useGoTo } from '../../shared/navigation/useGoTo';

/** Returns a function that opens a result and records it as recent. */
export function useOpenResult(
  onChoosePlant: (row: number) => void,
): (result: SearchResult) => void {
  const dataset = useDataset();
  const goTo = useGoTo();
  const { addRecent } = useRecentResults();

  return (result) => {
    const ref = createResultRef(dataset, result);
    Keyboard.dismiss();
    addRecent(ref);
    switch (result.kind) {
      case 'set':
        return goTo.filterOnMap(result.filter);
      case 'plant':
        return onChoosePlant(result.row);
      case 'company':
        return goTo.owner(ref.key);
      case 'area':
        return goTo.area(result.area.id);
    }
  };
}
