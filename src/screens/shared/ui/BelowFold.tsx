import { Children, useEffect, useState, type ReactNode } from 'react';

/** Mounts `children` after the first render, each in its own task, so that input runs between them. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const sections = Children.toArray(children);
  const [mountLimit, setMountLimit] = useState(0);
  // Without a limit at the end, a section that is added later does not unmount the last one.
  const nextLimit = mountLimit + 1 < sections.length ? mountLimit + 1 : Infinity;
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- One render per section is the purpose.
    setMountLimit(nextLimit);
  }, [nextLimit]);
  return sections.slice(0, mountLimit);
}
