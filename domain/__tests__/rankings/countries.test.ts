import {
  createFleet,
  createStatistics,
  createYearlyStatistics,
} from '../../../test/fixtures/fleets';
import { aCountry, aPlant, datasetOf, IN } from '../../../test/fixtures/plants';
import type { NationalStatistics } from '../../dataset/content';
import { computeIntensityGPerKwh } from '../../emissions/generation';
import { formatIntensity } from '../../format/energy';
import { defaultFactors } from '../../model/factors';
import type { Plant } from '../../model/plant';
import { WORLD } from '../../query/area';
import { getAreaFigures } from '../../rankings/areas';
import { getCountries } from '../../rankings/countries';
import { getGenerationHistory } from '../../rankings/history';

/** The dataset is of 2026. */
function createCountry(plants: Partial<Plant>[], national: NationalStatistics | null = null) {
  const countries = [aCountry({ code: 'AAA', national })];
  return getCountries(datasetOf(createFleet('AAA', plants), { countries }))[0];
}

describe('a country’s CO₂', () => {
  const lignite = { factors: { ...defaultFactors('coal'), emissionFactor: 1.2 } };

  test('is its generation times the emission factor of its own fleet', () => {
    const { generation } = createCountry([lignite], createStatistics({}, { coal: 10 }));
    expect(generation.co2T).toBeCloseTo(12_000_000);
  });

  test('takes the default factor for a fuel without a listed plant', () => {
    const { generation } = createCountry([lignite], createStatistics({}, { other_fossil: 10 }));
    expect(generation.co2T).toBeCloseTo(7_300_000);
  });

  test('gives the intensity over all of its generation', () => {
    const { generation } = createCountry([lignite], createStatistics({}, { coal: 10, solar: 30 }));
    expect(computeIntensityGPerKwh(generation)).toBeCloseTo(300);
  });

  test('skips a latest year that has no fossil figures yet', () => {
    const national = createYearlyStatistics({
      2024: { twh: { coal: 10, wind: 1 } },
      2025: { twh: { wind: 2 } },
    });
    expect(createCountry([{}], national).generationYear).toBe(2024);
  });

  test.each([
    [2021, 10_000_000],
    [2020, 4_380_000],
  ])('with statistics that end in %i is %i t', (year, expectedCo2T) => {
    const national = createYearlyStatistics({ [year]: { twh: { coal: 10 } } });
    expect(createCountry([{}], national).generation.co2T).toBe(expectedCo2T);
  });
});

describe('a country’s capacity', () => {
  test.each([
    ['solar', 3000, 3000],
    ['solar', 400, 1000],
    ['coal', 3000, 1000],
    ['nuclear', 3000, 1000],
  ] as const)(
    'with 1,000 MW of listed %s and %i MW in statistics is %i MW',
    (fuel, mw, expectedMw) => {
      const national = createStatistics({ [fuel]: mw }, { [fuel]: 1 });
      expect(createCountry([{ fuel }], national).totalMw).toBe(expectedMw);
    },
  );

  test('counts once a plant that is listed as gas and that the statistics count as oil', () => {
    const national = createStatistics({ gas: 300, other_fossil: 900 }, { gas: 1 });
    expect(createCountry([{ fuel: 'gas' }], national).totalMw).toBe(1200);
  });

  test('takes a fuel’s figure from a year that lacks the other fuels', () => {
    const national = createYearlyStatistics({
      2024: { twh: { gas: 1 }, mw: { gas: 1500, solar: 100 } },
      2025: { twh: { gas: 1 }, mw: { solar: 300 } },
    });
    const lastCompleteYear = { capacityYear: 2024, capacityMw: { gas: 1500, solar: 100 } };
    expect(createCountry([{ fuel: 'gas' }], { ...national, ...lastCompleteYear }).totalMw).toBe(
      1800,
    );
  });

  test('includes unlisted solar in the renewable share', () => {
    const national = createStatistics({ solar: 3000 }, { coal: 1 });
    expect(createCountry([{ fuel: 'coal' }], national).renewableSharePct).toBe(75);
  });

  test('has its own side of a binational dam, which the world has once', () => {
    const dataset = datasetOf([
      aPlant({ ...IN.brazil, fuel: 'hydro', sharedWith: { countryCode: 'PRY', capacityMw: 250 } }),
    ]);
    expect(getCountries(dataset).map(({ totalMw }) => totalMw)).toEqual([750, 250]);
    expect(getAreaFigures(dataset, WORLD).listed).toMatchObject({
      plantCount: 1,
      capacityMw: 1000,
    });
  });
});

describe('a country without statistics', () => {
  const country = createCountry([
    { fuel: 'coal', capacityMw: 1000 },
    { fuel: 'wind', capacityMw: 2000 },
    { fuel: 'pumped_storage', capacityMw: 1000 },
    { fuel: 'coal', status: 'retired' },
    { fuel: 'nuclear', status: 'mothballed' },
  ]);

  test('has the capacity of its operating plants', () => {
    expect(country).toMatchObject({ totalMw: 4000, coalMw: 1000, renewableSharePct: 50 });
  });

  test('does not count the output of storage as generation', () => {
    expect(computeIntensityGPerKwh(country.generation)).toBeCloseTo(500);
  });
});

test('in the world’s history, a country keeps its latest figures after its statistics end', () => {
  const coalYear = { twh: { coal: 1 } };
  const dataset = datasetOf([...createFleet('AAA', [{}]), ...createFleet('BBB', [{}])], {
    countries: [
      aCountry({
        code: 'AAA',
        national: createYearlyStatistics({ 2024: coalYear, 2025: { twh: { coal: 3 } } }),
      }),
      aCountry({ code: 'BBB', national: createYearlyStatistics({ 2024: coalYear }) }),
    ],
  });
  expect([...getGenerationHistory(dataset, WORLD)]).toMatchObject([
    [2024, { co2T: 2_000_000 }],
    [2025, { co2T: 4_000_000 }],
  ]);
});

test('a trace of CO₂ does not read as none', () => {
  expect(formatIntensity(0.2)).toBe('<1 g/kWh');
});
