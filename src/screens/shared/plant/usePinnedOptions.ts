import { useMemo, useState } from 'react';

/** Moves the options that were chosen on mount to the front, so that no row moves on a later tap. */
export function usePinnedOptions<Option>(
  options: readonly Option[],
  isChosen: (option: Option) => boolean,
): Option[] {
  const [isPinned] = useState(() => isChosen);
  return useMemo(
    () => [...options.filter(isPinned), ...options.filter((option) => !isPinned(option))],
    [options, isPinned],
  );
}
