import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import type { NavigatorOverrides } from '../../src/screens/Navigator';
import { useSession } from '../../src/services/session';

const ADDRESS_UPDATE_DELAY_MS = 500;

/**
 * React Navigation rewrites the address only when its own state changes, and the map's state is
 * outside it. An empty `setParams` makes it do so.
 */
function MapAddressUpdater(): null {
  const container = useContext(NavigationContainerRefContext);
  const map = useSession((session) => session.map);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (container?.getCurrentRoute()?.name === 'Map') container.setParams({});
    }, ADDRESS_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [container, map]);
  return null;
}

export const navigatorOverrides: NavigatorOverrides = {
  containerProps: { documentTitle: { enabled: false } },
  // In a browser, a long list that loses its height under another screen renders every row.
  screenOptions: { detachPreviousScreen: false, freezeOnBlur: false, cardStyle: { flex: 1 } },
  children: <MapAddressUpdater />,
};
