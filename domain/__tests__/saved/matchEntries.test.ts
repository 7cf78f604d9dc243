import * as fc from 'fast-check';
import { parse, unparse } from 'papaparse';
import { aPlant, datasetOf, IN } from '../../../test/fixtures/plants';
import { csvChunks } from '../../export/csv';
import { createListTable } from '../../saved/exportTables';
import { matchImportEntries } from '../../saved/import/matchEntries';
import { readImportEntries } from '../../saved/import/readEntries';
import { locate } from '../../saved/plantRefs';

const PLANTS = [
  aPlant({
    id: 'belchatow',
    name: 'Bełchatów power station',
    ...IN.poland,
    otherNames: ['Rogowiec', 'Elektrownia Bełchatów'],
  }),
  aPlant({ id: 'barry-coal', name: 'Barry power station', ...IN.usa, capacityMw: 1200 }),
  aPlant({
    id: 'barry-gas',
    name: 'Barry power station',
    ...IN.usa,
    fuel: 'gas',
    capacityMw: 2400,
  }),
  aPlant({
    id: 'barry-solar',
    name: 'Barry solar farm',
    ...IN.india,
    fuel: 'solar',
    capacityMw: 5,
  }),
  aPlant({ id: 'formula', name: '+Energy; "North", II', otherNames: ['Bełchatów power station'] }),
  aPlant({
    id: 'itaipu',
    name: 'Itaipu',
    ...IN.brazil,
    fuel: 'hydro',
    sharedWith: { countryCode: 'PRY', capacityMw: 500 },
  }),
];
const dataset = datasetOf(PLANTS, { renamedIds: { 'coal-1': 'belchatow' } });

/** Each entry's status, then the ids of its candidates. */
function matchText(text: string) {
  return matchImportEntries(dataset, readImportEntries(text)).map(({ status, rows }) => [
    status,
    ...rows.map((row) => dataset.plantAt(row).id),
  ]);
}

test.each([
  ['its id', 'id,name\nbarry-gas,Another name', 'barry-gas'],
  ['an id of an earlier release', 'coal-1', 'belchatow'],
  ['its name without accents or case', 'BELCHATOW POWER STATION', 'belchatow'],
  ['its short name', 'Bełchatów', 'belchatow'],
  ['another name', 'Elektrownia Belchatow', 'belchatow'],
  ['other words for its type', 'Belchatow power plant', 'belchatow'],
  ['its name beside a foreign id', 'id,name\n17,Rogowiec', 'belchatow'],
  ['an escaped name', 'name\n"\'+Energy; ""North"", II"', 'formula'],
  ['its name and fuel', 'name,fuel\nBarry,Natural gas', 'barry-gas'],
  ['its name and country', 'name,country\nBarry,India', 'barry-solar'],
  ['its name and approximate capacity', 'name;MW\nBarry;1.150,5', 'barry-coal'],
  ['its second country', 'name,country\nITAIPU,PRY', 'itaipu'],
  ['its name beside an unknown country', 'name,country\nRogowiec,Polska', 'belchatow'],
])('a plant is matched by %s', (_case, text, expectedId) => {
  expect(matchText(text)).toEqual([['matched', expectedId]]);
});

test.each([
  ['several plants have the name', 'Barry', ['barry-gas', 'barry-coal', 'barry-solar']],
  ['several plants are in the country', 'name,country\nBarry,US', ['barry-gas', 'barry-coal']],
  ['the country contradicts the only plant', 'name,country\nRogowiec,India', ['belchatow']],
])('the user chooses where %s', (_case, text, expectedIds) => {
  expect(matchText(text)).toEqual([['ambiguous', ...expectedIds]]);
});

test('a dropped id is not replaced by a plant of the same name', () => {
  expect(matchText('id,name\nitaipu,Itaipu\nsolar-9,Barry solar farm')).toEqual([
    ['matched', 'itaipu'],
    ['ambiguous', 'barry-solar'],
  ]);
});

test.each(['Belchatov', 'Bełchatów wind farm', '???'])('"%s" is not matched', (name) => {
  expect(matchText(name)).toEqual([['unmatched']]);
});

test('an exported list imports as the same plants after a spreadsheet saves it again', () => {
  const arbitraryDialect = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
  });
  const arbitraryTitleRows = fc.array(fc.array(fc.lorem(), { maxLength: 2 }), { maxLength: 4 });
  const arbitraryPlants = fc.shuffledSubarray(PLANTS, { minLength: 1 });

  fc.assert(
    fc.property(
      arbitraryPlants,
      arbitraryDialect,
      arbitraryTitleRows,
      (plants, dialect, titleRows) => {
        const exported = [...csvChunks(createListTable(dataset, locate(dataset, plants)))].join('');
        const rows = parse<string[]>(exported, { delimiter: ',' }).data;

        expect(matchText(unparse([...titleRows, ...rows], dialect))).toEqual(
          plants.map(({ id }) => ['matched', id]),
        );
      },
    ),
  );
});
