import * as fc from 'fast-check';
import { aCountry, aPlant, datasetOf, IN } from '../../../../test/fixtures/plants';
import { computeGridProfile } from '../../../grid/profile/profile';
import { createRows, validateRows, type Row } from './reports';

const national = {
  capacityYear: 2024,
  capacityMw: { coal: 30_000, gas: 30_000, hydro: 5_000, wind: 70_000, solar: 10_000 },
  capacityMwByYear: {},
  years: [2024],
  generationTwh: { coal: [100], gas: [80], hydro: [20], wind: [140] },
};
const PROFILE = computeGridProfile(
  datasetOf([aPlant({ fuel: 'nuclear', status: 'construction', capacityMw: 8_000 })], {
    countries: [aCountry({ code: 'DEU', national })],
  }),
  'DEU',
);

const MIX = { coal: 11_000, gas: 9_000, hydro: 2_000, wind: 16_000 };
const BLACKOUT = { coal: 0, gas: 900, hydro: 400, wind: 1_000 };

/** Validates six normal hours followed by `rows`. `acceptedHours` are those after the six. */
function validateAfterMorning(rows: Row[], profile = PROFILE) {
  const { acceptedHours, reasons } = validateRows([...createRows(0, 5, MIX), ...rows], profile);
  return { acceptedHours: acceptedHours.slice(6), reasons };
}

it.each([
  ['more hydro than the country has', { ...MIX, hydro: 20_000 }, 'over_capacity'],
  ['no coal value', { ...MIX, coal: null }, 'missing_series'],
  ['zeros for all fossil fuels', { ...MIX, coal: 0, gas: 0 }, 'below_minimum'],
  ['a sudden zero for gas', { ...MIX, gas: 0 }, 'abrupt_change'],
  ['a collapsed total', BLACKOUT, 'abrupt_change'],
])('drops an hour with %s, and accepts the next', (_, mix, reason) => {
  expect(
    validateAfterMorning([
      [6, mix],
      [7, MIX],
    ]),
  ).toEqual({ acceptedHours: [7], reasons: [reason] });
});

it.each([
  ['a wind record above last year’s capacity', { ...MIX, coal: 2_000, gas: 2_000, wind: 71_000 }],
  ['a blackout', BLACKOUT],
  ['an idle coal fleet', { ...MIX, coal: 0 }],
  ['a reactor that the dataset lists as under construction', { ...MIX, nuclear: 8_000 }],
])('accepts three hours of %s', (_, mix) => {
  expect(
    validateRows(createRows(0, 23, MIX).concat(createRows(24, 26, mix)), PROFILE).reasons,
  ).toEqual([]);
});

it('accepts a fossil fleet that ramps down to zero', () => {
  const rows = [4_000, 400, 0].map((mw, index): Row => [
    6 + index,
    { coal: mw, gas: mw, hydro: 2_000, wind: 35_000 },
  ]);
  expect(validateAfterMorning([...rows, ...createRows(9, 10, rows[2][1])]).reasons).toEqual([]);
});

it('never accepts a wrong unit, however long it lasts', () => {
  const rows = createRows(6, 40, { coal: 11, gas: 9, hydro: 2_000, wind: 16 });
  expect(validateAfterMorning(rows)).toEqual({ acceptedHours: [], reasons: ['below_minimum'] });
});

it.each(['coal', 'wind'])('accepts no hour while %s, a major fuel, is null all day', (fuel) => {
  expect(validateRows(createRows(0, 23, { ...MIX, [fuel]: null }), PROFILE)).toMatchObject({
    acceptedHours: [],
    reasons: ['missing_fuel'],
  });
});

it('drops solar output at midnight', () => {
  expect(validateRows([[23.5, { ...MIX, solar: 8_000 }]], PROFILE).reasons).toEqual([
    'over_capacity',
  ]);
});

it('drops one sample over capacity, and averages the rest of its hour', () => {
  const { hours } = validateRows(
    [
      [0, MIX],
      [0.5, { ...MIX, hydro: 200_000 }],
    ],
    PROFILE,
  );
  expect(hours).toMatchObject([{ mix: MIX }]);
});

it('requires minor fossil fuels that make most of a clean grid’s CO₂', () => {
  const rows: Row[] = [
    [0, { nuclear: 45_000, gas: 450, oil: 120 }],
    [1, { nuclear: 45_000 }],
  ];
  expect(validateRows(rows).acceptedHours).toEqual([0]);
});

it('does not require a series that stopped at zero', () => {
  const rows = [40, 0, null].map((coal, hour): Row => [hour, { hydro: 400, coal }]);
  expect(validateRows(rows).acceptedHours).toEqual([0, 1, 2]);
});

describe('constant output', () => {
  const repeatForSixHours = (mix: Row[1]) => [0, 1, 2, 3, 4, 5].map((hour): Row => [hour, mix]);

  it('is frozen in a grid with wind', () => {
    expect(validateRows(repeatForSixHours(MIX))).toMatchObject({
      acceptedHours: [0],
      reasons: ['frozen'],
    });
  });

  it('is real in a grid of hydro and geothermal', () => {
    expect(validateRows(repeatForSixHours({ hydro: 1_588, geothermal: 653 })).reasons).toEqual([]);
  });
});

describe('the newest hour of a quarter-hourly feed', () => {
  const createQuarters = (count: number) =>
    Array.from({ length: count }, (_, index): Row => [index / 4, { coal: 900, wind: 500 + index }]);

  it.each([1, 2, 3])('is incomplete with %d quarters', (count) => {
    expect(validateRows(createQuarters(8 + count)).acceptedHours).toEqual([0, 1]);
  });

  it('is complete with half of its spot readings', () => {
    expect(validateRows(createQuarters(10), undefined, true).acceptedHours).toEqual([0, 1, 2]);
  });

  it('is incomplete while a major series has only its first quarter', () => {
    const rows = createQuarters(12).map(([hour, mix]): Row => [
      hour,
      hour > 2 ? { ...mix, coal: null } : mix,
    ]);
    expect(validateRows(rows).acceptedHours).toEqual([0, 1]);
  });
});

describe('with a dataset that has no national statistics, such as the sample', () => {
  const profile = computeGridProfile(datasetOf([aPlant()]), 'DEU');

  it('accepts far more than the listed plants can make', () => {
    expect(validateAfterMorning([[6, MIX]], profile).acceptedHours).toEqual([6]);
  });

  it('drops a spike in any series', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...Object.keys(MIX)),
        fc.integer({ min: 21, max: 1_000 }),
        (series, ratio) => {
          const rows: Row[] = [[6, { ...MIX, [series]: MIX[series] * ratio }]];
          expect(validateAfterMorning(rows, profile).acceptedHours).toEqual([]);
        },
      ),
    );
  });
});

it('bounds a zone by its country’s capacity less the plants of other zones', () => {
  const plants = ['Texas', 'Ohio', 'Unrecognised'].map((name) =>
    aPlant({ ...IN.usa, name, capacityMw: 5_000, region: { id: name, name, countryCode: 'USA' } }),
  );
  const dataset = datasetOf(plants, { countries: [aCountry({ code: 'USA', national })] });
  expect(computeGridProfile(dataset, 'USA/TEX').capacityMw?.coal).toBe(25_000);
});
