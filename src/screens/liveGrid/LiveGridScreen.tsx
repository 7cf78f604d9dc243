import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchGrids } from '../../../domain/grid/search';
import { useGridList } from '../../services/grid/useGrid';
import { useGridPins } from '../../services/grid/useGridPins';
import { column, space } from '../../theme';
import { LiveProblemBar, NoLiveData } from '../shared/grid/LiveStatus';
import { useLiveControls } from '../shared/grid/useLiveControls';
import { useOpenGrid } from '../shared/grid/useOpenGrid';
import type { TabRoutes } from '../shared/navigation/routes';
import { Button } from '../shared/ui/Button';
import { DeferredMount } from '../shared/ui/DeferredMount';
import { Screen } from '../shared/ui/Screen';
import { SearchField } from '../shared/ui/SearchField';
import { Segments } from '../shared/ui/Segments';
import { GridListView } from './GridListView';
import { GridMap } from './GridMap';
import { MEASURE_OPTIONS } from './measures';
import { ShareGridRanking } from './ShareGridRanking';

type LiveGridScreenProps = BottomTabScreenProps<TabRoutes, 'LiveGrid'>;

export function LiveGridScreen({ navigation, route }: LiveGridScreenProps): ReactElement {
  const { mode = 'list', order = 'name', measure = 'intensity' } = route.params ?? {};
  const isMap = mode === 'map';
  const live = useGridList(useIsFocused());
  const list = live.response;
  // Read while the list loads, so that its rows do not move once the pins arrive.
  const { pinnedIds } = useGridPins();
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const openGrid = useOpenGrid();

  const shareButton = useMemo(() => {
    if (!list || isMap || hasQuery || order === 'name') return null;
    return <ShareGridRanking list={list} order={order} />;
  }, [list, isMap, hasQuery, order]);
  const refreshControl = useLiveControls(live, shareButton);

  if (!list) {
    return (
      <Screen refreshControl={refreshControl}>
        <NoLiveData live={live} />
      </Screen>
    );
  }

  const openBestMatch = (): void => {
    const [bestMatch] = hasQuery ? searchGrids(list, query) : [];
    if (bestMatch) openGrid(bestMatch);
  };

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.fill}>
          {isMap ? (
            <Segments
              label="Shade by"
              options={MEASURE_OPTIONS}
              value={measure}
              onChange={(value) => navigation.setParams({ measure: value })}
            />
          ) : (
            <SearchField
              placeholder="Country or zone"
              aria-label="Search countries and zones"
              value={query}
              onChangeText={setQuery}
              onSubmitEditing={openBestMatch}
            />
          )}
        </View>
        <Button
          compact
          mode="contained-tonal"
          icon={isMap ? 'format-list-bulleted' : 'map-outline'}
          aria-label={isMap ? 'Show list' : 'Show map'}
          maxFontSizeMultiplier={1.2}
          style={styles.modeButton}
          onPress={() => navigation.setParams({ mode: isMap ? 'list' : 'map' })}
        >
          {isMap ? 'List' : 'Map'}
        </Button>
      </View>
      {isMap ? (
        <DeferredMount>
          <GridMap list={list} live={live} measure={measure} />
        </DeferredMount>
      ) : (
        <>
          <GridListView
            list={list}
            pinnedIds={pinnedIds}
            query={query}
            order={order}
            lastRefreshFailed={live.lastRefreshFailed}
            refreshControl={refreshControl}
            onOrderChange={(value) => navigation.setParams({ order: value })}
          />
          <LiveProblemBar live={live} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  fill: { flex: 1 },
  modeButton: { minWidth: 84 },
});
