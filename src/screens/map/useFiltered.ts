import { useMemo } from 'react';
import { selectRows } from '../../../domain/query/filter';
import { totalsOf, type Totals } from '../../../domain/query/totals';
import { useDataset } from '../../services/dataset/useDataset';
import { useSession } from '../../services/session';

/** The rows that pass the session's filter. */
export function useFilteredRows(): readonly number[] {
  const filter = useSession((session) => session.filter);
  return selectRows(useDataset(), filter);
}

export function useFilteredTotals(): Totals {
  const dataset = useDataset();
  const rows = useFilteredRows();
  const countryCodes = useSession((session) => session.filter.countryCodes);
  return useMemo(() => totalsOf(dataset, rows, countryCodes), [dataset, rows, countryCodes]);
}
