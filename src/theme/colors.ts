import { palette } from './palette';

export type Scheme = 'light' | 'dark';

/** What each colour is for. The names are Material's, so that Paper's components pick them up. */
export interface ColorRoles {
  background: string;
  surface: string;
  /** Wells inside a surface: search fields, bar tracks, pressed rows. */
  surfaceVariant: string;
  onSurface: string;
  /** Secondary text. */
  onSurfaceVariant: string;
  /** The border of a control. */
  outline: string;
  /** Hairlines. */
  outlineVariant: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
  /** A figure that needs care: stale, incomplete or in conflict with another source. */
  caution: string;
  cautionContainer: string;
  error: string;
  errorContainer: string;
  backdrop: string;
}

export const colorRoles: Record<Scheme, ColorRoles> = {
  light: {
    background: palette.stone50,
    surface: palette.white,
    surfaceVariant: palette.stone100,
    onSurface: palette.stone900,
    onSurfaceVariant: palette.stone600,
    outline: palette.stone400,
    outlineVariant: palette.stone200,
    primary: palette.teal700,
    onPrimary: palette.white,
    primaryContainer: palette.teal50,
    onPrimaryContainer: palette.teal950,
    caution: palette.amber800,
    cautionContainer: palette.amber50,
    error: palette.red700,
    errorContainer: palette.red50,
    backdrop: 'rgba(14, 21, 22, 0.45)',
  },
  dark: {
    background: palette.night950,
    surface: palette.night900,
    surfaceVariant: palette.night800,
    onSurface: palette.night50,
    onSurfaceVariant: palette.night300,
    outline: palette.night500,
    outlineVariant: palette.night700,
    primary: palette.teal300,
    onPrimary: palette.teal950,
    primaryContainer: palette.teal900,
    onPrimaryContainer: palette.teal50,
    caution: palette.amber300,
    cautionContainer: palette.amber950,
    error: palette.red300,
    errorContainer: palette.red950,
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
};
