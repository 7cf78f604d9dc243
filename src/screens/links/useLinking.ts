import {
  findFocusedRoute,
  StackActions,
  type CommonActions,
  type LinkingOptions,
  type NavigationAction,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { useDataset } from '../../services/dataset/useDataset';
import { useServices } from '../../services/Services';
import { useSessionStore } from '../../services/session';
import { getMapOrigin } from '../shared/navigation/mapOrigin';
import type { Routes } from '../shared/navigation/routes';
import { formatPath } from './linkCodec';
import { createRootState, getLinkTarget, isTab, resolveLink } from './navigationState';
import { extractPath } from './pathSyntax';

/** Connects the link table to React Navigation. `initialPath` is the link that launched the app. */
export function useLinking(
  container: NavigationContainerRef<Routes>,
  initialPath: string | null,
): LinkingOptions<Routes> {
  const { linkPrefix } = useServices();
  const dataset = useDataset();
  const sessionStore = useSessionStore();

  return useMemo(
    () => ({
      prefixes: [linkPrefix],
      getInitialURL: () => (initialPath === null ? null : linkPrefix + initialPath),

      subscribe(navigateToUrl) {
        const subscription = Linking.addEventListener('url', ({ url }) => {
          const path = extractPath(url, linkPrefix);
          const rootState = container.getRootState();
          if (path === null || !rootState) return;
          const destination = resolveLink(dataset, path);
          if (destination.name === 'Map') {
            sessionStore.getState().openMap(destination.params, getMapOrigin(rootState));
          }
          navigateToUrl(linkPrefix + path);
        });
        return () => subscription.remove();
      },

      getStateFromPath(pathWithSlash) {
        const path = extractPath(pathWithSlash, '/');
        return createRootState(path === null ? [] : [resolveLink(dataset, path)]);
      },

      // A linked screen opens on top of the others, so that no unsaved work is closed.
      getActionFromState(state) {
        const { name, params } = findFocusedRoute(state) ?? { name: 'Map' };
        const action = isTab({ name })
          ? StackActions.popTo('Tabs', { screen: name, params })
          : StackActions.push(name, params);
        // React Navigation dispatches any action, but types only the common ones.
        return action as NavigationAction as CommonActions.Action;
      },

      getPathFromState(state) {
        const route = findFocusedRoute(state);
        if (route?.name === 'BadLink') return `/${(route.params as Routes['BadLink']).path}`;
        const target = route && getLinkTarget(route, sessionStore.getState().map);
        return target ? `/${formatPath(target)}` : '/';
      },
    }),
    [container, dataset, initialPath, linkPrefix, sessionStore],
  );
}
