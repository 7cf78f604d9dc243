import { sampleContent } from '../../dev/sample/sampleContent';
import { findPlant } from '../../domain/dataset/dataset';
import type { Plant } from '../../domain/model/plant';
import { findArea, WORLD } from '../../domain/query/area';
import { selectArea } from '../../domain/rankings/areas';
import { getCoalPhaseOut } from '../../domain/rankings/coal';
import { findCountryFigures, getCountries } from '../../domain/rankings/countries';
import { getCountryRanking } from '../../domain/rankings/countryRankings';
import { rankPlants } from '../../domain/rankings/leaderboards';
import { getWorldTotals } from '../../domain/rankings/world';
import { searchPlants } from '../../domain/search/search';
import { listAnnouncedClosures } from '../../domain/timeline/retirement';
import { sumOf } from '../../domain/util/sum';
import { openPublished } from '../fixtures/sourceFiles';
import { REAL_DATA_DIR } from './realDataset';

const YEAR = 2027;

let published: Awaited<ReturnType<typeof openPublished>>;
let dataset: (typeof published)['dataset'];

beforeAll(async () => {
  published = await openPublished(REAL_DATA_DIR);
  dataset = published.dataset;
});

describe('the world', () => {
  test('has over 110,000 operating plants', () => {
    expect(getWorldTotals(dataset).operatingCount).toBeGreaterThan(110_000);
  });

  test('has 8,750 to 8,900 GW', () => {
    expect(getWorldTotals(dataset).capacityMw).toBeGreaterThan(8_750_000);
    expect(getWorldTotals(dataset).capacityMw).toBeLessThan(8_900_000);
  });

  test('has over 200 countries, 16 fuels and 7 continents', () => {
    const { countryCount, fuelCount, continents } = getWorldTotals(dataset);

    expect(countryCount).toBeGreaterThan(200);
    expect([fuelCount, continents.length]).toEqual([16, 7]);
  });

  test('has about 208 GW of coal more than 5 years past typical life', () => {
    expect(getCoalPhaseOut(dataset, YEAR).world.longPastMw / 1000).toBeCloseTo(208, 0);
  });

  test('emits 13 to 16 Gt of CO₂', () => {
    expect(getWorldTotals(dataset).annualCo2T).toBeGreaterThan(13e9);
    expect(getWorldTotals(dataset).annualCo2T).toBeLessThan(16e9);
  });

  test('equals the sum of its countries', () => {
    const world = getWorldTotals(dataset);
    const countries = getCountries(dataset);

    expect(sumOf(countries, ({ listed }) => listed.capacityMw)).toBeCloseTo(world.capacityMw);
    expect(sumOf(countries, ({ listed }) => listed.annualCo2T)).toBeCloseTo(world.annualCo2T, 0);
  });
});

describe('countries', () => {
  test('China, the USA and India emit the most', () => {
    const codes = getCountryRanking(dataset, 'polluting', YEAR).map(({ code }) => code);

    expect(codes.slice(0, 3)).toEqual(['CHN', 'USA', 'IND']);
  });

  test.each([
    ['DEU', 'nuclear'],
    ['GBR', 'coal'],
  ])('%s has no operating %s', (countryCode, fuel) => {
    expect(findCountryFigures(dataset, countryCode)!.listed.mwByFuel[fuel]).toBe(0);
  });

  test('the UK closed its last coal plant in 2024', () => {
    const { countries } = getCoalPhaseOut(dataset, YEAR);

    expect(countries.find(({ country }) => country.code === 'GBR')?.exitYear).toBe(2024);
  });

  test('Paraguay has half of Itaipu and of Yacyretá', () => {
    const selection = selectArea(dataset, findArea(dataset, 'country:PRY')!);

    expect(rankPlants(selection, 'largest', 2).map(selection.dataset.plantAt)).toMatchObject([
      { name: 'Itaipu hydroelectric plant', capacityMw: 7000 },
      { name: 'Yacyretá hydroelectric plant', capacityMw: 1550 },
    ]);
  });
});

describe('plants', () => {
  test.each([
    ['Itaipu hydro', [{ capacityMw: 14_000 }]],
    ['Bath County hydro', [{ fuel: 'pumped_storage' }]],
    ['Dinorwig', [{ fuel: 'pumped_storage' }]],
    ['Borssele nuclear', [{ fuel: 'nuclear', factors: { emissionFactor: 0 } }]],
  ])('%s is listed as %j', (namePrefix, expectedPlants) => {
    expect(published.findByName(namePrefix)).toMatchObject(expectedPlants);
  });

  test('Drax is operating biomass and retired coal', () => {
    const statuses = published.findByName('Drax power').map(({ fuel, status }) => [fuel, status]);

    expect(Object.fromEntries(statuses)).toMatchObject({ biomass: 'operating', coal: 'retired' });
  });

  test('Grain is counted once', () => {
    const matches = published.plants.filter(
      ({ name, countryCode, status }) =>
        /\bgrain\b/i.test(name) && countryCode === 'GBR' && status === 'operating',
    );

    expect(matches.filter(({ capacityMw }) => capacityMw > 100)).toHaveLength(1);
  });

  test('Three Gorges is the largest', () => {
    expect(dataset.plantAt(rankPlants(selectArea(dataset, WORLD), 'largest')[0]).name).toMatch(
      /^Three Gorges/,
    );
  });

  test('Eraring is announced to close in 2029', () => {
    const [eraring] = published.findByName('Eraring power');

    expect(listAnnouncedClosures(eraring, YEAR)).toMatchObject([{ year: 2029 }]);
  });

  test('every year is an integer', () => {
    const years = published.plants.flatMap(({ commissionYear, units }) => [
      commissionYear,
      ...units.flatMap((unit) => [unit.startYear, unit.retiredYear, unit.announcedYear]),
    ]);

    expect(years.filter((year) => year !== null && !Number.isInteger(year))).toEqual([]);
  });

  test('every id is unique', () => {
    expect(new Set(published.plants.map(({ id }) => id)).size).toBe(dataset.count);
  });

  test.each([
    ['afsin', /^Afşin-Elbistan/],
    ['Bełchatów', /^Belchatow power station/],
    ['gorges three', /^Three Gorges Dam/],
  ])('the first search result for "%s" matches %s', (query, expectedName) => {
    const [{ row }] = searchPlants(dataset, query, 1);

    expect(dataset.plantAt(row).name).toMatch(expectedName);
  });
});

test('the compressed file is at most 5 MB', () => {
  expect(published.gzipped.length).toBeLessThanOrEqual(5_000_000);
});

test('each plant of the sample has the facts that the sources give it', () => {
  const getFacts = (plant?: Plant) => [
    plant?.name,
    plant?.countryCode,
    plant?.fuel,
    plant?.status,
    plant?.capacityMw,
    plant?.commissionYear,
    plant?.lat,
    plant?.lon,
    plant?.owners[0],
  ];
  const samplePlants = sampleContent().plants;

  expect(samplePlants.map(getFacts)).toEqual(
    samplePlants.map(({ id }) => getFacts(findPlant(dataset, id))),
  );
});
