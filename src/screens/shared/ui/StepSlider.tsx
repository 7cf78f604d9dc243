import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, useAppTheme } from '../../../theme';
import { Muted } from './Muted';

interface StepSliderProps {
  /** What a screen reader calls the slider, and what it says for `value`. */
  label: string;
  valueText: string;
  min: number;
  max: number;
  value: number;
  /** The texts at the two ends. They default to `min` and `max`. */
  minLabel?: string;
  maxLabel?: string;
  onSlidingStart?(): void;
  onChange(value: number): void;
}

/** A slider over whole numbers, with a label at each end. */
export function StepSlider(props: StepSliderProps): ReactElement {
  const { label, valueText, min, max, value, minLabel, maxLabel, onSlidingStart, onChange } = props;
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <EndLabel text={minLabel ?? String(min)} />
      <Slider
        // `View` converts `aria-*` props to these two, but a native component does not.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={value}
        tapToSeek
        thumbTintColor={colors.primary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        style={styles.slider}
        onSlidingStart={onSlidingStart}
        onValueChange={onChange}
      />
      <EndLabel text={maxLabel ?? String(max)} />
    </View>
  );
}

function EndLabel({ text }: { text: string }): ReactElement {
  return (
    <Muted aria-hidden variant="labelSmall" allowFontScaling={false}>
      {text}
    </Muted>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, height: TOUCH_TARGET, marginHorizontal: space.xs },
});
