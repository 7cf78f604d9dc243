import type { Theme as NavigationTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import type { Fuel } from '../../domain/model/fuels';
import { oncePer } from '../../domain/util/memo';
import { colorRoles, type ColorRoles, type Scheme } from './colors';
import { fuelColors } from './fuels';
import { mapColors, type MapColors } from './mapColors';
import { faces, typeScale } from './type';

export interface AppTheme extends MD3Theme {
  scheme: Scheme;
  colors: MD3Theme['colors'] & ColorRoles & { fuel: Record<Fuel, string>; map: MapColors };
}

function createTheme(scheme: Scheme): AppTheme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const roles = colorRoles[scheme];
  const inverse = colorRoles[scheme === 'dark' ? 'light' : 'dark'];
  const { surface } = roles;
  return {
    ...base,
    scheme,
    roundness: 3,
    fonts: typeScale,
    // Material's remaining roles all map to ours: one accent, and flat surfaces.
    colors: {
      ...base.colors,
      ...roles,
      secondary: roles.primary,
      onSecondary: roles.onPrimary,
      secondaryContainer: roles.primaryContainer,
      onSecondaryContainer: roles.onPrimaryContainer,
      onBackground: roles.onSurface,
      surfaceDisabled: roles.surfaceVariant,
      onSurfaceDisabled: roles.outline,
      inverseSurface: inverse.surfaceVariant,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
      fuel: fuelColors[scheme],
      map: mapColors[scheme],
    },
  };
}

export const themes: Record<Scheme, AppTheme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

export const navigationThemeOf = oncePer(({ dark, colors }: AppTheme): NavigationTheme => ({
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.error,
  },
  fonts: { regular: faces.regular, medium: faces.semiBold, bold: faces.bold, heavy: faces.bold },
}));

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Turns a style sheet that depends on the theme into a hook. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: AppTheme) => Styles,
): () => Styles {
  const getStyles = oncePer((theme: AppTheme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
