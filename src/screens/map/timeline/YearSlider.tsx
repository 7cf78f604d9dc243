import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIRST_YEAR, getReleaseYear, LAST_YEAR } from '../../../../domain/timeline/serviceYears';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSession } from '../../../services/session';
import { space, TOUCH_TARGET, useAppTheme } from '../../../theme';
import { IconButton } from '../../shared/ui/Button';
import { Muted } from '../../shared/ui/Muted';
import { useYearPlayback } from './useYearPlayback';

export function YearSlider(): ReactElement {
  const { colors } = useAppTheme();
  const releaseYear = getReleaseYear(useDataset());
  const year = useSession((session) => session.map.filter.year) ?? releaseYear;
  const changeFilter = useSession((session) => session.changeFilter);
  const { isPlaying, play, pause } = useYearPlayback();

  function changeYear(value: number): void {
    // The slider can also report a value that it was given.
    if (value === year) return;
    pause();
    changeFilter({ year: value });
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play through the years'}
        iconColor={colors.primary}
        size={26}
        onPress={isPlaying ? pause : play}
      />
      <EndLabel year={FIRST_YEAR} />
      <Slider
        aria-label="Year"
        aria-valuemin={FIRST_YEAR}
        aria-valuemax={LAST_YEAR}
        aria-valuenow={year}
        aria-valuetext={String(year)}
        minimumValue={FIRST_YEAR}
        maximumValue={LAST_YEAR}
        step={1}
        value={year}
        tapToSeek
        thumbTintColor={colors.primary}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        style={styles.slider}
        onSlidingStart={pause}
        onValueChange={changeYear}
      />
      <EndLabel year={LAST_YEAR} />
    </View>
  );
}

function EndLabel({ year }: { year: number }): ReactElement {
  return (
    <Muted aria-hidden variant="labelSmall" allowFontScaling={false}>
      {year}
    </Muted>
  );
}

const styles = StyleSheet.create({
  // The play icon lines up with the text above it.
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.lg },
  slider: { flex: 1, height: TOUCH_TARGET, marginHorizontal: space.xs },
});
