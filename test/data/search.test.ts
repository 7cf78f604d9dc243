import type { Dataset } from '../../domain/dataset/dataset';
import { selectPlants } from '../../domain/query/selection';
import { computeTotals } from '../../domain/query/totals';
import { matchCountries } from '../../domain/search/countries';
import { selectSet } from '../../domain/search/plantSet';
import { searchAll, searchPlants } from '../../domain/search/search';
import { getCompleteIndex } from '../../domain/search/searchIndex';
import { describeResults } from '../fixtures/searchResults';
import { openRealDataset } from './realDataset';

let dataset: Dataset;
beforeAll(async () => {
  dataset = await openRealDataset();
});

test.each([
  ['drax power plant', 'Drax power station (biomass)'],
  ['itaipu dam', 'Itaipu hydroelectric plant (hydro)'],
  ['Drax coal', 'Drax power station (coal)'],
  ['belchatow poland', 'Belchatow power station (coal)'],
  ['sizewell b', 'Sizewell nuclear power plant (nuclear)'],
  ['belchatov', 'Belchatow power station (coal)'],
  ['three georges', 'Three Gorges Dam hydroelectric plant (hydro)'],
  ['Crauchan', 'Cruachan hydroelectric plant (pumped_storage)'],
  ['Jaenschwalde', 'Janschwalde power station (coal)'],
  ['Drax', 'Drax power station (biomass)'],
  ['niagara', 'Robert Moses Niagara hydroelectric plant (hydro)'],
  ['RWE', 'company: RWE AG'],
  ['US', 'country:USA'],
  ['hoover dam', 'Hoover Dam hydroelectric plant (hydro)'],
  ['aswan high dam', 'Aswan High Dam hydroelectric plant (hydro)'],
  ['tschernobyl', 'Chernobyl nuclear power plant (nuclear)'],
  ['zaporozhye', 'Zaporizhzhia nuclear power plant (nuclear)'],
  ['hinkley point c', 'Hinkley Point nuclear power plant (nuclear)'],
  ['loy yang b', 'Loy Yang B power station (coal)'],
  ['niagara falls', 'Robert Moses Niagara hydroelectric plant (hydro)'],
  ['三峡', 'Three Gorges Dam hydroelectric plant (hydro)'],
  ['uk', 'country:GBR'],
  ['turkey', 'country:TUR'],
  ['scotland', 'region:GBR-scotland'],
  ['texas', 'region:USA-texas'],
  ['biggest coal plant in india', 'set: Coal, India'],
])('the first result for %j is %s', (query, expected) => {
  expect(describeResults(dataset, query)[0]).toBe(expected);
});

describe.each([
  ['coal poland', 'Coal, Poland'],
  ['offshore wind uk', 'Offshore wind, United Kingdom'],
  ['solar texas', 'Solar, Texas'],
  ['nuclear under construction', 'Nuclear, Under construction'],
])('%j', (query, title) => {
  test(`offers the set "${title}" first`, () => {
    expect(describeResults(dataset, query)[0]).toBe(`set: ${title}`);
  });

  test('has the totals that the map shows for its filter', () => {
    const { results } = searchAll(getCompleteIndex(dataset), query, 1);
    const [{ filter }] = results.filter((result) => result.kind === 'set');

    const [rowTotals, mapTotals] = [selectSet, selectPlants]
      .map((select) => select(dataset, filter))
      .map((selection) => computeTotals(selection.dataset, selection.rows));

    expect(rowTotals.plantCount).toBeGreaterThan(20);
    expect(rowTotals).toEqual(mapTotals);
  });
});

test('"US" lists the United States first among the countries', () => {
  expect(matchCountries(dataset.countries, 'US')[0].code).toBe('USA');
});

test('every 200th plant, however small, is among the first ten for its full name', () => {
  const names = Array.from(
    { length: Math.floor(dataset.count / 200) },
    (_, index) => dataset.plantAt(index * 200).name,
  );

  const missedNames = names.filter((name) =>
    searchPlants(dataset, name, 10).every(({ row }) => dataset.plantAt(row).name !== name),
  );

  expect(missedNames).toEqual([]);
});
