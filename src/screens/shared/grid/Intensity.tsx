import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../../domain/format/format';
import { inkOn, radius, space, tabular, useAppTheme } from '../../../theme';
import { INTENSITY_BANDS, intensityColor } from '../../../theme/gridColors';
import { MixBar } from '../ui/Bars';
import { Muted } from '../ui/Muted';
import { Text } from '../ui/Text';

/** A carbon intensity on its colour. */
export function IntensityTile({ gPerKwh }: { gPerKwh: number | null }): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = gPerKwh === null ? colors.surfaceVariant : intensityColor(gPerKwh);
  const color = inkOn(backgroundColor);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="titleLarge" maxFontSizeMultiplier={1.4} style={[tabular, { color }]}>
        {gPerKwh === null ? '–' : formatNumber(gPerKwh)}
      </Text>
      <Text variant="labelSmall" maxFontSizeMultiplier={1.4} style={{ color }}>
        g/kWh
      </Text>
    </View>
  );
}

/** The key to the tiles' colours. Each tile also has its figure, so screen readers skip the key. */
export function IntensityScale(): ReactElement {
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.fill}>
        <MixBar
          height={6}
          parts={INTENSITY_BANDS.map(({ color }) => ({ key: color, value: 1, color }))}
        />
        <View style={styles.ticks}>
          {INTENSITY_BANDS.map(({ fromGPerKwh }) => (
            <Muted
              key={fromGPerKwh}
              variant="labelSmall"
              maxFontSizeMultiplier={1.2}
              style={styles.fill}
            >
              {fromGPerKwh}
            </Muted>
          ))}
        </View>
      </View>
      <Muted variant="labelSmall" maxFontSizeMultiplier={1.2}>
        g CO₂/kWh
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 56,
    padding: space.sm,
    borderRadius: radius.md,
  },
  scale: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  ticks: { flexDirection: 'row', marginTop: 2 },
  fill: { flex: 1 },
});
