import { useMemo, useState, type ReactElement } from 'react';
import { sortRows } from '../../../../domain/query/sort';
import { useCurrentYear } from '../../../services/clock';
import { useSession } from '../../../services/session';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListScreen } from '../../shared/ui/Screen';
import { useScrollReset } from '../../shared/ui/useScrollReset';
import { useSelection } from '../useFiltered';
import { TableFooter } from './TableFooter';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';
import { useNameFolding } from './useNameFolding';

/** FlashList lays out every item that it is given, so it gets them as the scrolling nears them. */
const FIRST_ROWS = 500;

/** The filter's plants as a sortable table with totals. */
export function PlantTable(): ReactElement {
  const currentYear = useCurrentYear();
  const year = useSession((session) => session.map.filter.year) ?? currentYear;
  const sort = useSession((session) => session.map.sort);
  const changeMap = useSession((session) => session.changeMap);
  const resetFilter = useSession((session) => session.resetFilter);
  // Sorting by name needs every name folded.
  useNameFolding();
  const { dataset, rows: filtered } = useSelection();
  const rows = useMemo(
    () => sortRows(dataset, filtered, sort, year),
    [dataset, filtered, sort, year],
  );

  const [loaded, setLoaded] = useState({ rows, rowCount: FIRST_ROWS });
  const rowCount = loaded.rows === rows ? loaded.rowCount : FIRST_ROWS;
  const loadedRows = useMemo(() => rows.slice(0, rowCount), [rows, rowCount]);
  const listRef = useScrollReset<number>(rows);

  return (
    <>
      <TableHead sort={sort} onSort={(next) => changeMap({ sort: next })} />
      <ListScreen
        ref={listRef}
        testID="plant-table"
        data={loadedRows}
        renderItem={({ item }) => <TableRow plant={dataset.plantAt(item)} year={year} />}
        onEndReachedThreshold={8}
        onEndReached={() => rowCount < rows.length && setLoaded({ rows, rowCount: 2 * rowCount })}
        ListEmptyComponent={
          <EmptyState
            icon="filter-off-outline"
            title="No plants match these filters"
            text="Remove one of them, or start again."
            action={{ label: 'Reset filters', onPress: resetFilter }}
          />
        }
      />
      <TableFooter rows={rows} />
    </>
  );
}
