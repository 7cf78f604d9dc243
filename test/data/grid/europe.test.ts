import { findBestWindow } from '../../../domain/grid/bestHours';
import { readSnapshot } from '../../../server/__tests__/grid/testGrid';
import { pollRecorded } from './pollRecorded';
import { GERMAN_DAY, openRecordedGrid, recording } from './recordedGrid';

describe('Energy-Charts', () => {
  it('reads Germany’s 23-hour day', async () => {
    const day = await pollRecorded(GERMAN_DAY);
    day.expectReading('2025-03-30T11:00Z', {
      hydro_run_of_river: 1759.4,
      biomass: 3740.3,
      fossil_brown_coal_lignite: 3990.9,
      fossil_hard_coal: 1343.9,
      fossil_oil: 333.2,
      fossil_coal_derived_gas: 413.1,
      fossil_gas: 1885.3,
      geothermal: 19.2,
      hydro_water_reservoir: 97.1,
      others: 177.8,
      waste: 812.5,
      wind_offshore: 1904.7,
      wind_onshore: 25338.4,
      solar: 17448.7,
    });
    day.expectDay('2025-03-30T21:00Z', 23);
    expect(day.snapshot).toMatchObject({
      renewablePct: 77.39,
      stale: false,
    });
  });

  it('drops the rest of that day when it is read at noon', async () => {
    const day = await pollRecorded({ ...GERMAN_DAY, now: '2025-03-30T12:05Z' });
    day.expectDay('2025-03-30T11:00Z', 13);
    expect(day.snapshot.renewablePct).toBe(84.49);
  });

  it('gives that noon 125 g/kWh with the default emission factors', async () => {
    const { grid } = await openRecordedGrid({ ...GERMAN_DAY, now: '2025-03-30T12:05Z' });
    expect(readSnapshot(grid, 'DEU').carbonIntensityGPerKwh).toBe(124.73);
  });

  it('reads Switzerland, a day late', async () => {
    const day = await pollRecorded({
      gridId: 'CHE',
      now: '2026-10-08T22:35+02:00',
      replies: { 'country=ch': recording('energy-charts/v2_ch_2026-10-07.json') },
    });
    day.expectHour('2026-10-07T12:00+02:00', {
      nuclear: 2900.4,
      hydro: 373.6 + 744.7,
      other: 379.2,
      wind: 9.3,
      solar: 2289.3,
    });
    day.expectDay('2026-10-07T23:00+02:00', 24);
    expect(day.snapshot.stale).toBe(true);
  });

  it('loses no whole hour of Italy, whose oil and coal are null, and marks it stale', async () => {
    const day = await pollRecorded({
      gridId: 'ITA',
      now: '2026-11-21T21:42+01:00',
      replies: { 'country=it': recording('energy-charts/v2_it_2026-11-21.json') },
    });
    day.expectSeries('2026-11-21T18:00+01:00', { hydro_run_of_river: 2625, fossil_gas: 12084 });
    day.expectDay('2026-11-21T17:00+01:00', 18);
    expect(day.snapshot.stale).toBe(true);
  });

  it('takes a 404 as no data', async () => {
    const { snapshot, errors } = await pollRecorded({ ...GERMAN_DAY, replies: {} });
    expect([snapshot, errors[0]]).toEqual([null, expect.stringMatching(/^No data/)]);
  });
});

describe('ENTSO-E', () => {
  const poll = (gridId, file: string, now: string) =>
    pollRecorded({
      gridId,
      now,
      replies: { 'documentType=A75': recording(`entsoe/${file}.xml`) },
    });

  // prettier-ignore
  it.each([
    ['FIN', 'FI_2025-10', '2025-10-24T11:00Z', '2025-10-24T00:00Z', {
      B01: 843.66, B04: 22.9, B05: 1.3, B06: 0, B08: 126.14, B11: 923.84, B14: 4047.5, B15: 0,
      B16: 1.4, B17: 55.6, B19: 1262.9, B20: 152.82,
    }],
    ['LUX', 'LU_2024-05', '2024-05-24T09:00Z', '2024-05-23T10:00Z', {
      B01: 18, B04: 4, B11: 10, B12: 5, B16: 157, B17: 13, B19: 8,
    }],
    ['DEU', 'DE_LU_2024-06-15', '2024-06-15T21:00Z', '2024-06-15T10:00Z', {
      B01: 3752.51, B02: 3016.83, B03: 504.52, B04: 2102.52, B05: 700.83, B06: 318.53, B09: 15.66,
      B11: 1824.85, B12: 119.44, B15: 82.46, B16: 28147.8, B17: 442.22, B18: 1864.76,
      B19: 19445.53, B20: 112.55,
    }],
    ['FRA', 'FR_2024-06-15', '2024-06-15T21:00Z', '2024-06-15T10:00Z', {
      B01: 356, B04: 458, B05: 0, B06: 123, B11: 5476, B12: 1385, B14: 24764, B16: 6943, B17: 172,
      B18: 1237, B19: 6370,
    }],
    ['NLD', 'NL_2024-06-15', '2024-06-15T21:00Z', '2024-06-15T10:00Z', {
      B01: 15.43, B04: 850.14, B05: 0, B11: 0, B14: 0, B16: 79.61, B17: 253.39, B18: 1094.17,
      B19: 1563.93, B20: 10292.32,
    }],
    ['BIH', 'BA', '2023-01-17T23:00Z', '2023-01-17T12:00Z', {
      B02: 784, B05: 0, B11: 709, B12: 0, B19: 80,
    }],
    ['XKX', 'XK', '2023-01-17T23:00Z', '2023-01-17T12:00Z', { B02: 729, B11: 8, B12: 8, B19: 115 }],
  ])('reads %s', async (gridId, file, lastHour, time, mwBySeries) => {
    const day = await poll(gridId, file, '2026-01-01T00:00Z');
    day.expectReading(time, mwBySeries);
    day.expectDay(lastHour, 24);
  });

  it('shows how much of the Dutch noon has no named fuel', async () => {
    const { snapshot } = await poll('NLD', 'NL_2024-06-15', '2024-06-15T11:05Z');
    expect(snapshot.unknownPct).toBeGreaterThan(70);
    expect(snapshot.caveat).toContain('solar');
  });

  it('takes its "no data" with HTTP 200 as no data', async () => {
    const { snapshot, errors } = await poll('BEL', 'no_data_http200', '2026-05-07T13:17Z');
    expect([snapshot, errors[1]]).toEqual([null, expect.stringMatching(/^No data/)]);
  });
});

// The two recordings are two years apart, so Elexon's one interval is moved into NESO's range.
const BRITISH_RESPONSES = {
  'FUELHH/stream': String(recording('elexon/fuelinst_stream_2024-02-12.json')).replaceAll(
    '2024-02-12T17:45',
    '2026-04-15T11:00',
  ),
  'demanddataupdate.csv': recording('neso/demanddataupdate_2026-04.csv'),
};

it('adds NESO’s solar and small wind to Elexon’s fuels', async () => {
  const day = await pollRecorded({
    gridId: 'GBR',
    now: '2026-04-15T12:05Z',
    replies: BRITISH_RESPONSES,
  });
  day.expectHour('2026-04-15T11:00Z', {
    biomass: 2249,
    gas: 15842 + 2,
    coal: 478,
    hydro: 721,
    nuclear: 3696,
    oil: 0,
    other: 1461,
    wind: 12829 + 4260,
    solar: 5753,
  });
  day.expectDay('2026-04-15T11:00Z', 1);
});

it('reads Denmark', async () => {
  const day = await pollRecorded({
    gridId: 'DNK',
    now: '2026-12-01T00:30Z',
    replies: { GenerationProdTypeExchange: recording('energinet/generation_2026-11-30.json') },
  });
  day.expectSeries('2026-11-30T23:00Z', {
    OffshoreWindPower: 2970.271,
    Biomass: 850.282,
    FossilGas: 91.373,
  });
  day.expectDay('2026-11-30T23:00Z', 4);
});

describe('a forecast', () => {
  const NOW = '2026-10-18T12:00Z';

  it('of Energy-Charts is the renewable share of load', async () => {
    const replies = {
      ...GERMAN_DAY.replies,
      'signal?country=de': recording('energy-charts/signal.json'),
    };
    const forecast = (await pollRecorded({ gridId: 'DEU', now: NOW, replies })).snapshot.forecast!;
    expect(forecast).toMatchObject({ measure: 'renewable_share_of_load', stepMinutes: 15 });
    expect(forecast.points[0]).toEqual({ period: '2026-10-18T12:00:00Z', value: 74.4 });
    expect(findBestWindow(forecast, Date.parse(NOW))?.startMs).toBe(Date.parse(NOW));
  });

  it('of Great Britain is carbon intensity', async () => {
    const replies = {
      ...BRITISH_RESPONSES,
      '2026-10-18T12:00Z/fw48h': recording('carbon-intensity/fw48h.json'),
    };
    const forecast = (await pollRecorded({ gridId: 'GBR', now: NOW, replies })).snapshot.forecast!;
    expect(forecast).toMatchObject({ measure: 'carbon_intensity', stepMinutes: 30 });
    expect(forecast.points).toHaveLength(96);
    expect(forecast.points[1]).toEqual({ period: '2026-10-18T12:30:00Z', value: 56 });
  });
});

it('reads Iceland', async () => {
  const day = await pollRecorded({
    gridId: 'ISL',
    now: '2023-12-19T16:01Z',
    replies: { landsnet: recording('landsnet/2023-12-19.json') },
  });
  day.expectHour('2023-12-19T15:00Z', { hydro: 1588.257, geothermal: 653.129, oil: 0 });
});
