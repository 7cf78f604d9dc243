import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FIRST_YEAR, LAST_YEAR } from '../../../../domain/timeline/serviceYears';
import { useSession } from '../../../services/session';

const STEP_DELAY_MS = 400;

interface YearPlayback {
  isPlaying: boolean;
  play(): void;
  pause(): void;
}

/** Advances the filter's year until the last one, a return to today, or another screen. */
export function useYearPlayback(): YearPlayback {
  const year = useSession((session) => session.map.filter.year);
  const changeFilter = useSession((session) => session.changeFilter);
  const isFocused = useIsFocused();
  const [isPlaying, setIsPlaying] = useState(false);
  const nextYear = year !== null && year < LAST_YEAR ? year + 1 : null;
  if (isPlaying && (nextYear === null || !isFocused)) setIsPlaying(false);

  // Each timer starts after the previous year has rendered, so a slow phone queues no steps.
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(() => changeFilter({ year: nextYear }), STEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [changeFilter, isPlaying, nextYear]);

  return {
    isPlaying,
    play() {
      if (nextYear === null) changeFilter({ year: FIRST_YEAR });
      setIsPlaying(true);
    },
    pause: () => setIsPlaying(false),
  };
}
