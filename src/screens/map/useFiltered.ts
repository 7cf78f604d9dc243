import { useMemo } from 'react';
import { selectPlants, type Selection } from '../../../domain/query/selection';
import { computeTotals, type Totals } from '../../../domain/query/totals';
import { useDataset } from '../../services/dataset/useDataset';
import { useSession } from '../../services/session';

/** The result of the session's filter. */
export function useSelection(): Selection {
  const filter = useSession((session) => session.filter);
  return selectPlants(useDataset(), filter);
}

export function useFilteredTotals(): Totals {
  const { dataset, rows } = useSelection();
  return useMemo(() => computeTotals(dataset, rows), [dataset, rows]);
}
