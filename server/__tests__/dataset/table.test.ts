import * as fc from 'fast-check';
import { parseNumber } from '../../dataset/table/cells';
import { parseSheets } from '../../dataset/table/sheets';
import { parseTable } from '../../dataset/table/table';

const LAYOUT = { required: { name: ['Plant name'], capacityMw: ['Capacity (MW)'] } };

async function readPlants(content: string | Buffer) {
  const rows = parseTable(await parseSheets(Buffer.from(content), { file: 'plants.csv' }), LAYOUT);
  return rows.map((row) => [row.text('name'), row.number('capacityMw')]);
}

test.each([
  ['LF line endings', 'Plant name,Capacity (MW)\nTurów,1200.5\nDrax,0.5\n'],
  ['CR line endings', 'Plant name,Capacity (MW),Note\rTurów,1200.5,a;b\rDrax,0.5,\r'],
  ['mixed line endings', 'Plant name,Capacity (MW),Note\r\nTurów,1200.5,\nDrax,0.5,\r\n'],
  ['a byte order mark', '\uFEFFPlant name,Capacity (MW)\r\nTurów,1200.5\r\nDrax,0.5'],
  ['semicolons and decimal commas', 'Plant name;Capacity (MW)\nTurów;1.200,5\nDrax;0,5'],
  ['tabs', 'Plant name\tCapacity (MW)\nTurów\t1200.5\nDrax\t0.5'],
  ['thousands separators', 'Plant name,Capacity (MW)\nTurów,"1,200.5"\nDrax,.5'],
  ['a title and empty rows', 'Tracker\n\nPlant name,Capacity (MW)\nTurów,1200.5\n,\nDrax,0.5'],
  ['reordered and recased columns', 'CAPACITY MW , plant_name\n1200.5, Turów \n0.5,Drax'],
])('a CSV file with %s gives the same rows', async (_variant, csvText) => {
  expect(await readPlants(csvText)).toEqual([
    ['Turów', 1200.5],
    ['Drax', 0.5],
  ]);
});

test.each([' ', '\u00a0', '\u202f'])(
  'a group separator of %j goes with a decimal comma',
  async (space) => {
    expect(await readPlants(`Plant name;Capacity (MW)\nAll;137${space}787,538`)).toEqual([
      ['All', 137_787.538],
    ]);
  },
);

test('a number with two kinds of group separator is not a number', () => {
  expect(parseNumber('137 787,538', '.')).toBeUndefined();
});

test('a CSV file in another encoding is rejected with the remedy', async () => {
  const bytes = Buffer.from('Plant name,Capacity (MW)\nTurów,1', 'latin1');

  await expect(readPlants(bytes)).rejects.toThrow('Save it as utf-8, or set its "encoding"');
});

test.each([
  ['en-US', '.'],
  ['de-DE', ','],
  ['de-CH', '.'],
  ['fr-FR', ','],
] as const)('parseNumber reads any number formatted for %s', (locale, decimalMark) => {
  fc.assert(
    fc.property(fc.integer(), (thousandths) => {
      const value = thousandths / 1000;

      expect(parseNumber(value.toLocaleString(locale), decimalMark)).toBe(value);
    }),
  );
});
