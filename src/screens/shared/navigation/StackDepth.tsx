import { useNavigationState, useRoute, type NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { IsDeepInStackContext } from '../ui/PageContent';

/** A page remounts this many Back presses before it is shown. */
const MOUNTED_SCREENS_UNDER_TOP = 3;

export function isDeepInStack({ type, routes }: NavigationState, routeKey: string): boolean {
  const deepRoutes = type === 'stack' ? routes.slice(0, -1 - MOUNTED_SCREENS_UNDER_TOP) : [];
  return deepRoutes.some(({ key }) => key === routeKey);
}

/** Tells the pages in a screen when to unmount their content, so that a deep stack stays small. */
export function StackDepth({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const isDeep = useNavigationState((state) => isDeepInStack(state, key));
  return <IsDeepInStackContext value={isDeep}>{children}</IsDeepInStackContext>;
}
