import { gso } from '../../grid/sources/gso';
import { japan } from '../../grid/sources/japan';
import { kpx } from '../../grid/sources/kpx';
import { npp } from '../../grid/sources/npp';
import { openElectricity } from '../../grid/sources/openElectricity';
import { pgcb } from '../../grid/sources/pgcb';
import { taipower } from '../../grid/sources/taipower';
import { taipowerWeb } from '../../grid/sources/taipowerWeb';
import { transpower } from '../../grid/sources/transpower';
import { readReplies } from './testGrid';

/** Already 2 June from India eastwards. */
const NOW = '2025-06-01T20:05:00Z';

it('aligns Australia’s series by time, and drops their unsettled ends', async () => {
  const series = (
    fuel_tech: string | undefined,
    time: string,
    interval: string,
    data: number[],
    type = 'power',
  ) => ({
    type,
    fuel_tech,
    units: 'MW',
    history: { start: `2025-06-01T${time}:00+10:00`, interval, data },
  });
  const data = [
    series('coal_black', '11:55', '5m', [100, 200, 1, 1, 1]),
    series('solar_rooftop', '11:00', '30m', [10, 20, 30, 0]),
    series('coal_black', '11:00', '30m', [9, 9], 'emissions'),
    series('pumps', '11:00', '30m', [9, 9]),
    series(undefined, '11:00', '30m', [9, 9]),
  ];
  expect((await readReplies(openElectricity, NOW, { data })).mixes).toEqual({
    '2025-06-01T01': { coal: 100, solar: 15 },
    '2025-06-01T02': { coal: 200, solar: 30 },
  });
});

it('asks for India’s days at UTC+5:30, and joins them within one UTC hour', async () => {
  const row = (time: string, value_of_data: number) => ({
    updated_on: Date.parse(`${time}:00+05:30`),
    name_of_data: 'THERMAL GENERATION',
    value_of_data,
  });
  const { mixes, requests } = await readReplies(
    npp,
    '2025-06-01T18:45:00Z',
    [row('2025-06-01T23:28', 50), row('2025-06-01T23:32', 100)],
    [row('2025-06-02T00:04', 200)],
  );
  expect(mixes).toEqual({ '2025-06-01T17': { thermal: 50 }, '2025-06-01T18': { thermal: 150 } });
  expect(requests.map(({ url }) => url.split('=')[1])).toEqual(['2025-06-01', '2025-06-02']);
});

describe('Japan', () => {
  const area = (name: string) => japan.find(({ id }) => id === `japan-${name}`)!;
  const notFound = () => new Response('', { status: 404 });

  it('reads last month’s file while this month’s does not exist', async () => {
    const file =
      '単位[MW平均],,供給力\r\nDATE,TIME,エリア需要,火力（ＬＮＧ）,太陽光出力制御量,揚水\r\n2025/5/31,9:00,99,40,7,-5\r\n2025/5/31,10:00,,,,\r\n';
    const { mixes, requests } = await readReplies(area('tokyo'), NOW, file, notFound());
    expect(mixes).toEqual({ '2025-05-31T00': { gas: 40 } });
    expect(requests.map(({ url }) => url.split('/').pop())).toEqual([
      'eria_jukyu_202505_03.csv',
      'eria_jukyu_202506_03.csv',
    ]);
  });

  it('reads Kyushu’s Shift-JIS, and its stamps as the period’s end', async () => {
    const hydro = '\x90\x85\x97\xcd';
    const file = Buffer.from(
      `""[MW]",""\n"DATE","TIME","${hydro}"\n"20250531","23:30","10"\n"20250531","24:00","20"\n`,
      'latin1',
    );
    expect((await readReplies(area('kyushu'), NOW, file, notFound())).mixes).toEqual({
      '2025-05-31T14': { hydro: 15 },
    });
  });

  it('fails when no file exists', () =>
    expect(readReplies(area('tohoku'), NOW, notFound(), notFound())).rejects.toThrow('HTTP 404'));
});

it('reads the JSON inside Malaysia’s JSON', async () => {
  const { mixes, requests } = await readReplies(
    gso,
    NOW,
    { d: JSON.stringify([{ DT: '2025-06-01T12:00:00', Coal: 70, CoGen: 3 }]) },
    { d: '[]' },
  );
  expect(mixes).toEqual({ '2025-06-01T04': { coal: 70, cogeneration: 3 } });
  expect(requests[1].body).toBe('{"Fromdate":"02/06/2025","Todate":"02/06/2025"}');
});

describe('Taiwan', () => {
  it('adds up the open data’s units, without subtotals or storage, after a byte-order mark', async () => {
    const aaData = [
      ['<b>燃煤</b>', '一號', '500.5'],
      ['民營電廠-燃煤', '二號', '100'],
      ['燃煤', '小計', '600.5(20%)'],
      ['風力', '三號', 'N/A'],
      ['儲能(水力)', '四號', '30'],
      ['儲能負載(Load)', '四號', '-40'],
    ].map(([type, unit, mw]) => ({ 機組類型: type, 機組名稱: unit, '淨發電量(MW)': mw }));
    const { mixes } = await readReplies(
      taipower,
      NOW,
      `\uFEFF${JSON.stringify({ DateTime: '2025-06-01T15:30:00', aaData })}`,
    );
    expect(mixes).toEqual({ '2025-06-01T07': { coal: 600.5 } });
  });

  it('reads the web page’s file likewise', async () => {
    const dataset = [
      ['<b>LNG</b>', '', 'One', '90', '70'],
      ['<b>IPPLNG</b>', '', 'Two', '90', '5'],
      ['<b>LNG</b>', '', 'Subtotal(Remark)', '', '70(9%)'],
    ];
    expect(
      (await readReplies(taipowerWeb, NOW, { '': '2025-06-01 15:30', dataset })).mixes,
    ).toEqual({ '2025-06-01T07': { gas: 75 } });
  });
});

it('finds Korea’s slots in the page, without subtotal, pumping or future', async () => {
  const slot = {
    coal: '100',
    localCoal: '5',
    sunlight: '10',
    btm: '2',
    raisingWater: '-9',
    newRenewablePlusWindPower: '99',
    once: '20250601120000',
    seq: 0,
  };
  const slots = [
    { ...slot, regDate: '2025-06-01 12:00' },
    { ...slot, regDate: '0' },
  ];
  const { mixes } = await readReplies(
    kpx,
    NOW,
    `<script>var ictArr = ${JSON.stringify(slots)};\nvar other = [1];</script>`,
  );
  expect(mixes).toEqual({ '2025-06-01T03': { coal: 105, solar: 12 } });
});

it('finds New Zealand’s mix in the page’s settings', async () => {
  const mix = {
    Hydro: { generation: 1600, capacity: 5400 },
    Battery: { generation: 9, capacity: 35 },
    total: 1609,
  };
  const settings = { soPgenGraph: { timestamp: 1748800800, data: { 'New Zealand': mix } } };
  const { mixes } = await readReplies(
    transpower,
    NOW,
    `<script data-drupal-selector="drupal-settings-json">${JSON.stringify(settings)}</script>`,
  );
  expect(mixes).toEqual({ '2025-06-01T18': { hydro: 1600 } });
});

describe('Bangladesh', () => {
  const cells = (tag: string, texts: string) =>
    texts
      .split(',')
      .map((text) => `<${tag}>${text}</${tag}>`)
      .join('');
  const row = (time: string, gas: number) =>
    `<tr>${cells('td', `01-06-2025,${time},99,99`)}<!--<td>0.00</td>-->${cells('td', `0,${gas},4,30,1,0,,9,9,9,9,Peak`)}</tr>`;
  const page = (fuels: string) =>
    `<table><thead><tr>${cells('th', `Date,Time,Generation(MW),Demand(MW),Loadshed,${fuels},Hydro,Solar,Wind`)}
    <th colspan="3">India</th>${cells('th', 'Nepal,Remarks')}</tr></thead>
    <tbody>${row('24:00:00', 50)}${row('19:30:00', 77)}</tbody></table>`;

  it('reads spot readings, without comments or imports', async () => {
    expect((await readReplies(pgcb, NOW, page('Gas,Liquid Fuel,Coal'))).mixes).toEqual({
      '2025-06-01T13': { gas: 77, oil: 4, coal: 30, hydro: 1, solar: 0 },
      '2025-06-01T18': { gas: 50, oil: 4, coal: 30, hydro: 1, solar: 0 },
    });
  });

  it('finds columns that have moved by their headings', async () => {
    const { mixes } = await readReplies(pgcb, NOW, page('Coal,Nuclear,Gas'));
    expect(mixes['2025-06-01T18']).toMatchObject({ coal: 50, nuclear: 4, gas: 30 });
  });
});
