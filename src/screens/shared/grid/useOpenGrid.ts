import { useCallback } from 'react';
import { getGridId } from '../../../../domain/grid/grids';
import type { GridDescription } from '../../../../domain/grid/wire';
import { useGoTo } from '../navigation/useGoTo';

/** Returns a stable callback that opens the screen of a country or zone. */
export function useOpenGrid(): (grid: GridDescription) => void {
  const goTo = useGoTo();
  return useCallback(
    (grid) => {
      const { countryCode, zone } = grid;
      goTo.screen('CountryGrid', zone ? { countryCode, zoneId: getGridId(grid) } : { countryCode });
    },
    [goTo],
  );
}
