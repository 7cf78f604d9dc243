import { createSnapshot } from '../../../test/fixtures/grid';
import { gridListSchema } from '../../grid/wire';

const snapshot = createSnapshot('DEU');
const entry = { ...snapshot, headline: snapshot };

test.each([
  ['that is not an object', null],
  ['with an unknown fuel', { ...entry, headline: { ...snapshot, mwByFuel: { fusion: 1 } } }],
])('the grid list skips an entry %s', (_description, unreadableEntry) => {
  const { countries } = gridListSchema.parse({ countries: [unreadableEntry, entry], notice: null });
  expect(countries).toMatchObject([{ countryCode: 'DEU' }]);
});
