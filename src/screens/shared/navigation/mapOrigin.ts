import { StackActions, useNavigation, type NavigationState } from '@react-navigation/native';
import { useSession, type MapOrigin } from '../../../services/session';

/** The screens of the root stack, which opening the Map tab closes. */
export function getMapOrigin({ routes: [tabs, ...stacked] }: NavigationState): MapOrigin {
  return {
    tabName: tabs.state?.routes[tabs.state.index ?? 0].name ?? 'Map',
    routes: stacked.map(({ name, params }) => ({ name, params })),
  };
}

/**
 * Returns a function that undoes the latest `goTo.filterOnMap`: it restores the map's state and
 * reopens the screens. Null if there is nothing to undo.
 */
export function useReturnFromMap(): (() => void) | null {
  const navigation = useNavigation();
  const origin = useSession((session) => session.mapHistory.at(-1)?.origin);
  const restoreMap = useSession((session) => session.restoreMap);
  if (!origin) return null;

  return () => {
    restoreMap();
    // Without `merge`, navigating to a tab clears its params.
    navigation.dispatch(StackActions.popTo('Tabs', { screen: origin.tabName, merge: true }));
    for (const { name, params } of origin.routes) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
}
