import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listRecentHourStartsMs } from '../../../domain/grid/history';
import { createDeviceClock } from '../../../domain/grid/wallClock';
import { tabular } from '../../theme';
import { StepSlider } from '../shared/ui/StepSlider';
import { Text } from '../shared/ui/Text';

interface HourSliderProps {
  /** Null is the last position: each grid's latest hour. */
  hourStartMs: number | null;
  nowMs: number;
  onChange(hourStartMs: number | null): void;
}

export function HourSlider({ hourStartMs, nowMs, onChange }: HourSliderProps): ReactElement {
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
      <StepSlider
        label="Hour"
        valueText={label}
        min={0}
        max={latestIndex}
        value={index}
        minLabel="24 h ago"
        maxLabel="Latest"
        onChange={(value) => onChange(startsMs[value] ?? null)}
      />
    </View>
  );
}
