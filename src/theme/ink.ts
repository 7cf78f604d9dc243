import { palette } from './palette';

/** Dark or white, whichever reads on a `#RRGGBB` background. */
export function inkOn(background: string): string {
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(background.slice(at, at + 2), 16));
  const luminance =
    0.2126 * (red / 255) ** 2.2 + 0.7152 * (green / 255) ** 2.2 + 0.0722 * (blue / 255) ** 2.2;
  return luminance > 0.19 ? palette.night950 : palette.white;
}
