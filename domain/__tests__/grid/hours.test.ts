import { createSnapshot } from '../../../test/fixtures/grid';
import { findBestHours, findBestWindow, layOutForecast } from '../../grid/bestHours';
import { getHourFigures, layOutWeek, listRecentHourStartsMs } from '../../grid/history';
import { HOUR_MS, toInstant } from '../../grid/time';
import type { GridForecast } from '../../grid/wire';

const NOON_MS = Date.parse('2027-06-15T12:00:00Z');

/** Hourly values from noon. Null is a gap. */
function createForecast(measure: GridForecast['measure'], values: (number | null)[]): GridForecast {
  const points = values.flatMap((value, index) =>
    value === null ? [] : { period: toInstant(NOON_MS + index * HOUR_MS), value },
  );
  return {
    measure,
    source: 'A',
    credit: 'B',
    fetchedAt: toInstant(NOON_MS),
    stepMinutes: 60,
    points,
  };
}

describe('the best window', () => {
  test.each([
    ['is the lowest intensity', 'carbon_intensity', [90, 10, 20, 30, 90, 90], 0, 1, 20],
    [
      'is the highest renewable share',
      'renewable_share_of_load',
      [90, 10, 20, 30, 90, 90],
      0,
      3,
      70,
    ],
    ['has not started', 'carbon_intensity', [10, 10, 10, 40, 70], 0.5, 1, 20],
    ['spans no gap', 'carbon_intensity', [10, 10, null, 10, 40, 70], 0, 3, 40],
    ['is the earliest of equals', 'carbon_intensity', [10, 10, 10, 10], 0, 0, 10],
  ] as const)('%s', (_, measure, values, nowHour, startHour, meanValue) => {
    const startMs = NOON_MS + startHour * HOUR_MS;
    const window = findBestWindow(
      createForecast(measure, [...values]),
      NOON_MS + nowHour * HOUR_MS,
    );
    expect(window).toEqual({ startMs, endMs: startMs + 3 * HOUR_MS, meanValue });
  });
});

describe('the best hours', () => {
  const mixes = Array.from({ length: 72 }, (_, hour) => ({ coal: 5, wind: hour % 24 }));
  const snapshot = {
    ...createSnapshot('GBR', mixes),
    forecast: createForecast('carbon_intensity', [1, 2, 3]),
  };

  test('come from the forecast', () => {
    expect(findBestHours(snapshot, NOON_MS)?.basis).toBe('forecast');
  });

  test('come from history once the forecast has under three hours left', () => {
    expect(findBestHours(snapshot, NOON_MS + HOUR_MS)).toMatchObject({
      basis: 'history',
      isFlat: false,
    });
  });

  test('are flat where every hour is as clean as the next', () => {
    const iceland = createSnapshot('ISL', Array(72).fill({ hydro: 5 }));
    expect(findBestHours(iceland, NOON_MS)).toMatchObject({ isFlat: true });
  });
});

describe('a week', () => {
  const week = createSnapshot('DEU', [
    { gas: 5, wind: 5 },
    ...Array(166).fill(null),
    { gas: 7 },
  ]).week!;

  test('has 168 hours, with gaps as null', () => {
    expect(layOutWeek(week).series[0]).toEqual({
      fuel: 'gas',
      mw: [5, ...Array(166).fill(null), 7],
    });
  });

  test('names its cleanest hour', () => {
    expect(layOutWeek(week).cleanest).toEqual({
      period: '2027-06-08T12:00:00Z',
      carbonIntensityGPerKwh: 225,
      renewablePct: 50,
    });
  });

  test('has no figures for the slider’s hours after the headline', () => {
    const lastHoursMs = listRecentHourStartsMs(NOON_MS + 1.5 * HOUR_MS).slice(-2);
    const intensities = lastHoursMs.map((ms) => getHourFigures(week, ms)?.carbonIntensityGPerKwh);
    expect(intensities).toEqual([450, undefined]);
  });
});

test('a forecast is laid out from the current step, with null for a gap', () => {
  const forecast = createForecast('carbon_intensity', [10, 20, null, 40]);
  const steps = layOutForecast(forecast, NOON_MS + 1.5 * HOUR_MS);
  expect(steps.map(({ value }) => value)).toEqual([20, null, 40]);
});
