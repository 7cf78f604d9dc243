import type { Scheme } from './colors';
import type { ColorBands } from './gridColors';
import { palette } from './palette';

/** For the lines of up to four areas. They differ in lightness as well as in hue. */
export const LINE_COLORS: Record<Scheme, readonly string[]> = {
  light: [palette.teal700, '#D98A00', '#7C6BE6', '#B0204F'],
  dark: [palette.teal300, '#F5B841', '#9D8FFF', '#F2668B'],
};

/** Bands of the transition score, which darken as it rises. */
export const SCORE_BANDS: ColorBands = [
  { from: 0, color: '#F3E6C4' },
  { from: 40, color: '#CBE3BE' },
  { from: 50, color: '#8FCDB4' },
  { from: 60, color: '#4FAFA5' },
  { from: 70, color: '#22878A' },
  { from: 80, color: '#135E6B' },
];
