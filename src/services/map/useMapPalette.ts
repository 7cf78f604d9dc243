import { useMemo } from 'react';
import type { MapPalette } from '../../../map-page/protocol';
import { useAppTheme } from '../../theme';

export function useMapPalette(): MapPalette {
  const { map, fuel } = useAppTheme().colors;
  return useMemo(() => ({ ...map, fuels: fuel }), [map, fuel]);
}
