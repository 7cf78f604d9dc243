import { pollRecorded } from './pollRecorded';
import { recording } from './recordedGrid';

// prettier-ignore
it.each([
  {
    gridId: 'USA/CAL', url: 'current/fuelsource.csv', file: 'caiso/2026-11-13.csv', now: '2026-11-14T00:29Z',
    time: '2026-11-13T12:00-08:00', mwBySeries: { solar: 13241, wind: 3283, 'natural gas': 7593 },
    headlineHour: '2026-11-13T15:00-08:00', hourCount: 16,
  },
  {
    gridId: 'USA/TEX', url: 'fuel-mix.json', file: 'ercot/2026-11-13.json', now: '2026-11-14T00:29Z',
    time: '2026-11-12T12:00-06:00', mwBySeries: { Solar: 27815.521, 'Natural Gas': 17744.798 },
    headlineHour: '2026-11-13T17:00-06:00', hourCount: 24,
  },
  {
    gridId: 'USA/TEX', url: 'fuel-mix.json', file: 'ercot/2025-10-09.json', now: '2025-10-09T06:46-05:00',
    time: '2025-10-08T12:05-05:00', mwBySeries: { Solar: 22244.91, 'Natural Gas': 27944.087 },
    headlineHour: '2025-10-09T05:00-05:00', hourCount: 24,
  },
  {
    gridId: 'USA/CENT', url: 'GenMix2Hour', file: 'spp/2026-11-14.csv', now: '2026-11-14T00:29Z',
    time: '2026-11-14T00:00Z', mwBySeries: { Coal: 8700.3, 'Natural Gas': 10088.1, Wind: 13039.3 },
    headlineHour: '2026-11-13T23:00Z', hourCount: 2,
  },
  {
    gridId: 'USA/NY', url: '20260227rtfuelmix', file: 'nyiso/2026-02-27.csv', now: '2026-02-28T00:02-05:00',
    time: '2026-02-27T12:00-05:00', mwBySeries: { 'Dual Fuel': 3066, 'Natural Gas': 4224, Hydro: 2473 },
    headlineHour: '2026-02-27T23:00-05:00', hourCount: 24,
  },
  {
    gridId: 'USA/NE', url: 'respondent[0]=NE', file: 'eia/isne.json', now: '2026-10-17T16:00Z',
    time: '2026-10-17T00:00Z', mwBySeries: { NG: 8446, NUC: 2256, WND: 2179 },
    headlineHour: '2026-10-17T02:00Z', hourCount: 3,
  },
  {
    gridId: 'AUS/QLD', url: 'NEM/QLD1/', file: 'openelectricity/QLD1.json', now: '2025-07-11T21:20+10:00',
    time: '2025-07-11T12:00+10:00', mwBySeries: { coal_black: 4011.099 },
    headlineHour: '2025-07-11T20:00+10:00', hourCount: 24,
  },
  {
    gridId: 'AUS/TAS', url: 'NEM/TAS1/', file: 'openelectricity/TAS1.json', now: '2025-07-24T01:50+10:00',
    time: '2025-07-23T12:00+10:00', mwBySeries: { hydro: 764.127 },
    headlineHour: '2025-07-24T00:00+10:00', hourCount: 23,
  },
  {
    gridId: 'AUS/SA', url: 'NEM/SA1/', file: 'openelectricity/SA1.json', now: '2026-05-26T12:20+10:00',
    time: '2026-05-25T12:00+10:00', mwBySeries: { wind: 593.455, solar_rooftop: 798.367 },
    headlineHour: '2026-05-26T11:00+10:00', hourCount: 24,
  },
  {
    gridId: 'AUS/VIC', url: 'NEM/VIC1/', file: 'openelectricity/VIC1_7d_2025-03.json', now: '2025-03-23T20:40+10:00',
    time: '2025-03-17T12:00+10:00', mwBySeries: { coal_brown: 2214.5 },
    headlineHour: '2025-03-23T19:00+10:00', hourCount: 24,
  },
  {
    gridId: 'JPN/KYUSHU', url: '202604_09', file: 'japan/eria_jukyu_202604_09.csv', now: '2026-04-03T02:05+09:00',
    time: '2026-04-01T11:30+09:00', mwBySeries: { 原子力: 3674 },
    headlineHour: '2026-04-03T01:00+09:00', hourCount: 24,
  },
] as const)('reads $gridId from $file', async ({ gridId, url, file, now, ...expected }) => {
  const day = await pollRecorded({ gridId, now, replies: { [url]: recording(file) } });
  day.expectSeries(expected.time, expected.mwBySeries);
  day.expectDay(expected.headlineHour, expected.hourCount);
});
