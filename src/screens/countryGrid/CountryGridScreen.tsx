import { useIsFocused } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { describeGrid, getGridName, isGridId } from '../../../domain/grid/grids';
import { createGridClock } from '../../../domain/grid/wallClock';
import { listZones } from '../../../domain/grid/zones';
import { useGridList, useGridSnapshot } from '../../services/grid/useGrid';
import { LiveProblemBar, NoLiveData } from '../shared/grid/LiveStatus';
import { useLiveControls } from '../shared/grid/useLiveControls';
import type { CountryGridParams, ScreenProps } from '../shared/navigation/routes';
import { BelowFold } from '../shared/ui/BelowFold';
import { DeferredMount } from '../shared/ui/DeferredMount';
import { Screen } from '../shared/ui/Screen';
import { BestHoursSection } from './BestHoursSection';
import { GridSource } from './GridSource';
import { Headline } from './Headline';
import { HistorySection } from './HistorySection';
import { OutputByFuel } from './OutputByFuel';
import { PinButton } from './PinButton';
import { ZoneList } from './ZoneList';

export function getGridTitle({ countryCode, zoneId }: CountryGridParams): string {
  const gridId = zoneId ?? countryCode;
  return isGridId(gridId) ? getGridName(describeGrid(gridId)) : 'Country Grid';
}

/** The live grid of a country or of one of its zones. */
export function CountryGridScreen({ navigation, route }: ScreenProps<'CountryGrid'>): ReactElement {
  const { countryCode, zoneId, range = 'day', chart = 'mix' } = route.params;
  const gridId = zoneId ?? countryCode;
  const hasZones = zoneId === undefined && listZones(countryCode).length > 0;
  const isFocused = useIsFocused();
  const live = useGridSnapshot(gridId, isFocused);
  const liveList = useGridList(isFocused && hasZones);
  const { response: snapshot, refresh: refreshSnapshot } = live;
  const { refresh: refreshList } = liveList;

  const refresh = useCallback(
    () => Promise.all([refreshSnapshot(), hasZones && refreshList()]),
    [refreshSnapshot, refreshList, hasZones],
  );
  const pinButton = useMemo(() => <PinButton gridId={gridId} />, [gridId]);
  const refreshControl = useLiveControls({ ...live, refresh }, pinButton);
  const clock = useMemo(() => snapshot && createGridClock(snapshot), [snapshot]);

  // A newer server can cover grids that this version of the app does not list.
  const unlistedName = snapshot && !isGridId(gridId) ? getGridName(snapshot) : null;
  useLayoutEffect(() => {
    if (unlistedName !== null) navigation.setOptions({ title: unlistedName });
  }, [navigation, unlistedName]);

  // Zones have feeds of their own, so they are listed even if the country's has failed.
  const zoneList = hasZones && <ZoneList countryCode={countryCode} live={liveList} />;
  return (
    <>
      <Screen testID="country-grid" refreshControl={refreshControl}>
        {snapshot && clock ? (
          <DeferredMount>
            <Headline
              snapshot={snapshot}
              clock={clock}
              lastRefreshFailed={live.lastRefreshFailed}
            />
            <HistorySection
              snapshot={snapshot}
              clock={clock}
              range={range}
              chart={chart}
              onChange={navigation.setParams}
            />
            <BelowFold>
              <BestHoursSection snapshot={snapshot} clock={clock} />
              {zoneList}
              <OutputByFuel snapshot={snapshot} clock={clock} />
              <GridSource snapshot={snapshot} clock={clock} />
            </BelowFold>
          </DeferredMount>
        ) : (
          <>
            <NoLiveData live={live} />
            {!live.isLoading && zoneList}
          </>
        )}
      </Screen>
      <LiveProblemBar live={live} />
    </>
  );
}
