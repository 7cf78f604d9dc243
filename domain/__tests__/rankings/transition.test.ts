import {
  createFleet,
  createPlantFromUnits,
  createStatistics,
  createYearlyStatistics,
} from '../../../test/fixtures/fleets';
import { aCountry, datasetOf } from '../../../test/fixtures/plants';
import type { NationalStatistics } from '../../dataset/content';
import type { Plant } from '../../model/plant';
import { findArea, WORLD } from '../../query/area';
import { getCountryRanking } from '../../rankings/countryRankings';
import { getTransitions } from '../../rankings/transition';
import { computeTrendByDecade, computeTrendByYear } from '../../rankings/trend';

function computeTransition(plants: Partial<Plant>[], national: NationalStatistics | null = null) {
  const countries = [aCountry({ code: 'AAA', national })];
  return getTransitions(datasetOf(createFleet('AAA', plants), { countries }), 2027)[0];
}

test('the score weighs renewables 0.5, the absence of coal 0.3 and renewable new build 0.2', () => {
  expect(
    computeTransition([
      { fuel: 'coal', capacityMw: 500, commissionYear: 1990 },
      { fuel: 'hydro', capacityMw: 100, commissionYear: 1960 },
      { fuel: 'wind', capacityMw: 300, commissionYear: 2020 },
      { fuel: 'gas', capacityMw: 100, commissionYear: 2022 },
    ]),
  ).toMatchObject({
    score: 20 + 15 + 15,
    sharesPct: { renewable: 40, notCoal: 50, newRenewable: 75 },
  });
});

test.each([
  [2017, 80],
  [2018, 100],
  [2027, 100],
  [2028, 80],
])('in 2027, a lone wind farm of %i scores %i', (commissionYear, score) => {
  expect(computeTransition([{ fuel: 'wind', commissionYear }]).score).toBe(score);
});

test('a country with no dated plant gets nothing for new build', () => {
  expect(computeTransition([{ fuel: 'hydro', commissionYear: null }])).toMatchObject({
    score: 80,
    newMw: 0,
  });
});

test('a new unit at an old plant is new capacity, unless it has closed', () => {
  const extended = createPlantFromUnits(
    [
      { startYear: 1980 },
      { startYear: 2021, capacityMw: 900 },
      { startYear: 2020, status: 'retired' },
    ],
    { fuel: 'gas' },
  );
  const { sharesPct } = computeTransition([
    extended,
    { fuel: 'solar', capacityMw: 100, commissionYear: 2022 },
  ]);
  expect(sharesPct.newRenewable).toBe(10);
});

describe('new solar', () => {
  const national = createYearlyStatistics({
    2017: { twh: { solar: 1 }, mw: { solar: 100 } },
    2025: { twh: { solar: 4 }, mw: { solar: 400 } },
  });

  test('is the national growth where the listed units are undated', () => {
    const plants = [{ fuel: 'solar' as const, capacityMw: 200, commissionYear: null }];
    expect(computeTransition(plants, national).newMw).toBe(300);
  });

  test('is the dated units where they exceed the national growth', () => {
    const plants = [{ fuel: 'solar' as const, capacityMw: 350, commissionYear: 2026 }];
    expect(computeTransition(plants, national).newMw).toBe(350);
  });
});

describe('the ranking', () => {
  const national = createStatistics({}, { hydro: 1 });
  const countries = ['TNY', 'OLD', 'NEW'].map((code) => aCountry({ code, national }));
  const dataset = datasetOf(
    [
      ...createFleet('TNY', [{ fuel: 'solar', capacityMw: 99, commissionYear: 2025 }]),
      ...createFleet('OLD', [{ fuel: 'hydro', capacityMw: 900, commissionYear: 1950 }]),
      ...createFleet('NEW', [{ fuel: 'wind', capacityMw: 100, commissionYear: 2018 }]),
    ],
    { countries },
  );

  test('orders the countries of 100 MW and more by their score in the given year', () => {
    expect(getCountryRanking(dataset, 'transition', 2027).map(({ code }) => code)).toEqual([
      'NEW',
      'OLD',
    ]);
    expect(getCountryRanking(dataset, 'transition', 2028).map(({ code }) => code)).toEqual([
      'OLD',
      'NEW',
    ]);
  });
});

describe('the renewable trend', () => {
  const dataset = datasetOf([
    ...createFleet('AAA', [
      { fuel: 'hydro', capacityMw: 10, commissionYear: 1989 },
      { fuel: 'hydro', capacityMw: 7, commissionYear: null },
      { fuel: 'coal', commissionYear: 1950 },
      { fuel: 'coal', commissionYear: null },
      createPlantFromUnits([{ startYear: 2019 }, { startYear: 2020, capacityMw: 30 }], {
        fuel: 'wind',
      }),
    ]),
    ...createFleet('BBB', [{ fuel: 'wind', capacityMw: 5, commissionYear: 2024 }]),
  ]);

  test('has every decade up to this one, which is partial, and states the undated MW', () => {
    const trend = computeTrendByDecade(dataset, findArea(dataset, 'country:AAA')!, 2027);
    expect(trend.periods.map(({ firstYear }) => firstYear)).toEqual([1980, 1990, 2000, 2010, 2020]);
    expect(trend.periods.filter(({ isPartial }) => isPartial)).toMatchObject([{ firstYear: 2020 }]);
    expect(trend.fuels).toEqual([
      { fuel: 'hydro', capacityMw: [10, 0, 0, 0, 0] },
      { fuel: 'wind', capacityMw: [0, 0, 0, 100, 30] },
    ]);
    expect(trend.undatedMw).toBe(7);
  });

  test('keeps a decade partial that ended after the dataset was published', () => {
    const partial = computeTrendByDecade(dataset, WORLD, 2030).periods.filter(
      ({ isPartial }) => isPartial,
    );
    expect(partial).toMatchObject([{ firstYear: 2020 }, { firstYear: 2030 }]);
  });

  test('is unknown, not zero, after the last year that a fuel is dated to', () => {
    const [wind] = computeTrendByYear(dataset, WORLD).fuels;
    expect(wind.capacityMw.slice(19)).toEqual([100, 30, 0, 0, 0, 5, null, null]);
  });
});
