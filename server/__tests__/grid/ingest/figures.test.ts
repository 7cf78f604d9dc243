import { defaultFactors } from '../../../../domain/model/factors';
import { aCountry, aPlant, datasetOf, IN } from '../../../../test/fixtures/plants';
import { computeGridProfile, DEFAULT_PROFILE } from '../../../grid/profile/profile';
import { computeFigures } from '../../../grid/snapshot/figures';
import { createReport, buildTestSnapshot, type Row } from './reports';

const computeHourFigures = (mw: Row[1]) => buildTestSnapshot(1, createReport([[0, mw]]));

it('weights each fuel’s factor by its MW', () => {
  expect(computeHourFigures({ coal: 100, gas: 200, nuclear: 300, wind: 400 })).toMatchObject({
    carbonIntensityGPerKwh: 190,
    renewablePct: 40,
    unknownPct: 0,
    thermalGPerKwh: null,
  });
});

it('lets neither pumping nor storage output change a figure', () => {
  const mix = { coal: 100, wind: 300 };
  expect(computeHourFigures({ ...mix, pumping: -250, discharge: 80 })).toEqual(
    computeHourFigures(mix),
  );
});

it.each(['peat', 'oil_shale'])('counts %s as fossil, not renewable', (fuel) => {
  expect(computeHourFigures({ [fuel]: 100, biomass: 100 })).toMatchObject({
    carbonIntensityGPerKwh: 500,
    renewablePct: 50,
  });
});

it('states the share of unknown fuel', () => {
  expect(computeHourFigures({ other: 400, solar: 600 })).toMatchObject({
    carbonIntensityGPerKwh: 230,
    unknownPct: 40,
  });
});

it('gives no NaN for all-zero generation', () => {
  expect(Object.values(computeFigures({ coal: 0 }, DEFAULT_PROFILE.factors))).toEqual([0, 0, 0]);
});

it('sends the factor of each reported fuel with the snapshot', () => {
  expect(computeHourFigures({ gas: 1, wind: 1 }).emissionFactorsGPerKwh).toEqual({
    gas: 450,
    wind: 0,
  });
});

it.each([
  ['DEU', 1200],
  ['USA/TEX', 900],
  ['FRA', 1000],
] as const)(
  'gives %s the coal factor of its country’s plants, else the default: %d',
  (id, expected) => {
    const createFactors = (emissionFactor: number) => ({
      ...defaultFactors('coal'),
      emissionFactor,
    });
    const dataset = datasetOf([
      aPlant({ name: 'Lignite', factors: createFactors(1.2) }),
      aPlant({ name: 'Hard coal', ...IN.usa, factors: createFactors(0.9) }),
    ]);
    expect(computeGridProfile(dataset, id).factors.coal).toBeCloseTo(expected);
  },
);

describe('thermal with no split', () => {
  it('stays its own series, with the factor that it was given', () => {
    expect(computeHourFigures({ thermal: 100, hydro: 300 })).toMatchObject({
      mwByFuel: { thermal: 100, hydro: 300 },
      carbonIntensityGPerKwh: 150,
      thermalGPerKwh: 600,
    });
  });

  it('takes the fossil mix of the latest year that has one', () => {
    const generationTwh = {
      coal: [9, 1, null],
      gas: [0, 2, null],
      other_fossil: [0, 1, null],
      hydro: [5, 5, 5],
    };
    const national = {
      capacityYear: null,
      capacityMw: {},
      capacityMwByYear: {},
      years: [2023, 2024, 2025],
      generationTwh,
    };
    const dataset = datasetOf([aPlant(IN.brazil)], {
      countries: [aCountry({ code: 'BRA', national })],
    });
    expect(computeGridProfile(dataset, 'BRA').factors.thermal).toBeCloseTo(
      (1000 + 2 * 450 + 730) / 4,
    );
  });

  it('takes the factor of an unknown fuel where there are no national figures', () => {
    expect(computeGridProfile(datasetOf([aPlant()]), 'BRA').factors.thermal).toBe(575);
  });
});
