import * as fc from 'fast-check';
import { anyPlants } from '../../../test/fixtures/anyPlants';
import { aPlant, datasetOf, IN } from '../../../test/fixtures/plants';
import { unpackText } from '../../dataset/textColumn';
import { spellingsOf } from '../../owners/spellings';
import { matchCountries } from '../../search/countries';
import { searchCompanies, searchCountries, searchPlants } from '../../search/search';
import { fold } from '../../util/fold';

const ownedBy = (name: string) => [{ name, sharePct: null }];

const dataset = datasetOf([
  aPlant({ name: 'Afşin-Elbistan power station', capacityMw: 2795 }),
  aPlant({ name: 'Afsin solar farm', capacityMw: 5 }),
  aPlant({ name: 'Belchatow power station', ...IN.poland, owners: ownedBy('PGE S.A.') }),
  aPlant({ name: 'Turów', ...IN.poland, capacityMw: 10, owners: ownedBy('Pge SA') }),
  aPlant({ name: 'Three Gorges Dam', ...IN.china, otherNames: ['Sanxia', '长江三峡水电站'] }),
  aPlant({ name: 'Sayano dam', otherNames: ['Саяно-Шушенская ГЭС'], status: 'mothballed' }),
  aPlant({ name: 'St. Lucie', ...IN.usa, capacityMw: 1, owners: ownedBy('PGE Oregon') }),
  aPlant({ name: 'Vindhyachal', ...IN.india, parents: ownedBy('NTPC Ltd') }),
  aPlant({ name: 'Grain', capacityMw: 1 }),
  aPlant({ name: 'Isle of Grain', capacityMw: 2 }),
  aPlant({ name: 'Medway', otherNames: ['Grain North'], capacityMw: 3 }),
  aPlant({ name: 'Grainger', capacityMw: 4 }),
  aPlant({ name: 'Ingrain', capacityMw: 5 }),
]);

const namesFor = (query: string) =>
  searchPlants(dataset, query, 10).map(({ row }) => dataset.plantAt(row).name);

describe('searching plants', () => {
  it.each([
    ['Bełchatów', 'Belchatow power station'],
    ['TUROW', 'Turów'],
    ['elbistan, afsin', 'Afşin-Elbistan power station'],
    ['gorges thr', 'Three Gorges Dam'],
    ['st.lucie', 'St. Lucie'],
    ['шушенская', 'Sayano dam'],
  ])('for %j finds %s', (query, name) => expect(namesFor(query)).toEqual([name]));

  it.each(['', '  ', '.*', '(', 'belchatow turow'])('for %j finds nothing', (query) => {
    expect(namesFor(query)).toEqual([]);
  });

  it('ranks the whole name, a word, another name, the start of a word, then any part', () => {
    expect(namesFor('grain')).toEqual(['Grain', 'Isle of Grain', 'Medway', 'Grainger', 'Ingrain']);
  });

  it('treats a single character as a prefix, not as a whole word', () => {
    const plants = datasetOf([
      aPlant({ name: 'Unit T', capacityMw: 1 }),
      aPlant({ name: 'Turów' }),
    ]);

    const [{ row }] = searchPlants(plants, 't', 1);

    expect(plants.plantAt(row).name).toBe('Turów');
  });

  it('puts the largest of equal matches first', () => {
    expect(namesFor('afsin')).toEqual(['Afşin-Elbistan power station', 'Afsin solar farm']);
  });

  it('gives the same results whatever was searched before', () => {
    const query = fc.string({ unit: fc.constantFrom(...'ab1l峡 '), maxLength: 3 });
    fc.assert(
      fc.property(anyPlants, query, query, query, (plants, prefix, firstSuffix, secondSuffix) => {
        const usedDataset = datasetOf(plants);
        searchPlants(usedDataset, prefix, 9);
        searchPlants(usedDataset, prefix + firstSuffix, 9);

        expect(searchPlants(usedDataset, prefix + secondSuffix, 9)).toEqual(
          searchPlants(datasetOf(plants), prefix + secondSuffix, 9),
        );
      }),
    );
  });

  it('says which other name matched', () => {
    expect(searchPlants(dataset, '三峡', 5)).toMatchObject([{ otherName: '长江三峡水电站' }]);
    expect(searchPlants(dataset, 'gorges', 5)).toMatchObject([{ otherName: null }]);
  });

  it('finds what reading every name finds, and a shorter list is the start of a longer one', () => {
    const query = fc.string({ unit: fc.constantFrom(...'ab1l峡 '), minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(anyPlants, query, fc.integer({ min: 1, max: 9 }), (plants, text, limit) => {
        fc.pre(fold(text) !== '');
        const any = datasetOf(plants);
        const words = fold(text).split(' ');
        const holds = (name: string) => words.every((word) => fold(name).includes(word));
        const expected = plants.filter((p) => holds(p.name) || holds(p.otherNames.join(' ')));
        const all = searchPlants(any, text, 1000);
        expect(all.map(({ row }) => any.plantAt(row).id).sort()).toEqual(
          expected.map(({ id }) => id).sort(),
        );
        expect(searchPlants(any, text, limit)).toEqual(all.slice(0, limit));
      }),
    );
  });
});

describe('searching companies', () => {
  it('finds owners and parents, each once, the largest first', () => {
    expect(searchCompanies(dataset, 'pge', 5)).toEqual(['PGE S.A.', 'PGE Oregon']);
    expect(searchCompanies(dataset, 'ntp', 5)).toEqual(['NTPC Ltd']);
  });

  it('knows every spelling of one', () => {
    const names = unpackText(dataset.companies);
    const spellings = (name: string) => spellingsOf(dataset, name).map((at) => names[at]);
    expect(spellings('PGE, SA').sort()).toEqual(['PGE S.A.', 'Pge SA']);
    expect(spellings('PGE')).toEqual([]);
  });
});

describe('searching countries', () => {
  it.each([
    ['pol', ['POL']],
    ['deu', ['DEU']],
    ['U.S.', ['USA']],
    ['in', ['IND', 'CHN']],
  ])('for %j finds %j', (query, codes) => {
    expect(searchCountries(dataset, query, 5).map(({ code }) => code)).toEqual(codes);
  });

  it('knows everyday names in any list, and keeps all of it for a blank query', () => {
    const list = [
      { code: 'UKR', name: 'Ukraine' },
      { code: 'GBR', name: 'United Kingdom' },
      { code: 'TUR', name: 'Türkiye' },
    ];
    expect(matchCountries(list, 'uk')).toEqual([list[1], list[0]]);
    expect(matchCountries(list, 'Turkey')).toEqual([list[2]]);
    expect(matchCountries(list, ' ')).toEqual(list);
  });
});
