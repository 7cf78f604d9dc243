import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openDataset, type Dataset } from '../../domain/dataset/dataset';
import { sumGroups } from '../../domain/dataset/fuelGroups';
import { computeIntensityGPerKwh } from '../../domain/emissions/generation';
import { findArea, WORLD } from '../../domain/query/area';
import { getAreaFigures } from '../../domain/rankings/areas';
import { findCountryFigures, getCountries } from '../../domain/rankings/countries';
import { findRank, getCountryRanking, type RankingId } from '../../domain/rankings/countryRankings';
import { computePace } from '../../domain/rankings/pace';
import { getTransitions } from '../../domain/rankings/transition';
import { computeGridProfile } from '../../server/grid/profile/profile';
import { openRealDataset, RELEASED_DATASET_DIR } from './realDataset';

const YEAR = 2027;

let dataset: Dataset;

beforeAll(async () => {
  dataset = await openRealDataset();
});

const getCountry = (code: string) => findCountryFigures(dataset, code)!;

const getRank = (rankingId: RankingId, code: string) =>
  findRank(getCountryRanking(dataset, rankingId, YEAR), code);

function expectWithinPct(actual: number | null, expected: number, tolerancePct: number) {
  expect(actual).toBeGreaterThan(expected * (1 - tolerancePct / 100));
  expect(actual).toBeLessThan(expected * (1 + tolerancePct / 100));
}

describe('Germany', () => {
  test('generated 500 TWh in 2025', () => {
    const { generation, generationYear } = getCountry('DEU');
    expect([generationYear, Math.round(sumGroups(generation.twhByGroup))]).toEqual([2025, 500]);
  });

  test('has about 310 g/kWh', () => {
    expectWithinPct(computeIntensityGPerKwh(getCountry('DEU').generation), 310, 5);
  });

  test('has the 155 Mt that 500 TWh at 310 g/kWh give', () => {
    expectWithinPct(getCountry('DEU').generation.co2T, 155e6, 5);
  });

  test('has about 68 GW of solar that is not listed one by one', () => {
    expectWithinPct(getCountry('DEU').unlistedMwByGroup.solar!, 68_000, 2);
  });
});

test.each([
  ['CUB', 12],
  ['UKR', 30],
])('%s emits about %i Mt', (code, expectedMt) => {
  expectWithinPct(getCountry(code).generation.co2T, expectedMt * 1e6, 15);
});

test('no country’s CO₂ is 1.5× away from its generation at default factors', () => {
  const outliers = getCountries(dataset).filter(({ generationYear, generation }) => {
    const { coal = 0, gas = 0, other_fossil: oil = 0 } = generation.twhByGroup;
    const ratio = generation.co2T / ((coal + 0.45 * gas + 0.73 * oil) * 1e6);
    return generationYear !== null && (ratio > 1.5 || ratio < 1 / 1.5);
  });
  expect(outliers.map(({ code }) => code)).toEqual([]);
});

test('Sweden ranks cleaner than Venezuela', () => {
  expect(getRank('cleanest', 'SWE')).toBeLessThan(getRank('cleanest', 'VEN')!);
});

test.each(['cleanest', 'transition', 'pace'] as const)(
  'Western Sahara, which has no statistics, is not in the %s ranking',
  (rankingId) => {
    expect(getRank(rankingId, getCountry('ESH').code)).toBeNull();
  },
);

test('Chad, whose fossil plants are mostly unlisted, is not in Transition’s first 80', () => {
  expect(getRank('transition', 'TCD')).toBeGreaterThan(80);
});

test('Poland’s score counts 30 GW of new renewables, its undated solar included', () => {
  const { newMw, sharesPct } = getTransitions(dataset, YEAR)[getCountry('POL').index];
  expectWithinPct((newMw * sharesPct.newRenewable) / 100, 30_000, 3);
});

test('Kuwait’s dual-fuel plants count once, for about Ember’s 20.3 GW', () => {
  expectWithinPct(getCountry('KWT').totalMw, 20_330, 2);
});

test('Estonia’s oil shale has the emission factor of its live grid', () => {
  const { co2T, twhByGroup } = getCountry('EST').generation;
  const { oil_shale: liveGPerKwh } = computeGridProfile(dataset, 'EST').factors;
  expectWithinPct(co2T / twhByGroup.other_fossil! / 1000, liveGPerKwh, 8);
});

test('the UK’s intensity fell by about 200 g/kWh from 2015 to 2025', () => {
  expectWithinPct(computePace(dataset, getCountry('GBR'))!.fallGPerKwh, 200, 10);
});

test('the world’s countries add up to Ember’s own world total of 31,739 TWh', () => {
  expectWithinPct(sumGroups(getAreaFigures(dataset, WORLD).generation.twhByGroup), 31_739, 0.5);
});

test('the EU generated about 2,800 TWh', () => {
  const { generation } = getAreaFigures(dataset, findArea(dataset, 'group:eu')!);
  expectWithinPct(sumGroups(generation.twhByGroup), 2800, 1);
});

test('the format 1 dataset of release 1.0.0 gives whole-country figures too', () => {
  const file = readFileSync(path.join(RELEASED_DATASET_DIR, 'plants-10dea685a26c.json.gz'));
  const releasedDataset = openDataset(gunzipSync(file).toString());
  expectWithinPct(findCountryFigures(releasedDataset, 'CUB')!.generation.co2T, 12e6, 15);
});
