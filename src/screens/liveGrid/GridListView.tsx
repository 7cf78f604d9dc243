import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import { formatCount } from '../../../domain/format/format';
import { getGridId } from '../../../domain/grid/grids';
import {
  listGridRows,
  type GridListRow,
  type GridOrder,
  type GridSection,
} from '../../../domain/grid/list';
import type { GridList } from '../../../domain/grid/wire';
import { useNowMs } from '../../services/clock';
import { space } from '../../theme';
import { GridRow } from '../shared/grid/GridRow';
import { useOpenGrid } from '../shared/grid/useOpenGrid';
import { EmptyState } from '../shared/ui/EmptyState';
import { Muted } from '../shared/ui/Muted';
import { ListScreen } from '../shared/ui/Screen';
import { Segments } from '../shared/ui/Segments';
import { Text } from '../shared/ui/Text';
import { useScrollReset } from '../shared/ui/useScrollReset';

const ORDER_OPTIONS: { value: GridOrder; label: string }[] = [
  { value: 'name', label: 'A–Z' },
  { value: 'cleanest', label: 'Cleanest' },
  { value: 'dirtiest', label: 'Dirtiest' },
  { value: 'renewable', label: 'Renewable' },
];

const HEADINGS: Record<GridSection, { title: string; caption?: string }> = {
  pinned: { title: 'Pinned' },
  countries: { title: 'Countries' },
  unranked: {
    title: 'Not ranked',
    caption: 'Stale, incomplete or over a quarter unknown fuel',
  },
};

interface GridListViewProps {
  list: GridList;
  pinnedIds: readonly string[];
  query: string;
  order: GridOrder;
  lastRefreshFailed: boolean;
  refreshControl: ReactElement<RefreshControlProps>;
  onOrderChange(order: GridOrder): void;
}

export function GridListView(props: GridListViewProps): ReactElement {
  const { list, pinnedIds, query, order, lastRefreshFailed, refreshControl, onOrderChange } = props;
  const hasQuery = query.trim() !== '';
  const nowMs = useNowMs();
  const openGrid = useOpenGrid();
  const listRef = useScrollReset<GridListRow>(query);
  const rows = useMemo(
    () => listGridRows(list, { query, order, nowMs, pinnedIds }),
    [list, query, order, nowMs, pinnedIds],
  );

  return (
    <ListScreen
      ref={listRef}
      testID="grid-list"
      data={rows}
      keyExtractor={(row) => (row.kind === 'heading' ? row.section : getGridId(row.entry))}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === 'heading' ? (
          <SectionHeading section={row.section} />
        ) : (
          <GridRow
            entry={row.entry}
            rank={row.rank}
            nowMs={nowMs}
            lastRefreshFailed={lastRefreshFailed}
            onPress={openGrid}
          />
        )
      }
      refreshControl={refreshControl}
      ListHeaderComponent={
        hasQuery ? null : (
          <View style={styles.header}>
            <Segments
              label="Sort by"
              options={ORDER_OPTIONS}
              value={order}
              onChange={onOrderChange}
            />
          </View>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="earth-off"
          title="No live grid matches"
          text={`Live feeds cover ${formatCount(list.countries.length, 'country', 'countries')}. Try another name.`}
        />
      }
      ListFooterComponent={
        rows.length === 0 ? null : (
          <Muted style={styles.block}>
            Direct CO₂ of domestic generation in each grid’s latest complete hour.
          </Muted>
        )
      }
    />
  );
}

function SectionHeading({ section }: { section: GridSection }): ReactElement {
  const { title, caption } = HEADINGS[section];
  return (
    <View style={styles.block}>
      <Text variant="titleLarge" role="heading" aria-level={2}>
        {title}
      </Text>
      {caption ? <Muted>{caption}</Muted> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  block: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
