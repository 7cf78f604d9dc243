import * as fc from 'fast-check';
import { anyPlants } from '../../../test/fixtures/anyPlants';
import {
  createFleet,
  createStatistics,
  createYearlyStatistics,
} from '../../../test/fixtures/fleets';
import { aCountry, datasetOf } from '../../../test/fixtures/plants';
import type { NationalStatistics } from '../../dataset/content';
import { currentAnnualCo2T } from '../../emissions/emissions';
import type { Plant } from '../../model/plant';
import { WORLD } from '../../query/area';
import { selectArea } from '../../rankings/areas';
import { resolveComparedAreas } from '../../rankings/comparison';
import { getCountryRanking, type RankingId } from '../../rankings/countryRankings';
import { rankPlants } from '../../rankings/leaderboards';

type Fleets = Record<string, { mw: number; national?: NationalStatistics }>;

const WIND_ONLY = createStatistics({}, { wind: 1 });

/** Each country has one wind farm of `mw`. */
function createDataset(fleets: Fleets) {
  const entries = Object.entries(fleets);
  return datasetOf(
    entries.flatMap(([code, { mw }]) => createFleet(code, [{ fuel: 'wind', capacityMw: mw }])),
    { countries: entries.map(([code, { national = null }]) => aCountry({ code, national })) },
  );
}

const rankCodes = (rankingId: RankingId, fleets: Fleets) =>
  getCountryRanking(createDataset(fleets), rankingId, 2027).map(({ code }) => code);

test.each([
  ['largest', (plant: Plant) => plant.capacityMw],
  ['oldest', (plant: Plant) => -(plant.commissionYear ?? 0)],
  ['emitters', (plant: Plant) => Math.ceil(currentAnnualCo2T(plant)! - 1e-6)],
] as const)('the %s board is the start of a full sort', (boardId, getKey) => {
  fc.assert(
    fc.property(anyPlants, (plants) => {
      const dataset = datasetOf(plants);
      const operating = plants.filter(({ status }) => status === 'operating');
      const sortedKeys = operating
        .map(getKey)
        .filter(Boolean)
        .sort((a, b) => b - a);

      const rows = rankPlants(selectArea(dataset, WORLD), boardId, 5);

      expect(rows.map((row) => getKey(dataset.plantAt(row)))).toEqual(sortedKeys.slice(0, 5));
    }),
    { numRuns: 10 },
  );
});

test('a country needs 100 MW, listed or not, to be ranked', () => {
  expect(
    rankCodes('cleanest', {
      LOW: { mw: 99.9, national: WIND_ONLY },
      ONE: { mw: 100, national: WIND_ONLY },
      SUM: { mw: 0.1, national: createStatistics({ wind: 100 }, { wind: 1 }) },
    }),
  ).toEqual(['ONE', 'SUM']);
});

test.each([
  ['polluting', ['AAA']],
  ['cleanest', []],
  ['transition', []],
  ['pace', []],
] as const)('without statistics, the %s ranking is %j', (rankingId, expectedCodes) => {
  expect(rankCodes(rankingId, { AAA: { mw: 500 } })).toEqual(expectedCodes);
});

test.each([
  ['polluting', ['GAS', 'COA', 'AIR']],
  ['cleanest', ['AIR', 'GAS', 'COA']],
] as const)('the %s ranking is %j', (rankingId, expectedCodes) => {
  expect(
    rankCodes(rankingId, {
      AIR: { mw: 500, national: WIND_ONLY },
      COA: { mw: 500, national: createStatistics({}, { coal: 1 }) },
      GAS: { mw: 500, national: createStatistics({}, { gas: 10 }) },
    }),
  ).toEqual(expectedCodes);
});

test('ties break by capacity, then by code', () => {
  expect(
    rankCodes('cleanest', {
      BBB: { mw: 500, national: WIND_ONLY },
      AAA: { mw: 500, national: WIND_ONLY },
      CCC: { mw: 900, national: WIND_ONLY },
    }),
  ).toEqual(['CCC', 'AAA', 'BBB']);
});

test('pace is the fall in g/kWh over ten years, for countries that have both years', () => {
  const [coal, mixed] = [{ twh: { coal: 1 } }, { twh: { coal: 1, wind: 3 } }];
  const dataset = createDataset({
    DWN: { mw: 500, national: createYearlyStatistics({ 2015: coal, 2025: mixed }) },
    NEW: { mw: 500, national: createYearlyStatistics({ 2016: coal, 2025: mixed }) },
    RSE: { mw: 900, national: createYearlyStatistics({ 2014: mixed, 2024: coal }) },
  });
  expect(getCountryRanking(dataset, 'pace', 2027)).toMatchObject([
    { code: 'DWN', value: 750 },
    { code: 'RSE', value: -750 },
  ]);
});

test('a comparison skips repeated ids, unknown ids and countries without statistics', () => {
  const dataset = createDataset({ AAA: { mw: 500, national: WIND_ONLY }, BBB: { mw: 500 } });
  const areas = resolveComparedAreas(dataset, 'country:AAA,moon,country:BBB,country:AAA,world');
  expect(areas.map(({ id }) => id)).toEqual(['country:AAA', 'world']);
});
