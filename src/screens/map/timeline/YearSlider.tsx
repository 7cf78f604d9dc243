import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIRST_YEAR, getReleaseYear, LAST_YEAR } from '../../../../domain/timeline/serviceYears';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSession } from '../../../services/session';
import { space, useAppTheme } from '../../../theme';
import { IconButton } from '../../shared/ui/Button';
import { StepSlider } from '../../shared/ui/StepSlider';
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
      <View style={styles.slider}>
        <StepSlider
          label="Year"
          valueText={String(year)}
          min={FIRST_YEAR}
          max={LAST_YEAR}
          value={year}
          onSlidingStart={pause}
          onChange={changeYear}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The play icon lines up with the text above it.
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.lg },
  slider: { flex: 1 },
});
