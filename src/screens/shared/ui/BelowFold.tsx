import { Children, startTransition, useEffect, useState, type ReactNode } from 'react';

/** Like `DeferredMount`, but commits `children` one by one, because a commit cannot yield. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const sections = Children.toArray(children);
  const [mountLimit, setMountLimit] = useState(0);
  // Without a limit at the end, a section that is added later does not unmount the last one.
  const nextLimit = mountLimit + 1 < sections.length ? mountLimit + 1 : Infinity;
  useEffect(() => startTransition(() => setMountLimit(nextLimit)), [nextLimit]);
  return sections.slice(0, mountLimit);
}
