import { aPlant } from '../../../test/fixtures/plants';
import { createEtsEntry, createTraceEntry } from '../../../test/fixtures/registryFiles';
import { loadSources } from '../../dataset/build';
import { computeScore, type Sample } from '../../dataset/co2/accuracy';
import { assignCo2 } from '../../dataset/co2/assign';
import { computeLikelyRanges, isInRange } from '../../dataset/co2/likelyRanges';
import { assemblePlants } from '../../dataset/plants/assemble';
import { selectRows } from '../../dataset/plants/select';
import { createSmallSources } from './helpers';

const createSample = (reportedT: number, overrides: Partial<Sample> = {}): Sample => ({
  plant: aPlant({ fuel: 'coal' }),
  registryId: 'ets',
  basis: 'modelled',
  predictedT: 100,
  reportedT,
  fullLoadT: 1000,
  isHeldOut: false,
  ...overrides,
});

test('a report is compared with our estimate, and with the modelled figure of its own year', async () => {
  const sources = await createSmallSources({
    ets: [createEtsEntry('Ashfield', { co2T: [0, 420_000, 0] })],
    'climate-trace': [createTraceEntry('Ashfield')],
  });
  const data = await loadSources(sources, () => {}, sources.manifest);

  const { samples } = assignCo2(assemblePlants(selectRows(data.rows).rows, data.findRegion), data);

  expect(samples).toMatchObject([
    { basis: 'estimated', predictedT: expect.closeTo(369_672), reportedT: 420_000 },
    { basis: 'modelled', predictedT: 320_000, reportedT: 420_000 },
  ]);
});

test('the error is the sum of absolute differences over the reported total', () => {
  expect(computeScore([createSample(50), createSample(200)])).toEqual({
    error: 0.6,
    totalRatio: 0.8,
  });
});

test('a likely range spans the 10th to 90th percentile of the plants that are not held out', () => {
  const fitting = Array.from({ length: 20 }, (_, index) => createSample(10 * index));
  const heldOut = fitting.map(() => createSample(900, { isHeldOut: true }));

  expect([...computeLikelyRanges([...fitting, ...heldOut])]).toEqual([
    ['modelled coal, elsewhere', [0.2, 1.8]],
  ]);
});

test('a likely range ends at full load', () => {
  expect(isInRange(createSample(150, { fullLoadT: 120 }), [0.5, 2])).toBe(false);
});
