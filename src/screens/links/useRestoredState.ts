import type { InitialState } from '@react-navigation/native';
import { useState } from 'react';
import { useCompareStore } from '../../services/compareSet';
import { useDataset } from '../../services/dataset/useDataset';
import { useServices } from '../../services/Services';
import { useSessionStore } from '../../services/session';
import { parsePath, type LinkTarget } from './linkCodec';
import { createRootState, resolveLink } from './navigationState';
import type { Launch } from './useLaunch';

/**
 * Restores the Compare set and the map, and returns the stored screens. Returns undefined if a
 * link launched the app, which leaves the first screen to `useLinking`.
 */
export function useRestoredState({
  view,
  comparedPlants,
  linkPath,
}: Launch): InitialState | undefined {
  const { logger } = useServices();
  const dataset = useDataset();
  const sessionStore = useSessionStore();
  const compareStore = useCompareStore();

  /** Unlike a link, a stored path with an invalid value keeps its other values. */
  function restoreTarget(path: string | undefined): LinkTarget | null {
    if (path === undefined) return null;
    const { target, errors } = parsePath(dataset, path);
    if (errors.length > 0) logger.logError('Restoring a screen', new Error(JSON.stringify(errors)));
    return target;
  }

  // The stores are filled before any screen mounts, so the default filter is never computed.
  const [initialState] = useState(() => {
    compareStore.getState().setPlants(comparedPlants);
    const linked = linkPath === null ? null : resolveLink(dataset, linkPath);
    const map = linked?.name === 'Map' ? linked : restoreTarget(view.map);
    if (map?.name === 'Map') sessionStore.getState().openMap(map.params);
    if (linked) return undefined;
    return createRootState(
      [view.tab, ...view.screens].flatMap((path) => restoreTarget(path) ?? []),
    );
  });
  return initialState;
}
