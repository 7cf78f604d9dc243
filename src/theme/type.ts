import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { FontSource } from 'expo-font';
import { StyleSheet } from 'react-native';
import type { MD3Theme } from 'react-native-paper';

export const fontAssets: Record<string, FontSource> = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Each weight is a family of its own: on Android, `fontWeight` would fall back to the system font. */
export const faces = {
  regular: { fontFamily: 'PlusJakartaSans_400Regular', fontWeight: 'normal' },
  semiBold: { fontFamily: 'PlusJakartaSans_600SemiBold', fontWeight: 'normal' },
  bold: { fontFamily: 'PlusJakartaSans_700Bold', fontWeight: 'normal' },
} as const;

/** For figures that line up in a column. */
export const { tabular } = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

function style(
  face: keyof typeof faces,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): MD3Theme['fonts']['bodyMedium'] {
  return { ...faces[face], fontSize, lineHeight, letterSpacing };
}

export const typeScale: MD3Theme['fonts'] = StyleSheet.create({
  default: { ...faces.regular, letterSpacing: 0 },
  displayLarge: style('bold', 48, 56, -1),
  displayMedium: style('bold', 40, 48, -0.8),
  displaySmall: style('bold', 32, 40, -0.6),
  headlineLarge: style('bold', 28, 36, -0.4),
  headlineMedium: style('bold', 24, 32, -0.3),
  headlineSmall: style('bold', 22, 28, -0.2),
  titleLarge: style('bold', 18, 24),
  titleMedium: style('semiBold', 16, 22),
  titleSmall: style('semiBold', 15, 20),
  bodyLarge: style('regular', 16, 24),
  bodyMedium: style('regular', 14, 20, 0.1),
  bodySmall: style('regular', 12.5, 18, 0.1),
  labelLarge: style('semiBold', 14, 20, 0.1),
  labelMedium: style('semiBold', 12.5, 16, 0.1),
  labelSmall: style('semiBold', 11, 16, 0.1),
});
