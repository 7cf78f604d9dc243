import { pollRecorded } from './pollRecorded';
import { recording } from './recordedGrid';

describe('Australia', () => {
  // Victoria's file has the shape of the whole market's.
  it('reads the National Electricity Market', async () => {
    const day = await pollRecorded({
      gridId: 'AUS',
      now: '2025-03-18T00:05+10:00',
      replies: { '/NEM/': recording('openelectricity/VIC1_7d_2025-03.json') },
    });
    day.expectReading('2025-03-17T12:00+10:00', {
      coal_brown: 2214.5,
      gas_ocgt: 0,
      hydro: 0.01,
      solar_rooftop: 2316.518,
      solar_utility: 708.827,
      wind: 692.817,
    });
    day.expectDay('2025-03-17T23:00+10:00', 24);
  });

  it('reads Western Australia', async () => {
    const day = await pollRecorded({
      gridId: 'AUS',
      now: '2025-07-23T08:05+08:00',
      replies: { '/WEM/': recording('openelectricity/WEM_2025-07.json') },
    });
    day.expectReading('2025-07-22T12:00+08:00', {
      bioenergy_biogas: 9.539,
      bioenergy_biomass: 34.36,
      coal_black: 865.831,
      distillate: 0.545,
      gas_ccgt: 459.48,
      gas_ocgt: 447.58,
      solar_rooftop: 1208.702,
      solar_utility: 32.13,
      wind: 86.679,
    });
    day.expectDay('2025-07-23T06:00+08:00', 23);
  });
});

describe('Japan', () => {
  const SERIES =
    '原子力 火力(LNG) 火力(石炭) 火力(石油) 火力(その他) 水力 地熱 バイオマス 太陽光発電実績 風力発電実績 その他'.split(
      ' ',
    );

  const poll = (now: string, files: string[]) =>
    pollRecorded({
      gridId: 'JPN',
      now,
      replies: Object.fromEntries(files.map((file) => [file, recording(`japan/${file}.csv`)])),
    });

  // prettier-ignore
  const AREAS = [
    ['eria_jukyu_202604_01', '04-01T12:00', [0, 381, 414, 373, 119, 301, 11, 236, 2023, 53, 0]],
    ['realtime_jukyu_20260415_02', '04-15T12:00', [0, 1408, 1887, 0, 254, 1939, 158, 569, 5910, 265, 35]],
    ['eria_jukyu_202604_03', '04-01T12:00', [1319, 15210, 6658, 48, 878, 1181, 0, 431, 1848, 129, 132]],
    ['eria_jukyu_202603_04', '03-01T12:00', [0, 2160, 1414, 0, 292, 638, 2, 550, 8320, 38, 52]],
    ['eria_jukyu_202604_05', '04-01T12:00', [0, 164, 1524, 0, 7, 1192, 0, 91, 218, 3, 114]],
    ['eria_jukyu_202604_06', '04-01T12:00', [4610, 4335, 1545, 5, 572, 1429, 0, 182, 1165, 4, 84]],
    ['eria_jukyu_202604_07', '04-01T12:00', [0, 677, 3860, 55, 420, 510, 0, 324, 1245, 22, 0]],
    ['eria_jukyu_202604_08', '04-01T12:00', [880, 245, 1656, 0, 177, 364, null, 280, 384, 8, null]],
    ['eria_jukyu_202604_09', '04-01T11:30', [3674, 1116, 3150, 92, 316, 278, 162, 848, 1818, 44, 198]],
    ['eria_jukyu_202604_10', '04-01T12:00', [0, 240, 512, 81, 0, 1, 0, 9, 86, 13, 0]],
  ] as const;

  it.each(AREAS)('reads %s', async (file, start, values) => {
    const day = await poll(`2026-${start.slice(0, 5)}T13:05+09:00`, [file]);
    const reported = SERIES.map((series, index) => [series, values[index]]).filter(
      ([, mw]) => mw !== null,
    );
    day.expectReading(`2026-${start}+09:00`, Object.fromEntries(reported));
    expect(day.snapshot.hours).toHaveLength(13);
  });

  it('adds up the eight areas recorded on one day, and names the other two', async () => {
    const files = AREAS.map(([file]) => file).filter((file) => file.includes('202604_'));
    const day = await poll('2026-04-03T02:05+09:00', files);
    day.expectDay('2026-04-03T01:00+09:00', 24);
    expect(day.snapshot.regionsLeftOut).toEqual(['Tohoku', 'Chubu']);
    expect(day.snapshot.mwByFuel.nuclear).toBeCloseTo(1317 + 4610 + 880 + 4088, -1);
  });
});

it('reads Peninsular Malaysia', async () => {
  const day = await pollRecorded({
    gridId: 'MYS',
    now: '2024-10-27T17:35+08:00',
    replies: { '27/10/2024': recording('gso/currentgen_2024-10-27.json') },
  });
  day.expectReading('2024-10-27T12:00+08:00', {
    Coal: 7943,
    Gas: 4214,
    CoGen: 31,
    Oil: 0,
    Hydro: 357,
    Solar: 1282,
  });
  day.expectDay('2024-10-27T16:00+08:00', 17);
});

it('reads Taiwan from the web page’s file', async () => {
  const day = await pollRecorded({
    gridId: 'TWN',
    now: '2025-05-14T16:01+08:00',
    replies: { 'genary_eng.json': recording('taipower/genary_eng_2025-05-14.json') },
  });
  day.expectHour('2025-05-14T15:00+08:00', {
    nuclear: 841.4,
    coal: 7035.8 + 1601.9,
    cogeneration: 1791.3,
    gas: 11532.8 + 3822.9,
    oil: 324.4 + 95.4,
    hydro: 1157.9,
    wind: 181.9,
    solar: 6775.989,
    other_renewable: 34.2,
  });
});

it('reads Korea', async () => {
  const day = await pollRecorded({
    gridId: 'KOR',
    now: '2025-01-05T23:15+09:00',
    replies: { powerinfoSubmain: recording('kpx/ictArr_2025-01-05.txt') },
  });
  day.expectReading('2025-01-05T12:00+09:00', {
    localCoal: 188.407,
    ppa: 1982.13,
    windPower: 667.711,
    nuclearPower: 24150.8,
    newRenewable: 3043.51,
    sunlight: 1224.46,
    oil: 291.447,
    gas: 19094.8,
    coal: 14407.2,
    btm: 677.89,
    waterPower: 430.18,
  });
  day.expectDay('2025-01-05T22:00+09:00', 23);
  expect(day.snapshot.mwByFuel.solar).toBeLessThan(10);
});

it('reads New Zealand', async () => {
  const day = await pollRecorded({
    gridId: 'NZL',
    now: '2024-04-24T19:01Z',
    replies: { transpower: recording('transpower/2024-04-24_18_00.html') },
  });
  day.expectHour('2024-04-24T18:00Z', {
    cogeneration: 117,
    coal: 156,
    gas: 252,
    geothermal: 964,
    hydro: 1644,
    oil: 0,
    solar: 0,
    wind: 814,
  });
});

it('reads Bangladesh', async () => {
  const day = await pollRecorded({
    gridId: 'BGD',
    now: '2025-01-16T01:00+06:00',
    replies: { view_generations: recording('pgcb/latest_2025-01.html') },
  });
  day.expectHour('2025-01-15T12:00+06:00', {
    gas: 4606,
    oil: 345,
    coal: 3102,
    hydro: 40,
    solar: 532,
    wind: 7,
  });
  day.expectDay('2025-01-15T23:00+06:00', 24);
});

it('reads Bangladesh’s table of late 2026 from its new host', async () => {
  const day = await pollRecorded({
    gridId: 'BGD',
    now: '2026-12-02T21:05+06:00',
    replies: { 'erp.powergrid.gov.bd/w/': recording('pgcb/latest_2026-12.html') },
  });
  day.expectHour('2026-12-02T12:00+06:00', {
    gas: 4626,
    oil: 142,
    coal: 4019,
    hydro: 46,
    solar: 699,
    wind: 35,
    nuclear: 0,
  });
  day.expectDay('2026-12-02T20:00+06:00', 24);
});

it('reads India', async () => {
  const day = await pollRecorded({
    gridId: 'IND',
    now: '2026-11-09T19:01Z',
    replies: { 'date=2026-11-10': recording('npp/excerpt.json') },
  });
  day.expectSeries('2026-11-09T18:31:33Z', {
    'THERMAL GENERATION': 127297,
    'HYDRO GENERATION': 9461,
  });
  day.expectDay('2026-11-09T18:00Z', 1);
});

it('reads Taiwan’s open data', async () => {
  const { snapshot } = await pollRecorded({
    gridId: 'TWN',
    now: '2026-12-15T19:01+08:00',
    replies: { d006001: recording('taipower/open_data_2026-12-15.json') },
  });
  expect(snapshot.mwByFuel).toMatchObject({ coal: 6796.0, gas: 16506.6, wind: 4626.1 });
});
