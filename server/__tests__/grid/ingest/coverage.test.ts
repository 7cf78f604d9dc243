import { DateTime } from 'luxon';
import { GRID_COUNTRIES, hasLiveGrid } from '../../../../domain/grid/coverage';
import { sunHeight } from '../../../grid/ingest/sun';

it('knows which countries have a live grid', () => {
  expect(['DEU', 'XKX', 'CHN', 'constructor'].map(hasLiveGrid)).toEqual([true, true, false, false]);
});

it('gives each country a place and a time zone that agree on day and night', () => {
  const mismatched = Object.values(GRID_COUNTRIES).filter((country) => {
    const equinox = DateTime.fromISO('2025-03-20', { zone: country.timeZone });
    const isDay = (hour: number) => sunHeight(country, equinox.set({ hour }).toMillis()) > 0;
    return isDay(4) || !isDay(9) || !isDay(16) || isDay(21);
  });
  expect(mismatched).toEqual([]);
});
