import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Mounts `children` after the first render, in a transition, which yields to input every few
 * milliseconds. The transition renders no mounted component, so it is safe around a FlashList.
 */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted && children;
}
