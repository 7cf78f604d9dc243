import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import type { ColorBands } from '../../../theme/gridColors';
import { MixBar } from '../ui/Bars';
import { Muted } from '../ui/Muted';

/** The key to a colour scale. Each colour repeats a figure in text, so screen readers skip it. */
export function BandLegend({ bands, unit }: { bands: ColorBands; unit: string }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.fill}>
        <MixBar height={6} parts={bands.map(({ color }) => ({ key: color, value: 1, color }))} />
        <View style={styles.ticks}>
          {bands.map(({ from }) => (
            <Muted key={from} variant="labelSmall" maxFontSizeMultiplier={1.2} style={styles.fill}>
              {from}
            </Muted>
          ))}
        </View>
      </View>
      <Muted variant="labelSmall" maxFontSizeMultiplier={1.2}>
        {unit}
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  ticks: { flexDirection: 'row', marginTop: 2 },
  fill: { flex: 1 },
});
