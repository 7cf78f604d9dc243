import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { GRID_COUNTRIES, hasLiveGrid } from '../../../domain/grid/coverage';
import { dayOf } from '../../../domain/grid/day';
import { wallClockOf } from '../../../domain/grid/wallClock';
import type { GridSnapshot } from '../../../domain/grid/wire';
import { useGridSnapshot, type Live } from '../../services/grid/useGrid';
import { NoLiveData } from '../shared/grid/LiveStatus';
import { useLiveControls } from '../shared/grid/useLiveControls';
import type { ScreenProps } from '../shared/navigation/routes';
import { Screen } from '../shared/ui/Screen';
import { CleanestHour } from './CleanestHour';
import { DayChart } from './DayChart';
import { GridSource } from './GridSource';
import { Headline } from './Headline';
import { OutputByFuel } from './OutputByFuel';

export function CountryGridScreen({ navigation, route }: ScreenProps<'CountryGrid'>): ReactElement {
  const { countryCode } = route.params;
  const live = useGridSnapshot(countryCode, useIsFocused());
  const refreshControl = useLiveControls(live);

  // A newer server can cover countries that this version of the app does not list.
  const title = hasLiveGrid(countryCode)
    ? GRID_COUNTRIES[countryCode].name
    : live.reply?.countryName;
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <Screen testID="country-grid" refreshControl={refreshControl}>
      {live.reply ? <Sections snapshot={live.reply} live={live} /> : <NoLiveData live={live} />}
    </Screen>
  );
}

interface SectionsProps {
  snapshot: GridSnapshot;
  live: Live<GridSnapshot>;
}

function Sections({ snapshot, live }: SectionsProps): ReactElement {
  const day = useMemo(() => dayOf(snapshot), [snapshot]);
  const clock = useMemo(() => wallClockOf(snapshot), [snapshot]);
  return (
    <>
      <Headline snapshot={snapshot} live={live} clock={clock} />
      <DayChart snapshot={snapshot} day={day} clock={clock} />
      <CleanestHour day={day} clock={clock} />
      <OutputByFuel snapshot={snapshot} clock={clock} />
      <GridSource snapshot={snapshot} clock={clock} />
    </>
  );
}
