import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAppTheme, type IconName } from '../../../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Screen readers skip it, so the text or control beside it must carry the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  // The library's component adds two class instances and a font check, and `App` has loaded the font.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? colors.onSurfaceVariant }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontWeight: 'normal' },
});
