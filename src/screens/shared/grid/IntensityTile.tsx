import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toIntensityQuantity } from '../../../../domain/format/energy';
import { inkOn, radius, space, tabular, useAppTheme } from '../../../theme';
import { getBandColor, INTENSITY_BANDS } from '../../../theme/gridColors';
import { Text } from '../ui/Text';

/** A carbon intensity on its colour. */
export function IntensityTile({ gPerKwh }: { gPerKwh: number | null }): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor =
    gPerKwh === null ? colors.surfaceVariant : getBandColor(INTENSITY_BANDS, gPerKwh);
  const color = inkOn(backgroundColor);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="titleLarge" maxFontSizeMultiplier={1.4} style={[tabular, { color }]}>
        {gPerKwh === null ? '–' : toIntensityQuantity(gPerKwh).value}
      </Text>
      <Text variant="labelSmall" maxFontSizeMultiplier={1.4} style={{ color }}>
        g/kWh
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 56,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
