import { SEARCH_DATASET } from '../../../test/fixtures/searchDataset';
import { describeResults } from '../../../test/fixtures/searchResults';
import { readCsv } from '../../../test/readCsv';
import { csvChunks } from '../../export/csv';
import { createSearchTable } from '../../search/searchTable';

const search = (query: string) => describeResults(SEARCH_DATASET, query);
const readTable = (query: string) =>
  readCsv([...csvChunks(createSearchTable(SEARCH_DATASET, query))].join(''));

it.each([
  ['coal poland', 'Coal, Poland'],
  ['offshore wind uk', 'Offshore wind, United Kingdom'],
  ['solar texas', 'Solar, Texas'],
  ['nuclear under construction', 'Nuclear, Under construction'],
  ['biggest coal plant in india', 'Coal, India'],
  ['largest power plants in the world', 'All operating plants'],
  ['wind and solar europe', 'Wind, Solar, Europe'],
  ['polish coal', 'Coal, Poland'],
  ['coal polnad', 'Coal, Poland'],
  ['solar georgia', 'Solar, Georgia'],
  ['solar georgia usa', 'Solar, United States, Georgia'],
])('%j offers the filter %j first', (query, expected) => {
  expect(search(query)[0]).toBe(`set: ${expected}`);
});

it('lists the plants of a set under it, the largest first', () => {
  expect(search('coal poland').slice(1)).toEqual([
    'Belchatow power station (coal)',
    'Turów power station (coal)',
  ]);
});

it('takes every status where no plant of the set operates', () => {
  expect(search('nuclear germany')).toEqual([
    'set: Nuclear, Germany, Any status',
    'Isar nuclear power plant (nuclear)',
  ]);
});

it("puts a plant before the set if the query is the plant's full name", () => {
  expect(search('kursk nuclear power plant')).toEqual([
    'Kursk nuclear power plant (nuclear)',
    'set: Nuclear, Kursk',
  ]);
});

it('offers the country itself for a query with no other keyword', () => {
  expect(search('power plants in poland')[0]).toBe('country:POL');
});

describe('the table of a query', () => {
  it('has the matching plants, best first', () => {
    expect(readTable('drax power plant').map(({ id }) => id)).toEqual([
      'drax-biomass',
      'drax-coal',
    ]);
  });

  it('has only the selected units of a set', () => {
    expect(readTable('nuclear under construction')).toMatchObject([
      { name: 'Sizewell nuclear power plant', capacityMw: '1600' },
    ]);
  });
});
