import { useMemo, useState, type ReactElement } from 'react';
import { DEFAULT_FILTER } from '../../../../domain/filter';
import { sortRows, type Sort } from '../../../../domain/sort';
import { useCurrentYear } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSession } from '../../../services/session';
import { EmptyState } from '../../shared/EmptyState';
import { ListScreen } from '../../shared/Screen';
import { useFilteredRows } from '../useFiltered';
import { ConflictNote } from './ConflictNote';
import { TableFooter } from './TableFooter';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';

/** FlashList lays out every item that it is given, so it gets them as the scrolling nears them. */
const FIRST_ROWS = 500;

/** The filter's plants as a sortable table with totals. */
export function PlantTable({ onShowMap }: { onShowMap(): void }): ReactElement {
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const changeFilter = useSession((session) => session.changeFilter);
  const [sort, setSort] = useState<Sort>({ key: 'capacity', descending: true });
  const filtered = useFilteredRows();
  const rows = useMemo(() => sortRows(dataset, filtered, sort), [dataset, filtered, sort]);

  const [reach, setReach] = useState({ rows, count: FIRST_ROWS, edition: 0 });
  if (reach.rows !== rows) setReach({ rows, count: FIRST_ROWS, edition: reach.edition + 1 });
  const reached = useMemo(() => rows.slice(0, reach.count), [rows, reach.count]);

  return (
    <>
      <TableHead sort={sort} onSort={setSort} />
      <ListScreen
        // A new order or filter starts from the top.
        key={reach.edition}
        testID="plant-table"
        data={reached}
        renderItem={({ item }) => (
          <TableRow plant={dataset.plantAt(item)} currentYear={currentYear} />
        )}
        onEndReachedThreshold={8}
        onEndReached={() =>
          reach.count < rows.length && setReach({ ...reach, count: 2 * reach.count })
        }
        ListHeaderComponent={ConflictNote}
        ListEmptyComponent={
          <EmptyState
            icon="filter-off-outline"
            title="No plants match these filters"
            text="Remove one of them, or start again."
            action={{ label: 'Reset filters', onPress: () => changeFilter(DEFAULT_FILTER) }}
          />
        }
      />
      <TableFooter rows={rows} onShowMap={onShowMap} />
    </>
  );
}
