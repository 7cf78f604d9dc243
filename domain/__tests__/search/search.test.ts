import { aPlant, datasetOf } from '../../../test/fixtures/plants';
import { SEARCH_DATASET } from '../../../test/fixtures/searchDataset';
import { describeResults } from '../../../test/fixtures/searchResults';
import { searchAll, searchPlants } from '../../search/search';
import { getCompleteIndex, getIndexBuilder } from '../../search/searchIndex';

const search = (query: string) => describeResults(SEARCH_DATASET, query);
const searchIds = (query: string, dataset = SEARCH_DATASET) =>
  searchPlants(dataset, query, 10).map(({ row }) => dataset.plantAt(row).id);
const index = getCompleteIndex(SEARCH_DATASET);

describe('the first result', () => {
  it.each([
    ['a generic word', 'drax power plant', 'Drax power station (biomass)'],
    ['a generic word', 'itaipu dam', 'Itaipu hydroelectric plant (hydro)'],
    ['a unit', 'sizewell b', 'Sizewell nuclear power plant (nuclear)'],
    ['a unit in the name', 'mundra b', 'Mundra B power station (coal)'],
    ['another spelling', 'belchatov', 'Belchatow power station (coal)'],
    ['another spelling', 'Jaenschwalde', 'Janschwalde power station (coal)'],
    ['a distant transliteration', 'zaporozhye', 'Zaporizhzhia (gas)'],
    ['an extra letter', 'three georges', 'Three Gorges Dam (hydro)'],
    ['swapped letters', 'Crauchan', 'Cruachan hydroelectric plant (pumped_storage)'],
    ['two typos', 'balchatuw', 'Belchatow power station (coal)'],
    ['accents', 'Bełchatów', 'Belchatow power station (coal)'],
    ['no accents', 'TUROW', 'Turów power station (coal)'],
    ['another script', 'запорізька', 'Zaporizhzhia (gas)'],
    ['another word order', 'gorges thr', 'Three Gorges Dam (hydro)'],
    ['the end of a word', 'schwalde', 'Janschwalde power station (coal)'],
    ['a missing space', 'threegorges', 'Three Gorges Dam (hydro)'],
    ['a dot for a space', 'st.lucie', 'St. Lucie (nuclear)'],
    ['an extra space', 'la salle', 'LaSalle (nuclear)'],
    ['an abbreviation in full', 'saint lucie', 'St. Lucie (nuclear)'],
    ['an unfinished keyword', 'belchatow pol', 'Belchatow power station (coal)'],
    ['a misspelled generic word', 'belchatow powr station', 'Belchatow power station (coal)'],
  ])('allows for %s in %j', (_, query, expected) => {
    expect(search(query)[0]).toBe(expected);
    expect(searchAll(index, query, 1).omittedWord).toBeNull();
  });
});

describe('a keyword narrows the result', () => {
  it.each([
    ['fuel', 'Drax coal', ['drax-coal']],
    ['status', 'drax operating', ['drax-biomass']],
    ["any unit's status", 'sizewell under construction', ['sizewell-nuclear-power-plant']],
    ['technology', 'hornsea offshore', ['hornsea-wind-farm']],
    ['technology', 'whitelee offshore', []],
    ['country', 'belchatow poland', ['belchatow-power-station']],
    ['country', 'belchatow germany', []],
    ['either side of a border', 'itaipu paraguay', ['itaipu-hydroelectric-plant']],
    ['region', 'samson texas', ['samson-solar-farm']],
    ['continent', 'niagara asia', []],
    ['hydro, which covers pumped storage', 'cruachan hydropower', ['cruachan-hydroelectric-plant']],
  ])('by %s in %j', (_, query, expected) => expect(searchIds(query)).toEqual(expected));
});

describe('the ranking', () => {
  it('puts an operating plant before a somewhat larger retired one, and both before their owner', () => {
    expect(search('Drax')).toEqual([
      'Drax power station (biomass)',
      'Drax power station (coal)',
      'company: Drax Group PLC',
    ]);
  });

  it('puts a large plant before a tiny one whose whole name matches', () => {
    expect(searchIds('niagara')).toEqual(['robert-moses-niagara', 'niagara']);
  });

  it('puts a tiny plant first for its full name', () => {
    const dataset = datasetOf([
      aPlant({ name: 'Ash Creek power station', capacityMw: 3000 }),
      aPlant({ name: 'Ash power station', capacityMw: 1 }),
    ]);
    expect(searchIds('ash power station', dataset)[0]).toBe('ash-power-station');
  });

  it('puts a company before the plants that carry its name', () => {
    expect(search('RWE')).toEqual(['company: RWE AG', 'Nordsee (RWE) wind farm (wind)']);
  });

  it('puts a company first if the query has a company word', () => {
    expect(search('drax group')[0]).toBe('company: Drax Group PLC');
  });

  it('puts a region first, then the plants named after it, then those in it', () => {
    expect(search('texas')).toEqual([
      'region:USA-texas',
      'South Texas nuclear power plant (nuclear)',
      'Samson solar farm (solar)',
    ]);
  });

  it('puts a country before a region of the same name', () => {
    expect(search('georgia').slice(0, 2)).toEqual(['country:GEO', 'region:USA-georgia']);
  });

  it('puts a whole word before a prefix, and both before a typo of any size', () => {
    const dataset = datasetOf([
      aPlant({ name: 'Green', capacityMw: 9000 }),
      aPlant({ name: 'Greinger', capacityMw: 100 }),
      aPlant({ name: 'Grein', capacityMw: 1 }),
    ]);
    expect(searchIds('grein', dataset)).toEqual(['grein', 'greinger', 'green']);
  });

  it('drops typos that are far behind an exact match', () => {
    const dataset = datasetOf([aPlant({ name: 'Drax' }), aPlant({ name: 'Dram', capacityMw: 9 })]);
    expect(searchIds('drax', dataset)).toEqual(['drax']);
  });
});

it.each(['', '  ', '.*', '(', 'zzzz', 'zzzz power plant'])('%j finds nothing', (query) => {
  expect(search(query)).toEqual([]);
});

it('leaves out one unknown word, and says which', () => {
  expect(searchAll(index, 'belchatow emissions', 5)).toMatchObject({
    results: [{ row: SEARCH_DATASET.rowOf('belchatow-power-station') }],
    omittedWord: 'emissions',
  });
});

it.each([
  ['三峡', '长江三峡水电站'],
  ['gorges', null],
])('%j is matched by the other name %j', (query, otherName) => {
  expect(searchPlants(SEARCH_DATASET, query, 5)).toMatchObject([{ otherName }]);
});

it.each([
  [1, true],
  [2, false],
])('with a limit of %i, hasMore for two matches is %s', (limit, expected) => {
  expect(searchAll(index, 'niagara', limit).hasMore).toBe(expected);
});

it('finds large plants before the index is complete', () => {
  const smallPlants = Array.from({ length: 5000 }, (_, number) =>
    aPlant({ name: `Ash solar project ${number}`, capacityMw: 1 }),
  );
  const builder = getIndexBuilder(datasetOf([...smallPlants, aPlant({ name: 'Ash' })]));
  const states = [];

  while (!builder.getIndex()?.isComplete) {
    builder.advance();
    const partialIndex = builder.getIndex();
    if (!partialIndex) continue;
    states.push([partialIndex.isComplete, searchAll(partialIndex, 'ash', 3).results.length]);
  }

  expect(states.slice(-2)).toEqual([
    [false, 1],
    [true, 3],
  ]);
});
