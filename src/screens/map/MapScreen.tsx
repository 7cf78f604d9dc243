import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDataset } from '../../services/dataset/useDataset';
import { useSession } from '../../services/session';
import { column, makeStyles, space } from '../../theme';
import { useReturnFromMap } from '../shared/navigation/mapOrigin';
import { FilterBar } from './filter/FilterBar';
import { FilterButton } from './filter/FilterButton';
import { Floating } from './Floating';
import { MapSummary } from './MapSummary';
import { MapTools } from './MapTools';
import { PlantMap } from './PlantMap';
import { PlantsHere } from './PlantsHere';
import { PreviewCard } from './PreviewCard';
import { Search } from './search/Search';
import { PlantTable } from './table/PlantTable';
import { useBackButton } from './useBackButton';
import { useMapFocus, type MapFocus } from './useMapFocus';

export function MapScreen({ linkButton }: { linkButton: ReactNode }): ReactElement {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const dataset = useDataset();
  const focus = useMapFocus();
  const isTable = useSession((session) => session.map.mode === 'table');
  const showPlant = useSession((session) => session.showPlant);
  const [top, measureTop] = useHeight();
  const [bottom, measureBottom] = useHeight();
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);
  const goBack = useBackAction(focus);
  useBackButton(goBack !== null, () => goBack?.());

  return (
    <View style={styles.screen}>
      <View
        aria-hidden={focus.searching || isTable}
        collapsable={false}
        style={[styles.layer, isTable && styles.hidden]}
      >
        <PlantMap focus={focus} insets={insets} isHidden={isTable} />
        {!isTable && (
          <View style={styles.dock} onLayout={measureBottom}>
            <Dock focus={focus} />
          </View>
        )}
      </View>

      {isTable && (
        <View aria-hidden={focus.searching} style={[styles.layer, { top }]}>
          <PlantTable />
        </View>
      )}

      <Search
        open={focus.searching}
        onOpenChange={focus.setSearching}
        paddingTop={safeArea.top + space.md}
        beside={
          <>
            <FilterButton onAreaChange={focus.fit} />
            <Floating round>{linkButton}</Floating>
          </>
        }
        below={<FilterBar />}
        onLayout={measureTop}
        onChoosePlant={(row) => showPlant(dataset.plantAt(row).id)}
      />
    </View>
  );
}

function Dock({ focus }: { focus: MapFocus }): ReactElement {
  const { listedRows, selected } = focus;
  if (listedRows) return <PlantsHere rows={listedRows} onClose={focus.clear} />;
  if (selected) return <PreviewCard selected={selected} onClose={focus.clear} />;
  return (
    <>
      <MapTools onFit={focus.fit} />
      <MapSummary />
    </>
  );
}

/** What Android's Back does: it undoes the last step, or is left to the system if this is null. */
function useBackAction({ selected, listedRows, clear }: MapFocus): (() => void) | null {
  const mode = useSession((session) => session.map.mode);
  const request = useSession((session) => session.mapRequest);
  const changeMap = useSession((session) => session.changeMap);
  const returnFromMap = useReturnFromMap();
  if (mode === 'map') return selected || listedRows ? clear : returnFromMap;
  const wasOpenedAsTable = request?.kind === 'state' && request.state.mode === 'table';
  return wasOpenedAsTable && returnFromMap ? returnFromMap : () => changeMap({ mode: 'map' });
}

function useHeight(): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  // A view in an inactive tab can measure zero, and returns at its former height.
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)];
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  // On iOS, `display: 'none'` would destroy the map's WebView.
  hidden: { opacity: 0, pointerEvents: 'none' },
  dock: {
    ...column,
    position: 'absolute',
    bottom: 0,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
}));
