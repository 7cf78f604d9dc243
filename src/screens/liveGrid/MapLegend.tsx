import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { space, useAppTheme } from '../../theme';
import { BandLegend } from '../shared/grid/BandLegend';
import { Muted } from '../shared/ui/Muted';
import { MEASURE_VIEWS, type GridMeasure } from './measures';

const SWATCH = { width: 18, height: 12 };
const HATCH_PATH = [0, 6, 12, 18, 24].map((x) => `M${x + 3},-3l-18,18`).join('');

export const MapLegend = memo(function MapLegend({ measure }: { measure: GridMeasure }) {
  const { bands, unit } = MEASURE_VIEWS[measure];
  const { uncovered } = useAppTheme().colors.map;
  const middleBand = bands[Math.floor(bands.length / 2)];
  return (
    <View aria-hidden style={styles.legend}>
      <BandLegend bands={bands} unit={unit} />
      <View style={styles.keys}>
        <LegendKey label="Stale" color={middleBand.color} isHatched />
        <LegendKey label="No data" color={uncovered} />
      </View>
    </View>
  );
});

interface LegendKeyProps {
  label: string;
  color: string;
  isHatched?: boolean;
}

function LegendKey({ label, color, isHatched = false }: LegendKeyProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.key}>
      <Svg {...SWATCH}>
        <Rect {...SWATCH} fill={color} />
        {isHatched && <Path d={HATCH_PATH} stroke={colors.map.uncovered} strokeWidth={2} />}
        <Rect {...SWATCH} fill="none" stroke={colors.outline} />
      </Svg>
      <Muted variant="labelSmall" maxFontSizeMultiplier={1.2}>
        {label}
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.xs },
  keys: { flexDirection: 'row', gap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
