import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { IsDeepInStackContext } from '../ui/PageContent';

/** A page remounts this many Back presses before it is shown. */
const MOUNTED_SCREENS_UNDER_TOP = 3;

/** Tells the pages in a screen when to unmount their content, so that a deep stack stays small. */
export function StackDepth({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const isDeepInStack = useNavigationState(
    ({ type, routes }) =>
      type === 'stack' &&
      routes.slice(0, -1 - MOUNTED_SCREENS_UNDER_TOP).some((route) => route.key === key),
  );
  return <IsDeepInStackContext value={isDeepInStack}>{children}</IsDeepInStackContext>;
}
