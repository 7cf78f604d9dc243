import { createCoalRow, createEgridRow } from '../../../test/fixtures/sourceRows';
import { loadSources } from '../../dataset/build';
import { METHODS, scoreOf, trialOf } from '../../dataset/co2/accuracy';
import { createSmallSources } from './helpers';

const T_PER_SHORT_TON = 0.90718474;

// With the default factors, a 100 MW coal plant emits 438,000 t.
const SITES = [
  { eiaId: 1, capacityMw: 100, reportedCo2T: 400_000 },
  { eiaId: 2, capacityMw: 100, reportedCo2T: 100_000 },
  { eiaId: 3, capacityMw: 200, reportedCo2T: 1_000_000 },
];

async function loadTrial() {
  const sources = await createSmallSources({
    gem: SITES.map(({ eiaId, capacityMw }) =>
      createCoalRow(100 + eiaId, `Site ${eiaId}`, {
        'Country/area': 'United States',
        Latitude: 31,
        Longitude: -99,
        'Capacity (MW)': capacityMw,
        'Other IDs (location)': `EIA: ${eiaId}`,
      }),
    ),
    egrid: SITES.map(({ eiaId, reportedCo2T }) =>
      createEgridRow(eiaId, reportedCo2T, reportedCo2T / T_PER_SHORT_TON),
    ),
  });
  return trialOf(await loadSources(sources, () => {}, sources.manifest));
}

test('sites with an odd EIA id are held out of the fit', async () => {
  const { fitting, heldOut } = await loadTrial();

  expect(fitting).toMatchObject([{ eiaId: 2 }]);
  expect(heldOut).toMatchObject([{ eiaId: 1 }, { eiaId: 3 }]);
});

test('the error is the sum of absolute differences over the reported total', async () => {
  const trial = await loadTrial();

  METHODS['One factor per fuel'](trial);

  expect(scoreOf(trial.heldOut).error).toBeCloseTo((38_000 + 124_000) / 1_400_000, 6);
});
