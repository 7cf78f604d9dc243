import { DateTime } from 'luxon';
import { hasLiveGrid } from '../../../../domain/grid/coverage';
import { getGridLocation, GRID_IDS } from '../../../../domain/grid/grids';
import { sunHeight } from '../../../grid/ingest/sun';

it('knows which countries have a live grid', () => {
  expect(['DEU', 'XKX', 'CHN', 'constructor'].map(hasLiveGrid)).toEqual([true, true, false, false]);
});

it('gives each grid coordinates and a time zone that agree on day and night', () => {
  const mismatched = GRID_IDS.map(getGridLocation).filter((location) => {
    const equinox = DateTime.fromISO('2025-03-20', { zone: location.timeZone });
    const isDay = (hour: number) => sunHeight(location, equinox.set({ hour }).toMillis()) > 0;
    return isDay(4) || !isDay(9) || !isDay(16) || isDay(21);
  });
  expect(mismatched).toEqual([]);
});
