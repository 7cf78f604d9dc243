import { aPlant, datasetOf, IN } from '../../test/fixtures/plants';
import { findArea } from '../query/area';
import { DEFAULT_FILTER } from '../query/filter';
import { selectRows } from '../query/selection';

const dataset = datasetOf(
  [
    aPlant({ id: 'german' }),
    aPlant({ id: 'ohioan', ...IN.usa }),
    aPlant({ id: 'texan', ...IN.usa, region: { id: 'tx', name: 'Texas', countryCode: 'USA' } }),
  ],
  { countryGroups: [{ id: 'eu', name: 'EU', countryCodes: ['DEU'] }] },
);

describe.each([
  ['world', 'World', ['german', 'ohioan', 'texan']],
  ['continent:Europe', 'Europe', ['german']],
  ['group:eu', 'EU', ['german']],
  ['country:USA', 'United States', ['ohioan', 'texan']],
  ['region:tx', 'Texas', ['texan']],
])('the area %s', (areaId, expectedName, expectedIds) => {
  const { name, area } = findArea(dataset, areaId);

  test(`is named ${expectedName}`, () => {
    expect(name).toBe(expectedName);
  });

  test('selects its plants', () => {
    const rows = selectRows(dataset, { ...DEFAULT_FILTER, ...area });
    expect(rows.map((row) => dataset.plantAt(row).id).sort()).toEqual(expectedIds);
  });
});

test('an unknown area id is not found', () => {
  expect(findArea(dataset, 'country:XXX')).toBeUndefined();
});
