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
  // In a browser, a detached list loses its height and renders every row. `contentVisibility` also
  // stops a covered screen's layout and painting, but keeps its size.
  getScreenOptions(isFocused) {
    const cardStyle = { flex: 1, contentVisibility: isFocused ? 'visible' : 'hidden' };
    return { detachPreviousScreen: false, freezeOnBlur: false, cardStyle };
  },
  children: <MapAddressUpdater />,
};
