import * as fc from 'fast-check';
import BACKUP_FORMAT_1 from '../../../test/fixtures/backupFormat1.json';
import { createArbitraryItems, createListItem } from '../../../test/fixtures/savedItems';
import { decodeBackup, encodeBackup } from '../../saved/backup';

const NOW = new Date('2027-06-15T12:00:00Z');

const modifyBackup = (fields) => JSON.stringify({ ...BACKUP_FORMAT_1, ...fields });

// Users hold files like this one. Never edit the fixture: add a migration instead.
test('every item of a format 1 backup opens unchanged', () => {
  expect(decodeBackup(JSON.stringify(BACKUP_FORMAT_1)).items).toEqual(BACKUP_FORMAT_1.items);
});

test.each([
  ['an empty file', '', 'not a Wattglobe backup'],
  ['a CSV file', 'id,name\r\ncoal-1,Alpha', 'not a Wattglobe backup'],
  ['other JSON', '{"format":1,"items":[]}', 'not a Wattglobe backup'],
  ['a newer format', modifyBackup({ format: 2, items: 'anything' }), 'newer version'],
  ['an invalid item', modifyBackup({ items: [createListItem({ name: '' })] }), 'damaged'],
  ['a repeated id', modifyBackup({ items: [createListItem(), createListItem()] }), 'damaged'],
])('%s is rejected with its cause', (_case, text, expectedMessage) => {
  expect(() => decodeBackup(text)).toThrow(expectedMessage);
});

test('a backup that is truncated after its type is rejected as damaged', () => {
  const minLength = '{"type":"wattglobe-backup"'.length;
  fc.assert(
    fc.property(createArbitraryItems(), fc.nat(), (items, offset) => {
      const text = encodeBackup(items, NOW);
      const length = minLength + (offset % (text.length - minLength));
      expect(() => decodeBackup(text.slice(0, length))).toThrow('damaged or incomplete');
    }),
  );
});
