import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { listGrids, type GridOrder } from '../../../domain/grid/list';
import { useNowMs } from '../../services/clock';
import { useGridList } from '../../services/grid/useGrid';
import { space } from '../../theme';
import { INTENSITY_BANDS } from '../../theme/gridColors';
import { BandLegend } from '../shared/grid/BandLegend';
import { LiveNotes, NoLiveData } from '../shared/grid/LiveStatus';
import { useLiveControls } from '../shared/grid/useLiveControls';
import { EmptyState } from '../shared/ui/EmptyState';
import { Muted } from '../shared/ui/Muted';
import { ListScreen, Screen } from '../shared/ui/Screen';
import { SearchField } from '../shared/ui/SearchField';
import { Segments } from '../shared/ui/Segments';
import { GridRow } from './GridRow';

const ORDERS: { value: GridOrder; label: string }[] = [
  { value: 'name', label: 'A–Z' },
  { value: 'cleanest', label: 'Cleanest' },
  { value: 'dirtiest', label: 'Dirtiest' },
  { value: 'renewable', label: 'Renewable' },
];

export function LiveGridScreen(): ReactElement {
  const live = useGridList(useIsFocused());
  const refreshControl = useLiveControls(live);
  const nowMs = useNowMs();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<GridOrder>('name');

  const countries = live.reply?.countries;
  const shown = useMemo(
    () => listGrids({ countries: countries ?? [], zones: [] }, { query, order, nowMs }),
    [countries, order, query, nowMs],
  );

  if (!countries) {
    return (
      <Screen refreshControl={refreshControl}>
        <NoLiveData live={live} />
      </Screen>
    );
  }
  return (
    <ListScreen
      testID="grid-list"
      data={shown}
      keyExtractor={({ countryCode }) => countryCode}
      renderItem={({ item }) => (
        <GridRow entry={item} nowMs={nowMs} lastRefreshFailed={live.lastRefreshFailed} />
      )}
      refreshControl={refreshControl}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.header}>
          <LiveNotes live={live} />
          <SearchField placeholder="Search countries" value={query} onChangeText={setQuery} />
          <Segments label="Sort by" options={ORDERS} value={order} onChange={setOrder} />
          <BandLegend bands={INTENSITY_BANDS} unit="g/kWh" />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="earth-off"
          title="No live grid matches"
          text={`Only ${countries.length} countries have a live feed. Try another name.`}
        />
      }
      ListFooterComponent={
        shown.length === 0 ? null : (
          <Muted style={styles.footer}>
            Direct CO₂ of domestic generation in each grid’s latest complete hour.
          </Muted>
        )
      }
    />
  );
}

function Separator(): ReactElement {
  return <Divider style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  separator: { marginHorizontal: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
});
