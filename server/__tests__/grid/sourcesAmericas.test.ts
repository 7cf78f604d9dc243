import { amm } from '../../grid/sources/amm';
import { cammesa } from '../../grid/sources/cammesa';
import { cndcBolivia } from '../../grid/sources/cndcBolivia';
import { cndcNicaragua } from '../../grid/sources/cndcNicaragua';
import { cndPanama } from '../../grid/sources/cndPanama';
import { coes } from '../../grid/sources/coes';
import { eia } from '../../grid/sources/eia';
import { hydroQuebec } from '../../grid/sources/hydroQuebec';
import { ieso } from '../../grid/sources/ieso';
import { ons } from '../../grid/sources/ons';
import { ut } from '../../grid/sources/ut';
import { readReplies } from './testGrid';

/** Still 1 June throughout the Americas. */
const NOW = '2025-06-02T01:05:00Z';

it('moves the EIA’s stamps from the hour’s end to its start', async () => {
  const DATES = ['05/31/2025 00:00:00', '05/31/2025 01:00:00'];
  const data = Object.entries({ NG: [100, null], SUN: [5, 6], SNB: [1, 1], BAT: [-3, 9] }).map(
    ([FUEL_TYPE_ID, DATA]) => ({ RESPONDENT_ID: 'US48', FUEL_TYPE_ID, VALUES: { DATES, DATA } }),
  );
  const { mixes, requests } = await readReplies(eia, NOW, [{ data }]);
  expect(mixes).toEqual({ '2025-05-30T23': { gas: 100, solar: 6 }, '2025-05-31T00': { solar: 7 } });
  expect(requests[0].url).toContain(
    '?respondent[0]=US48&start=05302025%2002:00:00&end=06022025%2002:00:00&',
  );
});

it('takes a zero for gas in an EIA region as a gap, and one for coal as an idle fleet', async () => {
  const data = ['NG', 'COL', 'WND'].map((FUEL_TYPE_ID) => ({
    RESPONDENT_ID: 'CAL',
    FUEL_TYPE_ID,
    VALUES: { DATES: ['05/31/2025 01:00:00'], DATA: [FUEL_TYPE_ID === 'WND' ? 5 : 0] },
  }));
  const california = { ...eia, feeds: eia.feeds.filter(({ zone }) => zone === 'CAL') };
  const { mixes } = await readReplies(california, NOW, [{ data }]);
  expect(mixes).toEqual({ '2025-05-31T00': { coal: 0, wind: 5 } });
});

it.each([
  ['are right', [0, 800], [50, 60]],
  ['are swapped', [50, 60], [0, 800]],
  ['are swapped and both zero at night', [0, 60], [0, 800]],
])('finds Peru’s solar when the names %s', async (_, SOLAR, BAGAZO) => {
  const Series = Object.entries({ SOLAR, BAGAZO, GAS: [3000, 3000] }).map(([Name, values]) => ({
    Name,
    Data: values.map((Valor, index) => ({
      Nombre: `2025/06/01 ${index ? 12 : '02'}:00:00`,
      Valor,
    })),
  }));
  const day = { GraficoTipoCombustible: { Series } };
  const { mixes } = await readReplies(coes, NOW, day, day);
  expect(mixes['2025-06-01T16']).toEqual({ solar: 800, biomass: 60, gas: 3000 });
});

it('adds up Ontario’s units in standard time, even in summer', async () => {
  const unit = (fuel: string, energy: string) =>
    `<Generator><FuelType>${fuel}</FuelType><Outputs><Output><Hour>13</Hour>${energy}</Output></Outputs>
    <Capabilities><Capability><Hour>13</Hour><EnergyMW>999</EnergyMW></Capability></Capabilities></Generator>`;
  const mw = (value: number) => `<EnergyMW>${value}</EnergyMW>`;
  const report = (date: string, ...units: string[]) =>
    `<IMODocument><IMODocBody><Date>${date}</Date><Generators>${units.join('')}</Generators></IMODocBody></IMODocument>`;
  const idle = '<Generator><FuelType>GAS</FuelType><Outputs/></Generator>';
  const { mixes, requests } = await readReplies(
    ieso,
    NOW,
    report('2025-05-31', unit('GAS', mw(5))),
    report(
      '2025-06-01',
      unit('NUCLEAR', mw(800)),
      unit('NUCLEAR', mw(700)),
      unit('WIND', ''),
      unit('OTHER', mw(9)),
      idle,
    ),
  );
  expect(mixes).toEqual({ '2025-05-31T17': { gas: 5 }, '2025-06-01T17': { nuclear: 1500 } });
  expect(requests.map(({ url }) => url.split('/').pop())).toEqual([
    'PUB_GenOutputCapability_20250531.xml',
    'PUB_GenOutputCapability.xml',
  ]);
});

it('tells apart the hour that autumn repeats in Québec, and drops the empty future', async () => {
  const row = (time: string, hydraulique: number) => ({
    date: `2024-11-03T${time}:00`,
    valeurs: { total: 9, hydraulique },
  });
  const details = [
    row('00:30', 1),
    row('01:30', 2),
    row('01:30', 3),
    row('02:30', 4),
    { date: '2024-11-03T03:30:00', valeurs: { total: 0 } },
  ];
  expect((await readReplies(hydroQuebec, NOW, { details })).mixes).toEqual({
    '2024-11-03T04': { hydro: 1 },
    '2024-11-03T05': { hydro: 2 },
    '2024-11-03T06': { hydro: 3 },
    '2024-11-03T07': { hydro: 4 },
  });
});

it('adds up Brazil’s four subsystems, with Itaipu on top of their hydro', async () => {
  const part = { geracao: { total: 15, hidraulica: 10, termica: 5 }, cargaVerificada: 99 };
  const sudesteECentroOeste = { geracao: { ...part.geracao, itaipu50HzBrasil: 1, itaipu60Hz: 2 } };
  const reply = {
    Data: '2025-06-01T08:54:00-03:00',
    sudesteECentroOeste,
    sul: part,
    nordeste: part,
    norte: part,
    internacional: {},
  };
  expect((await readReplies(ons, NOW, reply)).mixes).toEqual({
    '2025-06-01T11': { hydro: 43, thermal: 20 },
  });
});

it('joins Argentina’s two replies on their stamps, and counts renewables once', async () => {
  const stamp = (time: string) => `2025-06-01T${time}:00.000-0300`;
  const { mixes, requests } = await readReplies(
    cammesa,
    NOW,
    ['09:00', '10:00'].map((time) => ({
      fecha: stamp(time),
      sumTotal: 60,
      termico: 30,
      hidraulico: 20,
      renovable: 10,
    })),
    ['11:00', '09:00'].map((time) => ({
      momento: stamp(time),
      eolica: 8,
      hidraulica: 2,
      cubrimientoDem: 17,
    })),
  );
  expect(mixes).toEqual({ '2025-06-01T12': { thermal: 30, hydro: 22, wind: 8 } });
  expect(requests[1].url).toContain('?desde=01-06-2025&hasta=01-06-2025');
});

it('reads Peru’s half-hour ends and broken accents, and drops an unreported tail', async () => {
  const day = (date: string, Name: string, values: number[]) => {
    const Data = values.map((Valor, index) => ({
      Nombre: `${date} ${['00:30', '01:00', '01:30'][index]}:00`,
      Valor,
    }));
    return { GraficoTipoCombustible: { Series: [{ Name, Data }] } };
  };
  const { mixes, requests } = await readReplies(
    coes,
    NOW,
    day('2025/05/31', 'HÍDRICO', [100, 120]),
    day('2025/06/01', 'H\uFFFDDRICO', [90, 110, 12]),
  );
  expect(mixes).toEqual({ '2025-05-31T05': { hydro: 110 }, '2025-06-01T05': { hydro: 100 } });
  expect(requests[0].body).toBe(
    'fechaInicial=31%2F05%2F2025&fechaFinal=01%2F06%2F2025&indicador=0',
  );
});

it('keeps a fall in Peru’s output in which hydro and gas still run', async () => {
  const Series = ['HÍDRICO', 'GAS'].map((Name) => ({
    Name,
    Data: [3000, 3000, 300].map((Valor, hour) => ({ Nombre: `2025/06/01 0${hour}:30:00`, Valor })),
  }));
  const day = { GraficoTipoCombustible: { Series } };
  const { mixes } = await readReplies(coes, NOW, day, day);
  expect(mixes['2025-06-01T07']).toEqual({ hydro: 300, gas: 300 });
});

it('takes Bolivia’s -1 as missing', async () => {
  const valores = [100, -1, null, 200, ...Array(92).fill(-1)];
  const { mixes, requests } = await readReplies(
    cndcBolivia,
    NOW,
    [],
    ['TERMO', 'TOT', 'PREV'].map((codigo) => ({ codigo, fecha: '2025-06-01 00:00:00', valores })),
  );
  expect(mixes).toEqual({ '2025-06-01T04': { thermal: 150 } });
  expect(requests.map(({ url }) => url.split('=')[1])).toEqual(['2025-05-31', '2025-06-01']);
});

it('dates Guatemala’s hours by the request, and drops the unfinished one', async () => {
  const hour = (hora: string) =>
    Object.entries({ CARBÓN: 20, VAPOR: 3, 'DEM SNI': 99, null: 5 }).map(([tipo, potencia]) => ({
      hora,
      tipo,
      potencia,
    }));
  const { mixes } = await readReplies(amm, NOW, hour('24'), [...hour('19'), ...hour('20')]);
  const mix = { coal: 20, geothermal: 3 };
  expect(mixes).toEqual({ '2025-06-01T05': mix, '2025-06-02T00': mix });
});

it('reads Nicaragua’s numbers and texts, and leaves out trade', async () => {
  const GeneracionTipo = Object.entries({ EOLICA: '80.5', TERMICA: 200, MER: 50 }).map(
    ([tipo, valor]) => ({ fecha_hora: '2025-06-01 09:00:00', tipo, valor }),
  );
  expect((await readReplies(cndcNicaragua, NOW, { GeneracionTipo })).mixes).toEqual({
    '2025-06-01T15': { wind: 80.5, thermal: 200 },
  });
});

it.each([
  ['1-junio-2025', '2025-06-01T14'],
  ['09-septiembre-2024', '2024-09-09T14'],
])('reads Panama’s pie chart of %s', async (date, hour) => {
  const page = `<h3 class="crumb sitr-update">${date} 9:58:37</h3><script>
    var localPie = [{name:"Hídrica 420.50 (80%)",value:420.5,color:"#9ce"},{name:"Térmica 100.00 (20%)",value:100}];
    var localPie2 = [{name:"Renovable 420.50 (80%)",value:420.5}];</script>`;
  expect((await readReplies(cndPanama, NOW, page)).mixes).toEqual({
    [hour]: { hydro: 420.5, thermal: 100 },
  });
});

describe('El Salvador', () => {
  const page = () =>
    new Response(
      ['__VIEWSTATE', '__VIEWSTATEGENERATOR', '__EVENTVALIDATION']
        .map((name) => `<input type="hidden" name="${name}" value="a+b/=" />`)
        .join(''),
      { headers: { 'Set-Cookie': 'Session=abc; path=/' } },
    );

  function callback(date: string) {
    const DataStorageDTO = {
      EncodeMaps: {
        DataItem2: ['Interconexión', 'Geotérmico'],
        DataItem3: [`${date}T00:00:00.0000000`],
        DataItem1: [19],
      },
      Slices: [
        { KeyIds: ['DataItem2'], Data: { '[1]': { 0: 999 } } },
        {
          KeyIds: ['DataItem2', 'DataItem3', 'DataItem1'],
          Data: { '[0,0,0]': { 0: 5 }, '[1,0,0]': { 0: 160 } },
        },
      ],
    };
    return `0|/*DX*/({'id':1,'result':'${JSON.stringify({ pivotDashboardItem1: { ItemData: { DataStorageDTO } } })}'})`;
  }

  it('posts the page’s session back, and reads the finished hours of the pivot table', async () => {
    const { mixes, requests } = await readReplies(
      ut,
      NOW,
      page(),
      callback('2025-05-31'),
      callback('2025-06-01'),
    );
    expect(mixes).toEqual({ '2025-06-01T01': { geothermal: 160 } });
    const form = new URLSearchParams(requests[2].body);
    expect(requests[2].headers.get('Cookie')).toBe('Session=abc');
    expect(form.get('__VIEWSTATE')).toBe('a+b/=');
    expect(decodeURIComponent(form.get('__CALLBACKPARAM')!)).toContain(
      '"value":"2025-06-01T00:00:00.000"',
    );
  });

  it('fails when the dashboard answers with an error', () =>
    expect(
      readReplies(ut, NOW, page(), "0|/*DX*/({'id':1,'error':{'message':'No'}})"),
    ).rejects.toThrow('it has no result'));
});
