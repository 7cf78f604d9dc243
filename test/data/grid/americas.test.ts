import { pollRecorded } from './pollRecorded';
import { recording } from './recordedGrid';

it('reads Ontario, and names Québec as left out', async () => {
  const day = await pollRecorded({
    gridId: 'CAN',
    now: '2024-02-14T23:16-05:00',
    replies: {
      'PUB_GenOutputCapability.xml': recording('ieso/PUB_GenOutputCapability_20240214.xml'),
    },
  });
  day.expectHour('2024-02-14T17:00Z', {
    nuclear: 9502,
    gas: 4020,
    hydro: 4128,
    wind: 756,
    solar: 253,
    biomass: 117,
  });
  day.expectDay('2024-02-14T22:00-05:00', 23);
  expect(day.snapshot).toMatchObject({ area: 'Ontario', regionsLeftOut: ['Québec'] });
});

it('reads Québec, up to its empty rows', async () => {
  const day = await pollRecorded({
    gridId: 'CAN',
    now: '2023-08-16T10:05-04:00',
    replies: { hydroquebec: recording('hydro-quebec/production_2023-08-16.json') },
  });
  day.expectHour('2023-08-15T12:00-04:00', {
    hydro: 20653,
    wind: 20,
    biomass: 599,
    solar: 7,
    thermal: 0,
  });
  day.expectDay('2023-08-16T07:00-04:00', 24);
});

it('reads Brazil', async () => {
  const day = await pollRecorded({
    gridId: 'BRA',
    now: '2025-07-22T09:01-03:00',
    replies: { GetBalancoEnergetico: recording('ons/balanco_2025-07-22.json') },
  });
  day.expectHour('2025-07-22T08:00-03:00', {
    hydro: 28019.916 + 901.34 + 2366.781,
    thermal: 12896.03,
    wind: 12703.492,
    nuclear: 2011.051,
    solar: 22226.32,
  });
});

it('counts Brazil’s distributed generation as solar', async () => {
  const { snapshot } = await pollRecorded({
    gridId: 'BRA',
    now: '2026-09-25T11:01-03:00',
    replies: { GetBalancoEnergetico: recording('ons/balanco_2026-09-25.json') },
  });
  expect(snapshot.mwByFuel.solar).toBeCloseTo(39_818.66, 1);
});

it('reads Argentina', async () => {
  const day = await pollRecorded({
    gridId: 'ARG',
    now: '2023-09-07T05:00-03:00',
    replies: {
      'id_region=1002': recording('cammesa/conventional_2023-09-07.json'),
      'desde=07-09-2023': recording('cammesa/renewable_2023-09-07.json'),
    },
  });
  day.expectReading('2023-09-07T00:20-03:00', {
    hidraulico: 5840.7,
    termico: 7487.1,
    nuclear: 1388.4,
    eolica: 2009.54,
    fotovoltaica: 0,
    biocombustible: 161.85,
    hidraulica: 245.8,
  });
  day.expectDay('2023-09-07T01:00-03:00', 2);
});

it('reads Peru', async () => {
  const day = await pollRecorded({
    gridId: 'PER',
    now: '2025-09-10T00:20-05:00',
    replies: { 'fechaInicial=09/09/2025': recording('coes/2025-09-09.json') },
  });
  day.expectReading('2025-09-09T11:30-05:00', {
    BAGAZO: 66.4,
    BIOGS: 8,
    CARBN: 0,
    DIESEL: 0,
    ELICA: 276.4,
    GAS: 2860.5,
    HDRICO: 2782.444,
    RESIDUAL: 0,
    SOLAR: 880.5,
  });
  day.expectDay('2025-09-09T23:00-05:00', 24);
});

it('swaps Peru’s solar and bagasse back', async () => {
  const day = await pollRecorded({
    gridId: 'PER',
    now: '2025-09-10T00:20-05:00',
    replies: { 'fechaInicial=09/09/2025': recording('coes/2025-09-09_swapped.json') },
  });
  day.expectSeries('2025-09-09T11:30-05:00', {
    SOLAR: 880.5,
    BAGAZO: 57.1,
    'NAFTA & GAS REFINERA': 58.4,
  });
  day.expectDay('2025-09-09T23:00-05:00', 24);
});

it('reads Bolivia', async () => {
  const day = await pollRecorded({
    gridId: 'BOL',
    now: '2026-12-16T00:20-04:00',
    replies: { 'fecha=2026-12-15': recording('cndc-bolivia/2026-12-15.json') },
  });
  day.expectReading('2026-12-15T00:00-04:00', {
    TERMO: 1031.37,
    HIDRO: 431.5,
    SOLAR: 0,
    EOL: 21.87,
    BAGAZO: 3.35,
  });
});

it('reads Uruguay’s spreadsheet', async () => {
  const day = await pollRecorded({
    gridId: 'URY',
    now: '2025-02-05T12:53-03:00',
    replies: {
      'gpf.php?fecha_ini=4%2F2%2F2025': recording('adme/gpf_page.html'),
      '/cache/gpf_6579792_6579859_diezminutal.ods': recording('adme/gpf_2025-02-05.ods'),
    },
  });
  day.expectReading('2025-02-05T10:00-03:00', {
    'Salto Grande': 66.798,
    Bonete: 136.228,
    Baygorria: 63.55,
    Palmar: 61.76,
    Eólica: 528.267,
    Solar: 117.244,
    Térmica: 63.038,
    Biomasa: 179.054,
  });
  day.expectDay('2025-02-05T10:00-03:00', 11);
});

it('reads Ecuador’s chart of today', async () => {
  const day = await pollRecorded({
    gridId: 'ECU',
    now: '2026-09-21T13:05-05:00',
    replies: { InformacionOperativa: recording('cenace-ecuador/2026-09-21.html') },
  });
  day.expectReading('2026-09-21T12:00-05:00', {
    Hidráulica: 3876.204,
    Térmica: 1023.045,
    Renovable: 72.566,
  });
  day.expectDay('2026-09-21T12:00-05:00', 13);
});

it('reads Puerto Rico’s percentages and renewable sites', async () => {
  const day = await pollRecorded({
    gridId: 'PRI',
    now: '2026-09-20T08:01-04:00',
    replies: { 'dataSource.js': recording('prepa/2026-09-20.txt') },
  });
  day.expectHour('2026-09-20T07:00-04:00', {
    gas: 918,
    coal: 428.4,
    oil: 673.2,
    solar: 19.78,
    wind: 1.5,
    biomass: 1.78,
  });
});

it('reads Guatemala’s two days, up to the unfinished hour', async () => {
  const day = await pollRecorded({
    gridId: 'GTM',
    now: '2024-04-10T06:28-06:00',
    replies: {
      'dt=09/04/2024': recording('amm/2024-04-09.json'),
      'dt=10/04/2024': recording('amm/2024-04-10_partial.json'),
    },
  });
  day.expectHour('2024-04-09T12:00-06:00', {
    hydro: 417.83,
    biomass: 303.17,
    other: 167.72,
    oil: 307.04 + 35.06,
    coal: 201.82 + 274.27,
    gas: 14.42,
    solar: 78.47,
    geothermal: 30.46,
    wind: 12.5,
  });
  day.expectHour('2024-04-10T05:00-06:00', {
    hydro: 256.285,
    biomass: 304.24,
    other: 166.4,
    oil: 209.18,
    coal: 202.9 + 273.8,
    gas: 15.386,
    solar: 0,
    geothermal: 35.449,
    wind: 1.52,
  });
  day.expectDay('2024-04-10T05:00-06:00', 24);
});

describe('El Salvador', () => {
  // Only the callback is recorded, so the page before it is written here.
  const inputs = ['__VIEWSTATE', '__VIEWSTATEGENERATOR', '__EVENTVALIDATION'];
  const poll = (now: string, file: string) =>
    pollRecorded({
      gridId: 'SLV',
      now,
      replies: {
        __CALLBACKID: recording(file),
        OperacionDiaria: inputs.map((name) => `<input name="${name}" value="x">`).join(''),
      },
    });

  it('reads a day', async () => {
    const day = await poll('2025-01-02T00:20-06:00', 'ut/callback_2025-01-01.txt');
    day.expectHour('2025-01-01T12:00-06:00', {
      biomass: 75.59,
      wind: 22.4,
      geothermal: 166.46,
      hydro: 0.64,
      solar: 145.27,
      thermal: 56.75,
    });
    day.expectDay('2025-01-01T23:00-06:00', 24);
  });

  it('reads a day whose remarks have JavaScript escapes', async () => {
    const day = await poll('2026-11-20T00:20-06:00', 'ut/callback_with_remarks.txt');
    day.expectDay('2026-11-19T23:00-06:00', 24);
  });
});

it('reads Panama', async () => {
  const day = await pollRecorded({
    gridId: 'PAN',
    now: '2021-12-30T10:01-05:00',
    replies: { 'gen.html': recording('cnd-panama/gen_2021-12-30.html') },
  });
  day.expectHour('2021-12-30T09:00-05:00', {
    hydro: 421.84,
    thermal: 741.51,
    solar: 262.76,
    wind: 115.4,
    biomass: 2.7,
  });
});
