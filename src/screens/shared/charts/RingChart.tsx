import { arc, pie } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { formatPct } from '../../../../domain/format/format';
import { sharePct, sumOf } from '../../../../domain/util/sum';
import { useAppTheme } from '../../../theme';
import { Muted } from '../ui/Muted';
import { Text } from '../ui/Text';

const RADIUS = 96;
const HOLE_RADIUS = 68;
const FULL_TURN = 2 * Math.PI;

interface Slice {
  key: string;
  label: string;
  color: string;
  value: number;
}

interface RingChartProps {
  /** What the chart shows, for screen readers. */
  label: string;
  /** Clockwise from the top. */
  slices: readonly Slice[];
  /** Writes a value with its unit. */
  format(value: number): string;
}

/** Parts of a whole. The middle reads out the total, or the slice that was tapped. */
export function RingChart({ label, slices, format }: RingChartProps): ReactElement {
  const { colors } = useAppTheme();
  const [selectedKey, setSelectedKey] = useState<string>();
  const selected = slices.find(({ key }) => key === selectedKey);
  const total = sumOf(slices, ({ value }) => value);
  const shareOf = ({ value }: Slice): string => formatPct(sharePct(value, total));
  const arcs = pie<Slice>()
    .sort(null)
    .value(({ value }) => value)([...slices]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const angle = (Math.atan2(x - RADIUS, RADIUS - y) + FULL_TURN) % FULL_TURN;
      const isInHole = Math.hypot(x - RADIUS, y - RADIUS) < RADIUS / 2;
      const key = arcs.find(({ endAngle }) => angle <= endAngle)?.data.key;
      setSelectedKey(isInHole || key === selectedKey ? undefined : key);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={`${label}: ${slices.map((slice) => `${slice.label} ${shareOf(slice)}`).join(', ')}`}
        style={styles.ring}
      >
        <Svg
          style={StyleSheet.absoluteFill}
          viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
        >
          {arcs.map(({ data, ...angles }) => (
            <Path
              key={data.key}
              d={arc()({ ...angles, innerRadius: HOLE_RADIUS, outerRadius: RADIUS }) ?? ''}
              fill={data.color}
              fillOpacity={selected && selected !== data ? 0.25 : 1}
              stroke={colors.surface}
            />
          ))}
        </Svg>
        <Text variant="titleLarge" maxFontSizeMultiplier={1.2}>
          {format(selected?.value ?? total)}
        </Text>
        <Muted maxFontSizeMultiplier={1.2} style={styles.caption}>
          {selected ? `${selected.label} · ${shareOf(selected)}` : 'Total'}
        </Muted>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
  },
  caption: { maxWidth: 1.6 * HOLE_RADIUS, textAlign: 'center' },
});
