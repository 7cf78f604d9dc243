import { HOUR_MS } from '../../../domain/grid/time';
import { createSnapshot } from '../../../test/fixtures/grid';
import { createValidationContext, NO_HISTORY, updateHistory } from '../../grid/feed';
import { buildForecast, readForecast } from '../../grid/forecast';
import { createHttpRequester } from '../../grid/http';
import { energyCharts } from '../../grid/sources/energyCharts';
import { energyChartsForecast } from '../../grid/sources/energyChartsForecast';

describe('a revision of a valid hour', () => {
  const context = createValidationContext(energyCharts, energyCharts.feeds[0], null);
  const MIX = { fossil_gas: 500, nuclear: 500 };
  const createHistory = (lastMix: Record<string, number>) => ({
    ...NO_HISTORY,
    fetchedAtMs: 9 * HOUR_MS,
    readings: [MIX, lastMix].map((mwBySeries, hour) => ({ timeMs: hour * HOUR_MS, mwBySeries })),
  });
  const revise = (lastMix: Record<string, number>) =>
    updateHistory(createHistory(MIX), createHistory(lastMix), context).readings[1].mwBySeries;

  it('replaces it if it is valid too', () => {
    expect(revise({ fossil_gas: 600, nuclear: 500 })).toEqual({ fossil_gas: 600, nuclear: 500 });
  });

  it('is ignored if it fails validation', () => {
    expect(revise({ nuclear: 500 })).toEqual(MIX);
  });
});

describe('the usually cleanest hours', () => {
  /** Whole UTC days that are cleaner from 21:00 to midnight UTC. */
  const findUsualHours = (id, dayCount: number, until = '2027-06-15T00:00:00Z') => {
    const mixes = Array.from({ length: 24 * dayCount }, (_, hour) => ({
      coal: 1,
      wind: hour % 24 >= 21 ? 4 : 0,
    }));
    return createSnapshot(id, mixes, { until }).usualCleanestHours;
  };

  it('are in local time, and can span midnight', () => {
    expect(findUsualHours('DEU', 3)).toEqual({
      startTime: '23:00',
      endTime: '02:00',
      carbonIntensityGPerKwh: 200,
      dayMeanGPerKwh: 900,
      dayCount: 3,
    });
  });

  it('start at half past in India', () => {
    expect(findUsualHours('IND', 7)).toMatchObject({ startTime: '02:30', endTime: '05:30' });
  });

  it('follow a clock change within the week', () => {
    expect(findUsualHours('DEU', 7, '2027-04-03T00:00:00Z')?.startTime).toBe('23:00');
  });

  it('need three days', () => {
    expect(findUsualHours('DEU', 2)).toBeNull();
  });
});

describe('a forecast', () => {
  async function serveForecast(share: unknown[], nowHour: number, substitute = false) {
    const response = {
      unix_seconds: share.map((_, index) => 3600 * (index + 1)),
      share,
      substitute,
    };
    const request = createHttpRequester(async () => Response.json(response));
    const stored = await readForecast(
      energyChartsForecast,
      { countryCode: 'DEU' },
      request,
      () => HOUR_MS,
    );
    return buildForecast(energyChartsForecast, stored, nowHour * HOUR_MS)?.points.map(
      ({ value }) => value,
    );
  }

  it('loses only its bad values', async () => {
    expect(await serveForecast([50, 'error', null, 0, 2e9, 120], 1)).toEqual([50, 120]);
  });

  it('is not served once it has run out', async () => {
    expect(await serveForecast([50, 60], 3)).toBeUndefined();
  });

  it('is not served if the publisher marks it as a guess', async () => {
    expect(await serveForecast([50, 60], 1, true)).toBeUndefined();
  });
});
