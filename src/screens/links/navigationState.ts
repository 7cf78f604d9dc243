import type { NavigationState, PartialState } from '@react-navigation/native';
import type { Dataset } from '../../../domain/dataset/dataset';
import type { MapState } from '../../services/session';
import type { Routes, TabRoutes } from '../shared/navigation/routes';
import { isLinkName, MAX_PATH_LENGTH, parsePath, type LinkTarget } from './linkCodec';

export interface ScreenRoute {
  name: string;
  params?: object;
}

export type Destination = LinkTarget | { name: 'BadLink'; params: Routes['BadLink'] };

const TABS: Record<keyof TabRoutes, true> = {
  Map: true,
  LiveGrid: true,
  Leaderboards: true,
  Stats: true,
  Saved: true,
};

export function isTab({ name }: ScreenRoute): boolean {
  return name in TABS;
}

/** A link opens exactly the view that it describes, or else the screen that says why it cannot. */
export function resolveLink(dataset: Dataset, path: string): Destination {
  const { target, errors } = parsePath(dataset, path);
  if (target && errors.length === 0) return target;
  // One character past the limit keeps an oversized path invalid.
  return {
    name: 'BadLink',
    params: { path: path.slice(0, MAX_PATH_LENGTH + 1), error: errors[0] },
  };
}

/** Null for a route that has no link. */
export function getLinkTarget({ name, params }: ScreenRoute, map: MapState): LinkTarget | null {
  if (name === 'Map') return { name, params: map };
  return isLinkName(name) ? ({ name, params } as LinkTarget) : null;
}

/** The root state with the tab among `destinations`, or else the Map tab, under the others. */
export function createRootState(destinations: Destination[]): PartialState<NavigationState> {
  const tab = destinations.find(isTab);
  const tabRoute = tab && tab.name !== 'Map' ? tab : { name: 'Map' };
  const stackedRoutes = destinations.filter((destination) => !isTab(destination));
  return {
    index: stackedRoutes.length,
    routes: [{ name: 'Tabs', state: { routes: [tabRoute] } }, ...stackedRoutes],
  };
}
