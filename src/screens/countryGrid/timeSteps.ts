import { HOUR_MS } from '../../../domain/grid/time';
import type { WallClock } from '../../../domain/grid/wallClock';
import type { Step } from '../shared/charts/series';

/** A longer axis names days instead of hours. */
const MAX_HOUR_AXIS_MS = 36 * HOUR_MS;
const HOURS_PER_TICK = 6;

/** The chart steps for consecutive periods of `stepMs`. */
export function createTimeSteps(
  periods: readonly { startMs: number }[],
  stepMs: number,
  clock: WallClock,
): Step[] {
  const isHourAxis = periods.length * stepMs <= MAX_HOUR_AXIS_MS;
  const getHour = (timeMs: number): number => parseInt(clock.formatTime(timeMs), 10);

  function formatTick(startMs: number): string | null {
    const hour = getHour(startMs);
    const isTickHour = isHourAxis ? hour % HOURS_PER_TICK === 0 : hour === 0;
    if (!isTickHour || getHour(startMs - stepMs) === hour) return null;
    return isHourAxis ? clock.formatTime(startMs) : clock.formatWeekday(startMs);
  }

  return periods.map(({ startMs }) => ({
    label: clock.formatPeriod(startMs, stepMs),
    tick: formatTick(startMs),
  }));
}
