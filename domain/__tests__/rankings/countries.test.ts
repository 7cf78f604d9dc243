import * as fc from 'fast-check';
import { anyPlants } from '../../../test/fixtures/anyPlants';
import { createFleet } from '../../../test/fixtures/fleets';
import { aPlant, datasetOf, IN } from '../../../test/fixtures/plants';
import { currentAnnualCo2T } from '../../emissions/emissions';
import { countriesOf, countryOf, formatCo2PerKwh, type Country } from '../../rankings/countries';
import {
  cleanestCountries,
  largestPlantsIn,
  largestRows,
  mostPollutingCountries,
  oldestRows,
} from '../../rankings/leaderboards';
import { worldOf } from '../../rankings/world';
import { sumOf } from '../../util/sum';

const getCodes = (countries: Country[]) => countries.map(({ code }) => code);

test('a country counts only operating plants, and storage is neither renewable nor generation', () => {
  const dataset = datasetOf(
    createFleet('AAA', [
      { fuel: 'coal', capacityMw: 1000 },
      { fuel: 'wind', capacityMw: 2000 },
      { fuel: 'pumped_storage', capacityMw: 1000 },
      { fuel: 'coal', status: 'retired' },
      { fuel: 'nuclear', status: 'mothballed' },
    ]),
  );
  expect(countryOf(dataset, 'AAA')).toMatchObject({
    operatingCount: 3,
    totalMw: 4000,
    coalMw: 1000,
    renewableSharePct: 50,
    annualCo2T: 4_380_000,
    co2PerMwh: 0.5,
  });
});

test('each country has its own side of a binational dam, and the world has the dam once', () => {
  const dataset = datasetOf([
    aPlant({
      name: 'Dam',
      ...IN.brazil,
      fuel: 'hydro',
      sharedWith: { countryCode: 'PRY', capacityMw: 250 },
    }),
    aPlant({ name: 'Own', ...IN.paraguay, fuel: 'hydro', capacityMw: 300 }),
  ]);
  expect(countriesOf(dataset).map(({ totalMw }) => totalMw)).toEqual([750, 550]);
  expect(worldOf(dataset)).toMatchObject({ operatingCount: 2, capacityMw: 1300 });
  expect(largestPlantsIn(dataset, 'PRY')).toMatchObject([
    { plant: { name: 'Own' }, ownMw: 300 },
    { plant: { name: 'Dam' }, ownMw: 250 },
  ]);
});

test('countries and continents both add up to the operating plants of the world', () => {
  fc.assert(
    fc.property(anyPlants, (plants) => {
      const dataset = datasetOf(plants);
      const [world, countries] = [worldOf(dataset), countriesOf(dataset)];
      const operating = plants.filter(({ status }) => status === 'operating');
      const mw = sumOf(operating, (plant) => plant.capacityMw);
      const co2T = sumOf(operating, (plant) => currentAnnualCo2T(plant)!);

      expect(world.capacityMw).toBeCloseTo(mw);
      expect(sumOf(countries, (country) => country.totalMw)).toBeCloseTo(mw);
      expect(world.annualCo2T).toBeCloseTo(co2T);
      expect(sumOf(countries, (country) => country.annualCo2T)).toBeCloseTo(co2T);
      expect(world.fuelCount).toBe(new Set(operating.map(({ fuel }) => fuel)).size);
      expect(world.continents).toHaveLength(
        new Set(operating.map(({ continent }) => continent)).size,
      );
    }),
    { numRuns: 30 },
  );
});

test('the plant boards are the first 50 of a full sort', () => {
  fc.assert(
    fc.property(anyPlants, (plants) => {
      const dataset = datasetOf(plants);
      const operating = plants.filter(({ status }) => status === 'operating');
      const sizes = operating.map((plant) => plant.capacityMw).sort((a, b) => b - a);
      const years = operating.flatMap((plant) => plant.commissionYear ?? []).sort();

      expect(largestRows(dataset).map((row) => dataset.plantAt(row).capacityMw)).toEqual(
        sizes.slice(0, 50),
      );
      expect(oldestRows(dataset).map((row) => dataset.plantAt(row).commissionYear)).toEqual(
        years.slice(0, 50),
      );
    }),
    { numRuns: 30 },
  );
});

test('a country of 99.9 MW is not ranked and one of 100 MW is, however its decimals add up', () => {
  const dataset = datasetOf([
    ...createFleet('LOW', [{ capacityMw: 99.9 }, { status: 'retired' }]),
    ...createFleet('ONE', [{ capacityMw: 100 }]),
    ...createFleet('SUM', Array(1000).fill({ capacityMw: 0.1 })),
  ]);
  expect(getCodes(mostPollutingCountries(dataset))).toEqual(['ONE', 'SUM']);
  expect(getCodes(cleanestCountries(dataset))).toEqual(['ONE', 'SUM']);
});

test('polluting goes by tonnes and cleanest by intensity, with ties by capacity, then code', () => {
  const dataset = datasetOf([
    ...createFleet('COA', [{ fuel: 'coal', capacityMw: 200 }]),
    ...createFleet('GAS', [{ fuel: 'gas', capacityMw: 5000 }]),
    ...createFleet('SUN', [{ fuel: 'solar', capacityMw: 500 }]),
    ...createFleet('AIR', [{ fuel: 'wind', capacityMw: 500 }]),
    ...createFleet('WET', [{ fuel: 'hydro', capacityMw: 900 }]),
    ...createFleet('BAT', [{ fuel: 'storage', capacityMw: 100 }]),
  ]);
  expect(getCodes(mostPollutingCountries(dataset)).slice(0, 3)).toEqual(['GAS', 'COA', 'WET']);
  expect(getCodes(cleanestCountries(dataset))).toEqual(['WET', 'AIR', 'SUN', 'GAS', 'COA']);
});

test('a country board stops at 50 rows', () => {
  const dataset = datasetOf(
    Array.from({ length: 51 }, (_, index) => createFleet(`C${index + 10}`, [{}])).flat(),
  );
  expect(mostPollutingCountries(dataset)).toHaveLength(50);
  expect(cleanestCountries(dataset)).toHaveLength(50);
});

test('a trace of CO₂ does not read as none', () => {
  const dataset = datasetOf(
    createFleet('AAA', [{ fuel: 'hydro', capacityMw: 9000 }, { capacityMw: 1 }]),
  );
  expect(formatCo2PerKwh(countryOf(dataset, 'AAA')!)).toBe('<1 g/kWh');
});
