import { useMemo } from 'react';
import type { Filter } from '../../../domain/query/filter';
import { selectPlants, type Selection } from '../../../domain/query/selection';
import { computeTotals, type Totals } from '../../../domain/query/totals';
import { useDataset } from '../../services/dataset/useDataset';
import { useSession } from '../../services/session';
import { useResolvedFilter } from '../../services/useResolvedFilter';

export function useMapFilter(): Filter {
  return useResolvedFilter(useSession((session) => session.map.filter));
}

/** The result of the map's filter. */
export function useSelection(): Selection {
  return selectPlants(useDataset(), useMapFilter());
}

export function useFilteredTotals(): Totals {
  const { dataset, rows } = useSelection();
  return useMemo(() => computeTotals(dataset, rows), [dataset, rows]);
}
