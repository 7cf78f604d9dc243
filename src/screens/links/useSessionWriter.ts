import type { NavigationContainerRef, NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useCompareStore } from '../../services/compareSet';
import { useSessionStore, type MapState } from '../../services/session';
import { useSessionStorage, type StoredView } from '../../services/sessionStorage';
import type { Routes } from '../shared/navigation/routes';
import { formatPath } from './linkCodec';
import { getLinkTarget, type ScreenRoute } from './navigationState';

/** A screen that ends the process sooner than this after it opens is never stored. */
const WRITE_DELAY_MS = 2000;

function createStoredView(rootState: NavigationState, map: MapState): StoredView {
  function formatRoute(route: ScreenRoute): string | undefined {
    const target = getLinkTarget(route, map);
    return target ? formatPath(target) : undefined;
  }

  const [{ state: tabState }, ...stackedRoutes] = rootState.routes;
  const tabRoute = tabState?.routes[tabState.index ?? 0];
  return {
    map: formatRoute({ name: 'Map' }),
    tab: tabRoute && tabRoute.name !== 'Map' ? formatRoute(tabRoute) : undefined,
    screens: stackedRoutes.flatMap((route) => formatRoute(route) ?? []),
  };
}

/** Stores the Compare set on each change, and the view once it settles or the app is left. */
export function useSessionWriter(container: NavigationContainerRef<Routes>): void {
  const storage = useSessionStorage();
  const sessionStore = useSessionStore();
  const compareStore = useCompareStore();

  useEffect(
    () => compareStore.subscribe(({ plants }) => storage.writeComparedPlants(plants)),
    [compareStore, storage],
  );

  useEffect(() => {
    // Kept here because `container` has no state by the time of the cleanup.
    let rootState: NavigationState | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function writeView(): void {
      clearTimeout(timer);
      if (rootState) storage.writeView(createStoredView(rootState, sessionStore.getState().map));
    }

    function scheduleWrite(): void {
      if (container.isReady()) rootState = container.getRootState();
      clearTimeout(timer);
      timer = setTimeout(writeView, WRITE_DELAY_MS);
    }

    scheduleWrite();
    const unsubscribeNavigation = container.addListener('state', scheduleWrite);
    const unsubscribeSession = sessionStore.subscribe(({ map }, previous) => {
      // A pan schedules no write. Its camera is stored with the next one.
      if (!shallow({ ...map, camera: null }, { ...previous.map, camera: null })) scheduleWrite();
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') writeView();
    });

    return () => {
      unsubscribeNavigation();
      unsubscribeSession();
      appStateSubscription.remove();
      writeView();
    };
  }, [container, sessionStore, storage]);
}
