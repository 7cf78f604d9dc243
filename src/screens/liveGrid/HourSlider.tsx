import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listRecentHourStartsMs } from '../../../domain/grid/history';
import { createDeviceClock } from '../../../domain/grid/wallClock';
import { space, tabular, TOUCH_TARGET, useAppTheme } from '../../theme';
import { Muted } from '../shared/ui/Muted';
import { Text } from '../shared/ui/Text';

interface HourSliderProps {
  /** Null is the last position: each grid's latest hour. */
  hourStartMs: number | null;
  nowMs: number;
  onChange(hourStartMs: number | null): void;
}

export function HourSlider({ hourStartMs, nowMs, onChange }: HourSliderProps): ReactElement {
  const { colors } = useAppTheme();
  const clock = createDeviceClock(nowMs);
  const startsMs = listRecentHourStartsMs(nowMs);
  const latestIndex = startsMs.length;
  const index = hourStartMs === null ? latestIndex : Math.max(0, startsMs.indexOf(hourStartMs));
  const label =
    hourStartMs === null
      ? 'Each grid’s latest hour'
      : `${clock.formatPeriod(hourStartMs)}, ${clock.name}`;
  return (
    <View>
      <Text
        aria-hidden
        variant="labelLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={tabular}
      >
        {label}
      </Text>
      <View style={styles.row}>
        <Muted aria-hidden variant="labelSmall" allowFontScaling={false}>
          24 h ago
        </Muted>
        <Slider
          aria-label="Hour"
          aria-valuemin={0}
          aria-valuemax={latestIndex}
          aria-valuenow={index}
          aria-valuetext={label}
          minimumValue={0}
          maximumValue={latestIndex}
          step={1}
          value={index}
          tapToSeek
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          style={styles.slider}
          onValueChange={(value) => onChange(startsMs[value] ?? null)}
        />
        <Muted aria-hidden variant="labelSmall" allowFontScaling={false}>
          Latest
        </Muted>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, height: TOUCH_TARGET, marginHorizontal: space.sm },
});
