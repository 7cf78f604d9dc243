import { useEffect, useState, type ReactElement } from 'react';
import { formatCount, formatPower } from '../../../../domain/format/format';
import { describeFilter } from '../../../../domain/query/criteria';
import { selectsBatteries } from '../../../../domain/query/filter';
import { computeTotals, type Totals } from '../../../../domain/query/totals';
import { selectSet, type SetFilter } from '../../../../domain/search/plantSet';
import { useDataset } from '../../../services/dataset/useDataset';
import { BatteryCoverageNote } from '../../shared/plant/BatteryCoverageNote';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';

/** Totals can take a pass over every unit, so they wait for a pause in typing. */
const TOTALS_DEBOUNCE_MS = 150;

interface SetRowProps {
  filter: SetFilter;
  hasTotals: boolean;
  onPress(): void;
}

/** Offers the map filter that a query describes. */
export function SetRow({ filter, hasTotals, onPress }: SetRowProps): ReactElement {
  const dataset = useDataset();
  const totals = useDebouncedTotals(hasTotals ? filter : null);
  return (
    <ListRow
      testID="set-result"
      leading={<IconTile icon="filter-variant" tone="accent" />}
      title={describeFilter(dataset, filter)}
      subtitle={
        totals
          ? `${formatCount(totals.plantCount, 'plant')} · ${formatPower(totals.capacityMw)}`
          : 'Show on map'
      }
      onPress={onPress}
    >
      {totals && selectsBatteries(filter) && <BatteryCoverageNote />}
    </ListRow>
  );
}

function useDebouncedTotals(filter: SetFilter | null): Totals | null {
  const dataset = useDataset();
  const [computed, setComputed] = useState<{ filter: SetFilter; totals: Totals } | null>(null);
  useEffect(() => {
    if (!filter) return;
    const timer = setTimeout(() => {
      const { dataset: projection, rows } = selectSet(dataset, filter);
      setComputed({ filter, totals: computeTotals(projection, rows) });
    }, TOTALS_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [dataset, filter]);
  return computed?.filter === filter ? computed.totals : null;
}
