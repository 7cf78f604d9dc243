import { DateTime, Interval } from 'luxon';
import { elexon } from '../../grid/sources/elexon';
import { energinet } from '../../grid/sources/energinet';
import { energyCharts } from '../../grid/sources/energyCharts';
import { entsoe } from '../../grid/sources/entsoe';
import { landsnet } from '../../grid/sources/landsnet';
import {
  energyChartsReply,
  entsoeRefusal,
  entsoeReply,
  entsoeSeries,
  readReplies,
} from './testGrid';

const NOW = '2025-06-01T12:05:00Z';

describe('Energy-Charts', () => {
  it('asks for 72 hours and keeps only generation', async () => {
    const values = {
      fossil_hard_coal: 10,
      fossil_brown_coal_lignite: 20,
      fossil_peat: 5,
      fossil_oil: null,
      load: 99,
      hydro_pumped_storage: 7,
      hydro_pumped_storage_consumption: -8,
      cross_border_electricity_trading: 6,
      renewable_share_of_load: 50,
    };
    const { mixes, requests } = await readReplies(
      energyCharts,
      NOW,
      energyChartsReply({ '2025-06-01T12:00:00+02:00': values }),
    );
    expect(mixes).toEqual({ '2025-06-01T10': { coal: 30, peat: 5 } });
    expect(requests[0].url).toBe(
      'https://api.energy-charts.info/v2/public_power?country=de&start=2025-05-29T13:00Z&end=2025-06-01T13:00Z',
    );
  });

  const v1 = (data: number[]) => ({
    unix_seconds: [1748772000, 1748772900],
    production_types: ['Hydro Run-of-River', 'Load (incl. self-consumption)'].map((name) => ({
      name,
      data,
    })),
  });

  it('also reads the first version of the API', async () => {
    expect((await readReplies(energyCharts, NOW, v1([10, 20]))).mixes).toEqual({
      '2025-06-01T10': { hydro: 15 },
    });
  });

  it('refuses series that do not line up with their stamps', () =>
    expect(readReplies(energyCharts, NOW, v1([10]))).rejects.toThrow('differ in length'));

  it('refuses another unit', () =>
    expect(readReplies(energyCharts, NOW, { unit: 'GW', data: [] })).rejects.toThrow(
      'Unexpected reply: unit',
    ));

  it.each([
    ['2025-03-30', 23],
    ['2024-10-27', 25],
  ])('gives %s its %d hours', async (date, hourCount) => {
    const day = Interval.after(DateTime.fromISO(date, { zone: 'Europe/Berlin' }), { days: 1 });
    const rows = day
      .splitBy({ hours: 1 })
      .map(({ start }, index) => [start!.toISO(), { nuclear: index + 1 }]);
    const { mixes } = await readReplies(
      energyCharts,
      NOW,
      energyChartsReply(Object.fromEntries(rows)),
    );
    expect(Object.values(mixes)).toEqual(
      Array.from({ length: hourCount }, (_, index) => ({ nuclear: index + 1 })),
    );
  });
});

describe('ENTSO-E', () => {
  const read = (reply: string) => readReplies(entsoe('secret'), NOW, reply);
  const mixesOf = async (...series: string[]) =>
    Object.values((await read(entsoeReply(...series))).mixes);

  it('carries a left-out point forward, to its own period’s end and no further', async () => {
    expect(
      await mixesOf(
        entsoeSeries('B04', { 1: 10, 3: 30 }, { to: '12' }),
        entsoeSeries('B08', { 1: 5 }),
      ),
    ).toEqual([{ gas: 10, peat: 5 }, { gas: 10, peat: 5 }, { gas: 30, peat: 5 }, { gas: 30 }]);
  });

  it('carries nothing forward on a curve that lists every point, or between periods', async () => {
    const series = [
      entsoeSeries('B04', { 1: 10, 3: 30 }, { curve: 'A01' }),
      entsoeSeries('B14', { 1: 1 }, { to: '09' }),
      entsoeSeries('B14', { 1: 2 }, { from: '10' }),
    ];
    expect(await mixesOf(...series)).toEqual([
      { gas: 10, nuclear: 1 },
      { gas: 30, nuclear: 2 },
    ]);
  });

  it('leaves out consumption and storage', async () => {
    const [mix] = await mixesOf(
      entsoeSeries('B04', { 1: 10 }),
      entsoeSeries('B04', { 1: 3 }, { flow: 'out' }),
      entsoeSeries('B10', { 1: 9 }),
    );
    expect(mix).toEqual({ gas: 10 });
  });

  it('sends the token in a header, not in the address', async () => {
    const [{ url, headers }] = (await read(entsoeReply(entsoeSeries('B04', { 1: 1 })))).requests;
    expect(url).toBe(
      'https://web-api.tp.entsoe.eu/api?documentType=A75&processType=A16&in_Domain=10YAT-APG------L&periodStart=202505291300&periodEnd=202506011300',
    );
    expect(headers.get('SECURITY_TOKEN')).toBe('secret');
  });

  it('takes "no data" with HTTP 200 as no data', () =>
    expect(read(entsoeRefusal('No matching data found for Data item A75'))).rejects.toThrow(
      /^No data/,
    ));

  it('refuses a document that breaks off after a whole series', () =>
    expect(
      read(entsoeReply(entsoeSeries('B04', { 1: 1 })).replace('</GL_MarketDocument>', '')),
    ).rejects.toThrow('not whole XML'));
});

describe('Energinet', () => {
  const record = (time: string, PriceArea: string, OnshoreWindPower: number, more = {}) => ({
    TimeUTC: `2025-06-01T${time}:00`,
    PriceArea,
    Version: 'Initial',
    OnshoreWindPower,
    FossilOil: null,
    GrossCon: 600,
    ExchangeGermany: 50,
    CO2PerkWh: 80,
    ...more,
  });

  it('adds the two price areas where both report, each in its most final version', async () => {
    const records = [
      record('11:00', 'DK1', 999),
      record('10:00', 'DK1', 100, { Version: 'Final' }),
      record('10:00', 'DK1', 90),
      record('10:00', 'DK2', 20),
    ];
    const { mixes, requests } = await readReplies(energinet, NOW, { records });
    expect(mixes).toEqual({ '2025-06-01T10': { wind: 120 } });
    expect(requests[0].url).toContain('?start=2025-05-29T15:00&limit=0');
  });

  it('takes quarter-hours only where the load shows that they are in MW', async () => {
    const read = (GrossCon: number) =>
      readReplies(energinet, NOW, {
        records: [record('10:15', 'DK1', 1, { GrossCon }), record('10:15', 'DK2', 2)],
      });
    expect((await read(2400)).mixes).toEqual({ '2025-06-01T10': { wind: 3 } });
    await expect(read(600)).rejects.toThrow('not in MW');
  });
});

describe('Elexon and NESO', () => {
  const metered = (startTime: string, mw: object, publishTime = startTime) =>
    Object.entries(mw).map(([fuelType, generation]) => ({
      publishTime,
      startTime,
      fuelType,
      generation,
    }));
  const embedded = (...rows: string[]) =>
    [
      'SETTLEMENT_DATE,SETTLEMENT_PERIOD,ND,EMBEDDED_WIND_GENERATION,EMBEDDED_SOLAR_GENERATION',
      ...rows,
    ].join('\r\n');

  it('adds solar and small wind to the latest metered values, and no forecast beyond them', async () => {
    const rows = [
      ...metered('2025-06-01T10:00:00Z', { CCGT: 50 }, NOW),
      ...metered('2025-06-01T10:00:00Z', { CCGT: 1, WIND: 100, PS: -9, INTNEW: 70 }),
    ];
    const { mixes } = await readReplies(
      elexon,
      NOW,
      rows,
      embedded('2025-06-01,23,0,10,40', '2025-06-01,25,0,99,99'),
    );
    expect(mixes).toEqual({ '2025-06-01T10': { gas: 50, wind: 110, solar: 40 } });
  });

  it.each([
    ['2025-03-30,46', '2025-03-30T22'],
    ['2024-10-27,50', '2024-10-27T23'],
  ])('places the last period of a clock-change day, %s', async (period, hour) => {
    const { mixes } = await readReplies(
      elexon,
      NOW,
      metered(`${hour}:30:00Z`, { WIND: 100 }),
      embedded(`${period},0,10,0`),
    );
    expect(mixes).toEqual({ [hour]: { wind: 110, solar: 0 } });
  });

  it('does not take a period that Elexon fills with zeros for an all-renewable one', () =>
    expect(
      readReplies(
        elexon,
        NOW,
        metered('2025-06-01T10:00:00Z', { CCGT: 0, WIND: 0 }),
        embedded('2025-06-01,23,0,10,40'),
      ),
    ).rejects.toThrow(/^No data/));

  it('fails, and gives no mix without solar, when NESO is down', () =>
    expect(
      readReplies(elexon, NOW, metered(NOW, { CCGT: 1 }), new Response('', { status: 502 })),
    ).rejects.toThrow('HTTP 502'));
});

it('reads Landsnet’s stamp as UTC', async () => {
  const { mixes } = await readReplies(landsnet, NOW, {
    hydro: 1500,
    geothermal: 600,
    oil: 0,
    timestamp: '2025-06-01T11:53:23.729935',
  });
  expect(mixes).toEqual({ '2025-06-01T11': { hydro: 1500, geothermal: 600, oil: 0 } });
});
