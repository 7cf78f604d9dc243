import { useWindowDimensions } from 'react-native';

/** Side-by-side layouts fit this width, in points, at a font scale of 1. */
const MIN_LAYOUT_WIDTH = 320;

function computeMaxFontScale(windowWidth: number): number {
  return Math.max(1, windowWidth / MIN_LAYOUT_WIDTH);
}

/** Returns the largest font scale at which side-by-side layouts fit the window. */
export function useMaxFontScale(): number {
  return computeMaxFontScale(useWindowDimensions().width);
}

/** Returns true if the system's font scale exceeds `useMaxFontScale`. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > computeMaxFontScale(width);
}
