import { useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, makeStyles, space } from '../../theme';
import { FilterBar } from './filter/FilterBar';
import { FilterButton } from './filter/FilterButton';
import { FilterSheet } from './filter/FilterSheet';
import { FloatingButton } from './Floating';
import { LegendSheet } from './LegendSheet';
import { MapSummary } from './MapSummary';
import { PlantMap } from './PlantMap';
import { PlantsHere } from './PlantsHere';
import { PreviewCard } from './PreviewCard';
import { Search } from './search/Search';
import { PlantTable } from './table/PlantTable';
import { useBackButton } from './useBackButton';
import { useMapFilter } from './useFiltered';
import { useMapFocus } from './useMapFocus';

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const focus = useMapFocus();
  const filter = useMapFilter();
  const [sheet, setSheet] = useState<'filter' | 'legend' | null>(null);
  const [top, measureTop] = useHeight();
  const [bottom, measureBottom] = useHeight();
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);
  const { view, searching, selected, listedRows } = focus;
  const hasCard = selected !== null || listedRows !== null;
  const showMap = (): void => focus.setView('map');
  const closeSheet = (): void => setSheet(null);

  useBackButton(view === 'table' || hasCard, view === 'table' ? showMap : focus.clear);

  return (
    <View style={styles.screen}>
      {/* The map stays alive under the table, so that it is there at once on the way back. */}
      <View aria-hidden={searching} style={[styles.layer, view === 'table' && styles.hidden]}>
        <PlantMap focus={focus} insets={insets} />
        {!hasCard && (
          <View style={[styles.tools, { bottom }]}>
            <FloatingButton
              icon="arrow-expand-all"
              label="Fit the map to these plants"
              onPress={() => focus.fit(filter)}
            />
            <FloatingButton
              icon="information-outline"
              label="Legend"
              onPress={() => setSheet('legend')}
            />
          </View>
        )}
        <View style={styles.dock} onLayout={measureBottom}>
          {listedRows && <PlantsHere rows={listedRows} onClose={focus.clear} />}
          {selected && <PreviewCard row={selected.row} onClose={focus.clear} />}
          {!hasCard && <MapSummary onShowTable={() => focus.setView('table')} />}
        </View>
      </View>

      {view === 'table' && (
        <View aria-hidden={searching} style={[styles.layer, { top }]}>
          <PlantTable onShowMap={showMap} />
        </View>
      )}

      <Search
        open={searching}
        onOpenChange={focus.setSearching}
        paddingTop={safeArea.top + space.md}
        beside={<FilterButton onPress={() => setSheet('filter')} />}
        below={<FilterBar />}
        onLayout={measureTop}
        onChoosePlant={focus.showPlant}
      />

      <FilterSheet open={sheet === 'filter'} onClose={closeSheet} onPlacesChange={focus.fit} />
      {sheet === 'legend' && <LegendSheet onClose={closeSheet} />}
    </View>
  );
}

function useHeight(): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  // A hidden view measures zero, and comes back as high as it was.
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)];
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  hidden: { display: 'none' },
  tools: { position: 'absolute', right: space.md, gap: space.sm, paddingBottom: space.sm },
  dock: {
    ...column,
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
}));
