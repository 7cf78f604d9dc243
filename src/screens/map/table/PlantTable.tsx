import { useMemo, type ReactElement } from 'react';
import { sortRows } from '../../../../domain/query/sort';
import { useCurrentYear } from '../../../services/clock';
import { useSession } from '../../../services/session';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListScreen } from '../../shared/ui/Screen';
import { Spinner } from '../../shared/ui/Spinner';
import { useScrollReset } from '../../shared/ui/useScrollReset';
import { useSelection } from '../useFiltered';
import { TableFooter } from './TableFooter';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';
import { useNameIndexing } from './useNameIndexing';

/** The filter's plants as a sortable table with totals. */
export function PlantTable(): ReactElement {
  const currentYear = useCurrentYear();
  const year = useSession((session) => session.map.filter.year) ?? currentYear;
  const sort = useSession((session) => session.map.sort);
  const changeMap = useSession((session) => session.changeMap);
  const resetFilter = useSession((session) => session.resetFilter);
  const { dataset, rows: filtered } = useSelection();
  const isSortReady = useNameIndexing(sort, filtered.length);
  const rows = useMemo(
    () => (isSortReady ? sortRows(dataset, filtered, sort, year) : []),
    [isSortReady, dataset, filtered, sort, year],
  );

  const listRef = useScrollReset<number>(rows);

  return (
    <>
      <TableHead sort={sort} onSort={(next) => changeMap({ sort: next })} />
      {isSortReady ? (
        <ListScreen
          ref={listRef}
          testID="plant-table"
          data={rows}
          renderItem={({ item }) => <TableRow plant={dataset.plantAt(item)} year={year} />}
          ListEmptyComponent={
            <EmptyState
              icon="filter-off-outline"
              title="No plants match these filters"
              text="Remove one of them, or start again."
              action={{ label: 'Reset filters', onPress: resetFilter }}
            />
          }
        />
      ) : (
        <Spinner label="Sorting by name" style={{ flex: 1 }} />
      )}
      <TableFooter rows={rows} />
    </>
  );
}
