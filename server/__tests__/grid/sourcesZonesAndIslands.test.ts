import { caiso } from '../../grid/sources/caiso';
import { edf } from '../../grid/sources/edf';
import { ercot } from '../../grid/sources/ercot';
import { nyiso } from '../../grid/sources/nyiso';
import { prepa } from '../../grid/sources/prepa';
import { spp } from '../../grid/sources/spp';
import { readReplies } from './testGrid';

const NOW = '2025-11-02T23:00:00Z';

const createNotFound = () => new Response('', { status: 404 });

describe('CAISO', () => {
  it('dates a whole day that is read just after midnight as yesterday', async () => {
    const file = 'Time,Natural gas\n00:00,1\n23:55,2\n00:00,3\n';
    expect((await readReplies(caiso, '2025-06-02T00:03:00-07:00', file)).mixes).toEqual({
      '2025-06-01T07': { gas: 1 },
      '2025-06-02T06': { gas: 2 },
    });
  });

  it('does not take blank future rows for yesterday’s', async () => {
    const file = 'Time,NATURAL GAS\n00:00,1\n23:55,\n';
    expect((await readReplies(caiso, '2025-06-02T00:08:00-07:00', file)).mixes).toEqual({
      '2025-06-02T07': { gas: 1 },
    });
  });
});

it('joins an ERCOT reading that is split over two stamps, without storage', async () => {
  const day = {
    '2025-06-01 12:00:00-0500': { Wind: { gen: 5 }, 'Power Storage Discharging': { gen: 9 } },
    '2025-06-01 11:59:56-0500': { 'Natural Gas': { gen: 7 } },
  };
  expect((await readReplies(ercot, NOW, { data: { day } })).mixes).toEqual({
    '2025-06-01T17': { wind: 5, gas: 7 },
  });
});

describe('NYISO', () => {
  const FILE =
    'Gen MW,Fuel Category,Time Zone,Time Stamp\n1,Dual Fuel,EDT,11/02/2025 01:05:00\n2,Dual Fuel,EST,11/02/2025 01:05:00';

  it('tells apart the hour that autumn repeats', async () => {
    expect((await readReplies(nyiso, NOW, FILE, FILE)).mixes).toEqual({
      '2025-11-02T05': { gas: 1 },
      '2025-11-02T06': { gas: 2 },
    });
  });

  it('uses the announced address once the current one has neither day', async () => {
    const { requests } = await readReplies(
      nyiso,
      NOW,
      createNotFound(),
      createNotFound(),
      FILE,
      FILE,
    );
    expect(requests[3].url).toMatch(/\/CSV\/2025\/11\/02\/rtfuelmix-20251102\.csv$/);
  });
});

it('adds SPP’s market and self-scheduled columns', async () => {
  const file =
    'GMT MKT Interval,Coal Market,Coal Self,Energy Storage Self,Load\n2025-06-01T10:00:00Z,6,2,9,99';
  expect((await readReplies(spp, NOW, file)).mixes).toEqual({ '2025-06-01T10': { coal: 8 } });
});

describe('Puerto Rico', () => {
  const createScript = (total: string) => `const dataFechaAcualizado = '6/1/2025 1:22:21 PM';
    const dataByFuel = [{fuel: 'LNG', value: 99}, {fuel: 'Renew', value: 1},];
    const dataMetrics = [{Desc: 'Total de Generación', value: ${total}}];
    const dataLoadPerSite = [{Type: 'Renovable', Desc: 'Solar', SiteTotal: 18}];`;

  it('turns percentages into MW', async () => {
    expect((await readReplies(prepa, NOW, createScript('2000'))).mixes).toEqual({
      '2025-06-01T17': { gas: 1980, solar: 18 },
    });
  });

  it('evaluates no expression', () =>
    expect(readReplies(prepa, NOW, createScript('2 * 1000'))).rejects.toThrow(
      'not a JavaScript literal',
    ));
});

describe('EDF', () => {
  const rows = [
    {
      date: '2025-06-01T06:00:00-04:00',
      diesel: 70,
      total: 99,
      part_thermique: 70,
      statut: 'Estimé',
    },
    { date: '2024-01-01T06:00:00-04:00', diesel: 50 },
  ];

  it('leaves out totals, shares and stray old rows', async () => {
    expect((await readReplies(edf, NOW, rows)).mixes).toEqual({ '2025-06-01T10': { oil: 70 } });
  });

  it('uses the newer address once the older one is gone', async () => {
    const { mixes } = await readReplies(edf, NOW, createNotFound(), { results: rows });
    expect(mixes).toEqual({ '2025-06-01T10': { oil: 70 } });
  });
});
