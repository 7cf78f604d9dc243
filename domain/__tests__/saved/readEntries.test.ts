import { readImportEntries } from '../../saved/import/readEntries';

const readNames = (text: string) => readImportEntries(text).map(({ name }) => name);

test.each([
  ['commas', 'id,name\r\nc-1,Alpha\r\nc-2,Bravo\r\n'],
  ['semicolons and decimal commas', 'name;lat;lon\nAlpha;51,2;10,1\nBravo;52,0;19,3'],
  ['tabs', 'name\tcountry\nAlpha\tGermany\nBravo\tPoland'],
  ['a separator hint', 'sep=;\nname;fuel\nAlpha;coal\nBravo;gas'],
  ['title rows', 'Plants;;\nMy list, June;;\n;;\nid;name;fuel\nc-1;Alpha;coal\nc-2;Bravo;gas'],
  ['a byte order mark', '\uFEFF"name"\nAlpha\nBravo'],
  ['mixed line endings', 'name\rAlpha\r\nBravo\n'],
  ['empty rows', 'name,fuel\n\nAlpha,coal\n,\nBravo,gas\n,\n,'],
  ['padded cells', ' Plant Name , Fuel \n Alpha\u00a0, coal\n Bravo , gas'],
  ['formula-escape apostrophes', "name\n'Alpha\n'Bravo"],
  ['a repeated header', 'name,fuel\nAlpha,coal\nname,fuel\nBravo,gas'],
  ['a repeated row', 'name\nAlpha\nBravo\nAlpha'],
  ['a total row', 'name,MW\nAlpha,10\nBravo,20\nTotal,30'],
  ['no header', 'Alpha\nBravo\n'],
  ['no header and a rank', '1;Alpha;10\n2;Bravo;20\n'],
])('a file with %s gives its names', (_case, text) => {
  expect(readNames(text)).toEqual(['Alpha', 'Bravo']);
});

test('an entry has its row number and the cells that identify a plant', () => {
  const text = 'Title\nCapacity (MW);Country;Plant;Fuel type;ID\n1.200,5;Poland;Alpha;Lignite;c-1';

  expect(readImportEntries(text)).toEqual([
    {
      rowNumber: 3,
      id: 'c-1',
      name: 'Alpha',
      country: 'Poland',
      fuel: 'Lignite',
      capacity: '1.200,5',
    },
  ]);
});

test.each(['name\nAlpha, Inc\nBravo', 'Alpha, Inc\nBravo'])(
  'an unquoted comma in a single column is part of the name: %j',
  (text) => {
    expect(readNames(text)).toEqual(['Alpha, Inc', 'Bravo']);
  },
);

test.each([
  ['an empty file', '', 'no plant ids or names'],
  ['a header alone', 'id,name\n', 'no plant ids or names'],
  ['UTF-16', Buffer.from('name\nAlpha', 'utf16le').toString(), 'save it as “CSV UTF-8”'],
  ['an unclosed quote', 'name\nAlpha\n"Bravo\nCharlie', 'Row 3 has a stray quotation mark'],
  [
    '5,001 plants',
    Array.from({ length: 5001 }, (_, index) => `c-${index}`).join('\n'),
    'at most 5,000 plants',
  ],
])('%s is rejected with its cause', (_case, text, expectedMessage) => {
  expect(() => readImportEntries(text)).toThrow(expectedMessage);
});
